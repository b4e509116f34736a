import {
  LIMIT_MESSAGES,
  MAX_MEDIA_PER_ITEM,
  MAX_VIDEO_SECONDS,
  type MediaKind,
} from '@laneworth/core/q-list';
import { useMutation } from '@tanstack/react-query';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useMediaAdapters, useMediaImports } from '../../../hooks/use-media';
import { useQList } from '../../../hooks/use-q-list';
import { mediaText, qListText } from '../../../i18n/q-list';
import type { QListRow } from '../../../lib/q-list/rows';
import type { CaptureHandle } from '../../../ports/media';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { navigateBack } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { ImportFailureNotice } from './ImportFailureNotice';
import { ShutterButton } from './ShutterButton';

function RecordingTimer(): ReactNode {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setSeconds((elapsed) => elapsed + 1), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text variant="figure" tone="bad" role="timer">
      {mediaText.formatRecordingTime(seconds)}
    </Text>
  );
}

interface CapturePanelProps {
  row: QListRow;
  kind: MediaKind;
  hasMicrophone: boolean;
  onCameraError: () => void;
  /** Notices, shown over the preview. */
  children: ReactNode;
}

/** Stays open for a series of photos, and closes after one video. */
export function CapturePanel({
  row,
  kind,
  hasMicrophone,
  onCameraError,
  children,
}: CapturePanelProps): ReactNode {
  const { CaptureView } = useMediaAdapters();
  const { importMedia } = useQList().importQueue;
  const cameraRef = useRef<CaptureHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const savingCount = useMediaImports(row.id).filter(({ failure }) => failure === null).length;
  const isFull = row.mediaCount + savingCount >= MAX_MEDIA_PER_ITEM;

  const capture = useMutation({
    async mutationFn(camera: CaptureHandle) {
      const uri = await (kind === 'video'
        ? camera.recordVideo(MAX_VIDEO_SECONDS)
        : camera.takePhoto());
      void importMedia({ itemId: row.id, kind, uri });
    },
  });
  const isRecording = kind === 'video' && capture.isPending;
  const hasRecorded = kind === 'video' && capture.isSuccess;

  // Unmounting the camera would discard the capture in progress.
  usePreventRemove(capture.isPending, () => cameraRef.current?.stopRecording());
  useEffect(() => {
    if (hasRecorded) navigateBack();
  }, [hasRecorded]);

  function pressShutter(): void {
    if (isRecording) cameraRef.current?.stopRecording();
    else if (cameraRef.current) capture.mutate(cameraRef.current);
  }

  return (
    <>
      <View style={styles.preview}>
        <CaptureView
          ref={cameraRef}
          kind={kind}
          hasMicrophone={hasMicrophone}
          onReady={() => setIsReady(true)}
          onError={onCameraError}
        />
        {children}
        {isFull && <Notice tone="caution" message={LIMIT_MESSAGES.mediaCount} />}
        <ErrorNotice error={capture.error} />
        <ImportFailureNotice itemId={row.id} />
      </View>
      <View style={styles.controls}>
        <View style={layout.fill}>
          {isRecording ? (
            <RecordingTimer />
          ) : (
            <Text variant="label" tone="muted" aria-live="polite">
              {savingCount > 0 ? mediaText.saving : mediaText.formatSavedCount(row.mediaCount)}
            </Text>
          )}
        </View>
        <ShutterButton
          kind={kind}
          isRecording={isRecording}
          isDisabled={!isRecording && (!isReady || isFull || capture.isPending)}
          onPress={pressShutter}
        />
        <View style={layout.fill}>
          <Button variant="secondary" label={qListText.done} onPress={navigateBack} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, gap: SPACE.sm, padding: SPACE.md },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.md },
});
