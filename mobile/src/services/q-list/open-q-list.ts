import type { Media, MediaVariant, QListItem } from '@laneworth/core/q-list';
import type { QueryClient } from '@tanstack/react-query';
import type { ItemRecord, MediaRecord } from '../../lib/q-list/records';
import type { QListRow } from '../../lib/q-list/rows';
import type { MediaFiles } from '../../ports/media';
import type { DeviceDatabase } from '../db/device-database';
import type { ListContext } from './list-context';
import { createListEditor, type ListEditor } from './list-editor';
import { fetchMediaUri } from './media/download-media';
import { createImportQueue, type ImportQueue } from './media/import-queue';
import { getMediaPath, getUserDirectory } from './media/media-paths';
import { createListStorage } from './storage/list-storage';
import { deleteUserRows, type UserTables } from './storage/user-database';
import { type ListSync, startListSync, type SyncConditions } from './sync/list-sync';

/** The first element of the key of every query on the Q-List's records. */
export const Q_LIST_QUERY_SCOPE = 'qList';

export function refreshQListQueries(queryClient: QueryClient): void {
  const filters = { queryKey: [Q_LIST_QUERY_SCOPE] };
  // Invalidation alone would keep the result of a first read that began before the change.
  void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
}

export interface SavedItem extends Pick<ItemRecord, 'item' | 'rejection'> {
  row: QListRow;
  mediaRecords: MediaRecord[];
}

/** One user's Q-List. Everything but `fetchMediaUri` works offline. */
export interface QList extends ListEditor {
  listRows: () => Promise<QListRow[]>;
  findItem: (itemId: string) => Promise<SavedItem | null>;
  findItemByVin: (vin: string) => Promise<QListItem | null>;
  /** Null if the file is not on this device. */
  findMediaUri: (media: Media, variant: MediaVariant) => Promise<string | null>;
  fetchMediaUri: (
    media: Media,
    variant: MediaVariant,
    signal: AbortSignal,
  ) => Promise<string | null>;
  importQueue: ImportQueue;
  sync: ListSync;
}

export interface QListDependencies extends Omit<ListContext, 'storage'>, SyncConditions {
  database: DeviceDatabase;
  /** Called after each commit that changes what `listRows` or `findItem` return. */
  onChange: () => void;
}

async function findItem({ items, media }: UserTables, itemId: string): Promise<SavedItem | null> {
  const [[record], [row], mediaRecords] = await Promise.all([
    items.getRecords([itemId]),
    items.listRows([itemId]),
    media.listByItems([itemId]),
  ]);
  return record && row
    ? { item: record.item, rejection: record.rejection, row, mediaRecords }
    : null;
}

/** Reads no item until one is asked for. It syncs in the background until `sync.stop`. */
export function openQList(dependencies: QListDependencies): QList {
  const { database, userId, files, onChange } = dependencies;
  const storage = createListStorage(database, userId, onChange);
  const context: ListContext = { ...dependencies, storage };
  const sync = startListSync(context, dependencies);

  return {
    ...createListEditor(context, sync.scheduleSync),
    listRows: storage.listRows,
    findItem: (itemId) => findItem(storage.tables, itemId),
    findItemByVin: async (vin) => (await storage.tables.items.findByVin(vin))?.item ?? null,
    findMediaUri: (media, variant) => files.findUri(getMediaPath(userId, media, variant)),
    fetchMediaUri: (media, variant, signal) => fetchMediaUri(context, media, variant, signal),
    importQueue: createImportQueue(context, sync.scheduleSync),
    sync,
  };
}

/** Removes a user's records and files from the device, unsent ones included. */
export async function deleteQList(
  database: DeviceDatabase,
  files: MediaFiles,
  userId: string,
): Promise<void> {
  await files.deleteDirectory(getUserDirectory(userId));
  await deleteUserRows(database, userId);
}
