import { z } from 'zod';
import { createCurve, type Curve } from '../lib/math';

const SEGMENTS = [
  'economy',
  'mainstream',
  'luxury',
  'sports',
  'exotic',
  'suv',
  'luxury-suv',
  'off-road',
  'pickup',
  'heavy-pickup',
  'minivan',
  'van',
] as const;
const RETENTIONS = ['very-low', 'low', 'average', 'high', 'very-high'] as const;

export type Segment = (typeof SEGMENTS)[number];
export type Retention = (typeof RETENTIONS)[number];

export const positiveNumberSchema = z.coerce
  .number('expected a number such as 24500')
  .positive('expected a number above 0');

const priceRangeSchema = z
  .tuple([positiveNumberSchema, positiveNumberSchema], 'expected [cheapest, dearest]')
  .refine(([lowest, highest]) => lowest <= highest, 'the cheapest price must come first');

function createPriceCurve(ranges: Record<string, [number, number]>, index: 0 | 1): Curve {
  return createCurve(
    Object.fromEntries(Object.entries(ranges).map(([year, range]) => [year, range[index]])),
  );
}

const newPricesSchema = z
  .record(z.string().regex(/^\d{4}$/), priceRangeSchema)
  .refine((ranges) => Object.keys(ranges).length > 0, 'new needs at least one year')
  .transform((ranges) => ({
    lowest: createPriceCurve(ranges, 0),
    highest: createPriceCurve(ranges, 1),
  }));

const collectibleSchema = z.strictObject({
  years: z
    .string()
    .regex(/^\d{4}(-\d{4})?$/, 'expected a year or a range such as 1987-1993')
    .transform((text) => ({ first: Number(text.slice(0, 4)), last: Number(text.slice(-4)) }))
    .refine(({ first, last }) => first <= last, 'years must ascend'),
  series: z.string().optional(),
  retail: positiveNumberSchema,
});

const priceEntrySchema = z.strictObject({
  segment: z.enum(SEGMENTS),
  retention: z.enum(RETENTIONS),
  new: newPricesSchema,
  premium: z.record(z.string(), positiveNumberSchema).default({}),
  collectible: z.array(collectibleSchema).default([]),
});

export const priceFileSchema = z.strictObject({
  make: z.string(),
  models: z.record(z.string(), priceEntrySchema),
});

export type CollectibleRule = z.output<typeof collectibleSchema>;
export type PriceEntry = z.output<typeof priceEntrySchema>;
