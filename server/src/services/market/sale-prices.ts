import {
  MAX_SUMMARY_SALE_COUNT,
  type SalePricesQuery,
  type StylePrices,
} from '@laneworth/core/auctions';
import { ApiError } from '@laneworth/core/errors';
import { sql } from 'kysely';
import type { Database } from '../../db/connection';
import { buildSaleCondition } from './sale-filter';

/** Lists the mileage and price of every matching sale, by style. */
export async function listSalePrices(db: Database, query: SalePricesQuery): Promise<StylePrices[]> {
  const matchingSales = db
    .selectFrom('auctionSale')
    .select(['styleNumber', 'mileage', 'price'])
    .where(await buildSaleCondition(db, query))
    .limit(MAX_SUMMARY_SALE_COUNT + 1);

  const styles = await db
    .selectFrom(matchingSales.as('sale'))
    .innerJoin('vehicleStyle as style', 'style.number', 'sale.styleNumber')
    .select([
      'style.id as styleId',
      sql<StylePrices['sales']>`json_agg(array[mileage, price] order by mileage, price)`.as(
        'sales',
      ),
    ])
    .groupBy('style.id')
    .orderBy('style.id')
    .execute();

  const saleCount = styles.reduce((count, { sales }) => count + sales.length, 0);
  if (saleCount > MAX_SUMMARY_SALE_COUNT)
    throw new ApiError('invalid_request', 'Too many sales to summarize. Choose a shorter period.');
  return styles;
}
