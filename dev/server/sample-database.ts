import { ApiError } from '@laneworth/core/errors';
import type { Database } from '@laneworth/server/db/connection';
import { listAdministrators } from '@laneworth/server/services/admin/administrators';
import { markGuideAsSample } from '@laneworth/server/services/imports/index';
import { getCurrentManifest } from '@laneworth/server/services/sync/versions';

/** The actor of audit events. */
export const DEV_SERVER_ACTOR = 'dev server';

/** Rejects an operator's database, which a production .env would otherwise give test logins. */
export async function requireSampleDatabase(db: Database): Promise<void> {
  if ((await getCurrentManifest(db)).isSample) return;
  if ((await listAdministrators(db)).length > 0) {
    throw new ApiError(
      'conflict',
      'This database has real administrators. Set DATABASE_URL to another one for sample data.',
    );
  }
  await markGuideAsSample(db, DEV_SERVER_ACTOR);
}
