import { PAGE_SIZE, type RegistrationPage, type RegistrationQuery } from '@laneworth/core/admin';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../db/connection';
import { toProfile } from '../accounts/profiles';
import { matchWords } from './text-search';

const SEARCHED_COLUMNS = ['fullName', 'dealershipName', 'licenseNumber', 'state', 'email'];

export const PROFILE_REVISION = sql<string>`md5(row(
  full_name, dealership_name, license_number, state, role, status
)::text)`;

const SAME_LICENSE_COUNT = sql<number>`(
  select count(*)::integer from profile other
  where other.id <> profile.id
    and other.state = profile.state
    and normalize_license(other.license_number) = normalize_license(profile.license_number)
)`;

function matchRegistration(search: string): RawBuilder<boolean> {
  return sql`(
    ${matchWords(search, SEARCHED_COLUMNS)}
    or normalize_license(license_number) = normalize_license(${search})
  )`;
}

async function countByStatus(
  db: Database,
  search: string,
): Promise<RegistrationPage['statusCounts']> {
  const rows = await db
    .selectFrom('profile')
    .innerJoin('authUser', 'authUser.id', 'profile.authUserId')
    .select(['status', sql<number>`count(*)::integer`.as('count')])
    .where(matchRegistration(search))
    .groupBy('status')
    .execute();
  const statusCounts = { pending: 0, approved: 0, rejected: 0, suspended: 0 };
  for (const { status, count } of rows) statusCounts[status] = count;
  return statusCounts;
}

/** Pending registrations are a queue, oldest first. Every other list is newest first. */
export async function listRegistrations(
  db: Database,
  { search, status, pageIndex }: RegistrationQuery,
): Promise<RegistrationPage> {
  let query = db
    .selectFrom('profile')
    .innerJoin('authUser', 'authUser.id', 'profile.authUserId')
    .selectAll('profile')
    .select(['email', SAME_LICENSE_COUNT.as('sameLicenseCount'), PROFILE_REVISION.as('revision')])
    .where(matchRegistration(search));
  if (status) query = query.where('status', '=', status);
  const rows = await query
    .orderBy('profile.createdAt', status === 'pending' ? 'asc' : 'desc')
    .orderBy('profile.id')
    .limit(PAGE_SIZE)
    .offset(pageIndex * PAGE_SIZE)
    .execute();

  const statusCounts = await countByStatus(db, search);
  const matchCount = Object.values(statusCounts).reduce((sum, count) => sum + count);
  return {
    registrations: rows.map((row) => ({ ...row, ...toProfile(row) })),
    totalCount: status ? statusCounts[status] : matchCount,
    statusCounts,
  };
}
