import { describe, expect, it } from 'vitest';
import {
  ACCORD,
  ACCORD_VIN,
  createFigures,
  createStyle,
  createValueRow,
  F150_VIN,
  F150_XL,
  F150_XLT,
  getPastDate,
  publishCsv,
  publishTestGuide,
  publishValues,
} from '../support/test-guide';
import type { GuideEntry } from '@laneworth/core/valuation';
import { openSyncedGuide, registerSyncFixture } from './sync-fixture';
import { openTestGuide, syncGuide } from './test-device';

const NO_FIGURES = Array<null>(11).fill(null);

const fixture = registerSyncFixture();
const listIds = (entries: GuideEntry[]) => entries.map((entry) => entry.style.id);

it('has no status before the first sync', async () => {
  const guide = await openTestGuide(fixture.api);
  expect(await guide.getStatus()).toBeNull();
});

it('reports the published version', async () => {
  await publishTestGuide(fixture.context, { styles: [{ ...ACCORD, isProvisional: true }] });
  const guide = await openSyncedGuide(fixture.api);
  expect(await guide.getStatus()).toEqual({
    dataVersion: expect.any(String),
    valueDate: getPastDate(1),
    isSample: false,
    hasHistory: true,
    styleCount: 3,
    provisionalYears: [2018],
  });
});

it('lists a nameplate across its years', async () => {
  const coupe = createStyle({ id: 'coupe', year: 2012, series: 'EX', bodyStyle: '2D Coupe' });
  await publishTestGuide(fixture.context, { styles: [coupe] });
  const guide = await openSyncedGuide(fixture.api);
  expect(await guide.listNameplates()).toContainEqual({
    make: 'Honda',
    model: 'Accord',
    class: 'car',
    bodyStyle: '4D Sedan',
    years: [2012, 2018],
    styleCount: 2,
    series: [
      ['EX', [2012]],
      ['LX', [2018]],
    ],
    configurations: [
      ['2D Coupe', [2012]],
      ['FWD', [2012, 2018]],
      ['1.5L I4 Turbo', [2012, 2018]],
      ['4D Sedan', [2018]],
    ],
  });
});

it('lists models with their range of wholesale Average', async () => {
  const guide = await openSyncedGuide(fixture.api);
  expect(await guide.listModels(2015, 'Ford')).toEqual([
    {
      model: 'F-150',
      classes: ['truck'],
      bodyStyle: 'SuperCrew',
      styleCount: 2,
      valueRange: { low: 15_000, high: 18_000 },
    },
  ]);
});

it('gets entries in the order asked, without unknown ids', async () => {
  const guide = await openSyncedGuide(fixture.api);
  const entries = await guide.getEntries([ACCORD.id, 'edsel', F150_XL.id]);
  expect(listIds(entries)).toEqual([ACCORD.id, F150_XL.id]);
});

it.each([
  ['every style of a pattern', F150_VIN, [F150_XL.id, F150_XLT.id]],
  ['a style from an unknown plant', '1HGCV1F1XJL000001', [ACCORD.id]],
  ['nothing for another manufacturer', '2HGCV1F1XJA000001', []],
  ['nothing for another body', '1HGCV2F1XJA000001', []],
])('finds by VIN %s', async (_, vin, expectedIds) => {
  const guide = await openSyncedGuide(fixture.api);
  expect(listIds(await guide.findEntriesByVin(vin))).toEqual(expectedIds);
});

it('has no figures and no date for a style that no file listed', async () => {
  await publishTestGuide(fixture.context, { styles: [createStyle({ id: 'ex', series: 'EX' })] });
  const guide = await openSyncedGuide(fixture.api);
  expect(await guide.listEntries(2018, 'Honda', 'Accord')).toMatchObject([
    { figures: createFigures(10_000) },
    { figures: NO_FIGURES, valueDate: null, mileageRule: null, options: [] },
  ]);
});

