import type { DateRange } from '@laneworth/core/auctions';
import { type CalendarDate, toCalendarDate } from '@laneworth/core/calendar';
import { chunkItems } from '@laneworth/core/collections';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';

const DAYS_PER_WEEK = 7;

/** The most that a month spans. A constant height keeps the month buttons under the thumb. */
const WEEK_COUNT = 6;

/** The first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: CalendarDate, monthOffset = 0): CalendarDate {
  return toCalendarDate(addMonths(startOfMonth(parseISO(date)), monthOffset));
}

/** Weeks from Sunday to Saturday, with null for each day outside the month. */
export function listMonthWeeks(monthStart: CalendarDate): (CalendarDate | null)[][] {
  const start = parseISO(monthStart);
  const dates = eachDayOfInterval({ start, end: endOfMonth(start) }).map(toCalendarDate);
  const cells = Array.from(
    { length: WEEK_COUNT * DAYS_PER_WEEK },
    (_, index) => dates[index - start.getDay()] ?? null,
  );
  return chunkItems(cells, DAYS_PER_WEEK);
}

/** The first date starts a range and the second completes it, in either order. */
export function selectRangeDate({ from, to }: DateRange, date: CalendarDate): DateRange {
  if (from === undefined || to !== undefined) return { from: date };
  return date < from ? { from: date, to: from } : { from, to: date };
}
