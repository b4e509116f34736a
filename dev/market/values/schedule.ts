import { type EpochDay, toEpochDay } from '../lib/epoch-day';

const WEEKLY_INTERVAL_DAYS = 7;
const MONTHLY_INTERVAL_DAYS = 28;
const MONTHLY_FROM_AGE = 15;

/** A style is repriced on this day, weekly before it and every four weeks after it. */
export function getFirstMonthlyDay(modelYear: number, seed: number): EpochDay {
  const offsetDays = seed % MONTHLY_INTERVAL_DAYS;
  const thresholdDay = toEpochDay(`${modelYear + MONTHLY_FROM_AGE}-01-01`);
  // Aligning to whole intervals gives equal seeds the same repricing days in every model year.
  const intervalCount = Math.ceil((thresholdDay - offsetDays) / MONTHLY_INTERVAL_DAYS);
  return intervalCount * MONTHLY_INTERVAL_DAYS + offsetDays;
}

/** The latest repricing on or before `day`. */
export function getLastRepricingDay(firstMonthlyDay: EpochDay, day: EpochDay): EpochDay {
  const intervalDays = day < firstMonthlyDay ? WEEKLY_INTERVAL_DAYS : MONTHLY_INTERVAL_DAYS;
  return firstMonthlyDay + Math.floor((day - firstMonthlyDay) / intervalDays) * intervalDays;
}

export function listRepricedIndexes(
  firstMonthlyDays: readonly EpochDay[],
  day: EpochDay,
): number[] {
  const indexes: number[] = [];
  firstMonthlyDays.forEach((firstMonthlyDay, index) => {
    if (getLastRepricingDay(firstMonthlyDay, day) === day) indexes.push(index);
  });
  return indexes;
}
