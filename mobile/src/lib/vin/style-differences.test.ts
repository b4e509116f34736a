import { describe, expect, it } from 'vitest';
import { formatSharedFields, listDifferenceLines, listDifferingFields } from './style-differences';

const XL = {
  year: 2015,
  make: 'Ford',
  model: 'F-150',
  series: 'XL',
  bodyStyle: 'SuperCrew',
  drive: '4WD',
  engine: '5.0L V8',
};

describe.each([
  ['series', { series: 'XLT' }, ['XL'], 'SuperCrew 4WD 5.0L V8'],
  ['drive', { drive: '2WD' }, ['4WD'], 'XL SuperCrew 5.0L V8'],
  ['series and engine', { series: 'XLT', engine: '3.5L V6' }, ['XL', '5.0L V8'], 'SuperCrew 4WD'],
  ['year', { year: 1985 }, ['2015'], 'XL SuperCrew 4WD 5.0L V8'],
])('styles that differ in %s', (_, changes, expectedLines, expectedShared) => {
  const differingFields = listDifferingFields([XL, { ...XL, ...changes }]);

  it('are each named by the difference', () => {
    expect(listDifferenceLines(XL, differingFields)).toEqual(expectedLines);
  });

  it('share the other fields', () => {
    expect(formatSharedFields(XL, differingFields)).toBe(expectedShared);
  });
});
