import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../../../db/connection';
import type { ManifestContent } from '../../../sync/versions';
import { DELETE_COLUMN, type FileFormat, getField } from '../../formats/format';

/** A kind of data that has one table row for each row of its file. */
export interface TableDefinition {
  format: FileFormat;
  table: string;
  /** Staged fields that no file column holds. `prepareStagedRows` fills them. */
  internalFields?: readonly string[];
  /** Expressions over the `staged` row, for fields that are set once, on insertion. */
  generatedFields?: Record<string, RawBuilder<unknown>>;
  /** Runs before the staged rows are compared with the published ones. */
  prepareStagedRows?: (
    transaction: Database,
    stagingTable: string,
    isBuiltIn: boolean,
  ) => Promise<void>;
  /** Replaces the deletion, on a roll-back, of the rows that the publication added. */
  removeAddedRows?: (transaction: Database, publicationId: number) => Promise<void>;
  /** Absent for data that devices do not sync. */
  rebuildManifest?: (transaction: Database, manifest: ManifestContent) => Promise<ManifestContent>;
}

export function listFileFields({ format }: TableDefinition): string[] {
  return format.columns.filter((column) => column !== DELETE_COLUMN).map(getField);
}

export function listStagedFields(definition: TableDefinition): string[] {
  return [...listFileFields(definition), ...(definition.internalFields ?? [])];
}

export function listKeyFields({ format }: TableDefinition): string[] {
  return format.columns.filter((column) => column.isKey).map(getField);
}

/** `a, b`, or `alias.a, alias.b`. */
export function joinFields(fields: readonly string[], alias?: string): RawBuilder<unknown> {
  return sql.join(fields.map((field) => (alias ? sql.id(alias, field) : sql.id(field))));
}

/** `a = alias.a, b = alias.b` */
export function joinAssignments(fields: readonly string[], alias: string): RawBuilder<unknown> {
  return sql.join(fields.map((field) => sql`${sql.id(field)} = ${sql.id(alias, field)}`));
}

/** The condition that the rows aliased `staged` and `published` have the same key. */
export function buildKeyCondition(definition: TableDefinition): RawBuilder<unknown> {
  const keys = listKeyFields(definition);
  return sql`(${joinFields(keys, 'staged')}) = (${joinFields(keys, 'published')})`;
}
