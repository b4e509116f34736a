import { getSilhouette, type Silhouette, type VehicleStyle } from '@laneworth/core/vehicles';
import { type EpochDay, getAge, toEpochDay } from '../lib/epoch-day';
import { getConfigurationKey } from '../pricing/configuration';
import type { Segment } from '../pricing/price-schema';
import type { PricedStyle } from '../pricing/priced-style';
import { calculateDepreciatedValue, createDepreciation, type Depreciation } from './depreciation';
import { calculateWholesaleAverage } from './figures';
import { calculateNoiseFactor, createSeed } from './noise';
import { getFirstMonthlyDay, getLastRepricingDay } from './schedule';
import { calculateSeasonFactor, getSeason, type Season } from './seasons';

/** The date-independent parameters of one style. */
export interface StyleProfile {
  style: VehicleStyle;
  segment: Segment;
  silhouette: Silhouette;
  /** 0 for the lowest series of the model-year, 1 for the highest. */
  seriesPosition: number;
  isPremiumSeries: boolean;
  /** An exotic, or a style that a collectible rule holds above `MIN_COLLECTOR_RETAIL`. */
  isCollectorVehicle: boolean;
  /** Wholesale Average on `REFERENCE_DAY`, before seasons and noise. */
  referenceWholesale: number;
  collectibleRetail: number;
  depreciation: Depreciation;
  season: Season;
  firstMonthlyDay: EpochDay;
  nameplateSeed: number;
  styleSeed: number;
}

/** Mileage rules and options have no date, so they use the values of this day. */
const REFERENCE_DAY = toEpochDay('2027-01-01');

/** Cheaper collectibles are driven, and valued for their miles, like ordinary vehicles. */
const MIN_COLLECTOR_RETAIL = 20_000;

export function createStyleProfile(pricedStyle: PricedStyle): StyleProfile {
  const { style, entry, seriesPosition, isPremiumSeries, collectibleRetail } = pricedStyle;
  const silhouette = getSilhouette(style);
  const depreciation = createDepreciation(pricedStyle);
  const depreciatedValue = calculateDepreciatedValue(
    depreciation,
    getAge(style.year, REFERENCE_DAY),
  );
  // A configuration's series and model years share a seed, so that noise cannot reorder them.
  const styleSeed = createSeed(getConfigurationKey(style));
  return {
    style,
    segment: entry.segment,
    silhouette,
    seriesPosition,
    isPremiumSeries,
    isCollectorVehicle:
      entry.segment === 'exotic' ||
      collectibleRetail > Math.max(depreciatedValue, MIN_COLLECTOR_RETAIL),
    referenceWholesale: calculateWholesaleAverage(Math.max(depreciatedValue, collectibleRetail)),
    collectibleRetail,
    depreciation,
    season: getSeason(silhouette, style.drive),
    firstMonthlyDay: getFirstMonthlyDay(style.year, styleSeed),
    nameplateSeed: createSeed(`${style.make} ${style.model}`),
    styleSeed,
  };
}

/** The unrounded Retail Average in force on `day`. */
export function calculateRetailAverage(profile: StyleProfile, day: EpochDay): number {
  const repricingDay = getLastRepricingDay(profile.firstMonthlyDay, day);
  const age = getAge(profile.style.year, repricingDay);
  const retail = Math.max(
    calculateDepreciatedValue(profile.depreciation, age),
    profile.collectibleRetail,
  );
  return (
    retail *
    calculateSeasonFactor(profile.season, retail, repricingDay) *
    calculateNoiseFactor(profile.nameplateSeed, profile.styleSeed, repricingDay)
  );
}
