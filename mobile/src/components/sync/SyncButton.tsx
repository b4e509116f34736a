import { type ReactNode, useState } from 'react';
import { useIsWaitingForWifi } from '../../hooks/use-connectivity';
import { useUserServices } from '../../hooks/use-services';
import { useSyncState } from '../../hooks/use-sync';
import { syncText } from '../../i18n/sync';
import { Button, type ButtonProps } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { showToast } from '../ui/Toast';

/** Syncs on demand. On cellular with Wi-Fi only on, it asks first. */
export function SyncButton(props: Partial<ButtonProps>): ReactNode {
  const { sync, preferences } = useUserServices();
  const { status } = useSyncState();
  const isWaitingForWifi = useIsWaitingForWifi();
  const [isConfirming, setIsConfirming] = useState(false);

  async function runSync(): Promise<void> {
    setIsConfirming(false);
    const previousSyncAt = preferences.getState().lastSyncAt;
    await sync.runSync({ isCellularAllowed: isConfirming });
    if (preferences.getState().lastSyncAt !== previousSyncAt) showToast(syncText.upToDate);
  }

  return (
    <>
      <Button
        label={syncText.syncNow}
        isBusy={status === 'running'}
        onPress={isWaitingForWifi ? () => setIsConfirming(true) : runSync}
        {...props}
      />
      {isConfirming && (
        <Dialog
          title={syncText.cellularTitle}
          message={syncText.cellularMessage}
          confirmLabel={syncText.cellularConfirm}
          onConfirm={runSync}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
