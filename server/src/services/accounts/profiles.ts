import type { Profile, Registration } from '@laneworth/core/accounts';
import { ApiError } from '@laneworth/core/errors';
import type { Selectable } from 'kysely';
import type { Database } from '../../db/connection';
import type { ProfileTable } from '../../db/tables/accounts';

export function toProfile(row: Selectable<ProfileTable>): Profile {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function findProfile(db: Database, userId: string): Promise<Profile | null> {
  const row = await db
    .selectFrom('profile')
    .selectAll()
    .where('authUserId', '=', userId)
    .executeTakeFirst();
  return row ? toProfile(row) : null;
}

/** Creates a pending profile, or replaces one that is pending or rejected. */
export async function submitRegistration(
  db: Database,
  userId: string,
  registration: Registration,
): Promise<Profile> {
  const row = await db
    .insertInto('profile')
    .values({ ...registration, authUserId: userId })
    .onConflict((conflict) =>
      conflict
        .column('authUserId')
        .doUpdateSet({ ...registration, status: 'pending', rejectReason: null })
        .where('profile.status', 'in', ['pending', 'rejected']),
    )
    .returningAll()
    .executeTakeFirst();
  if (!row) throw new ApiError('conflict', 'This registration has already been reviewed.');
  return toProfile(row);
}
