import { crc32 } from 'node:zlib';
import { getElement } from '@laneworth/core/collections';
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Returns the next uniform value in [0, 1). */
export type Random = () => number;

export interface WeightedSampler<Element> {
  totalWeight: number;
  drawElement: (random: Random) => Element;
}

export function createRandom(seedText: string): Random {
  const generator = xoroshiro128plus(crc32(seedText));
  // Without a jump, the first outputs correlate with the seed.
  generator.jump();
  return () => uniformFloat32(generator);
}

/** Draws from the standard normal distribution by the Box-Muller transform. */
export function drawNormal(random: Random): number {
  return Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
}

export function createWeightedSampler<Element>(
  elements: readonly Element[],
  weights: readonly number[],
): WeightedSampler<Element> {
  let totalWeight = 0;
  const cumulativeWeights = Float64Array.from(weights, (weight) => (totalWeight += weight));

  function drawElement(random: Random): Element {
    const target = random() * totalWeight;
    let low = 0;
    let high = elements.length - 1;
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((cumulativeWeights[middle] ?? totalWeight) > target) high = middle;
      else low = middle + 1;
    }
    return getElement(elements, low);
  }

  return { totalWeight, drawElement };
}
