import { chunkItems } from '@laneworth/core/collections';
import { type ItemWrite, MAX_CHANGES_PER_PUSH, type WriteResult } from '@laneworth/core/q-list';
import { applyWriteResult, markSending } from '../../../lib/q-list/records';
import type { QListApi } from '../../../ports/q-list-api';
import type { ListContext } from '../list-context';
import type { ListTransaction } from '../storage/list-storage';
import { isContentRefusal } from './refusals';

/** A batch must arrive within the request timeout on a weak connection. */
const MAX_BATCH_JSON_LENGTH = 200_000;

/** Marks the unsent items that follow `afterId` as being sent: at least one, if there is any. */
async function claimBatch({ items }: ListTransaction, afterId: string): Promise<ItemWrite[]> {
  const candidates = await items.listUnsent(afterId, MAX_CHANGES_PER_PUSH);
  let batchLength = 0;
  const records = candidates.filter(({ item }, index) => {
    batchLength += JSON.stringify(item).length;
    return index === 0 || batchLength <= MAX_BATCH_JSON_LENGTH;
  });
  await items.putRecords(records.map(markSending));
  return records.map(({ item, revision }) => ({ item, baseRevision: revision }));
}

/** Bisects a batch that the API refuses as a whole, so that one item does not block the others. */
async function sendBatch(
  api: QListApi,
  writes: ItemWrite[],
  signal: AbortSignal,
): Promise<WriteResult[]> {
  try {
    return await api.pushChanges({ writes }, signal);
  } catch (error) {
    if (!isContentRefusal(error)) throw error;
    if (writes.length === 1)
      return writes.map(({ item }) => ({ id: item.id, status: 'rejected', reason: error.message }));
    const results: WriteResult[] = [];
    for (const half of chunkItems(writes, Math.ceil(writes.length / 2)))
      results.push(...(await sendBatch(api, half, signal)));
    return results;
  }
}

async function recordResults(
  { items, markChanged }: ListTransaction,
  results: WriteResult[],
): Promise<void> {
  const ids = results.map(({ id }) => id);
  const records = await items.getRecords(ids);
  const updatedRecords = results.flatMap((result) => {
    const record = records.find(({ item }) => item.id === result.id);
    return record ? applyWriteResult(record, result) : [];
  });
  await items.putRecords(updatedRecords);
  markChanged(ids);
}

export async function pushDeletions(
  { api, storage }: ListContext,
  signal: AbortSignal,
): Promise<void> {
  for (const batch of chunkItems(
    await storage.tables.deletions.listDeletions(),
    MAX_CHANGES_PER_PUSH,
  )) {
    const deletedItemIds = batch.filter(({ kind }) => kind === 'item').map(({ id }) => id);
    const deletedMediaIds = batch.filter(({ kind }) => kind === 'media').map(({ id }) => id);
    await api.pushChanges({ deletedItemIds, deletedMediaIds }, signal);
    await storage.runTransaction(({ deletions }) =>
      deletions.removeDeletions(batch.map(({ id }) => id)),
    );
  }
}

/** Sends each unsent item once. An outdated one needs a pull before it is sent again. */
export async function pushItems(
  { api, storage }: ListContext,
  signal: AbortSignal,
): Promise<{ hasOutdatedItems: boolean }> {
  let hasOutdatedItems = false;
  let afterId = '';
  while (true) {
    const writes = await storage.runTransaction((transaction) => claimBatch(transaction, afterId));
    const lastWrite = writes.at(-1);
    if (!lastWrite) return { hasOutdatedItems };

    const results = await sendBatch(api, writes, signal);
    await storage.runTransaction((transaction) => recordResults(transaction, results));
    hasOutdatedItems ||= results.some(({ status }) => status === 'outdated');
    afterId = lastWrite.item.id;
  }
}
