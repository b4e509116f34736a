import { getElement, groupBy } from '@laneworth/core/collections';
import { formatModelName, type VehicleStyle } from '@laneworth/core/vehicles';
import { getMedian } from '../lib/math';
import { getConfigurationFactor } from './configuration';
import { getPriceEntry, type PriceBook } from './price-book';
import type { CollectibleRule, PriceEntry } from './price-schema';
import { smoothNewPrices } from './price-smoothing';
import { priceSeries } from './series-prices';

export interface PricedStyle {
  style: VehicleStyle;
  entry: PriceEntry;
  /** 0 for the lowest series of the model-year, 1 for the highest. */
  seriesPosition: number;
  isPremiumSeries: boolean;
  newPrice: number;
  /** The lower bound on Retail Average that a collectible rule sets, or 0. */
  collectibleRetail: number;
}

/** Damps the differences in new price among the styles that share a collectible rule. */
const COLLECTIBLE_SPREAD_EXPONENT = 0.75;

function findCollectibleRule({ style, entry }: PricedStyle): CollectibleRule | undefined {
  return entry.collectible.find(
    ({ years, series = style.series }) =>
      series === style.series && style.year >= years.first && style.year <= years.last,
  );
}

/** Gives a rule's retail to the median style that it matches, and scales the others from it. */
function applyCollectibleRules(modelYear: readonly PricedStyle[]): void {
  for (const [rule, matches] of groupBy(modelYear, findCollectibleRule)) {
    if (!rule) continue;
    const medianPrice = getMedian(matches.map(({ newPrice }) => newPrice));
    for (const match of matches) {
      match.collectibleRetail =
        rule.retail * (match.newPrice / medianPrice) ** COLLECTIBLE_SPREAD_EXPONENT;
    }
  }
}

function priceModelYear(
  modelYearStyles: readonly VehicleStyle[],
  priceBook: PriceBook,
): PricedStyle[] {
  const entry = getPriceEntry(priceBook, getElement(modelYearStyles, 0));
  const pricedStyles = priceSeries(modelYearStyles, entry).flatMap(
    ({ styles, basePrice, seriesPosition }) =>
      styles.map((style) => {
        const newPrice = basePrice * getConfigurationFactor(style);
        const isPremiumSeries = style.series in entry.premium;
        return { style, entry, seriesPosition, isPremiumSeries, newPrice, collectibleRetail: 0 };
      }),
  );
  applyCollectibleRules(pricedStyles);
  return pricedStyles;
}

/** The result is in the order of `styles`. */
export function priceStyles(styles: readonly VehicleStyle[], priceBook: PriceBook): PricedStyle[] {
  const pricedStyles = [...groupBy(styles, formatModelName).values()].flatMap((modelYearStyles) =>
    priceModelYear(modelYearStyles, priceBook),
  );
  smoothNewPrices(pricedStyles);
  const pricesByStyle = new Map(pricedStyles.map((priced) => [priced.style, priced]));
  return styles.flatMap((style) => pricesByStyle.get(style) ?? []);
}
