import {
  BLOCK_PART_KINDS,
  createZeroMatrix,
  encodeChanges,
  encodeListingDays,
  getHistoryStartDate,
  resizeMatrix,
  type ValueMatrix,
} from '@laneworth/core/sync';
import type { Database } from '../../db/connection';
import { countStyleNumbers } from '../guide/styles';
import { computeListingDays, listValueDays } from '../guide/value-days';
import { buildBlockParts, computeSha256 } from './part-builder';
import { saveParts } from './part-store';
import { getCurrentManifest, type ManifestContent, replaceParts, saveVersion } from './versions';

async function buildValueContent(
  transaction: Database,
  newestMatrix: ValueMatrix,
): Promise<Pick<ManifestContent, 'values' | 'parts'>> {
  const days = await listValueDays(transaction);
  const lastDay = days.at(-1);
  if (!lastDay) return { values: null, parts: [] };

  const listingDays = await computeListingDays(days, await countStyleNumbers(transaction));
  const matrixRowCount = listingDays.length;
  const matrix = resizeMatrix(newestMatrix, matrixRowCount);
  const snapshotBlocks = encodeChanges(createZeroMatrix(matrixRowCount), matrix);
  const newestParts = await saveParts(transaction, [
    ...(await buildBlockParts('snapshot', null, snapshotBlocks)),
    ...(await buildBlockParts('listing-days', null, encodeListingDays(listingDays))),
  ]);

  const startDate = getHistoryStartDate(lastDay.valueDate);
  const [firstDay = lastDay, ...laterDays] = days.filter((day) => day.valueDate >= startDate);
  return {
    values: {
      valueDate: lastDay.valueDate,
      firstDate: firstDay.valueDate,
      matrixRowCount,
      matrixHash: computeSha256(matrix),
    },
    parts: [...newestParts, ...laterDays.flatMap((day) => day.parts)],
  };
}

/** Saves the version that `value_day` now describes, whose newest day is `newestMatrix`. */
export async function saveValueVersion(
  transaction: Database,
  newestMatrix: ValueMatrix,
): Promise<void> {
  const { values, parts } = await buildValueContent(transaction, newestMatrix);
  const manifest = await getCurrentManifest(transaction);
  await saveVersion(transaction, { ...replaceParts(manifest, BLOCK_PART_KINDS, parts), values });
}
