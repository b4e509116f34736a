import type { ItemRecord } from '../../../lib/q-list/records';
import {
  type BackupState,
  type ItemSummary,
  type QListRow,
  summarizeItem,
} from '../../../lib/q-list/rows';
import type { SqlValue } from '../../../ports/sqlite';
import type { SqlExecutor } from '../../db/device-database';

const ID_FILTER = 'id in (select value from json_each(?))';
const ITEM_MEDIA = 'from media where media.user_id = item.user_id and item_id = item.id';

const SELECT_LIST_ROWS = `
  select
    summary,
    coalesce((select details ${ITEM_MEDIA} order by created_at, media.id limit 1), 'null') as cover,
    (select count(*) ${ITEM_MEDIA}) as mediaCount,
    case
      when rejection is not null or (select count(media.rejection) ${ITEM_MEDIA}) then 'rejected'
      when sync_state != 'synced' or (select sum(upload_state != 'uploaded') ${ITEM_MEDIA}) then 'waiting'
      else 'complete'
    end as backupState
  from item where user_id = ?`;

interface StoredListRow {
  summary: string;
  cover: string;
  mediaCount: number;
  backupState: BackupState;
}

export interface ItemTable {
  countItems: () => Promise<number>;
  getRecords: (ids: readonly string[]) => Promise<ItemRecord[]>;
  /** The most recently saved item with this VIN. */
  findByVin: (vin: string) => Promise<ItemRecord | undefined>;
  /** The records to push that follow `afterId`, in order of id. Omits rejected ones. */
  listUnsent: (afterId: string, limit: number) => Promise<ItemRecord[]>;
  /** All rows, unless `ids` is given. */
  listRows: (ids?: readonly string[]) => Promise<QListRow[]>;
  putRecords: (records: readonly ItemRecord[]) => Promise<unknown>;
  deleteRecords: (ids: readonly string[]) => Promise<unknown>;
  listRejected: () => Promise<ItemRecord[]>;
  listNewerThan: (revision: number, limit: number) => Promise<ItemRecord[]>;
  getMaxRevision: () => Promise<number>;
}

function parseListRow({ summary, cover, mediaCount, backupState }: StoredListRow): QListRow {
  return {
    ...(JSON.parse(summary) as ItemSummary),
    cover: JSON.parse(cover) as QListRow['cover'],
    mediaCount,
    backupState,
  };
}

export function createItemTable(
  { queryRows, runStatement }: SqlExecutor,
  userId: string,
): ItemTable {
  async function selectRecords(clauses: string, ...parameters: SqlValue[]): Promise<ItemRecord[]> {
    const sql = `select record from item where user_id = ? and ${clauses}`;
    const rows = await queryRows<{ record: string }>(sql, [userId, ...parameters]);
    return rows.map(({ record }) => JSON.parse(record) as ItemRecord);
  }

  return {
    async countItems() {
      const sql = 'select count(*) as itemCount from item where user_id = ?';
      const [row] = await queryRows<{ itemCount: number }>(sql, [userId]);
      return row?.itemCount ?? 0;
    },
    getRecords: (ids) => selectRecords(ID_FILTER, JSON.stringify(ids)),
    findByVin: async (vin) =>
      (await selectRecords(`vin = ? order by summary ->> 'savedAt' desc limit 1`, vin))[0],
    listUnsent: (afterId, limit) =>
      selectRecords(
        `sync_state != 'synced' and rejection is null and id > ? order by id limit ?`,
        afterId,
        limit,
      ),
    listRejected: () => selectRecords(`sync_state != 'synced' and rejection is not null`),
    listNewerThan: (revision, limit) => selectRecords('revision > ? limit ?', revision, limit),
    async getMaxRevision() {
      const sql = 'select max(revision) as maxRevision from item where user_id = ?';
      const [row] = await queryRows<{ maxRevision: number | null }>(sql, [userId]);
      return row?.maxRevision ?? 0;
    },
    async listRows(ids) {
      const rows = ids
        ? await queryRows<StoredListRow>(`${SELECT_LIST_ROWS} and ${ID_FILTER}`, [
            userId,
            JSON.stringify(ids),
          ])
        : await queryRows<StoredListRow>(SELECT_LIST_ROWS, [userId]);
      return rows.map(parseListRow);
    },
    putRecords(records) {
      const entries = records.map((record) => ({ summary: summarizeItem(record.item), record }));
      return runStatement(
        `insert or replace into item (user_id, id, vin, sync_state, revision, rejection, summary, record)
         select ?, value ->> '$.summary.id', value ->> '$.summary.vin', value ->> '$.record.syncState',
           value ->> '$.record.revision', value ->> '$.record.rejection', value -> 'summary', value -> 'record'
         from json_each(?)`,
        [userId, JSON.stringify(entries)],
      );
    },
    deleteRecords: (ids) =>
      runStatement(`delete from item where user_id = ? and ${ID_FILTER}`, [
        userId,
        JSON.stringify(ids),
      ]),
  };
}
