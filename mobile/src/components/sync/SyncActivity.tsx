import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSyncState } from '../../hooks/use-sync';
import { syncText } from '../../i18n/sync';
import { layout } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { SyncButton } from './SyncButton';

/** A download's progress, or the last failure with a retry. Renders nothing otherwise. */
export function SyncActivity(): ReactNode {
  const { progress, errorMessage } = useSyncState();
  if (errorMessage !== null) {
    return (
      <Notice tone="caution" title={syncText.failed} message={errorMessage}>
        <SyncButton variant="plain" size="small" label={syncText.retry} />
      </Notice>
    );
  }
  if (!progress || progress.totalBytes === 0) return null;

  const label = syncText.stages[progress.stage];
  const percent = Math.floor((progress.completedBytes / progress.totalBytes) * 100);
  return (
    <View style={layout.tightStack}>
      <View style={layout.row}>
        <Text variant="caption" tone="muted" style={layout.fill}>
          {label}
        </Text>
        <Text variant="badge" tone="accent">
          {percent}%
        </Text>
      </View>
      <ProgressBar label={label} percent={percent} />
    </View>
  );
}
