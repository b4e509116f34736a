import { MAX_MILEAGE } from '@laneworth/core/valuation';
import { VEHICLE_CLASSES } from '@laneworth/core/vehicles';
import { createNumberParser } from '../cells/numbers';
import { createChoiceParser, createCodeParser } from '../cells/text';
import { CellError } from '../reading/errors';
import type { Column, ReadContext } from './format';

const MAX_STYLE_ID_LENGTH = 200;
/** Four times this must fit an int32, for the value codec. */
const MAX_AMOUNT = 99_999_999;
const DOLLAR_UNIT = /US\$|\$|USD/i;

export const parseAmount = createNumberParser({ min: 0, max: MAX_AMOUNT, unit: DOLLAR_UNIT });

export const parseSignedAmount = createNumberParser({
  min: -MAX_AMOUNT,
  max: MAX_AMOUNT,
  unit: DOLLAR_UNIT,
});

export const parseMiles = createNumberParser({ min: 0, max: MAX_MILEAGE, unit: /(miles|mi\.?)$/i });

export const parseVehicleClass = createChoiceParser(
  VEHICLE_CLASSES.map((name) => [name, name]),
  `one of ${VEHICLE_CLASSES.join(', ')}`,
);

export function createPercentParser(min: number, max: number): (text: string) => number {
  return createNumberParser({ min, max, maxDecimals: 2, unit: /%/ });
}

export const parseStyleId = createCodeParser(MAX_STYLE_ID_LENGTH, 'lower');

export function parseStyleNumber(text: string, context: ReadContext): number {
  const styleNumber =
    context.styleNumbers.get(text) ??
    context.styleNumbers.get(text.toLowerCase()) ??
    context.assignStyleNumber?.(parseStyleId(text));
  if (styleNumber === undefined) throw new CellError(text, 'is not a style in the catalog.');
  return styleNumber;
}

export const STYLE_REFERENCE_COLUMN: Column = {
  name: 'style_id',
  field: 'style_number',
  isStyleReference: true,
  parse: parseStyleNumber,
};
