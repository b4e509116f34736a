import { describe, expect, it } from 'vitest';
import { findClosestEntry } from './closest-style';
import { resolveLookupPath } from './path';
import { listFacetChoices, sortEntries } from './style-list';
import { filterYears } from './years';

describe('resolveLookupPath', () => {
  const nameplates = [
    { make: 'Ford', model: 'F-150', years: [2009, 2015] },
    { make: 'Ford', model: 'Ranger', years: [2009] },
    { make: 'Pontiac', model: 'G6', years: [2009] },
  ];

  it.each([
    [
      'keeps picks that exist',
      { year: 2015, make: 'Ford', model: 'F-150' },
      { year: 2015, make: 'Ford', model: 'F-150' },
    ],
    [
      'drops a model that the year lacks',
      { year: 2015, make: 'Ford', model: 'Ranger' },
      { year: 2015, make: 'Ford' },
    ],
    [
      'drops a make that the year lacks',
      { year: 2015, make: 'Pontiac', model: 'G6' },
      { year: 2015 },
    ],
    ['drops an unknown year', { year: 1975, make: 'Ford' }, { make: 'Ford' }],
    [
      "uses the catalog's spelling",
      { make: 'FORD', model: 'f150' },
      { make: 'Ford', model: 'F-150' },
    ],
  ])('%s', (_, path, expected) => {
    expect(resolveLookupPath(nameplates, path)).toEqual(expected);
  });
});

it.each([
  ['08', [2008]],
  ["'19", [2019, 1995]],
  ['200', [2008]],
])('narrows years by %j', (query, expected) => {
  expect(filterYears([2019, 2008, 1995], query)).toEqual(expected);
});

describe('a style list', () => {
  const createEntry = (series, seriesRank, bodyStyle, drive, engine) => ({
    style: { series, seriesRank, bodyStyle, drive, engine },
  });
  const entries = [
    createEntry('XL', 0, 'Regular Cab', '2WD', '3.5L V6'),
    createEntry('XL', 0, 'Regular Cab', '4WD', '3.5L V6'),
    createEntry('XL', 0, 'Crew Cab', '4WD', '2.7L V6 Turbo'),
    createEntry('Lariat', 1, 'Crew Cab', '4WD', '5.0L V8'),
  ];

  it('sorts by series rank, then cab size and drive', () => {
    expect(sortEntries([...entries].reverse())).toEqual(entries);
  });

  it('offers only the engines of the selected cab', () => {
    expect(listFacetChoices(entries, { bodyStyle: 'Crew Cab' }, 'engine')).toEqual([
      '2.7L V6 Turbo',
      '5.0L V8',
    ]);
  });

  it('offers no chip where only one value remains', () => {
    expect(listFacetChoices(entries, { bodyStyle: 'Crew Cab' }, 'drive')).toEqual([]);
  });

  it('prefers the same series to the same engine in another year', () => {
    const { style } = createEntry('XL', 0, 'Crew Cab', '4WD', '5.0L V8');
    expect(findClosestEntry(entries, style)).toBe(entries[2]);
  });
});
