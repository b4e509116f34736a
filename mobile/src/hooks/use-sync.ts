import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { GuideStatus } from '../services/guide/guide-types';
import type { SyncState } from '../services/sync-controller';
import { useIsOffline, useIsWaitingForWifi } from './use-connectivity';
import { useIsForeground } from './use-foreground';
import { useUserServices } from './use-services';

export function useSyncState(): SyncState {
  return useStore(useUserServices().sync.store);
}

export function useGuideStatus(): GuideStatus | null {
  return useStore(useUserServices().sync.store, (state) => state.guideStatus);
}

/** Syncs on opening, on return to the foreground, and when a usable connection returns. */
export function useAutomaticSync(): void {
  const { sync } = useUserServices();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();
  const isWaitingForWifi = useIsWaitingForWifi();

  useEffect(() => {
    if (isForeground && !isOffline) void sync.runSync();
  }, [sync, isForeground, isOffline, isWaitingForWifi]);
}
