import { ApiError } from '@laneworth/core/errors';
import { sql } from 'kysely';
import type { Database } from '../db/connection';

export async function checkDatabase(db: Database): Promise<void> {
  try {
    await sql`select 1`.execute(db);
  } catch (cause) {
    throw new ApiError('unavailable', 'PostgreSQL is unreachable.', { cause });
  }
}
