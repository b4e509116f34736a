import type { CalendarDate } from '@laneworth/core/calendar';
import type { ImportKind, ImportPreview } from '@laneworth/core/imports';
import type { Manifest, Part } from '@laneworth/core/sync';
import type { MileageRule, OptionAdjustment, RegionAdjustment } from '@laneworth/core/valuation';
import type { VehicleStyle } from '@laneworth/core/vehicles';
import type { Generated, JSONColumnType } from 'kysely';

interface ImportedRow {
  /** The publication that last wrote the row. */
  publicationId: number;
}

export interface GuideTables {
  publication: PublicationTable;
  stagedImport: StagedImportTable;
  replacedRow: { publicationId: number; content: unknown };
  vehicleStyle: VehicleStyleTable;
  vinPattern: ImportedRow & { key: string; styleNumbers: number[] };
  mileageRule: ImportedRow & MileageRule & { styleNumber: number };
  optionAdjustment: ImportedRow & OptionAdjustment & { styleNumber: number };
  regionAdjustment: ImportedRow & RegionAdjustment;
  valueDay: ValueDayTable;
  syncPart: { hash: string; gzipContent: Buffer };
  guideVersion: {
    dataVersion: string;
    manifest: JSONColumnType<Manifest>;
    supersededAt: Date | null;
  };
}

interface PublicationTable {
  id: Generated<number>;
  kind: ImportKind;
  fileName: string;
  isBuiltIn: boolean;
  summary: string;
  rowCount: number;
  publishedBy: string;
  publishedAt: Generated<Date>;
  rolledBackBy: string | null;
  rolledBackAt: Date | null;
}

/** `revision` and `preview` are null until the whole file has been read. */
interface StagedImportTable {
  id: Generated<number>;
  isBuiltIn: boolean;
  revision: number | null;
  preview: JSONColumnType<ImportPreview | null, string | null>;
  createdAt: Generated<Date>;
}

interface VehicleStyleTable extends VehicleStyle, ImportedRow {
  /** Dense from 0 and permanent: the style's row in a value matrix. */
  number: number;
  isRetired: boolean;
  /** The style was in the built-in catalog when that was last loaded. */
  isBuiltIn: boolean;
}

interface ValueDayTable extends ImportedRow {
  valueDate: CalendarDate;
  /** The publication that wrote the next revision of this day, or null for the current revision. */
  replacedBy: number | null;
  listing: Buffer;
  parts: JSONColumnType<Part[]>;
}
