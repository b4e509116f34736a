import type { OptionAdjustment } from '@laneworth/core/valuation';
import { createCurve, interpolate } from '../lib/math';
import type { Segment } from '../pricing/price-schema';
import { roundAmount } from '../values/figures';
import type { StyleProfile } from '../values/style-profile';
import {
  type EquipmentTier,
  type FirstYears,
  OPTION_DEFINITIONS,
  type OptionDefinition,
} from './option-definitions';

const MAX_OPTION_COUNT = 9;
const LUXURY_SEGMENTS: readonly Segment[] = ['luxury', 'luxury-suv', 'exotic'];
/** The price when new, by model year. */
const MIN_LUXURY_SPORTS_CAR_PRICE = createCurve({ 1981: 16_000, 1995: 33_000, 2027: 55_000 });
const MIN_MIDDLE_POSITION = 0.15;
const MIN_UPPER_POSITION = 0.7;

/** Few bands, so that many styles share an identical option list. */
const VALUE_BANDS = [
  { minWholesale: 45_000, scale: 1.5 },
  { minWholesale: 20_000, scale: 1 },
  { minWholesale: 10_000, scale: 0.7 },
  { minWholesale: 4000, scale: 0.45 },
];
const LOWEST_BAND_SCALE = 0.2;

function hasLuxuryEquipment({ style, segment, depreciation }: StyleProfile): boolean {
  if (segment !== 'sports') return LUXURY_SEGMENTS.includes(segment);
  return depreciation.newPrice >= interpolate(MIN_LUXURY_SPORTS_CAR_PRICE, style.year);
}

function getEquipmentTier(profile: StyleProfile): EquipmentTier {
  const { segment, seriesPosition } = profile;
  if (hasLuxuryEquipment(profile)) return 'luxury';
  if (seriesPosition >= MIN_UPPER_POSITION) return 'upper';
  return seriesPosition >= MIN_MIDDLE_POSITION && segment !== 'van' ? 'middle' : 'base';
}

export function listOptions(profile: StyleProfile): OptionAdjustment[] {
  const { year } = profile.style;
  const tier = getEquipmentTier(profile);
  const band = VALUE_BANDS.find(({ minWholesale }) => profile.referenceWholesale >= minWholesale);

  function hasStarted(firstYears: FirstYears): boolean {
    return year >= (firstYears[tier] ?? Infinity);
  }

  function isOffered({ offeredFrom, lastYear = Infinity, fitsVehicle }: OptionDefinition): boolean {
    if (year > lastYear || (offeredFrom && !hasStarted(offeredFrom))) return false;
    return fitsVehicle?.(profile) ?? true;
  }

  return OPTION_DEFINITIONS.filter(isOffered)
    .slice(0, MAX_OPTION_COUNT)
    .map(({ code, label, amount, standardFrom = {} }) => ({
      code,
      label,
      amount: roundAmount(amount * (band?.scale ?? LOWEST_BAND_SCALE)),
      includedStandard: hasStarted(standardFrom),
    }))
    .sort((left, right) => right.amount - left.amount);
}
