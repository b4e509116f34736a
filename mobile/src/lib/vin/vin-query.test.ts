import type { Nameplate } from '@laneworth/core/vehicles';
import { describe, expect, it } from 'vitest';
import { buildSearchIndex } from '../search/search-index';
import { hasUncoveredYear, isVinQuery } from './vin-query';

function createNameplate(make: string, model: string): Nameplate {
  return {
    make,
    model,
    class: 'car',
    bodyStyle: '2D Coupe',
    years: [2015],
    styleCount: 1,
    series: [],
    configurations: [],
  };
}

const index = buildSearchIndex([
  createNameplate('Ram', '1500'),
  createNameplate('Ferrari', 'FF'),
  createNameplate('VinFast', 'VF 8'),
]);

describe('isVinQuery', () => {
  it.each(['1FTEW', 'VIN 1FTEW1EF4', '1FT EW1EF 4 FF A00001'])('takes "%s" as a VIN', (query) => {
    expect(isVinQuery(index, query)).toBe(true);
  });

  it.each(['ram 1500 2015', 'vin', 'vinfast vf8'])('leaves "%s" to the text search', (query) => {
    expect(isVinQuery(index, query)).toBe(false);
  });
});

describe('hasUncoveredYear', () => {
  it.each([
    ['1980 corvette', true],
    ['corvette 1975', true],
    ['1981 corvette', false],
    ['2024 land cruiser 1958', false],
    ['silverado 1500', false],
  ])('of "%s" is %s', (query, expected) => {
    expect(hasUncoveredYear(query)).toBe(expected);
  });
});
