import type { VinApi } from '@laneworth/mobile/src/ports/vin-api';
import { createHttpClient } from '@laneworth/mobile/src/services/api/http-client';
import { createHttpVinApi } from '@laneworth/mobile/src/services/api/vin-api';
import { parseSettings } from '@laneworth/server/settings';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ACCORD_VIN } from '../support/test-guide';
import { startTestServer, type TestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

let server: TestServer;
let api: VinApi;

async function createVinApi(status: 'approved' | 'pending') {
  const { token } = await createTestUser(server.context, status);
  return createHttpVinApi(createHttpClient({ baseUrl: server.url, getToken: () => token }));
}

beforeAll(async () => {
  server = await startTestServer({ AUTOCHECK_URL_TEMPLATE: 'https://reports.test/{VIN}?id={VIN}' });
  api = await createVinApi('approved');
});
afterAll(() => server.stop());

describe.each(['decodeVin', 'fetchHistoryReports'] as const)('%s', (method) => {
  it('refuses a pending user', async () => {
    const pendingApi = await createVinApi('pending');
    await expect(pendingApi[method](ACCORD_VIN)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it.each(['', '124379N600001', '1HGCV1F19JA00&a=1'])('refuses the VIN "%s"', async (vin) => {
    await expect(api[method](vin)).rejects.toMatchObject({ code: 'invalid_request' });
  });
});

describe('GET /vin/decode', () => {
  it.each([
    [
      'a light pickup',
      '1FTFW5L83RFB00417',
      { year: 2024, make: 'Ford', model: 'F-150', isCovered: true },
    ],
    ['the earlier 30-year cycle', '1G1FP87G5FL400417', { year: 1985, model: 'Camaro' }],
    ['lower case and spaces', '2hg fg1b89 bh500110', { year: 2011, model: 'Civic' }],
    ['a heavy truck as not covered', '1FUJGLDR29LAA0417', { isCovered: false }],
    [
      'a European VIN without a year',
      'WBAUD910X0P300417',
      { year: null, make: 'BMW', isCovered: true },
    ],
  ])('decodes %s', async (_, vin, expected) => {
    expect(await api.decodeVin(vin)).toMatchObject(expected);
  });
});

describe('GET /history-reports', () => {
  it("fills the VIN into the default template and into the operator's", async () => {
    expect(await api.fetchHistoryReports(ACCORD_VIN)).toEqual([
      {
        provider: 'carfax',
        url: `https://www.carfax.com/VehicleHistory/p/Report.cfx?vin=${ACCORD_VIN}`,
      },
      { provider: 'autocheck', url: `https://reports.test/${ACCORD_VIN}?id=${ACCORD_VIN}` },
    ]);
  });

  it.each(['http://reports.test/{VIN}', 'https://reports.test/', 'reports.test/{VIN}'])(
    'refuses to start with the template %s',
    (template) => {
      expect(() => parseSettings({ CARFAX_URL_TEMPLATE: template })).toThrow(
        'CARFAX_URL_TEMPLATE: must be an https:// URL that contains {VIN}',
      );
    },
  );
});
