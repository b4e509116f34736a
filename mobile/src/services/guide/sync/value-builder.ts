import {
  applyChanges,
  type Block,
  createZeroMatrix,
  decodeListingDays,
  type ListingDays,
  type Manifest,
  type Part,
  type PartKind,
  resizeMatrix,
  subtractParts,
  type ValueMatrix,
} from '@laneworth/core/sync';
import { deleteParts, readBlocks } from '../part-storage';
import { getBytes, readCurrentMatrix } from '../value-pages';
import { sumBytes } from './part-downloader';
import { computeHash, type SyncContext } from './sync-context';

/** Past this many bytes of changes, a snapshot is quicker to download than they are to apply. */
const MAX_REPLAYED_BYTES = 3 * 1024 * 1024;

function listParts({ parts }: Manifest, kind: PartKind): Part[] {
  return parts.filter((part) => part.kind === kind);
}

/** The parts of `kind` that `manifest` has and `other` lacks. */
function listExclusiveParts(manifest: Manifest, other: Manifest, kind: PartKind): Part[] {
  return subtractParts(listParts(manifest, kind), listParts(other, kind));
}

async function applyParts(
  { store }: SyncContext,
  matrix: ValueMatrix,
  parts: readonly Part[],
  sign: 1 | -1,
): Promise<void> {
  for (const part of parts) applyChanges(matrix, await readBlocks(store.database, part), sign);
}

export function hasSameCurrentValues(base: Manifest, target: Manifest): boolean {
  return (
    base.values?.matrixHash === target.values?.matrixHash &&
    listExclusiveParts(target, base, 'listing-days').length === 0
  );
}

/**
 * Derives the target's matrix from the stored one, by undoing the days that the target lacks and
 * applying its new ones. Resolves to null unless the result has the target's hash, which it lacks
 * if the versions differ on or before the first day that both cover.
 */
export async function advanceMatrix(
  context: SyncContext,
  base: Manifest,
  target: Manifest,
): Promise<ValueMatrix | null> {
  const { values: baseValues } = base;
  const { values: targetValues } = target;
  if (!baseValues || !targetValues) return null;

  const isInBothPeriods = ({ date }: Part): boolean =>
    date !== null && date > baseValues.firstDate && date > targetValues.firstDate;
  const removedParts = listExclusiveParts(base, target, 'changes').filter(isInBothPeriods);
  const addedParts = listExclusiveParts(target, base, 'changes').filter(isInBothPeriods);
  if (sumBytes(removedParts) + sumBytes(addedParts) > MAX_REPLAYED_BYTES) return null;

  const storedMatrix = await readCurrentMatrix(context.store.database, baseValues.matrixRowCount);
  // A typed array ignores writes past its end, which are those to rows that the target lacks.
  const matrix = resizeMatrix(storedMatrix, targetValues.matrixRowCount);
  await applyParts(context, matrix, removedParts, -1);
  await applyParts(context, matrix, addedParts, 1);
  return (await computeHash(context, getBytes(matrix))) === targetValues.matrixHash ? matrix : null;
}

/** The target's snapshot parts must be stored. */
export async function decodeSnapshot(context: SyncContext, target: Manifest): Promise<ValueMatrix> {
  if (!target.values) return createZeroMatrix(0);
  const parts = listParts(target, 'snapshot');
  const matrix = createZeroMatrix(target.values.matrixRowCount);
  await applyParts(context, matrix, parts, 1);
  if ((await computeHash(context, getBytes(matrix))) === target.values.matrixHash) return matrix;

  await context.store.runWrite(context.signal, (transaction) => deleteParts(transaction, parts));
  throw new Error(`stored snapshot of version ${target.dataVersion} does not match matrixHash`);
}

export async function readListingDays(
  { store }: SyncContext,
  target: Manifest,
): Promise<ListingDays> {
  const blocks: Block[] = [];
  for (const part of listParts(target, 'listing-days')) {
    blocks.push(...(await readBlocks(store.database, part)));
  }
  return decodeListingDays(blocks, target.values?.matrixRowCount ?? 0);
}
