import { setImmediate } from 'node:timers/promises';
import type { Column } from '../formats/format';
import {
  type ByteSource,
  createRecordParser,
  decodeChunks,
  type SourceRecord,
  type TextChunk,
} from './csv-records';
import { createFileError } from './errors';
import { countKnownColumns } from './header';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_DECLARATION = /^"?sep=([^"\r\n])/i;
const MAX_RECORDS_BEFORE_HEADER = 100;
const MIN_KNOWN_COLUMNS = 2;
const RECORDS_PER_BATCH = 2000;

/** Cells as text, before any of them is interpreted. */
export interface SourceTable {
  recordsAboveHeader: readonly SourceRecord[];
  header: SourceRecord;
  batches: AsyncIterable<SourceRecord[]>;
}

export type SourceCell = string | number | boolean | null;

interface HeaderCandidate {
  header: SourceRecord;
  delimiter: string;
  knownCount: number;
}

/** The header is the record, under any delimiter, that names the most of `columns`. */
function findHeader(chunk: TextChunk, columns: readonly Column[]): HeaderCandidate {
  const declaredDelimiters = DELIMITER_DECLARATION.exec(chunk.text)?.slice(1) ?? [];
  const candidates = [...declaredDelimiters, ...DELIMITERS].flatMap((delimiter) =>
    createRecordParser(delimiter)(chunk)
      .slice(0, MAX_RECORDS_BEFORE_HEADER)
      .map((header) => ({ header, delimiter, knownCount: countKnownColumns(columns, header) })),
  );
  const [best] = candidates.sort((left, right) => right.knownCount - left.knownCount);
  if (best && best.knownCount >= MIN_KNOWN_COLUMNS) return best;

  if (chunk.text.trim() === '') throw createFileError('The file is empty.');
  const names = columns.filter((column) => !column.isOptional).map((column) => column.name);
  throw createFileError(
    `No header row was found. Save the file as CSV UTF-8 with the columns ${names.join(', ')}.`,
  );
}

export async function openCsvTable(
  source: ByteSource,
  columns: readonly Column[],
): Promise<SourceTable> {
  const chunks = decodeChunks(source);
  const { value: firstChunk = { text: '', isLast: true } } = await chunks.next();
  if (firstChunk.text.includes('\0')) {
    throw createFileError('The file is not UTF-8 text. Save it as CSV UTF-8.');
  }
  const { header, delimiter } = findHeader(firstChunk, columns);
  const parseChunk = createRecordParser(delimiter);
  const firstRecords = parseChunk(firstChunk);
  const recordsAboveHeader = firstRecords.filter((record) => record.line < header.line);

  async function* readBatches(): AsyncGenerator<SourceRecord[]> {
    yield firstRecords.filter((record) => record.line > header.line);
    for await (const chunk of chunks) yield parseChunk(chunk);
  }

  return { recordsAboveHeader, header, batches: readBatches() };
}

/** For rows that a program makes. They pass the same checks as the rows of a file. */
export function createSourceTable(
  columnNames: readonly string[],
  rows: Iterable<readonly SourceCell[]>,
): SourceTable {
  async function* readBatches(): AsyncGenerator<SourceRecord[]> {
    let batch: SourceRecord[] = [];
    let line = 1;
    for (const row of rows) {
      line++;
      batch.push({ line, cells: row.map((cell) => String(cell ?? '')), hasQuoteError: false });
      if (batch.length < RECORDS_PER_BATCH) continue;
      yield batch;
      batch = [];
      await setImmediate();
    }
    yield batch;
  }

  return {
    recordsAboveHeader: [],
    header: { line: 1, cells: columnNames, hasQuoteError: false },
    batches: readBatches(),
  };
}
