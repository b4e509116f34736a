import { z } from 'zod';

export const IMPORT_KINDS = [
  'values',
  'styles',
  'vin-patterns',
  'mileage-rules',
  'options',
  'state-adjustments',
  'auction-sales',
] as const;

export type ImportKind = (typeof IMPORT_KINDS)[number];

export const importKindSchema = z.enum(IMPORT_KINDS);

export const IMPORT_KIND_LABELS: Record<ImportKind, string> = {
  values: 'Values',
  styles: 'Styles',
  'vin-patterns': 'VIN patterns',
  'mileage-rules': 'Mileage rules',
  options: 'Options',
  'state-adjustments': 'State adjustments',
  'auction-sales': 'Auction sales',
};

/** A year of full daily value files is about 5 GB. */
export const MAX_IMPORT_BYTES = 8 * 1024 ** 3;

export const MAX_STYLES_PER_FILE = 2_000_000;
export const MAX_DATES_PER_FILE = 4000;

export const MAX_IMPORT_ROWS: Record<ImportKind, number> = {
  values: 60_000_000,
  styles: MAX_STYLES_PER_FILE,
  'vin-patterns': 5_000_000,
  'mileage-rules': MAX_STYLES_PER_FILE,
  options: 10_000_000,
  'state-adjustments': 1000,
  'auction-sales': 10_000_000,
};

/** A larger move of any figure needs confirming. */
export const LARGE_MOVE_PERCENT = 15;

/** An older publication can no longer be rolled back. */
export const ROLLBACK_RETENTION_DAYS = 90;
