import { pipeline } from 'node:stream/promises';
import { sql } from 'kysely';
import { from as copyFrom } from 'pg-copy-streams';
import type { DatabaseConnection } from '../../../../db/connection';
import { type CellValue, getField, type ImportRow } from '../../formats/format';
import { joinFields, listStagedFields, type TableDefinition } from './table-definition';

/** COPY's text format. The cell parsers let no tab or line end through. */
function formatCopyCell(value: CellValue): string {
  if (value === null) return '\\N';
  if (typeof value === 'string' && value.includes('\\')) return value.replaceAll('\\', '\\\\');
  return Array.isArray(value) ? `{${value.join(',')}}` : String(value);
}

async function* formatCopyText(batches: AsyncIterable<ImportRow[]>): AsyncGenerator<string> {
  for await (const rows of batches) {
    yield rows
      .map(({ line, cells }) => `${line}\t${cells.map(formatCopyCell).join('\t')}\n`)
      .join('');
  }
}

export async function stageTableRows(
  definition: TableDefinition,
  { db, pool }: DatabaseConnection,
  stagingTable: string,
  batches: AsyncIterable<ImportRow[]>,
): Promise<void> {
  await sql`
    create unlogged table ${sql.id(stagingTable)} with (autovacuum_enabled = false) as
    select 0 as line, false as is_deleted, ${joinFields(listStagedFields(definition))}
    from ${sql.id(definition.table)} with no data
  `.execute(db);
  await sql`alter table ${sql.id(stagingTable)} alter is_deleted set default false`.execute(db);

  const fields = joinFields(definition.format.columns.map(getField));
  const statement = sql`copy ${sql.id(stagingTable)} (line, ${fields}) from stdin`.compile(db);
  const client = await pool.connect();
  try {
    await pipeline(formatCopyText(batches), client.query(copyFrom(statement.sql)));
    client.release();
  } catch (error) {
    // The connection may still be in COPY mode, so it is closed rather than reused.
    client.release(true);
    throw error;
  }
}
