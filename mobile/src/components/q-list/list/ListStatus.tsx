import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../../hooks/use-connectivity';
import { useQListSyncError } from '../../../hooks/use-q-list';
import { qListText } from '../../../i18n/q-list';
import { syncText } from '../../../i18n/sync';
import type { QListRow } from '../../../lib/q-list/rows';
import { Badge } from '../../ui/Badge';
import { layout } from '../../ui/layout';
import { BackupBadge, SavedSampleBadge } from '../SnapshotBadges';
import { SyncRetryNotice } from '../SyncRetryNotice';

/** How much of the list has reached the server, and why the rest has not. */
export function ListStatus({ rows }: { rows: readonly QListRow[] }): ReactNode {
  const isOffline = useIsOffline();
  const errorMessage = useQListSyncError();
  const waitingCount = rows.filter(({ backupState }) => backupState === 'waiting').length;
  const rejectedCount = rows.filter(({ backupState }) => backupState === 'rejected').length;

  return (
    <View style={layout.tightStack}>
      <View style={layout.wrappingRow}>
        {rows.length > 0 && waitingCount + rejectedCount === 0 && <BackupBadge state="complete" />}
        {waitingCount > 0 && (
          <BackupBadge state="waiting" label={qListText.formatWaitingCount(waitingCount)} />
        )}
        {rejectedCount > 0 && (
          <BackupBadge state="rejected" label={qListText.formatRejectedCount(rejectedCount)} />
        )}
        <SavedSampleBadge isSample={rows.some(({ isSample }) => isSample)} />
        {isOffline && rows.length === 0 && (
          <Badge tone="caution" icon="cloud-offline-outline" label={syncText.offline} />
        )}
      </View>
      {errorMessage !== null && !isOffline && (
        <SyncRetryNotice title={qListText.syncFailedTitle} message={errorMessage} />
      )}
    </View>
  );
}
