import type { ItemChange, PullQuery, PullResponse } from '@laneworth/core/q-list';
import { applyItemChange, type ItemRecord } from '../../../lib/q-list/records';
import type { ListContext } from '../list-context';
import { deleteMediaFiles } from '../media/media-paths';
import type { ListTransaction } from '../storage/list-storage';
import type { UserTables } from '../storage/user-database';
import { recoverFromRestore } from './recover-from-restore';

async function applyMediaChanges(
  context: ListContext,
  { media }: ListTransaction,
  changes: readonly ItemChange[],
  locallyDeletedIds: ReadonlySet<string>,
): Promise<void> {
  const uploadedMedia = changes.flatMap((change) => change.media);
  await media.putMedia(
    uploadedMedia.filter(({ id }) => !locallyDeletedIds.has(id)),
    'uploaded',
  );

  const remotelyDeletedIds = new Set(changes.flatMap((change) => change.deletedMediaIds));
  const records = await media.listByItems(changes.map(({ id }) => id));
  const obsoleteIds = records
    .map((record) => record.media.id)
    .filter((id) => remotelyDeletedIds.has(id));
  await deleteMediaFiles(context, obsoleteIds);
  await media.deleteRecords(obsoleteIds);
}

/** Call it after `applyMediaChanges`: the media that a deleted item has left is then all unsent. */
async function applyItemChanges(
  { items, media, markChanged }: ListTransaction,
  changes: readonly ItemChange[],
): Promise<void> {
  const ids = changes.map(({ id }) => id);
  const records = new Map((await items.getRecords(ids)).map((record) => [record.item.id, record]));
  const idsWithMedia = new Set((await media.listByItems(ids)).map((record) => record.media.itemId));
  const updatedRecords: ItemRecord[] = [];
  const deletedIds: string[] = [];

  for (const change of changes) {
    const record = records.get(change.id);
    const isAlreadyMerged = record !== undefined && record.revision >= change.revision;
    if (isAlreadyMerged) continue;
    const updatedRecord = applyItemChange(record, change, idsWithMedia.has(change.id));
    if (updatedRecord) updatedRecords.push(updatedRecord);
    else deletedIds.push(change.id);
  }
  await items.putRecords(updatedRecords);
  await items.deleteRecords(deletedIds);
  markChanged(ids);
}

async function applyPage(
  context: ListContext,
  transaction: ListTransaction,
  page: PullResponse,
): Promise<void> {
  const lastChange = page.changes.at(-1);
  if (lastChange) {
    const deletions = await transaction.deletions.listDeletions();
    const locallyDeletedIds = new Set(deletions.map(({ id }) => id));
    const changes = page.changes.filter(({ id }) => !locallyDeletedIds.has(id));
    await applyMediaChanges(context, transaction, changes, locallyDeletedIds);
    await applyItemChanges(transaction, changes);
    await transaction.cursor.setRevision(lastChange.revision);
  }
  // An upload that no page listed was lost in a restore. One that finished during this pull is
  // queued too, and the server then answers that nothing is left to send.
  if (!page.hasMore) transaction.markChanged(await transaction.media.requeueUnconfirmed());
}

async function getPullQuery({ cursor, items }: UserTables): Promise<PullQuery> {
  const since = await cursor.getRevision();
  return { since, newest: Math.max(since, await items.getMaxRevision()) };
}

/** Applies the server's changes. Each page commits with the cursor, so an interrupted pull resumes. */
export async function pullItems(context: ListContext, signal: AbortSignal): Promise<void> {
  const { api, storage } = context;
  while (true) {
    const page = await api.pullChanges(await getPullQuery(storage.tables), signal);
    const { restoredRevision } = page;
    if (restoredRevision === undefined) {
      await storage.runTransaction((transaction) => applyPage(context, transaction, page));
      if (!page.hasMore) return;
    } else {
      await storage.runTransaction((transaction) =>
        recoverFromRestore(transaction, restoredRevision),
      );
    }
  }
}
