import { BASE_SERIES, FIRST_MODEL_YEAR } from '@laneworth/core/vehicles';
import { normalizePatternKey } from '@laneworth/core/vin';
import { createNumberParser } from '../cells/numbers';
import { allowEmpty, createTextParser, parseFlag } from '../cells/text';
import { CellError } from '../reading/errors';
import { DELETE_COLUMN, type FileFormat, type ReadContext } from './format';
import {
  parseAmount,
  parseMiles,
  parseStyleId,
  parseStyleNumber,
  parseVehicleClass,
} from './shared-columns';

const MAX_NAME_LENGTH = 80;
const MAX_SERIES_RANK = 999;
const MAX_MODEL_YEARS_AHEAD = 2;
const MAX_STYLES_PER_PATTERN = 2000;

const parseName = createTextParser(MAX_NAME_LENGTH);
const parseWholeNumber = createNumberParser({ min: 0, max: Infinity });

function parseModelYear(text: string, { today }: ReadContext): number {
  const year = parseWholeNumber(text);
  const lastYear = parseInt(today, 10) + MAX_MODEL_YEARS_AHEAD;
  if (year >= FIRST_MODEL_YEAR && year <= lastYear) return year;
  throw new CellError(text, `is not a model year from ${FIRST_MODEL_YEAR} to ${lastYear}.`);
}

function parsePatternKey(text: string): string {
  const key = normalizePatternKey(text);
  if (key !== null) return key;
  throw new CellError(
    text,
    'is not a VIN pattern. Give positions 1-8, 10 and 11, each as a character, a [set] or *.',
  );
}

function parseStyleNumbers(text: string, context: ReadContext): number[] {
  const styleIds = text.match(/[^\s,;|]+/g) ?? [''];
  if (styleIds.length > MAX_STYLES_PER_PATTERN) {
    throw new CellError(text, `lists more than ${MAX_STYLES_PER_PATTERN} styles.`);
  }
  const styleNumbers = new Set(styleIds.map((styleId) => parseStyleNumber(styleId, context)));
  return [...styleNumbers].sort((left, right) => left - right);
}

export const STYLES_FORMAT: FileFormat = {
  kind: 'styles',
  columns: [
    { name: 'style_id', aliases: ['id'], field: 'id', isKey: true, parse: parseStyleId },
    { name: 'year', aliases: ['model_year'], parse: parseModelYear },
    { name: 'make', parse: parseName },
    { name: 'model', parse: parseName },
    { name: 'series', aliases: ['trim'], parse: allowEmpty(parseName, BASE_SERIES) },
    { name: 'body_style', aliases: ['body'], parse: parseName },
    { name: 'drive', parse: parseName },
    { name: 'engine', parse: parseName },
    { name: 'class', parse: parseVehicleClass },
    {
      name: 'series_rank',
      isOptional: true,
      parse: allowEmpty(createNumberParser({ min: 0, max: MAX_SERIES_RANK }), 0),
    },
    { name: 'msrp', isOptional: true, parse: allowEmpty(parseAmount, null) },
    { name: 'base_mileage', isOptional: true, parse: allowEmpty(parseMiles, null) },
    { name: 'provisional', field: 'is_provisional', isOptional: true, parse: parseFlag },
    { name: 'retired', field: 'is_retired', isOptional: true, parse: parseFlag },
  ],
};

export const VIN_PATTERNS_FORMAT: FileFormat = {
  kind: 'vin-patterns',
  columns: [
    {
      name: 'vin_pattern',
      aliases: ['vin_prefix'],
      field: 'key',
      isKey: true,
      parse: parsePatternKey,
    },
    { name: 'style_ids', field: 'style_numbers', isStyleReference: true, parse: parseStyleNumbers },
    DELETE_COLUMN,
  ],
};
