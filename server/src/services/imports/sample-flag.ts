import { ApiError } from '@laneworth/core/errors';
import type { Database } from '../../db/connection';
import { recordAuditEvent } from '../audit-log';
import { getCurrentManifest, saveVersion } from '../sync/versions';
import { cleanCellText } from './cells/text';
import { createFileError } from './reading/errors';
import type { SourceTable } from './reading/source-table';
import { runWithPublicationLock } from './transactions';

/** The title row of every file that a sample database exports. */
export const SAMPLE_TITLE = 'Sample values';

/** Only a sample database accepts a file titled `SAMPLE_TITLE`. */
export async function refuseSampleFile(db: Database, table: SourceTable): Promise<void> {
  const title = table.recordsAboveHeader.find(({ cells }) =>
    cells.some((text) => cleanCellText(text) === SAMPLE_TITLE),
  );
  if (!title || (await getCurrentManifest(db)).isSample) return;
  throw createFileError(
    `The title "${SAMPLE_TITLE}" marks a file from a sample database. This database takes only real data.`,
    title.line,
  );
}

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
