import { formatCount } from '@laneworth/core/format';
import {
  type Confirmation,
  LARGE_MOVE_PERCENT,
  MAX_PREVIEW_EXAMPLES,
  type Mover,
} from '@laneworth/core/imports';
import type { Database } from '../../../../db/connection';
import {
  listNamedStyles,
  listRetiredStyleNumbers,
  listStyleNumbersWithoutRule,
} from '../../../guide/styles';
import {
  decodeListing,
  type Listing,
  listValueDays,
  type ValueDay,
} from '../../../guide/value-days';
import type { Comparison } from '../import-store';
import { replayDays } from './replay-days';
import { createRowTally, type Move, tallyRow } from './row-tally';
import { listStagedDates } from './staged-days';

const CONFIRMATION_LABELS: Record<Confirmation['code'], string> = {
  large_moves: `Moves over ${LARGE_MOVE_PERCENT}%`,
  styles_left_out: 'Left out since the last file',
  no_mileage_rule: 'Values with no mileage rule',
};

async function listConfirmations(
  db: Database,
  candidates: readonly [code: Confirmation['code'], styleNumbers: number[]][],
): Promise<Confirmation[]> {
  const confirmations: Confirmation[] = [];
  for (const [code, styleNumbers] of candidates) {
    if (styleNumbers.length === 0) continue;
    confirmations.push({
      code,
      message: `${CONFIRMATION_LABELS[code]}: ${formatCount(styleNumbers.length, 'style')}.`,
      styleCount: styleNumbers.length,
      examples: await listNamedStyles(db, styleNumbers.slice(0, MAX_PREVIEW_EXAMPLES)),
    });
  }
  return confirmations;
}

async function listMovers(db: Database, moves: readonly Move[]): Promise<Mover[]> {
  const styleNumbers = moves.map((move) => move.styleNumber);
  const styles = await listNamedStyles(db, styleNumbers);
  return moves.flatMap(({ styleNumber, ...move }, index) => {
    const style = styles[index];
    return style ? [{ ...style, ...move }] : [];
  });
}

/** The styles that `lastDay` listed and `listing` does not, unless they are retired. */
async function listLeftOutStyleNumbers(
  db: Database,
  lastDay: ValueDay,
  listing: Listing,
): Promise<number[]> {
  const retiredNumbers = new Set(await listRetiredStyleNumbers(db));
  const lastListing = await decodeListing(lastDay.listing);
  return [...lastListing.keys()].filter(
    (number) => lastListing[number] && !listing[number] && !retiredNumbers.has(number),
  );
}

export async function compareValueRows(
  transaction: Database,
  stagingTable: string,
): Promise<Comparison> {
  const dates = await listStagedDates(transaction, stagingTable);
  const [firstDate] = dates;
  const lastDate = dates.at(-1);
  if (!firstDate || !lastDate) throw new Error(`${stagingTable} holds no value rows`);

  const tally = createRowTally();
  let listing: Listing = new Uint8Array();
  for await (const day of replayDays(transaction, stagingTable, (row) => tallyRow(tally, row))) {
    listing = day.listing;
    if (day.date === lastDate) break;
  }

  const publishedDays = await listValueDays(transaction);
  const lastDay = publishedDays.at(-1);
  const isNewDay = lastDay !== undefined && lastDate > lastDay.valueDate;
  const leftOut = isNewDay ? await listLeftOutStyleNumbers(transaction, lastDay, listing) : [];
  const moves = [...tally.largestMoves.values()].sort(
    (left, right) => Math.abs(right.percent) - Math.abs(left.percent),
  );
  const largeMoves = moves.filter((move) => Math.abs(move.percent) > LARGE_MOVE_PERCENT);
  const withoutRule = tally.hasChanges ? await listStyleNumbersWithoutRule(transaction) : [];

  return {
    ...tally.counts,
    hasChanges: tally.hasChanges,
    confirmations: await listConfirmations(transaction, [
      ['large_moves', largeMoves.map((move) => move.styleNumber)],
      ['styles_left_out', leftOut],
      ['no_mileage_rule', withoutRule.filter((number) => tally.valuedStyleNumbers.has(number))],
    ]),
    values: {
      firstDate,
      lastDate,
      dayCount: dates.length,
      correctedDayCount: publishedDays.filter((day) => dates.includes(day.valueDate)).length,
      movers: await listMovers(transaction, moves.slice(0, MAX_PREVIEW_EXAMPLES)),
    },
  };
}
