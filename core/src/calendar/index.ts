import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** A date as `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type CalendarDate = string;

export const calendarDateSchema = z.iso.date();

const MAX_FRESH_AGE_DAYS = 2;

/** The date of `instant` in the local time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return format(instant, 'yyyy-MM-dd');
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start));
}

/** "Jan 8, 2027", or another date-fns `pattern`. */
export function formatCalendarDate(date: CalendarDate, pattern = 'MMM d, yyyy'): string {
  return format(parseISO(date), pattern);
}

export function isStale(valueDate: CalendarDate, today: CalendarDate): boolean {
  return countDaysBetween(valueDate, today) > MAX_FRESH_AGE_DAYS;
}
