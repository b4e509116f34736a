import { z } from 'zod';
import { type CalendarDate, calendarDateSchema } from '../calendar';
import type { StyleName } from '../vehicles';
import { auctionSaleSchema } from './auction-sale';

export const DEFAULT_SALE_PAGE_SIZE = 50;
const MAX_SALE_PAGE_SIZE = 200;
export const MAX_SUMMARY_SALE_COUNT = 100_000;

const MAX_PARAMETER_LENGTH = 300;

/** Both ends are inclusive. A missing end is open. */
export interface DateRange {
  from?: CalendarDate;
  to?: CalendarDate;
}

const saleParameterSchema = z
  .string()
  .min(1)
  .max(MAX_PARAMETER_LENGTH)
  .refine((text) => !text.includes('\0'), 'must not contain a NUL character');

/** ISO 8601 has a year 0000, which PostgreSQL rejects. */
export const saleDateSchema = calendarDateSchema.refine(
  (date) => !date.startsWith('0000'),
  'must be in year 0001 or later',
);

function isOrderedRange({ from, to }: DateRange): boolean {
  return from === undefined || to === undefined || from <= to;
}

const RANGE_ORDER_ISSUE = { path: ['from'], error: 'must not be after "to"' };

// Strict, so that a misspelled filter is refused instead of matching every sale.
const saleFilterSchema = z.strictObject({
  styleId: saleParameterSchema.optional(),
  scope: z
    .enum(['style', 'model'])
    .optional()
    .describe('"model" widens styleId to every style of its year, make and model'),
  from: saleDateSchema.optional(),
  to: saleDateSchema.optional(),
  auctionId: saleParameterSchema.optional(),
  make: saleParameterSchema.optional(),
});

export type SaleFilter = z.infer<typeof saleFilterSchema>;
export type SaleScope = NonNullable<SaleFilter['scope']>;

export const salePageQuerySchema = saleFilterSchema
  .extend({
    cursor: saleParameterSchema.optional().describe('The nextCursor of the previous page'),
    limit: z.coerce.number().int().min(1).max(MAX_SALE_PAGE_SIZE).optional(),
  })
  .refine(isOrderedRange, RANGE_ORDER_ISSUE);

export type SalePageQuery = z.infer<typeof salePageQuerySchema>;

export const salePricesQuerySchema = saleFilterSchema
  .required({ styleId: true })
  .refine(isOrderedRange, RANGE_ORDER_ISSUE);

export type SalePricesQuery = z.infer<typeof salePricesQuerySchema>;

const listedSaleSchema = auctionSaleSchema.extend({
  vehicle: z.object({
    year: z.int(),
    make: z.string(),
    model: z.string(),
    series: z.string(),
    bodyStyle: z.string(),
    drive: z.string(),
    engine: z.string(),
  }) satisfies z.ZodType<StyleName>,
});

export type ListedSale = z.infer<typeof listedSaleSchema>;

export const salePageSchema = z.object({
  sales: z.array(listedSaleSchema),
  nextCursor: z.string().nullable(),
});

export type SalePage = z.infer<typeof salePageSchema>;

const stylePricesSchema = z.object({
  styleId: z.string(),
  sales: z.array(z.tuple([z.int(), z.int()]).describe('Mileage and price')),
});

export type StylePrices = z.infer<typeof stylePricesSchema>;

export const salePricesSchema = z.object({ styles: z.array(stylePricesSchema) });
