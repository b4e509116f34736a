import { getOrCreate, groupBy, listDistinct } from '@laneworth/core/collections';
import type { Nameplate } from '@laneworth/core/vehicles';
import { parseName } from './name-matching';

export interface IndexedMake {
  make: string;
  /** Ascending. */
  years: readonly number[];
  styleCount: number;
}

export interface SearchIndex {
  nameplatesByName: ReadonlyMap<string, readonly Nameplate[]>;
  makes: readonly IndexedMake[];
  /** Ascending. */
  years: readonly number[];
  /** Each distinct make, model, series, body style, drive and engine. */
  names: readonly string[];
}

function mergeYears(items: readonly { years: readonly number[] }[]): number[] {
  return listDistinct(items.flatMap(({ years }) => years)).sort((first, second) => first - second);
}

function indexMakes(nameplates: readonly Nameplate[]): IndexedMake[] {
  return [...groupBy(nameplates, ({ make }) => make)].map(([make, models]) => ({
    make,
    years: mergeYears(models),
    styleCount: models.reduce((sum, model) => sum + model.styleCount, 0),
  }));
}

export function buildSearchIndex(nameplates: readonly Nameplate[]): SearchIndex {
  const nameplatesByName = new Map<string, Nameplate[]>();
  for (const nameplate of nameplates) {
    const { make, model, series, configurations } = nameplate;
    const styleNames = [...series, ...configurations].map((entry) => entry[0]);
    for (const name of [make, model, ...styleNames])
      getOrCreate(nameplatesByName, name, () => []).push(nameplate);
  }
  const names = [...nameplatesByName.keys()];
  // Parsing now keeps the first keystroke as fast as the later ones.
  for (const name of names) parseName(name);
  const makes = indexMakes(nameplates);
  return { nameplatesByName, names, makes, years: mergeYears(makes) };
}
