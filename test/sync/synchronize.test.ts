import type { SyncProgress } from '@laneworth/mobile/src/services/guide/guide-types';
import { getCurrentManifest } from '@laneworth/server/services/sync/versions';
import { describe, expect, it, vi } from 'vitest';
import { rollBackNewest } from '../imports/guide-database';
import { openNodeSqlite } from '../support/node-adapters';
import { createValueRow, getPastDate, publishValues, TEST_GUIDE } from '../support/test-guide';
import { openSyncedGuide, readGuideContent, registerSyncFixture } from './sync-fixture';
import { openTestGuide, syncGuide } from './test-device';

const fixture = registerSyncFixture();

const publishFullDay = (daysAgo: number, wholesaleAverage: number) =>
  publishValues(
    fixture.context,
    TEST_GUIDE.styles.map(({ id }) => createValueRow(id, daysAgo, wholesaleAverage)),
  );

async function listFetchedKinds(runSync: () => Promise<void>) {
  const fetchPart = vi.spyOn(fixture.api, 'fetchPart');
  await runSync();
  const { parts } = await getCurrentManifest(fixture.context.db);
  return fetchPart.mock.calls.map(([hash]) => parts.find((part) => part.hash === hash)?.kind);
}

describe('a first sync', () => {
  it('switches before it fetches history', async () => {
    await publishFullDay(0, 10_100);
    const events = new Set<string>();
    await syncGuide(await openTestGuide(fixture.api), {
      onProgress: ({ stage }) => events.add(stage),
      onSwitch: ({ hasHistory }) => events.add(`hasHistory ${hasHistory}`),
    });
    expect([...events]).toEqual(['lookup', 'hasHistory false', 'history', 'hasHistory true']);
  });

  it('reports progress from no bytes to all of them', async () => {
    const fractions: number[] = [];
    const onProgress = ({ completedBytes, totalBytes }: SyncProgress) =>
      fractions.push(completedBytes / totalBytes);
    await syncGuide(await openTestGuide(fixture.api), { onProgress });
    expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
  });

  it('is readable after the app restarts', async () => {
    const connection = openNodeSqlite();
    const content = await readGuideContent(await openSyncedGuide(fixture.api, connection));
    expect(await readGuideContent(await openTestGuide(fixture.api, connection))).toEqual(content);
  });
});

describe('a later sync', () => {
  it("fetches only the day's changes", async () => {
    const guide = await openSyncedGuide(fixture.api);
    await publishFullDay(0, 10_100);
    expect(await listFetchedKinds(() => syncGuide(guide))).toEqual(['changes']);
  });

  it('fetches nothing for a roll-back', async () => {
    await publishFullDay(0, 10_100);
    const guide = await openSyncedGuide(fixture.api);
    await rollBackNewest(fixture.context, 'values');
    expect(await listFetchedKinds(() => syncGuide(guide))).toEqual([]);
  });

  it('does not switch when nothing was published', async () => {
    const onSwitch = vi.fn();
    await syncGuide(await openSyncedGuide(fixture.api), { onSwitch });
    expect(onSwitch).not.toHaveBeenCalled();
  });

  it('deletes days older than 12 months', async () => {
    await rollBackNewest(fixture.context, 'values');
    for (const daysAgo of [380, 370, 100]) await publishFullDay(daysAgo, 10_000 + daysAgo);
    const connection = openNodeSqlite();
    const guide = await openSyncedGuide(fixture.api, connection);
    await publishFullDay(0, 10_000);
    await syncGuide(guide);
    const storedDays = await connection.getAllAsync(
      'select date from part where date is not null',
      [],
    );
    expect(storedDays).toEqual([{ date: getPastDate(0) }]);
  });
});

describe('clear', () => {
  const COUNT_ROWS = `select count(*) as count from (
    select 1 from part union all select 1 from style union all select 1 from block
    union all select 1 from vin_group union all select 1 from document
    union all select 1 from value_page union all select 1 from guide_state)`;

  it('deletes everything', async () => {
    const connection = openNodeSqlite();
    const guide = await openSyncedGuide(fixture.api, connection);
    await guide.clear();
    expect(await guide.getStatus()).toBeNull();
    expect(await connection.getAllAsync(COUNT_ROWS, [])).toEqual([{ count: 0 }]);
  });

  it('stops a running sync from storing more', async () => {
    const connection = openNodeSqlite();
    const fetchPart: typeof fixture.api.fetchPart = (hash, signal) =>
      fixture.api.fetchPart(hash, signal).finally(() => guide.clear());
    const guide = await openTestGuide({ ...fixture.api, fetchPart }, connection);
    await expect(syncGuide(guide)).rejects.toThrow('aborted');
    expect(await connection.getAllAsync(COUNT_ROWS, [])).toEqual([{ count: 0 }]);
  });
});

describe('a part', () => {
  async function getSnapshotUrl() {
    const { parts } = await getCurrentManifest(fixture.context.db);
    return `/sync/parts/${parts.find((part) => part.kind === 'snapshot')?.hash}`;
  }
  const requestPart = (url: string) =>
    fixture.server.app.inject({
      url,
      headers: { ...fixture.user.headers, 'accept-encoding': 'gzip' },
    });

  it('is served compressed, and not for caching', async () => {
    const { headers } = await requestPart(await getSnapshotUrl());
    expect(headers).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': 'private, no-store',
    });
  });

  it.each([
    [6, 200],
    [8, 404],
  ])('superseded %i days ago answers %i', async (dayCount, expectedStatus) => {
    await publishFullDay(1, 20_000 + dayCount);
    const url = await getSnapshotUrl();
    await publishFullDay(0, 10_100);
    await fixture.context.pool.query(
      'update guide_version set superseded_at = superseded_at - make_interval(days => $1)',
      [dayCount],
    );
    await publishFullDay(0, 10_200);
    expect((await requestPart(url)).statusCode).toBe(expectedStatus);
  });
});
