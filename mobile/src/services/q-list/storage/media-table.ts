import type { Media } from '@laneworth/core/q-list';
import type { MediaRecord, UploadState } from '../../../lib/q-list/records';
import type { SqlValue } from '../../../ports/sqlite';
import type { SqlExecutor } from '../../db/device-database';

/** A file that keeps failing moves behind the others. Its item must be on the server first. */
const NEXT_UPLOAD_CLAUSES = `
  upload_state != 'uploaded' and rejection is null
  and exists (
    select 1 from item
    where item.user_id = media.user_id and item.id = item_id and revision > 0 and item.rejection is null
  )
  order by failure_count, created_at limit 1`;

export interface MediaTable {
  /** Oldest first. */
  listByItems: (itemIds: readonly string[]) => Promise<MediaRecord[]>;
  findNextUpload: () => Promise<Media | undefined>;
  /** Only a pull passes `uploaded`, which also confirms the upload. */
  putMedia: (media: readonly Media[], uploadState: UploadState) => Promise<unknown>;
  setUploadState: (
    id: string,
    uploadState: UploadState,
    rejection: string | null,
  ) => Promise<unknown>;
  /** Returns `uploading` records to the queue, and resolves to the ids of their items. */
  requeueInterrupted: () => Promise<string[]>;
  /** Returns rejected records to the queue, and resolves to the ids of their items. */
  requeueRejected: () => Promise<string[]>;
  /** Returns uploads that no pull confirmed to the queue, and resolves to the ids of their items. */
  requeueUnconfirmed: () => Promise<string[]>;
  clearConfirmations: () => Promise<unknown>;
  deleteRecords: (ids: readonly string[]) => Promise<unknown>;
}

export function createMediaTable(
  { queryRows, runStatement }: SqlExecutor,
  userId: string,
): MediaTable {
  async function selectRecords(clauses: string, ...parameters: SqlValue[]): Promise<MediaRecord[]> {
    const rows = await queryRows<Omit<MediaRecord, 'media'> & { details: string }>(
      `select details, upload_state as uploadState, rejection from media where user_id = ? and ${clauses}`,
      [userId, ...parameters],
    );
    return rows.map(({ details, ...state }) => ({ ...state, media: JSON.parse(details) as Media }));
  }

  async function requeueRecords(condition: string): Promise<string[]> {
    const rows = await queryRows<{ itemId: string }>(
      `update media set upload_state = 'local', rejection = null
       where user_id = ? and ${condition} returning item_id as itemId`,
      [userId],
    );
    return rows.map(({ itemId }) => itemId);
  }

  return {
    listByItems: (itemIds) =>
      selectRecords(
        'item_id in (select value from json_each(?)) order by created_at, id',
        JSON.stringify(itemIds),
      ),
    findNextUpload: async () => (await selectRecords(NEXT_UPLOAD_CLAUSES))[0]?.media,
    putMedia: (media, uploadState) =>
      runStatement(
        `insert or replace into media (user_id, id, item_id, created_at, upload_state, is_confirmed, details)
         select ?, value ->> 'id', value ->> 'itemId', value ->> 'createdAt', ?, ?, value from json_each(?)`,
        [userId, uploadState, uploadState === 'uploaded' ? 1 : 0, JSON.stringify(media)],
      ),
    setUploadState: (id, uploadState, rejection) =>
      runStatement(
        `update media set upload_state = ?, rejection = ?, failure_count = failure_count + ?
         where user_id = ? and id = ?`,
        [uploadState, rejection, uploadState === 'failed' ? 1 : 0, userId, id],
      ),
    requeueInterrupted: () => requeueRecords(`upload_state = 'uploading'`),
    requeueRejected: () => requeueRecords(`upload_state != 'uploaded' and rejection is not null`),
    requeueUnconfirmed: () => requeueRecords(`upload_state = 'uploaded' and not is_confirmed`),
    clearConfirmations: () =>
      runStatement('update media set is_confirmed = 0 where user_id = ?', [userId]),
    deleteRecords: (ids) =>
      runStatement(
        'delete from media where user_id = ? and id in (select value from json_each(?))',
        [userId, JSON.stringify(ids)],
      ),
  };
}
