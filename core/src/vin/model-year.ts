const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const FIRST_CODED_YEAR = 1980;

export const YEAR_CODE_INDEX = 9;

/** Returns position 10 for a model year of 1980 or later. */
export function getYearCode(year: number): string {
  return YEAR_CODES.charAt((year - FIRST_CODED_YEAR) % YEAR_CODES.length);
}

/** Lists the years up to `lastYear` that position 10 can mean, ascending. Codes repeat every 30 years. */
export function listModelYears(vin: string, lastYear: number): number[] {
  const offset = [...YEAR_CODES].indexOf(vin.charAt(YEAR_CODE_INDEX));
  if (offset < 0) return [];
  const years: number[] = [];
  for (let year = FIRST_CODED_YEAR + offset; year <= lastYear; year += YEAR_CODES.length) {
    years.push(year);
  }
  return years;
}
