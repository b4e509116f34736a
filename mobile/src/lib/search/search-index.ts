import { listDistinct } from '@laneworth/core/collections';
import type { Nameplate } from '@laneworth/core/vehicles';
import { parseName } from './name-matching';

export interface IndexedMake {
  make: string;
  /** Ascending. */
  years: readonly number[];
  styleCount: number;
}

export interface SearchIndex {
  nameplates: readonly Nameplate[];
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
  return listDistinct(nameplates.map(({ make }) => make)).map((make) => {
    const models = nameplates.filter((nameplate) => nameplate.make === make);
    return {
      make,
      years: mergeYears(models),
      styleCount: models.reduce((sum, model) => sum + model.styleCount, 0),
    };
  });
}

export function buildSearchIndex(nameplates: readonly Nameplate[]): SearchIndex {
  const names = new Set<string>();
  for (const { make, model, series, configurations } of nameplates) {
    names.add(make).add(model);
    for (const [name] of series) names.add(name);
    for (const [name] of configurations) names.add(name);
  }
  // Parsing now keeps the first keystroke as fast as the later ones.
  for (const name of names) parseName(name);
  const makes = indexMakes(nameplates);
  return { nameplates, makes, years: mergeYears(makes), names: [...names] };
}
