import { stringify } from 'csv-stringify/sync';
import type { CellValue, Column, FileFormat } from './formats/format';

function formatCell(column: Column, value: CellValue, styleIds: readonly string[]): CellValue {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (!column.isStyleReference || value === null) return value;
  const styleNumbers = Array.isArray(value) ? value : [Number(value)];
  return styleNumbers.map((styleNumber) => styleIds[styleNumber]).join(' ');
}

export function formatCsvHeader({ columns }: FileFormat): string {
  return stringify([columns.map((column) => column.name)]);
}

/** @param styleIds Indexed by style number. */
export function formatCsvRows(
  { columns }: FileFormat,
  rows: readonly (readonly CellValue[])[],
  styleIds: readonly string[],
): string {
  const records = rows.map((cells) =>
    columns.map((column, index) => formatCell(column, cells[index] ?? null, styleIds)),
  );
  // A spreadsheet set to split at semicolons would start a new cell, or a formula, at a bare one.
  return stringify(records, { escape_formulas: true, quoted_match: ';' });
}
