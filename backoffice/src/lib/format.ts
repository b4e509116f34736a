import { format } from 'date-fns/format';

/** "Jan 8, 2027, 6:05 AM", in the browser's time zone. */
export function formatInstant(instant: string): string {
  return format(instant, 'MMM d, yyyy, h:mm a');
}

/** "Jan 8, 2027", in the browser's time zone. */
export function formatDay(instant: string): string {
  return format(instant, 'MMM d, yyyy');
}

/** "99.9%". It rounds down, so that only a complete share reads "100%". */
export function formatShare(count: number, totalCount: number): string {
  return `${Math.floor((count * 1000) / totalCount) / 10}%`;
}
