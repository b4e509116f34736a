import type { MileageRule } from '@laneworth/core/valuation';
import { clamp } from '../lib/math';
import type { StyleProfile } from '../values/style-profile';

const LOWEST_BAND_RULE: MileageRule = {
  centsPerMileBelow: 3,
  centsPerMileAbove: 2,
  capPercent: 50,
};

const VALUE_BANDS: readonly { minWholesale: number; rule: MileageRule }[] = [
  { minWholesale: 50_000, rule: { centsPerMileBelow: 30, centsPerMileAbove: 21, capPercent: 30 } },
  { minWholesale: 30_000, rule: { centsPerMileBelow: 18, centsPerMileAbove: 15, capPercent: 35 } },
  { minWholesale: 20_000, rule: { centsPerMileBelow: 11, centsPerMileAbove: 10, capPercent: 40 } },
  { minWholesale: 15_000, rule: { centsPerMileBelow: 9, centsPerMileAbove: 7, capPercent: 40 } },
  { minWholesale: 10_000, rule: { centsPerMileBelow: 7, centsPerMileAbove: 5, capPercent: 45 } },
  { minWholesale: 5000, rule: { centsPerMileBelow: 5, centsPerMileAbove: 3, capPercent: 50 } },
];

/** Nearly every collector vehicle is far below the expected miles, and its base value assumes so. */
const COLLECTOR_CAP_PERCENT = 20;
const COLLECTOR_MILES_TO_CAP = 150_000;
const MAX_CENTS_PER_MILE = 100;

function createCollectorRule(wholesale: number): MileageRule {
  const capInCents = wholesale * COLLECTOR_CAP_PERCENT;
  const cents = clamp(Math.round(capInCents / COLLECTOR_MILES_TO_CAP), 1, MAX_CENTS_PER_MILE);
  return { centsPerMileBelow: cents, centsPerMileAbove: cents, capPercent: COLLECTOR_CAP_PERCENT };
}

export function getMileageRule({
  isCollectorVehicle,
  referenceWholesale,
}: StyleProfile): MileageRule {
  if (isCollectorVehicle) return createCollectorRule(referenceWholesale);
  const band = VALUE_BANDS.find(({ minWholesale }) => referenceWholesale >= minWholesale);
  return band?.rule ?? LOWEST_BAND_RULE;
}
