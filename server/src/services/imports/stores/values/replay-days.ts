import type { CalendarDate } from '@laneworth/core/calendar';
import {
  applyChanges,
  FIGURE_COUNT,
  getMatrixRow,
  resizeMatrix,
  type ValueMatrix,
} from '@laneworth/core/sync';
import type { Database } from '../../../../db/connection';
import { countStyleNumbers } from '../../../guide/styles';
import {
  decodeListing,
  type Listing,
  listValueDays,
  loadCurrentMatrix,
  type ValueDay,
} from '../../../guide/value-days';
import { loadBlocks } from '../../../sync/part-store';
import { listStagedDates, loadStagedRows, STAGED_ROW_LENGTH } from './staged-days';

/** A day as it will be once the staged rows are published. The next day reuses its matrices. */
export interface ReplayedDay {
  date: CalendarDate;
  publishedDay: ValueDay | undefined;
  previousMatrix: ValueMatrix;
  matrix: ValueMatrix;
  listing: Listing;
}

export interface StagedValueRow {
  date: CalendarDate;
  styleNumber: number;
  /** What the style would have on `date` without this row. Valid only during the callback. */
  oldAmounts: Int32Array;
  newAmounts: Int32Array;
  /** A published file of `date` already lists the style. */
  wasListed: boolean;
}

function copyListedRows(source: ValueMatrix, target: ValueMatrix, listing: Listing): void {
  for (let row = listing.indexOf(1); row >= 0; row = listing.indexOf(1, row + 1)) {
    target.set(getMatrixRow(source, row), row * FIGURE_COUNT);
  }
}

function mergeStagedRows(
  { date, matrix, listing }: ReplayedDay,
  stagedRows: Int32Array,
  onStagedRow?: (row: StagedValueRow) => void,
): void {
  for (let offset = 0; offset < stagedRows.length; offset += STAGED_ROW_LENGTH) {
    const styleNumber = stagedRows[offset] ?? 0;
    const newAmounts = stagedRows.subarray(offset + 1, offset + STAGED_ROW_LENGTH);
    onStagedRow?.({
      date,
      styleNumber,
      oldAmounts: getMatrixRow(matrix, styleNumber),
      newAmounts,
      wasListed: listing[styleNumber] === 1,
    });
    matrix.set(newAmounts, styleNumber * FIGURE_COUNT);
    listing[styleNumber] = 1;
  }
}

/**
 * Yields every day from the first staged date on, oldest first. Later published days are included,
 * because a style that they left out carries a corrected value forward.
 */
export async function* replayDays(
  transaction: Database,
  stagingTable: string,
  onStagedRow?: (row: StagedValueRow) => void,
): AsyncGenerator<ReplayedDay> {
  const stagedDates = await listStagedDates(transaction, stagingTable);
  const publishedDays = await listValueDays(transaction, stagedDates[0]);
  const rowCount = await countStyleNumbers(transaction);

  const publishedMatrix = resizeMatrix(await loadCurrentMatrix(transaction), rowCount);
  for (const day of publishedDays) {
    applyChanges(publishedMatrix, await loadBlocks(transaction, day.parts), -1);
  }
  const matrix = publishedMatrix.slice();
  const previousMatrix = publishedMatrix.slice();

  const dates = new Set([...stagedDates, ...publishedDays.map((day) => day.valueDate)]);
  for (const date of [...dates].sort()) {
    const publishedDay = publishedDays.find((day) => day.valueDate === date);
    const listing = new Uint8Array(rowCount);
    if (publishedDay) {
      applyChanges(publishedMatrix, await loadBlocks(transaction, publishedDay.parts), 1);
      listing.set(await decodeListing(publishedDay.listing));
      copyListedRows(publishedMatrix, matrix, listing);
    }
    const day = { date, publishedDay, previousMatrix, matrix, listing };
    mergeStagedRows(day, await loadStagedRows(transaction, stagingTable, date), onStagedRow);
    yield day;
    previousMatrix.set(matrix);
  }
}
