import { listDistinct, memoize } from '@laneworth/core/collections';

export type Tokens = readonly string[];

/** Describes the drive, body, engine or weight class, which other rules match. */
const CONFIGURATION_WORDS = new RegExp(
  [
    '\\b(4-?matic|4m|4 ?motion|all4|[24afr]wd|4x[24]|v-?(6|8|10|12)|[123]500)\\b',
    '\\b(convertible|coupe|hatchback|sedan|unlimited|wagon)\\b',
    '[xs]drive',
    // Toyota's chassis codes, such as GSV70L.
    '\\b[a-z]{3,4}\\d{2,3}l\\b',
    '\\b\\d[- ]?(dr|doors?|cyl\\w*|seat\\w*|pass\\w*|speed|spd)\\b',
    '(\\d/)?\\d[- ]ton\\b',
    '\\d\\.\\d+([tilr]\\b)?',
  ].join('|'),
  'g',
);

const SYNONYMS = new Map([
  ['std', 'base'],
  ['standard', 'base'],
  ['dlx', 'dx'],
  ['delux', 'dx'],
  ['deluxe', 'dx'],
  ['ltd', 'limited'],
  ['premiere', 'premier'],
  ['tech', 'technology'],
]);

const FILLER_WORDS = new Set([
  'and',
  'class',
  'edition',
  'grade',
  'group',
  'package',
  'pkg',
  'series',
]);

/** Splits "E320 Sport" into e, 320 and sport. */
export const tokenizeName = memoize((name: string): Tokens => {
  const words = name.toLowerCase().match(/[a-z]+|\d+/g) ?? [];
  return words.filter((word) => !FILLER_WORDS.has(word));
});

export const getNameKey = memoize((name: string) => tokenizeName(name).join(''));

/** Keeps only the tokens that can name a series, in one spelling. */
export const tokenizeTrim = memoize((trim: string): Tokens => {
  const text = trim
    .toLowerCase()
    .replace(CONFIGURATION_WORDS, ' ')
    .replace(/\b(\w)\/(\w{1,2})\b/g, '$1$2')
    .replace(/(?<!\s)\+$/, ' plus')
    .replace('!', ' exclaim');
  return listDistinct(tokenizeName(text).map((token) => SYNONYMS.get(token) ?? token));
});

/**
 * Splits a vPIC list such as "LE/XLE, Limited (Canada)" into its US entries.
 * "R/T" stays whole, and "SE w/Tech" gives both "SE" and "SE Tech".
 */
export const splitNameList = memoize((text: string): readonly string[] => {
  return text
    .replace(/\bw\/o(ut)?\b[^,/]*|\b(without|except|non)\b[^,/]*/gi, '')
    .replace(/([^,/]*)\b(?:w\/|with )/gi, '$1, $1 ')
    .replace(/\b([RZ])\/(T|28)\b/g, '$1$2')
    .split(/[,;&]|\/(?!\d[- ]ton)| or /i)
    .filter((entry) => !/\((canada|mexico)[^)]*\)/i.test(entry));
});

export function isSubset(subset: Tokens, superset: Tokens): boolean {
  return subset.every((token) => superset.includes(token));
}

export function isProperSubset(subset: Tokens, superset: Tokens): boolean {
  return subset.length < superset.length && isSubset(subset, superset);
}

/** Returns the most specific names that `tokens` spells out: "Premium Plus", and not "Premium". */
export function findContainedNames(
  tokens: Tokens,
  names: readonly string[],
  getTokens: (name: string) => Tokens,
): string[] {
  const contained = names.filter(
    (name) => getTokens(name).length > 0 && isSubset(getTokens(name), tokens),
  );
  return contained.filter(
    (name) => !contained.some((other) => isProperSubset(getTokens(name), getTokens(other))),
  );
}
