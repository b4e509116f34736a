import { importPreviewSchema } from '@laneworth/core/imports';
import { connectDatabase } from '@laneworth/server/db/connection';
import { getGuideSummary } from '@laneworth/server/services/guide/guide-summary';
import {
  discardStagedImport,
  listPublications,
  publishImport,
  rollBackPublication,
} from '@laneworth/server/services/imports/index';
import { getCurrentVersion } from '@laneworth/server/services/sync/versions';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import {
  ACCORD,
  createValueRow,
  F150_XL,
  F150_XLT,
  formatValueCsv,
  getPastDate,
  publishCsv,
  publishTestGuide,
  publishValues,
  TEST_ACTOR,
  TEST_GUIDE,
  type ValueRow,
} from '../support/test-guide';
import {
  createGuideDatabase,
  exportCsv,
  type GuideDatabase,
  resetGuide,
  rollBackNewest,
  stageCsv,
} from './guide-database';

let database: GuideDatabase;
beforeAll(async () => {
  database = await createGuideDatabase();
});
afterAll(() => database.close());
beforeEach(async () => {
  await resetGuide(database);
  await publishTestGuide(database);
});

async function waitForBlockedQueries(expectedCount: number) {
  const query =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  await expect
    .poll(async () => (await database.pool.query(query)).rowCount, { timeout: 20_000 })
    .toBe(expectedCount);
}

const createFullDay = (accordAverage: number) => [
  createValueRow(ACCORD.id, 0, accordAverage),
  createValueRow(F150_XL.id, 0, 15_000),
  createValueRow(F150_XLT.id, 0, 18_000),
];
const stageValues = (rows: readonly ValueRow[]) =>
  stageCsv(database, 'values', formatValueCsv(rows));
const publishStaged = (id: number, isConfirmed = false) =>
  publishImport(database.db, id, { actor: TEST_ACTOR, isConfirmed });
const runQuery = async (text: string) => (await database.pool.query(text)).rows;

describe('a preview', () => {
  it('counts changed and unchanged rows', async () => {
    const preview = importPreviewSchema.parse(await stageValues(createFullDay(10_450)));
    expect(preview).toMatchObject({
      rowCount: 3,
      changedCount: 1,
      unchangedCount: 2,
      confirmations: [],
    });
  });

  it("names each mover's largest move", async () => {
    const preview = await stageValues(createFullDay(10_450));
    expect(preview.values?.movers).toEqual([
      {
        styleId: ACCORD.id,
        name: '2018 Honda Accord LX 4D Sedan FWD 1.5L I4 Turbo',
        date: getPastDate(0),
        figure: { market: 'wholesale', condition: 'rough' },
        oldAmount: 9000,
        newAmount: 9450,
        percent: 5,
      },
    ]);
  });

  it('publishes nothing', async () => {
    const version = await getCurrentVersion(database.db);
    await stageValues(createFullDay(10_450));
    expect(await getCurrentVersion(database.db)).toBe(version);
  });

  it.each([
    [11_350, []],
    [11_351, ['large_moves']],
    [8649, ['large_moves']],
  ])('asks to confirm only moves over 15%% (to %i)', async (average, expectedCodes) => {
    const { confirmations } = await stageValues(createFullDay(average));
    expect(confirmations.map(({ code }) => code)).toEqual(expectedCodes);
  });

  it('asks to confirm styles left out since the last file', async () => {
    const { confirmations } = await stageValues(createFullDay(10_000).slice(0, 2));
    expect(confirmations).toMatchObject([
      { code: 'styles_left_out', styleCount: 1, examples: [{ styleId: F150_XLT.id }] },
    ]);
  });

  it('counts no style as left out of a correction', async () => {
    const preview = await stageValues([createValueRow(ACCORD.id, 1, 10_100)]);
    expect(preview).toMatchObject({ confirmations: [], values: { correctedDayCount: 1 } });
  });

  it('asks to confirm values for styles with no mileage rule', async () => {
    await rollBackNewest(database, 'mileage-rules');
    const { confirmations } = await stageValues(createFullDay(10_000));
    expect(confirmations).toMatchObject([{ code: 'no_mileage_rule', styleCount: 3 }]);
  });
});

describe('a file with an unknown style', () => {
  const rows = [...createFullDay(10_000), createValueRow('edsel', 0, 5000)];

  it('is refused by line and column', async () => {
    await expect(stageValues(rows)).rejects.toMatchObject({
      code: 'invalid_file',
      problems: [{ line: 5, column: 'style_id', cause: '"edsel" is not a style in the catalog.' }],
    });
  });

  it('leaves nothing staged', async () => {
    await expect(stageValues(rows)).rejects.toThrow();
    expect(await runQuery("select from pg_tables where tablename like 'staged_rows%'")).toEqual([]);
  });
});

