import {
  calculateMileageAdjustment,
  getExpectedMileage,
  getFigureIndex,
  type GuideEntry,
  WHOLESALE_AVERAGE,
} from '../valuation';
import type { StylePrices } from './sale-queries';

/** With fewer sales than this, one unusual vehicle can move the median. */
const MIN_RELIABLE_SALE_COUNT = 6;

export interface SaleSummary {
  saleCount: number;
  hasFewSales: boolean;
  median: number;
  low: number;
  high: number;
  /** The mileage that prices were adjusted to, or null if the style has no value or no rule. */
  adjustedMileage: number | null;
  /** See `calculateGuideValue`. */
  guideValue: number | null;
}

export interface SaleSummaryInput {
  /** The vehicle being valued. */
  entry: GuideEntry;
  /** Null stands for the style's expected mileage. */
  mileage: number | null;
  prices: readonly StylePrices[];
  /** The entries of the styles in `prices`. */
  soldEntries: readonly GuideEntry[];
}

/** Wholesale Average at `mileage`. It has no state or options, since a sale records neither. */
export function calculateGuideValue(entry: GuideEntry, mileage: number | null): number | null {
  const { style, figures, valueDate, mileageRule } = entry;
  const base = figures[getFigureIndex(WHOLESALE_AVERAGE)] ?? null;
  if (base === null || valueDate === null) return null;
  if (mileage === null || mileageRule === null) return base;
  const excessMiles = mileage - getExpectedMileage(style, valueDate);
  return Math.max(0, base + calculateMileageAdjustment(base, excessMiles, mileageRule).amount);
}

function getAdjustedMileage(entry: GuideEntry, mileage: number | null): number | null {
  const { style, valueDate, mileageRule } = entry;
  if (!mileageRule || !valueDate || calculateGuideValue(entry, null) === null) return null;
  return mileage ?? getExpectedMileage(style, valueDate);
}

function calculateMedian(sortedAmounts: readonly number[]): number {
  const middle = (sortedAmounts.length - 1) / 2;
  const [lower = 0, upper = lower] = sortedAmounts.slice(Math.floor(middle), Math.ceil(middle) + 1);
  return Math.round((lower + upper) / 2);
}

/**
 * Adds to each price the guide's difference between the vehicle being valued and the one sold, which
 * covers mileage and style. Returns null if there are no sales.
 */
export function summarizeSales(input: SaleSummaryInput): SaleSummary | null {
  const { entry, prices, soldEntries } = input;
  const adjustedMileage = getAdjustedMileage(entry, input.mileage);
  const guideValue = calculateGuideValue(entry, adjustedMileage);

  function adjustPrices({ styleId, sales }: StylePrices): number[] {
    const soldEntry = soldEntries.find(({ style }) => style.id === styleId) ?? entry;
    const ruledEntry = { ...soldEntry, mileageRule: soldEntry.mileageRule ?? entry.mileageRule };
    return sales.map(([mileage, price]) => {
      const soldMileage = adjustedMileage === null ? null : mileage;
      const soldValue =
        calculateGuideValue(ruledEntry, soldMileage) ?? calculateGuideValue(entry, soldMileage);
      if (guideValue === null || soldValue === null) return price;
      return Math.max(0, price + guideValue - soldValue);
    });
  }

  const amounts = prices.flatMap(adjustPrices).sort((first, second) => first - second);
  const [low] = amounts;
  if (low === undefined) return null;
  return {
    saleCount: amounts.length,
    hasFewSales: amounts.length < MIN_RELIABLE_SALE_COUNT,
    median: calculateMedian(amounts),
    low,
    high: amounts.at(-1) ?? low,
    adjustedMileage,
    guideValue,
  };
}
