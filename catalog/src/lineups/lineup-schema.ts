import { BASE_SERIES, FIRST_MODEL_YEAR, VEHICLE_CLASSES } from '@laneworth/core/vehicles';
import { z } from 'zod';
import { BODY_PATTERN, DRIVE_PATTERN, ENGINE_PATTERN, NAME_PATTERN } from './vocabulary';

export interface YearRange {
  first: number;
  last: number;
}

/** A value with an optional year limit, written `5.0L V8 (2015-2017)`. */
export interface YearLimitedValue {
  value: string;
  years?: YearRange | undefined;
}

const LAST_VALID_MODEL_YEAR = new Date().getUTCFullYear() + 2;

export const yearRangeSchema = z
  .string()
  .regex(/^\d{4}(-\d{4})?$/, {
    error: (issue) => `"${issue.input}" is not a year or a range such as 2019-2021`,
  })
  .transform((text): YearRange => ({
    first: Number(text.slice(0, 4)),
    last: Number(text.slice(-4)),
  }))
  .refine(
    ({ first, last }) =>
      first >= FIRST_MODEL_YEAR && first <= last && last <= LAST_VALID_MODEL_YEAR,
    `years must ascend and lie in ${FIRST_MODEL_YEAR}-${LAST_VALID_MODEL_YEAR}`,
  );

function createTermSchema(field: string, pattern: RegExp): z.ZodString {
  return z.string().regex(pattern, {
    error: (issue) => `"${issue.input}" is not a valid ${field}; see docs/line-ups.md`,
  });
}

function createYearLimitedSchema(field: string, pattern: RegExp): z.ZodType<YearLimitedValue> {
  return z
    .string()
    .transform((text): { value: string; years?: string } => {
      const [, value = text, years] = /^(.*) \((.*)\)$/.exec(text) ?? [];
      return { value, years };
    })
    .pipe(z.object({ value: createTermSchema(field, pattern), years: yearRangeSchema.optional() }));
}

function createValueListSchema(field: string, pattern: RegExp): z.ZodType<YearLimitedValue[]> {
  return z.preprocess(
    (input) => (Array.isArray(input) ? input : [input]),
    z.array(createYearLimitedSchema(field, pattern)).min(1),
  );
}

const configurationShape = {
  body: createValueListSchema('body', BODY_PATTERN).optional(),
  drive: createValueListSchema('drive', DRIVE_PATTERN).optional(),
  engine: createValueListSchema('engine', ENGINE_PATTERN).optional(),
};

const seriesRowSchema = z.preprocess(
  (input) => (typeof input === 'string' ? { name: input } : input),
  z.strictObject({ name: createYearLimitedSchema('series', NAME_PATTERN), ...configurationShape }),
);

const generationSchema = z.strictObject({
  years: yearRangeSchema,
  class: z.enum(VEHICLE_CLASSES).optional(),
  ...configurationShape,
  series: z.array(seriesRowSchema).min(1).prefault([BASE_SERIES]),
});

const modelSchema = z.strictObject({
  model: createTermSchema('model', NAME_PATTERN),
  class: z.enum(VEHICLE_CLASSES),
  generations: z.array(generationSchema).min(1),
});

export const lineupSchema = z.strictObject({
  make: createTermSchema('make', NAME_PATTERN),
  models: z.array(modelSchema).min(1),
});

export type Lineup = z.output<typeof lineupSchema>;
export type LineupModel = z.output<typeof modelSchema>;
export type Generation = z.output<typeof generationSchema>;
export type SeriesRow = z.output<typeof seriesRowSchema>;
