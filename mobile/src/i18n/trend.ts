import { formatCalendarDate } from '@laneworth/core/calendar';
import { formatCount, formatDollars } from '@laneworth/core/format';
import type { TrendSummary } from '../lib/trend';

function describeChange(change: number): string {
  if (change === 0) return 'unchanged';
  return `${change > 0 ? 'up' : 'down'} ${formatDollars(Math.abs(change))}`;
}

export const trendText = {
  title: 'Trend',
  subject: 'Base Wholesale Average',
  period: 'Period',
  periods: { days90: '90 days', months6: '6 months', months12: '12 months' },
  high: 'High',
  low: 'Low',
  change: 'Change',
  hint: 'Drag across the chart to read any day. Values are before mileage, options and state.',
  pendingTitle: 'Trends are still downloading',
  pendingMessage: 'The last 12 months arrive with the rest of your first sync.',
  emptyTitle: 'No values in this period',
  emptyMessage: 'The line starts on the first day a value is published for this vehicle.',
  formatSpokenSummary: ({ first, last, high, low, change, pointCount }: TrendSummary): string =>
    [
      `Wholesale Average is ${describeChange(change)},`,
      `from ${formatDollars(first.amount)} on ${formatCalendarDate(first.date)}`,
      `to ${formatDollars(last.amount)} on ${formatCalendarDate(last.date)}.`,
      `High ${formatDollars(high)}, low ${formatDollars(low)}.`,
      `${formatCount(pointCount, 'daily value')}.`,
    ].join(' '),
} as const;
