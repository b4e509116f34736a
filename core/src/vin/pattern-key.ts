import { getManufacturerCode, VIN_ALPHABET } from './alphabet';
import { YEAR_CODE_INDEX } from './model-year';

/**
 * `key` covers VIN positions 1-8, 10 and 11. Each is a character, a `[set]` or `*`. A fallback
 * pattern has the empty set as its plant (position 11), so it applies only when no other does.
 */
export interface VinPattern {
  key: string;
  styleIds: string[];
}

const KEY_POSITION_COUNT = 10;
const KEY_YEAR_INDEX = 8;
/** A device stores a pattern once per index key, so one imported key must not fill its database. */
const MAX_INDEX_KEYS_PER_PATTERN = 256;

const TOKEN_REGEX = /\[[^\]]*\]|[^]/g;

function expandRange(_range: string, first: string, last: string): string {
  const characters = [...VIN_ALPHABET].filter((value) => value >= first && value <= last);
  return characters.length > 0 ? characters.join('') : '-';
}

function parsePosition(token: string): string | null {
  if (token === '*') return VIN_ALPHABET;
  if (token === '[]') return '';
  if (token.length === 1) return VIN_ALPHABET.includes(token) ? token : null;
  const characters = [...new Set(token.slice(1, -1).replace(/(\w)-(\w)/g, expandRange))].sort();
  const isValid = characters.every((value) => VIN_ALPHABET.includes(value));
  return isValid ? characters.join('') : null;
}

/** Parses `A[B-D]*` into each position's sorted characters. Returns null for invalid syntax. */
export function parsePatternPositions(text: string): string[] | null {
  const positions = Array.from(text.match(TOKEN_REGEX) ?? [], parsePosition);
  return positions.every((position) => position !== null) ? positions : null;
}

export function formatPatternPositions(positions: readonly string[]): string {
  return positions
    .map((characters) => {
      if (characters.length === 1) return characters;
      return characters === VIN_ALPHABET ? '*' : `[${characters}]`;
    })
    .join('');
}

function getIndexedPositions(positions: readonly string[]): string[] {
  return positions.filter((_, index) => index < 3 || index === KEY_YEAR_INDEX);
}

/** Returns the canonical key (upper case, ranges expanded, sets sorted), or null if `text` is invalid. */
export function normalizePatternKey(text: string): string | null {
  const positions = parsePatternPositions(text.replace(/\s/g, '').toUpperCase());
  if (positions?.length !== KEY_POSITION_COUNT) return null;
  if (positions.slice(0, -1).includes('')) return null;
  const indexKeyCount = getIndexedPositions(positions).reduce(
    (count, characters) => count * characters.length,
    1,
  );
  return indexKeyCount <= MAX_INDEX_KEYS_PER_PATTERN ? formatPatternPositions(positions) : null;
}

/** Lists every value of `getVinIndexKey` that a VIN matching `key` can have. */
export function getPatternIndexKeys(key: string): string[] {
  const tokens = key.match(TOKEN_REGEX);
  if (tokens?.length !== KEY_POSITION_COUNT) throw new Error(`invalid pattern key "${key}"`);
  const positions = getIndexedPositions(tokens).map((token) => parsePosition(token) ?? '');
  if (positions.every((characters) => characters.length === 1)) return [positions.join('')];
  return positions.reduce(
    (prefixes, characters) =>
      prefixes.flatMap((prefix) => [...characters].map((character) => prefix + character)),
    [''],
  );
}

/** Positions 1-3 and 10. */
export function getVinIndexKey(vin: string): string {
  return getManufacturerCode(vin) + vin.charAt(YEAR_CODE_INDEX);
}

export function isFallbackKey(key: string): boolean {
  return key.endsWith('[]');
}
