import type {
  Auction,
  ListedSale,
  SaleFilter,
  SalePage,
  SalePricesQuery,
  SaleSummaryInput,
} from '@laneworth/core/auctions';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { MarketApi } from '../ports/market-api';
import { createHttpMarketApi } from '../services/api/market-api';
import { useIsOffline } from './use-connectivity';
import { useIsForeground } from './use-foreground';
import { useAppServices } from './use-services';

const STALE_TIME_MS = 5 * 60_000;

export type SalesQuery = UseInfiniteQueryResult<ListedSale[]>;
export type SalePrices = Pick<SaleSummaryInput, 'prices' | 'soldEntries'>;

function useMarketApi(): MarketApi {
  return createHttpMarketApi(useAppServices().http);
}

/** A tab stays mounted, so a stale or failed query is repeated when it comes back into view. */
function useMarketQueryOptions(): { enabled: boolean; staleTime: number; gcTime: number } {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();
  return { enabled: isFocused && isForeground && !isOffline, staleTime: STALE_TIME_MS, gcTime: 0 };
}

function flattenPages({ pages }: InfiniteData<SalePage>): ListedSale[] {
  return pages.flatMap(({ sales }) => sales);
}

export function useSales(filter: SaleFilter): SalesQuery {
  const api = useMarketApi();
  return useInfiniteQuery({
    ...useMarketQueryOptions(),
    queryKey: ['auctionSales', filter],
    queryFn: ({ pageParam }) => api.fetchSalePage({ ...filter, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages,
  });
}

export function useSalePrices(query: SalePricesQuery): UseQueryResult<SalePrices> {
  const api = useMarketApi();
  const { guide } = useAppServices();
  return useQuery({
    ...useMarketQueryOptions(),
    queryKey: ['salePrices', query],
    async queryFn() {
      const prices = await api.fetchSalePrices(query);
      return { prices, soldEntries: await guide.getEntries(prices.map(({ styleId }) => styleId)) };
    },
    structuralSharing: false,
  });
}

export function useAuctions(): UseQueryResult<Auction[]> {
  const api = useMarketApi();
  return useQuery({
    ...useMarketQueryOptions(),
    queryKey: ['auctions'],
    queryFn: () => api.fetchAuctions(),
  });
}
