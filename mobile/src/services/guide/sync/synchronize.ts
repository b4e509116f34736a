import { applySyncDelta, type Manifest, type Part, subtractParts } from '@laneworth/core/sync';
import { toGuideStatus } from '../guide-store';
import { deleteParts, listStoredParts, type StoredPart } from '../part-storage';
import type { CurrentValues } from '../value-pages';
import { createPartDownloader, type DownloadParts } from './part-downloader';
import type { SyncContext } from './sync-context';
import {
  advanceMatrix,
  decodeSnapshot,
  hasSameCurrentValues,
  readListingDays,
} from './value-builder';

async function switchVersion(
  { store, signal, onSwitch }: SyncContext,
  activeParts: readonly Part[],
  { parts, ...header }: Manifest,
  { values, hasHistory }: { values: CurrentValues | null; hasHistory: boolean },
): Promise<void> {
  const state = { header, hasHistory };
  const usedSnapshotParts = parts.filter((part) => part.kind === 'snapshot');
  await store.switchVersion(signal, {
    state,
    values,
    addedParts: subtractParts(parts, activeParts),
    removedParts: [...subtractParts(activeParts, parts), ...usedSnapshotParts],
  });
  onSwitch(toGuideStatus(state));
}

/** Frees the space of an interrupted download whose version has since been replaced. */
async function deleteObsoleteDownloads(
  { store, signal }: SyncContext,
  storedParts: readonly StoredPart[],
  target: Manifest,
): Promise<void> {
  const inactiveParts = storedParts.filter((part) => !part.isActive);
  const parts = subtractParts(inactiveParts, target.parts);
  if (parts.length === 0) return;
  await store.runWrite(signal, (transaction) => deleteParts(transaction, parts));
}

/** Switches as soon as lookups work, which is safe only when the device has no history to lose. */
async function runFirstSync(
  context: SyncContext,
  activeParts: readonly Part[],
  target: Manifest,
  downloadParts: DownloadParts,
): Promise<void> {
  const lookupParts = target.parts.filter((part) => part.kind !== 'changes');
  const historyParts = target.parts.filter((part) => part.kind === 'changes');

  if (context.store.getState()?.header.dataVersion !== target.dataVersion) {
    await downloadParts(lookupParts, 'lookup');
    const matrix = await decodeSnapshot(context, target);
    const values = { matrix, listingDays: await readListingDays(context, target) };
    const hasHistory = historyParts.length === 0;
    await switchVersion(
      context,
      activeParts,
      { ...target, parts: lookupParts },
      { values, hasHistory },
    );
    if (hasHistory) return;
  }
  await downloadParts(historyParts, 'history');
  await switchVersion(context, lookupParts, target, { values: null, hasHistory: true });
}

async function runUpdate(
  context: SyncContext,
  base: Manifest,
  target: Manifest,
  downloadParts: DownloadParts,
): Promise<void> {
  const keptParts = target.parts.filter((part) => part.kind !== 'snapshot');
  await downloadParts(keptParts, 'update');
  if (hasSameCurrentValues(base, target)) {
    return switchVersion(context, base.parts, target, { values: null, hasHistory: true });
  }

  let matrix = await advanceMatrix(context, base, target);
  if (!matrix) {
    await downloadParts(target.parts, 'update');
    matrix = await decodeSnapshot(context, target);
  }
  const values = { matrix, listingDays: await readListingDays(context, target) };
  await switchVersion(context, base.parts, target, { values, hasHistory: true });
}

export async function synchronizeGuide(context: SyncContext): Promise<void> {
  const state = context.store.getState();
  const since = state?.hasHistory ? state.header.dataVersion : null;
  const delta = await context.api.fetchDelta(since, context.signal);
  if (delta.dataVersion === since) return;

  const storedParts = await listStoredParts(context.store.database);
  const activeParts = storedParts.filter((part) => part.isActive);
  const target = applySyncDelta(activeParts, delta);
  await deleteObsoleteDownloads(context, storedParts, target);

  const downloadParts = createPartDownloader(context, storedParts);
  if (state?.hasHistory && state.header.values) {
    await runUpdate(context, { ...state.header, parts: activeParts }, target, downloadParts);
  } else {
    await runFirstSync(context, activeParts, target, downloadParts);
  }
}
