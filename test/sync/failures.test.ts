import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { ConnectionError } from '@laneworth/mobile/src/lib/errors';
import type { GuideApi } from '@laneworth/mobile/src/ports/guide-api';
import type { SqliteConnection } from '@laneworth/mobile/src/ports/sqlite';
import type { Guide } from '@laneworth/mobile/src/services/guide/guide-types';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { backUpGuide, rollBackNewest } from '../imports/guide-database';
import { openNodeSqlite } from '../support/node-adapters';
import {
  ACCORD,
  createFigures,
  createStyle,
  createValueRow,
  F150_XL,
  getPastDate,
  publishTestGuide,
  publishValues,
} from '../support/test-guide';
import { startTestServer } from '../support/test-server';
import { setProfileStatus } from '../support/test-users';
import { openSyncedGuide, readGuideContent, registerSyncFixture } from './sync-fixture';
import { createApi, openTestGuide, syncGuide } from './test-device';

const fixture = registerSyncFixture();

let connection: SqliteConnection;
let guide: Guide;
let oldContent: Awaited<ReturnType<typeof readGuideContent>>;
beforeEach(async () => {
  connection = openNodeSqlite();
  guide = await openSyncedGuide(fixture.api, connection);
  oldContent = await readGuideContent(guide);
});

/** Changes the catalog, the rules and the values, so that a mix of two versions would show. */
const publishUpdate = () =>
  publishTestGuide(fixture.context, {
    styles: Array.from({ length: 200 }, (_, index) =>
      createStyle({ id: `civic-${index}`, model: 'Civic' }),
    ),
    options: [
      { styleId: F150_XL.id, code: 'tow', label: 'Tow', amount: 300, includedStandard: false },
    ],
    values: [createValueRow(ACCORD.id, 0, 10_500)],
  });

const readServerContent = async () => readGuideContent(await openSyncedGuide(fixture.api));
const readStoredContent = async () =>
  readGuideContent(await openTestGuide(fixture.api, connection));
const syncWith = async (api: Partial<GuideApi>, sqlite = connection) =>
  syncGuide(await openTestGuide({ ...fixture.api, ...api }, sqlite));

async function expectOldContentThenRecovery() {
  expect(await readStoredContent()).toEqual(oldContent);
  await syncWith({});
  expect(await readStoredContent()).toEqual(await readServerContent());
}

/** An API client whose requests reach `listener` on a loopback port, and not the server. */
async function createInterceptedApi(listener: RequestListener) {
  const interceptor = createServer(listener).listen(0, '127.0.0.1');
  onTestFinished(() => interceptor.close().closeAllConnections());
  await once(interceptor, 'listening');
  const { port } = interceptor.address() as AddressInfo;
  return createApi(`http://127.0.0.1:${port}`, fixture.user.token, 300);
}

/** Every statement after the first `statementLimit` fails, `rollback` included. */
function limitStatements(statementLimit: number): SqliteConnection {
  let statementCount = 0;
  async function runStatement<Result>(run: () => Promise<Result>) {
    if (++statementCount > statementLimit) throw new Error('killed');
    return run();
  }
  return {
    execAsync: (sql) => runStatement(() => connection.execAsync(sql)),
    runAsync: (sql, values) => runStatement(() => connection.runAsync(sql, values)),
    getAllAsync: (sql, values) => runStatement(() => connection.getAllAsync(sql, values)),
  };
}

/** Kills a sync one statement later each time, and returns what each restart showed. */
async function killSyncsUntilOneCompletes() {
  const contents = [];
  for (let statementLimit = 0; ; statementLimit++) {
    try {
      await syncWith({}, limitStatements(statementLimit));
      return [...contents, await readStoredContent()];
    } catch (error) {
      expect(error).toHaveProperty('message', 'killed');
    }
    // SQLite itself rolls back an unfinished transaction when the file is next opened.
    await connection.execAsync('rollback').catch(() => undefined);
    contents.push(await readStoredContent());
  }
}

describe('an app that is killed', () => {
  it('during an update shows wholly old or wholly new data', async () => {
    await publishUpdate();
    const newContent = await readServerContent();
    const contents = await killSyncsUntilOneCompletes();
    for (const content of contents) expect([oldContent, newContent]).toContainEqual(content);
    expect(contents.at(-1)).toEqual(newContent);
  });

  it('during a first sync shows no entries or all of them', async () => {
    await publishUpdate();
    const newContent = await readServerContent();
    await guide.clear();
    const contents = await killSyncsUntilOneCompletes();
    for (const { entries } of contents) expect([[], newContent.entries]).toContainEqual(entries);
    expect(contents.at(-1)).toEqual(newContent);
  });
});

