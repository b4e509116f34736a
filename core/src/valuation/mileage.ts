import { z } from 'zod';
import type { CalendarDate } from '../calendar';
import { formatInteger } from '../format';
import type { VehicleStyle } from '../vehicles';

export const MAX_MILEAGE = 999_999;

const RANGE_MESSAGE = `Enter miles from 0 to ${formatInteger(MAX_MILEAGE)}.`;

export const mileageSchema = z
  .int(RANGE_MESSAGE)
  .min(0, RANGE_MESSAGE)
  .max(MAX_MILEAGE, RANGE_MESSAGE);

/** Reads typed or pasted miles: "70000", "70,000", "70 000 mi". Empty text is null, never 0. */
export const mileageTextSchema = z
  .string()
  .trim()
  .overwrite((text) => text.replace(/(\d)\s*(mi\.?|miles)$/i, '$1'))
  .regex(/^(-?(\d+|\d{1,3}([,\s]\d{3})+))?$/, 'Enter whole miles, like 70,000.')
  .transform((text) => (text === '' ? null : Number(text.replace(/[,\s]/g, ''))))
  .pipe(mileageSchema.nullable());

/** 12,000 miles a year for ten years, then less, and no more after twenty. */
const MILEAGE_ACCRUAL_PERIODS = [
  { firstMonth: 0, monthCount: 120, milesPerMonth: 1000 },
  { firstMonth: 120, monthCount: 60, milesPerMonth: 600 },
  { firstMonth: 180, monthCount: 60, milesPerMonth: 250 },
];

/** January of the model year is month 1. */
function getAgeInMonths(modelYear: number, valueDate: CalendarDate): number {
  const valueYear = Number(valueDate.slice(0, 4));
  const valueMonth = Number(valueDate.slice(5, 7));
  return Math.max(1, (valueYear - modelYear) * 12 + valueMonth);
}

export function getExpectedMileage(
  style: Pick<VehicleStyle, 'year' | 'baseMileage'>,
  valueDate: CalendarDate,
): number {
  if (style.baseMileage !== null) return style.baseMileage;
  const ageInMonths = getAgeInMonths(style.year, valueDate);
  let miles = 0;
  for (const { firstMonth, monthCount, milesPerMonth } of MILEAGE_ACCRUAL_PERIODS) {
    miles += Math.max(0, Math.min(ageInMonths - firstMonth, monthCount)) * milesPerMonth;
  }
  return miles;
}

/** Flags a reading that is more likely a missing or an extra digit than a real odometer. */
export function findMileageAnomaly(
  mileage: number,
  expectedMileage: number,
): 'low' | 'high' | null {
  if (expectedMileage >= 24_000 && mileage < expectedMileage / 8) return 'low';
  if (mileage > expectedMileage * 2 + 60_000) return 'high';
  return null;
}
