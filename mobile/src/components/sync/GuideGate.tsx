import type { ReactNode } from 'react';
import { useIsOffline, useIsWaitingForWifi } from '../../hooks/use-connectivity';
import { usePreference } from '../../hooks/use-preferences';
import { useGuideStatus, useSyncState } from '../../hooks/use-sync';
import { commonText } from '../../i18n/common';
import { syncText } from '../../i18n/sync';
import { MessageView } from '../ui/MessageView';
import { PageScrollView } from '../ui/Page';
import { SyncActivity } from './SyncActivity';
import { SyncButton } from './SyncButton';

function FirstSyncView(): ReactNode {
  const { status } = useSyncState();
  const [lastSyncAt] = usePreference('lastSyncAt');
  const isOffline = useIsOffline();
  const isWaitingForWifi = useIsWaitingForWifi();

  if (isOffline) {
    return (
      <MessageView
        icon="cloud-offline-outline"
        tone="caution"
        title={commonText.needsConnection}
        message={syncText.firstSyncOffline}
      />
    );
  }
  if (status === 'idle' && isWaitingForWifi) {
    return (
      <MessageView
        icon="wifi"
        title={syncText.waitingForWifi}
        message={syncText.waitingForWifiMessage}
      >
        <SyncButton />
      </MessageView>
    );
  }
  if (status === 'idle' && lastSyncAt !== null) {
    return (
      <MessageView
        icon="car-outline"
        title={syncText.emptyGuideTitle}
        message={syncText.emptyGuideMessage}
      >
        <SyncButton />
      </MessageView>
    );
  }
  return (
    <MessageView
      icon="cloud-download-outline"
      title={syncText.firstSyncTitle}
      message={syncText.firstSyncMessage}
    >
      <SyncActivity />
    </MessageView>
  );
}

/** Renders its children once the device has a catalog, and the first sync's state until then. */
export function GuideGate({ children }: { children: ReactNode }): ReactNode {
  if (useGuideStatus()?.styleCount) return children;
  return (
    <PageScrollView>
      <FirstSyncView />
    </PageScrollView>
  );
}
