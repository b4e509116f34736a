import {
  encodeStylePart,
  groupItems,
  type JsonPartKind,
  type NumberedPattern,
  type Part,
  type VinPatternRow,
} from '@laneworth/core/sync';
import { getPatternIndexKeys } from '@laneworth/core/vin';
import { sql } from 'kysely';
import type { Database } from '../../db/connection';
import { listCatalogEntries } from '../guide/catalog-entries';
import { buildNameplates } from '../guide/nameplates';
import { countStyleNumbers } from '../guide/styles';
import { buildJsonParts } from './part-builder';
import { saveParts } from './part-store';
import { type ManifestContent, replaceParts } from './versions';

/** Parts cover fixed ranges of style numbers, so an edit changes only the part that holds it. */
const STYLES_PER_PART = 2048;

async function saveRowParts(
  db: Database,
  kind: JsonPartKind,
  allRows: readonly unknown[],
): Promise<Part[]> {
  return saveParts(db, await buildJsonParts(allRows, (rows) => ({ kind, rows })));
}

export async function rebuildStyleParts(
  db: Database,
  manifest: ManifestContent,
): Promise<ManifestContent> {
  const styleCount = await countStyleNumbers(db);
  const parts: Part[] = [];
  for (let firstNumber = 0; firstNumber < styleCount; firstNumber += STYLES_PER_PART) {
    const entries = await listCatalogEntries(db, firstNumber, firstNumber + STYLES_PER_PART);
    parts.push(...(await saveParts(db, await buildJsonParts(entries, encodeStylePart))));
  }
  return replaceParts(manifest, ['styles'], parts);
}

/** Rebuilds everything that derives from the styles themselves. */
export async function rebuildCatalog(
  db: Database,
  manifest: ManifestContent,
): Promise<ManifestContent> {
  const styles = await db
    .selectFrom('vehicleStyle')
    .selectAll()
    .where('isRetired', '=', false)
    .orderBy('number')
    .execute();
  const nameplateParts = await saveRowParts(db, 'nameplates', buildNameplates(styles));
  const provisionalYears = styles.filter((style) => style.isProvisional).map((style) => style.year);
  return rebuildStyleParts(db, {
    ...replaceParts(manifest, ['nameplates'], nameplateParts),
    styleCount: styles.length,
    provisionalYears: [...new Set(provisionalYears)].sort((left, right) => left - right),
  });
}

/** In order of index key. */
export function groupPatterns(patterns: readonly NumberedPattern[]): VinPatternRow[] {
  const groups = new Map<string, NumberedPattern[]>();
  for (const pattern of patterns) {
    for (const indexKey of getPatternIndexKeys(pattern[0])) {
      const group = groups.get(indexKey);
      if (group) group.push(pattern);
      else groups.set(indexKey, [pattern]);
    }
  }
  return [...groups].sort(([left], [right]) => (left < right ? -1 : 1));
}

export async function rebuildVinPatternParts(
  db: Database,
  manifest: ManifestContent,
): Promise<ManifestContent> {
  const patterns = await db
    .selectFrom('vinPattern')
    .select(sql<NumberedPattern>`json_build_array(key, style_numbers)`.as('pattern'))
    .orderBy('key')
    .execute();
  const rows = groupPatterns(patterns.map(({ pattern }) => pattern));
  // An index key ends with the year code, so a new model year changes one part.
  const rowsByYearCode = groupItems(rows, ([indexKey]) => indexKey.slice(-1));
  const parts: Part[] = [];
  for (const yearRows of rowsByYearCode.values()) {
    parts.push(...(await saveRowParts(db, 'vin-patterns', yearRows)));
  }
  return replaceParts(manifest, ['vin-patterns'], parts);
}

export async function rebuildRegionParts(
  db: Database,
  manifest: ManifestContent,
): Promise<ManifestContent> {
  const adjustments = await db
    .selectFrom('regionAdjustment')
    .select(['state', 'class', 'percent'])
    .orderBy('state')
    .orderBy('class')
    .execute();
  return replaceParts(manifest, ['regions'], await saveRowParts(db, 'regions', adjustments));
}
