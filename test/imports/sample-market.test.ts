import type { VehicleStyle } from '@laneworth/core/vehicles';
import { createSampleMarket } from '@laneworth/dev/market/index';
import { loadSampleMarket, type SampleMarketOptions } from '@laneworth/dev/market/load/index';
import { getGuideSummary } from '@laneworth/server/services/guide/guide-summary';
import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import {
  ACCORD,
  createValueRow,
  publishTestGuide,
  publishValues,
  TEST_CATALOG,
} from '../support/test-guide';
import { startTestServer, type TestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';
import { createApi, openTestGuide, syncGuide } from '../sync/test-device';
import { resetGuide } from './guide-database';

// Building the real catalog takes many seconds, and the browser tests load it.
vi.mock('@laneworth/catalog', async (importOriginal) => ({
  ...(await importOriginal()),
  loadCatalog: () => TEST_CATALOG,
}));

const TODAY = '2026-03-10';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  await resetGuide(server.context);
  await server.context.pool.query('drop table if exists sample_market_step');
});

const loadToday = (options: Partial<SampleMarketOptions> = {}) =>
  loadSampleMarket(server.context, { today: TODAY, onProgress: () => undefined, ...options });
const loadAll = async (options?: Partial<SampleMarketOptions>) =>
  (await loadToday(options)).loadHistory();
const getSummary = () => getGuideSummary(server.context.db);

async function expectGeneratedHistory() {
  const { token } = await createTestUser(server.context);
  const guide = await openTestGuide(createApi(server.url, token));
  await syncGuide(guide);
  const history = await guide.getValueHistory(ACCORD.id);
  const market = createSampleMarket(TEST_CATALOG.styles);
  expect(history).toHaveLength(366);
  expect(history).toEqual(
    history.map(({ date }) => ({ date, figures: market.getFigures(0, date) })),
  );
}

it("publishes today's values for every style before it returns", async () => {
  await loadToday();
  expect(await getSummary()).toMatchObject({
    valueDate: TODAY,
    styleCount: 3,
    valuedStyleCount: 3,
  });
});

it('marks later uploads as samples too', async () => {
  await loadToday();
  await publishValues(server.context, [createValueRow(ACCORD.id, 0, 10_000)]);
  expect((await getSummary()).isSample).toBe(true);
});

it("refuses a database with an operator's values", async () => {
  await publishTestGuide(server.context);
  await expect(loadToday()).rejects.toThrow('holds real values');
});

it('picks up new styles', async () => {
  await loadToday({ styleFilter: (style: VehicleStyle) => style.make === 'Honda' });
  await loadToday();
  expect((await getSummary()).valuedStyleCount).toBe(3);
});

it('has nothing to do on a second run', async () => {
  await loadAll();
  const onProgress = vi.fn();
  await loadAll({ onProgress });
  expect(onProgress.mock.calls).toEqual([['Reading the catalog']]);
});

it('completes an interrupted history on a later day', async () => {
  function interruptThirdImport(message: string) {
    if (message.includes('(3 of')) throw new Error('interrupted');
  }
  await expect(loadAll({ today: '2026-02-20', onProgress: interruptThirdImport })).rejects.toThrow(
    'interrupted',
  );
  await loadAll();
  await expectGeneratedHistory();
});
