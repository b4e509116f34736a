import { readFileSync } from 'node:fs';
import path from 'node:path';
import { isNode, LineCounter, parseDocument } from 'yaml';
import type { z } from 'zod';
import { DataFileError, type DataFileIssue } from './data-file-error';

export interface YamlFile<Data> {
  data: Data;
  /** Formats an issue as `file:line: message`. */
  formatIssue: (issue: DataFileIssue) => string;
}

/** Reads every scalar as text. Throws a `DataFileError` for a syntax or schema mistake. */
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

  function findOffset(nodePath: DataFileIssue['path']): number {
    const node = document.getIn(nodePath, true);
    if (isNode(node) && node.range) return node.range[0];
    return nodePath.length > 0 ? findOffset(nodePath.slice(0, -1)) : 0;
  }

  function formatIssue(issue: DataFileIssue): string {
    return formatMessage(findOffset(issue.path), issue.message);
  }

  if (document.errors.length > 0) {
    throw new DataFileError(
      document.errors.map(({ pos, message }) => formatMessage(pos[0], message)),
    );
  }
  const result = schema.safeParse(document.toJS(), {
    error: (issue) =>
      issue.input === undefined ? `${String(issue.path?.at(-1))} is required` : undefined,
  });
  if (!result.success) throw new DataFileError(result.error.issues.map(formatIssue));
  return { data: result.data, formatIssue };
}

/** Converts each file's data. Throws one `DataFileError` with the mistakes of every file. */
export function convertYamlFiles<Data, Result extends { issues: DataFileIssue[] }>(
  filePaths: readonly string[],
  schema: z.ZodType<Data>,
  convert: (data: Data) => Result,
): Result[] {
  const messages: string[] = [];
  const results: Result[] = [];
  for (const filePath of filePaths) {
    try {
      const { data, formatIssue } = readYamlFile(filePath, schema);
      const result = convert(data);
      messages.push(...result.issues.map(formatIssue));
      results.push(result);
    } catch (error) {
      if (!(error instanceof DataFileError)) throw error;
      messages.push(...error.messages);
    }
  }
  if (messages.length > 0) throw new DataFileError(messages);
  return results;
}