it('keeps the figures and the date of a style that a file left out', async () => {
  const guide = await openSyncedGuide(fixture.api);
  await publishValues(fixture.context, [createValueRow(ACCORD.id, 0, 10_000)]);
  await syncGuide(guide);
  expect(await guide.getEntries([ACCORD.id, F150_XL.id])).toMatchObject([
    { valueDate: getPastDate(0) },
    { valueDate: getPastDate(1), figures: createFigures(15_000) },
  ]);
});

it('shows a retired style only by id', async () => {
  const guide = await openSyncedGuide(fixture.api);
  const retiredAccord = { ...ACCORD, retired: true };
  await publishTestGuide(fixture.context, { styles: [retiredAccord] });
  await syncGuide(guide);
  expect(await guide.listNameplates()).toMatchObject([{ make: 'Ford' }]);
  expect(await guide.listModels(2018, 'Honda')).toEqual([]);
  expect(await guide.listEntries(2018, 'Honda', 'Accord')).toEqual([]);
  expect(await guide.findEntriesByVin(ACCORD_VIN)).toEqual([]);
  expect(await guide.getEntries([ACCORD.id])).toMatchObject([
    { isRetired: true, figures: createFigures(10_000) },
  ]);
});

it.each([
  ['vin-patterns', 'vin_pattern,style_ids,delete\n1HGCV1F1JA,,yes', []],
  [
    'options',
    'style_id,code,label,amount,included_standard,delete\naccord-lx,alloy,,,,yes',
    [{ options: [{ code: 'SUNROOF' }] }],
  ],
  [
    'mileage-rules',
    'style_id,cents_per_mile_below,cents_per_mile_above,cap_percent,delete\naccord-lx,,,,yes',
    [{ mileageRule: null }],
  ],
] as const)('loses deleted %s at the next sync', async (kind, csv, expectedEntries) => {
  const guide = await openSyncedGuide(fixture.api);
  await guide.findEntriesByVin(ACCORD_VIN);
  await publishCsv(fixture.context, kind, csv);
  await syncGuide(guide);
  expect(await guide.findEntriesByVin(ACCORD_VIN)).toMatchObject(expectedEntries);
});

it('reads a catalog of several parts, blocks and pages', async () => {
  const styles = Array.from({ length: 2500 }, (_, index) => createStyle({ id: `style-${index}` }));
  const values = [0, 1].flatMap((daysAgo) =>
    styles.map(({ id }, index) => createValueRow(id, daysAgo, 2000 + index * (daysAgo + 1))),
  );
  await publishTestGuide(fixture.context, { styles, values });
  const guide = await openSyncedGuide(fixture.api);
  const entries = await guide.getEntries(styles.map(({ id }) => id));
  expect(entries.map(({ figures }) => figures)).toEqual(
    styles.map((_, index) => createFigures(2000 + index)),
  );
  expect(await guide.getValueHistory('style-2499')).toMatchObject([
    { figures: createFigures(6998) },
    { figures: createFigures(4499) },
  ]);
});

describe('a value history', () => {
  it('has only published days, and carries a left-out style forward', async () => {
    await publishValues(fixture.context, [
      createValueRow(ACCORD.id, 9, 11_000),
      createValueRow(F150_XL.id, 5, 15_500),
    ]);
    const guide = await openSyncedGuide(fixture.api);
    expect(await guide.getValueHistory(ACCORD.id)).toEqual([
      { date: getPastDate(9), figures: createFigures(11_000) },
      { date: getPastDate(5), figures: createFigures(11_000) },
      { date: getPastDate(1), figures: createFigures(10_000) },
    ]);
  });

  it('has no value for an empty cell', async () => {
    await publishValues(fixture.context, [
      { styleId: ACCORD.id, date: getPastDate(0), figures: NO_FIGURES },
    ]);
    const guide = await openSyncedGuide(fixture.api);
    expect(await guide.getValueHistory(ACCORD.id)).toMatchObject([
      { figures: createFigures(10_000) },
      { figures: NO_FIGURES },
    ]);
  });
});
