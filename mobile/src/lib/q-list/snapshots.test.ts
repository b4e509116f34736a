import { describe, expect, it } from 'vitest';
import { hasCurrentValues } from './snapshots';

describe('hasCurrentValues', () => {
  it.each([
    ['2027-01-08', true],
    ['2027-01-06', true],
    ['2027-01-05', false],
    [null, false],
  ])('for valueDate %s in a guide of 2027-01-08 is %s', (valueDate, expected) => {
    expect(hasCurrentValues({ valueDate }, '2027-01-08')).toBe(expected);
  });
});
