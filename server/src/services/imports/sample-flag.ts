import { ApiError } from '@laneworth/core/errors';
import type { Database } from '../../db/connection';
import { recordAuditEvent } from '../audit-log';
import { getCurrentManifest, saveVersion } from '../sync/versions';
import { runWithPublicationLock } from './transactions';

/** Every later version inherits the flag; no import or roll-back clears it. */
export function markGuideAsSample(db: Database, actor: string): Promise<void> {
  return runWithPublicationLock(db, 'values', async (transaction) => {
    const manifest = await getCurrentManifest(transaction);
    if (manifest.isSample) return;
    if (manifest.values) {
      throw new ApiError(
        'conflict',
        'This database holds real values. Set DATABASE_URL to another one for sample data.',
      );
    }
    await saveVersion(transaction, { ...manifest, isSample: true });
    const summary = 'Marked all values in this database as sample values.';
    await recordAuditEvent(transaction, { actor, action: 'guide.mark_sample', summary });
  });
}
