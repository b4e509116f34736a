import { type CalendarDate, countDaysBetween, formatCalendarDate } from '@laneworth/core/calendar';

const RECENT_DAY_NAMES = ['Today', 'Yesterday'];

export const historyText = {
  title: 'History',
  formatCaption: (limit: number, figure: string): string => `Last ${limit} lookups · ${figure}`,
  formatDay: (date: CalendarDate, today: CalendarDate): string =>
    RECENT_DAY_NAMES[countDaysBetween(date, today)] ?? formatCalendarDate(date, 'EEEE, MMM d'),
  emptyTitle: 'No lookups yet',
  emptyMessage: 'Each vehicle you value is kept here with its mileage, state and options.',
  clearAll: 'Clear all',
  clearTitle: 'Clear your history?',
  clearMessage: 'This removes every lookup from this list. Your Q-List is not affected.',
} as const;
