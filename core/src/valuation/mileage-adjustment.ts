import type { MileageRule } from './adjustments';
import { BASIS_POINTS_PER_UNIT, divideAndRound, toBasisPoints } from './rounding';

const CENTS_PER_DOLLAR = 100;

export interface MileageAdjustment {
  amount: number;
  isCapped: boolean;
}

/** @param excessMiles Actual minus expected miles; negative for a low-mileage vehicle. */
export function calculateMileageAdjustment(
  base: number,
  excessMiles: number,
  rule: MileageRule,
): MileageAdjustment {
  const centsPerMile = excessMiles > 0 ? rule.centsPerMileAbove : rule.centsPerMileBelow;
  const uncappedAmount = divideAndRound(-excessMiles * centsPerMile, CENTS_PER_DOLLAR);
  const cap = Math.floor((base * toBasisPoints(rule.capPercent)) / BASIS_POINTS_PER_UNIT);
  if (Math.abs(uncappedAmount) <= cap) return { amount: uncappedAmount, isCapped: false };
  // `0 - cap` avoids the -0 that negating a zero cap gives.
  return { amount: uncappedAmount > 0 ? cap : 0 - cap, isCapped: true };
}
