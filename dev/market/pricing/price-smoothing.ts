import { groupBy } from '@laneworth/core/collections';
import { clamp } from '../lib/math';
import { getConfigurationKey } from './configuration';
import { getPriceInYear } from './price-book';
import type { PricedStyle } from './priced-style';

/** How much faster than its nameplate's cheapest price a series' price may grow in a year. */
const MAX_RELATIVE_GROWTH_FACTOR = 1.05;
/** The smallest price step that a cap leaves between two series, unless it was already smaller. */
const MIN_SERIES_STEP = 0.02;

/** Prevents a jump in the year that a series becomes the highest because others were dropped. */
function limitPriceGrowth(oldestFirst: readonly PricedStyle[]): void {
  const previousBySeries = new Map<string, PricedStyle>();
  for (const current of oldestFirst) {
    const { style, entry } = current;
    const previous = previousBySeries.get(style.series);
    previousBySeries.set(style.series, current);
    if (previous?.style.year !== style.year - 1) continue;
    const growthFactor =
      getPriceInYear(entry.new.lowest, style.year) /
      getPriceInYear(entry.new.lowest, style.year - 1);
    const maxPrice = previous.newPrice * growthFactor * MAX_RELATIVE_GROWTH_FACTOR;
    current.newPrice = Math.min(current.newPrice, maxPrice);
  }
}

/**
 * Passes a price cut on to earlier model years and lower series.
 *
 * @param newestFirst One configuration, in descending order of year and then of series.
 */
function capPrices(newestFirst: readonly PricedStyle[]): void {
  const laterPricesBySeries = new Map<string, number>();
  for (const modelYear of groupBy(newestFirst, ({ style }) => style.year).values()) {
    let higherSeries: { price: number; uncappedPrice: number } | undefined;
    for (const current of modelYear) {
      const uncappedPrice = current.newPrice;
      let price = Math.min(
        uncappedPrice,
        laterPricesBySeries.get(current.style.series) ?? Infinity,
      );
      if (higherSeries) {
        const ratio = clamp(uncappedPrice / higherSeries.uncappedPrice, 1 - MIN_SERIES_STEP, 1);
        price = Math.min(price, higherSeries.price * ratio);
      }
      current.newPrice = price;
      laterPricesBySeries.set(current.style.series, price);
      higherSeries = { price, uncappedPrice };
    }
  }
}

/** Lowers `newPrice` in place, so that it neither falls nor jumps between a style's model years. */
export function smoothNewPrices(pricedStyles: readonly PricedStyle[]): void {
  for (const group of groupBy(pricedStyles, ({ style }) => getConfigurationKey(style)).values()) {
    const oldestFirst = group.toSorted(
      (left, right) => left.style.year - right.style.year || left.newPrice - right.newPrice,
    );
    limitPriceGrowth(oldestFirst);
    capPrices(oldestFirst.toReversed());
  }
}
