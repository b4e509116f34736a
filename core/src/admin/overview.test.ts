import { expect, it } from 'vitest';
import { getValueFileStatus } from './overview';

it.each([
  [null, '2027-01-08T12:00', 'none'],
  ['2027-01-08', '2027-01-08T23:59', 'current'],
  ['2027-01-07', '2027-01-08T06:59', 'due'],
  ['2027-01-07', '2027-01-08T07:00', 'late'],
  ['2027-01-06', '2027-01-08T00:01', 'late'],
])('values of %s at %s local time are %s', (valueDate, now, expected) => {
  expect(getValueFileStatus(valueDate, new Date(now))).toBe(expected);
});
