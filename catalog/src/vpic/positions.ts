import { memoize } from '@laneworth/core/collections';
import { parsePatternPositions, VIN_ALPHABET } from '@laneworth/core/vin';

/** The characters that a rule accepts at each of the VIN positions 4-8 and 11. */
export type Positions = readonly string[];

export const FIRST_DESCRIPTOR_POSITION = 4;
export const DESCRIPTOR_LENGTH = 5;

const VIN_INDEXES = [3, 4, 5, 6, 7, 10];

export const POSITION_COUNT = VIN_INDEXES.length;

/** Parses a valid key. Positions after its end accept any character. */
export const parsePositions = memoize((key: string): Positions => {
  const positions = parsePatternPositions(key);
  if (!positions) throw new Error(`invalid rule key "${key}"`);
  return VIN_INDEXES.map((_, index) => positions[index] ?? VIN_ALPHABET);
});

function hasCommonCharacter(left: string, right: string): boolean {
  if (left === right || left === VIN_ALPHABET || right === VIN_ALPHABET) return true;
  for (let index = 0; index < left.length; index++) {
    if (right.includes(left.charAt(index))) return true;
  }
  return false;
}

/** Whether some VIN matches both. */
export function hasOverlap(left: Positions, right: Positions): boolean {
  for (let index = 0; index < POSITION_COUNT; index++) {
    if (!hasCommonCharacter(left[index] ?? '', right[index] ?? '')) return false;
  }
  return true;
}

export function matchesVin(positions: Positions, vin: string): boolean {
  return VIN_INDEXES.every((vinIndex, index) => positions[index]?.includes(vin.charAt(vinIndex)));
}

const sortCharacters = memoize((text: string) =>
  [...VIN_ALPHABET].filter((character) => text.includes(character)).join(''),
);

/** Returns the sorted union of character sets. */
export function mergeCharacters(characterSets: readonly string[]): string {
  const [first = ''] = characterSets;
  if (characterSets.every((characters) => characters === first)) return first;
  return sortCharacters(characterSets.join(''));
}

/** Returns the narrowest positions that accept every VIN that one of `keys` accepts. */
export function mergePositions(keys: readonly Positions[]): Positions {
  return VIN_INDEXES.map((_, index) => mergeCharacters(keys.map((key) => key[index] ?? '')));
}
