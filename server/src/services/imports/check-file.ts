import { toCalendarDate } from '@laneworth/core/calendar';
import { formatInteger } from '@laneworth/core/format';
import { type ImportKind, MAX_STYLES_PER_FILE } from '@laneworth/core/imports';
import { formatCsvHeader, formatCsvRows } from './csv-writer';
import { FILE_FORMATS } from './formats';
import { createRepeatProblem, type FileFormat, type RowCheck } from './formats/format';
import type { ByteSource } from './reading/csv-records';
import { createFileError } from './reading/errors';
import { createRowReader } from './reading/row-reader';
import { openCsvTable } from './reading/source-table';

/** An import leaves this check to PostgreSQL, which needs no memory for it here. */
function createKeyCheck({ columns }: FileFormat): RowCheck {
  const firstLines = new Map<string, number>();
  return ({ line, cells }) => {
    const key = JSON.stringify(cells.filter((_, index) => columns[index]?.isKey));
    const firstLine = firstLines.get(key);
    if (firstLine !== undefined) return createRepeatProblem(columns, line, firstLine);
    firstLines.set(key, line);
    return null;
  };
}

/**
 * Yields the file as understood, in standard form. It uses no database, so it accepts any style id.
 * An `InvalidFileError` may follow output, which must then be discarded.
 */
export async function* checkFile(kind: ImportKind, source: ByteSource): AsyncGenerator<string> {
  const format: FileFormat = {
    createRowCheck: () => createKeyCheck(format),
    ...FILE_FORMATS[kind],
  };
  const styleIds: string[] = [];
  const styleNumbers = new Map<string, number>();

  function assignStyleNumber(styleId: string): number {
    if (styleIds.length === MAX_STYLES_PER_FILE) {
      throw createFileError(`The file has more than ${formatInteger(MAX_STYLES_PER_FILE)} styles.`);
    }
    // A substring would keep its whole chunk of the file in memory.
    const copiedId = Buffer.from(styleId).toString();
    styleNumbers.set(copiedId, styleIds.length);
    return styleIds.push(copiedId) - 1;
  }

  const reader = createRowReader(format, await openCsvTable(source, format.columns), {
    today: toCalendarDate(new Date()),
    styleNumbers,
    assignStyleNumber,
  });
  yield formatCsvHeader(format);
  for await (const batch of reader.batches) {
    const rows = batch.map((row) => row.cells);
    yield formatCsvRows(format, rows, styleIds);
  }
}
