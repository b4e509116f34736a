import { groupBy, listDistinct, memoize } from '@laneworth/core/collections';
import type { VehicleStyle } from '@laneworth/core/vehicles';
import { formatPatternPositions, getYearCode, type VinPattern } from '@laneworth/core/vin';
import { FIRST_PROVISIONAL_YEAR } from '../lineups/expand-lineup';
import { DESCRIPTOR_LENGTH, mergeCharacters } from '../vpic/positions';
import { collectCodedSeries, findUncodedSeries, type CodedSeries } from './coded-series';
import type { Constraint } from './constraints';
import { listModelLinks, type ModelLink, type VinSources } from './model-links';
import { listPositionConstraints } from './position-constraints';
import { listFallbackKeys, selectKeys } from './select-keys';
import type { StyleFamily, StyleMask } from './style-family';
import { addUnreachedStyles } from './unreached-styles';
import {
  addDescribedStyles,
  selectUndescribedStyles,
  type DescribedStyles,
  type Effect,
} from './vpic-effects';

function collectDescribedStyles(links: readonly ModelLink[]): DescribedStyles {
  const described: DescribedStyles = new Map();
  for (const { family, codings } of links) {
    const effects = new Set(codings.flatMap((entry) => entry.effects.map(({ effect }) => effect)));
    for (const effect of effects) addDescribedStyles(described, family, effect);
  }
  return described;
}

/** Formats positions 1-3, merging codes that differ only in the country: `[123]FT`. */
function formatKeyPrefixes(
  manufacturerCodes: readonly string[],
  { ruleGroups }: StyleFamily,
): string[] {
  const codes = manufacturerCodes.filter((code) =>
    ruleGroups.every((group) => group.manufacturerCodes.accepts(code)),
  );
  return Array.from(
    groupBy(codes, (code) => code.slice(1)),
    ([ending, group]) => {
      const countries = mergeCharacters(group.map((code) => code.charAt(0)));
      return formatPatternPositions([countries]) + ending;
    },
  );
}

function* generatePatterns(
  year: number,
  link: ModelLink,
  codedSeries: CodedSeries,
  described: DescribedStyles,
): Generator<VinPattern> {
  const { family } = link;
  const hasFiledCoding =
    year < FIRST_PROVISIONAL_YEAR && link.codings.some(({ coding }) => !coding.isCarriedOver);
  const positionConstraints = listPositionConstraints(family, year);
  const uncoded = findUncodedSeries(codedSeries, link);
  const getMasks = memoize((effect: Effect) =>
    effect.series
      ? {
          mask: effect.mask | uncoded.selectVariants(effect.series),
          retainedMask: uncoded.unrelatedMask,
        }
      : { mask: effect.mask, retainedMask: selectUndescribedStyles(described, family, effect) },
  );
  const listStyleIds = memoize((mask: StyleMask) => family.listStyles(mask).map(({ id }) => id));

  for (const { coding, effects } of link.codings) {
    const prefixes = formatKeyPrefixes(coding.manufacturerCodes, family);
    if (prefixes.length === 0) continue;
    const vpicConstraints = effects.map(({ positions, effect, schema }): Constraint => {
      const { stage, reliability } = effect;
      const { mask, retainedMask } = getMasks(effect);
      return { positions, stage, reliability, mask, retainedMask, isDefault: false, schema };
    });
    const constraints = [...positionConstraints, ...vpicConstraints];
    // Few VINs of a model that vPIC has in this year use another year's keys.
    const listKeys = coding.isCarriedOver && hasFiledCoding ? listFallbackKeys : selectKeys;
    for (const { positions, mask } of listKeys(coding.keys, constraints, family.fullMask)) {
      const suffix = formatPatternPositions(
        positions.toSpliced(DESCRIPTOR_LENGTH, 0, getYearCode(year)),
      );
      for (const prefix of prefixes) yield { key: prefix + suffix, styleIds: listStyleIds(mask) };
    }
  }
}

function linkYear(
  year: number,
  styles: readonly VehicleStyle[],
  sources: VinSources,
): VinPattern[] {
  const links = listModelLinks(year, styles, sources);
  const codedSeries = collectCodedSeries(links);
  const described = collectDescribedStyles(links);
  const patterns = links.flatMap((link) => [
    ...generatePatterns(year, link, codedSeries, described),
  ]);
  return addUnreachedStyles(patterns, styles);
}

/** Links vPIC's rules and the project's own to `styles`. Keys are normalized and unique. */
export function linkVinPatterns(
  styles: readonly VehicleStyle[],
  sources: VinSources,
): VinPattern[] {
  const patternsByKey = new Map<string, VinPattern>();
  for (const [year, yearStyles] of groupBy(styles, (style) => style.year)) {
    for (const pattern of linkYear(year, yearStyles, sources)) {
      const existing = patternsByKey.get(pattern.key);
      if (existing) existing.styleIds = listDistinct([...existing.styleIds, ...pattern.styleIds]);
      else patternsByKey.set(pattern.key, pattern);
    }
  }
  return [...patternsByKey.values()];
}
