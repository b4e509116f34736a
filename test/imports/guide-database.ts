import { connectDatabase, type DatabaseConnection } from '@laneworth/server/db/connection';
import { migrateDatabase } from '@laneworth/server/db/migrate';
import type { ImportKind } from '@laneworth/core/imports';
import {
  discardStagedImport,
  exportFile,
  listPublications,
  rollBackPublication,
  stageImport,
} from '@laneworth/server/services/imports/index';
import { text } from 'node:stream/consumers';
import { createTestDatabase } from '../support/test-database';
import { createByteSource, TEST_ACTOR } from '../support/test-guide';

/** In an order that foreign keys allow. */
const GUIDE_TABLES = [
  'value_day',
  'publication',
  'replaced_row',
  'vehicle_style',
  'vin_pattern',
  'mileage_rule',
  'option_adjustment',
  'region_adjustment',
  'auction_sale',
  'sync_part',
  'guide_version',
  'audit_event',
];

export async function createGuideDatabase() {
  const { url, drop } = await createTestDatabase();
  const connection = connectDatabase(url);
  await migrateDatabase(connection.db);
  return { ...connection, url, close: () => connection.pool.end().then(drop) };
}

export type GuideDatabase = Awaited<ReturnType<typeof createGuideDatabase>>;

/** Much quicker than a new database. Accounts are kept. */
export async function resetGuide({ db, pool }: DatabaseConnection) {
  const stagedImports = await db.selectFrom('stagedImport').select('id').execute();
  for (const { id } of stagedImports) await discardStagedImport(db, id);
  await pool.query(GUIDE_TABLES.map((table) => `delete from ${table};`).join(''));
}

/** Returns a function that puts every guide table back as it is now. */
export async function backUpGuide(connection: DatabaseConnection) {
  const backups = new Map<string, string>();
  for (const table of GUIDE_TABLES.toReversed()) {
    const { rows } = await connection.pool.query(
      `select json_agg(t)::text as json from ${table} t`,
    );
    backups.set(table, rows[0].json);
  }
  return async () => {
    await resetGuide(connection);
    for (const [table, json] of backups) {
      await connection.pool.query(
        `insert into ${table} overriding system value
         select * from json_populate_recordset(null::${table}, $1)`,
        [json],
      );
    }
  };
}

export function stageCsv(connection: DatabaseConnection, kind: ImportKind, csv: string) {
  return stageImport(connection, { kind, fileName: 'upload.csv', source: createByteSource(csv) });
}

export function exportCsv({ db }: DatabaseConnection, kind: ImportKind) {
  return text(exportFile(db, kind));
}

export async function exportRows(connection: DatabaseConnection, kind: ImportKind) {
  return (await exportCsv(connection, kind)).split('\n').slice(1, -1);
}

export async function rollBackNewest({ db }: DatabaseConnection, kind: ImportKind) {
  const [newest] = await listPublications(db, { kind, canRollBack: true });
  if (!newest) throw new Error(`no publication of kind ${kind} can be rolled back`);
  return rollBackPublication(db, newest.id, TEST_ACTOR);
}
