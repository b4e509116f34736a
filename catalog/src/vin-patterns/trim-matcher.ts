import { listDistinct, memoize } from '@laneworth/core/collections';
import {
  findContainedNames,
  isProperSubset,
  isSubset,
  splitNameList,
  tokenizeTrim,
  type Tokens,
} from './name-tokens';
import type { StyleFamily } from './style-family';

const BASE_TOKEN = 'base';

export interface TrimMatcher {
  /** Returns the series that a vPIC trim text names. */
  findSeries: (text: string) => string[];
  /** Returns the family's models that the text names, as "XL SLT" names the Yukon XL. */
  findModels: (text: string) => string[];
  /** Whether `series` extends the name of `parent`, as "SE Nightshade" extends "SE". */
  isVariantOf: (series: string, parent: string) => boolean;
  isBaseSeries: (series: string) => boolean;
}

export function createTrimMatcher(family: StyleFamily): TrimMatcher {
  const models = family.listValues('model');
  const seriesNames = family.listValues('series');
  const getTokens = memoize((name: string): Tokens =>
    tokenizeTrim(name).filter(
      (token) =>
        token !== BASE_TOKEN && !models.every((model) => tokenizeTrim(model).includes(token)),
    ),
  );
  const aliases = family.ruleGroups.flatMap(({ vpicTrims }) => Object.entries(vpicTrims));

  function isBaseSeries(series: string): boolean {
    return getTokens(series).length === 0;
  }

  /** Falls back on the names that contain the entry's known tokens: "LT" means 1LT and 2LT. */
  function findNames(entry: string, names: readonly string[]): string[] {
    const tokens = getTokens(entry).filter((token) =>
      names.some((name) => getTokens(name).includes(token)),
    );
    if (tokens.length === 0) return [];
    const contained = findContainedNames(tokens, names, getTokens);
    if (contained.some((name) => getTokens(name).length === tokens.length)) return contained;
    return [...contained, ...names.filter((name) => isSubset(tokens, getTokens(name)))];
  }

  function findEntrySeries(entry: string): string[] {
    const entryTokens = tokenizeTrim(entry);
    const filters = aliases.filter(([name]) => isSubset(tokenizeTrim(name), entryTokens));
    return [
      ...findNames(entry, seriesNames),
      ...(entryTokens.includes(BASE_TOKEN) ? seriesNames.filter(isBaseSeries) : []),
      ...filters.flatMap(([, filter]) => seriesNames.filter((name) => filter.accepts(name))),
    ];
  }

  return {
    findSeries: memoize((text: string) =>
      listDistinct(splitNameList(text).flatMap(findEntrySeries)),
    ),
    findModels: (text) => {
      if (models.length === 1) return [];
      const matches = splitNameList(text).map((entry) => findNames(entry, models));
      return matches.every((names) => names.length > 0) ? matches.flat() : [];
    },
    isVariantOf: (series, parent) =>
      !isBaseSeries(parent) && isProperSubset(getTokens(parent), getTokens(series)),
    isBaseSeries,
  };
}
