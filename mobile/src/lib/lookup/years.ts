import { listDistinct } from '@laneworth/core/collections';

export interface Decade {
  firstYear: number;
  years: number[];
}

export function groupByDecade(years: readonly number[]): Decade[] {
  const getFirstYear = (year: number): number => year - (year % 10);
  return listDistinct(years.map(getFirstYear)).map((firstYear) => ({
    firstYear,
    years: years.filter((year) => getFirstYear(year) === firstYear),
  }));
}

/** Matches the start of the full year or of its last two digits: "19" finds 2019 and 1995. */
export function filterYears(years: readonly number[], query: string): number[] {
  const digits = query.replace(/['‘’\s]/g, '');
  return years.filter(
    (year) => String(year).startsWith(digits) || String(year).startsWith(digits, 2),
  );
}
