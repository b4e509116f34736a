import { isAccessRefusal } from '@laneworth/core/errors';
import { MAX_PART_BYTES, type Part } from '@laneworth/core/sync';
import { ConnectionError } from '../../../lib/errors';
import type { SyncProgress } from '../guide-types';
import { type DownloadedPart, insertParts, type StoredPart } from '../part-storage';
import { computeHash, type SyncContext } from './sync-context';

const MAX_PARTS_PER_BATCH = 6;

interface BatchResult {
  downloads: DownloadedPart[];
  errors: unknown[];
}

/** Stores those of `parts` that the device lacks, as inactive parts. */
export type DownloadParts = (parts: readonly Part[], stage: SyncProgress['stage']) => Promise<void>;

export function sumBytes(parts: readonly Part[]): number {
  return parts.reduce((sum, part) => sum + part.byteCount, 0);
}

/** A batch's requests share the connection, so their total size is what must beat the timeout. */
function splitIntoBatches(parts: readonly Part[]): Part[][] {
  const batches: Part[][] = [];
  for (const part of parts) {
    const batch = batches[batches.length - 1];
    const hasRoom =
      batch &&
      batch.length < MAX_PARTS_PER_BATCH &&
      sumBytes(batch) + part.byteCount <= MAX_PART_BYTES;
    if (hasRoom) batch.push(part);
    else batches.push([part]);
  }
  return batches;
}

async function fetchVerifiedPart(context: SyncContext, part: Part): Promise<DownloadedPart> {
  const content = await context.api.fetchPart(part.hash, context.signal);
  if ((await computeHash(context, content)) === part.hash) return { part, content };
  throw new ConnectionError(`content of part ${part.hash} does not match its hash`);
}

/** Never rejects, so that a batch fetched ahead can be abandoned. */
async function fetchBatch(context: SyncContext, batch: readonly Part[] = []): Promise<BatchResult> {
  const results = await Promise.allSettled(batch.map((part) => fetchVerifiedPart(context, part)));
  return {
    downloads: results.filter((result) => result.status === 'fulfilled').map(({ value }) => value),
    errors: results
      .filter((result) => result.status === 'rejected')
      .map(({ reason }): unknown => reason),
  };
}

export function createPartDownloader(
  context: SyncContext,
  storedParts: readonly StoredPart[],
): DownloadParts {
  const { store, signal, onProgress } = context;
  const storedHashes = new Set(storedParts.map((part) => part.hash));
  const activeHashes = new Set(
    storedParts.filter((part) => part.isActive).map((part) => part.hash),
  );

  async function storeDownloads(downloads: readonly DownloadedPart[]): Promise<void> {
    if (downloads.length === 0) return;
    await store.runWrite(signal, (transaction) => insertParts(transaction, downloads));
    for (const { part } of downloads) storedHashes.add(part.hash);
  }

  return async (parts, stage) => {
    const missingParts = parts.filter((part) => !storedHashes.has(part.hash));
    const totalBytes = sumBytes(parts.filter((part) => !activeHashes.has(part.hash)));
    let completedBytes = totalBytes - sumBytes(missingParts);
    onProgress({ stage, completedBytes, totalBytes });

    const batches = splitIntoBatches(missingParts);
    let pendingBatch = fetchBatch(context, batches[0]);
    for (let index = 0; index < batches.length; index++) {
      const { downloads, errors } = await pendingBatch;
      // A refusal signs the user out, so no other failure may hide it.
      const refusal = errors.find(isAccessRefusal);
      if (refusal) throw refusal;
      // The next batch downloads while SQLite stores this one.
      if (errors.length === 0) pendingBatch = fetchBatch(context, batches[index + 1]);
      await storeDownloads(downloads);
      if (errors.length > 0) throw errors[0];
      completedBytes += sumBytes(downloads.map(({ part }) => part));
      onProgress({ stage, completedBytes, totalBytes });
    }
  };
}
