import type { GuideEntry } from './adjustments';
import { FIGURE_KEYS, type FigureKey, getFigureIndex } from './figures';
import type { Matrix, MatrixLine, Valuation, ValuationInputs } from './matrix';
import { createMileageLine, createOptionLines, createRegionLine } from './matrix-lines';
import { getExpectedMileage } from './mileage';

export { MILEAGE_NOT_ADJUSTED, MILEAGE_NOT_SET } from './matrix-lines';

/** base + mileage adjustment + selected options + region, floored at 0. */
export function calculateMatrix(
  entry: GuideEntry,
  inputs: ValuationInputs,
  key: FigureKey,
): Matrix {
  const { market, condition } = key;
  const base = entry.figures[getFigureIndex(key)] ?? null;
  if (base === null || entry.valueDate === null)
    return { market, condition, lines: [], total: null };

  const expectedMileage = getExpectedMileage(entry.style, entry.valueDate);
  const lines: MatrixLine[] = [
    { kind: 'base', label: 'Base value', detail: null, amount: base },
    createMileageLine(base, inputs.mileage, expectedMileage, entry.mileageRule),
    ...createOptionLines(entry.options, inputs.optionCodes),
    createRegionLine(base, inputs.state, entry.regionPercents),
  ];
  const sum = lines.reduce((subtotal, line) => subtotal + line.amount, 0);
  if (sum < 0) lines.push({ kind: 'minimum', label: 'Minimum value', detail: null, amount: -sum });
  return { market, condition, lines, total: Math.max(0, sum) };
}

/** Calculates all 11 matrices. Screens and saved snapshots read their figures from the result. */
export function calculateValuation(entry: GuideEntry, inputs: ValuationInputs): Valuation {
  return {
    valueDate: entry.valueDate,
    expectedMileage:
      entry.valueDate === null ? null : getExpectedMileage(entry.style, entry.valueDate),
    isMileageIgnored: inputs.mileage !== null && entry.mileageRule === null,
    matrices: FIGURE_KEYS.map((key) => calculateMatrix(entry, inputs, key)),
  };
}
