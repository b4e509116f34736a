import { formatDollars } from '@laneworth/core/format';
import { commonText } from '../i18n/common';

/** Stands in for a figure while the mileage is invalid. */
export const NO_FIGURE = '—';

/** A missing figure never reads $0. */
export function formatAmount(amount: number | null): string {
  return amount === null ? commonText.noValue : formatDollars(amount);
}

/** "$7,100 – $21,400" */
export function formatAmountRange(range: { low: number; high: number } | null): string {
  if (!range) return commonText.noValue;
  return range.low === range.high
    ? formatDollars(range.low)
    : `${formatDollars(range.low)} – ${formatDollars(range.high)}`;
}

/** Fits a chart's axis: "$18,500" or "$1.25M". */
export function formatAxisDollars(amount: number): string {
  return amount < 1_000_000 ? formatDollars(amount) : `$${amount / 1_000_000}M`;
}

/** Seven digits need a smaller type size to stay on one line of a small phone. */
export function isLongAmount(amount: number): boolean {
  return amount >= 1_000_000;
}
