import { computeOnce, groupBy, listDistinct } from '@laneworth/core/collections';
import type { VehicleStyle } from '@laneworth/core/vehicles';
import { getYearCode, type VinPattern } from '@laneworth/core/vin';
import { createFileCache } from './file-cache';
import { listLineupFiles, loadStyles } from './lineups/load-styles';
import { CACHE_DIRECTORY, listFiles, SOURCE_DIRECTORY, VPIC_EXTRACT_PATH } from './paths';
import { linkVinPatterns } from './vin-patterns/link-patterns';
import { listRuleFiles, loadVinRules } from './vin-rules/load-rules';
import { loadManufacturers } from './vpic/manufacturers';

export interface Catalog {
  styles: VehicleStyle[];
  /** Patterns share their `styleIds` arrays, so copy one before changing it. */
  vinPatterns: VinPattern[];
}

/** Builds each part of the catalog on first use, and caches it on disk. */
export interface CatalogReader {
  readStyles: () => VehicleStyle[];
  /** Returns the patterns whose position 10 is `yearCode`. */
  readVinPatterns: (yearCode: string) => VinPattern[];
}

/** The cached form of patterns with the same styles, which it names by index. */
interface PatternGroup {
  keys: string[];
  styleIndexes: number[];
}

function groupPatterns(
  patterns: readonly VinPattern[],
  styles: readonly VehicleStyle[],
): PatternGroup[] {
  const indexesById = new Map(styles.map(({ id }, index) => [id, index]));
  return Array.from(
    groupBy(patterns, ({ styleIds }) => styleIds),
    ([styleIds, group]) => ({
      keys: group.map(({ key }) => key),
      styleIndexes: styleIds
        .map((id) => indexesById.get(id))
        .filter((index) => index !== undefined),
    }),
  );
}

function ungroupPatterns(
  groups: readonly PatternGroup[],
  styles: readonly VehicleStyle[],
): VinPattern[] {
  const patterns: VinPattern[] = [];
  for (const { keys, styleIndexes } of groups) {
    const styleIds = styleIndexes
      .map((index) => styles[index]?.id)
      .filter((id) => id !== undefined);
    for (const key of keys) patterns.push({ key, styleIds });
  }
  return patterns;
}

function listInputFiles(): string[] {
  const sourceFiles = listFiles(SOURCE_DIRECTORY, '.ts').filter(
    (name) => !name.endsWith('.test.ts'),
  );
  return [...listLineupFiles(), ...listRuleFiles(), VPIC_EXTRACT_PATH, ...sourceFiles];
}

export function createCatalogReader(): CatalogReader {
  const readThrough = createFileCache(CACHE_DIRECTORY, listInputFiles());
  const readStyles = computeOnce(() => readThrough('styles', () => loadStyles()));
  const getStylesByYearCode = computeOnce(() =>
    groupBy(readStyles(), ({ year }) => getYearCode(year)),
  );
  const getSources = computeOnce(() => ({
    manufacturers: loadManufacturers(),
    ruleFiles: loadVinRules(),
  }));

  function readVinPatterns(yearCode: string): VinPattern[] {
    const styles = getStylesByYearCode().get(yearCode);
    if (!styles) return [];
    const groups = readThrough(`vin-patterns-${yearCode}`, () =>
      groupPatterns(linkVinPatterns(styles, getSources()), styles),
    );
    return ungroupPatterns(groups, styles);
  }

  return { readStyles, readVinPatterns };
}

/** Throws a `DataFileError` for a mistake in a line-up or a VIN rule file. */
export function loadCatalog(): Catalog {
  const { readStyles, readVinPatterns } = createCatalogReader();
  const styles = readStyles();
  const yearCodes = listDistinct(styles.map(({ year }) => getYearCode(year)));
  return { styles, vinPatterns: yearCodes.flatMap(readVinPatterns) };
}