describe('the old data stays, and a retry succeeds, after', () => {
  beforeEach(publishUpdate);

  const startPart: RequestListener = (_, response) =>
    response.writeHead(200, { 'content-length': 500 }).write('{');
  const dropConnection: RequestListener = (request, response) => {
    startPart(request, response);
    response.socket?.end();
  };
  const servePortal =
    (status: number): RequestListener =>
    (_, response) =>
      response.writeHead(status).end('<h1>Lot Wi-Fi</h1>');

  it.each([
    ['a dropped connection', 'fetchPart', dropConnection],
    ['a stalled request', 'fetchDelta', () => undefined],
    ['a stalled download', 'fetchPart', startPart],
    ["a portal's 403", 'fetchDelta', servePortal(403)],
    ["a portal's 403 for a part", 'fetchPart', servePortal(403)],
    ["a portal's page", 'fetchDelta', servePortal(200)],
    ["a portal's page for a part", 'fetchPart', servePortal(200)],
  ] as const)('%s', async (_, method, listener) => {
    const api = await createInterceptedApi(listener);
    await expect(syncWith({ [method]: api[method] })).rejects.toThrow(ConnectionError);
    await expectOldContentThenRecovery();
  });

  it('a corrupt part', async () => {
    const fetchPart: GuideApi['fetchPart'] = async (hash, signal) =>
      (await fixture.api.fetchPart(hash, signal)).fill(0xff, -1);
    await expect(syncWith({ fetchPart })).rejects.toThrow('does not match its hash');
    await expectOldContentThenRecovery();
  });

  it('a full disk', async () => {
    // SQLite raises this limit to the current size.
    await connection.execAsync('pragma max_page_count = 1');
    await expect(syncGuide(guide)).rejects.toThrow('disk is full');
    await connection.execAsync('pragma max_page_count = 100000');
    await expectOldContentThenRecovery();
  });

  it('a suspension between two requests, once it is lifted', async () => {
    const fetchDelta: GuideApi['fetchDelta'] = (since, signal) =>
      fixture.api
        .fetchDelta(since, signal)
        .finally(() => setProfileStatus(fixture.context, fixture.user.id, 'suspended'));
    await expect(syncWith({ fetchDelta })).rejects.toMatchObject({ code: 'suspended' });
    await setProfileStatus(fixture.context, fixture.user.id, 'approved');
    await expectOldContentThenRecovery();
  });
});

it('a retry fetches only the part that failed', async () => {
  await publishUpdate();
  const fetchPart = vi.fn(fixture.api.fetchPart).mockRejectedValueOnce(new ConnectionError());
  await expect(syncWith({ fetchPart })).rejects.toThrow(ConnectionError);
  await syncWith({ fetchPart: fetchPart.mockClear() });
  expect(fetchPart).toHaveBeenCalledOnce();
});

it('a publication during a sync leaves the device with the version that it asked for', async () => {
  await publishUpdate();
  const expectedContent = await readServerContent();
  const fetchDelta: GuideApi['fetchDelta'] = (since, signal) =>
    fixture.api
      .fetchDelta(since, signal)
      .finally(() => publishValues(fixture.context, [createValueRow(ACCORD.id, 0, 9000)]));
  await syncWith({ fetchDelta });
  expect(await readStoredContent()).toEqual(expectedContent);
});

it('a publication whose database session is killed changes nothing', async () => {
  const { pool } = fixture.context;
  // The audit event is written last, so this lock stops the publication just before its commit.
  const blocker = await pool.connect();
  onTestFinished(() => blocker.release(true));
  await blocker.query('begin; lock table audit_event');
  const publication = publishValues(fixture.context, [createValueRow(ACCORD.id, 0, 10_500)]);
  const killBlockedSession = async () => {
    const { rowCount } = await pool.query(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'insert into "audit_event"%' and wait_event_type = 'Lock'`);
    return rowCount;
  };
  await Promise.all([
    expect(publication).rejects.toThrow(),
    vi.waitUntil(killBlockedSession, { timeout: 60_000 }),
  ]);
  expect(await readServerContent()).toEqual(oldContent);
});

it('a roll-back returns a synced device to the old data', async () => {
  await publishValues(fixture.context, [createValueRow(ACCORD.id, 0, 10_500)]);
  await syncGuide(guide);
  await rollBackNewest(fixture.context, 'values');
  await syncGuide(guide);
  expect(await readGuideContent(guide)).toEqual(oldContent);
});

it('a server restored from a backup returns a synced device to the old data', async () => {
  const restoreBackup = await backUpGuide(fixture.context);
  await publishUpdate();
  await syncGuide(guide);
  await restoreBackup();
  const restartedServer = await startTestServer({
    DATABASE_URL: fixture.context.settings.DATABASE_URL,
  });
  onTestFinished(restartedServer.stop);
  await syncWith(createApi(restartedServer.url, fixture.user.token));
  expect(await readStoredContent()).toEqual(oldContent);
});

it('a device that was away for 14 months switches once, to the last 12 months', async () => {
  const publishDays = (...ages: number[]) =>
    publishValues(
      fixture.context,
      ages.map((daysAgo) => createValueRow(ACCORD.id, daysAgo, 10_000 + daysAgo)),
    );
  await rollBackNewest(fixture.context, 'values');
  await publishDays(440, 425);
  await syncGuide(guide);
  await publishDays(400, 300, 0);
  const onSwitch = vi.fn();
  await syncGuide(guide, { onSwitch });
  expect(onSwitch).toHaveBeenCalledOnce();
  expect(await guide.getValueHistory(ACCORD.id)).toEqual([
    { date: getPastDate(300), figures: createFigures(10_300) },
    { date: getPastDate(0), figures: createFigures(10_000) },
  ]);
});
