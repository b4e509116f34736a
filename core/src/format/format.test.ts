import { expect, it } from 'vitest';
import { formatCount, formatSignedDollars, formatSignedPercent } from '.';

it.each([
  [200, '+$200'],
  [-1000, '−$1,000'],
  [-0, '$0'],
])('formats %d dollars as %s', (amount, expected) => {
  expect(formatSignedDollars(amount)).toBe(expected);
});

it('drops the sign of a percentage that rounds to zero', () => {
  expect(formatSignedPercent(-0.04)).toBe('0%');
});

it.each([
  [1, '1 style'],
  [1204, '1,204 styles'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'style')).toBe(expected);
});
