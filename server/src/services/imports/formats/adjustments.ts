import { getRegionName, STATE_CODES } from '@laneworth/core/regions';
import { MAX_OPTION_CODE_LENGTH } from '@laneworth/core/valuation';
import { createNumberParser } from '../cells/numbers';
import { createChoiceParser, createCodeParser, createTextParser, parseFlag } from '../cells/text';
import { DELETE_COLUMN, type FileFormat } from './format';
import {
  createPercentParser,
  parseSignedAmount,
  parseVehicleClass,
  STYLE_REFERENCE_COLUMN,
} from './shared-columns';

const MAX_CENTS_PER_MILE = 100_000;
const MAX_OPTION_LABEL_LENGTH = 80;
const MAX_STATE_PERCENT = 50;

const parseCents = createNumberParser({ min: 0, max: MAX_CENTS_PER_MILE, unit: /¢$/ });

const parseState = createChoiceParser(
  STATE_CODES.flatMap((code) => [[code, code] as const, [getRegionName(code), code] as const]),
  'a US state or DC',
);

export const MILEAGE_RULES_FORMAT: FileFormat = {
  kind: 'mileage-rules',
  columns: [
    { ...STYLE_REFERENCE_COLUMN, isKey: true },
    { name: 'cents_per_mile_below', parse: parseCents },
    { name: 'cents_per_mile_above', parse: parseCents },
    { name: 'cap_percent', parse: createPercentParser(0, 100) },
    DELETE_COLUMN,
  ],
};

export const OPTIONS_FORMAT: FileFormat = {
  kind: 'options',
  columns: [
    { ...STYLE_REFERENCE_COLUMN, isKey: true },
    { name: 'code', isKey: true, parse: createCodeParser(MAX_OPTION_CODE_LENGTH, 'upper') },
    { name: 'label', parse: createTextParser(MAX_OPTION_LABEL_LENGTH) },
    { name: 'amount', parse: parseSignedAmount },
    { name: 'included_standard', parse: parseFlag },
    DELETE_COLUMN,
  ],
};

export const STATE_ADJUSTMENTS_FORMAT: FileFormat = {
  kind: 'state-adjustments',
  columns: [
    { name: 'state', isKey: true, parse: parseState },
    { name: 'class', isKey: true, parse: parseVehicleClass },
    { name: 'percent', parse: createPercentParser(-MAX_STATE_PERCENT, MAX_STATE_PERCENT) },
    DELETE_COLUMN,
  ],
};
