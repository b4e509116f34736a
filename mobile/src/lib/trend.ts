import { addCalendarDays, type CalendarDate } from '@laneworth/core/calendar';
import { type FigureKey, type Figures, getFigureIndex } from '@laneworth/core/valuation';

export const TREND_PERIOD_DAYS = { days90: 90, months6: 182, months12: 365 } as const;
export type TrendPeriod = keyof typeof TREND_PERIOD_DAYS;
export const TREND_PERIODS = Object.keys(TREND_PERIOD_DAYS) as TrendPeriod[];

const MS_PER_DAY = 86_400_000;

/** A weekend or a holiday without a value file is not a gap in the line. */
const MAX_CONNECTED_INTERVAL_DAYS = 4;

type ValueHistory = readonly { date: CalendarDate; figures: Figures }[];

export interface TrendPoint {
  date: CalendarDate;
  /** Days since 1970-01-01. */
  dayNumber: number;
  amount: number;
}

export interface TrendSummary {
  first: TrendPoint;
  last: TrendPoint;
  high: number;
  low: number;
  change: number;
  changePercent: number;
  pointCount: number;
}

/** The last `dayCount` days of `history`, split wherever values are missing. */
export function buildTrendSegments(
  history: ValueHistory,
  key: FigureKey,
  dayCount: number,
): TrendPoint[][] {
  const latest = history.at(-1);
  if (!latest) return [];
  const startDate = addCalendarDays(latest.date, -dayCount);
  const figureIndex = getFigureIndex(key);
  const segments: TrendPoint[][] = [];
  let previous: TrendPoint | null = null;

  for (const { date, figures } of history.filter((day) => day.date >= startDate)) {
    const amount = figures[figureIndex] ?? null;
    const point: TrendPoint | null =
      amount === null ? null : { date, dayNumber: Date.parse(date) / MS_PER_DAY, amount };
    if (point) {
      if (!previous || point.dayNumber - previous.dayNumber > MAX_CONNECTED_INTERVAL_DAYS)
        segments.push([]);
      segments.at(-1)?.push(point);
    }
    previous = point;
  }
  return segments;
}

export function summarizeTrend(points: readonly TrendPoint[]): TrendSummary | null {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return null;
  const amounts = points.map(({ amount }) => amount);
  const change = last.amount - first.amount;
  return {
    first,
    last,
    high: Math.max(...amounts),
    low: Math.min(...amounts),
    change,
    changePercent: first.amount === 0 ? 0 : (change / first.amount) * 100,
    pointCount: points.length,
  };
}

/** The change of a base figure over `dayCount` days, or null if either end has no value. */
export function getMovement(
  history: ValueHistory,
  key: FigureKey,
  dayCount: number,
): number | null {
  const latest = history.at(-1);
  if (!latest) return null;
  const startDate = addCalendarDays(latest.date, -dayCount);
  const earliestDate = addCalendarDays(startDate, -MAX_CONNECTED_INTERVAL_DAYS);
  const start = history.findLast(({ date }) => date <= startDate && date > earliestDate);
  const startAmount = start?.figures[getFigureIndex(key)] ?? null;
  const endAmount = latest.figures[getFigureIndex(key)] ?? null;
  return startAmount === null || endAmount === null ? null : endAmount - startAmount;
}
