import { getElement, groupBy } from '@laneworth/core/collections';
import type { VehicleStyle } from '@laneworth/core/vehicles';
import { getConfigurationFactor } from './configuration';
import { getPriceInYear } from './price-book';
import type { PriceEntry } from './price-schema';

export interface SeriesPrice {
  styles: readonly VehicleStyle[];
  /** The price when new at a configuration factor of 1. */
  basePrice: number;
  /** 0 for the lowest ordinary series; 1 for the highest, and for premium series. */
  seriesPosition: number;
}

const MIN_HIGHEST_TO_LOWEST_RATIO = 1.03;
/** Above 1, because the steps between series widen toward the highest. */
const POSITION_EXPONENT = 1.2;
const SINGLE_SERIES_POSITION = 0.5;

/** @param price The price of the cheapest configuration among `styles`. */
function toBasePrice(price: number, styles: readonly VehicleStyle[]): number {
  return price / Math.min(...styles.map(getConfigurationFactor));
}

/** Spaces the series from `lowestPrice` to `highestPrice`. */
function priceOrdinarySeries(
  seriesGroups: readonly VehicleStyle[][],
  lowestPrice: number,
  highestPrice: number,
): SeriesPrice[] {
  if (seriesGroups.length === 0) return [];
  const lastIndex = seriesGroups.length - 1;
  const lowestBasePrice = toBasePrice(lowestPrice, getElement(seriesGroups, 0));
  const highestBasePrice = toBasePrice(highestPrice, getElement(seriesGroups, lastIndex));
  const ratio = Math.max(highestBasePrice / lowestBasePrice, MIN_HIGHEST_TO_LOWEST_RATIO);
  return seriesGroups.map((styles, index) => {
    const seriesPosition = lastIndex === 0 ? SINGLE_SERIES_POSITION : index / lastIndex;
    const basePrice = lowestBasePrice * ratio ** (seriesPosition ** POSITION_EXPONENT);
    return { styles, basePrice, seriesPosition };
  });
}

/** @param modelYearStyles Every style of one model-year. */
export function priceSeries(
  modelYearStyles: readonly VehicleStyle[],
  entry: PriceEntry,
): SeriesPrice[] {
  const { year } = getElement(modelYearStyles, 0);
  const lowestPrice = getPriceInYear(entry.new.lowest, year);
  const highestPrice = getPriceInYear(entry.new.highest, year);
  const rankedStyles = modelYearStyles.toSorted(
    (left, right) => left.seriesRank - right.seriesRank,
  );

  const ordinaryGroups: VehicleStyle[][] = [];
  const premiumPrices: SeriesPrice[] = [];
  for (const [series, styles] of groupBy(rankedStyles, (style) => style.series)) {
    const multiple = entry.premium[series];
    if (multiple === undefined) {
      ordinaryGroups.push(styles);
    } else {
      const basePrice = toBasePrice(lowestPrice * multiple, styles);
      premiumPrices.push({ styles, basePrice, seriesPosition: 1 });
    }
  }
  return [...priceOrdinarySeries(ordinaryGroups, lowestPrice, highestPrice), ...premiumPrices];
}
