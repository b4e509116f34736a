import { ApiError } from '@laneworth/core/errors';
import { formatImportProblem, type ImportProblem } from '@laneworth/core/imports';

const MAX_QUOTED_LENGTH = 120;

/** Refuses a whole file. `message` holds one line for each problem. */
export class InvalidFileError extends ApiError {
  constructor(readonly problems: readonly ImportProblem[]) {
    super('invalid_file', problems.map(formatImportProblem).join('\n'));
  }
}

export function createFileError(cause: string, line: number | null = null): InvalidFileError {
  return new InvalidFileError([{ line, column: null, cause }]);
}

/** Shortens `text` and replaces its control characters, so that a terminal can print it. */
export function toPrintableText(text: string): string {
  const excerpt = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
  return excerpt.replace(/[\p{Control}\p{Surrogate}]/gu, '?');
}

/** Thrown by a cell parser. The reader adds the line and the column. */
export class CellError extends Error {
  /** @param predicate Completes a sentence about the cell, such as "is negative." */
  constructor(text: string, predicate: string) {
    super(text === '' ? 'The cell is empty.' : `"${toPrintableText(text)}" ${predicate}`);
  }
}
