import { sql } from 'kysely';
import type { Database } from '../../../../db/connection';
import { getCurrentManifest, saveVersion } from '../../../sync/versions';
import {
  buildKeyCondition,
  joinAssignments,
  joinFields,
  listKeyFields,
  listStagedFields,
  type TableDefinition,
} from './table-definition';

async function finishChange(definition: TableDefinition, transaction: Database): Promise<void> {
  // After a bulk change, stale statistics would give the next queries bad plans.
  await sql`analyze ${sql.id(definition.table)}`.execute(transaction);
  if (!definition.rebuildManifest) return;
  const manifest = await getCurrentManifest(transaction);
  await saveVersion(transaction, await definition.rebuildManifest(transaction, manifest));
}

export async function publishTableRows(
  definition: TableDefinition,
  transaction: Database,
  stagingTable: string,
  publicationId: number,
): Promise<void> {
  const staged = sql`${sql.id(stagingTable)} staged`;
  const published = sql`${sql.id(definition.table)} published`;
  const hasSameKey = buildKeyCondition(definition);
  const fields = listStagedFields(definition);
  const addedFields = { ...definition.generatedFields, publication_id: sql.lit(publicationId) };

  const statements = [
    sql`insert into replaced_row (publication_id, content)
        select ${publicationId}, to_jsonb(published) from ${published} join ${staged} on ${hasSameKey}`,
    sql`delete from ${published} using ${staged} where ${hasSameKey} and staged.is_deleted`,
    sql`update ${published} set ${joinAssignments(fields, 'staged')}, publication_id = ${publicationId}
        from ${staged} where ${hasSameKey}`,
    sql`insert into ${sql.id(definition.table)} (${joinFields([...fields, ...Object.keys(addedFields)])})
        select ${joinFields(fields)}, ${sql.join(Object.values(addedFields))} from ${staged}
        where not is_deleted and not exists (select from ${published} where ${hasSameKey})`,
  ];
  for (const statement of statements) await statement.execute(transaction);
  await finishChange(definition, transaction);
}

/** `publicationId` must be the newest publication of its kind that is not rolled back. */
export async function revertTablePublication(
  definition: TableDefinition,
  transaction: Database,
  publicationId: number,
): Promise<void> {
  const table = sql.id(definition.table);
  const fields = [...listStagedFields(definition), 'publication_id'];
  await sql`
    with replaced as (delete from replaced_row where publication_id = ${publicationId} returning *)
    insert into ${table}
    select restored.* from replaced, jsonb_populate_record(null::${table}, content) restored
    on conflict (${joinFields(listKeyFields(definition))})
    do update set ${joinAssignments(fields, 'excluded')}
  `.execute(transaction);

  // Restored rows have their earlier publication_id again, so those that remain were added.
  if (definition.removeAddedRows) await definition.removeAddedRows(transaction, publicationId);
  else await sql`delete from ${table} where publication_id = ${publicationId}`.execute(transaction);
  await finishChange(definition, transaction);
}
