import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { VehicleStyle } from '@laneworth/core/vehicles';
import { LINEUP_DIRECTORY } from '../paths';
import { expandLineup } from './expand-lineup';
import { LineupError } from './lineup-error';
import { lineupSchema } from './lineup-schema';
import { readYamlFile } from './yaml-file';

export function listLineupFiles(): string[] {
  return readdirSync(LINEUP_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.yaml'))
    .sort()
    .map((fileName) => path.join(LINEUP_DIRECTORY, fileName));
}

/** Expands line-up files into styles. Throws one `LineupError` with the mistakes of every file. */
export function loadStyles(filePaths: readonly string[] = listLineupFiles()): VehicleStyle[] {
  const usedIds = new Set<string>();
  const messages: string[] = [];
  const styles = filePaths.flatMap((filePath) => {
    try {
      const { data, formatIssue } = readYamlFile(filePath, lineupSchema);
      const expansion = expandLineup(data, usedIds);
      messages.push(...expansion.issues.map(formatIssue));
      return expansion.styles;
    } catch (error) {
      if (!(error instanceof LineupError)) throw error;
      messages.push(...error.messages);
      return [];
    }
  });
  if (messages.length > 0) throw new LineupError(messages);
  return styles;
}
