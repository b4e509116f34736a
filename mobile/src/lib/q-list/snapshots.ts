import { type CalendarDate, isStale } from '@laneworth/core/calendar';
import { type QListItem, savedVehicleSchema, type Snapshot } from '@laneworth/core/q-list';
import type { GuideEntry } from '@laneworth/core/valuation';
import type { VehicleStyle } from '@laneworth/core/vehicles';

/** A snapshot that has not been saved yet. */
export type SnapshotDraft = Omit<Snapshot, 'id' | 'savedAt'>;

/** False for a style that recent value files omit: its last figures must not be labeled as today's. */
export function hasCurrentValues(
  { valueDate }: Pick<GuideEntry, 'valueDate'>,
  guideValueDate: CalendarDate | null,
): boolean {
  return valueDate !== null && guideValueDate !== null && !isStale(valueDate, guideValueDate);
}

export function createSnapshotDraft(
  style: VehicleStyle,
  figures: Pick<Snapshot, 'inputs' | 'valuation' | 'figureKey'>,
  { dataVersion, isSample }: Pick<Snapshot, 'dataVersion' | 'isSample'>,
): SnapshotDraft {
  return {
    styleId: style.id,
    vehicle: savedVehicleSchema.parse(style),
    ...figures,
    dataVersion,
    isSample,
  };
}

/** Makes `snapshot` the current one, even if this device's clock is behind another's. */
export function prependSnapshot(item: QListItem, snapshot: Snapshot): QListItem {
  const savedAtMs = Math.max(
    Date.parse(snapshot.savedAt),
    Date.parse(item.snapshots[0].savedAt) + 1,
  );
  const savedAt = new Date(savedAtMs).toISOString();
  return { ...item, snapshots: [{ ...snapshot, savedAt }, ...item.snapshots] };
}

/** The labels of the selected options, as they read when the snapshot was taken. */
export function listOptionLabels({ valuation }: SnapshotDraft): string[] {
  const lines = valuation.matrices.find(({ total }) => total !== null)?.lines ?? [];
  return lines.filter(({ kind }) => kind === 'option').map(({ label }) => label);
}
