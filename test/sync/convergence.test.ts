import { addCalendarDays } from '@laneworth/core/calendar';
import { getHistoryStartDate } from '@laneworth/core/sync';
import type { Guide } from '@laneworth/mobile/src/services/guide/guide-types';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { resetGuide, rollBackNewest } from '../imports/guide-database';
import {
  createFigures,
  createStyle,
  publishTestGuide,
  publishValues,
  type ValueRow,
} from '../support/test-guide';
import { registerSyncFixture } from './sync-fixture';
import { openTestGuide, syncGuide } from './test-device';

const NO_FIGURES = Array<null>(11).fill(null);
/** Few dates, so that days get corrected, over enough time that days expire. */
const DATES = [0, 1, 2, 200, 365, 366, 367, 368, 560, 800].map((offset) =>
  addCalendarDays('2022-01-10', offset),
);

const figuresArbitrary = fc
  .tuple(fc.integer({ min: 1000, max: 5_000_000 }), fc.subarray([...NO_FIGURES.keys()]))
  .map(([average, emptyIndexes]) =>
    createFigures(average).map((figure, index) => (emptyIndexes.includes(index) ? null : figure)),
  );

const fileArbitrary = fc.uniqueArray(
  fc.record({
    styleId: fc.constantFrom('a', 'b', 'c', 'd'),
    date: fc.constantFrom(...DATES),
    figures: figuresArbitrary,
  }),
  { minLength: 1, maxLength: 3, selector: (row) => row.styleId + row.date },
);

const stepArbitrary = fc.record({
  change: fc.oneof(
    { arbitrary: fileArbitrary, weight: 3 },
    { arbitrary: fc.constant('rollback'), weight: 1 },
  ),
  isFollowedBySync: fc.boolean(),
});

const fixture = registerSyncFixture();

/** The model: of a style's rows up to `date`, the latest date wins, then the latest file. */
function findRowInForce(files: ValueRow[][], styleId: string, date: string) {
  const rows = files.flat().filter((row) => row.styleId === styleId && row.date <= date);
  return rows.sort((left, right) => left.date.localeCompare(right.date)).at(-1);
}

async function expectDeviceToMatch(guide: Guide, files: ValueRow[][], styleIds: Set<string>) {
  const dates = DATES.filter((date) => files.flat().some((row) => row.date === date));
  const valueDate = dates.at(-1) ?? '';
  for (const styleId of styleIds) {
    const row = findRowInForce(files, styleId, valueDate);
    expect(await guide.getEntries([styleId])).toMatchObject([
      { valueDate: row?.date ?? null, figures: row?.figures ?? NO_FIGURES },
    ]);
    expect(await guide.getValueHistory(styleId)).toEqual(
      dates
        .filter((date) => date >= getHistoryStartDate(valueDate))
        .map((date) => ({
          date,
          figures: findRowInForce(files, styleId, date)?.figures ?? NO_FIGURES,
        })),
    );
  }
}

it('any run of publications, corrections, roll-backs and syncs leaves the device equal to the files', async () => {
  const { context, api } = fixture;
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 6, maxLength: 12 }),
    async (steps) => {
      await resetGuide(context);
      const guide = await openTestGuide(api);
      const files: ValueRow[][] = [];
      const styleIds = new Set<string>();

      for (const { change, isFollowedBySync } of steps) {
        if (change === 'rollback') {
          if (files.pop()) await rollBackNewest(context, 'values');
        } else {
          for (const { styleId } of change) {
            if (!styleIds.has(styleId))
              await publishTestGuide(context, { styles: [createStyle({ id: styleId })] });
            styleIds.add(styleId);
          }
          if (await publishValues(context, change)) files.push(change);
        }
        if (!isFollowedBySync) continue;
        await syncGuide(guide);
        await expectDeviceToMatch(guide, files, styleIds);
      }
    },
  );
  await fc.assert(property, { seed: 20_270_108, numRuns: 15 });
});
