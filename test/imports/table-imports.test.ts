import { IMPORT_KINDS, type ImportKind } from '@laneworth/core/imports';
import { MAX_OPTIONS_PER_STYLE } from '@laneworth/core/valuation';
import {
  importBuiltInCatalog,
  listDataColumnNames,
} from '@laneworth/server/services/imports/index';
import { getCurrentVersion } from '@laneworth/server/services/sync/versions';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  ACCORD,
  createStyle,
  F150_XL,
  publishCsv,
  publishTestGuide,
  TEST_ACTOR,
  TEST_CATALOG,
} from '../support/test-guide';
import {
  createGuideDatabase,
  exportCsv,
  exportRows,
  type GuideDatabase,
  resetGuide,
  rollBackNewest,
  stageCsv,
} from './guide-database';

const STYLE_HEADER = 'style_id,year,make,model,series,body_style,drive,engine,class';
const ACCORD_ROW = 'accord-lx,2018,Honda,Accord,LX,4D Sedan,FWD,1.5L I4 Turbo,car';
const SALE_ROW = 's1,dal,Dallas \\ Fort Worth,2025-01-05,accord-lx,,70000,3.5,9000,';

let database: GuideDatabase;
beforeAll(async () => {
  database = await createGuideDatabase();
});
afterAll(() => database.close());
beforeEach(() => resetGuide(database));

const formatCsv = (kind: ImportKind, ...rows: string[]) =>
  [`${listDataColumnNames(kind)},delete`, ...rows].join('\n');
const publishRows = (kind: ImportKind, ...rows: string[]) =>
  publishCsv(database, kind, formatCsv(kind, ...rows));
const setAccordCell = (column: string, cell: string) =>
  publishCsv(database, 'styles', `${STYLE_HEADER},${column}\n${ACCORD_ROW},${cell}`);
const getStyle = (id: string) =>
  database.db.selectFrom('vehicleStyle').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

describe("an operator's import", () => {
  const OPTION_EDITS = [
    'accord-lx,SUNROOF,Sunroof,500,no,',
    'accord-lx,alloy,,,,yes',
    'accord-lx,absent,,,,yes',
    'f-150-xl,MANUAL,w/o automatic,-700,no,',
  ];
  beforeEach(() => publishTestGuide(database, TEST_CATALOG));

  it('previews each outcome', async () => {
    const preview = await stageCsv(database, 'options', formatCsv('options', ...OPTION_EDITS));
    expect(preview).toMatchObject({
      rowCount: 4,
      addedCount: 1,
      changedCount: 1,
      removedCount: 1,
      unchangedCount: 1,
    });
  });

  it('names the columns that it ignores', async () => {
    const preview = await stageCsv(database, 'styles', `${STYLE_HEADER},retird\n${ACCORD_ROW},yes`);
    expect(preview.ignoredColumns).toEqual(['retird']);
  });

  it('adds, changes and deletes rows', async () => {
    await publishRows('options', ...OPTION_EDITS);
    expect(await exportRows(database, 'options')).toEqual([OPTION_EDITS[3], OPTION_EDITS[0]]);
  });

  it('is undone by a roll-back', async () => {
    const version = await getCurrentVersion(database.db);
    await publishRows('options', ...OPTION_EDITS);
    await rollBackNewest(database, 'options');
    expect(await getCurrentVersion(database.db)).toBe(version);
  });

  it('is undone one publication at a time', async () => {
    await publishRows('auction-sales', SALE_ROW);
    await publishRows('auction-sales', SALE_ROW.replace('9000', '9500'));
    await rollBackNewest(database, 'auction-sales');
    expect(await exportRows(database, 'auction-sales')).toEqual([SALE_ROW]);
    await rollBackNewest(database, 'auction-sales');
    expect(await exportRows(database, 'auction-sales')).toEqual([]);
  });

  it('is refused for a repeated key', async () => {
    await expect(publishRows('state-adjustments', 'NY,car,1,', 'New York,car,2,')).rejects.toThrow(
      'Line 3, column state: The row repeats the state and class of line 2.',
    );
  });

  it('is refused for an unknown style in a pattern', async () => {
    await expect(publishRows('vin-patterns', '1HGCV1F2JA,accord-lx edsel,')).rejects.toThrow(
      'Line 2, column style_ids: "edsel" is not a style in the catalog.',
    );
  });

  it('keeps the values of optional columns that the file lacks', async () => {
    await setAccordCell('msrp', '24000');
    expect(await getStyle(ACCORD.id)).toMatchObject({ msrp: 24_000, baseMileage: 60_000 });
  });

  it('clears a value for an empty cell', async () => {
    await setAccordCell('base_mileage', '');
    expect((await getStyle(ACCORD.id)).baseMileage).toBeNull();
  });

  it("cannot reuse a retired style's id", async () => {
    await setAccordCell('retired', 'yes');
    const csv = `${STYLE_HEADER}\n${ACCORD_ROW.replace('Accord', 'Civic')}`;
    await expect(publishCsv(database, 'styles', csv)).rejects.toThrow(
      'belongs to the 2018 Honda Accord',
    );
  });

  it("may correct the punctuation of a style's name", async () => {
    await publishTestGuide(database, { styles: [{ ...F150_XL, bodyStyle: 'Super Crew' }] });
    expect((await getStyle(F150_XL.id)).bodyStyle).toBe('Super Crew');
  });

  it('retires its new styles on a roll-back', async () => {
    await publishTestGuide(database, { styles: [createStyle({ id: 'accord-ex', series: 'EX' })] });
    await rollBackNewest(database, 'styles');
    expect(await getStyle('accord-ex')).toMatchObject({ number: 3, isRetired: true });
  });

  it('restores its styles when it is loaded again after a roll-back', async () => {
    const styles = [createStyle({ id: 'accord-ex', series: 'EX' })];
    await publishTestGuide(database, { styles });
    await rollBackNewest(database, 'styles');
    await publishTestGuide(database, { styles });
    expect((await getStyle('accord-ex')).isRetired).toBe(false);
  });

  it('is exported with formulas escaped', async () => {
    await publishRows('options', 'f-150-xl,X,=1+1,-700,no,');
    expect(await exportRows(database, 'options')).toContain("f-150-xl,X,'=1+1,-700,no,");
  });

  it.each(IMPORT_KINDS.filter((kind) => kind !== 'values'))(
    'of exported %s changes nothing',
    async (kind) => {
      await publishRows(
        'options',
        'f-150-xl,X,"=A1, ""B""",-700,no,',
        'f-150-xl,y,"\'=""7""",1,no,',
      );
      await publishRows('auction-sales', SALE_ROW);
      const preview = await stageCsv(database, kind, await exportCsv(database, kind));
      expect(preview.hasChanges).toBe(false);
      expect(preview.unchangedCount).toBeGreaterThan(0);
    },
  );
});

