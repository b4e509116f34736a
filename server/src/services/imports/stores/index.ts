import type { ImportKind } from '@laneworth/core/imports';
import {
  rebuildCatalog,
  rebuildRegionParts,
  rebuildStyleParts,
  rebuildVinPatternParts,
} from '../../sync/catalog-parts';
import { FILE_FORMATS } from '../formats';
import type { ImportStore } from './import-store';
import {
  prepareStagedPatterns,
  prepareStagedStyles,
  retireAddedStyles,
  STYLE_NUMBER_EXPRESSION,
} from './table/catalog-rules';
import { refuseExcessOptions } from './table/option-rules';
import { createTableStore } from './table/table-store';
import { valueStore } from './values/value-store';

export const IMPORT_STORES: Record<ImportKind, ImportStore> = {
  values: valueStore,
  styles: createTableStore({
    format: FILE_FORMATS.styles,
    table: 'vehicle_style',
    internalFields: ['is_built_in'],
    generatedFields: { number: STYLE_NUMBER_EXPRESSION },
    prepareStagedRows: prepareStagedStyles,
    removeAddedRows: retireAddedStyles,
    rebuildManifest: rebuildCatalog,
  }),
  'vin-patterns': createTableStore({
    format: FILE_FORMATS['vin-patterns'],
    table: 'vin_pattern',
    prepareStagedRows: prepareStagedPatterns,
    rebuildManifest: rebuildVinPatternParts,
  }),
  'mileage-rules': createTableStore({
    format: FILE_FORMATS['mileage-rules'],
    table: 'mileage_rule',
    rebuildManifest: rebuildStyleParts,
  }),
  options: createTableStore({
    format: FILE_FORMATS.options,
    table: 'option_adjustment',
    prepareStagedRows: refuseExcessOptions,
    rebuildManifest: rebuildStyleParts,
  }),
  'state-adjustments': createTableStore({
    format: FILE_FORMATS['state-adjustments'],
    table: 'region_adjustment',
    rebuildManifest: rebuildRegionParts,
  }),
  'auction-sales': createTableStore({
    format: FILE_FORMATS['auction-sales'],
    table: 'auction_sale',
  }),
};
