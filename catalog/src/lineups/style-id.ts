import type { StyleName } from '@laneworth/core/vehicles';

/** Derives the id from the style's own name alone, so that no edit elsewhere can change it. */
export function createStyleId(name: StyleName): string {
  return [name.year, name.make, name.model, name.series, name.bodyStyle, name.drive, name.engine]
    .join(' ')
    .normalize('NFD')
    .toLowerCase()
    .replaceAll('+', ' plus ')
    .replaceAll('!', ' exclaim ')
    .replace(/\p{Mark}/gu, '')
    .replace(/[^a-z0-9.]+/g, '-');
}
