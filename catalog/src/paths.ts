import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

/** Resolved by package name, so that the bundled server finds the data files too. */
export const CATALOG_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('@laneworth/catalog/package.json'),
);

export const LINEUP_DIRECTORY = path.join(CATALOG_DIRECTORY, 'lineups');
export const VIN_RULE_DIRECTORY = path.join(CATALOG_DIRECTORY, 'vin-rules');
export const SOURCE_DIRECTORY = path.join(CATALOG_DIRECTORY, 'src');
export const CACHE_DIRECTORY = path.join(CATALOG_DIRECTORY, '.cache');
export const VPIC_EXTRACT_PATH = path.join(CATALOG_DIRECTORY, 'data', 'vpic-extract.json.gz');

/** Lists the files under `directory` that end in `extension`, sorted by path. */
export function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith(extension))
    .sort()
    .map((fileName) => path.join(directory, fileName));
}
