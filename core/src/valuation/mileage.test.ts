import { expect, it } from 'vitest';
import { findMileageAnomaly, getExpectedMileage, mileageTextSchema } from '.';

it.each([
  ['70000', 70_000],
  ['70,000', 70_000],
  [' 70 000 mi ', 70_000],
  ['070000', 70_000],
  ['0', 0],
  ['999,999', 999_999],
  ['', null],
  ['  ', null],
])('reads mileage text %j as %j', (text, expected) => {
  expect(mileageTextSchema.parse(text)).toBe(expected);
});

it.each(['70.5', '70.000', '70,5', '1e5', '0x10', 'abc', 'mi', '-'])(
  'rejects %j as not whole miles',
  (text) => {
    expect(mileageTextSchema.safeParse(text).error.issues[0].message).toBe(
      'Enter whole miles, like 70,000.',
    );
  },
);

it.each(['-1', '1000000', '1,000,000'])('rejects %j as out of range', (text) => {
  expect(mileageTextSchema.safeParse(text).error.issues[0].message).toBe(
    'Enter miles from 0 to 999,999.',
  );
});

it.each([
  [2028, 1000],
  [2027, 1000],
  [2022, 61_000],
  [2015, 135_000],
  [2000, 171_000],
  [1981, 171_000],
])('expects a %d vehicle to have %d miles in January 2027', (year, expected) => {
  expect(getExpectedMileage({ year, baseMileage: null }, '2027-01-08')).toBe(expected);
});

it("prefers the operator's baseMileage", () => {
  expect(getExpectedMileage({ year: 2015, baseMileage: 0 }, '2027-01-08')).toBe(0);
});

it.each([
  [7000, 'low'],
  [70_000, null],
  [700_000, 'high'],
])('classifies %d miles against 60,000 expected as %s', (mileage, expected) => {
  expect(findMileageAnomaly(mileage, 60_000)).toBe(expected);
});
