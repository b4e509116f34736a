import type { CalendarDate } from '@laneworth/core/calendar';
import type { ImportKind, ImportProblem } from '@laneworth/core/imports';
import { parseFlag } from '../cells/text';

export type CellValue = string | number | boolean | null | number[];

export interface ReadContext {
  /** A later date is refused. */
  today: CalendarDate;
  styleNumbers: ReadonlyMap<string, number>;
  /** Accepts an id that `styleNumbers` lacks. Without it, such an id is a problem. */
  assignStyleNumber?: (styleId: string) => number;
}

export interface Column {
  name: string;
  aliases?: readonly string[];
  /** The database column, if it is not `name`. */
  field?: string;
  /** The key columns together identify a row. */
  isKey?: boolean;
  /** If a file lacks the column, existing rows keep their value and new rows read an empty cell. */
  isOptional?: boolean;
  /** The parsed value is a style number or an array of them, and is written as style ids. */
  isStyleReference?: boolean;
  /** Throws a `CellError` for invalid text. */
  parse: (text: string, context: ReadContext) => CellValue;
}

export interface ImportRow {
  line: number;
  /** In the order of the format's columns. */
  cells: CellValue[];
}

export type RowCheck = (row: ImportRow) => ImportProblem | null;

export interface FileFormat {
  kind: ImportKind;
  columns: readonly Column[];
  requiresRows?: boolean;
  /** Called once for each file, so the check may remember earlier rows. */
  createRowCheck?: () => RowCheck;
}

/** In a row that it marks, only the key columns are read. */
export const DELETE_COLUMN: Column = {
  name: 'delete',
  field: 'is_deleted',
  isOptional: true,
  parse: parseFlag,
};

export function getField(column: Column): string {
  return column.field ?? column.name;
}

export function createRepeatProblem(
  columns: readonly Column[],
  line: number,
  earlierLine: number | null,
): ImportProblem {
  const names = columns.filter((column) => column.isKey).map((column) => column.name);
  const origin = earlierLine === null ? 'an earlier line' : `line ${earlierLine}`;
  const cause = `The row repeats the ${names.join(' and ')} of ${origin}.`;
  return { line, column: names[0] ?? null, cause };
}
