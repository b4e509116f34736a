import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import type { CalendarDate } from '@laneworth/core/calendar';
import {
  applyChanges,
  createZeroMatrix,
  type ListingDays,
  NEVER_LISTED,
  type Part,
  toListingDay,
  type ValueMatrix,
} from '@laneworth/core/sync';
import type { Database } from '../../db/connection';
import { loadBlocks } from '../sync/part-store';
import { getCurrentManifest } from '../sync/versions';

/** For each style number, 1 if the day's files listed the style. */
export type Listing = Uint8Array;

export interface ValueDay {
  valueDate: CalendarDate;
  /** An encoded `Listing`. */
  listing: Buffer;
  /** The changes from the published day before, or from no values. */
  parts: Part[];
}

/** Trailing zeros are dropped, so that new styles do not alter the encoding. */
export function encodeListing(listing: Listing): Promise<Buffer> {
  return promisify(gzip)(listing.subarray(0, listing.lastIndexOf(1) + 1));
}

export function decodeListing(encodedListing: Buffer): Promise<Listing> {
  return promisify(gunzip)(encodedListing);
}

/** The published days, oldest first. */
export function listValueDays(db: Database, firstDate?: CalendarDate): Promise<ValueDay[]> {
  const query = db
    .selectFrom('valueDay')
    .select(['valueDate', 'listing', 'parts'])
    .where('replacedBy', 'is', null)
    .orderBy('valueDate');
  return (firstDate ? query.where('valueDate', '>=', firstDate) : query).execute();
}

/** The figures of the newest published day. */
export async function loadCurrentMatrix(db: Database): Promise<ValueMatrix> {
  const { values, parts } = await getCurrentManifest(db);
  const snapshotParts = parts.filter((part) => part.kind === 'snapshot');
  const matrix = createZeroMatrix(values?.matrixRowCount ?? 0);
  applyChanges(matrix, await loadBlocks(db, snapshotParts), 1);
  return matrix;
}

/** The result ends at the last style that any of `days` listed. */
export async function computeListingDays(
  days: readonly ValueDay[],
  styleCount: number,
): Promise<ListingDays> {
  const listingDays = new Uint16Array(styleCount);
  let pendingNumbers = [...listingDays.keys()];
  let newestDate: CalendarDate | undefined;
  for (const day of days.toReversed()) {
    if (pendingNumbers.length === 0) break;
    newestDate ??= day.valueDate;
    const listingDay = toListingDay(day.valueDate, newestDate);
    const listing = await decodeListing(day.listing);
    for (const number of pendingNumbers) if (listing[number]) listingDays[number] = listingDay;
    pendingNumbers = pendingNumbers.filter((number) => !listing[number]);
  }
  return listingDays.slice(0, listingDays.findLastIndex((day) => day !== NEVER_LISTED) + 1);
}
