import { decodeStyleRow, fromListingDay, readFigures, type StyleRow } from '@laneworth/core/sync';
import type { GuideEntry } from '@laneworth/core/valuation';
import { getVinIndexKey, matchVinPatterns } from '@laneworth/core/vin';
import type { SqlExecutor } from '../../db/device-database';
import type { GuideState } from '../guide-store';
import { selectStyles, type StyleFilter } from './style-query';
import type { VersionCache } from './version-cache';

/** `json_array` would parse `details` only to write it out again. */
const ENTRY_JSON = `format('[%d,[%d,%s,%d,%s,%s,%d,%s]]', part.id, number, json_quote(style.id),
  year, json_quote(make), json_quote(model), is_retired, details)`;

type EntryRow = [partId: number, styleRow: StyleRow];

export interface ActiveVersion {
  database: SqlExecutor;
  state: GuideState;
  cache: VersionCache;
}

/** In order of style number. */
async function readEntries(
  { database, state, cache }: ActiveVersion,
  filter: StyleFilter,
): Promise<GuideEntry[]> {
  const { rows, matrix, listingDays } = await selectStyles<EntryRow>(database, ENTRY_JSON, filter);
  const partOptions = await cache.getPartOptions(rows.map((row) => row[0]));
  const regionPercents = await cache.getRegionPercents();
  const newestDate = state.header.values?.valueDate ?? null;

  const numberedEntries = rows.map((row, index) => {
    const { style, isRetired, mileageRule, options } = decodeStyleRow(
      row[1],
      partOptions.get(row[0]) ?? [],
    );
    const entry: GuideEntry = {
      style,
      isRetired,
      mileageRule,
      options,
      valueDate: fromListingDay(listingDays[index] ?? 0, newestDate),
      figures: readFigures(matrix, index),
      regionPercents: regionPercents[style.class],
    };
    return { styleNumber: row[1][0], entry };
  });
  return numberedEntries
    .sort((left, right) => left.styleNumber - right.styleNumber)
    .map(({ entry }) => entry);
}

export function listEntries(
  version: ActiveVersion,
  year: number,
  make: string,
  model: string,
): Promise<GuideEntry[]> {
  return readEntries(version, {
    condition: 'year = ? and make = ? and model = ? and not is_retired',
    parameters: [year, make, model],
  });
}

export async function getEntries(
  version: ActiveVersion,
  styleIds: readonly string[],
): Promise<GuideEntry[]> {
  const entries = await readEntries(version, {
    condition: 'style.id in (select value from json_each(?))',
    parameters: [JSON.stringify(styleIds)],
  });
  const entriesById = new Map(entries.map((entry) => [entry.style.id, entry]));
  return styleIds.flatMap((styleId) => entriesById.get(styleId) ?? []);
}

export async function findEntriesByVin(version: ActiveVersion, vin: string): Promise<GuideEntry[]> {
  const candidates = await version.cache.listVinCandidates(getVinIndexKey(vin));
  const styleNumbers = matchVinPatterns(vin, candidates).flatMap((match) => match.styleNumbers);
  if (styleNumbers.length === 0) return [];
  return readEntries(version, {
    condition: 'number in (select value from json_each(?)) and not is_retired',
    parameters: [JSON.stringify(styleNumbers)],
  });
}
