import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  formatCalendarDate,
  toCalendarDate,
} from '@laneworth/core/calendar';
import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { parseISO } from 'date-fns/parseISO';
import { formatAxisDollars } from './amounts';
import type { TrendPoint, TrendSummary } from './trend';

const Y_TICK_COUNT = 4;
const MIN_X_LABEL_SPACING = 44;
const MIN_DAYS_FOR_MONTH_TICKS = 62;

/** Keeps a nearly flat line from filling the chart's height. */
const MIN_Y_PADDING = { dollars: 50, fraction: 0.005 };

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface TrendGeometry {
  linePath: string;
  areaPath: string;
  xTicks: { label: string; offset: number }[];
  yTicks: { label: string; offset: number }[];
  getX: (point: TrendPoint) => number;
  getY: (point: TrendPoint) => number;
}

function listDateTicks(
  firstDate: CalendarDate,
  dayCount: number,
  maxTickCount: number,
): { label: string; dayIndex: number }[] {
  const isMonthly = dayCount >= MIN_DAYS_FOR_MONTH_TICKS;
  const interval = {
    start: parseISO(firstDate),
    end: parseISO(addCalendarDays(firstDate, dayCount)),
  };
  const candidates = (isMonthly ? eachMonthOfInterval(interval) : eachDayOfInterval(interval))
    .map(toCalendarDate)
    .filter((date) => date >= firstDate);
  const stride = Math.ceil(candidates.length / maxTickCount);
  return candidates
    .filter((_, index) => index % stride === 0)
    .map((date) => ({
      dayIndex: countDaysBetween(firstDate, date),
      label: formatCalendarDate(date, isMonthly ? 'MMM' : 'MMM d'),
    }));
}

export function buildTrendGeometry(
  segments: readonly TrendPoint[][],
  { first, last, high, low }: TrendSummary,
  plot: PlotArea,
): TrendGeometry {
  const padding = Math.max(MIN_Y_PADDING.dollars, high * MIN_Y_PADDING.fraction);
  const xScale = scaleLinear([first.dayNumber, last.dayNumber], [plot.left, plot.right]);
  const yScale = scaleLinear(
    [Math.max(0, low - padding), high + padding],
    [plot.bottom, plot.top],
  ).nice(Y_TICK_COUNT);
  const getX = ({ dayNumber }: TrendPoint): number => xScale(dayNumber);
  const getY = ({ amount }: TrendPoint): number => yScale(amount);
  const maxTickCount = Math.max(1, Math.floor((plot.right - plot.left) / MIN_X_LABEL_SPACING));

  return {
    getX,
    getY,
    linePath: segments.map((segment) => line(getX, getY)(segment)).join(''),
    areaPath: segments.map((segment) => area(getX, plot.bottom, getY)(segment)).join(''),
    yTicks: yScale
      .ticks(Y_TICK_COUNT)
      .map((amount) => ({ label: formatAxisDollars(amount), offset: yScale(amount) })),
    xTicks: listDateTicks(first.date, last.dayNumber - first.dayNumber, maxTickCount).map(
      ({ label, dayIndex }) => ({
        label,
        offset: xScale(first.dayNumber + dayIndex),
      }),
    ),
  };
}
