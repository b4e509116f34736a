import { type EpochDay, toEpochDay } from '../lib/epoch-day';

/** A style is repriced on `firstMonthlyDay`, weekly before it and every four weeks after it. */
export interface RepricingSchedule {
  firstMonthlyDay: EpochDay;
}

const WEEKLY_INTERVAL_DAYS = 7;
const MONTHLY_INTERVAL_DAYS = 28;
const MONTHLY_FROM_AGE = 15;

export function createSchedule(modelYear: number, seed: number): RepricingSchedule {
  const offsetDays = seed % MONTHLY_INTERVAL_DAYS;
  const thresholdDay = toEpochDay(`${modelYear + MONTHLY_FROM_AGE}-01-01`);
  // Aligning to whole intervals gives equal seeds the same repricing days in every model year.
  const intervalCount = Math.ceil((thresholdDay - offsetDays) / MONTHLY_INTERVAL_DAYS);
  return { firstMonthlyDay: intervalCount * MONTHLY_INTERVAL_DAYS + offsetDays };
}

/** The latest repricing on or before `day`. */
export function getLastRepricingDay(
  { firstMonthlyDay }: RepricingSchedule,
  day: EpochDay,
): EpochDay {
  const intervalDays = day < firstMonthlyDay ? WEEKLY_INTERVAL_DAYS : MONTHLY_INTERVAL_DAYS;
  return firstMonthlyDay + Math.floor((day - firstMonthlyDay) / intervalDays) * intervalDays;
}

export function isRepricingDay(schedule: RepricingSchedule, day: EpochDay): boolean {
  return getLastRepricingDay(schedule, day) === day;
}
