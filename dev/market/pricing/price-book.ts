import { readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { readYamlFile } from '@laneworth/catalog';
import { getElement } from '@laneworth/core/collections';
import type { VehicleClass, VehicleStyle } from '@laneworth/core/vehicles';
import { clamp, type Curve, interpolate } from '../lib/math';
import { type PriceEntry, priceFileSchema, type Segment } from './price-schema';

/** Price entries by make, then by model. */
export type PriceBook = ReadonlyMap<string, Record<string, PriceEntry>>;

type ModelKey = Pick<VehicleStyle, 'make' | 'model' | 'class'>;

const PRICE_DIRECTORY = fileURLToPath(new URL('../prices', import.meta.url));
const ANNUAL_INFLATION_FACTOR = 1.03;
const COMPARISON_YEAR = 2020;

const CLASS_SEGMENTS: Record<VehicleClass, readonly Segment[]> = {
  car: ['economy', 'mainstream', 'luxury', 'sports', 'exotic'],
  suv: ['suv', 'luxury-suv', 'off-road'],
  truck: ['pickup'],
};

export function loadPriceBook(directory = PRICE_DIRECTORY): PriceBook {
  const priceBook = new Map<string, Record<string, PriceEntry>>();
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.yaml'));
  for (const fileName of fileNames.sort()) {
    const { make, models } = readYamlFile(path.join(directory, fileName), priceFileSchema).data;
    priceBook.set(make, { ...priceBook.get(make), ...models });
  }
  return priceBook;
}

/** Interpolates between the years of `prices`, and applies inflation outside them. */
export function getPriceInYear(prices: Curve, year: number): number {
  const nearestYear = clamp(year, getElement(prices, 0).x, getElement(prices, prices.length - 1).x);
  return interpolate(prices, year) * ANNUAL_INFLATION_FACTOR ** (year - nearestYear);
}

function listComparableEntries(priceBook: PriceBook, style: ModelKey): PriceEntry[] {
  const isInClass = (entry: PriceEntry): boolean =>
    CLASS_SEGMENTS[style.class].includes(entry.segment);
  const makeEntries = Object.values(priceBook.get(style.make) ?? {});
  if (makeEntries.some(isInClass)) return makeEntries.filter(isInClass);
  if (makeEntries.length > 0) return makeEntries;
  return [...priceBook.values()].flatMap((models) => Object.values(models)).filter(isInClass);
}

/** A model without an entry takes the median-priced entry of its make and class. */
export function getPriceEntry(priceBook: PriceBook, style: ModelKey): PriceEntry {
  const entry = priceBook.get(style.make)?.[style.model];
  if (entry) return entry;

  const entries = listComparableEntries(priceBook, style).sort(
    (left, right) =>
      getPriceInYear(left.new.lowest, COMPARISON_YEAR) -
      getPriceInYear(right.new.lowest, COMPARISON_YEAR),
  );
  const medianEntry = getElement(entries, Math.floor(entries.length / 2));
  return { ...medianEntry, retention: 'average', premium: {}, collectible: [] };
}
