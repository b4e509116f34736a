import {
  createZeroMatrix,
  FIGURE_COUNT,
  type ListingDays,
  type ValueMatrix,
} from '@laneworth/core/sync';
import type { SqlExecutor } from '../db/device-database';
import { buildBlobAggregate } from './blobs';

/** A `value_page` row of this many styles just fits one 16 KB page of SQLite. */
const STYLES_PER_PAGE = 354;
const FIGURES_BYTES = FIGURE_COUNT * Int32Array.BYTES_PER_ELEMENT;
const LISTING_DAY_BYTES = Uint16Array.BYTES_PER_ELEMENT;

/** The values of the newest day, stored ready to read. */
export interface CurrentValues {
  matrix: ValueMatrix;
  listingDays: ListingDays;
}

export const JOIN_VALUE_PAGE = `left join value_page on page_index = number / ${STYLES_PER_PAGE}`;

/** Joins each style's slice of `column` as hexadecimal text. A style past the end gets `fillByte`. */
function buildSliceAggregate(column: string, byteCount: number, fillByte: string): string {
  const slice = `substr(${column}, number % ${STYLES_PER_PAGE} * ${byteCount} + 1, ${byteCount})`;
  const hex = `coalesce(nullif(hex(${slice}), ''), '${fillByte.repeat(byteCount)}')`;
  return `group_concat(${hex}, '')`;
}

/** The bytes of a `ValueMatrix` with one row for each selected style. 0xFF bytes are `NO_VALUE`. */
export const FIGURES_AGGREGATE = buildSliceAggregate('figures', FIGURES_BYTES, 'FF');
export const LISTING_DAYS_AGGREGATE = buildSliceAggregate('listing_days', LISTING_DAY_BYTES, '00');

export function getBytes(array: ValueMatrix | ListingDays): Uint8Array<ArrayBuffer> {
  return new Uint8Array(array.buffer, array.byteOffset, array.byteLength);
}

export async function readCurrentMatrix(
  database: SqlExecutor,
  rowCount: number,
): Promise<ValueMatrix> {
  const [row] = await database.queryRows<{ figures: Uint8Array | null }>(
    `select ${buildBlobAggregate('figures')} as figures from value_page`,
  );
  const matrix = createZeroMatrix(rowCount);
  if (row?.figures) getBytes(matrix).set(row.figures);
  return matrix;
}

export async function writeCurrentValues(
  transaction: SqlExecutor,
  { matrix, listingDays }: CurrentValues,
): Promise<void> {
  await transaction.runStatement('delete from value_page');
  const pageCount = Math.ceil(listingDays.length / STYLES_PER_PAGE);
  if (pageCount === 0) return;
  const pageIndexes = Array.from({ length: pageCount }, (_, index) => index);
  const figuresSize = STYLES_PER_PAGE * FIGURES_BYTES;
  const listingDaysSize = STYLES_PER_PAGE * LISTING_DAY_BYTES;
  await transaction.runStatement(
    `insert into value_page select value,
       substr(?1, value * ${figuresSize} + 1, ${figuresSize}),
       substr(?2, value * ${listingDaysSize} + 1, ${listingDaysSize})
     from json_each(?3)`,
    [getBytes(matrix), getBytes(listingDays), JSON.stringify(pageIndexes)],
  );
}
