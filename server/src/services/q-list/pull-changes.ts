import type { ItemChange, PullQuery, PullResponse, QListItem } from '@laneworth/core/q-list';
import type { Database } from '../../db/connection';
import { findRestoredRevision } from './revision-log';

const MAX_PAGE_ITEM_COUNT = 200;
/** A page must arrive within the device's request timeout on a weak connection. */
const TARGET_PAGE_JSON_LENGTH = 500_000;

async function findPageEnd(
  db: Database,
  userId: string,
  since: number,
): Promise<{ lastRevision: number; hasMore: boolean }> {
  const rows = await db
    .selectFrom('qListItem')
    .select(['revision', 'contentLength'])
    .where('userId', '=', userId)
    .where('revision', '>', since)
    .orderBy('revision')
    .limit(MAX_PAGE_ITEM_COUNT)
    .execute();
  let lastRevision = since;
  let pageLength = 0;
  for (const { revision, contentLength } of rows) {
    if (pageLength >= TARGET_PAGE_JSON_LENGTH) return { lastRevision, hasMore: true };
    lastRevision = Number(revision);
    pageLength += contentLength;
  }
  return { lastRevision, hasMore: rows.length === MAX_PAGE_ITEM_COUNT };
}

/** One page of the items whose revision is above `since`. */
export async function pullChanges(
  db: Database,
  userId: string,
  { since, newest }: PullQuery,
): Promise<PullResponse> {
  const restoredRevision = await findRestoredRevision(db, userId, { since, newest });
  if (restoredRevision !== null) return { changes: [], hasMore: false, restoredRevision };

  const { lastRevision, hasMore } = await findPageEnd(db, userId, since);
  const itemRows = await db
    .selectFrom('qListItem')
    .select(['id', 'revision', 'content'])
    .where('userId', '=', userId)
    .where('revision', '>', since)
    .where('revision', '<=', lastRevision)
    .orderBy('revision')
    .execute();
  if (itemRows.length === 0) return { changes: [], hasMore };

  const mediaRows = await db
    .selectFrom('qListMedia')
    .select(['id', 'itemId', 'state', 'details'])
    .where('userId', '=', userId)
    .where(
      'itemId',
      'in',
      itemRows.map(({ id }) => id),
    )
    .execute();

  const changes = itemRows.map(({ id, revision, content }): ItemChange => {
    const itemMedia = mediaRows.filter(({ itemId }) => itemId === id);
    return {
      id,
      revision: Number(revision),
      item: content === null ? null : (JSON.parse(content) as QListItem),
      media: itemMedia.filter(({ state }) => state === 'uploaded').map((row) => row.details),
      deletedMediaIds: itemMedia.filter(({ state }) => state === 'deleted').map((row) => row.id),
    };
  });
  return { changes, hasMore };
}
