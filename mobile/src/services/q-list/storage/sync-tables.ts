import type { SqlExecutor } from '../../db/device-database';

export interface Deletion {
  id: string;
  kind: 'item' | 'media';
}

/** The deletions that the server has not confirmed. */
export interface DeletionTable {
  listDeletions: () => Promise<Deletion[]>;
  addDeletions: (kind: Deletion['kind'], ids: readonly string[]) => Promise<unknown>;
  removeDeletions: (ids: readonly string[]) => Promise<unknown>;
}

/** The newest revision that a pull has applied. */
export interface CursorTable {
  getRevision: () => Promise<number>;
  setRevision: (revision: number) => Promise<unknown>;
}

export function createDeletionTable(
  { queryRows, runStatement }: SqlExecutor,
  userId: string,
): DeletionTable {
  return {
    listDeletions: () => queryRows('select id, kind from deletion where user_id = ?', [userId]),
    addDeletions: (kind, ids) =>
      runStatement(
        'insert or ignore into deletion (user_id, kind, id) select ?, ?, value from json_each(?)',
        [userId, kind, JSON.stringify(ids)],
      ),
    removeDeletions: (ids) =>
      runStatement(
        'delete from deletion where user_id = ? and id in (select value from json_each(?))',
        [userId, JSON.stringify(ids)],
      ),
  };
}

export function createCursorTable(
  { queryRows, runStatement }: SqlExecutor,
  userId: string,
): CursorTable {
  return {
    async getRevision() {
      const sql = 'select revision from sync_cursor where user_id = ?';
      const [row] = await queryRows<{ revision: number }>(sql, [userId]);
      return row?.revision ?? 0;
    },
    setRevision: (revision) =>
      runStatement('insert or replace into sync_cursor (user_id, revision) values (?, ?)', [
        userId,
        revision,
      ]),
  };
}
