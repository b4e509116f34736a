import { memoize } from '@laneworth/core/collections';
import { parsePatternPositions } from '@laneworth/core/vin';
import { z } from 'zod';
import { yearRangeSchema, type YearRange } from '../lineups/lineup-schema';
import { DESCRIPTOR_LENGTH, FIRST_DESCRIPTOR_POSITION, parsePositions } from '../vpic/positions';

/** The style field that each key of a position rule narrows. */
const STYLE_FIELDS = {
  model: 'model',
  series: 'series',
  body: 'bodyStyle',
  drive: 'drive',
  engine: 'engine',
} as const;

type RuleField = keyof typeof STYLE_FIELDS;
export type StyleField = (typeof STYLE_FIELDS)[RuleField];

const RULE_FIELDS: readonly RuleField[] = ['model', 'series', 'body', 'drive', 'engine'];
const DEFAULT_CODE = 'other';
const NEGATION = 'not ';
const MANUFACTURER_CODE_LENGTH = 3;

export interface NameFilter {
  /** Every name as written, without `not`. */
  globs: string[];
  accepts: (name: string) => boolean;
}

const compileGlob = memoize((glob: string) => {
  const escaped = glob.replace(/[^\w*]/g, '\\$&');
  return new RegExp(`^${escaped.replaceAll('*', '.*')}$`);
});

export function matchesGlob(name: string, glob: string): boolean {
  return compileGlob(glob).test(name);
}

function createNameFilter(terms: readonly string[]): NameFilter {
  const included = terms.filter((term) => !term.startsWith(NEGATION));
  const excluded = terms
    .filter((term) => term.startsWith(NEGATION))
    .map((term) => term.slice(NEGATION.length));
  return {
    globs: [...included, ...excluded],
    accepts: memoize(
      (name: string) =>
        (included.length === 0 || included.some((glob) => matchesGlob(name, glob))) &&
        !excluded.some((glob) => matchesGlob(name, glob)),
    ),
  };
}

function isValidDescriptor(key: string): boolean {
  return (parsePatternPositions(key)?.length ?? Infinity) <= DESCRIPTOR_LENGTH;
}

const nameListSchema = z.preprocess(
  (input) => (typeof input === 'string' ? [input] : input),
  z.array(z.string().min(1)).min(1),
);

const nameFilterSchema = nameListSchema.transform(createNameFilter);

/** `2010-` has no last year. */
const ruleYearsSchema = z.union(
  [
    z
      .stringFormat('open range', /^\d{4}-$/)
      .transform((text) => ({ first: parseInt(text), last: Infinity })),
    yearRangeSchema,
  ],
  'years must be written 2019, 2019-2021 or 2019-',
);

const prefixSchema = z
  .string()
  .refine(
    (text) => /^[A-Z\d]{3}./.test(text) && isValidDescriptor(text.slice(MANUFACTURER_CODE_LENGTH)),
    { error: (issue) => `"${issue.input}" is not a manufacturer code followed by positions 4-8` },
  )
  .transform((text) => ({
    code: text.slice(0, MANUFACTURER_CODE_LENGTH),
    positions: parsePositions(text.slice(MANUFACTURER_CODE_LENGTH)),
  }));

const codeTableSchema = z.record(z.string(), nameFilterSchema).optional();

const positionRuleSchema = z
  .strictObject({
    position: z
      .string()
      .regex(/^[4-8]$/, 'position must be 4, 5, 6, 7 or 8')
      .transform(Number),
    years: ruleYearsSchema.optional(),
    model: codeTableSchema,
    series: codeTableSchema,
    body: codeTableSchema,
    drive: codeTableSchema,
    engine: codeTableSchema,
  })
  .transform((row, context) => {
    const padding = '*'.repeat(row.position - FIRST_DESCRIPTOR_POSITION);
    const fields = RULE_FIELDS.filter((field) => row[field]);
    const [field] = fields;
    if (!field || fields.length > 1) {
      context.addIssue(`a position rule sets exactly one of ${RULE_FIELDS.join(', ')}`);
      return z.NEVER;
    }
    const entries = Object.entries(row[field] ?? {}).flatMap(([codes, filter]) =>
      codes.split(' ').map((code) => ({ code, filter, isDefault: code === DEFAULT_CODE })),
    );
    const invalid = entries.find(
      ({ code, isDefault }) => !isDefault && !isValidDescriptor(padding + code),
    );
    if (invalid) {
      context.addIssue(`"${invalid.code}" is not a valid code for positions ${row.position}-8`);
      return z.NEVER;
    }
    const codes = entries.map(({ code, filter, isDefault }) => ({
      positions: parsePositions(isDefault ? '' : padding + code),
      filter,
      isDefault,
    }));
    return { years: row.years, field: STYLE_FIELDS[field], codes };
  });

const ruleGroupSchema = z.strictObject({
  models: nameFilterSchema.prefault('*'),
  years: ruleYearsSchema.optional(),
  vpicMake: z.string().optional(),
  vpicModels: nameFilterSchema.optional(),
  vpicTrims: z.record(z.string(), nameFilterSchema).default({}),
  ignoresVpicTrims: z.stringbool().default(false),
  manufacturerCodes: nameFilterSchema.prefault('*'),
  prefixes: z.array(prefixSchema).default([]),
  positions: z.array(positionRuleSchema).default([]),
});

export const ruleFileSchema = z.strictObject({
  makes: nameListSchema,
  groups: z.array(ruleGroupSchema),
});

export type RuleFile = z.output<typeof ruleFileSchema>;
export type RuleGroup = z.output<typeof ruleGroupSchema>;

export function includesYear(years: YearRange | undefined, year: number): boolean {
  return !years || (year >= years.first && year <= years.last);
}
