import { z } from 'zod';
import { toSingleLine } from './single-line';

export const PAGE_SIZE = 25;
export const MAX_SEARCH_LENGTH = 200;
const MAX_PAGE_INDEX = 1_000_000;

export const pageQuerySchema = z.object({
  search: z.string().max(MAX_SEARCH_LENGTH).overwrite(toSingleLine).default(''),
  pageIndex: z.coerce.number().int().min(0).max(MAX_PAGE_INDEX).default(0),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;