describe('a style with MAX_OPTIONS_PER_STYLE options', () => {
  const formatOptionRow = (index: number) => `f-150-xl,CODE${index},Option ${index},100,no,`;
  const OPTION_ROWS = Array.from({ length: MAX_OPTIONS_PER_STYLE }, (_, index) =>
    formatOptionRow(index),
  );
  const EXTRA_ROW = formatOptionRow(MAX_OPTIONS_PER_STYLE);
  beforeEach(async () => {
    await publishTestGuide(database, TEST_CATALOG);
    await publishRows('options', ...OPTION_ROWS);
  });

  it('is refused another', async () => {
    await expect(publishRows('options', EXTRA_ROW)).rejects.toThrow(
      'Line 2, column style_id: "f-150-xl" would have 101 options, and the limit is 100.',
    );
  });

  it('accepts the same options again', async () => {
    expect(await publishRows('options', ...OPTION_ROWS)).toBeNull();
  });

  it('accepts another from a file that deletes one', async () => {
    await publishRows('options', EXTRA_ROW, 'f-150-xl,CODE0,,,,yes');
    expect(await exportRows(database, 'options')).toContain(EXTRA_ROW);
  });
});

describe('the built-in catalog', () => {
  const { styles, vinPatterns } = TEST_CATALOG;
  const FULL_CATALOG = { styles, vinPatterns };
  const WITHOUT_ACCORD = { styles: styles.slice(1), vinPatterns: vinPatterns.slice(1) };
  const importCatalog = (catalog = FULL_CATALOG) =>
    importBuiltInCatalog(database, catalog, TEST_ACTOR);
  beforeEach(() => importCatalog());

  it('changes nothing the second time', async () => {
    expect(await importCatalog()).toEqual([]);
  });

  it('retires a style that left it', async () => {
    await setAccordCell('msrp', '24000');
    await importCatalog(WITHOUT_ACCORD);
    expect((await getStyle(ACCORD.id)).isRetired).toBe(true);
  });

  it('restores a style that came back', async () => {
    await importCatalog(WITHOUT_ACCORD);
    await importCatalog();
    expect((await getStyle(ACCORD.id)).isRetired).toBe(false);
  });

  it('deletes a pattern that left it', async () => {
    await importCatalog(WITHOUT_ACCORD);
    expect(await exportRows(database, 'vin-patterns')).toEqual([
      '1FT[EF]W1EFF*,f-150-xl f-150-xlt,',
    ]);
  });

  it("keeps the operator's MSRP, base mileage and retirement", async () => {
    await setAccordCell('msrp,base_mileage,retired', '24000,55000,yes');
    await importCatalog();
    expect(await getStyle(ACCORD.id)).toMatchObject({
      msrp: 24_000,
      baseMileage: 55_000,
      isRetired: true,
    });
  });

  it("keeps the operator's own styles and patterns", async () => {
    await publishTestGuide(database, { styles: [createStyle({ id: 'accord-ex', series: 'EX' })] });
    await publishRows('vin-patterns', '1HGCV1F1JA,accord-ex,', '1HGCV1F4JA,accord-ex,');
    expect(await importCatalog()).toEqual([]);
  });
});
