import { memoize } from '@laneworth/core/collections';
import { distance } from 'fastest-levenshtein';
import { TOKEN_ALIASES } from './aliases';

export const MATCH_QUALITY = { exact: 1, prefix: 0.7, typo: 0.6, infix: 0.4, none: 0 } as const;

const MIN_INEXACT_TOKEN_LENGTH = 4;

/** An engine size, a number, an acronym or a word: "SuperCrew" and "C300" are two words each. */
const WORD_PATTERN = /\d\.\dL\b|\d+(\.\d+)?|[A-Z]+(?![a-z])|[A-Z]?[a-z]+/g;

interface ParsedName {
  /** Lower case, without spaces or punctuation. */
  compact: string;
  /** The offset in `compact` of each word's start, and of the last word's end. */
  boundaries: number[];
}

export interface NameMatch {
  quality: number;
  /** The matched text, in the catalog's spelling. */
  spelling: string;
}

function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** Takes catalog names only, which bounds the size of its cache. */
export const parseName = memoize((name: string): ParsedName => {
  const parsed = { compact: '', boundaries: [0] };
  for (const word of removeAccents(name).match(WORD_PATTERN) ?? []) {
    parsed.compact += word.toLowerCase();
    parsed.boundaries.push(parsed.compact.length);
  }
  return parsed;
});

/** "’19 F-150, 5.0L" becomes ["19", "f150", "5.0l"]. */
export function tokenizeQuery(query: string): string[] {
  return removeAccents(query)
    .toLowerCase()
    .replace(/\b((?:19|20)\d\d)(?=[a-z])/g, '$1 ')
    .split(/[\s,]+/)
    .map((word) => word.match(/\d\.\d|[a-z\d]/g)?.join('') ?? '')
    .filter((token) => token !== '' && token !== 'and');
}

function getMatchQuality({ compact, boundaries }: ParsedName, spelling: string): number {
  let quality: number = MATCH_QUALITY.none;
  for (
    let start = compact.indexOf(spelling);
    start >= 0;
    start = compact.indexOf(spelling, start + 1)
  ) {
    if (boundaries.includes(start)) {
      if (boundaries.includes(start + spelling.length)) return MATCH_QUALITY.exact;
      quality = MATCH_QUALITY.prefix;
    } else if (spelling.length >= MIN_INEXACT_TOKEN_LENGTH) {
      quality = Math.max(quality, MATCH_QUALITY.infix);
    }
  }
  return quality;
}

function sortLetters(text: string): string {
  return [...text].sort().join('');
}

/** One letter added, dropped or replaced, or two letters swapped. */
function isOneTypoApart(first: string, second: string): boolean {
  const editCount = distance(first, second);
  return editCount === 1 || (editCount === 2 && sortLetters(first) === sortLetters(second));
}

function findMisspelledWords({ compact, boundaries }: ParsedName, token: string): string | null {
  for (const start of boundaries) {
    for (const end of boundaries) {
      const hasSimilarLength = Math.abs(end - start - token.length) <= 1;
      if (hasSimilarLength && isOneTypoApart(compact.slice(start, end), token))
        return compact.slice(start, end);
    }
  }
  return null;
}

/** Maps each of `names` that `token` matches to its match. A typo counts only if nothing else does. */
export function matchNames(names: readonly string[], token: string): Map<string, NameMatch> {
  const matches = new Map<string, NameMatch>();
  const alias = TOKEN_ALIASES.get(token);
  for (const spelling of alias ? [token, alias] : [token]) {
    for (const name of names) {
      const quality = getMatchQuality(parseName(name), spelling);
      if (quality > 0 && quality > (matches.get(name)?.quality ?? 0))
        matches.set(name, { quality, spelling });
    }
  }
  // A changed digit names another vehicle, so only words are corrected.
  if (matches.size > 0 || token.length < MIN_INEXACT_TOKEN_LENGTH || /\d\d/.test(token))
    return matches;

  for (const name of names) {
    const spelling = findMisspelledWords(parseName(name), token);
    if (spelling) matches.set(name, { quality: MATCH_QUALITY.typo, spelling });
  }
  return matches;
}
