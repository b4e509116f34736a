import type { CalendarDate } from '@laneworth/core/calendar';
import type { Figures, GuideEntry } from '@laneworth/core/valuation';
import type { Nameplate, VehicleClass } from '@laneworth/core/vehicles';

export interface GuideStatus {
  dataVersion: string;
  /** The newest published value date, or null if the operator has published no values. */
  valueDate: CalendarDate | null;
  isSample: boolean;
  /** False between a first sync's early switch and the arrival of the 12 months. */
  hasHistory: boolean;
  styleCount: number;
  provisionalYears: readonly number[];
}

export interface ModelSummary {
  model: string;
  /** Each class that the model's styles have, commonest first. */
  classes: readonly VehicleClass[];
  /** The commonest body style. */
  bodyStyle: string;
  styleCount: number;
  /** The range of base wholesale Average, or null if no style has one. */
  valueRange: { low: number; high: number } | null;
}

export interface DailyFigures {
  date: CalendarDate;
  figures: Figures;
}

/** Offline queries. Each reads one data version, even while a sync switches versions. */
export interface GuideReader {
  /** Null before the first sync. */
  getStatus: () => Promise<GuideStatus | null>;
  listNameplates: () => Promise<readonly Nameplate[]>;
  /** Omits retired styles. */
  listModels: (year: number, make: string) => Promise<ModelSummary[]>;
  /** Omits retired styles. */
  listEntries: (year: number, make: string, model: string) => Promise<GuideEntry[]>;
  /** In the order of `styleIds`. Includes retired styles and omits unknown ids. */
  getEntries: (styleIds: readonly string[]) => Promise<GuideEntry[]>;
  /** One item for each published day of the last 12 months, oldest first. */
  getValueHistory: (styleId: string) => Promise<DailyFigures[]>;
  /** The styles that a normalized 17-character VIN could be. Omits retired styles. */
  findEntriesByVin: (vin: string) => Promise<GuideEntry[]>;
}

export interface SyncProgress {
  /** `lookup` until lookups work, `history` for the rest of a first sync, else `update`. */
  stage: 'lookup' | 'history' | 'update';
  completedBytes: number;
  totalBytes: number;
}

export interface GuideSyncOptions {
  signal: AbortSignal;
  onProgress: (progress: SyncProgress) => void;
  /** Called after each commit that changes what the reader returns. */
  onSwitch: (status: GuideStatus) => void;
}

/** The device's copy of the catalog and values. */
export interface Guide extends GuideReader {
  /** On rejection the previous version stays whole, and the next call resumes the download. */
  synchronize: (options: GuideSyncOptions) => Promise<void>;
  /** Deletes all catalog and value data, partial downloads included. */
  clear: () => Promise<void>;
}
