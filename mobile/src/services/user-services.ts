import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import { HISTORY_FORMAT, type HistoryState } from '../stores/history';
import { getStorageKey, openPersistentStore } from '../stores/persistent-store';
import { type Preferences, PREFERENCES_FORMAT } from '../stores/preferences';
import { createHttpQListApi } from './api/q-list-api';
import type { DeviceServices } from './device-services';
import { deleteQList, openQList, type QList, refreshQListQueries } from './q-list/open-q-list';
import { refreshGuideQueries } from './query-client';
import { createSyncController, type SyncController } from './sync-controller';

/** The services of one approved user. They exist only while that user is signed in. */
export interface UserServices {
  userId: string;
  preferences: StoreApi<Preferences>;
  history: StoreApi<HistoryState>;
  sync: SyncController;
  qList: QList;
  /** Ends all background work. The user's stored data stays. */
  close: () => Promise<void>;
}

export async function openUserServices(
  device: DeviceServices,
  queryClient: QueryClient,
  userId: string,
): Promise<UserServices> {
  const { storage, apiUrl, media, crypto } = device.adapters;
  const preferences = await openPersistentStore(storage, PREFERENCES_FORMAT, userId);
  const history = await openPersistentStore(storage, HISTORY_FORMAT, userId);
  const sync = await createSyncController({
    ...device,
    preferences,
    onGuideChange: () => refreshGuideQueries(queryClient),
  });
  const qList = openQList({
    userId,
    preferences,
    database: device.userDatabase,
    api: createHttpQListApi(device.http, apiUrl),
    files: media.files,
    encoder: media.encoder,
    createUuid: crypto.createUuid,
    connectivity: device.connectivity,
    reportError: device.reportError,
    onChange: () => refreshQListQueries(queryClient),
  });
  const unsubscribe = sync.store.subscribe(({ status }, previous) => {
    if (status === 'running' && previous.status !== 'running') void qList.sync.syncNow();
  });

  return {
    userId,
    preferences,
    history,
    sync,
    qList,
    async close() {
      unsubscribe();
      await Promise.all([sync.stop(), qList.sync.stop()]);
    },
  };
}

export async function deleteUserData(
  { adapters, userDatabase }: DeviceServices,
  userId: string,
): Promise<void> {
  await deleteQList(userDatabase, adapters.media.files, userId);
  for (const format of [PREFERENCES_FORMAT, HISTORY_FORMAT]) {
    await adapters.storage.removeItem(getStorageKey(format, userId));
  }
}
