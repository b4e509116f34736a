import {
  DEFAULT_SALE_PAGE_SIZE,
  type SalePage,
  type SalePageQuery,
} from '@laneworth/core/auctions';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Database } from '../../db/connection';
import { buildCursorCondition, formatCursor } from './sale-cursor';
import { buildSaleCondition } from './sale-filter';

/** Newest first. */
export async function getSalePage(db: Database, query: SalePageQuery): Promise<SalePage> {
  const { cursor, limit = DEFAULT_SALE_PAGE_SIZE } = query;
  const pageIds = db
    .selectFrom('auctionSale')
    .select('id')
    .where(await buildSaleCondition(db, query))
    .where(buildCursorCondition(cursor))
    .orderBy('saleDate', 'desc')
    .orderBy('id', 'desc')
    // The extra row shows whether another page follows.
    .limit(limit + 1);

  const rows = await db
    .selectFrom(pageIds.as('page'))
    .innerJoin('auctionSale as sale', 'sale.id', 'page.id')
    .innerJoin('vehicleStyle as style', 'style.number', 'sale.styleNumber')
    .select(['sale.id', 'auctionId', 'auctionName', 'saleDate', 'style.id as styleId'])
    .select(['vin', 'mileage', 'conditionGrade', 'price'])
    .select(({ ref }) =>
      jsonBuildObject({
        year: ref('style.year'),
        make: ref('style.make'),
        model: ref('style.model'),
        series: ref('style.series'),
        bodyStyle: ref('style.bodyStyle'),
        drive: ref('style.drive'),
        engine: ref('style.engine'),
      }).as('vehicle'),
    )
    .orderBy('saleDate', 'desc')
    .orderBy('sale.id', 'desc')
    .execute();

  const sales = rows.slice(0, limit);
  const lastSale = sales.at(-1);
  return { sales, nextCursor: lastSale && rows.length > limit ? formatCursor(lastSale) : null };
}
