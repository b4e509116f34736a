import { ApiError } from '@laneworth/core/errors';
import {
  type ImportKind,
  type Publication,
  ROLLBACK_RETENTION_DAYS,
} from '@laneworth/core/imports';
import { sql } from 'kysely';
import type { Database } from '../../db/connection';
import { recordAuditEvent } from '../audit-log';
import { IMPORT_STORES } from './stores';
import { runWithPublicationLock } from './transactions';

const DEFAULT_PAGE_SIZE = 50;

const RETENTION_START = sql<Date>`now() - make_interval(days => ${ROLLBACK_RETENTION_DAYS})`;

const CAN_ROLL_BACK = sql<boolean>`
  published_at > ${RETENTION_START}
  and id in (select max(id) from publication where rolled_back_at is null group by kind)
`;

interface PublicationFilter {
  id?: number;
  kind?: ImportKind;
  /** For paging: only publications with a smaller id. */
  beforeId?: number;
  canRollBack?: true;
  limit?: number;
}

/** Newest first. */
export async function listPublications(
  db: Database,
  { id, kind, beforeId, canRollBack, limit = DEFAULT_PAGE_SIZE }: PublicationFilter = {},
): Promise<Publication[]> {
  let query = db.selectFrom('publication').selectAll().select(CAN_ROLL_BACK.as('canRollBack'));
  if (id !== undefined) query = query.where('id', '=', id);
  if (kind !== undefined) query = query.where('kind', '=', kind);
  if (beforeId !== undefined) query = query.where('id', '<', beforeId);
  if (canRollBack) query = query.where(CAN_ROLL_BACK);
  const rows = await query.orderBy('id', 'desc').limit(limit).execute();
  return rows.map(({ isBuiltIn, publishedAt, rolledBackAt, ...row }) => ({
    ...row,
    publishedAt: publishedAt.toISOString(),
    rolledBackAt: rolledBackAt?.toISOString() ?? null,
  }));
}

export async function getPublication(db: Database, id: number): Promise<Publication> {
  const [publication] = await listPublications(db, { id });
  if (!publication) throw new ApiError('not_found', `There is no publication ${id}.`);
  return publication;
}

/** Deletes the rows that only the roll-back of an expired publication of `kind` would restore. */
export async function pruneRollbackData(transaction: Database, kind: ImportKind): Promise<void> {
  const expiredIds = transaction
    .selectFrom('publication')
    .select('id')
    .where('kind', '=', kind)
    .where('publishedAt', '<', RETENTION_START);
  await transaction.deleteFrom('replacedRow').where('publicationId', 'in', expiredIds).execute();
  await transaction.deleteFrom('valueDay').where('replacedBy', 'in', expiredIds).execute();
}

function explainRefusal({ rolledBackAt }: Publication): string {
  if (rolledBackAt) return 'This publication has already been rolled back.';
  return `Only the newest publication of each kind can be rolled back, for ${ROLLBACK_RETENTION_DAYS} days.`;
}

/** It takes an id, so that two administrators who press Roll back undo one publication, not two. */
export async function rollBackPublication(
  db: Database,
  publicationId: number,
  actor: string,
): Promise<Publication> {
  const { kind } = await getPublication(db, publicationId);
  return runWithPublicationLock(db, kind, async (transaction) => {
    const publication = await getPublication(transaction, publicationId);
    if (!publication.canRollBack) throw new ApiError('conflict', explainRefusal(publication));

    await IMPORT_STORES[kind].revertPublication(transaction, publicationId);
    await transaction
      .updateTable('publication')
      .set({ rolledBackBy: actor, rolledBackAt: sql`now()` })
      .where('id', '=', publicationId)
      .execute();
    const summary = `Rolled back ${publication.fileName} (${publication.summary}).`;
    await recordAuditEvent(transaction, { actor, action: `${kind}.rollback`, summary });
    return getPublication(transaction, publicationId);
  });
}
