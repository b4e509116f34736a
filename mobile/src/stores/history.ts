import { z } from 'zod';
import { lookupSchema } from '../lib/history';
import type { StoredFormat } from './persistent-store';

const schema = z.object({
  /** Newest first. An invalid lookup is dropped alone. */
  lookups: z
    .array(lookupSchema.nullable().catch(null))
    .transform((lookups) => lookups.filter((lookup) => lookup !== null))
    .catch([]),
});

export type HistoryState = z.infer<typeof schema>;

export const HISTORY_FORMAT: StoredFormat<HistoryState> = { name: 'history', version: 1, schema };
