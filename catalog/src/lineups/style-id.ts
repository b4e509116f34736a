import { memoize } from '@laneworth/core/collections';
import type { StyleName } from '@laneworth/core/vehicles';

const createSlug = memoize((text: string) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replaceAll('+', ' plus ')
    .replaceAll('!', ' exclaim ')
    .replace(/\p{Mark}/gu, '')
    .replace(/[^a-z0-9.]+/g, '-')
    .replace(/^-|-$/g, ''),
);

/** Derives the id from the style's own name alone, so that no edit elsewhere can change it. */
export function createStyleId({
  year,
  make,
  model,
  series,
  bodyStyle,
  drive,
  engine,
}: StyleName): string {
  return [String(year), make, model, series, bodyStyle, drive, engine].map(createSlug).join('-');
}
