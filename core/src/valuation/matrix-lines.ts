import { formatInteger, formatMiles, formatSignedPercent } from '../format';
import { getRegionName, NATIONAL, type RegionCode } from '../regions';
import type { GuideEntry, MileageRule, OptionAdjustment } from './adjustments';
import type { MatrixLine } from './matrix';
import { calculateMileageAdjustment } from './mileage-adjustment';
import { BASIS_POINTS_PER_UNIT, divideAndRound, toBasisPoints } from './rounding';

export const MILEAGE_NOT_SET = 'Mileage not set';
export const MILEAGE_NOT_ADJUSTED = 'Not adjusted for mileage';

export function createMileageLine(
  base: number,
  mileage: number | null,
  expectedMileage: number,
  rule: MileageRule | null,
): MatrixLine {
  const expected = `${formatInteger(expectedMileage)} expected`;
  if (mileage === null)
    return { kind: 'mileage', label: MILEAGE_NOT_SET, detail: expected, amount: 0 };

  const comparison = `${formatMiles(mileage)}, ${expected}`;
  if (!rule) return { kind: 'mileage', label: MILEAGE_NOT_ADJUSTED, detail: comparison, amount: 0 };

  const { amount, isCapped } = calculateMileageAdjustment(base, mileage - expectedMileage, rule);
  const detail = isCapped ? `${comparison}. Capped at ${rule.capPercent}% of base` : comparison;
  return { kind: 'mileage', label: 'Mileage', detail, amount };
}

export function createOptionLines(
  options: readonly OptionAdjustment[],
  selectedCodes: readonly string[],
): MatrixLine[] {
  return options
    .filter(({ code, includedStandard }) => !includedStandard && selectedCodes.includes(code))
    .map(({ label, amount }) => ({ kind: 'option', label, detail: null, amount }));
}

export function createRegionLine(
  base: number,
  state: RegionCode,
  regionPercents: GuideEntry['regionPercents'],
): MatrixLine {
  const percent = state === NATIONAL ? undefined : regionPercents[state];
  const adjustment = percent === undefined ? 'no adjustment' : formatSignedPercent(percent, 2);
  return {
    kind: 'region',
    label: 'Region',
    detail: `${getRegionName(state)}, ${adjustment}`,
    amount: divideAndRound(base * toBasisPoints(percent ?? 0), BASIS_POINTS_PER_UNIT),
  };
}
