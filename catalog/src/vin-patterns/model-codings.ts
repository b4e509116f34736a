import { groupBy } from '@laneworth/core/collections';
import { formatPatternPositions, VIN_ALPHABET } from '@laneworth/core/vin';
import {
  listSchemas,
  type Manufacturer,
  type ModelRule,
  type VinSchema,
} from '../vpic/manufacturers';
import { hasOverlap, type Positions } from '../vpic/positions';
import { getCycleCharacters, restrictToCycle } from './year-cycle';

export interface ModelKey {
  positions: Positions;
  schema: VinSchema;
}

/** How some manufacturer codes encode one vPIC model in one model year. */
export interface ModelCoding {
  manufacturerCodes: string[];
  make: string;
  model: string;
  keys: ModelKey[];
  /** The manufacturer-wide tables that apply besides each key's own schema. */
  sharedSchemas: VinSchema[];
  /** Taken from a nearby year, because vPIC gives these keys no meaning in this one. */
  isCarriedOver: boolean;
}

/** The years whose rules are tried, relative to the model year, in order of precedence. */
const SOURCE_YEAR_OFFSETS = [0, -1, 1, -2];

/** A low-volume code is shared by many manufacturers, so only a specific key identifies one. */
const MIN_LOW_VOLUME_FIXED_POSITIONS = 3;

interface CodingSource {
  code: string;
  /** The makes of every code with the same first two characters. */
  makes: string[];
  schemasByOffset: VinSchema[][];
  cycleCharacters: string;
}

function isSpecificEnough({ positions }: ModelRule, code: string): boolean {
  if (code.length === 3) return true;
  const fixedCount = positions.filter((characters) => characters !== VIN_ALPHABET).length;
  return fixedCount >= MIN_LOW_VOLUME_FIXED_POSITIONS;
}

/** A company files one schema for all its makes, but a Mercury code is not used for an F-150. */
function buildsMake({ makes, schemasByOffset }: CodingSource, make: string): boolean {
  if (makes.includes(make)) return true;
  return schemasByOffset.some((schemas) =>
    schemas.some(
      ({ models }) =>
        models.some((rule) => rule.make === make) &&
        !models.some((rule) => makes.includes(rule.make)),
    ),
  );
}

function listSourceCodings(
  source: CodingSource,
  listCodes: (make: string) => string[],
): ModelCoding[] {
  const usedKeys = new Set<Positions>();

  function isUnused({ positions }: ModelRule): boolean {
    if (usedKeys.has(positions)) return false;
    for (const usedKey of usedKeys) if (hasOverlap(usedKey, positions)) return false;
    return true;
  }

  return source.schemasByOffset.flatMap((schemas, offsetIndex) => {
    const sharedSchemas = schemas.filter(({ models }) => models.length === 0);
    const entries = schemas.flatMap((schema) =>
      schema.models
        .filter((rule) => isUnused(rule) && isSpecificEnough(rule, source.code))
        .map((rule) => ({ rule, schema })),
    );
    for (const { rule } of entries) usedKeys.add(rule.positions);

    const entriesByModel = groupBy(entries, ({ rule }) => `${rule.make}/${rule.model}`);
    return Array.from(entriesByModel.values(), (modelEntries) => ({
      manufacturerCodes: listCodes(modelEntries[0].rule.make),
      make: modelEntries[0].rule.make,
      model: modelEntries[0].rule.model,
      keys: modelEntries.map(({ rule, schema }) => ({
        positions: restrictToCycle(rule.positions, source.cycleCharacters),
        schema,
      })),
      sharedSchemas,
      isCarriedOver: offsetIndex > 0,
    }));
  });
}

function getSourceSignature({ code, schemasByOffset, cycleCharacters }: CodingSource): string {
  const schemaIds = schemasByOffset.map((schemas) => schemas.map(({ id }) => id));
  return [code.length, cycleCharacters, ...schemaIds].join('/');
}

function mergeCodings(codings: readonly ModelCoding[]): ModelCoding[] {
  const groups = groupBy(codings, ({ make, model, keys, sharedSchemas, isCarriedOver }) =>
    [
      make,
      model,
      isCarriedOver,
      keys.map(({ positions, schema }) => `${schema.id}:${formatPatternPositions(positions)}`),
      sharedSchemas.map(({ id }) => id),
    ].join('/'),
  );
  return Array.from(groups.values(), (group) => ({
    ...group[0],
    manufacturerCodes: group.flatMap(({ manufacturerCodes }) => manufacturerCodes),
  }));
}

/** Codes that use the same schemas share their codings, so that each is linked once. */
export function listModelCodings(
  year: number,
  manufacturers: readonly Manufacturer[],
  prefixSchemas: ReadonlyMap<string, VinSchema>,
): ModelCoding[] {
  const lightManufacturers = manufacturers.filter(({ assignments }) => assignments.length > 0);
  const manufacturersByPrefix = groupBy(lightManufacturers, ({ code }) => code.slice(0, 2));
  const assignmentsByCode = new Map(
    lightManufacturers.map(({ code, assignments }) => [code, assignments]),
  );
  for (const [code, schema] of prefixSchemas) {
    const assignment = { schema, firstYear: year, lastYear: year };
    assignmentsByCode.set(code, [...(assignmentsByCode.get(code) ?? []), assignment]);
  }
  const sources = Array.from(assignmentsByCode, ([code, assignments]): CodingSource => ({
    code,
    makes: manufacturersByPrefix.get(code.slice(0, 2))?.flatMap(({ makes }) => makes) ?? [],
    schemasByOffset: SOURCE_YEAR_OFFSETS.map((offset) => listSchemas(assignments, year + offset)),
    cycleCharacters: getCycleCharacters(assignments, year),
  }));
  const codings = [...groupBy(sources, getSourceSignature).values()].flatMap((equalSources) =>
    listSourceCodings(equalSources[0], (make) =>
      equalSources.filter((source) => buildsMake(source, make)).map(({ code }) => code.slice(0, 3)),
    ),
  );
  return mergeCodings(codings.filter(({ manufacturerCodes }) => manufacturerCodes.length > 0));
}
