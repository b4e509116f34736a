import { IMPORT_KINDS, type ImportKind } from '@laneworth/core/imports';

/** The kinds on the Imports page. Values have a page of their own. */
export const REFERENCE_KINDS = IMPORT_KINDS.filter((kind) => kind !== 'values');

export const KIND_DESCRIPTIONS: Record<ImportKind, string> = {
  values:
    'One row for each style and day, in whole dollars. Rows dated on a past day correct that day. A style that is left out keeps its last values.',
  styles:
    'One row for each vehicle that dealers can look up. Every other file names a style by its style_id. To retire a style, put yes under retired.',
  'vin-patterns':
    'One row for each pattern of VIN positions 1 to 8, 10 and 11, with the ids of the styles that it may be, separated by spaces.',
  'mileage-rules':
    'One row for each style: the cents that each mile under or over the expected mileage is worth, and the cap as a percentage of the base.',
  options:
    'One row for each option of a style. A negative amount deducts, and standard equipment adds nothing.',
  'state-adjustments':
    'One row for each state and class (car, truck or suv). A percent of 2 adds 2%.',
  'auction-sales': 'One row for each sale. Dealers see them in the Market Report.',
};
