import type { Figures } from '@laneworth/core/valuation';
import { createCurve, interpolate, roundToStep } from '../lib/math';

const AMOUNT_STEP = 25;

/** Wholesale Average as a share of Retail Average, by Retail Average. */
const WHOLESALE_SHARE = createCurve({
  2000: 0.46,
  5000: 0.58,
  10_000: 0.72,
  20_000: 0.83,
  40_000: 0.88,
  100_000: 0.9,
});

const TRADE_IN_SHARE_OF_WHOLESALE = 0.965;
const TRADE_IN_DEDUCTION = 125;

/** The discount of auction grade 2.x against 3.x, by Wholesale Average. */
export const LOW_GRADE_DISCOUNT = createCurve({
  2500: 0.18,
  7500: 0.11,
  12_500: 0.09,
  25_000: 0.07,
  40_000: 0.06,
});

/** The premium of auction grades from 4.5 against 3.x, by Wholesale Average. */
export const HIGH_GRADE_PREMIUM = createCurve({
  2500: 0.2,
  7500: 0.09,
  12_500: 0.06,
  25_000: 0.04,
});

/** Clean earns the high-grade premium. Extra Clean and Rough lie beyond the grade bands. */
const EXTRA_CLEAN_PREMIUM_MULTIPLE = 1.8;
const ROUGH_DISCOUNT_MULTIPLE = 1.5;

export function roundAmount(amount: number): number {
  return roundToStep(amount, AMOUNT_STEP);
}

export function calculateWholesaleAverage(retailAverage: number): number {
  return retailAverage * interpolate(WHOLESALE_SHARE, retailAverage);
}

/** Derives all 11 figures, in the order of `FIGURE_KEYS`, from the unrounded Retail Average. */
export function calculateFigures(retail: number): Figures {
  const wholesale = calculateWholesaleAverage(retail);
  const tradeIn = wholesale * TRADE_IN_SHARE_OF_WHOLESALE - TRADE_IN_DEDUCTION;
  const premium = interpolate(HIGH_GRADE_PREMIUM, wholesale);
  const extraCleanFactor = 1 + premium * EXTRA_CLEAN_PREMIUM_MULTIPLE;
  const cleanFactor = 1 + premium;
  const roughFactor = 1 - interpolate(LOW_GRADE_DISCOUNT, wholesale) * ROUGH_DISCOUNT_MULTIPLE;
  return [
    roundAmount(retail * extraCleanFactor),
    roundAmount(retail * cleanFactor),
    roundAmount(retail),
    roundAmount(retail * roughFactor),
    roundAmount(wholesale * extraCleanFactor),
    roundAmount(wholesale * cleanFactor),
    roundAmount(wholesale),
    roundAmount(wholesale * roughFactor),
    roundAmount(tradeIn * cleanFactor),
    roundAmount(tradeIn),
    roundAmount(tradeIn * roughFactor),
  ];
}