describe('publishing', () => {
  it('works from another connection pool than the one that staged the file', async () => {
    const { id } = await stageValues(createFullDay(10_450));
    const { db, pool } = connectDatabase(database.url);
    onTestFinished(() => pool.end());
    await publishImport(db, id, { actor: TEST_ACTOR, isConfirmed: false });
    expect((await getGuideSummary(database.db)).valueDate).toBe(getPastDate(0));
  });

  it('is refused until the preview is confirmed', async () => {
    const { id } = await stageValues(createFullDay(20_000));
    await expect(publishStaged(id)).rejects.toThrow('needs confirming');
    expect(await publishStaged(id, true)).toMatchObject({ kind: 'values', canRollBack: true });
  });

  it('is refused if the data changed since the preview', async () => {
    const { id } = await stageValues(createFullDay(10_450));
    await rollBackNewest(database, 'values');
    await expect(publishStaged(id)).rejects.toThrow('has changed since this preview');
  });

  it('is refused if a restart of PostgreSQL emptied the staged rows', async () => {
    const { id } = await stageValues(createFullDay(10_450));
    await runQuery(`truncate staged_rows_${id}`);
    await expect(publishStaged(id)).rejects.toThrow('Load the file again');
  });

  it('changes nothing for the same file twice', async () => {
    expect(await publishValues(database, TEST_GUIDE.values)).toBeNull();
  });

  it('advances the date even if no figure moved', async () => {
    await publishValues(database, createFullDay(10_000));
    expect((await getGuideSummary(database.db)).valueDate).toBe(getPastDate(0));
  });

  it('accepts one of two files published at once', async () => {
    const previews = [
      await stageValues(createFullDay(10_100)),
      await stageValues(createFullDay(10_200)),
    ];
    const results = await Promise.allSettled(previews.map(({ id }) => publishStaged(id)));
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('finishes if another administrator discards the preview meanwhile', async () => {
    const { db } = database;
    const { id } = await stageCsv(database, 'values', formatValueCsv(createFullDay(10_100)));
    const requests = await db.transaction().execute(async (transaction) => {
      await sql`lock table publication`.execute(transaction);
      const publishing = publishImport(db, id, { actor: TEST_ACTOR, isConfirmed: true });
      await waitForBlockedQueries(1);
      const discarding = discardStagedImport(db, id);
      await waitForBlockedQueries(2);
      return [publishing, discarding];
    });
    const [publication] = await Promise.all(requests);
    expect(publication).toMatchObject({ rowCount: 3 });
  });

  it('records an audit event', async () => {
    await publishValues(database, createFullDay(10_450));
    const [event] = await runQuery('select * from audit_event order by id desc');
    expect(event).toMatchObject({
      actor: TEST_ACTOR,
      action: 'values.publish',
      summary: expect.stringContaining('3 rows, 1 changed'),
    });
  });
});

describe('a roll-back', () => {
  it('restores the earlier data version', async () => {
    const version = await getCurrentVersion(database.db);
    await publishValues(database, [createValueRow(ACCORD.id, 5, 9000), ...createFullDay(10_450)]);
    await rollBackNewest(database, 'values');
    expect(await getCurrentVersion(database.db)).toBe(version);
  });

  it('is refused for a publication that a newer one follows', async () => {
    const [older] = await listPublications(database.db);
    await publishValues(database, createFullDay(10_450));
    await expect(rollBackPublication(database.db, older?.id ?? 0, TEST_ACTOR)).rejects.toThrow(
      'Only the newest',
    );
  });

  it('undoes one publication when two administrators ask at once', async () => {
    const publication = await publishValues(database, createFullDay(10_450));
    await Promise.allSettled(
      ['a', 'b'].map((actor) => rollBackPublication(database.db, publication?.id ?? 0, actor)),
    );
    expect((await getGuideSummary(database.db)).valueDate).toBe(getPastDate(1));
  });

  it('is not offered after 90 days', async () => {
    await runQuery("update publication set published_at = now() - interval '91 days'");
    expect(await listPublications(database.db, { canRollBack: true })).toEqual([]);
  });
});

describe('the value export', () => {
  beforeEach(() => publishValues(database, [createValueRow(ACCORD.id, 0, 10_450)]));

  it('dates each style by the file that last listed it', async () => {
    const expectedRows = [...TEST_GUIDE.values.slice(1), createValueRow(ACCORD.id, 0, 10_450)];
    expect(await exportCsv(database, 'values')).toBe(formatValueCsv(expectedRows));
  });

  it('loads again unchanged', async () => {
    expect(await publishCsv(database, 'values', await exportCsv(database, 'values'))).toBeNull();
  });
});

it('summarizes valued styles by year and class', async () => {
  await publishValues(database, [
    { styleId: F150_XL.id, date: getPastDate(1), figures: Array(11).fill(null) },
  ]);
  expect(await getGuideSummary(database.db)).toMatchObject({
    isSample: false,
    styleCount: 3,
    valuedStyleCount: 2,
    coverage: [
      { year: 2015, class: 'truck', styleCount: 2, valuedStyleCount: 1 },
      { year: 2018, class: 'car', styleCount: 1, valuedStyleCount: 1 },
    ],
  });
});
