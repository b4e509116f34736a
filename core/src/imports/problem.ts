import { z } from 'zod';

/** Reading stops at this many problems. */
export const MAX_REPORTED_PROBLEMS = 100;

export const importProblemSchema = z.object({
  /** Counted from 1, as in a text editor. Null for a problem of the whole file. */
  line: z.int().nullable(),
  /** The column's standard name. Null for a problem of the whole row. */
  column: z.string().nullable(),
  cause: z.string(),
});

export type ImportProblem = z.infer<typeof importProblemSchema>;

/** "Line 4, column retail_avg: The amount is negative." */
export function formatImportProblem({ line, column, cause }: ImportProblem): string {
  if (line === null) return cause;
  return column === null ? `Line ${line}: ${cause}` : `Line ${line}, column ${column}: ${cause}`;
}
