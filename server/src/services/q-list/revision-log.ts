import type { PullQuery } from '@laneworth/core/q-list';
import type { Database } from '../../db/connection';

export async function logRevisions(
  db: Database,
  userId: string,
  revisions: readonly number[],
): Promise<void> {
  if (revisions.length === 0) return;
  await db
    .insertInto('qListRevision')
    .values(revisions.map((revision) => ({ userId, revision })))
    .execute();
}

/** The last revision before those that a restore lost, or null if `since` and `newest` are logged. */
export async function findRestoredRevision(
  db: Database,
  userId: string,
  { since, newest }: PullQuery,
): Promise<number | null> {
  for (const revision of new Set([since, newest])) {
    const { maxRevision } = await db
      .selectFrom('qListRevision')
      .select(({ fn }) => fn.max('revision').as('maxRevision'))
      .where('userId', '=', userId)
      .where('revision', '<=', revision)
      .executeTakeFirstOrThrow();
    if (Number(maxRevision) < revision) return Number(maxRevision);
  }
  return null;
}
