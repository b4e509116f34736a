import { ApiError } from '@laneworth/core/errors';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getErrorMessage } from '../../../lib/errors';
import { markPending } from '../../../lib/q-list/records';
import type { Connectivity } from '../../../ports/network';
import type { Preferences } from '../../../stores/preferences';
import { isWaitingForWifi } from '../../sync-controller';
import type { ListContext } from '../list-context';
import { uploadMedia } from '../media/upload-media';
import type { ListTransaction } from '../storage/list-storage';
import { pullItems } from './pull-items';
import { pushDeletions, pushItems } from './push-items';
import { createRetryingTask } from './retrying-task';

/** Joins the keystrokes of a note into one request. */
const SYNC_DEBOUNCE_MS = 800;

export interface SyncConditions {
  connectivity: StoreApi<Connectivity>;
  preferences: StoreApi<Preferences>;
}

export interface ListSync {
  /** Why the last exchange of items failed. */
  store: StoreApi<{ errorMessage: string | null }>;
  /** Call it after a local change. */
  scheduleSync: () => void;
  /** Tries everything that is unsent, rejected records included. Never rejects. */
  syncNow: () => Promise<void>;
  stop: () => Promise<void>;
}

async function requeueRejected({ items, media, markChanged }: ListTransaction): Promise<void> {
  const records = await items.listRejected();
  await items.putRecords(records.map(markPending));
  markChanged(records.map(({ item }) => item.id));
  markChanged(await media.requeueRejected());
}

/** Items and files are separate tasks, so that a slow video never delays a note. */
export function startListSync(
  context: ListContext,
  { connectivity, preferences }: SyncConditions,
): ListSync {
  const { storage, reportError } = context;
  const store = createStore<{ errorMessage: string | null }>(() => ({ errorMessage: null }));
  const isOnline = (): boolean => connectivity.getState() !== 'offline';
  const scheduleSync = (): void => itemTask.scheduleRun(SYNC_DEBOUNCE_MS);

  async function exchangeItems(signal: AbortSignal): Promise<void> {
    await pushDeletions(context, signal);
    await pullItems(context, signal);
    const { hasOutdatedItems } = await pushItems(context, signal);
    if (hasOutdatedItems) scheduleSync();
    store.setState({ errorMessage: null });
    uploadTask.scheduleRun(0);
  }

  async function resendItem(itemId: string): Promise<void> {
    await storage.runTransaction(async ({ items }) =>
      items.putRecords((await items.getRecords([itemId])).map(markPending)),
    );
    scheduleSync();
  }

  async function uploadQueuedMedia(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      const media = await storage.tables.media.findNextUpload();
      if (!media) return;
      try {
        await uploadMedia(context, media, signal);
      } catch (error) {
        // Another device deleted the item while this file was unsent.
        if (error instanceof ApiError && error.code === 'not_found') await resendItem(media.itemId);
        throw error;
      }
    }
  }

  const itemTask = createRetryingTask({
    performWork: exchangeItems,
    isAllowed: isOnline,
    onError(error) {
      reportError(error);
      store.setState({ errorMessage: getErrorMessage(error) });
    },
  });
  const uploadTask = createRetryingTask({
    performWork: uploadQueuedMedia,
    isAllowed: () =>
      isOnline() && !isWaitingForWifi(connectivity.getState(), preferences.getState().isWifiOnly),
    onError: reportError,
  });

  const subscriptions = [
    connectivity.subscribe(itemTask.applyConditions),
    connectivity.subscribe(uploadTask.applyConditions),
    preferences.subscribe(({ isWifiOnly }, previous) => {
      if (isWifiOnly !== previous.isWifiOnly) uploadTask.applyConditions();
    }),
  ];
  storage
    .runTransaction(async ({ media, markChanged }) => markChanged(await media.requeueInterrupted()))
    .catch(reportError);
  scheduleSync();

  return {
    store,
    scheduleSync,
    async syncNow() {
      if (isOnline()) await storage.runTransaction(requeueRejected).catch(reportError);
      await itemTask.runNow();
      await uploadTask.runNow();
    },
    async stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      await Promise.all([itemTask.stop(), uploadTask.stop()]);
    },
  };
}
