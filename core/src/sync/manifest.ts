import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import { z } from 'zod';
import { type CalendarDate, calendarDateSchema, toCalendarDate } from '../calendar';

const HISTORY_MONTH_COUNT = 12;

/** The limit of a part's compressed size. */
export const MAX_PART_BYTES = 256 * 1024;

const JSON_PART_KINDS = ['styles', 'nameplates', 'vin-patterns', 'regions'] as const;
export const BLOCK_PART_KINDS = ['snapshot', 'listing-days', 'changes'] as const;

export type JsonPartKind = (typeof JSON_PART_KINDS)[number];
export type BlockPartKind = (typeof BLOCK_PART_KINDS)[number];
export type PartKind = JsonPartKind | BlockPartKind;

export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

const partSchema = z.object({
  /** SHA-256 of the uncompressed content. */
  hash: sha256Schema,
  kind: z.enum([...JSON_PART_KINDS, ...BLOCK_PART_KINDS]),
  /** The day that a `changes` part leads to. Null for other kinds. */
  date: calendarDateSchema.nullable(),
  /** The compressed size. */
  byteCount: z.int(),
});

const valuesHeaderSchema = z.object({
  /** The newest published day. */
  valueDate: calendarDateSchema,
  /** The oldest published day of the last 12 months. Each later day has `changes` parts. */
  firstDate: calendarDateSchema,
  /** The row count and the SHA-256 of the value matrix of `valueDate`. */
  matrixRowCount: z.int(),
  matrixHash: sha256Schema,
});

const versionHeaderSchema = z.object({
  /** SHA-256 of the rest of the manifest. */
  dataVersion: sha256Schema,
  isSample: z.boolean(),
  /** Retired styles are not counted. */
  styleCount: z.int(),
  provisionalYears: z.array(z.int()),
  values: valuesHeaderSchema.nullable(),
});

export const syncQuerySchema = z.object({ since: z.string().max(200).optional() });

export const syncDeltaSchema = versionHeaderSchema.extend({
  /** `since`, or null if the server does not know that version: `addedParts` then lists all parts. */
  baseVersion: sha256Schema.nullable(),
  addedParts: z.array(partSchema),
  removedHashes: z.array(sha256Schema),
});

export type Part = z.infer<typeof partSchema>;
export type VersionHeader = z.infer<typeof versionHeaderSchema>;
export type SyncDelta = z.infer<typeof syncDeltaSchema>;

/** One version of the guide. The order of `parts` has no meaning. */
export interface Manifest extends VersionHeader {
  parts: Part[];
}

export function subtractParts(parts: readonly Part[], excludedParts: readonly Part[]): Part[] {
  const excludedHashes = new Set(excludedParts.map((part) => part.hash));
  return parts.filter((part) => !excludedHashes.has(part.hash));
}

/** A device discards `snapshot` parts after use, so each delta to another version lists them. */
export function computeSyncDelta(base: Manifest | null, target: Manifest): SyncDelta {
  const { parts, ...header } = target;
  if (base?.dataVersion === target.dataVersion) {
    return { ...header, baseVersion: base.dataVersion, addedParts: [], removedHashes: [] };
  }
  const heldParts = base?.parts.filter((part) => part.kind !== 'snapshot') ?? [];
  return {
    ...header,
    baseVersion: base?.dataVersion ?? null,
    addedParts: subtractParts(parts, heldParts),
    removedHashes: subtractParts(heldParts, parts).map((part) => part.hash),
  };
}

/** @param heldParts The parts of the version that the device sent as `since`. */
export function applySyncDelta(heldParts: readonly Part[], delta: SyncDelta): Manifest {
  const { baseVersion, addedParts, removedHashes, ...header } = delta;
  const removed = new Set(removedHashes);
  const keptParts = baseVersion === null ? [] : heldParts.filter((part) => !removed.has(part.hash));
  return { ...header, parts: [...keptParts, ...addedParts] };
}

/** The oldest date that a device keeps while `valueDate` is the newest. */
export function getHistoryStartDate(valueDate: CalendarDate): CalendarDate {
  return toCalendarDate(subMonths(parseISO(valueDate), HISTORY_MONTH_COUNT));
}
