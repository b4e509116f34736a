import { formatInteger } from '@laneworth/core/format';
import {
  type ImportProblem,
  MAX_IMPORT_ROWS,
  MAX_REPORTED_PROBLEMS,
} from '@laneworth/core/imports';
import { cleanCellText } from '../cells/text';
import {
  type CellValue,
  type Column,
  DELETE_COLUMN,
  type FileFormat,
  type ImportRow,
  type ReadContext,
} from '../formats/format';
import type { SourceRecord } from './csv-records';
import { CellError, createFileError, InvalidFileError } from './errors';
import { matchHeader } from './header';
import type { SourceTable } from './source-table';

const TOTAL_LABEL = /^\s*(grand )?totals?:?\s*$/i;

export interface RowReader {
  /** Optional columns that the file lacks. */
  absentColumns: Column[];
  ignoredColumns: string[];
  /** Throws an `InvalidFileError`, possibly after yielding rows, which must then be discarded. */
  batches: AsyncIterable<ImportRow[]>;
}

function isBlank(text: string): boolean {
  return text.trim() === '';
}

/** Concatenated files repeat their header. */
function isRepeatedHeader({ cells }: SourceRecord, header: SourceRecord): boolean {
  return (
    cells.length === header.cells.length &&
    cells.every((text, index) => text === header.cells[index])
  );
}

/** A record with a complete key is data, even if it starts with a remark such as "Total". */
function isBlankOrTotals({ cells }: SourceRecord, keyIndexes: readonly number[]): boolean {
  const firstText = cells.find((text) => !isBlank(text));
  if (firstText === undefined) return true;
  if (!TOTAL_LABEL.test(firstText)) return false;
  const keyCells = keyIndexes.map((index) => cells[index] ?? '');
  return keyCells.some((text) => isBlank(text) || TOTAL_LABEL.test(text));
}

export function createRowReader(
  format: FileFormat,
  { recordsAboveHeader, header, batches }: SourceTable,
  context: ReadContext,
): RowReader {
  const { cellIndexes, ignoredColumns } = matchHeader(format.columns, header);
  const minCellCount = Math.max(...cellIndexes) + 1;
  const maxCellCount = header.cells.findLastIndex((name) => !isBlank(name)) + 1;
  const keyIndexes = cellIndexes.filter((_, index) => format.columns[index]?.isKey);
  const deleteIndex = format.columns.indexOf(DELETE_COLUMN);
  const findRowProblem = format.createRowCheck?.();
  const problems: ImportProblem[] = [];

  function findShapeProblem({ line, cells, hasQuoteError }: SourceRecord): ImportProblem | null {
    if (hasQuoteError) {
      return { line, column: null, cause: 'A quoted cell is cut off, or has a stray quote mark.' };
    }
    if (cells.length < minCellCount) {
      const column = format.columns[cellIndexes.indexOf(cells.length)]?.name ?? null;
      const cause = `The row is cut off: it has ${cells.length} of ${maxCellCount} cells.`;
      return { line, column, cause };
    }
    if (cells.length > maxCellCount && !cells.slice(maxCellCount).every(isBlank)) {
      const cause = 'The row has more cells than the header. Quote a cell that holds a separator.';
      return { line, column: null, cause };
    }
    return null;
  }

  function parseCell(record: SourceRecord, column: Column, columnIndex: number): CellValue {
    const cellIndex = cellIndexes[columnIndex] ?? -1;
    const text = cellIndex < 0 ? '' : cleanCellText(record.cells[cellIndex] ?? '');
    try {
      return column.parse(text, context);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      problems.push({ line: record.line, column: column.name, cause: error.message });
      return null;
    }
  }

  function parseRecord(record: SourceRecord): ImportRow | null {
    const shapeProblem = findShapeProblem(record);
    if (shapeProblem) {
      problems.push(shapeProblem);
      return null;
    }
    const earlierProblemCount = problems.length;
    const isDeleted = deleteIndex >= 0 && parseCell(record, DELETE_COLUMN, deleteIndex) === true;
    const cells = format.columns.map((column, index) => {
      if (index === deleteIndex) return isDeleted;
      return isDeleted && !column.isKey ? null : parseCell(record, column, index);
    });
    if (problems.length > earlierProblemCount) return null;

    const row = { line: record.line, cells };
    const rowProblem = findRowProblem?.(row);
    if (rowProblem) problems.push(rowProblem);
    return row;
  }

  /** Titles are skipped, but a sheet that was sorted along with its header has data there. */
  function refuseRowsAboveHeader(): void {
    const dataRecord = recordsAboveHeader.find((record) => parseRecord(record) !== null);
    if (dataRecord) {
      const cause = `The row is above the header. Move line ${header.line} to the top.`;
      throw createFileError(cause, dataRecord.line);
    }
    // Discards the problems of parsing the titles as rows.
    problems.length = 0;
  }

  async function* readBatches(): AsyncGenerator<ImportRow[]> {
    refuseRowsAboveHeader();
    const maxRowCount = MAX_IMPORT_ROWS[format.kind];
    let rowCount = 0;
    for await (const batch of batches) {
      const records = batch.filter(
        (record) => !isRepeatedHeader(record, header) && !isBlankOrTotals(record, keyIndexes),
      );
      rowCount += records.length;
      if (rowCount > maxRowCount) {
        throw createFileError(`The file has more than ${formatInteger(maxRowCount)} rows.`);
      }
      const rows = records.map(parseRecord).filter((row) => row !== null);
      if (problems.length >= MAX_REPORTED_PROBLEMS) break;
      if (problems.length === 0) yield rows;
    }
    if (problems.length > 0) throw new InvalidFileError(problems.slice(0, MAX_REPORTED_PROBLEMS));
    if (rowCount === 0 && format.requiresRows) {
      throw createFileError('The file has no rows below its header.', header.line);
    }
  }

  return {
    absentColumns: format.columns.filter((_, index) => cellIndexes[index] === -1),
    ignoredColumns,
    batches: readBatches(),
  };
}
