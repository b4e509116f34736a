import { MAX_REPORTED_PROBLEMS } from '@laneworth/core/imports';
import { sql } from 'kysely';
import type { Database } from '../../../../db/connection';
import { createRepeatProblem, getField } from '../../formats/format';
import { InvalidFileError } from '../../reading/errors';
import type { Comparison, ComparisonOptions } from '../import-store';
import {
  buildKeyCondition,
  joinAssignments,
  joinFields,
  listFileFields,
  listKeyFields,
  listStagedFields,
  type TableDefinition,
} from './table-definition';

type Outcome = 'added' | 'changed' | 'removed';

async function refuseRepeatedKeys(
  definition: TableDefinition,
  transaction: Database,
  stagingTable: string,
): Promise<void> {
  const { rows } = await sql<{ firstLine: number; lastLine: number }>`
    select min(line) as first_line, max(line) as last_line from ${sql.id(stagingTable)}
    group by ${joinFields(listKeyFields(definition))} having count(*) > 1
    order by last_line limit ${MAX_REPORTED_PROBLEMS}
  `.execute(transaction);
  if (rows.length === 0) return;
  throw new InvalidFileError(
    rows.map((row) => createRepeatProblem(definition.format.columns, row.lastLine, row.firstLine)),
  );
}

/** A style that a roll-back retired counts as new, so that its file can publish it again. */
async function copyAbsentFields(
  definition: TableDefinition,
  transaction: Database,
  stagingTable: string,
  { absentColumns }: ComparisonOptions,
): Promise<void> {
  const absentFields = absentColumns.map(getField);
  const fields = listFileFields(definition).filter((field) => absentFields.includes(field));
  if (fields.length === 0) return;
  await sql`
    update ${sql.id(stagingTable)} staged set ${joinAssignments(fields, 'published')}
    from ${sql.id(definition.table)} published where ${buildKeyCondition(definition)}
      and publication_id not in (select id from publication where rolled_back_at is not null)
  `.execute(transaction);
}

/** Returns the number of rows discarded. */
async function discardUnchangedRows(
  definition: TableDefinition,
  transaction: Database,
  stagingTable: string,
): Promise<number> {
  const fields = listStagedFields(definition);
  const equalRows = await sql`
    delete from ${sql.id(stagingTable)} staged using ${sql.id(definition.table)} published
    where ${buildKeyCondition(definition)} and not staged.is_deleted
      and (${joinFields(fields, 'staged')}) is not distinct from (${joinFields(fields, 'published')})
  `.execute(transaction);
  const redundantDeletions = await sql`
    delete from ${sql.id(stagingTable)} staged where is_deleted and not exists (
      select from ${sql.id(definition.table)} published where ${buildKeyCondition(definition)}
    )
  `.execute(transaction);
  return Number(equalRows.numAffectedRows) + Number(redundantDeletions.numAffectedRows);
}

async function countOutcomes(
  definition: TableDefinition,
  transaction: Database,
  stagingTable: string,
): Promise<Partial<Record<Outcome, number>>> {
  const isRemoval = listFileFields(definition).includes('is_retired')
    ? sql`staged.is_retired and not published.is_retired`
    : sql`staged.is_deleted`;
  const { rows } = await sql<{ outcome: Outcome; count: number }>`
    select count(*)::integer, case
      when published.publication_id is null then 'added'
      when ${isRemoval} then 'removed'
      else 'changed'
    end as outcome
    from ${sql.id(stagingTable)} staged
    left join ${sql.id(definition.table)} published on ${buildKeyCondition(definition)}
    group by outcome
  `.execute(transaction);
  return Object.fromEntries(rows.map(({ outcome, count }) => [outcome, count]));
}

/** Leaves only the rows that change something in `stagingTable`. */
export async function compareTableRows(
  definition: TableDefinition,
  transaction: Database,
  stagingTable: string,
  options: ComparisonOptions,
): Promise<Comparison> {
  const joinedFields = joinFields(['is_deleted', ...listKeyFields(definition)]);
  await sql`analyze ${sql.id(stagingTable)} (${joinedFields})`.execute(transaction);
  await refuseRepeatedKeys(definition, transaction, stagingTable);
  await copyAbsentFields(definition, transaction, stagingTable, options);
  await definition.prepareStagedRows?.(transaction, stagingTable, options.isBuiltIn);
  const unchangedCount = await discardUnchangedRows(definition, transaction, stagingTable);
  const outcomes = await countOutcomes(definition, transaction, stagingTable);
  const { added = 0, changed = 0, removed = 0 } = outcomes;
  return {
    rowCount: added + changed + removed + unchangedCount,
    addedCount: added,
    changedCount: changed,
    removedCount: removed,
    unchangedCount,
    hasChanges: added + changed + removed > 0,
    confirmations: [],
    values: null,
  };
}
