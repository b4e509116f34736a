import { type Block, decodeBlockPart, type Part, type PartKind } from '@laneworth/core/sync';
import type { SqlExecutor } from '../db/device-database';
import { buildBlobAggregate } from './blobs';
import { PART_ID_SHIFT } from './guide-schema';

export interface StoredPart extends Part {
  isActive: boolean;
}

export interface DownloadedPart {
  part: Part;
  content: Uint8Array;
}

// SQLite splits each part into rows, so JavaScript neither decodes nor loops over them.
// In each statement, ?1 is the part's hash and ?2 its content.
const FIRST_KEY = `(select id << ${PART_ID_SHIFT} from part where hash = ?1)`;
const JSON_ROWS = `json_each(cast(?2 as text), '$.rows')`;

const INSERT_STYLES = `
  insert into style select ${FIRST_KEY} + key,
    value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value -> 6
  from ${JSON_ROWS}`;
const INSERT_VIN_GROUPS = `
  insert into vin_group select ${FIRST_KEY} + key, value ->> 0, value -> 1 from ${JSON_ROWS}`;
const INSERT_VIN_RULES = `
  insert into document select ${FIRST_KEY} + key, value from json_each(cast(?2 as text), '$.rules')`;
const INSERT_OPTIONS = `insert into document values (${FIRST_KEY}, cast(?2 as text) -> 'options')`;
const INSERT_ROWS = `insert into document values (${FIRST_KEY}, cast(?2 as text) -> 'rows')`;
/** ?3 lists each block's index, offset and length. */
const INSERT_BLOCKS = `
  insert into block select ${FIRST_KEY} + (value ->> 0), substr(?2, (value ->> 1) + 1, value ->> 2)
  from json_each(?3)`;

const JSON_PART_STATEMENTS: Partial<Record<PartKind, string[]>> = {
  styles: [INSERT_STYLES, INSERT_OPTIONS],
  'vin-patterns': [INSERT_VIN_GROUPS, INSERT_VIN_RULES],
  nameplates: [INSERT_ROWS],
  regions: [INSERT_ROWS],
};

function formatHashes(parts: readonly Part[]): string {
  return JSON.stringify(parts.map((part) => part.hash));
}

async function insertContent(
  transaction: SqlExecutor,
  { part, content }: DownloadedPart,
): Promise<void> {
  const jsonStatements = JSON_PART_STATEMENTS[part.kind];
  if (jsonStatements) {
    for (const sql of jsonStatements) await transaction.runStatement(sql, [part.hash, content]);
    return;
  }
  const directory = decodeBlockPart(content).map(({ index, bytes }) => [
    index,
    bytes.byteOffset - content.byteOffset,
    bytes.length,
  ]);
  await transaction.runStatement(INSERT_BLOCKS, [part.hash, content, JSON.stringify(directory)]);
}

/** The parts stay inactive. */
export async function insertParts(
  transaction: SqlExecutor,
  downloads: readonly DownloadedPart[],
): Promise<void> {
  await transaction.runStatement(
    `insert into part (hash, kind, date, byte_count)
     select value ->> 'hash', value ->> 'kind', value ->> 'date', value ->> 'byteCount'
     from json_each(?)`,
    [JSON.stringify(downloads.map(({ part }) => part))],
  );
  for (const download of downloads) await insertContent(transaction, download);
}

export async function listStoredParts(database: SqlExecutor): Promise<StoredPart[]> {
  const [row] = await database.queryRows<{ parts: string }>(
    `select json_group_array(json_object(
       'hash', hash, 'kind', kind, 'date', date, 'byteCount', byte_count,
       'isActive', json(iif(is_active, 'true', 'false'))
     )) as parts from part`,
  );
  return JSON.parse(row?.parts ?? '[]') as StoredPart[];
}

export async function deleteParts(transaction: SqlExecutor, parts: readonly Part[]): Promise<void> {
  await transaction.runStatement(
    'delete from part where hash in (select value from json_each(?))',
    [formatHashes(parts)],
  );
}

export async function activateParts(
  transaction: SqlExecutor,
  parts: readonly Part[],
): Promise<void> {
  await transaction.runStatement(
    'update part set is_active = 1 where hash in (select value from json_each(?))',
    [formatHashes(parts)],
  );
}

export async function readBlocks(database: SqlExecutor, part: Part): Promise<Block[]> {
  const [row] = await database.queryRows<{ directory: string; content: Uint8Array | null }>(
    `select json_group_array(json_object('index', key - ${FIRST_KEY}, 'length', length(bytes)))
       as directory, ${buildBlobAggregate('bytes')} as content
     from block where key >= ${FIRST_KEY} and key < ${FIRST_KEY} + (1 << ${PART_ID_SHIFT})`,
    [part.hash],
  );
  if (!row?.content) return [];
  const { content } = row;
  const directory = JSON.parse(row.directory) as { index: number; length: number }[];
  let end = 0;
  return directory.map(({ index, length }) => {
    end += length;
    return { index, bytes: content.subarray(end - length, end) };
  });
}
