import { rebaseRecord } from '../../../lib/q-list/records';
import type { ListTransaction } from '../storage/list-storage';

const RECORDS_PER_BATCH = 200;

/**
 * Queues the items that are newer than `restoredRevision`, and resets the cursor, so that the next
 * pull lists every item and upload that the server still has.
 */
export async function recoverFromRestore(
  { items, media, cursor, markChanged }: ListTransaction,
  restoredRevision: number,
): Promise<void> {
  await cursor.setRevision(0);
  await media.clearConfirmations();
  while (true) {
    const records = await items.listNewerThan(restoredRevision, RECORDS_PER_BATCH);
    if (records.length === 0) return;
    await items.putRecords(records.map((record) => rebaseRecord(record, restoredRevision)));
    markChanged(records.map(({ item }) => item.id));
  }
}
