import { type AuditPage, PAGE_SIZE, type PageQuery } from '@laneworth/core/admin';
import { sql } from 'kysely';
import type { Database } from '../../db/connection';
import { matchWords } from './text-search';

export async function listAuditEvents(
  db: Database,
  { search, pageIndex }: PageQuery,
): Promise<AuditPage> {
  const matches = db
    .selectFrom('auditEvent')
    .where(matchWords(search, ['actor', 'action', 'summary']));
  const rows = await matches
    .selectAll()
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE)
    .offset(pageIndex * PAGE_SIZE)
    .execute();
  const { totalCount } = await matches
    .select(sql<number>`count(*)::integer`.as('totalCount'))
    .executeTakeFirstOrThrow();
  const events = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return { events, totalCount };
}
