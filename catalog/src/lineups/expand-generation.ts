import type { StyleName } from '@laneworth/core/vehicles';
import type { DataFileIssue } from './data-file-error';
import type { Generation, SeriesRow, YearLimitedValue, YearRange } from './lineup-schema';

const CONFIGURATION_FIELDS = ['body', 'drive', 'engine'] as const;

export interface Variant extends Omit<StyleName, 'make' | 'model'> {
  rowIndex: number;
}

function listYears({ first, last }: YearRange): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function listValuesInYear(values: readonly YearLimitedValue[] = [], year: number): string[] {
  return values
    .filter(({ years }) => !years || (year >= years.first && year <= years.last))
    .map(({ value }) => value);
}

function* expandRow(row: SeriesRow, rowIndex: number, generation: Generation): Generator<Variant> {
  for (const year of listYears(row.name.years ?? generation.years)) {
    for (const bodyStyle of listValuesInYear(row.body ?? generation.body, year)) {
      for (const drive of listValuesInYear(row.drive ?? generation.drive, year)) {
        for (const engine of listValuesInYear(row.engine ?? generation.engine, year)) {
          yield { year, series: row.name.value, bodyStyle, drive, engine, rowIndex };
        }
      }
    }
  }
}

function checkYearLimits(
  values: readonly YearLimitedValue[],
  { first, last }: YearRange,
): string[] {
  return values
    .filter(({ years }) => years && (years.first < first || years.last > last))
    .map(({ value }) => `the years of "${value}" lie outside the generation's ${first}-${last}`);
}

function listConfigurationValues(source: Generation | SeriesRow): YearLimitedValue[] {
  return CONFIGURATION_FIELDS.flatMap((field) => source[field] ?? []);
}

function checkRow(row: SeriesRow, generation: Generation, variantCount: number): string[] {
  const messages = checkYearLimits([row.name, ...listConfigurationValues(row)], generation.years);
  const missingField = CONFIGURATION_FIELDS.find((field) => !row[field] && !generation[field]);
  if (missingField) {
    messages.push(`neither series "${row.name.value}" nor its generation sets ${missingField}`);
  } else if (variantCount === 0) {
    messages.push(`the year limits of series "${row.name.value}" leave no style`);
  }
  return messages;
}

/** Issue paths are relative to the generation. */
export function expandGeneration(generation: Generation): {
  variants: Variant[];
  issues: DataFileIssue[];
} {
  const variants: Variant[] = [];
  const issues = checkYearLimits(listConfigurationValues(generation), generation.years).map(
    (message): DataFileIssue => ({ path: [], message }),
  );
  generation.series.forEach((row, rowIndex) => {
    const rowVariants = [...expandRow(row, rowIndex, generation)];
    variants.push(...rowVariants);
    for (const message of checkRow(row, generation, rowVariants.length)) {
      issues.push({ path: ['series', rowIndex], message });
    }
  });
  return { variants, issues };
}
