import type { SaleFilter } from '@laneworth/core/auctions';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import type { Database } from '../../db/connection';
import type { Tables } from '../../db/tables';

async function listStyleNumbers(
  db: Database,
  styleId: string,
  scope: SaleFilter['scope'],
): Promise<number[]> {
  const styles = await db
    .selectFrom('vehicleStyle')
    .select('number')
    .where(
      scope === 'model'
        ? sql<SqlBool>`(year, make, model) = (select year, make, model from vehicle_style where id = ${styleId})`
        : sql<SqlBool>`id = ${styleId}`,
    )
    .execute();
  return styles.map(({ number }) => number);
}

/** Builds a condition on `auctionSale`. An unknown style, auction or make matches no sale. */
export async function buildSaleCondition(
  db: Database,
  { styleId, scope, from, to, auctionId, make }: SaleFilter,
): Promise<Expression<SqlBool>> {
  const builder = expressionBuilder<Tables, 'auctionSale'>();
  const conditions: Expression<SqlBool>[] = [];
  if (styleId) {
    // Resolved first, so that the planner estimates from these styles' own statistics.
    const styleNumbers = await listStyleNumbers(db, styleId, scope);
    conditions.push(sql`auction_sale.style_number = any(${styleNumbers})`);
  }
  if (from) conditions.push(builder('auctionSale.saleDate', '>=', from));
  if (to) conditions.push(builder('auctionSale.saleDate', '<=', to));
  if (auctionId) conditions.push(builder('auctionSale.auctionId', '=', auctionId));
  if (make) conditions.push(builder('auctionSale.make', '=', make));
  return builder.and(conditions);
}
