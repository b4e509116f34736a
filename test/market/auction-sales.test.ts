import { MAX_SUMMARY_SALE_COUNT, type SalePage } from '@laneworth/core/auctions';
import { rollBackPublication } from '@laneworth/server/services/imports/index';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createStyle,
  F150_XL,
  F150_XLT,
  publishTestGuide,
  TEST_ACTOR,
} from '../support/test-guide';
import { startTestServer, type TestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';
import { createSale } from './market-fixture';

let server: TestServer;
let headers: Record<string, string>;
beforeAll(async () => {
  server = await startTestServer();
  await publishTestGuide(server.context);
  ({ headers } = await createTestUser(server.context));
});
afterAll(() => server.stop());

async function fetchPage(query: Record<string, string>) {
  return (await server.app.inject({ url: '/auction-sales', query, headers })).json<SalePage>();
}

async function listSaleIds(query: Record<string, string>) {
  return (await fetchPage(query)).sales.map(({ id }) => id);
}

function publishSale(...parameters: Parameters<typeof createSale>) {
  return publishTestGuide(server.context, { auctionSales: [createSale(...parameters)] });
}

async function rollBackLastPublication() {
  const { db } = server.context;
  const { id } = await db
    .selectFrom('publication')
    .select('id')
    .orderBy('id', 'desc')
    .executeTakeFirstOrThrow();
  await rollBackPublication(db, id, TEST_ACTOR);
}

describe('requests', () => {
  it.each(['/auction-sales', '/auction-sales/prices?styleId=accord-lx', '/auctions'])(
    'refuses %s to a pending user',
    async (url) => {
      const user = await createTestUser(server.context, 'pending');
      expect((await server.app.inject({ url, headers: user.headers })).statusCode).toBe(403);
    },
  );

  it.each([
    ['?from=2027-02-30', 'from'],
    ['?to=0000-01-01', 'to'],
    ['?from=2027-01-02&to=2027-01-01', 'from'],
    ['?limit=201', 'limit'],
    ['?cursor=2027-13-01_sale', 'cursor'],
    ['?make=Ford%00', 'make'],
    ['?style=accord-lx', 'style'],
    ['/prices', 'styleId'],
  ])('refuses %s and names %s', async (suffix, parameter) => {
    const response = await server.app.inject({ url: `/auction-sales${suffix}`, headers });
    expect(response.json()).toMatchObject({
      code: 'invalid_request',
      message: expect.stringContaining(parameter),
    });
  });
});

describe('after a later import', () => {
  it('continues from a cursor without repeating a sale', async () => {
    const auctionId = 'paged';
    await publishSale('paged-1', 5, { auctionId });
    await publishSale('paged-2', 5, { auctionId });
    const { nextCursor } = await fetchPage({ auctionId, limit: '1' });
    await publishSale('paged-3', 1, { auctionId });
    expect(await listSaleIds({ auctionId, cursor: String(nextCursor) })).toEqual(['paged-1']);
  });

  it('lists a corrected sale under its new make', async () => {
    await publishSale('corrected', 1);
    await publishSale('corrected', 1, { styleId: F150_XL.id });
    expect(await listSaleIds({ make: 'Ford' })).toContain('corrected');
  });

  it('lists a sale under its first make once the correction is rolled back', async () => {
    await publishSale('restored', 1);
    await publishSale('restored', 1, { styleId: F150_XL.id });
    await rollBackLastPublication();
    expect(await listSaleIds({ make: 'Honda' })).toContain('restored');
  });

  it("follows a corrected spelling of the style's make", async () => {
    const style = createStyle({ id: 'renamed', make: 'NISSAN' });
    await publishTestGuide(server.context, { styles: [style] });
    await publishSale('renamed', 1, { styleId: style.id });
    await publishTestGuide(server.context, { styles: [{ ...style, make: 'Nissan' }] });
    expect(await listSaleIds({ make: 'Nissan' })).toEqual(['renamed']);
  });

  it('names an auction as its newest sale does', async () => {
    await publishSale('new-name', 1, { auctionId: 'tulsa', auctionName: 'Tulsa North' });
    await publishSale('old-name', 9, { auctionId: 'tulsa', auctionName: 'Tulsa' });
    const response = await server.app.inject({ url: '/auctions', headers });
    expect(response.json().auctions).toContainEqual({ id: 'tulsa', name: 'Tulsa North' });
  });

  it('refuses prices past the limit instead of truncating them', async () => {
    await server.context.pool.query(
      `insert into auction_sale
       select 'bulk-' || index, 'bulk', 'Bulk', '2020-01-01', number, null, 1, 3, 1, 0
       from generate_series(0, $1) index, vehicle_style where id = $2`,
      [MAX_SUMMARY_SALE_COUNT, F150_XLT.id],
    );
    const response = await server.app.inject({
      url: `/auction-sales/prices?styleId=${F150_XLT.id}`,
      headers,
    });
    expect(response.json().message).toBe('Too many sales to summarize. Choose a shorter period.');
  });
});
