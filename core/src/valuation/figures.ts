import { z } from 'zod';

export const MARKETS = ['retail', 'wholesale', 'tradein'] as const;
export const CONDITIONS = ['xclean', 'clean', 'avg', 'rough'] as const;

export type Market = (typeof MARKETS)[number];
export type Condition = (typeof CONDITIONS)[number];

export const MARKET_LABELS: Record<Market, string> = {
  retail: 'Retail',
  wholesale: 'Wholesale',
  tradein: 'Trade-in',
};

export const CONDITION_LABELS: Record<Condition, string> = {
  xclean: 'Extra Clean',
  clean: 'Clean',
  avg: 'Average',
  rough: 'Rough',
};

/** Names one of a style's 11 figures. */
export interface FigureKey {
  market: Market;
  condition: Condition;
}

/** A style's base amounts in whole dollars, in the order of `FIGURE_KEYS`. Null is unpublished. */
export type Figures = readonly (number | null)[];

export function listConditions(market: Market): readonly Condition[] {
  return market === 'tradein'
    ? CONDITIONS.filter((condition) => condition !== 'xclean')
    : CONDITIONS;
}

/** In the column order of the value file. */
export const FIGURE_KEYS: readonly FigureKey[] = MARKETS.flatMap((market) =>
  listConditions(market).map((condition) => ({ market, condition })),
);

export const WHOLESALE_AVERAGE: FigureKey = { market: 'wholesale', condition: 'avg' };
export const WHOLESALE_AVERAGE_INDEX = getFigureIndex(WHOLESALE_AVERAGE);

export const figureKeySchema = z
  .object({ market: z.enum(MARKETS), condition: z.enum(CONDITIONS) })
  .refine((key) => getFigureIndex(key) >= 0, 'Trade-in has no Extra Clean condition.');

/** The index in `FIGURE_KEYS`, or -1 for trade-in Extra Clean. */
export function getFigureIndex({ market, condition }: FigureKey): number {
  return FIGURE_KEYS.findIndex((key) => key.market === market && key.condition === condition);
}

/** Substitutes Clean where `market` lacks `condition`. */
export function getNearestFigureKey(market: Market, condition: Condition): FigureKey {
  return { market, condition: listConditions(market).includes(condition) ? condition : 'clean' };
}

/** "Wholesale Average" */
export function formatFigureKey({ market, condition }: FigureKey): string {
  return `${MARKET_LABELS[market]} ${CONDITION_LABELS[condition]}`;
}
