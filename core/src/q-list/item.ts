import { z } from 'zod';
import { figureKeySchema, getMatrix, valuationInputsSchema, valuationSchema } from '../valuation';
import { VEHICLE_CLASSES } from '../vehicles';
import { vinSchema } from '../vin';
import {
  LIMIT_MESSAGES,
  MAX_ITEM_JSON_LENGTH,
  MAX_MERGED_NOTE_LENGTH,
  MAX_SNAPSHOTS_PER_ITEM,
} from './limits';

const MAX_NAME_LENGTH = 200;
const nameSchema = z.string().max(MAX_NAME_LENGTH);

/** Devices generate the ids, so that a repeated write names the same record. */
export const recordIdSchema = z.uuid().lowercase();

export const savedVehicleSchema = z.object({
  year: z.int(),
  make: nameSchema,
  model: nameSchema,
  series: nameSchema,
  bodyStyle: nameSchema,
  drive: nameSchema,
  engine: nameSchema,
  class: z.enum(VEHICLE_CLASSES),
});

/** Immutable, and complete enough to be shown without the guide. */
const snapshotSchema = z.object({
  id: recordIdSchema,
  savedAt: z.iso.datetime({ precision: 3 }),
  styleId: nameSchema,
  vehicle: savedVehicleSchema,
  inputs: valuationInputsSchema,
  figureKey: figureKeySchema,
  valuation: valuationSchema,
  dataVersion: nameSchema,
  isSample: z.boolean(),
});

export const qListItemSchema = z.object({
  id: recordIdSchema,
  vin: vinSchema.nullable(),
  note: z.string(),
  /** Newest first. The first is the current one. */
  snapshots: z.tuple([snapshotSchema], snapshotSchema),
});

export type Snapshot = z.infer<typeof snapshotSchema>;
export type QListItem = z.infer<typeof qListItemSchema>;

/** The total of the market and condition that the user chose. */
export function getSavedTotal({
  valuation,
  figureKey,
}: Pick<Snapshot, 'valuation' | 'figureKey'>): number | null {
  return getMatrix(valuation, figureKey).total;
}

/** The message of the first limit that `item` exceeds, or null. */
export function findItemLimitViolation(item: QListItem): string | null {
  if (item.note.length > MAX_MERGED_NOTE_LENGTH) return LIMIT_MESSAGES.noteLength;
  if (item.snapshots.length > MAX_SNAPSHOTS_PER_ITEM) return LIMIT_MESSAGES.snapshotCount;
  if (JSON.stringify(item).length > MAX_ITEM_JSON_LENGTH) return LIMIT_MESSAGES.itemSize;
  return null;
}
