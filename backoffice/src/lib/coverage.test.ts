import { expect, it } from 'vitest';
import { listAxisTicks, listYearCoverage, sumCoverage } from './coverage';
import { formatShare } from './format';

const GROUPS = [
  { year: 2015, class: 'car', styleCount: 10, valuedStyleCount: 8 },
  { year: 2015, class: 'truck', styleCount: 5, valuedStyleCount: 4 },
  { year: 2017, class: 'car', styleCount: 1, valuedStyleCount: 1 },
];

it('counts the unvalued styles of all classes together', () => {
  expect(sumCoverage(GROUPS).counts).toEqual({ car: 9, truck: 4, suv: 0, unvalued: 3 });
});

it('includes a year that has no styles', () => {
  expect(listYearCoverage(GROUPS).map(({ styleCount }) => styleCount)).toEqual([15, 0, 1]);
});

it.each([
  [2, [0, 1, 2]],
  [2140, [0, 500, 1000, 1500, 2000, 2500]],
  [3000, [0, 1000, 2000, 3000]],
])('the axis for %i has round ticks', (maxValue, expected) => {
  expect(listAxisTicks(maxValue)).toEqual(expected);
});

it('does not round an incomplete share up to 100%', () => {
  expect(formatShare(59_999, 60_000)).toBe('99.9%');
});
