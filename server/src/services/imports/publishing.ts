import { formatCalendarDate } from '@laneworth/core/calendar';
import { ApiError } from '@laneworth/core/errors';
import { formatCount, formatInteger } from '@laneworth/core/format';
import { IMPORT_KIND_LABELS, type ImportPreview, type Publication } from '@laneworth/core/imports';
import { sql } from 'kysely';
import type { Database, DatabaseConnection } from '../../db/connection';
import { recordAuditEvent } from '../audit-log';
import { getPublication, pruneRollbackData } from './publications';
import { discardStagedImport, getStagingTable, type ImportRequest, stageImport } from './staging';
import { IMPORT_STORES } from './stores';
import { getRevision, runWithPublicationLock } from './transactions';

interface PublishOptions {
  actor: string;
  /** The administrator accepted all of the preview's `confirmations`. */
  isConfirmed: boolean;
}

interface StagedImport {
  preview: ImportPreview;
  revision: number | null;
  isBuiltIn: boolean;
}

/** "Values for Jan 5, 2027: 3 rows, 1 added, 2 changed" */
export function summarizePreview(preview: ImportPreview): string {
  const { kind, values, addedCount, changedCount, removedCount } = preview;
  const dates = new Set(values ? [values.firstDate, values.lastDate] : []);
  const period = [...dates].map((date) => formatCalendarDate(date)).join(' to ');
  const counts = Object.entries({ added: addedCount, changed: changedCount, removed: removedCount })
    .filter(([, count]) => count > 0)
    .map(([outcome, count]) => `${formatInteger(count)} ${outcome}`);
  const subject = values ? `${IMPORT_KIND_LABELS[kind]} for ${period}` : IMPORT_KIND_LABELS[kind];
  return `${subject}: ${[formatCount(preview.rowCount, 'row'), ...counts].join(', ')}`;
}

export async function getStagedImport(db: Database, importId: number): Promise<StagedImport> {
  const row = await db
    .selectFrom('stagedImport')
    .select(['preview', 'revision', 'isBuiltIn'])
    .where('id', '=', importId)
    .executeTakeFirst();
  if (row?.preview) return { ...row, preview: row.preview };
  throw new ApiError('not_found', 'This upload has expired, or was already published.');
}

async function requireCurrentPreview(
  transaction: Database,
  { preview, revision }: StagedImport,
): Promise<void> {
  if (revision !== (await getRevision(transaction, preview.kind))) {
    throw new ApiError('conflict', 'The data has changed since this preview. Load the file again.');
  }
  // Staging tables are unlogged, so a crash of PostgreSQL empties them.
  const table = sql.id(getStagingTable(preview.id));
  const { rows } = await sql`select from ${table} limit 1`.execute(transaction);
  if (preview.hasChanges && rows.length === 0) {
    throw new ApiError('conflict', 'The database has restarted. Load the file again.');
  }
}

async function createPublication(
  transaction: Database,
  { preview, isBuiltIn }: StagedImport,
  actor: string,
): Promise<Publication> {
  const { kind, fileName, rowCount } = preview;
  const summary = summarizePreview(preview);
  const { id } = await transaction
    .insertInto('publication')
    .values({ kind, fileName, rowCount, summary, isBuiltIn, publishedBy: actor })
    .returning('id')
    .executeTakeFirstOrThrow();
  await pruneRollbackData(transaction, kind);
  await IMPORT_STORES[kind].publishRows(transaction, getStagingTable(preview.id), id);
  await recordAuditEvent(transaction, {
    actor,
    action: `${kind}.publish`,
    summary: `Published ${fileName} (${summary}).`,
  });
  return getPublication(transaction, id);
}

/** Publishes all of a staged import or none of it. Resolves to null if it changes nothing. */
export async function publishImport(
  db: Database,
  importId: number,
  { actor, isConfirmed }: PublishOptions,
): Promise<Publication | null> {
  const { preview } = await getStagedImport(db, importId);
  if (preview.confirmations.length > 0 && !isConfirmed) {
    throw new ApiError('conflict', 'This file needs confirming. Nothing was published.');
  }
  return runWithPublicationLock(db, preview.kind, async (transaction) => {
    await sql`select from staged_import where id = ${importId} for update`.execute(transaction);
    // Another administrator may have published or discarded it during the wait for the locks.
    const stagedImport = await getStagedImport(transaction, importId);
    await requireCurrentPreview(transaction, stagedImport);
    const publication = preview.hasChanges
      ? await createPublication(transaction, stagedImport, actor)
      : null;
    await discardStagedImport(transaction, importId);
    return publication;
  });
}

/** Stages and publishes in one call, and leaves nothing staged. */
export async function runImport(
  connection: DatabaseConnection,
  request: ImportRequest & PublishOptions & { onPreview?: (preview: ImportPreview) => void },
): Promise<Publication | null> {
  const preview = await stageImport(connection, request);
  try {
    request.onPreview?.(preview);
    return await publishImport(connection.db, preview.id, request);
  } catch (error) {
    await discardStagedImport(connection.db, preview.id);
    throw error;
  }
}
