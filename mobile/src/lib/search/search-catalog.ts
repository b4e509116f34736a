import { listDistinct } from '@laneworth/core/collections';
import { FIRST_MODEL_YEAR, type Nameplate } from '@laneworth/core/vehicles';
import type { LookupTarget } from '../routes';
import { matchNameplate, type TokenMatches } from './match-nameplate';
import { matchNames, parseName, tokenizeQuery } from './name-matching';
import type { SearchIndex } from './search-index';

const MAX_RESULT_COUNT = 8;
const MAX_TOKEN_COUNT = 12;

const MAKE_RESULT_WEIGHT = 14;
const YEAR_SCORE = 9;
const MISSING_YEAR_PENALTY = 3;
const SCORE_PER_RECENT_YEAR = 0.05;

export interface SearchResult {
  /** Where the drilldown opens. */
  target: LookupTarget;
  /** Absent for a whole make or year. */
  nameplate?: Nameplate;
  /** Ascending. */
  years: readonly number[];
  /** The series and configurations that the query named. */
  listStyleNames?: () => string[];
  isModelMatched: boolean;
  /** The year in the query, where this vehicle was not sold in it. */
  missingYear?: number;
  score: number;
}

/** One way to read a query: "audi 90" names a model, and also a year. */
interface Interpretation {
  year?: number;
  tokens: readonly TokenMatches[];
}

/** Breaks ties in favor of vehicles that are recent and were sold in many styles. */
function getPopularityScore({
  years,
  styleCount,
}: Pick<Nameplate, 'years' | 'styleCount'>): number {
  const lastYear = years.at(-1) ?? FIRST_MODEL_YEAR;
  return Math.log10(styleCount) + (lastYear - FIRST_MODEL_YEAR) * SCORE_PER_RECENT_YEAR;
}

function removeAt<Item>(items: readonly Item[], removedIndex: number): Item[] {
  return items.filter((_, index) => index !== removedIndex);
}

function listInterpretations(index: SearchIndex, words: readonly string[]): Interpretation[] {
  // One letter alone starts a word of nearly every model's series, so makes take precedence.
  const isOneLetter = /^[a-z]$/.test(words.join(' '));
  const makeMatches = isOneLetter
    ? matchNames(
        index.makes.map(({ make }) => make),
        words.join(),
      )
    : null;
  const tokens = makeMatches?.size
    ? [makeMatches]
    : words.map((word) => matchNames(index.names, word));
  const withYear = words.flatMap((word, wordIndex) => {
    const year = index.years.find((candidate) =>
      [String(candidate), String(candidate).slice(2)].includes(word),
    );
    return year === undefined ? [] : { year, tokens: removeAt(tokens, wordIndex) };
  });
  return [...withYear, { tokens }];
}

function searchYears(index: SearchIndex, words: readonly string[]): SearchResult[] {
  const [word] = words;
  if (word === undefined || words.length > 1 || word.length < 2) return [];
  const exactYears = index.years.filter((year) =>
    [String(year), String(year).slice(2)].includes(word),
  );
  const years =
    exactYears.length > 0
      ? exactYears
      : index.years.filter((year) => String(year).startsWith(word));
  return years.reverse().map((year) => ({
    target: { year },
    years: [year],
    isModelMatched: false,
    score: MAKE_RESULT_WEIGHT,
  }));
}

function searchMakes(index: SearchIndex, { year, tokens }: Interpretation): SearchResult[] {
  return index.makes.flatMap((item) => {
    const { make, years } = item;
    const qualities = tokens.map((token) => token.get(make)?.quality ?? 0);
    const wordCount = parseName(make).boundaries.length - 1;
    if (qualities.includes(0) || tokens.length > wordCount) return [];
    const score = qualities.reduce(
      (sum, quality) => sum + quality * MAKE_RESULT_WEIGHT,
      getPopularityScore(item),
    );
    return { target: { year, make }, years, isModelMatched: false, score };
  });
}

/** The nameplates that the token with the fewest names matches. No other can match them all. */
function listCandidates(index: SearchIndex, tokens: readonly TokenMatches[]): Nameplate[] {
  const rarestToken = tokens.reduce((rarest, token) => (token.size < rarest.size ? token : rarest));
  return listDistinct(
    [...rarestToken.keys()].flatMap((name) => index.nameplatesByName.get(name) ?? []),
  );
}

function searchNameplates(index: SearchIndex, { year, tokens }: Interpretation): SearchResult[] {
  return listCandidates(index, tokens).flatMap((nameplate) => {
    if (year !== undefined && !nameplate.years.includes(year)) return [];
    const match = matchNameplate(nameplate, tokens, year);
    if (!match) return [];
    const target = { year, make: nameplate.make, model: nameplate.model, query: match.styleQuery };
    return { ...match, target, nameplate, score: match.score + getPopularityScore(nameplate) };
  });
}

function searchInterpretation(index: SearchIndex, interpretation: Interpretation): SearchResult[] {
  const { year, tokens } = interpretation;
  if (tokens.length === 0 || tokens.some((token) => token.size === 0)) return [];
  const results = [
    ...searchMakes(index, interpretation),
    ...searchNameplates(index, interpretation),
  ];
  if (year === undefined) return results.filter(({ years }) => years.length > 0);
  return results
    .filter(({ years }) => years.includes(year))
    .map((result) => ({ ...result, score: result.score + YEAR_SCORE }));
}

/** For a query that nothing matches whole: ignores unknown words, any one word, or the year. */
function searchLeniently(index: SearchIndex, { year, tokens }: Interpretation): SearchResult[] {
  const knownTokens = tokens.filter((token) => token.size > 0);
  const tokenSubsets = [
    knownTokens,
    ...knownTokens.map((_, tokenIndex) => removeAt(knownTokens, tokenIndex)),
  ];
  const withoutWord = tokenSubsets
    .flatMap((subset) => searchInterpretation(index, { year, tokens: subset }))
    .filter(({ isModelMatched }) => isModelMatched);
  if (year === undefined) return withoutWord;
  const withoutYear = searchInterpretation(index, { tokens }).map((result) => ({
    ...result,
    missingYear: year,
    score: result.score - MISSING_YEAR_PENALTY,
  }));
  return [...withoutWord, ...withoutYear];
}

function selectBestResults(results: SearchResult[]): SearchResult[] {
  const bestByPath = new Map<string, SearchResult>();
  for (const result of results.sort((first, second) => second.score - first.score)) {
    const { year, make, model } = result.target;
    const key = [year, make, model].join('/');
    if (!bestByPath.has(key)) bestByPath.set(key, result);
    if (bestByPath.size === MAX_RESULT_COUNT) break;
  }
  return [...bestByPath.values()];
}

/** Finds vehicles by text as dealers type it, such as "19 f150 xlt". Best first. */
export function searchCatalog(index: SearchIndex, query: string): SearchResult[] {
  const words = tokenizeQuery(query).slice(0, MAX_TOKEN_COUNT);
  const interpretations = listInterpretations(index, words);
  const results = [
    ...searchYears(index, words),
    ...interpretations.flatMap((item) => searchInterpretation(index, item)),
  ];
  if (results.length > 0) return selectBestResults(results);
  return selectBestResults(
    interpretations.slice(0, 1).flatMap((item) => searchLeniently(index, item)),
  );
}
