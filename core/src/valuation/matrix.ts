import { z } from 'zod';
import { calendarDateSchema } from '../calendar';
import { regionCodeSchema } from '../regions';
import { CONDITIONS, FIGURE_KEYS, type FigureKey, getFigureIndex, MARKETS } from './figures';
import { mileageSchema } from './mileage';

export const MAX_OPTIONS_PER_STYLE = 100;
export const MAX_OPTION_CODE_LENGTH = 40;
export const MAX_OPTION_LABEL_LENGTH = 120;

/** Base, mileage, region and minimum value. */
const MAX_OTHER_LINE_COUNT = 4;

export const valuationInputsSchema = z.object({
  mileage: mileageSchema.nullable(),
  state: regionCodeSchema,
  optionCodes: z.array(z.string().max(MAX_OPTION_CODE_LENGTH)).max(MAX_OPTIONS_PER_STYLE),
});

const matrixLineSchema = z.object({
  kind: z.enum(['base', 'mileage', 'option', 'region', 'minimum']),
  label: z.string().max(MAX_OPTION_LABEL_LENGTH),
  detail: z.string().max(200).nullable(),
  amount: z.int(),
});

/** `total` is the sum of `lines`. An unpublished figure has no lines and a null total. */
const matrixSchema = z.object({
  market: z.enum(MARKETS),
  condition: z.enum(CONDITIONS),
  lines: z.array(matrixLineSchema).max(MAX_OPTIONS_PER_STYLE + MAX_OTHER_LINE_COUNT),
  total: z.int().min(0).nullable(),
});

export const valuationSchema = z.object({
  valueDate: calendarDateSchema.nullable(),
  expectedMileage: mileageSchema.nullable(),
  /** Miles were entered, but the style has no mileage rule. */
  isMileageIgnored: z.boolean(),
  /** In the order of `FIGURE_KEYS`. */
  matrices: z.array(matrixSchema).length(FIGURE_KEYS.length),
});

export type ValuationInputs = z.infer<typeof valuationInputsSchema>;
export type MatrixLine = z.infer<typeof matrixLineSchema>;
export type Matrix = z.infer<typeof matrixSchema>;
export type Valuation = z.infer<typeof valuationSchema>;

export function getMatrix(valuation: Valuation, key: FigureKey): Matrix {
  const matrix = valuation.matrices[getFigureIndex(key)];
  if (!matrix) throw new RangeError(`market ${key.market} has no condition ${key.condition}`);
  return matrix;
}
