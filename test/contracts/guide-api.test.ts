import type { ProfileStatus } from '@laneworth/core/accounts';
import { ConnectionError } from '@laneworth/mobile/src/lib/errors';
import type { GuideApi } from '@laneworth/mobile/src/ports/guide-api';
import { computeSha256 } from '@laneworth/server/services/sync/part-builder';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createMemoryGuideApi } from '../stand-ins/memory-guide-api';
import {
  ACCORD,
  ACCORD_VIN,
  createFigures,
  getPastDate,
  publishTestGuide,
} from '../support/test-guide';
import { startTestServer, type TestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';
import { createApi, openTestGuide, syncGuide } from '../sync/test-device';

const UNKNOWN_HASH = '0'.repeat(64);
const { signal } = new AbortController();

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  await publishTestGuide(server.context);
});
afterAll(() => server.stop());

async function createServerGuideApi(status: ProfileStatus) {
  const { token } = await createTestUser(server.context, status);
  return createApi(server.url, token);
}

describe.each([
  ['the server', createServerGuideApi],
  ['the in-memory stand-in', createMemoryGuideApi],
])('%s', (_, createGuideApi) => {
  let api: GuideApi;
  beforeAll(async () => {
    api = await createGuideApi('approved');
  });

  it.each([null, UNKNOWN_HASH, 'not a version'])('lists every part since %s', async (since) => {
    const { baseVersion, addedParts } = await api.fetchDelta(since, signal);
    expect(baseVersion).toBeNull();
    expect(new Set(addedParts.map((part) => part.kind))).toEqual(
      new Set(['listing-days', 'nameplates', 'regions', 'snapshot', 'styles', 'vin-patterns']),
    );
  });

  it('lists no part since the current version', async () => {
    const { dataVersion } = await api.fetchDelta(null, signal);
    expect(await api.fetchDelta(dataVersion, signal)).toMatchObject({
      dataVersion,
      addedParts: [],
      removedHashes: [],
    });
  });

  it('serves each part under the hash of its content', async () => {
    const hashes = (await api.fetchDelta(null, signal)).addedParts.map((part) => part.hash);
    const contents = await Promise.all(hashes.map((hash) => api.fetchPart(hash, signal)));
    expect(contents.map(computeSha256)).toEqual(hashes);
  });

  it('refuses an unknown part', async () => {
    await expect(api.fetchPart(UNKNOWN_HASH, signal)).rejects.toMatchObject({ code: 'not_found' });
  });

  it.each([
    ['pending', 'forbidden'],
    ['rejected', 'forbidden'],
    ['suspended', 'suspended'],
  ] as const)('refuses a %s user', async (status, code) => {
    const [part] = (await api.fetchDelta(null, signal)).addedParts;
    const refusedApi = await createGuideApi(status);
    await expect(refusedApi.fetchDelta(null, signal)).rejects.toMatchObject({ code });
    await expect(refusedApi.fetchPart(part?.hash ?? '', signal)).rejects.toMatchObject({ code });
  });

  it('rejects an aborted request', async () => {
    await expect(api.fetchDelta(null, AbortSignal.abort())).rejects.toThrow(ConnectionError);
  });

  it('gives a device the whole entry of a style', async () => {
    const guide = await openTestGuide(api);
    await syncGuide(guide);
    expect(await guide.findEntriesByVin(ACCORD_VIN)).toEqual([
      {
        style: ACCORD,
        isRetired: false,
        valueDate: getPastDate(1),
        figures: createFigures(10_000),
        mileageRule: { centsPerMileBelow: 8, centsPerMileAbove: 10, capPercent: 25 },
        options: [
          { code: 'SUNROOF', label: 'Sunroof', amount: 400, includedStandard: false },
          { code: 'ALLOY', label: 'Alloy wheels', amount: 150, includedStandard: true },
        ],
        regionPercents: { CA: 2 },
      },
    ]);
  });
});
