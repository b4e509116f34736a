import {
  DEFAULT_SALE_PAGE_SIZE,
  type ListedSale,
  type SaleFilter,
  salePageSchema,
} from '@laneworth/core/auctions';
import { formatModelName } from '@laneworth/core/vehicles';
import type { MarketApi } from '@laneworth/mobile/src/ports/market-api';
import { TEST_MARKET } from '../market/market-fixture';

function findStyle(styleId: string) {
  return TEST_MARKET.styles.find(({ id }) => id === styleId);
}

function matchesVehicle(sale: ListedSale, { styleId, scope }: SaleFilter) {
  if (styleId === undefined || styleId === sale.styleId) return true;
  const style = findStyle(styleId);
  return (
    scope === 'model' &&
    style !== undefined &&
    formatModelName(style) === formatModelName(sale.vehicle)
  );
}

function matchesFilter(sale: ListedSale, filter: SaleFilter) {
  const { from, to, auctionId, make } = filter;
  return (
    matchesVehicle(sale, filter) &&
    (!from || sale.saleDate >= from) &&
    (!to || sale.saleDate <= to) &&
    (!auctionId || sale.auctionId === auctionId) &&
    (!make || sale.vehicle.make === make)
  );
}

/** Serves the sales of `TEST_MARKET` without a server. */
export function createMemoryMarketApi(): MarketApi {
  const allSales = salePageSchema.shape.sales.parse(
    TEST_MARKET.auctionSales.map((sale) => ({ ...sale, vehicle: findStyle(sale.styleId) })),
  );
  const listSales = (filter: SaleFilter) => allSales.filter((sale) => matchesFilter(sale, filter));

  return {
    async fetchSalePage({ cursor, limit = DEFAULT_SALE_PAGE_SIZE, ...filter }) {
      const sales = listSales(filter);
      const startIndex = Number(cursor ?? 0);
      const endIndex = startIndex + limit;
      return {
        sales: sales.slice(startIndex, endIndex),
        nextCursor: endIndex < sales.length ? String(endIndex) : null,
      };
    },
    async fetchSalePrices(filter) {
      const sales = listSales(filter).sort((first, second) => first.mileage - second.mileage);
      const styleIds = [...new Set(sales.map(({ styleId }) => styleId))].sort();
      return styleIds.map((styleId) => ({
        styleId,
        sales: sales
          .filter((sale) => sale.styleId === styleId)
          .map(({ mileage, price }) => [mileage, price]),
      }));
    },
    async fetchAuctions() {
      const namesById = new Map(allSales.map((sale) => [sale.auctionId, sale.auctionName]));
      return Array.from(namesById, ([id, name]) => ({ id, name }));
    },
  };
}
