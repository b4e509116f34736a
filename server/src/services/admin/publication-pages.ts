import type { PublicationPage, PublicationQuery } from '@laneworth/core/admin';
import type { Database } from '../../db/connection';
import { listPublications } from '../imports';

const PUBLICATIONS_PER_PAGE = 10;

export async function getPublicationPage(
  db: Database,
  query: PublicationQuery,
): Promise<PublicationPage> {
  const rows = await listPublications(db, { ...query, limit: PUBLICATIONS_PER_PAGE + 1 });
  const publications = rows.slice(0, PUBLICATIONS_PER_PAGE);
  const lastId = publications.at(-1)?.id ?? null;
  return { publications, nextBeforeId: rows.length > PUBLICATIONS_PER_PAGE ? lastId : null };
}
