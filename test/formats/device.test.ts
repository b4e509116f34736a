import { readFileSync } from 'node:fs';
import { MEDIA_VARIANTS, mediaSchema, qListItemSchema } from '@laneworth/core/q-list';
import { getMatrix } from '@laneworth/core/valuation';
import { openAppServices } from '@laneworth/mobile/src/services/app-services';
import { createUserTables } from '@laneworth/mobile/src/services/q-list/storage/user-database';
import { createQueryClient } from '@laneworth/mobile/src/services/query-client';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createJpegBytes } from '../q-list/support/items';
import { createMemoryMedia } from '../q-list/support/memory-media';
import { createMemoryStorage } from '../stand-ins/memory-storage';
import { nodeCrypto, openNodeSqlite } from '../support/node-adapters';

// The fixtures are what the first release stores on a phone. Never regenerate them: a release that
// changes a format adds a directory of its own, and must still pass these tests.
const FIXTURE_DIRECTORY = new URL('../fixtures/formats/device-v1/', import.meta.url);

const USER_ID = 'user-1';
const ACCOUNT_KEY = 'laneworth.device.account';
const PREFERENCES_KEY = `laneworth.${USER_ID}.preferences`;
const HISTORY_KEY = `laneworth.${USER_ID}.history`;
const ACCORD_VIN = '1HGCV1F19JA000001';
const ACCORD_INPUTS = { mileage: 70_000, state: 'CA', optionCodes: ['SUNROOF'] };
const SYNCED_ITEM_ID = '6e2a03f6-b43f-4bc5-8ca2-915306b75c76';
const UNSENT_ITEM_ID = 'eb50efe5-8367-44ba-9345-07f951e2e966';
const DELETED_ITEM_ID = '375e94f8-34cf-400e-aee8-17072d8bc53d';
const PREFERENCES = {
  defaultState: 'CA',
  isWifiOnly: true,
  figureKey: { market: 'tradein', condition: 'clean' },
  recentMakes: ['Ford', 'Honda'],
  lastSyncAt: '2027-01-07T14:00:00.000Z',
};

function readFixture(fileName: string) {
  return readFileSync(new URL(fileName, FIXTURE_DIRECTORY), 'utf8');
}

async function restoreDatabase(fileName: string) {
  const connection = openNodeSqlite();
  await connection.execAsync(readFixture(fileName.replace(/\.db$/, '.sql')));
  return connection;
}

function restoreMedia() {
  const media = createMemoryMedia();
  for (const path of JSON.parse(readFixture('media-paths.json')))
    media.contents.set(path, createJpegBytes());
  return media;
}

/** @param editEntries Changes the parsed entries before they are stored. */
function restoreStorage(editEntries?: (entries) => void) {
  const entries = JSON.parse(readFixture('storage.json'));
  editEntries?.(entries);
  return createMemoryStorage(
    Object.fromEntries(Object.entries(entries).map(([key, value]) => [key, JSON.stringify(value)])),
  );
}

function throwError(error: unknown) {
  throw error;
}

/** Starts the app's services offline, on the fixtures. */
async function launchApp(storage = restoreStorage()) {
  const app = await openAppServices(
    {
      apiUrl: '',
      storage,
      secrets: createMemoryStorage({ 'laneworth.session-token': 'stored-token' }),
      openSqlite: restoreDatabase,
      media: restoreMedia(),
      crypto: nodeCrypto,
      network: { getConnectivity: async () => 'offline', addListener: () => undefined },
      crashReporter: { recordError: throwError },
    },
    createQueryClient(throwError),
  );
  const { services } = app.activeUser.getState();
  onTestFinished(() => services.close());
  return { ...app, ...services, tables: createUserTables(app.userDatabase, USER_ID) };
}

