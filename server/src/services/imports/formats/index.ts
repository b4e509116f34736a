import type { ImportKind } from '@laneworth/core/imports';
import { MILEAGE_RULES_FORMAT, OPTIONS_FORMAT, STATE_ADJUSTMENTS_FORMAT } from './adjustments';
import { AUCTION_SALES_FORMAT } from './auction-sales';
import { STYLES_FORMAT, VIN_PATTERNS_FORMAT } from './catalog';
import { DELETE_COLUMN, type FileFormat } from './format';
import { VALUES_FORMAT } from './values';

export const FILE_FORMATS: Record<ImportKind, FileFormat> = {
  values: VALUES_FORMAT,
  styles: STYLES_FORMAT,
  'vin-patterns': VIN_PATTERNS_FORMAT,
  'mileage-rules': MILEAGE_RULES_FORMAT,
  options: OPTIONS_FORMAT,
  'state-adjustments': STATE_ADJUSTMENTS_FORMAT,
  'auction-sales': AUCTION_SALES_FORMAT,
};

/** In standard order, without `delete`. */
export function listDataColumnNames(kind: ImportKind): string[] {
  const columns = FILE_FORMATS[kind].columns.filter((column) => column !== DELETE_COLUMN);
  return columns.map((column) => column.name);
}
