import { auctionListSchema, salePageSchema, salePricesSchema } from '@laneworth/core/auctions';
import type { MarketApi } from '../../ports/market-api';
import type { HttpClient } from './http-client';

export function createHttpMarketApi(http: HttpClient): MarketApi {
  return {
    fetchSalePage: (params) => http.requestJson(salePageSchema, { url: '/auction-sales', params }),
    fetchSalePrices: async (params) =>
      (await http.requestJson(salePricesSchema, { url: '/auction-sales/prices', params })).styles,
    fetchAuctions: async () =>
      (await http.requestJson(auctionListSchema, { url: '/auctions' })).auctions,
  };
}
