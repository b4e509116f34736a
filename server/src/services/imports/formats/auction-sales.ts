import { normalizeVin, vinSchema } from '@laneworth/core/vin';
import { parsePastDate } from '../cells/dates';
import { createNumberParser } from '../cells/numbers';
import { allowEmpty, createCodeParser, createTextParser } from '../cells/text';
import { CellError } from '../reading/errors';
import { DELETE_COLUMN, type FileFormat } from './format';
import { parseAmount, parseMiles, STYLE_REFERENCE_COLUMN } from './shared-columns';

const MAX_ID_LENGTH = 80;
const MAX_AUCTION_NAME_LENGTH = 120;

const parseId = createCodeParser(MAX_ID_LENGTH, 'lower');

function parseVin(text: string): string {
  const vin = normalizeVin(text);
  if (vinSchema.safeParse(vin).success) return vin;
  throw new CellError(text, 'is not a VIN: 17 letters and digits, with no I, O or Q.');
}

export const AUCTION_SALES_FORMAT: FileFormat = {
  kind: 'auction-sales',
  columns: [
    { name: 'sale_id', aliases: ['id'], field: 'id', isKey: true, parse: parseId },
    { name: 'auction_id', parse: parseId },
    { name: 'auction_name', parse: createTextParser(MAX_AUCTION_NAME_LENGTH) },
    { name: 'sale_date', aliases: ['date'], parse: parsePastDate },
    STYLE_REFERENCE_COLUMN,
    { name: 'vin', isOptional: true, parse: allowEmpty(parseVin, null) },
    { name: 'mileage', parse: parseMiles },
    { name: 'condition_grade', parse: createNumberParser({ min: 1, max: 5, maxDecimals: 1 }) },
    { name: 'price', aliases: ['sale_price'], parse: parseAmount },
    DELETE_COLUMN,
  ],
};
