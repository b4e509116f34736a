import { afterEach, describe, expect, it, vi } from 'vitest';
import { addCalendarDays, countDaysBetween, formatCalendarDate, isStale } from '.';

afterEach(() => vi.unstubAllEnvs());

describe.each(['Pacific/Honolulu', 'America/New_York', 'Pacific/Guam'])('in %s', (timeZone) => {
  it('formats a date without shifting it', () => {
    vi.stubEnv('TZ', timeZone);
    expect(formatCalendarDate('2027-01-01')).toBe('Jan 1, 2027');
  });

  it('adds days across a daylight-saving change', () => {
    vi.stubEnv('TZ', timeZone);
    expect(addCalendarDays('2026-10-31', 2)).toBe('2026-11-02');
  });

  it('counts days across a daylight-saving change', () => {
    vi.stubEnv('TZ', timeZone);
    expect(countDaysBetween('2026-03-07', '2026-03-09')).toBe(2);
  });
});

it.each([
  ['2027-01-06', false],
  ['2027-01-05', true],
])('isStale(%s) on 2027-01-08 is %s', (valueDate, expected) => {
  expect(isStale(valueDate, '2027-01-08')).toBe(expected);
});
