import type { DateRange } from '@laneworth/core/auctions';
import { formatCalendarDate } from '@laneworth/core/calendar';
import { formatCount, formatInteger, formatMiles } from '@laneworth/core/format';

function formatDateRange({ from, to }: Required<DateRange>): string {
  if (from === to) return formatCalendarDate(from);
  const isOneYear = formatCalendarDate(from, 'yyyy') === formatCalendarDate(to, 'yyyy');
  return `${formatCalendarDate(from, isOneYear ? 'MMM d' : undefined)} – ${formatCalendarDate(to)}`;
}

export const marketText = {
  title: 'Market Report',
  formatCaption: (auctionCount: number): string =>
    `Sales at ${formatCount(auctionCount, 'auction')}`,
  auctionSales: 'Auction sales',
  offlineMessage: 'Auction sales are not stored on this phone. Values still work offline.',

  filters: 'Filters',
  dates: 'Dates',
  auction: 'Auction',
  allAuctions: 'All auctions',
  make: 'Make',
  allMakes: 'All makes',
  clearFilters: 'Clear filters',
  periods: {
    days7: 'Last 7 days',
    days30: 'Last 30 days',
    days90: 'Last 90 days',
    months6: 'Last 6 months',
    months12: 'Last 12 months',
    all: 'All dates',
  },
  formatDateRange,
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  weekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
  pickDates: 'Tap a first and a last day',
  formatShowRange: (range: Required<DateRange>): string => `Show ${formatDateRange(range)}`,
  styles: 'Styles',
  scopes: { style: 'This style', model: 'All styles' },

  formatGrade: (grade: number): string => `Grade ${grade.toFixed(1)}`,
  noSalesTitle: 'No sales found',
  noMatchesMessage: 'No auction sale matches these filters.',
  noSalesMessage: 'No auction sales have been published yet.',
  noVehicleSalesMessages: {
    style: 'This style has no auction sales on these dates.',
    model: 'No style of this model has auction sales on these dates.',
  },
  widenScope: 'Include the model’s other styles',
  widenPeriod: 'Show all dates',
  newestFirst: 'Prices as sold, newest first',

  median: 'Median sale price',
  formatAdjustment: (miles: number): string => `Adjusted to ${formatMiles(miles)}`,
  formatExpectedAdjustment: (miles: number): string =>
    `Adjusted to the expected ${formatMiles(miles)}`,
  styleAdjustment: 'Other styles are adjusted by their difference in guide value.',
  sales: 'Sales',
  low: 'Low',
  high: 'High',
  guideValue: 'Guide Wholesale Average',
  guideValueDetail: 'Before state and options',
  difference: 'Median against guide',
  formatFewSales: (count: number): string => `Only ${formatCount(count, 'sale')}`,
  fewSalesMessage: 'That is too few to rely on.',

  plotTitle: 'Price against mileage',
  legend: { sale: 'Sale', guide: 'Guide', vehicle: 'This vehicle' },
  formatSample: (plottedCount: number, count: number): string =>
    `Shows ${formatInteger(plottedCount)} of ${formatCount(count, 'sale')}, across all mileages.`,
  formatSpokenPlot: (count: number): string =>
    `Plot of price against mileage for ${formatCount(count, 'sale')}`,
} as const;
