import { crc32 } from 'node:zlib';
import { getElement } from '@laneworth/core/collections';
import type { EpochDay } from '../lib/epoch-day';
import { createRandom } from '../lib/random';

const SAMPLE_COUNT = 16_384;
const NAMEPLATE_NOISE = { periodDays: 45, amplitude: 0.012 };
const STYLE_NOISE = { periodDays: 10, amplitude: 0.003 };

const random = createRandom('market noise');
const SAMPLES = Array.from({ length: SAMPLE_COUNT }, () => 2 * random() - 1);

/** Hashes `text` to a small non-negative integer. */
export function createSeed(text: string): number {
  return crc32(text) % SAMPLE_COUNT;
}

/** Value noise in [-1, 1]: linear between the random samples at integer positions. */
function getNoise(position: number): number {
  const index = Math.floor(position);
  const start = getElement(SAMPLES, index % SAMPLE_COUNT);
  const end = getElement(SAMPLES, (index + 1) % SAMPLE_COUNT);
  return start + (end - start) * (position - index);
}

/** A slow drift that a nameplate's styles share, plus a small, faster one for each `styleSeed`. */
export function calculateNoiseFactor(
  nameplateSeed: number,
  styleSeed: number,
  day: EpochDay,
): number {
  return (
    1 +
    NAMEPLATE_NOISE.amplitude * getNoise(nameplateSeed + day / NAMEPLATE_NOISE.periodDays) +
    STYLE_NOISE.amplitude * getNoise(styleSeed + day / STYLE_NOISE.periodDays)
  );
}
