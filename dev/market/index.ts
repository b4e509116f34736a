import type { AuctionSale } from '@laneworth/core/auctions';
import type { CalendarDate } from '@laneworth/core/calendar';
import { getElement } from '@laneworth/core/collections';
import type {
  Figures,
  MileageRule,
  OptionAdjustment,
  RegionAdjustment,
} from '@laneworth/core/valuation';
import type { VehicleStyle } from '@laneworth/core/vehicles';
import { getMileageRule } from './adjustments/mileage-rules';
import { listOptions } from './adjustments/options';
import { listRegionAdjustments } from './adjustments/regions';
import { createSaleGenerator } from './auctions/sales';
import { toEpochDay } from './lib/epoch-day';
import { loadPriceBook } from './pricing/price-book';
import { priceStyles } from './pricing/priced-style';
import { calculateFigures } from './values/figures';
import { listRepricedIndexes } from './values/schedule';
import { calculateRetailAverage, createStyleProfile } from './values/style-profile';

/** Each `styleIndex` is an index into the array given to `createSampleMarket`. */
export interface SampleMarket {
  getFigures: (styleIndex: number, date: CalendarDate) => Figures;
  /** The styles whose figures may differ from the day before `date`, in ascending order. */
  listRepricedStyleIndexes: (date: CalendarDate) => number[];
  getMileageRule: (styleIndex: number) => MileageRule;
  listOptions: (styleIndex: number) => OptionAdjustment[];
  regionAdjustments: RegionAdjustment[];
  /** Sale ids are unique across dates. Empty if no style's model year is on sale by `date`. */
  listAuctionSales: (date: CalendarDate, saleCount: number) => AuctionSale[];
}

/**
 * Creates the made-up market of docs/sample-market.md. Equal arguments give equal results.
 *
 * @param styles Whole model-years, since a series is priced by its position among the others.
 */
export function createSampleMarket(styles: readonly VehicleStyle[]): SampleMarket {
  const profiles = priceStyles(styles, loadPriceBook()).map(createStyleProfile);
  const firstMonthlyDays = profiles.map(({ firstMonthlyDay }) => firstMonthlyDay);

  return {
    getFigures: (styleIndex, date) =>
      calculateFigures(calculateRetailAverage(getElement(profiles, styleIndex), toEpochDay(date))),
    listRepricedStyleIndexes: (date) => listRepricedIndexes(firstMonthlyDays, toEpochDay(date)),
    getMileageRule: (styleIndex) => getMileageRule(getElement(profiles, styleIndex)),
    listOptions: (styleIndex) => listOptions(getElement(profiles, styleIndex)),
    regionAdjustments: listRegionAdjustments(),
    listAuctionSales: createSaleGenerator(profiles),
  };
}
