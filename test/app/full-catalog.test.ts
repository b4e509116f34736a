import { loadCatalog } from '@laneworth/catalog';
import { filterNameplates, listNames, listYears } from '@laneworth/mobile/src/lib/lookup/path';
import { filterEntriesByText, sortEntries } from '@laneworth/mobile/src/lib/lookup/style-list';
import { searchCatalog } from '@laneworth/mobile/src/lib/search/search-catalog';
import { buildSearchIndex } from '@laneworth/mobile/src/lib/search/search-index';
import { importBuiltInStyles } from '@laneworth/server/services/imports/index';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { TEST_ACTOR } from '../support/test-guide';
import { startTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';
import { createApi, openTestGuide, syncGuide } from '../sync/test-device';

const catalog = loadCatalog();
let server;
let guide;
let searchIndex;

beforeAll(async () => {
  server = await startTestServer();
  await importBuiltInStyles(server.context, catalog, TEST_ACTOR);
  guide = await openTestGuide(createApi(server.url, (await createTestUser(server.context)).token));
  await syncGuide(guide);
  searchIndex = buildSearchIndex(await guide.listNameplates());
});
afterAll(() => server.stop());

describe('the drilldown', () => {
  const styleLists = [];

  beforeAll(async () => {
    const nameplates = await guide.listNameplates();
    for (const year of listYears(nameplates)) {
      for (const make of listNames(filterNameplates(nameplates, { year }), 'make')) {
        const models = await guide.listModels(year, make);
        if (models.length === 0) styleLists.push({ path: `${year} ${make}`, styleIds: [] });
        for (const { model } of models) {
          const entries = sortEntries(await guide.listEntries(year, make, model));
          styleLists.push({
            path: `${year} ${make} ${model}`,
            styleIds: entries.map(({ style }) => style.id),
          });
        }
      }
    }
  });

  it('reaches every style in the catalog', () => {
    const reachedIds = new Set(styleLists.flatMap(({ styleIds }) => styleIds));
    expect(catalog.styles.filter(({ id }) => !reachedIds.has(id))).toEqual([]);
    expect(reachedIds.size).toBeGreaterThan(40_000);
  });

  it('never leads to an empty list', () => {
    expect(styleLists.filter(({ styleIds }) => styleIds.length === 0)).toEqual([]);
  });
});

describe('search', () => {
  function formatResult({ target, listStyleNames = () => [] }) {
    return [target.year, target.make, target.model, ...listStyleNames()].filter(Boolean).join(' ');
  }

  it.each([
    ['19 f150 xlt', '2019 Ford F-150 XLT'],
    ['’19 F-150, XLT', '2019 Ford F-150 XLT'],
    ['f 150', 'Ford F-150'],
    ['chevy silverado 2500 2015', '2015 Chevrolet Silverado 2500HD'],
    ['accord exl', 'Honda Accord EX-L'],
    ['accord ex l', 'Honda Accord EX-L'],
    ['vw jetta 08', '2008 Volkswagen Jetta'],
    ['crv', 'Honda CR-V'],
    ['benz c300', 'Mercedes-Benz C-Class C300'],
    ['2500 ram', 'Ram 2500'],
    ['05 ram 2500', '2005 Dodge Ram 2500'],
    ['2018 dodge ram 1500', '2018 Ram 1500'],
    ['camery', 'Toyota Camry'],
    ['2016 hyundia elantra', '2016 Hyundai Elantra'],
    ['nisan altima', 'Nissan Altima'],
    ['rav 4', 'Toyota RAV4'],
    ['4 runner', 'Toyota 4Runner'],
    ['rx350', 'Lexus RX RX 350'],
    ['bmw 328i 2011', '2011 BMW 3 Series 328i'],
    ['town and country', 'Chrysler Town & Country'],
    ['mazda 3', 'Mazda Mazda3'],
    ['tesla model 3', 'Tesla Model 3'],
    ['audi 90', 'Audi 90'],
    ['saab 9-3', 'Saab 9-3'],
    ['cherokee', 'Jeep Cherokee'],
    ['silverado', 'Chevrolet Silverado 1500'],
    ['17 f250 powerstroke 4x4', '2017 Ford F-250 Super Duty 6.7L V8 Turbo Diesel 4WD'],
    ['2015 toyota', '2015 Toyota'],
    ['chev', 'Chevrolet'],
    ['1981', '1981'],
    ['2015 accord blue 80k', '2015 Honda Accord'],
    ['2015camry', '2015 Toyota Camry'],
  ])('ranks %j as %s', (query, expected) => {
    expect(formatResult(searchCatalog(searchIndex, query)[0])).toBe(expected);
  });

  it('says that a model was not sold in the typed year', () => {
    expect(searchCatalog(searchIndex, '2015 ford ranger')[0]).toMatchObject({
      missingYear: 2015,
      target: { model: 'Ranger', year: undefined },
    });
  });

  it.each(['', '   ', 'zzzzqq', '%', 'constructor'])('finds nothing for %j', (query) => {
    expect(searchCatalog(searchIndex, query)).toEqual([]);
  });

  it('ranks every model first for its own year, make and name', async () => {
    const misses = (await guide.listNameplates())
      .map(({ years, make, model }) => `${years.at(-1)} ${make} ${model}`)
      .filter((query) => searchCatalog(searchIndex, query).map(formatResult)[0] !== query);
    expect(misses).toEqual([]);
  });

  it('narrows the style list by the remaining words', async () => {
    const { year, make, model, query } = searchCatalog(searchIndex, '15 f150 xlt crew 4x4 5.0')[0]
      .target;
    const entries = filterEntriesByText(await guide.listEntries(year, make, model), query);
    expect(entries.map(({ style }) => style.id)).toEqual([
      '2015-ford-f-150-xlt-supercrew-4wd-5.0l-v8',
    ]);
  });
});
