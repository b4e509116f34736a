import type { CaptureViewProps } from '@laneworth/mobile/src/ports/media';
import {
  type CSSProperties,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';
import { createTemporaryFile } from './blobs';
import { encodeJpeg } from './encoder';

const VIDEO_CONSTRAINTS = { facingMode: 'environment', width: { ideal: 1280 } };
const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

export function stopStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

function recordToFile(recorder: MediaRecorder, maxSeconds: number): Promise<string> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => recorder.stop(), maxSeconds * 1000);
    recorder.ondataavailable = ({ data }) => {
      clearTimeout(timer);
      resolve(createTemporaryFile(data).uri);
    };
    recorder.start();
  });
}

export function CaptureView({ ref, hasMicrophone, onReady, onError }: CaptureViewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);
  const reportFailure = useEffectEvent(onError);

  useEffect(() => {
    const streamRequest = navigator.mediaDevices.getUserMedia({
      video: VIDEO_CONSTRAINTS,
      audio: hasMicrophone,
    });
    streamRequest.then(
      (stream) => {
        if (videoRef.current) videoRef.current.srcObject = stream;
      },
      () => reportFailure(),
    );
    return () => void streamRequest.then(stopStream, () => undefined);
  }, [hasMicrophone]);

  useImperativeHandle(ref, () => {
    function getVideo(): HTMLVideoElement {
      if (!videoRef.current) throw new Error('CaptureView is not mounted');
      return videoRef.current;
    }
    return {
      takePhoto: async () => (await encodeJpeg(getVideo(), 'original')).uri,
      recordVideo(maxSeconds) {
        recorderRef.current = new MediaRecorder(getVideo().srcObject as MediaStream, {
          mimeType: 'video/webm',
        });
        return recordToFile(recorderRef.current, maxSeconds);
      },
      stopRecording: () => recorderRef.current?.stop(),
    };
  });

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      aria-hidden
      onPlaying={onReady}
      style={VIDEO_STYLE}
    />
  );
}
