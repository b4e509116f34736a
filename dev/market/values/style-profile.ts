import { getSilhouette, type Silhouette, type VehicleStyle } from '@laneworth/core/vehicles';
import { type EpochDay, getAge, toEpochDay } from '../lib/epoch-day';
import type { Segment } from '../pricing/price-schema';
import { getYearlessId, type PricedStyle } from '../pricing/priced-style';
import { calculateDepreciatedValue, createDepreciation, type Depreciation } from './depreciation';
import { calculateWholesaleAverage } from './figures';
import { calculateNoiseFactor, createSeed } from './noise';
import { createSchedule, getLastRepricingDay, type RepricingSchedule } from './schedule';
import { calculateSeasonFactor, getSeason, type Season } from './seasons';

/** The date-independent parameters of one style. */
export interface StyleProfile {
  style: VehicleStyle;
  segment: Segment;
  silhouette: Silhouette;
  /** 0 for the lowest series of the model-year, 1 for the highest. */
  seriesPosition: number;
  isPremiumSeries: boolean;
  /** An exotic, or a style whose value a collectible rule sets on `REFERENCE_DAY`. */
  isCollectorVehicle: boolean;
  /** Wholesale Average on `REFERENCE_DAY`, before seasons and noise. */
  referenceWholesale: number;
  collectibleRetail: number;
  depreciation: Depreciation;
  season: Season;
  schedule: RepricingSchedule;
  nameplateSeed: number;
  styleSeed: number;
}

/** Mileage rules and options have no date, so they use the values of this day. */
const REFERENCE_DAY = toEpochDay('2027-01-01');

export function createStyleProfile(pricedStyle: PricedStyle): StyleProfile {
  const { style, entry, seriesPosition, collectibleRetail } = pricedStyle;
  const silhouette = getSilhouette(style);
  const depreciation = createDepreciation(pricedStyle);
  const depreciatedValue = calculateDepreciatedValue(
    depreciation,
    getAge(style.year, REFERENCE_DAY),
  );
  // All model years of a style share a seed, so that noise cannot reorder them.
  const styleSeed = createSeed(getYearlessId(style));
  return {
    style,
    segment: entry.segment,
    silhouette,
    seriesPosition,
    isPremiumSeries: style.series in entry.premium,
    isCollectorVehicle: entry.segment === 'exotic' || collectibleRetail > depreciatedValue,
    referenceWholesale: calculateWholesaleAverage(Math.max(depreciatedValue, collectibleRetail)),
    collectibleRetail,
    depreciation,
    season: getSeason(silhouette, style.drive),
    schedule: createSchedule(style.year, styleSeed),
    nameplateSeed: createSeed(`${style.make} ${style.model}`),
    styleSeed,
  };
}

/** The unrounded Retail Average in force on `day`. */
export function calculateRetailAverage(profile: StyleProfile, day: EpochDay): number {
  const repricingDay = getLastRepricingDay(profile.schedule, day);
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
