import { UPLOAD_TOO_LARGE_MESSAGE } from '@laneworth/core/admin';
import { formatInteger } from '@laneworth/core/format';
import { MAX_IMPORT_BYTES } from '@laneworth/core/imports';
import Papa from 'papaparse';
import { createFileError } from './errors';

/** Small enough that parsing one chunk does not delay other requests. */
const CHUNK_BYTES = 256 * 1024;
const MAX_RECORD_LENGTH = 1_000_000;

export type ByteSource = AsyncIterable<Uint8Array>;

export interface SourceRecord {
  /** The line on which the record starts, counted from 1. */
  line: number;
  cells: readonly string[];
  hasQuoteError: boolean;
}

export interface TextChunk {
  text: string;
  isLast: boolean;
}

/** Never closes `source`: closing an HTTP request would prevent the response to it. */
export async function* decodeChunks(source: ByteSource): AsyncGenerator<TextChunk, undefined> {
  const decoder = new TextDecoder();
  const iterator = source[Symbol.asyncIterator]();
  let byteCount = 0;
  let text = '';
  for (let next = await iterator.next(); !next.done; next = await iterator.next()) {
    byteCount += next.value.length;
    if (byteCount > MAX_IMPORT_BYTES) {
      throw createFileError(UPLOAD_TOO_LARGE_MESSAGE);
    }
    for (let offset = 0; offset < next.value.length; offset += CHUNK_BYTES) {
      text += decoder.decode(next.value.subarray(offset, offset + CHUNK_BYTES), { stream: true });
      if (text.length < CHUNK_BYTES) continue;
      // A final CR is held back, because the next chunk may start with its LF.
      const end = text.endsWith('\r') ? text.length - 1 : text.length;
      yield { text: text.slice(0, end), isLast: false };
      text = text.slice(end);
    }
  }
  yield { text: text + decoder.decode(), isLast: true };
}

/** Papa Parse takes one kind of line end, and no space before an opening quote. */
function normalizeText(text: string, delimiter: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/([^ ]) +"(?=[^"])/g, (match, previous: string) =>
      previous === delimiter || previous === '\n' ? `${previous}"` : match,
    );
}

function countLineEnds(text: string, start: number, end: number): number {
  let count = 0;
  for (let index = text.indexOf('\n', start); index >= 0 && index < end; count++) {
    index = text.indexOf('\n', index + 1);
  }
  return count;
}

/** The returned function takes a file's chunks in order, and returns the records each completes. */
export function createRecordParser(delimiter: string): (chunk: TextChunk) => SourceRecord[] {
  let remainder = '';
  let line = 1;

  return (chunk) => {
    if (remainder.length > MAX_RECORD_LENGTH) {
      const limit = formatInteger(MAX_RECORD_LENGTH);
      throw createFileError(`The row is over ${limit} characters long. Is a quote open?`, line);
    }
    const text = normalizeText(remainder + chunk.text, delimiter).replaceAll('\ufeff', '');
    const records: SourceRecord[] = [];
    let start = 0;
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      step({ data: cells, errors, meta: { cursor } }) {
        if (cursor >= text.length && !chunk.isLast) return;
        records.push({ line, cells, hasQuoteError: errors.length > 0 });
        line += countLineEnds(text, start, cursor);
        start = cursor;
      },
    });
    remainder = text.slice(start);
    return records;
  };
}
