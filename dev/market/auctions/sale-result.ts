import type { AuctionSale } from '@laneworth/core/auctions';
import type { CalendarDate } from '@laneworth/core/calendar';
import { calculateMileageAdjustment, getExpectedMileage } from '@laneworth/core/valuation';
import { getMileageRule } from '../adjustments/mileage-rules';
import { getAge, toEpochDay } from '../lib/epoch-day';
import { clamp, createCurve, interpolate, roundToStep } from '../lib/math';
import { drawNormal, type Random } from '../lib/random';
import {
  calculateWholesaleAverage,
  HIGH_GRADE_PREMIUM,
  LOW_GRADE_DISCOUNT,
  roundAmount,
} from '../values/figures';
import { calculateRetailAverage, type StyleProfile } from '../values/style-profile';

type SaleResult = Pick<AuctionSale, 'mileage' | 'conditionGrade' | 'price'>;

/** The standard deviation of log miles, by age. */
const MILEAGE_DEVIATION = createCurve({ 0: 0.5, 3: 0.36, 10: 0.26, 20: 0.22 });
/** A collector vehicle's typical share of the expected miles, by Wholesale Average. */
const COLLECTOR_MILEAGE_SHARE = createCurve({
  15_000: 0.7,
  30_000: 0.45,
  100_000: 0.2,
  1_000_000: 0.04,
});

const TYPICAL_GRADE_BY_AGE = createCurve({ 0: 4.6, 3: 4, 6: 3.4, 10: 2.9, 20: 2.2 });
const MIN_TYPICAL_COLLECTOR_GRADE = 3.4;
const GRADE_DEVIATION = 0.55;
const GRADE_LOSS_PER_MILEAGE_DEVIATION = 0.2;
const MIN_GRADE = 1;
const MAX_GRADE = 5;

/** The standard deviation of log price at a given mileage and grade, by Wholesale Average. */
const PRICE_DEVIATION = createCurve({ 1500: 0.2, 7500: 0.12, 15_000: 0.079, 40_000: 0.05 });
const BID_STEP = 50;

/** @param gradeOffset The grade minus the typical grade, which Wholesale Average assumes. */
function getGradeFactor(gradeOffset: number, wholesale: number): number {
  return (
    1 +
    gradeOffset * interpolate(gradeOffset < 0 ? LOW_GRADE_DISCOUNT : HIGH_GRADE_PREMIUM, wholesale)
  );
}

function getTypicalGrade({ isCollectorVehicle }: StyleProfile, age: number): number {
  const grade = interpolate(TYPICAL_GRADE_BY_AGE, age);
  return isCollectorVehicle ? Math.max(grade, MIN_TYPICAL_COLLECTOR_GRADE) : grade;
}

function getTypicalMileageShare({ isCollectorVehicle, referenceWholesale }: StyleProfile): number {
  return isCollectorVehicle ? interpolate(COLLECTOR_MILEAGE_SHARE, referenceWholesale) : 1;
}

/** @param mileageScore The standard score of the vehicle's miles; more miles lower the grade. */
function drawGrade(typicalGrade: number, mileageScore: number, random: Random): number {
  const grade =
    typicalGrade -
    mileageScore * GRADE_LOSS_PER_MILEAGE_DEVIATION +
    drawNormal(random) * GRADE_DEVIATION;
  return Math.round(clamp(grade, MIN_GRADE, MAX_GRADE) * 10) / 10;
}

export function drawSaleResult(
  profile: StyleProfile,
  date: CalendarDate,
  random: Random,
): SaleResult {
  const day = toEpochDay(date);
  const age = getAge(profile.style.year, day);
  const wholesale = roundAmount(calculateWholesaleAverage(calculateRetailAverage(profile, day)));

  const expectedMileage = getExpectedMileage(profile.style, date);
  const mileageScore = drawNormal(random);
  const mileageFactor = Math.exp(mileageScore * interpolate(MILEAGE_DEVIATION, age));
  const mileage = Math.round(expectedMileage * getTypicalMileageShare(profile) * mileageFactor);
  const adjustment = calculateMileageAdjustment(
    wholesale,
    mileage - expectedMileage,
    getMileageRule(profile),
  );

  const typicalGrade = getTypicalGrade(profile, age);
  const conditionGrade = drawGrade(typicalGrade, mileageScore, random);
  const gradeFactor = getGradeFactor(conditionGrade - typicalGrade, wholesale);
  const noiseFactor = Math.exp(drawNormal(random) * interpolate(PRICE_DEVIATION, wholesale));
  const price = roundToStep((wholesale + adjustment.amount) * gradeFactor * noiseFactor, BID_STEP);
  return { mileage, conditionGrade, price };
}
