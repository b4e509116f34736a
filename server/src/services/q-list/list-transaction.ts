import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import type { MediaStore } from '../../storage/media-store';
import { logRevisions } from './revision-log';

const REVISIONS_PER_MILLISECOND = 1000;

export interface ListTransaction {
  db: Database;
  mediaStore: MediaStore;
  userId: string;
  allocateRevision: () => number;
}

/** Serializes the writes to one user's list, so that revisions are committed in ascending order. */
export function runListTransaction<Result>(
  context: ServerContext,
  userId: string,
  work: (transaction: ListTransaction) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction().execute(async (db) => {
    await db
      .selectFrom('authUser')
      .select('id')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .execute();
    const { maxRevision } = await db
      .selectFrom('qListItem')
      .select(({ fn }) => fn.max('revision').as('maxRevision'))
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow();
    // The clock keeps new revisions above those that a restore from a backup lost.
    let revision = Math.max(Number(maxRevision), Date.now() * REVISIONS_PER_MILLISECOND);
    const allocatedRevisions: number[] = [];
    function allocateRevision(): number {
      allocatedRevisions.push(++revision);
      return revision;
    }
    const result = await work({ db, mediaStore: context.mediaStore, userId, allocateRevision });
    await logRevisions(db, userId, allocatedRevisions);
    return result;
  });
}

/** Gives an item a new revision, so that every device reads it again. */
export async function reviseItem(
  { db, userId, allocateRevision }: ListTransaction,
  itemId: string,
  changes: { content?: null } = {},
): Promise<void> {
  await db
    .updateTable('qListItem')
    .set({ ...changes, revision: allocateRevision() })
    .where('userId', '=', userId)
    .where('id', '=', itemId)
    .where('content', 'is not', null)
    .execute();
}
