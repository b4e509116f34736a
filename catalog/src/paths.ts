import { createRequire } from 'node:module';
import path from 'node:path';

/** Resolved by package name, so that the bundled server finds the data files too. */
export const CATALOG_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('@laneworth/catalog/package.json'),
);

export const LINEUP_DIRECTORY = path.join(CATALOG_DIRECTORY, 'lineups');