describe('guide database version 1', () => {
  it('has its status', async () => {
    const { guide } = await launchApp();
    expect(await guide.getStatus()).toMatchObject({
      valueDate: '2027-01-07',
      styleCount: 3,
      hasHistory: true,
      isSample: false,
    });
  });

  it('lists its nameplates', async () => {
    const { guide } = await launchApp();
    expect(await guide.listNameplates()).toMatchObject([
      { make: 'Ford', model: 'F-150', years: [2015] },
      { make: 'Honda', model: 'Accord', years: [2018] },
    ]);
  });

  it('lists the models of a make', async () => {
    const { guide } = await launchApp();
    expect(await guide.listModels(2015, 'Ford')).toMatchObject([
      { model: 'F-150', styleCount: 2, valueRange: { low: 14_975, high: 18_000 } },
    ]);
  });

  it('has the figures and adjustments of a style', async () => {
    const { guide } = await launchApp();
    const [entry] = await guide.getEntries(['accord-lx']);
    expect(entry).toMatchObject({
      style: { year: 2018, series: 'LX', engine: '1.5L I4 Turbo', baseMileage: 60_000 },
      figures: [14_050, 13_050, 12_050, 11_050, 12_050, 11_050, 10_050, 9050, 10_950, 9950, 9050],
      mileageRule: { centsPerMileBelow: 8, centsPerMileAbove: 10, capPercent: 25 },
      options: [
        { code: 'SUNROOF', amount: 400, includedStandard: false },
        { code: 'ALLOY', amount: 150, includedStandard: true },
      ],
      regionPercents: { CA: 2 },
    });
  });

  it('has the date on which each style was last listed', async () => {
    const { guide } = await launchApp();
    const entries = await guide.listEntries(2015, 'Ford', 'F-150');
    expect(entries.map(({ valueDate }) => valueDate)).toEqual(['2027-01-07', '2027-01-05']);
  });

  it('has the value history of a style', async () => {
    const { guide } = await launchApp();
    const history = await guide.getValueHistory('accord-lx');
    expect(history.map(({ date, figures }) => [date, figures[0]])).toEqual([
      ['2027-01-05', 14_000],
      ['2027-01-06', 14_100],
      ['2027-01-07', 14_050],
    ]);
  });

  it('matches a VIN', async () => {
    const { guide } = await launchApp();
    const entries = await guide.findEntriesByVin('1FTEW1EF4FFA00001');
    expect(entries.map(({ style }) => style.id)).toEqual(['f-150-xl', 'f-150-xlt']);
  });
});

