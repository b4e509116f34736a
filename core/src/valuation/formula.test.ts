import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  calculateMatrix,
  calculateValuation,
  MAX_MILEAGE,
  valuationSchema,
  WHOLESALE_AVERAGE,
} from '.';

function createEntry({ base = 10_000, ...overrides } = {}) {
  return {
    style: { year: 2020, baseMileage: 60_000 },
    valueDate: '2027-01-05',
    figures: Array(11).fill(base),
    mileageRule: { centsPerMileBelow: 8, centsPerMileAbove: 10, capPercent: 25 },
    options: [
      { code: 'roof', label: 'Sunroof', amount: 400, includedStandard: false },
      { code: 'manual', label: 'w/o automatic', amount: -600, includedStandard: false },
      { code: 'leather', label: 'Leather', amount: 500, includedStandard: true },
    ],
    regionPercents: { TX: 2, CO: 4.1, OH: -4.1 },
    ...overrides,
  };
}

const NO_INPUTS = { mileage: null, state: 'US', optionCodes: [] };

function calculateTestMatrix(inputs, entry) {
  return calculateMatrix(createEntry(entry), { ...NO_INPUTS, ...inputs }, WHOLESALE_AVERAGE);
}

function findLine(kind, inputs, entry) {
  return calculateTestMatrix(inputs, entry).lines.find((line) => line.kind === kind);
}

describe('mileage line', () => {
  it.each([
    [70_000, -1000],
    [50_000, 800],
    [60_000, 0],
    [60_004, 0],
    [60_005, -1],
  ])('adjusts %d miles by %d', (mileage, expected) => {
    expect(findLine('mileage', { mileage }).amount).toBe(expected);
  });

  it('rounds the cap down and names it', () => {
    expect(findLine('mileage', { mileage: 200_000 }, { base: 10_003 })).toMatchObject({
      amount: -2500,
      detail: '200,000 mi, 60,000 expected. Capped at 25% of base',
    });
  });

  it('is zero when mileage is empty', () => {
    expect(findLine('mileage', {})).toMatchObject({ label: 'Mileage not set', amount: 0 });
  });

  it('is labelled when the style has no mileage rule', () => {
    expect(findLine('mileage', { mileage: 70_000 }, { mileageRule: null })).toMatchObject({
      label: 'Not adjusted for mileage',
      amount: 0,
    });
  });
});

describe('region line', () => {
  it.each([
    ['TX', 10_000, 200],
    ['CO', 9500, 390],
    ['OH', 9500, -390],
  ])('adjusts %s on a base of %d by %d', (state, base, expected) => {
    expect(findLine('region', { state }, { base }).amount).toBe(expected);
  });

  it('is a labelled zero for a state without an adjustment', () => {
    expect(findLine('region', { state: 'VT' })).toMatchObject({
      detail: 'Vermont, no adjustment',
      amount: 0,
    });
  });
});

describe('total', () => {
  it('includes signed option amounts', () => {
    expect(calculateTestMatrix({ optionCodes: ['roof', 'manual'] }).total).toBe(9800);
  });

  it('ignores standard and unknown options', () => {
    expect(calculateTestMatrix({ optionCodes: ['leather', 'unknown'] }).total).toBe(10_000);
  });

  it('counts a repeated option code once', () => {
    expect(calculateTestMatrix({ optionCodes: ['roof', 'roof'] }).total).toBe(10_400);
  });

  it('is floored by a minimum-value line', () => {
    expect(findLine('minimum', { optionCodes: ['manual'] }, { base: 250 }).amount).toBe(350);
  });

  it('is null for an unpublished figure', () => {
    expect(calculateTestMatrix({ optionCodes: ['roof'] }, { base: null })).toMatchObject({
      lines: [],
      total: null,
    });
  });
});

describe('properties', () => {
  const mileage = fc.nat(MAX_MILEAGE);
  const createPercent = (min, max) =>
    fc.integer({ min, max }).map((basisPoints) => basisPoints / 100);
  const entry = fc
    .record({
      figures: fc.array(fc.oneof(fc.nat(3000), fc.nat(5_000_000)), {
        minLength: 11,
        maxLength: 11,
      }),
      mileageRule: fc.option(
        fc.record({
          centsPerMileBelow: fc.nat(300),
          centsPerMileAbove: fc.nat(300),
          capPercent: createPercent(0, 10_000),
        }),
      ),
      options: fc.array(
        fc.record({
          code: fc.constantFrom('a', 'b', 'c'),
          label: fc.constant('Option'),
          amount: fc.integer({ min: -5000, max: 5000 }),
          includedStandard: fc.boolean(),
        }),
      ),
      regionPercents: fc.record({ TX: createPercent(-5000, 5000) }),
    })
    .map(createEntry);
  const calculateAt = (guideEntry, miles) =>
    calculateValuation(guideEntry, { mileage: miles, state: 'TX', optionCodes: ['a', 'b'] });
  const valuation = fc
    .tuple(entry, fc.option(mileage))
    .map((parameters) => calculateAt(...parameters));
  const assertProperty = (...parameters) =>
    fc.assert(fc.property(...parameters), { seed: 1981, numRuns: 500 });

  it('the lines add up to the total', () => {
    assertProperty(valuation, ({ matrices }) => {
      for (const { lines, total } of matrices) {
        expect(lines.reduce((sum, line) => sum + line.amount, 0)).toBe(total);
      }
    });
  });

  it('no total is below 0', () => {
    assertProperty(valuation, ({ matrices }) => {
      expect(Math.min(...matrices.map(({ total }) => total))).toBeGreaterThanOrEqual(0);
    });
  });

  it('more miles never raise a value', () => {
    assertProperty(entry, mileage, mileage, (guideEntry, first, second) => {
      const lower = calculateAt(guideEntry, Math.min(first, second)).matrices;
      const higher = calculateAt(guideEntry, Math.max(first, second)).matrices;
      higher.forEach(({ total }, index) => expect(total).toBeLessThanOrEqual(lower[index].total));
    });
  });

  it('a valuation is unchanged by storage as JSON', () => {
    assertProperty(valuation, (result) => {
      expect(valuationSchema.parse(JSON.parse(JSON.stringify(result)))).toEqual(result);
    });
  });
});
