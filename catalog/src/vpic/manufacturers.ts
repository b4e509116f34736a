import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { memoize } from '@laneworth/core/collections';
import { VPIC_EXTRACT_PATH } from '../paths';
import type { Attribute, VpicExtract } from './extract-format';
import { parsePositions, type Positions } from './positions';

export interface ModelRule {
  positions: Positions;
  make: string;
  model: string;
}

export interface AttributeRule {
  positions: Positions;
  attribute: Attribute;
  value: string;
}

/** A schema without models is a manufacturer-wide table, such as a list of engine codes. */
export interface VinSchema {
  id: string;
  models: ModelRule[];
  attributes: AttributeRule[];
}

export interface SchemaAssignment {
  schema: VinSchema;
  firstYear: number;
  lastYear: number;
}

export interface Manufacturer {
  code: string;
  makes: string[];
  assignments: SchemaAssignment[];
}

/** vPIC leaves many superseded schemas open-ended. No coding lasts longer than this unchanged. */
const OPEN_ENDED_YEAR_COUNT = 15;

export function listSchemas(assignments: readonly SchemaAssignment[], year: number): VinSchema[] {
  return assignments
    .filter(({ firstYear, lastYear }) => year >= firstYear && year <= lastYear)
    .map(({ schema }) => schema);
}

export function loadManufacturers(): Manufacturer[] {
  const extract: VpicExtract = JSON.parse(gunzipSync(readFileSync(VPIC_EXTRACT_PATH)).toString());
  const getSchema = memoize((schemaId: number): VinSchema => {
    const { models = [], attributes = [] } = extract.schemas[schemaId] ?? {};
    return {
      id: String(schemaId),
      models: models.map(([key, make, model]) => ({ positions: parsePositions(key), make, model })),
      attributes: attributes.map(([key, attribute, value]) => ({
        positions: parsePositions(key),
        attribute,
        value,
      })),
    };
  });
  return extract.manufacturers.map(({ code, makes, schemas }) => ({
    code,
    makes,
    assignments: schemas.map(([schemaId, firstYear, lastYear]) => ({
      schema: getSchema(schemaId),
      firstYear,
      lastYear: lastYear ?? firstYear + OPEN_ENDED_YEAR_COUNT,
    })),
  }));
}
