import {
  addCalendarDays,
  type CalendarDate,
  formatCalendarDate,
  toCalendarDate,
} from '@laneworth/core/calendar';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { LRUCache } from 'lru-cache';
import type { ReadContext } from '../formats/format';
import { CellError } from '../reading/errors';

const MIN_DATE = '2000-01-01';
const MAX_DATE_TEXT_LENGTH = 60;
const MAX_CACHED_DATES = 10_000;

/** Day 0 of the serial numbers that a spreadsheet writes for an unformatted date. */
const SERIAL_EPOCH = '1899-12-30';
/** Makes date-fns read a two-digit year as 2000 to 2099. */
const REFERENCE_DATE = new Date(2050, 0, 1);

/** "27-01-05" cannot start with a month, but may start with a year or a day. */
const YEAR_OR_DAY_FIRST = /^(1[3-9]|[2-9]\d)-\d\d-\d\d$/;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/i;
const TIME_SUFFIX = /(T|,?\s+)\d\d?:\d\d(:\d\d(\.\d+)?)?\s*([ap]m)?\s*(Z|UTC|[+-]\d\d(:?\d\d)?)?$/i;

const MONTH_FIRST_PATTERNS = ['M d yy', 'M d yyyy'];
const DAY_FIRST_PATTERNS = ['d M yy', 'd M yyyy'];
const SHORT_YEAR_FIRST_PATTERN = 'yy M d';
const MONTH_NAME_PATTERNS = ['MMMM d yy', 'MMMM d yyyy', 'd MMMM yy', 'd MMMM yyyy'];

/** The date-fns patterns that may apply once each separator in `text` is a space. */
function listPatterns(text: string): string[] {
  if (/^\d{8}$/.test(text)) return ['yyyyMMdd'];
  if (/^\d{4}\D/.test(text)) return ['yyyy M d', 'yyyy MMMM d'];
  if (!/\D(\d\d|\d{4})$/.test(text)) return [];
  if (/[a-z]{3}/i.test(text)) return MONTH_NAME_PATTERNS;
  if (YEAR_OR_DAY_FIRST.test(text)) return [SHORT_YEAR_FIRST_PATTERN, ...DAY_FIRST_PATTERNS];
  return text.includes('/')
    ? MONTH_FIRST_PATTERNS
    : [...MONTH_FIRST_PATTERNS, ...DAY_FIRST_PATTERNS];
}

function listCandidateDates(cellText: string): CalendarDate[] {
  if (cellText.length > MAX_DATE_TEXT_LENGTH) return [];
  const text = cellText.replace(/^'/, '').replace(WEEKDAY_PREFIX, '').replace(TIME_SUFFIX, '');
  if (/^\d{5}([.,]\d+)?$/.test(text)) return [addCalendarDays(SERIAL_EPOCH, parseInt(text, 10))];

  const fields = text
    .replace(/(?<=\d)(st|nd|rd|th)\b|(?<=sep)t\b/gi, '')
    .replace(/[\s,./\u2010-\u2013-]+|(?<=\d)(?=[a-z])|(?<=[a-z])(?=\d)/gi, ' ');
  const dates = listPatterns(text).map((pattern) => parse(fields, pattern, REFERENCE_DATE));
  const plausibleDates = dates.filter((date) => isValid(date) && date.getFullYear() >= 1000);
  return [...new Set(plausibleDates.map(toCalendarDate))];
}

function parseDate(text: string): CalendarDate {
  const [date, otherDate] = listCandidateDates(text);
  if (!date) throw new CellError(text, 'is not a date. Write YYYY-MM-DD, or month/day/year.');
  if (otherDate) throw new CellError(text, `is ambiguous. Write ${date} or ${otherDate}.`);
  if (date < MIN_DATE) throw new CellError(text, `is before ${MIN_DATE}.`);
  return date;
}

/** A file repeats a few dates on many rows. */
const parsedDates = new LRUCache<string, CalendarDate>({
  max: MAX_CACHED_DATES,
  memoMethod: parseDate,
});

export function parsePastDate(text: string, { today }: Pick<ReadContext, 'today'>): CalendarDate {
  const date = parsedDates.get(text) ?? parsedDates.memo(text);
  if (date > today)
    throw new CellError(
      text,
      `is in the future: ${formatCalendarDate(date)} is after ${formatCalendarDate(today)}.`,
    );
  return date;
}
