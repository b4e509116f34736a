import { z } from 'zod';
import { calendarDateSchema } from '../calendar';
import { VEHICLE_CLASSES } from '../vehicles';
import { importKindSchema } from './kinds';

export const publicationSchema = z.object({
  id: z.int(),
  kind: importKindSchema,
  fileName: z.string(),
  summary: z.string(),
  rowCount: z.int(),
  publishedBy: z.string(),
  publishedAt: z.iso.datetime(),
  rolledBackBy: z.string().nullable(),
  rolledBackAt: z.iso.datetime().nullable(),
  /** It is the newest of its kind that is not rolled back, and within the retention period. */
  canRollBack: z.boolean(),
});

/** Retired styles are not counted. A valued style has at least one figure. */
const styleCountsSchema = z.object({ styleCount: z.int(), valuedStyleCount: z.int() });

export const guideSummarySchema = styleCountsSchema.extend({
  dataVersion: z.string(),
  valueDate: calendarDateSchema.nullable(),
  isSample: z.boolean(),
  /** In order of year, then class. */
  coverage: z.array(styleCountsSchema.extend({ year: z.int(), class: z.enum(VEHICLE_CLASSES) })),
});

export type Publication = z.infer<typeof publicationSchema>;
export type GuideSummary = z.infer<typeof guideSummarySchema>;
