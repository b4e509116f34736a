import { describe, expect, it } from 'vitest';
import { getMonthStart, listMonthWeeks, selectRangeDate } from './range-calendar';

describe('getMonthStart', () => {
  it('steps back across a year', () => {
    expect(getMonthStart('2027-01-31', -2)).toBe('2026-11-01');
  });
});

describe('listMonthWeeks', () => {
  it('puts the first day under its weekday', () => {
    expect(listMonthWeeks('2027-01-01')[0]).toEqual([
      ...Array(5).fill(null),
      '2027-01-01',
      '2027-01-02',
    ]);
  });

  it('has every day of a month that spans six weeks', () => {
    expect(listMonthWeeks('2026-08-01').flat().filter(Boolean)).toHaveLength(31);
  });
});

describe('selectRangeDate', () => {
  it('orders a second date that precedes the first', () => {
    expect(selectRangeDate({ from: '2027-01-05' }, '2027-01-02')).toEqual({
      from: '2027-01-02',
      to: '2027-01-05',
    });
  });

  it('starts a new range after a complete one', () => {
    expect(selectRangeDate({ from: '2027-01-02', to: '2027-01-05' }, '2027-01-03')).toEqual({
      from: '2027-01-03',
    });
  });
});
