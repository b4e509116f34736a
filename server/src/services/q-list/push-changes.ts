import {
  findItemLimitViolation,
  type ItemWrite,
  LIMIT_MESSAGES,
  MAX_ITEMS_PER_USER,
  MAX_LIST_JSON_LENGTH,
  type PushRequest,
  type WriteResult,
} from '@laneworth/core/q-list';
import type { ServerContext } from '../../context';
import { deleteItem, deleteMedia } from './deletions';
import { type ListTransaction, runListTransaction } from './list-transaction';

interface ListUsage {
  itemCount: number;
  contentLength: number;
}

interface ItemRow {
  id: string;
  revision: number;
  content: string;
}

async function getListUsage({ db, userId }: ListTransaction): Promise<ListUsage> {
  const usage = await db
    .selectFrom('qListItem')
    .select(({ fn }) => [
      fn.count('content').as('itemCount'),
      fn.sum('contentLength').as('contentLength'),
    ])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return { itemCount: Number(usage.itemCount), contentLength: Number(usage.contentLength) };
}

/** @param previousLength 0 for an item that is new or was deleted. */
function addUsage(usage: ListUsage, previousLength: number, length: number): ListUsage {
  return {
    itemCount: usage.itemCount + (previousLength === 0 ? 1 : 0),
    contentLength: usage.contentLength - previousLength + length,
  };
}

function findListLimitViolation({ itemCount, contentLength }: ListUsage): string | null {
  if (itemCount > MAX_ITEMS_PER_USER) return LIMIT_MESSAGES.itemCount;
  return contentLength > MAX_LIST_JSON_LENGTH ? LIMIT_MESSAGES.listSize : null;
}

async function upsertItems({ db, userId }: ListTransaction, rows: ItemRow[]): Promise<void> {
  if (rows.length === 0) return;
  await db
    .insertInto('qListItem')
    .values(rows.map((row) => ({ ...row, userId })))
    .onConflict((conflict) =>
      conflict.columns(['userId', 'id']).doUpdateSet(({ ref }) => ({
        revision: ref('excluded.revision').$castTo<number>(),
        content: ref('excluded.content'),
      })),
    )
    .execute();
}

async function writeItems(
  transaction: ListTransaction,
  writes: ItemWrite[],
): Promise<WriteResult[]> {
  if (writes.length === 0) return [];
  const storedRows = await transaction.db
    .selectFrom('qListItem')
    .select(['id', 'revision', 'contentLength'])
    .where('userId', '=', transaction.userId)
    .where(
      'id',
      'in',
      writes.map(({ item }) => item.id),
    )
    .execute();
  let usage = await getListUsage(transaction);
  const results: WriteResult[] = [];
  const acceptedRows: ItemRow[] = [];

  for (const { item, baseRevision } of writes) {
    const { id } = item;
    const stored = storedRows.find((row) => row.id === id);
    const content = JSON.stringify(item);
    const nextUsage = addUsage(usage, stored?.contentLength ?? 0, content.length);
    const reason = findItemLimitViolation(item) ?? findListLimitViolation(nextUsage);

    if (stored && Number(stored.revision) > baseRevision) {
      results.push({ id, status: 'outdated' });
    } else if (reason) {
      results.push({ id, status: 'rejected', reason });
    } else {
      const revision = transaction.allocateRevision();
      usage = nextUsage;
      acceptedRows.push({ id, revision, content });
      results.push({ id, status: 'accepted', revision });
    }
  }
  await upsertItems(transaction, acceptedRows);
  return results;
}

/** A write applies only on top of the item's newest revision, so repeating one changes nothing. */
export function pushChanges(
  context: ServerContext,
  userId: string,
  request: PushRequest,
): Promise<WriteResult[]> {
  return runListTransaction(context, userId, async (transaction) => {
    for (const mediaId of request.deletedMediaIds) await deleteMedia(transaction, mediaId);
    for (const itemId of request.deletedItemIds) await deleteItem(transaction, itemId);
    return writeItems(transaction, request.writes);
  });
}
