import type { SaleFilter } from '@laneworth/core/auctions';
import type { MarketApi } from '@laneworth/mobile/src/ports/market-api';
import { createHttpClient } from '@laneworth/mobile/src/services/api/http-client';
import { createHttpMarketApi } from '@laneworth/mobile/src/services/api/market-api';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { TEST_MARKET, TEST_SALES } from '../market/market-fixture';
import { createMemoryMarketApi } from '../stand-ins/memory-market-api';
import { ACCORD, F150_XL, getPastDate, publishTestGuide } from '../support/test-guide';
import { startTestServer, type TestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  await publishTestGuide(server.context, TEST_MARKET);
});
afterAll(() => server.stop());

async function createServerMarketApi() {
  const { token } = await createTestUser(server.context);
  return createHttpMarketApi(createHttpClient({ baseUrl: server.url, getToken: () => token }));
}

describe.each([
  ['the server', createServerMarketApi],
  ['the in-memory stand-in', createMemoryMarketApi],
])('%s', (_, createMarketApi) => {
  let api: MarketApi;
  beforeAll(async () => {
    api = await createMarketApi();
  });

  it('gives each column of a sale, and names its vehicle', async () => {
    const { year, make, model, series, bodyStyle, drive, engine } = ACCORD;
    const { sales } = await api.fetchSalePage({ limit: 1 });
    expect(sales).toEqual([
      { ...TEST_SALES[0], vehicle: { year, make, model, series, bodyStyle, drive, engine } },
    ]);
  });

  it.each<[string, SaleFilter, string[]]>([
    ['style', { styleId: F150_XL.id }, ['xl-1']],
    ['model', { styleId: F150_XL.id, scope: 'model' }, ['xlt-1', 'xl-1']],
    [
      'an inclusive date range',
      { from: getPastDate(20), to: getPastDate(3) },
      ['xlt-1', 'accord-1'],
    ],
    ['auction', { auctionId: 'omaha' }, ['accord-2', 'xlt-1']],
    ['make', { make: 'Ford' }, ['xlt-1', 'xl-1']],
    [
      'make, auction and date',
      { make: 'Honda', auctionId: 'dallas', from: getPastDate(30) },
      ['accord-3', 'accord-1'],
    ],
    ['an unknown style', { styleId: 'unknown', scope: 'model' }, []],
    ['a make with a quote in its name', { make: "O'Neil" }, []],
  ])('filters by %s', async (_, filter, expectedIds) => {
    const { sales } = await api.fetchSalePage(filter);
    expect(sales.map(({ id }) => id)).toEqual(expectedIds);
  });

  it('pages through every sale once, newest first', async () => {
    const pages: string[][] = [];
    let cursor: string | undefined;
    do {
      const page = await api.fetchSalePage({ limit: 1, cursor });
      pages.push(page.sales.map(({ id }) => id));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    expect(pages).toEqual(TEST_SALES.map(({ id }) => [id]));
  });

  it('lists the mileage and price of each sale in a period', async () => {
    expect(await api.fetchSalePrices({ styleId: ACCORD.id, from: getPastDate(90) })).toEqual([
      {
        styleId: ACCORD.id,
        sales: [
          [50_000, 10_500],
          [60_000, 11_000],
          [70_000, 9400],
        ],
      },
    ]);
  });

  it('lists each auction once', async () => {
    expect(await api.fetchAuctions()).toEqual([
      { id: 'dallas', name: 'Dallas Test Auction' },
      { id: 'omaha', name: 'Omaha Test Auction' },
    ]);
  });
});
