import { millisecondsInDay } from 'date-fns/constants';
import type { CalendarDate } from '../calendar';

/** Days since 1970-01-01. It fits a uint16 until 2149. */
export function toDayNumber(date: CalendarDate): number {
  return Date.parse(`${date}T00:00:00Z`) / millisecondsInDay;
}

export function fromDayNumber(dayNumber: number): CalendarDate {
  return new Date(dayNumber * millisecondsInDay).toISOString().slice(0, 'YYYY-MM-DD'.length);
}
