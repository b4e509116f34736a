import { type AuctionSale, saleDateSchema } from '@laneworth/core/auctions';
import { ApiError } from '@laneworth/core/errors';
import { type Expression, sql, type SqlBool } from 'kysely';

const CURSOR_PATTERN = /^([\d-]+)_(.+)$/s;

export function formatCursor({ saleDate, id }: AuctionSale): string {
  return `${saleDate}_${id}`;
}

/** Selects the sales that follow `cursor` in descending order of date and id. */
export function buildCursorCondition(cursor: string | undefined): Expression<SqlBool> {
  if (cursor === undefined) return sql`true`;
  const [, saleDate, id] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (!saleDateSchema.safeParse(saleDate).success)
    throw new ApiError('invalid_request', 'cursor must be the nextCursor of an earlier page.');
  return sql`sale_date <= ${saleDate} and (sale_date < ${saleDate} or id < ${id})`;
}
