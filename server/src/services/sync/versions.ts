import type { Manifest, Part, PartKind } from '@laneworth/core/sync';
import { sql } from 'kysely';
import type { Database } from '../../db/connection';
import { computeSha256 } from './part-builder';

/** A sync that started before a publication can finish within this time. */
const SUPERSEDED_RETENTION_DAYS = 7;

export type ManifestContent = Omit<Manifest, 'dataVersion'>;

/** Equal content gets an equal `dataVersion`, on any server and at any time. */
export function createManifest(content: ManifestContent): Manifest {
  const { isSample, styleCount, provisionalYears, values, parts } = content;
  const identity = [
    [isSample, styleCount, provisionalYears],
    [values?.valueDate, values?.firstDate, values?.matrixHash],
    parts.map((part) => part.hash).sort(),
  ];
  return { ...content, dataVersion: computeSha256(JSON.stringify(identity)) };
}

const EMPTY_MANIFEST = createManifest({
  isSample: false,
  styleCount: 0,
  provisionalYears: [],
  values: null,
  parts: [],
});

export function replaceParts(
  manifest: ManifestContent,
  kinds: readonly PartKind[],
  newParts: readonly Part[],
): ManifestContent {
  const keptParts = manifest.parts.filter((part) => !kinds.includes(part.kind));
  return { ...manifest, parts: [...keptParts, ...newParts] };
}

export async function getCurrentVersion(db: Database): Promise<string> {
  const row = await db
    .selectFrom('guideVersion')
    .select('dataVersion')
    .where('supersededAt', 'is', null)
    .executeTakeFirst();
  return (row ?? EMPTY_MANIFEST).dataVersion;
}

export async function getCurrentManifest(db: Database): Promise<Manifest> {
  const row = await db
    .selectFrom('guideVersion')
    .select('manifest')
    .where('supersededAt', 'is', null)
    .executeTakeFirst();
  return row?.manifest ?? EMPTY_MANIFEST;
}

export async function findManifest(
  db: Database,
  dataVersion: string,
): Promise<Manifest | undefined> {
  const row = await db
    .selectFrom('guideVersion')
    .select('manifest')
    .where('dataVersion', '=', dataVersion)
    .executeTakeFirst();
  return row?.manifest;
}

/** The parts of `value_day` are the server's own record of past values, so they stay. */
async function pruneVersions(transaction: Database): Promise<void> {
  await sql`
    delete from guide_version
    where superseded_at < now() - make_interval(days => ${SUPERSEDED_RETENTION_DAYS})
  `.execute(transaction);
  await sql`
    delete from sync_part where hash in (
      select hash from sync_part
      except select jsonb_array_elements(manifest -> 'parts') ->> 'hash' from guide_version
      except select jsonb_array_elements(parts) ->> 'hash' from value_day
    )
  `.execute(transaction);
}

/** Makes `content` the version that devices get. `transaction` must hold the publication lock. */
export async function saveVersion(transaction: Database, content: ManifestContent): Promise<void> {
  const manifest = createManifest(content);
  await transaction
    .updateTable('guideVersion')
    .set({ supersededAt: sql`now()` })
    .where('supersededAt', 'is', null)
    .execute();
  await transaction
    .insertInto('guideVersion')
    .values({ dataVersion: manifest.dataVersion, manifest: JSON.stringify(manifest) })
    .onConflict((conflict) => conflict.column('dataVersion').doUpdateSet({ supersededAt: null }))
    .execute();
  await pruneVersions(transaction);
}
