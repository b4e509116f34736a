import { readFileSync } from 'node:fs';
import path from 'node:path';
import { isNode, LineCounter, parseDocument } from 'yaml';
import type { z } from 'zod';
import { LineupError, type LineupIssue } from './lineup-error';

export interface YamlFile<Data> {
  data: Data;
  /** Formats an issue as `file:line: message`. */
  formatIssue: (issue: LineupIssue) => string;
}

/** Reads every scalar as text. Throws a `LineupError` for a syntax or schema mistake. */
export function readYamlFile<Data>(filePath: string, schema: z.ZodType<Data>): YamlFile<Data> {
  const lineCounter = new LineCounter();
  const document = parseDocument(readFileSync(filePath, 'utf8'), {
    schema: 'failsafe',
    prettyErrors: false,
    lineCounter,
  });

  function formatMessage(offset: number, message: string): string {
    return `${path.relative('.', filePath)}:${lineCounter.linePos(offset).line}: ${message}`;
  }

  function findOffset(nodePath: LineupIssue['path']): number {
    const node = document.getIn(nodePath, true);
    if (isNode(node) && node.range) return node.range[0];
    return nodePath.length > 0 ? findOffset(nodePath.slice(0, -1)) : 0;
  }

  function formatIssue(issue: LineupIssue): string {
    return formatMessage(findOffset(issue.path), issue.message);
  }

  if (document.errors.length > 0) {
    throw new LineupError(
      document.errors.map(({ pos, message }) => formatMessage(pos[0], message)),
    );
  }
  const result = schema.safeParse(document.toJS(), {
    error: (issue) =>
      issue.input === undefined ? `${String(issue.path?.at(-1))} is required` : undefined,
  });
  if (!result.success) throw new LineupError(result.error.issues.map(formatIssue));
  return { data: result.data, formatIssue };
}
