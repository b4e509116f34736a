import { type SaleSummaryInput, summarizeSales } from '@laneworth/core/auctions';
import { describe, expect, it } from 'vitest';
import { ACCORD, createFigures } from '../support/test-guide';
import { createEntry } from './market-fixture';

type Sale = [mileage: number, price: number];

const NO_FIGURES = createFigures(10_000).map(() => null);
const TOURING = { ...ACCORD, id: 'accord-touring' };

function summarizeAccordSales(sales: Sale[], input: Partial<SaleSummaryInput> = {}) {
  const { entry = createEntry() } = input;
  return summarizeSales({
    entry,
    mileage: 60_000,
    prices: [{ styleId: ACCORD.id, sales }],
    soldEntries: [entry],
    ...input,
  });
}

function createSales(prices: number[]) {
  return prices.map((price): Sale => [60_000, price]);
}

describe('summarizeSales', () => {
  it('returns null without sales', () => {
    expect(summarizeAccordSales([])).toBeNull();
  });

  it('gives the count, median and range', () => {
    expect(summarizeAccordSales(createSales([11_000, 9000, 9500]))).toMatchObject({
      saleCount: 3,
      median: 9500,
      low: 9000,
      high: 11_000,
    });
  });

  it('rounds the median of an even count to whole dollars', () => {
    expect(summarizeAccordSales(createSales([8000, 9000, 9025, 12_000]))?.median).toBe(9013);
  });

  it.each([
    ['raises a sale with more miles', 70_000, 60_000, 11_000],
    ['lowers a sale with fewer miles', 50_000, 60_000, 9200],
    ['uses both rates across the expected mileage', 50_000, 70_000, 8200],
    ['applies the cap', 200_000, 60_000, 12_500],
  ])('%s', (_, soldMileage, mileage, expected) => {
    expect(summarizeAccordSales([[soldMileage, 10_000]], { mileage })?.median).toBe(expected);
  });

  it('compares with the guide value at the same mileage', () => {
    expect(summarizeAccordSales(createSales([9000]), { mileage: 70_000 })?.guideValue).toBe(9000);
  });

  it('adjusts to the expected mileage when none is set', () => {
    expect(summarizeAccordSales([[70_000, 9000]], { mileage: null })).toMatchObject({
      adjustedMileage: 60_000,
      median: 10_000,
    });
  });

  it('never adjusts a price below 0', () => {
    expect(summarizeAccordSales(createSales([500]), { mileage: 200_000 })?.low).toBe(0);
  });

  it.each([
    ['a mileage rule', { mileageRule: null }, 10_000],
    ['a published value', { figures: NO_FIGURES }, null],
  ])('leaves prices as sold without %s', (_, fields, guideValue) => {
    expect(summarizeAccordSales([[90_000, 7000]], { entry: createEntry(fields) })).toMatchObject({
      median: 7000,
      adjustedMileage: null,
      guideValue,
    });
  });

  it.each([
    ['by its difference in guide value', { figures: createFigures(14_000) }, 10_500],
    [
      'without a rule by the rule of the valued style',
      { figures: createFigures(14_000), mileageRule: null },
      10_500,
    ],
    ['without a value for mileage alone', { figures: NO_FIGURES }, 14_500],
  ])('adjusts another style %s', (_, fields, expected) => {
    const summary = summarizeAccordSales([], {
      prices: [{ styleId: TOURING.id, sales: [[70_000, 13_500]] }],
      soldEntries: [createEntry({ style: TOURING, ...fields })],
    });
    expect(summary?.median).toBe(expected);
  });

  it.each([
    [5, true],
    [6, false],
  ])('with %i sales sets hasFewSales to %s', (count, expected) => {
    expect(summarizeAccordSales(createSales(Array(count).fill(9000)))?.hasFewSales).toBe(expected);
  });
});
