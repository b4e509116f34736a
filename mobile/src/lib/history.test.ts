import { expect, it } from 'vitest';
import { addLookup, removeDuplicateLookups, updateLookup } from './history';

const VIN = '1HGCV1F19JA000001';

function createLookup(id, fields = {}) {
  return {
    id,
    styleId: 'accord',
    vin: null,
    mileage: null,
    state: 'TX',
    optionCodes: [],
    ...fields,
  };
}

const listIds = (lookups) => lookups.map(({ id }) => id);

it('drops the oldest lookup past 25', () => {
  const lookups = Array.from({ length: 25 }, (_, index) => createLookup(index, { mileage: index }));
  expect(listIds(addLookup(lookups, createLookup('new')))).toEqual([
    'new',
    ...listIds(lookups).slice(0, 24),
  ]);
});

it('moves a repeated VIN to the top, whatever its inputs', () => {
  const lookups = [createLookup('other'), createLookup('old', { vin: VIN, mileage: 5 })];
  expect(listIds(addLookup(lookups, createLookup('new', { vin: VIN })))).toEqual(['new', 'other']);
});

it('merges equal lookups without a VIN, in any option order', () => {
  const lookups = [createLookup('old', { optionCodes: ['a', 'b'] })];
  expect(listIds(addLookup(lookups, createLookup('new', { optionCodes: ['b', 'a'] })))).toEqual([
    'new',
  ]);
});

it.each([
  { mileage: 0 },
  { state: 'OH' },
  { optionCodes: ['a'] },
  { styleId: 'civic' },
  { vin: VIN },
])('keeps a lookup that differs by %j', (fields) => {
  expect(addLookup([createLookup('old', fields)], createLookup('new'))).toHaveLength(2);
});

it('keeps a lookup that an edit briefly equals', () => {
  const lookups = [createLookup('open'), createLookup('old', { mileage: 7000 })];
  expect(updateLookup(lookups, 'open', { mileage: 7000 }).map(({ mileage }) => mileage)).toEqual([
    7000, 7000,
  ]);
});

it('keeps the newest of duplicates', () => {
  expect(listIds(removeDuplicateLookups([createLookup('new'), createLookup('old')]))).toEqual([
    'new',
  ]);
});
