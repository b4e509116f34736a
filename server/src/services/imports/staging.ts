import { type CalendarDate, toCalendarDate } from '@laneworth/core/calendar';
import type { ImportKind, ImportPreview } from '@laneworth/core/imports';
import { sql } from 'kysely';
import type { Database, DatabaseConnection } from '../../db/connection';
import { listStyleIds } from '../guide/styles';
import { FILE_FORMATS } from './formats';
import type { ByteSource } from './reading/csv-records';
import { toPrintableText } from './reading/errors';
import { createRowReader, type RowReader } from './reading/row-reader';
import { openCsvTable, type SourceTable } from './reading/source-table';
import { refuseSampleFile } from './sample-flag';
import { IMPORT_STORES } from './stores';
import { configureBulkTransaction, getRevision } from './transactions';

const STAGED_LIFETIME_HOURS = 24;

export interface ImportRequest {
  kind: ImportKind;
  fileName: string;
  /** The bytes of a CSV file, or rows that a program made. The caller closes a stream. */
  source: ByteSource | SourceTable;
  /** The latest date that a row may have. The default is the server's local date. */
  today?: CalendarDate;
  isBuiltIn?: boolean;
}

export function getStagingTable(importId: number): string {
  return `staged_rows_${importId}`;
}

/** Does nothing if `importId` is not staged, and waits for a publication of it to finish. */
export async function discardStagedImport(db: Database, importId: number): Promise<void> {
  // The statements of one query are atomic.
  await sql`
    delete from staged_import where id = ${sql.lit(importId)};
    drop table if exists ${sql.id(getStagingTable(importId))}
  `.execute(db);
}

async function discardExpiredImports(db: Database): Promise<void> {
  const expiredImports = await db
    .selectFrom('stagedImport')
    .select('id')
    .where('createdAt', '<', sql<Date>`now() - make_interval(hours => ${STAGED_LIFETIME_HOURS})`)
    .execute();
  for (const { id } of expiredImports) await discardStagedImport(db, id);
}

async function openRowReader(db: Database, request: ImportRequest): Promise<RowReader> {
  const { kind, source, today = toCalendarDate(new Date()) } = request;
  const format = FILE_FORMATS[kind];
  const table = 'batches' in source ? source : await openCsvTable(source, format.columns);
  await refuseSampleFile(db, table);
  const styleNumbers = new Map((await listStyleIds(db)).map((id, number) => [id, number]));
  return createRowReader(format, table, { today, styleNumbers });
}

/** `transaction` must be repeatable read, so that the revision matches the data compared. */
async function savePreview(
  transaction: Database,
  id: number,
  { kind, fileName, isBuiltIn = false }: ImportRequest,
  { absentColumns, ignoredColumns }: RowReader,
): Promise<ImportPreview> {
  await configureBulkTransaction(transaction);
  const revision = await getRevision(transaction, kind);
  const comparison = await IMPORT_STORES[kind].compareRows(transaction, getStagingTable(id), {
    absentColumns,
    isBuiltIn,
  });
  const preview = { id, kind, fileName: toPrintableText(fileName), ignoredColumns, ...comparison };
  await transaction
    .updateTable('stagedImport')
    .set({ revision, preview: JSON.stringify(preview) })
    .where('id', '=', id)
    .execute();
  return preview;
}

/**
 * Checks a file and keeps its rows in PostgreSQL, where any process can publish them.
 * Rejects with an `InvalidFileError`, and keeps nothing, if the file has a problem.
 */
export async function stageImport(
  connection: DatabaseConnection,
  request: ImportRequest,
): Promise<ImportPreview> {
  const { db } = connection;
  const reader = await openRowReader(db, request);
  await discardExpiredImports(db);
  const { id } = await db
    .insertInto('stagedImport')
    .values({ isBuiltIn: request.isBuiltIn ?? false })
    .returning('id')
    .executeTakeFirstOrThrow();
  try {
    await IMPORT_STORES[request.kind].stageRows(connection, getStagingTable(id), reader.batches);
    return await db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((transaction) => savePreview(transaction, id, request, reader));
  } catch (error) {
    await discardStagedImport(db, id);
    throw error;
  }
}
