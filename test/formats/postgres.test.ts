import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { postAdminCodeRequest, postAdminSession } from '../admin/test-admin';
import { rollBackNewest } from '../imports/guide-database';
import { createTestDatabase } from '../support/test-database';
import { createFigures, publishValues } from '../support/test-guide';
import { startTestServer, type TestServer } from '../support/test-server';
import { createApi, openTestGuide, syncGuide } from '../sync/test-device';

const FIXTURE_PATH = path.join(import.meta.dirname, '../fixtures/formats/postgres-006.sql');

// The fixture was made with these values. Its session expires in 2999.
const AUTH_SECRET = 'the-secret-of-the-postgres-006-fixture';
const SESSION_TOKEN =
  'jCoxM0VRG26L7tivQw03fR5HYhNMktp2.wd+ac+VV+7RAnQrYSd1gXk3j0lFz/plu7i+y5CTIabM=';
const USER_ID = 'PxJEfm2TdvnPcvb7MjcEjAN8yk78qCAk';
const ADMIN_EMAIL = 'admin@laneworth.test';
const ITEM_ID = '00000000-0000-4000-8000-000000000001';
const MEDIA_ID = '00000000-0000-4000-8000-000000000002';
const PHOTO_BYTES = Buffer.from('ffd8ffe0ffd9', 'hex');
const ACCORD_HISTORY = [
  {
    date: '2025-01-05',
    figures: [14000, 13000, 12000, 11000, 12000, 11000, 10000, 9000, 10900, 9900, 9000],
  },
  {
    date: '2025-01-06',
    figures: [14250, 13250, 12250, 11250, 12250, 11250, 10250, 9250, 11150, 10150, 9250],
  },
];

let database: Awaited<ReturnType<typeof createTestDatabase>>;
let server: TestServer;

async function restoreFixture(databaseUrl: string) {
  const pool = new pg.Pool({ connectionString: databaseUrl });
  await pool.query(await readFile(FIXTURE_PATH, 'utf8')).finally(() => pool.end());
}

beforeAll(async () => {
  database = await createTestDatabase();
  await restoreFixture(database.url);
  // Starting the server migrates the database.
  server = await startTestServer({ DATABASE_URL: database.url, AUTH_SECRET });
});
afterAll(async () => {
  await server?.stop();
  await database.drop();
});

async function getJson(url: string) {
  const headers = { authorization: `Bearer ${SESSION_TOKEN}` };
  return (await server.app.inject({ url, headers })).json();
}

async function openSyncedGuide() {
  const guide = await openTestGuide(createApi(server.url, SESSION_TOKEN));
  await syncGuide(guide);
  return guide;
}

describe('a database at migration 006', () => {
  it('keeps a dealer signed in with their profile', async () => {
    expect((await getJson('/profile')).profile).toMatchObject({
      authUserId: USER_ID,
      fullName: 'Dana Ortiz',
      licenseNumber: 'P123456',
      status: 'approved',
    });
  });

  it('lets its administrator sign in', async () => {
    await postAdminCodeRequest(server, ADMIN_EMAIL);
    expect((await postAdminSession(server, ADMIN_EMAIL)).json().email).toBe(ADMIN_EMAIL);
  });

  it('syncs both published days', async () => {
    const guide = await openSyncedGuide();
    expect(await guide.getValueHistory('accord-lx')).toEqual(ACCORD_HISTORY);
  });

  it('syncs a style with its VIN pattern and adjustments', async () => {
    const guide = await openSyncedGuide();
    expect(await guide.findEntriesByVin('1HGCV1F19JA000001')).toMatchObject([
      {
        style: { id: 'accord-lx', baseMileage: 60_000 },
        mileageRule: { centsPerMileBelow: 8, centsPerMileAbove: 10, capPercent: 25 },
        options: [{ code: 'SUNROOF', amount: 400 }, { code: 'ALLOY' }],
        regionPercents: { CA: 2 },
      },
    ]);
  });

  it('accepts a third day after its two', async () => {
    const day = { date: '2025-01-07', figures: createFigures(10_400) };
    await publishValues(server.context, [{ styleId: 'accord-lx', ...day }]);
    onTestFinished(async () => {
      await rollBackNewest(server.context, 'values');
    });
    const guide = await openSyncedGuide();
    expect(await guide.getValueHistory('accord-lx')).toEqual([...ACCORD_HISTORY, day]);
  });

  it('lists its auction sale by make', async () => {
    expect((await getJson('/auction-sales?make=Honda')).sales).toMatchObject([
      { styleId: 'accord-lx', saleDate: '2025-01-04', conditionGrade: 3.5, price: 9000 },
    ]);
  });

  it('returns its Q-List item with the snapshot and media', async () => {
    const matrices = expect.arrayContaining([expect.objectContaining({ total: 10_000 })]);
    expect((await getJson('/qlist')).changes).toMatchObject([
      {
        item: { id: ITEM_ID, note: 'Needs tires', snapshots: [{ valuation: { matrices } }] },
        media: [{ id: MEDIA_ID, kind: 'photo' }],
      },
    ]);
  });

  it('does not report the revision of its Q-List item as lost', async () => {
    const [{ revision }] = (await getJson('/qlist')).changes;
    expect(await getJson(`/qlist?since=${revision}`)).toEqual({ changes: [], hasMore: false });
  });

  it('serves its photo from the directory layout of that release', async () => {
    const directory = path.join(
      server.context.settings.MEDIA_DIRECTORY,
      USER_ID,
      ITEM_ID,
      MEDIA_ID,
    );
    await mkdir(directory, { recursive: true });
    await writeFile(path.join(directory, 'original'), PHOTO_BYTES);
    const { urls } = await getJson(`/media/download-url?id=${MEDIA_ID}`);
    expect((await server.app.inject({ url: urls.original })).rawPayload).toEqual(PHOTO_BYTES);
  });
});
