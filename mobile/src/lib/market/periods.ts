import type { DateRange } from '@laneworth/core/auctions';
import { addCalendarDays, type CalendarDate } from '@laneworth/core/calendar';

const PRESET_DAY_COUNTS = {
  days7: 7,
  days30: 30,
  days90: 90,
  months6: 183,
  months12: 365,
  all: null,
} as const;

export type PeriodPreset = keyof typeof PRESET_DAY_COUNTS;
export const PERIOD_PRESETS = Object.keys(PRESET_DAY_COUNTS) as PeriodPreset[];

export type SalePeriod = PeriodPreset | Required<DateRange>;

/** A preset has no end, because the server's date can be a day ahead of the device's. */
export function getDateRange(period: SalePeriod, today: CalendarDate): DateRange {
  if (typeof period !== 'string') return period;
  const dayCount = PRESET_DAY_COUNTS[period];
  return dayCount === null ? {} : { from: addCalendarDays(today, 1 - dayCount) };
}
