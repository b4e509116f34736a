import type { Column } from '../formats/format';
import type { SourceRecord } from './csv-records';
import { InvalidFileError, toPrintableText } from './errors';

const MAX_REPORTED_IGNORED_COLUMNS = 50;

interface ColumnLayout {
  /** For each column of the format, its index in a record, or -1 if the file lacks it. */
  cellIndexes: number[];
  ignoredColumns: string[];
}

/** "Retail Extra Clean ($)" and "retail_xclean" give the same result. */
function normalizeName(name: string): string {
  return name
    .toLowerCase()
    .replace('%', 'percent')
    .replace(/[^a-z0-9]/g, '')
    .replace(/usd$/, '')
    .replace('extraclean', 'xclean')
    .replace('average', 'avg');
}

/** An alias counts only if no cell has the standard name. */
function findCellIndexes(column: Column, names: readonly string[]): number[] {
  const name = [column.name, ...(column.aliases ?? [])]
    .map(normalizeName)
    .find((candidate) => names.includes(candidate));
  return names.flatMap((candidate, index) => (candidate === name ? [index] : []));
}

export function countKnownColumns(columns: readonly Column[], record: SourceRecord): number {
  const names = record.cells.map(normalizeName);
  return columns.filter((column) => findCellIndexes(column, names).length > 0).length;
}

export function matchHeader(columns: readonly Column[], header: SourceRecord): ColumnLayout {
  const names = header.cells.map(normalizeName);
  const matches = columns.map((column) => ({ column, indexes: findCellIndexes(column, names) }));
  const problems = matches
    .filter(({ column, indexes }) => indexes.length > 1 || (!indexes.length && !column.isOptional))
    .map(({ column, indexes }) => ({
      line: header.line,
      column: column.name,
      cause: indexes.length ? 'The header has this column twice.' : 'The header lacks this column.',
    }));
  if (problems.length > 0) throw new InvalidFileError(problems);

  const cellIndexes = matches.map(({ indexes }) => indexes[0] ?? -1);
  const ignoredColumns = header.cells
    .filter((name, index) => name.trim() !== '' && !cellIndexes.includes(index))
    .slice(0, MAX_REPORTED_IGNORED_COLUMNS)
    .map((name) => toPrintableText(name.trim()));
  return { cellIndexes, ignoredColumns };
}
