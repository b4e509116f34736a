import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import { HISTORY_FORMAT, type HistoryState } from '../stores/history';
import { getStorageKey, openPersistentStore } from '../stores/persistent-store';
import { type Preferences, PREFERENCES_FORMAT } from '../stores/preferences';
import type { DeviceServices } from './device-services';
import { refreshGuideQueries } from './query-client';
import { createSyncController, type SyncController } from './sync-controller';

/** The services of one approved user. They exist only while that user is signed in. */
export interface UserServices {
  userId: string;
  preferences: StoreApi<Preferences>;
  history: StoreApi<HistoryState>;
  sync: SyncController;
  /** Ends all background work. The user's stored data stays. */
  close: () => Promise<void>;
}

export async function openUserServices(
  device: DeviceServices,
  queryClient: QueryClient,
  userId: string,
): Promise<UserServices> {
  const { storage } = device.adapters;
  const preferences = await openPersistentStore(storage, PREFERENCES_FORMAT, userId);
  const history = await openPersistentStore(storage, HISTORY_FORMAT, userId);
  const sync = await createSyncController({
    ...device,
    preferences,
    onGuideChange: () => refreshGuideQueries(queryClient),
  });
  return { userId, preferences, history, sync, close: sync.stop };
}

export async function deleteUserData({ adapters }: DeviceServices, userId: string): Promise<void> {
  for (const format of [PREFERENCES_FORMAT, HISTORY_FORMAT]) {
    await adapters.storage.removeItem(getStorageKey(format, userId));
  }
}
