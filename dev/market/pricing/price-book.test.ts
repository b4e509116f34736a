import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createCurve } from '../lib/math';
import { getPriceEntry, getPriceInYear, loadPriceBook } from './price-book';

function writePriceDirectory(lines: string[]) {
  const directory = mkdtempSync(path.join(tmpdir(), 'laneworth-prices-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  writeFileSync(path.join(directory, 'ford.yaml'), lines.join('\n'));
  return directory;
}

describe('loadPriceBook', () => {
  const VALID_LINES = [
    'make: Ford',
    'models:',
    '  Tempo:',
    '    segment: economy',
    '    retention: low',
    '    new: { 1984: [7000, 8300] }',
    '    collectible: [{ years: 1984, retail: 3000 }]',
  ];

  it.each([
    [4, 'segment: compact', 'Invalid option'],
    [6, 'new: { 1984: [7k, 8300] }', 'expected a number'],
    [6, 'new: { 1984: [8300, 7000] }', 'the cheapest price must come first'],
    [6, 'new: {}', 'new needs at least one year'],
    [7, 'collectible: [{ years: 1990-1984, retail: 3000 }]', 'years must ascend'],
  ])('reports line %i for "%s"', (lineNumber, text, message) => {
    const directory = writePriceDirectory(VALID_LINES.with(lineNumber - 1, `    ${text}`));
    expect(() => loadPriceBook(directory)).toThrow(`ford.yaml:${lineNumber}: ${message}`);
  });
});

describe('getPriceInYear', () => {
  const prices = createCurve({ 2010: 20_000, 2020: 30_000 });

  it('interpolates between the given years', () => {
    expect(getPriceInYear(prices, 2015)).toBe(25_000);
  });

  it('applies inflation after the last year', () => {
    expect(getPriceInYear(prices, 2021)).toBeCloseTo(30_900);
  });
});

describe('getPriceEntry', () => {
  const priceBook = loadPriceBook();

  it.each([
    ['Toyota', 'suv', 28_000, 50_000],
    ['Ferrari', 'car', 200_000, 600_000],
    ['BMW', 'truck', 50_000, 130_000],
    ['Unknown', 'truck', 20_000, 50_000],
  ] as const)(
    'prices an unlisted %s %s from $%i to $%i',
    (make, vehicleClass, minimum, maximum) => {
      const entry = getPriceEntry(priceBook, { make, model: 'Unlisted', class: vehicleClass });
      const price = getPriceInYear(entry.new.lowest, 2027);
      expect(price).toBeGreaterThan(minimum);
      expect(price).toBeLessThan(maximum);
    },
  );
});
