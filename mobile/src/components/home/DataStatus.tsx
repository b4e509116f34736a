import type { ReactNode } from 'react';
import { useIsOffline, useIsWaitingForWifi } from '../../hooks/use-connectivity';
import { usePreference } from '../../hooks/use-preferences';
import { syncText } from '../../i18n/sync';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';
import { GuideBadges } from '../vehicle/ValueBadges';

export function DataStatus(): ReactNode {
  const [lastSyncAt] = usePreference('lastSyncAt');
  const isOffline = useIsOffline();
  const isWaitingForWifi = useIsWaitingForWifi();
  return (
    <GuideBadges>
      {isOffline && <Badge tone="caution" icon="cloud-offline-outline" label={syncText.offline} />}
      {isWaitingForWifi && <Badge tone="caution" icon="wifi" label={syncText.waitingForWifi} />}
      {lastSyncAt !== null && (
        <Text variant="caption" tone="muted">
          {syncText.formatLastSync(lastSyncAt)}
        </Text>
      )}
    </GuideBadges>
  );
}
