import { isDeepStrictEqual } from 'node:util';
import {
  applyChanges,
  createZeroMatrix,
  encodeChanges,
  fromListingDay,
  type Part,
  readFigures,
  resizeMatrix,
} from '@laneworth/core/sync';
import type { Database } from '../../../../db/connection';
import { countStyleNumbers } from '../../../guide/styles';
import {
  computeListingDays,
  encodeListing,
  listValueDays,
  loadCurrentMatrix,
} from '../../../guide/value-days';
import { buildBlockParts } from '../../../sync/part-builder';
import { loadBlocks, saveParts } from '../../../sync/part-store';
import { saveValueVersion } from '../../../sync/value-parts';
import type { CellValue } from '../../formats/format';
import type { ImportStore } from '../import-store';
import { compareValueRows } from './compare-values';
import { replayDays, type ReplayedDay } from './replay-days';
import { stageValueRows } from './staged-days';

const ROWS_PER_EXPORT_BATCH = 5000;

function listHashes(parts: readonly Part[]): string[] {
  return parts.map((part) => part.hash);
}

/** Writes a new revision of the day, unless it equals the published one. */
async function saveDay(
  transaction: Database,
  { date, publishedDay, previousMatrix, matrix, listing }: ReplayedDay,
  publicationId: number,
): Promise<void> {
  const builtParts = await buildBlockParts('changes', date, encodeChanges(previousMatrix, matrix));
  const encodedListing = await encodeListing(listing);
  const isUnchanged =
    publishedDay?.listing.equals(encodedListing) &&
    isDeepStrictEqual(listHashes(publishedDay.parts), listHashes(builtParts));
  if (isUnchanged) return;

  const parts = JSON.stringify(await saveParts(transaction, builtParts));
  await transaction
    .updateTable('valueDay')
    .set({ replacedBy: publicationId })
    .where('valueDate', '=', date)
    .where('replacedBy', 'is', null)
    .execute();
  await transaction
    .insertInto('valueDay')
    .values({ valueDate: date, publicationId, listing: encodedListing, parts })
    .execute();
}

async function publishValueRows(
  transaction: Database,
  stagingTable: string,
  publicationId: number,
): Promise<void> {
  let newestMatrix = createZeroMatrix(0);
  for await (const day of replayDays(transaction, stagingTable)) {
    await saveDay(transaction, day, publicationId);
    newestMatrix = day.matrix;
  }
  await saveValueVersion(transaction, newestMatrix);
}

/** The newest matrix is the sum of all days' changes, so it follows the revisions that are swapped. */
async function revertValuePublication(transaction: Database, publicationId: number): Promise<void> {
  const rowCount = await countStyleNumbers(transaction);
  const matrix = resizeMatrix(await loadCurrentMatrix(transaction), rowCount);
  const removedDays = await transaction
    .deleteFrom('valueDay')
    .where('publicationId', '=', publicationId)
    .returning('parts')
    .execute();
  const restoredDays = await transaction
    .updateTable('valueDay')
    .set({ replacedBy: null })
    .where('replacedBy', '=', publicationId)
    .returning('parts')
    .execute();
  for (const day of removedDays) applyChanges(matrix, await loadBlocks(transaction, day.parts), -1);
  for (const day of restoredDays) applyChanges(matrix, await loadBlocks(transaction, day.parts), 1);
  await saveValueVersion(transaction, matrix);
}

/** Each style's newest row, under the date of the file that last listed it. */
async function* exportValueRows(transaction: Database): AsyncGenerator<CellValue[][]> {
  const days = await listValueDays(transaction);
  const listingDays = await computeListingDays(days, await countStyleNumbers(transaction));
  const matrix = await loadCurrentMatrix(transaction);
  const rows: CellValue[][] = [];
  for (const [styleNumber, listingDay] of listingDays.entries()) {
    const date = fromListingDay(listingDay, days.at(-1)?.valueDate ?? null);
    if (date) rows.push([styleNumber, date, ...readFigures(matrix, styleNumber)]);
    if (rows.length === ROWS_PER_EXPORT_BATCH) yield rows.splice(0);
  }
  yield rows;
}

export const valueStore: ImportStore = {
  stageRows: stageValueRows,
  compareRows: compareValueRows,
  publishRows: publishValueRows,
  revertPublication: revertValuePublication,
  exportRows: exportValueRows,
};
