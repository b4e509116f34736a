import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { MAX_CHANGES_PER_PUSH, type QListItem } from '@laneworth/core/q-list';
import { pullChanges } from '@laneworth/server/services/q-list/pull-changes';
import { pushChanges } from '@laneworth/server/services/q-list/push-changes';
import type { TestServer } from '../../support/test-server';

/** Referenced tables come first. */
const LIST_COLUMNS = {
  q_list_revision: 'user_id, revision',
  q_list_item: 'user_id, id, revision, content',
  q_list_media: 'user_id, id, item_id, state, total_bytes, reserved_at, details',
};

export async function seedServerItems({ context }: TestServer, userId: string, items: QListItem[]) {
  for (let start = 0; start < items.length; start += MAX_CHANGES_PER_PUSH) {
    const batch = items.slice(start, start + MAX_CHANGES_PER_PUSH);
    const writes = batch.map((item) => ({ item, baseRevision: 0 }));
    await pushChanges(context, userId, { writes, deletedItemIds: [], deletedMediaIds: [] });
  }
}

/** The first page of the user's items, each with its uploaded media. */
export async function listServerItems({ context }: TestServer, userId: string) {
  const { changes } = await pullChanges(context.db, userId, { since: 0, newest: 0 });
  return changes.flatMap(({ item, media }) => (item ? [{ ...item, media }] : []));
}

export function listServerFiles({ context }: TestServer, userId: string) {
  const directory = path.join(context.settings.MEDIA_DIRECTORY, userId);
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

/** Returns a function that restores the user's rows and files to their current state. */
export async function backUpServerList(server: TestServer, userId: string) {
  const { pool } = server.context;
  const files = new Map(listServerFiles(server, userId).map((file) => [file, readFileSync(file)]));
  const tableDumps = new Map<string, string>();
  for (const table of Object.keys(LIST_COLUMNS)) {
    const sql = `select json_agg(t)::text as json from ${table} t where user_id = $1`;
    tableDumps.set(table, (await pool.query(sql, [userId])).rows[0].json);
  }
  return async () => {
    for (const [table, json] of tableDumps) {
      const columns = LIST_COLUMNS[table];
      await pool.query(`delete from ${table} where user_id = $1`, [userId]);
      await pool.query(
        `insert into ${table} (${columns})
         select ${columns} from json_populate_recordset(null::${table}, $1)`,
        [json],
      );
    }
    for (const file of listServerFiles(server, userId)) rmSync(file);
    for (const [file, content] of files) {
      mkdirSync(path.dirname(file), { recursive: true });
      writeFileSync(file, content);
    }
  };
}
