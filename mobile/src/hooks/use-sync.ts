import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { GuideStatus } from '../services/guide/guide-types';
import type { SyncState } from '../services/sync-controller';
import { useIsOffline, useIsWaitingForWifi } from './use-connectivity';
import { useIsForeground } from './use-foreground';
import { useAppServices, useUserServices } from './use-services';

const DEFAULT_SYNC_INTERVAL_MS = 15 * 60 * 1000;

export function useSyncState(): SyncState {
  return useStore(useUserServices().sync.store);
}

export function useGuideStatus(): GuideStatus | null {
  return useStore(useUserServices().sync.store, (state) => state.guideStatus);
}

/** Syncs on opening, on return to the foreground or to a connection, and at intervals. */
export function useAutomaticSync(): void {
  const { sync } = useUserServices();
  const syncIntervalMs = useAppServices().adapters.syncIntervalMs ?? DEFAULT_SYNC_INTERVAL_MS;
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();
  const isWaitingForWifi = useIsWaitingForWifi();

  useEffect(() => {
    if (!isForeground || isOffline) return;
    void sync.runSync();
    const timer = setInterval(() => void sync.runSync(), syncIntervalMs);
    return () => clearInterval(timer);
  }, [sync, syncIntervalMs, isForeground, isOffline, isWaitingForWifi]);
}
