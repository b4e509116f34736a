import type { Nameplate, NameWithYears } from '@laneworth/core/vehicles';
import { matchNames, type NameMatch, parseName, tokenizeQuery } from './name-matching';

/** One word of the query, as the names that it matches. */
export type TokenMatches = ReadonlyMap<string, NameMatch>;

const FIELD_WEIGHTS = { model: 10, make: 10.5, series: 6, configuration: 5 } as const;
type Field = keyof typeof FIELD_WEIGHTS;

/** These reward spelling more of the model, so that "f150" ranks F-150 over F-150 Lightning. */
const MODEL_COVERAGE_WEIGHT = 4;
const FULL_MODEL_SCORE = 7;

interface FieldMatch extends NameMatch {
  field: Field;
  score: number;
  /** The matched series or configurations. */
  names: readonly NameWithYears[];
}

export interface NameplateMatch {
  score: number;
  isModelMatched: boolean;
  /** The years that have each matched series and configuration, ascending. */
  years: readonly number[];
  /** The words that matched a series or a configuration. */
  styleQuery: string;
  /** Computed on demand, since only the few results that are shown need them. */
  listStyleNames: () => string[];
}

function matchField(
  field: Field,
  names: readonly NameWithYears[],
  token: TokenMatches,
): FieldMatch | null {
  let best: NameMatch | undefined;
  for (const entry of names) {
    const match = token.get(entry[0]);
    if (match && match.quality > (best?.quality ?? 0)) best = match;
  }
  if (!best) return null;
  const { quality } = best;
  return {
    ...best,
    field,
    score: FIELD_WEIGHTS[field] * quality,
    names: names.filter(([name]) => token.get(name)?.quality === quality),
  };
}

function hasMatch(
  { make, model, series, configurations }: Nameplate,
  token: TokenMatches,
): boolean {
  const isMatched = (entry: NameWithYears): boolean => token.has(entry[0]);
  return (
    token.has(make) || token.has(model) || series.some(isMatched) || configurations.some(isMatched)
  );
}

function matchToken(nameplate: Nameplate, token: TokenMatches): FieldMatch | undefined {
  return [
    matchField('make', [[nameplate.make, nameplate.years]], token),
    matchField('model', [[nameplate.model, nameplate.years]], token),
    matchField('series', nameplate.series, token),
    matchField('configuration', nameplate.configurations, token),
  ]
    .filter((match) => match !== null)
    .sort((first, second) => second.score - first.score)[0];
}

/** For each word, the shortest of its names that the most words match: "ex l" gives EX-L. */
function pickStyleNames(
  matches: readonly FieldMatch[],
  tokens: readonly TokenMatches[],
  year?: number,
): string[] {
  const countTokens = (name: string): number => tokens.filter((token) => token.has(name)).length;
  const pickedNames = matches.flatMap(({ names }) =>
    names
      .filter(([, years]) => year === undefined || years.includes(year))
      .map(([name]) => name)
      .sort(
        (first, second) => countTokens(second) - countTokens(first) || first.length - second.length,
      )
      .slice(0, 1),
  );
  return [...new Set(pickedNames)];
}

/** Null unless every token matches the make, the model, a series or a configuration. */
export function matchNameplate(
  nameplate: Nameplate,
  tokens: readonly TokenMatches[],
  queryYear?: number,
): NameplateMatch | null {
  if (!tokens.every((token) => hasMatch(nameplate, token))) return null;
  const matches = tokens.flatMap((token) => matchToken(nameplate, token) ?? []);

  const modelText = matches
    .filter(({ field }) => field === 'model')
    .map(({ spelling }) => spelling)
    .join('');
  const modelCoverage =
    modelText === '' ? 0 : modelText.length / parseName(nameplate.model).compact.length;
  // In "15 f150", two words cannot both stand for the 150.
  if (modelCoverage > 1) return null;
  const modelScore = modelCoverage === 1 ? FULL_MODEL_SCORE : MODEL_COVERAGE_WEIGHT * modelCoverage;
  const styleMatches = matches.filter(
    ({ field }) => field === 'series' || field === 'configuration',
  );
  return {
    score: matches.reduce((sum, { score }) => sum + score, modelScore),
    isModelMatched: modelText !== '',
    years: nameplate.years.filter((year) =>
      styleMatches.every(({ names }) => names.some(([, years]) => years.includes(year))),
    ),
    styleQuery: styleMatches.map(({ spelling }) => spelling).join(' '),
    listStyleNames: () => pickStyleNames(styleMatches, tokens, queryYear),
  };
}

/** The years in which `nameplate` has what `styleQuery` names, or all its years if none does. */
export function listMatchingYears(nameplate: Nameplate, styleQuery: string): readonly number[] {
  const names = [...nameplate.series, ...nameplate.configurations].map(([name]) => name);
  const tokens = tokenizeQuery(styleQuery).map((token) => matchNames(names, token));
  const years = matchNameplate(nameplate, tokens)?.years ?? [];
  return years.length > 0 ? years : nameplate.years;
}
