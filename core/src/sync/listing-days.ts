import type { CalendarDate } from '../calendar';
import { type Block, STYLES_PER_BLOCK } from './block-part';
import { fromDayNumber, toDayNumber } from './day-number';

/**
 * For each style number, the newest day whose file listed the style: `NEVER_LISTED`,
 * `LISTED_ON_VALUE_DATE` or a day number. It stays the same while files list the same styles.
 */
export type ListingDays = Uint16Array<ArrayBuffer>;

export const NEVER_LISTED = 0;
const LISTED_ON_VALUE_DATE = 1;
const BLOCK_BYTES = STYLES_PER_BLOCK * Uint16Array.BYTES_PER_ELEMENT;

export function toListingDay(date: CalendarDate, valueDate: CalendarDate): number {
  return date === valueDate ? LISTED_ON_VALUE_DATE : toDayNumber(date);
}

export function fromListingDay(day: number, valueDate: CalendarDate | null): CalendarDate | null {
  if (day === NEVER_LISTED) return null;
  return day === LISTED_ON_VALUE_DATE ? valueDate : fromDayNumber(day);
}

export function encodeListingDays(days: ListingDays): Block[] {
  const bytes = new Uint8Array(days.buffer, days.byteOffset, days.byteLength);
  return Array.from({ length: Math.ceil(days.length / STYLES_PER_BLOCK) }, (_, index) => ({
    index,
    bytes: bytes.subarray(index * BLOCK_BYTES, (index + 1) * BLOCK_BYTES),
  }));
}

export function decodeListingDays(blocks: readonly Block[], styleCount: number): ListingDays {
  const days = new Uint16Array(styleCount);
  const bytes = new Uint8Array(days.buffer);
  for (const block of blocks) bytes.set(block.bytes, block.index * BLOCK_BYTES);
  return days;
}
