import type { Mover } from '@laneworth/core/imports';
import { FIGURE_COUNT, NO_VALUE } from '@laneworth/core/sync';
import { FIGURE_KEYS } from '@laneworth/core/valuation';
import type { StagedValueRow } from './replay-days';

type Outcome = 'addedCount' | 'changedCount' | 'removedCount' | 'unchangedCount';

export interface Move extends Omit<Mover, 'styleId' | 'name'> {
  styleNumber: number;
}

/** Its size depends on the number of styles, not on the number of rows. */
interface RowTally {
  counts: Record<Outcome | 'rowCount', number>;
  hasChanges: boolean;
  largestMoves: Map<number, Move>;
  valuedStyleNumbers: Set<number>;
}

export function createRowTally(): RowTally {
  return {
    counts: { rowCount: 0, addedCount: 0, changedCount: 0, removedCount: 0, unchangedCount: 0 },
    hasChanges: false,
    largestMoves: new Map(),
    valuedStyleNumbers: new Set(),
  };
}

function hasAnyFigure(amounts: Int32Array): boolean {
  return amounts.some((amount) => amount !== NO_VALUE);
}

function getOutcome({ oldAmounts, newAmounts }: StagedValueRow): Outcome {
  if (newAmounts.every((amount, index) => amount === oldAmounts[index])) return 'unchangedCount';
  if (!hasAnyFigure(oldAmounts)) return 'addedCount';
  return hasAnyFigure(newAmounts) ? 'changedCount' : 'removedCount';
}

function recordLargestMove({ largestMoves }: RowTally, row: StagedValueRow): void {
  const { styleNumber, date } = row;
  let largestPercent = Math.abs(largestMoves.get(styleNumber)?.percent ?? 0);
  for (let index = 0; index < FIGURE_COUNT; index++) {
    const figure = FIGURE_KEYS[index];
    const oldAmount = row.oldAmounts[index] ?? NO_VALUE;
    const newAmount = row.newAmounts[index] ?? NO_VALUE;
    if (!figure || oldAmount === NO_VALUE || newAmount === NO_VALUE) continue;
    // A rise from $0 is measured against $1, which keeps the percentage finite.
    const percent = ((newAmount - oldAmount) * 100) / Math.max(oldAmount, 1);
    if (Math.abs(percent) <= largestPercent) continue;
    largestPercent = Math.abs(percent);
    largestMoves.set(styleNumber, { styleNumber, date, figure, oldAmount, newAmount, percent });
  }
}

export function tallyRow(tally: RowTally, row: StagedValueRow): void {
  const outcome = getOutcome(row);
  tally.counts.rowCount++;
  tally.counts[outcome]++;
  if (outcome !== 'unchangedCount' || !row.wasListed) tally.hasChanges = true;
  if (outcome === 'changedCount') recordLargestMove(tally, row);
  if (hasAnyFigure(row.newAmounts)) tally.valuedStyleNumbers.add(row.styleNumber);
}
