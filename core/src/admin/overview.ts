import { z } from 'zod';
import { type CalendarDate, countDaysBetween, toCalendarDate } from '../calendar';
import { guideSummarySchema } from '../imports';

/** The hour of the server's day from which that day's value file is late. */
export const VALUE_FILE_DUE_HOUR = 7;

export const overviewSchema = guideSummarySchema.extend({
  valueFileStatus: z.enum(['none', 'current', 'due', 'late']),
});

export type Overview = z.infer<typeof overviewSchema>;
export type ValueFileStatus = Overview['valueFileStatus'];

export function getValueFileStatus(valueDate: CalendarDate | null, now: Date): ValueFileStatus {
  if (valueDate === null) return 'none';
  const ageDays = countDaysBetween(valueDate, toCalendarDate(now));
  if (ageDays <= 0) return 'current';
  return ageDays === 1 && now.getHours() < VALUE_FILE_DUE_HOUR ? 'due' : 'late';
}
