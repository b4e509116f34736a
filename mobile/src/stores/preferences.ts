import { regionCodeSchema } from '@laneworth/core/regions';
import { figureKeySchema, WHOLESALE_AVERAGE } from '@laneworth/core/valuation';
import { z } from 'zod';
import type { StoredFormat } from './persistent-store';

const schema = z.object({
  /** Null follows the profile's state. */
  defaultState: regionCodeSchema.nullable().catch(null),
  isWifiOnly: z.boolean().catch(false),
  figureKey: figureKeySchema.catch(WHOLESALE_AVERAGE),
  recentMakes: z.array(z.string()).catch([]),
  lastSyncAt: z.iso.datetime().nullable().catch(null),
});

export type Preferences = z.infer<typeof schema>;

export const PREFERENCES_FORMAT: StoredFormat<Preferences> = {
  name: 'preferences',
  version: 1,
  schema,
};
