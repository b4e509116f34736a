import type { CalendarDate } from '@laneworth/core/calendar';
import { FIGURE_COUNT, NO_VALUE } from '@laneworth/core/sync';
import { sql } from 'kysely';
import type { Database, DatabaseConnection } from '../../../../db/connection';
import type { ImportRow } from '../../formats/format';
import { FIRST_FIGURE_CELL, type ValueCells } from '../../formats/values';

const MAX_BUFFERED_ROWS = 100_000;

/** A staged row is a run of int32: the style number, then its figures. */
export const STAGED_ROW_LENGTH = 1 + FIGURE_COUNT;

type RowBuffers = Map<CalendarDate, number[]>;

function appendRow(buffers: RowBuffers, { cells }: ImportRow): void {
  const [styleNumber, date] = cells as ValueCells;
  const buffer = buffers.get(date) ?? [];
  if (buffer.length === 0) buffers.set(date, buffer);
  buffer.push(styleNumber);
  for (let index = FIRST_FIGURE_CELL; index < cells.length; index++) {
    buffer.push(Number(cells[index] ?? NO_VALUE));
  }
}

async function flushRows(db: Database, stagingTable: string, buffers: RowBuffers): Promise<void> {
  if (buffers.size === 0) return;
  const chunks = [...buffers].map(
    ([date, buffer]) => sql`(${date}, ${Buffer.from(new Int32Array(buffer).buffer)})`,
  );
  buffers.clear();
  await sql`insert into ${sql.id(stagingTable)} values ${sql.join(chunks)}`.execute(db);
}

/** Groups the rows by date in PostgreSQL, so that a file in any order is read one day at a time. */
export async function stageValueRows(
  { db }: DatabaseConnection,
  stagingTable: string,
  batches: AsyncIterable<ImportRow[]>,
): Promise<void> {
  const table = sql.id(stagingTable);
  await sql`
    create unlogged table ${table} (value_date date not null, content bytea not null);
    alter table ${table} alter content set storage external;
    create index on ${table} (value_date)
  `.execute(db);

  const buffers: RowBuffers = new Map();
  let bufferedCount = 0;
  for await (const rows of batches) {
    for (const row of rows) appendRow(buffers, row);
    bufferedCount += rows.length;
    if (bufferedCount < MAX_BUFFERED_ROWS) continue;
    await flushRows(db, stagingTable, buffers);
    bufferedCount = 0;
  }
  await flushRows(db, stagingTable, buffers);
}

/** Ascending. */
export async function listStagedDates(db: Database, stagingTable: string): Promise<CalendarDate[]> {
  const { rows } = await sql<{ valueDate: CalendarDate }>`
    select distinct value_date from ${sql.id(stagingTable)} order by value_date
  `.execute(db);
  return rows.map((row) => row.valueDate);
}

export async function loadStagedRows(
  db: Database,
  stagingTable: string,
  date: CalendarDate,
): Promise<Int32Array> {
  const { rows } = await sql<{ content: Buffer }>`
    select content from ${sql.id(stagingTable)} where value_date = ${date}
  `.execute(db);
  return new Int32Array(new Uint8Array(Buffer.concat(rows.map((row) => row.content))).buffer);
}
