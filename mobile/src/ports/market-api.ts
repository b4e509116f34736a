import type {
  Auction,
  SalePage,
  SalePageQuery,
  SalePricesQuery,
  StylePrices,
} from '@laneworth/core/auctions';

/** Each method rejects with an `ApiError` for the API's own refusal, else a `ConnectionError`. */
export interface MarketApi {
  fetchSalePage: (query: SalePageQuery) => Promise<SalePage>;
  /** Every matching sale, not one page. */
  fetchSalePrices: (query: SalePricesQuery) => Promise<StylePrices[]>;
  fetchAuctions: () => Promise<Auction[]>;
}
