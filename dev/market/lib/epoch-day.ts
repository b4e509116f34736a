import { type CalendarDate, countDaysBetween } from '@laneworth/core/calendar';
import { memoize } from '@laneworth/core/collections';

/** Days since 1970-01-01. */
export type EpochDay = number;

export const DAYS_PER_YEAR = 365.2425;
const EPOCH_YEAR = 1970;

export const toEpochDay = memoize((date: CalendarDate): EpochDay =>
  countDaysBetween(`${EPOCH_YEAR}-01-01`, date),
);

/** Fractional years since January 1 of `modelYear`; negative before it. */
export function getAge(modelYear: number, day: EpochDay): number {
  return EPOCH_YEAR + day / DAYS_PER_YEAR - modelYear;
}
