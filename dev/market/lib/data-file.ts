import path from 'node:path';
import { fileURLToPath } from 'node:url';
import type { z } from 'zod';
import { readYamlFile } from '../../../catalog/src/lineups/yaml-file';

export const MARKET_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/**
 * Throws an error with a `file:line: cause` message for each mistake.
 *
 * @param filePath Absolute, or relative to `MARKET_DIRECTORY`.
 */
export function readDataFile<Data>(filePath: string, schema: z.ZodType<Data>): Data {
  return readYamlFile(path.resolve(MARKET_DIRECTORY, filePath), schema).data;
}
