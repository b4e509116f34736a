import type { VehicleStyle } from '@laneworth/core/vehicles';
import { convertYamlFiles } from './yaml-file';
import { LINEUP_DIRECTORY, listFiles } from '../paths';
import { expandLineup } from './expand-lineup';
import { lineupSchema } from './lineup-schema';

export function listLineupFiles(): string[] {
  return listFiles(LINEUP_DIRECTORY, '.yaml');
}

/** Expands line-up files into styles. Throws one `DataFileError` with the mistakes of every file. */
export function loadStyles(filePaths: readonly string[] = listLineupFiles()): VehicleStyle[] {
  const usedIds = new Set<string>();
  const expansions = convertYamlFiles(filePaths, lineupSchema, (lineup) =>
    expandLineup(lineup, usedIds),
  );
  return expansions.flatMap(({ styles }) => styles);
}
