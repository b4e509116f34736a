import {
  auctionListSchema,
  salePageQuerySchema,
  salePageSchema,
  salePricesQuerySchema,
  salePricesSchema,
} from '@laneworth/core/auctions';
import type { Router } from '../http/router';
import { listAuctions } from '../services/market/auctions';
import { getSalePage } from '../services/market/sale-pages';
import { listSalePrices } from '../services/market/sale-prices';

export const auctionSalesRouter: Router = async (app, { context }) => {
  app.get(
    '/auction-sales',
    {
      schema: {
        summary: 'One page of auction sales, newest first',
        querystring: salePageQuerySchema,
        response: { 200: salePageSchema },
      },
    },
    (request) => getSalePage(context.db, request.query),
  );

  app.get(
    '/auction-sales/prices',
    {
      schema: {
        summary: 'The mileage and price of every matching sale of a vehicle',
        querystring: salePricesQuerySchema,
        response: { 200: salePricesSchema },
      },
    },
    async (request) => ({ styles: await listSalePrices(context.db, request.query) }),
  );

  app.get(
    '/auctions',
    { schema: { summary: 'The auctions that have sales', response: { 200: auctionListSchema } } },
    async () => ({ auctions: await listAuctions(context.db) }),
  );
};
