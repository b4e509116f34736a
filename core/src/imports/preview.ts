import { z } from 'zod';
import { calendarDateSchema } from '../calendar';
import { figureKeySchema } from '../valuation';
import { importKindSchema } from './kinds';

/** The length limit of each list in a preview. */
export const MAX_PREVIEW_EXAMPLES = 20;

const namedStyleSchema = z.object({ styleId: z.string(), name: z.string() });

/** A style's largest move in the file. */
const moverSchema = namedStyleSchema.extend({
  date: calendarDateSchema,
  figure: figureKeySchema,
  oldAmount: z.int(),
  newAmount: z.int(),
  percent: z.number(),
});

const confirmationSchema = z.object({
  code: z.enum(['large_moves', 'styles_left_out', 'no_mileage_rule']),
  message: z.string(),
  styleCount: z.int(),
  examples: z.array(namedStyleSchema),
});

const valuePreviewSchema = z.object({
  firstDate: calendarDateSchema,
  lastDate: calendarDateSchema,
  dayCount: z.int(),
  /** The file's days that are already published, and that it therefore corrects. */
  correctedDayCount: z.int(),
  /** Largest first. */
  movers: z.array(moverSchema),
});

export const importPreviewSchema = z.object({
  /** Identifies the staged import. */
  id: z.int(),
  kind: importKindSchema,
  fileName: z.string(),
  /** The sum of the next four counts. */
  rowCount: z.int(),
  addedCount: z.int(),
  changedCount: z.int(),
  /** Rows deleted, styles retired, or styles that lose all their figures. */
  removedCount: z.int(),
  unchangedCount: z.int(),
  /** Also true when unchanged figures are confirmed for a new date. */
  hasChanges: z.boolean(),
  ignoredColumns: z.array(z.string()),
  confirmations: z.array(confirmationSchema),
  /** Null unless `kind` is `values`. */
  values: valuePreviewSchema.nullable(),
});

export type NamedStyle = z.infer<typeof namedStyleSchema>;
export type Mover = z.infer<typeof moverSchema>;
export type Confirmation = z.infer<typeof confirmationSchema>;
export type ImportPreview = z.infer<typeof importPreviewSchema>;
