import { groupBy, listDistinct } from '@laneworth/core/collections';
import sqlite, { type Database } from 'node-sqlite3-wasm';
import { z } from 'zod';
import { convertSchema, ELEMENT_NAMES } from './convert-schema';
import type { VpicExtract } from './extract-format';

const SOURCE = 'NHTSA Product Information Catalog and Vehicle Listing (vPIC), public data';

const MANUFACTURER_QUERY = `
  SELECT Wmi.Wmi AS code, trim(Make.Name) AS make
  FROM Wmi
  LEFT JOIN Wmi_Make ON Wmi_Make.WmiId = Wmi.Id
  LEFT JOIN Make ON Make.Id = Wmi_Make.MakeId
  ORDER BY code, make`;

/** Selects the road-vehicle codes of every make that builds cars, MPVs or light trucks. */
const ASSIGNMENT_QUERY = `
  WITH TypedWmi AS (
    SELECT Wmi.*, VehicleType.Name AS type FROM Wmi JOIN VehicleType ON VehicleType.Id = VehicleTypeId
  ), PickupSchema AS (
    SELECT VinSchemaId FROM Pattern
    WHERE ElementId = (SELECT Id FROM Element WHERE Name = 'Body Class')
      AND AttributeId = (SELECT cast(Id AS TEXT) FROM BodyStyle WHERE Name = 'Pickup')
  ), LightWmi AS (
    SELECT Id FROM TypedWmi WHERE type = 'Passenger Car' OR type LIKE '%(MPV)'
    UNION SELECT WmiId FROM Wmi_VinSchema WHERE VinSchemaId IN PickupSchema
  ), SiblingWmi AS (
    SELECT WmiId FROM Wmi_Make WHERE MakeId IN (SELECT MakeId FROM Wmi_Make WHERE WmiId IN LightWmi)
  )
  SELECT DISTINCT Wmi AS code, VinSchemaId AS schemaId, YearFrom AS firstYear, YearTo AS lastYear
  FROM TypedWmi JOIN Wmi_VinSchema ON WmiId = TypedWmi.Id
  WHERE WmiId IN LightWmi OR (WmiId IN SiblingWmi AND type IN ('Truck', 'Bus', 'Incomplete Vehicle'))
  ORDER BY code, schemaId, firstYear`;

const PATTERN_QUERY = `
  SELECT VinSchemaId AS schemaId, Keys AS keys, Element.Name AS element, trim(Make.Name) AS make,
    coalesce(Model.Name, BodyStyle.Name, FuelType.Name, Turbo.Name, AttributeId) AS value
  FROM Pattern
  JOIN Element ON Element.Id = ElementId
  LEFT JOIN Model ON LookupTable = 'Model' AND Model.Id = cast(AttributeId AS INTEGER)
  LEFT JOIN BodyStyle ON LookupTable = 'BodyStyle' AND BodyStyle.Id = cast(AttributeId AS INTEGER)
  LEFT JOIN FuelType ON LookupTable = 'FuelType' AND FuelType.Id = cast(AttributeId AS INTEGER)
  LEFT JOIN Turbo ON LookupTable = 'Turbo' AND Turbo.Id = cast(AttributeId AS INTEGER)
  LEFT JOIN Make_Model ON ModelId = Model.Id
  LEFT JOIN Make ON Make.Id = MakeId
  WHERE VinSchemaId IN (SELECT value FROM json_each(?))
    AND Element.Name IN (SELECT value FROM json_each(?))`;

const manufacturerRowsSchema = z.array(z.object({ code: z.string(), make: z.string().nullable() }));

const assignmentRowsSchema = z.array(
  z.object({
    code: z.string(),
    schemaId: z.number(),
    firstYear: z.number(),
    lastYear: z.number().nullable(),
  }),
);

const patternRowsSchema = z.array(
  z.object({
    schemaId: z.number(),
    keys: z.string(),
    element: z.string(),
    make: z.string().nullable(),
    value: z.string(),
  }),
);

function queryExtract(database: Database): VpicExtract {
  const manufacturers = manufacturerRowsSchema.parse(database.all(MANUFACTURER_QUERY));
  const assignments = assignmentRowsSchema.parse(database.all(ASSIGNMENT_QUERY));
  const schemaIds = listDistinct(assignments.map(({ schemaId }) => schemaId));
  const patterns = patternRowsSchema.parse(
    database.all(PATTERN_QUERY, [JSON.stringify(schemaIds), JSON.stringify(ELEMENT_NAMES)]),
  );
  const patternsBySchema = groupBy(patterns, ({ schemaId }) => schemaId);
  const assignmentsByCode = groupBy(
    assignments.filter(({ schemaId }) => patternsBySchema.has(schemaId)),
    ({ code }) => code,
  );
  return {
    source: SOURCE,
    manufacturers: Array.from(
      groupBy(manufacturers, ({ code }) => code),
      ([code, rows]) => ({
        code,
        makes: rows.flatMap(({ make }) => make ?? []),
        schemas:
          assignmentsByCode.get(code)?.map((row) => [row.schemaId, row.firstYear, row.lastYear]) ??
          [],
      }),
    ),
    schemas: Object.fromEntries(
      Array.from(patternsBySchema, ([schemaId, rows]) => [schemaId, convertSchema(rows)]),
    ),
  };
}

/** Reads the light-vehicle rules from a SQLite copy of vPIC. */
export function createExtract(databasePath: string): VpicExtract {
  const database = new sqlite.Database(databasePath, { readOnly: true });
  try {
    // node-sqlite3-wasm opens a database in WAL mode only with an exclusive lock.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
    return queryExtract(database);
  } finally {
    database.close();
  }
}
