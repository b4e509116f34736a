import { setImmediate } from 'node:timers/promises';
import { groupBy } from '@laneworth/core/collections';
import {
  encodeStylePart,
  encodeVinPart,
  groupPatternsByIndexKey,
  type JsonPartKind,
  type Part,
} from '@laneworth/core/sync';
import { sql } from 'kysely';
import type { Database } from '../../db/connection';
import { listCatalogEntries, listCurrentStyles } from '../guide/catalog-entries';
import { buildNameplates } from '../guide/nameplates';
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
  const parts: Part[] = [];
  let entries = await listCatalogEntries(db, 0, STYLES_PER_PART);
  for (let nextNumber = STYLES_PER_PART; entries.length > 0; nextNumber += STYLES_PER_PART) {
    // PostgreSQL reads the next range while this one is encoded.
    const [nextEntries, builtParts] = await Promise.all([
      listCatalogEntries(db, nextNumber, nextNumber + STYLES_PER_PART),
      setImmediate(entries).then((items) => buildJsonParts(items, encodeStylePart)),
    ]);
    parts.push(...(await saveParts(db, builtParts)));
    entries = nextEntries;
  }
  return replaceParts(manifest, ['styles'], parts);
}

/** Rebuilds everything that derives from the styles themselves. */
export async function rebuildCatalog(
  db: Database,
  manifest: ManifestContent,
): Promise<ManifestContent> {
  const styles = await listCurrentStyles(db);
  const nameplateParts = await saveRowParts(db, 'nameplates', buildNameplates(styles));
  const provisionalYears = styles.filter((style) => style.isProvisional).map((style) => style.year);
  return rebuildStyleParts(db, {
    ...replaceParts(manifest, ['nameplates'], nameplateParts),
    styleCount: styles.length,
    provisionalYears: [...new Set(provisionalYears)].sort((left, right) => left - right),
  });
}

export async function rebuildVinPatternParts(
  db: Database,
  manifest: ManifestContent,
): Promise<ManifestContent> {
  const patterns = await db
    .selectFrom('vinPattern')
    .select(['key', sql<number[]>`to_json(style_numbers)`.as('styleNumbers')])
    .orderBy('key')
    .execute();
  // An index key ends with the year code, so a new model year changes one part.
  const groupsByYearCode = groupBy(groupPatternsByIndexKey(patterns), ([indexKey]) =>
    indexKey.slice(-1),
  );
  const parts: Part[] = [];
  for (const groups of groupsByYearCode.values()) {
    parts.push(...(await saveParts(db, await buildJsonParts(groups, encodeVinPart))));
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
