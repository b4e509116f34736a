import { describe, expect, it } from 'vitest';
import { getDateRange } from './periods';

describe('getDateRange', () => {
  it('counts today as one of the days of a preset', () => {
    expect(getDateRange('days7', '2027-01-03')).toEqual({ from: '2026-12-28' });
  });

  it('has no bounds for all dates', () => {
    expect(getDateRange('all', '2027-01-03')).toEqual({});
  });
});
