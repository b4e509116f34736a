import { formatQListCsv } from '@laneworth/mobile/src/lib/q-list/csv';
import {
  searchRows,
  sortRows,
  summarizeItem,
  sumTotals,
} from '@laneworth/mobile/src/lib/q-list/rows';
import { prependSnapshot } from '@laneworth/mobile/src/lib/q-list/snapshots';
import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { createStyle, F150_VIN, F150_XLT } from '../support/test-guide';
import { createDraft, createItem } from './support/items';

const createRow = (fields, draftOptions = {}) =>
  summarizeItem(createItem(fields, createDraft(draftOptions)));
const exportRow = (row) => parse(formatQListCsv([row]), { bom: true, columns: true })[0];

const accord = createRow({ note: 'Ask José. 車' }, { total: 10_000 });
const f150 = createRow({ vin: F150_VIN }, { total: 18_000, style: F150_XLT });
const tahoe = createRow(
  {},
  { total: null, style: createStyle({ id: 'tahoe', make: 'Chevrolet', model: 'Tahoe' }) },
);
const ROWS = [tahoe, accord, f150];

it.each([
  ['', ROWS],
  [' 2015 f150 ', [f150]],
  ['a00001', [f150]],
  ['JOSE', [accord]],
  ['車', [accord]],
  ['chevy', [tahoe]],
  ['ford accord', []],
])('searches for "%s"', (query, expected) => {
  expect(searchRows(ROWS, query)).toEqual(expected);
});

it.each([
  ['highestValue', [f150, accord, tahoe]],
  ['lowestValue', [accord, f150, tahoe]],
  ['name', [tahoe, f150, accord]],
])('sorts by %s', (order, expected) => {
  expect(sortRows(ROWS, order)).toEqual(expected);
});

it('totals the rows that have a value', () => {
  expect(sumTotals(ROWS)).toBe(28_000);
});

it('has no total, rather than $0, when no row has a value', () => {
  expect(sumTotals([tahoe])).toBeNull();
});

it('dates a new snapshot after the current one when the clock is behind', () => {
  const item = createItem();
  const { snapshots } = prependSnapshot(item, {
    ...item.snapshots[0],
    savedAt: new Date(0).toISOString(),
  });
  expect(Date.parse(snapshots[0].savedAt)).toBeGreaterThan(Date.parse(snapshots[1].savedAt));
});

describe('the CSV', () => {
  it('labels the saved value', () => {
    expect(exportRow(f150)).toMatchObject({
      Vehicle: '2015 Ford F-150',
      VIN: F150_VIN,
      Mileage: '',
      Market: 'Wholesale',
      Condition: 'Average',
      'Saved value': '18000',
    });
  });

  it('keeps quotes, separators and line breaks in a note', () => {
    const note = '20" wheels, dent;=1\nSecond line';
    expect(exportRow(createRow({ note })).Note).toBe(note);
  });

  it.each(['=1+1', '+500 tires', '-300 dent', '@lane', ' =1+1', '=1+1\nSecond line'])(
    'keeps the note %j as text',
    (note) => {
      expect(exportRow(createRow({ note })).Note).toBe(`'${note}`);
    },
  );

  it('marks sample values', () => {
    expect(exportRow(createRow({}, { isSample: true })).Remarks).toBe('Sample values');
  });
});