describe('user database version 1', () => {
  it('lists the saved vehicles', async () => {
    const { qList } = await launchApp();
    const rows = await qList.listRows();
    expect(Object.fromEntries(rows.map((row) => [row.id, row]))).toMatchObject({
      [SYNCED_ITEM_ID]: { vin: ACCORD_VIN, total: 10_569, mediaCount: 1, backupState: 'complete' },
      [UNSENT_ITEM_ID]: { vin: null, total: 15_637, mediaCount: 1, backupState: 'waiting' },
    });
  });

  it('has the note and snapshots of an item, valid for the API', async () => {
    const { qList } = await launchApp();
    expect(qListItemSchema.parse(await qList.findItemByVin(ACCORD_VIN))).toMatchObject({
      note: "Lane 4, run 112\nRené's trade",
      snapshots: [{ inputs: ACCORD_INPUTS }, { inputs: { mileage: null, state: 'TX' } }],
    });
  });

  it('has the matrix of a snapshot', async () => {
    const { qList } = await launchApp();
    const [{ valuation, figureKey }] = (await qList.findItem(SYNCED_ITEM_ID)).item.snapshots;
    expect(getMatrix(valuation, figureKey).lines).toMatchObject([
      { label: 'Base value', amount: 10_950 },
      { label: 'Mileage', amount: -1000 },
      { label: 'Sunroof', amount: 400 },
      { label: 'Region', amount: 219 },
    ]);
  });

  it.each([
    ['photo', SYNCED_ITEM_ID],
    ['video', UNSENT_ITEM_ID],
  ])('finds the files of a %s', async (_, itemId) => {
    const { qList } = await launchApp();
    const [{ media }] = (await qList.findItem(itemId)).mediaRecords;
    for (const variant of MEDIA_VARIANTS)
      expect(await qList.findMediaUri(media, variant)).toContain(`${media.id}/${variant}`);
  });

  it('queues the unsent item', async () => {
    const { tables } = await launchApp();
    expect(await tables.items.listUnsent('', 10)).toMatchObject([{ item: { id: UNSENT_ITEM_ID } }]);
  });

  it('queues the unsent video, valid for the API', async () => {
    const { tables } = await launchApp();
    const [{ media, uploadState }] = await tables.media.listByItems([UNSENT_ITEM_ID]);
    expect(uploadState).toBe('local');
    expect(mediaSchema.parse(media)).toMatchObject({ kind: 'video', durationSec: 10 });
  });

  it('does not queue the uploaded photo again', async () => {
    const { tables } = await launchApp();
    expect(await tables.media.requeueUnconfirmed()).toEqual([]);
  });

  it('queues the unsent deletion', async () => {
    const { tables } = await launchApp();
    expect(await tables.deletions.listDeletions()).toEqual([{ id: DELETED_ITEM_ID, kind: 'item' }]);
  });

  it('has the sync cursor', async () => {
    const { tables } = await launchApp();
    expect(await tables.cursor.getRevision()).toBe(1_799_414_351_809_001);
  });
});

describe('stored state version 1', () => {
  it('keeps the user signed in', async () => {
    const { session } = await launchApp();
    expect(session.getToken()).toBe('stored-token');
    expect(session.store.getState().account).toMatchObject({
      user: { id: USER_ID, email: 'dana@dealer.test' },
      profile: { fullName: 'Dana Ortiz', dealershipName: 'Prairie Motors', status: 'approved' },
    });
  });

  it('has the settings', async () => {
    const { preferences } = await launchApp();
    expect(preferences.getState()).toMatchObject(PREFERENCES);
  });

  it('has the History', async () => {
    const { history } = await launchApp();
    expect(history.getState().lookups).toMatchObject([
      { styleId: 'f-150-xl', vin: null, mileage: null, createdAt: '2027-01-07T15:30:00.000Z' },
      { styleId: 'accord-lx', vin: ACCORD_VIN, ...ACCORD_INPUTS },
    ]);
  });
});

describe('corrupt stored state', () => {
  it('resets only the invalid setting', async () => {
    const storage = restoreStorage((entries) => {
      entries[PREFERENCES_KEY].state.defaultState = 'ZZ';
    });
    const { preferences } = await launchApp(storage);
    expect(preferences.getState()).toMatchObject({ ...PREFERENCES, defaultState: null });
  });

  it('drops only the invalid History entry', async () => {
    const storage = restoreStorage((entries) => {
      entries[HISTORY_KEY].state.lookups[0].mileage = -1;
    });
    const { history } = await launchApp(storage);
    expect(history.getState().lookups).toMatchObject([{ styleId: 'accord-lx' }]);
  });

  it('keeps the account when signOutReason is invalid', async () => {
    const storage = restoreStorage((entries) => {
      entries[ACCOUNT_KEY].state.signOutReason = 42;
    });
    const { session } = await launchApp(storage);
    expect(session.store.getState()).toMatchObject({
      account: { user: { id: USER_ID } },
      signOutReason: null,
    });
  });

  it('resets only the store whose JSON is truncated', async () => {
    const storage = restoreStorage();
    await storage.setItem(HISTORY_KEY, '{"state":{"lookups":[');
    const { history, preferences } = await launchApp(storage);
    expect(history.getState().lookups).toEqual([]);
    expect(preferences.getState()).toMatchObject(PREFERENCES);
  });
});
