import type { CalendarDate } from '@laneworth/core/calendar';
import { formatDollars, formatInteger } from '@laneworth/core/format';
import { type ImportProblem, MAX_DATES_PER_FILE } from '@laneworth/core/imports';
import { FIGURE_KEYS, type FigureKey } from '@laneworth/core/valuation';
import { parsePastDate } from '../cells/dates';
import { allowEmpty } from '../cells/text';
import { createFileError } from '../reading/errors';
import { createRepeatProblem, type FileFormat, type ImportRow, type RowCheck } from './format';
import { parseAmount, STYLE_REFERENCE_COLUMN } from './shared-columns';

export const FIRST_FIGURE_CELL = 2;

export type ValueCells = [styleNumber: number, date: CalendarDate, ...figures: (number | null)[]];

function getColumnName({ market, condition }: FigureKey): string {
  return `${market}_${condition}`;
}

/** Within a market, no condition is worth more than a better one. */
function findOrderProblem({ line, cells }: ImportRow): ImportProblem | null {
  let betterKey: FigureKey | undefined;
  let betterAmount = 0;
  let cellIndex = FIRST_FIGURE_CELL;
  for (const key of FIGURE_KEYS) {
    const amount = cells[cellIndex++];
    if (typeof amount !== 'number') continue;
    if (betterKey?.market === key.market && amount > betterAmount) {
      const better = `${getColumnName(betterKey)} (${formatDollars(betterAmount)})`;
      const cause = `The conditions are out of order: ${formatDollars(amount)} is above ${better}.`;
      return { line, column: getColumnName(key), cause };
    }
    betterKey = key;
    betterAmount = amount;
  }
  return null;
}

/** Keeps one bit for each style and date, so that a backfill of any order needs little memory. */
function createRepeatCheck(): RowCheck {
  const bitSets = new Map<CalendarDate, Uint8Array>();
  const latestRows = new Map<number, { line: number; date: CalendarDate }>();

  function getBitSet(date: CalendarDate, byteIndex: number): Uint8Array {
    const bitSet = bitSets.get(date);
    if (bitSet && byteIndex < bitSet.length) return bitSet;
    const largerBitSet = new Uint8Array(2 * (byteIndex + 1));
    largerBitSet.set(bitSet ?? []);
    if (bitSets.set(date, largerBitSet).size > MAX_DATES_PER_FILE) {
      throw createFileError(`The file has more than ${formatInteger(MAX_DATES_PER_FILE)} dates.`);
    }
    return largerBitSet;
  }

  return ({ line, cells }) => {
    const [styleNumber, date] = cells as ValueCells;
    const byteIndex = styleNumber >> 3;
    const bit = 1 << (styleNumber & 7);
    const bitSet = getBitSet(date, byteIndex);
    const byte = bitSet[byteIndex] ?? 0;
    if (byte & bit) {
      const latestRow = latestRows.get(styleNumber);
      const earlierLine = latestRow?.date === date ? latestRow.line : null;
      return createRepeatProblem(VALUES_FORMAT.columns, line, earlierLine);
    }
    bitSet[byteIndex] = byte | bit;
    latestRows.set(styleNumber, { line, date });
    return null;
  };
}

export const VALUES_FORMAT: FileFormat = {
  kind: 'values',
  requiresRows: true,
  columns: [
    { ...STYLE_REFERENCE_COLUMN, isKey: true },
    { name: 'value_date', aliases: ['date'], isKey: true, parse: parsePastDate },
    ...FIGURE_KEYS.map((key) => ({
      name: getColumnName(key),
      parse: allowEmpty(parseAmount, null),
    })),
  ],
  createRowCheck() {
    const findRepeatProblem = createRepeatCheck();
    return (row) => findRepeatProblem(row) ?? findOrderProblem(row);
  },
};
