import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { CaptureViewProps } from '../../ports/media';

function requireUri(capture: { uri: string } | undefined): string {
  if (!capture) throw new Error('CameraView resolved without a file');
  return capture.uri;
}

export function CaptureView({
  ref,
  kind,
  hasMicrophone,
  onReady,
  onError,
}: CaptureViewProps): ReactNode {
  // expo-camera does not prevent the screen lock, which would end a recording.
  useKeepAwake();
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => requireUri(await cameraRef.current?.takePictureAsync()),
    recordVideo: async (maxDuration) =>
      requireUri(await cameraRef.current?.recordAsync({ maxDuration })),
    stopRecording: () => cameraRef.current?.stopRecording(),
  }));

  return (
    <CameraView
      ref={cameraRef}
      mode={kind === 'video' ? 'video' : 'picture'}
      mute={!hasMicrophone}
      videoQuality="720p"
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
