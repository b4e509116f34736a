import type { SqliteConnection } from '../../../ports/sqlite';
import {
  type DeviceDatabase,
  openDeviceDatabase,
  type SqlExecutor,
} from '../../db/device-database';
import { createItemTable, type ItemTable } from './item-table';
import { createMediaTable, type MediaTable } from './media-table';
import {
  createCursorTable,
  createDeletionTable,
  type CursorTable,
  type DeletionTable,
} from './sync-tables';

const MIGRATIONS = [
  `
  -- record is last, so that reading the other columns skips its overflow pages.
  create table item (
    user_id text not null,
    id text not null,
    vin text,
    sync_state text not null,
    revision integer not null,
    rejection text,
    summary text not null,
    record text not null,
    primary key (user_id, id)
  );
  create index item_by_vin on item (user_id, vin);
  create index unsent_item on item (user_id, rejection, id) where sync_state != 'synced';

  create table media (
    user_id text not null,
    id text not null,
    item_id text not null,
    created_at text not null,
    upload_state text not null,
    failure_count integer not null default 0,
    rejection text,
    details text not null,
    primary key (user_id, id)
  );
  create index media_by_item on media (user_id, item_id, created_at, id);
  create index unsent_media on media (user_id, failure_count, created_at) where upload_state != 'uploaded';

  create table deletion (
    user_id text not null,
    id text not null,
    kind text not null,
    primary key (user_id, id)
  );

  create table sync_cursor (user_id text primary key, revision integer not null);
  `,
  `
  create index item_by_revision on item (user_id, revision);

  -- Whether a pull has listed the media as uploaded.
  alter table media add column is_confirmed integer not null default 0;
  update media set is_confirmed = 1 where upload_state = 'uploaded';
  create index unconfirmed_media on media (user_id, upload_state) where not is_confirmed;
  `,
];

const TABLE_NAMES = ['item', 'media', 'deletion', 'sync_cursor'];

/** One user's rows. Nothing else in the app queries this database. */
export interface UserTables {
  items: ItemTable;
  media: MediaTable;
  deletions: DeletionTable;
  cursor: CursorTable;
}

export function openUserDatabase(connection: SqliteConnection): Promise<DeviceDatabase> {
  return openDeviceDatabase(connection, MIGRATIONS);
}

export function createUserTables(executor: SqlExecutor, userId: string): UserTables {
  return {
    items: createItemTable(executor, userId),
    media: createMediaTable(executor, userId),
    deletions: createDeletionTable(executor, userId),
    cursor: createCursorTable(executor, userId),
  };
}

export function deleteUserRows(database: DeviceDatabase, userId: string): Promise<void> {
  return database.runTransaction(async ({ runStatement }) => {
    for (const table of TABLE_NAMES)
      await runStatement(`delete from ${table} where user_id = ?`, [userId]);
  });
}
