import type { Auction } from '@laneworth/core/auctions';
import { sql } from 'kysely';
import type { Database } from '../../db/connection';

/** Lists each auction that has a sale, under the name on its newest sale. */
export async function listAuctions(db: Database): Promise<Auction[]> {
  // A loose index scan: one probe for each auction, where `distinct` would read every sale.
  const { rows } = await sql<Auction>`
    with recursive auction (id, name) as (
      (select auction_id, auction_name from auction_sale
       order by auction_id desc, sale_date desc limit 1)
      union all
      select next_auction.* from auction, lateral (
        select auction_id, auction_name from auction_sale where auction_id < auction.id
        order by auction_id desc, sale_date desc limit 1
      ) next_auction
    )
    select id, name from auction order by name, id
  `.execute(db);
  return rows;
}
