import type { Catalog } from '@laneworth/catalog';
import type { Publication } from '@laneworth/core/imports';
import type { VehicleStyle } from '@laneworth/core/vehicles';
import type { DatabaseConnection } from '../../db/connection';
import { listDataColumnNames } from './formats';
import { runImport } from './publishing';
import { createSourceTable } from './reading/source-table';

/** It lacks msrp, base_mileage and retired, so styles keep what the operator set there. */
const STYLE_COLUMNS = {
  style_id: 'id',
  year: 'year',
  make: 'make',
  model: 'model',
  series: 'series',
  body_style: 'bodyStyle',
  drive: 'drive',
  engine: 'engine',
  class: 'class',
  series_rank: 'seriesRank',
  provisional: 'isProvisional',
} as const satisfies Record<string, keyof VehicleStyle>;

const BUILT_IN_REQUEST = { fileName: 'the built-in catalog', isBuiltIn: true, isConfirmed: false };

/** Retires the built-in styles that `catalog` lacks. */
export function importBuiltInStyles(
  connection: DatabaseConnection,
  catalog: Catalog,
  actor: string,
): Promise<Publication | null> {
  const properties = Object.values(STYLE_COLUMNS);
  const rows = catalog.styles.map((style) => properties.map((property) => style[property]));
  const source = createSourceTable(Object.keys(STYLE_COLUMNS), rows);
  return runImport(connection, { ...BUILT_IN_REQUEST, kind: 'styles', source, actor });
}

/** The styles of `catalog` must be published. Deletes the built-in patterns that it lacks. */
export function importBuiltInPatterns(
  connection: DatabaseConnection,
  catalog: Catalog,
  actor: string,
): Promise<Publication | null> {
  function* generateRows(): Generator<string[]> {
    for (const { key, styleIds } of catalog.vinPatterns) yield [key, styleIds.join(' ')];
  }
  const source = createSourceTable(listDataColumnNames('vin-patterns'), generateRows());
  return runImport(connection, { ...BUILT_IN_REQUEST, kind: 'vin-patterns', source, actor });
}

/**
 * @param catalog The result of `loadCatalog()`.
 * @returns The publications of the styles and the VIN patterns, where they changed.
 */
export async function importBuiltInCatalog(
  connection: DatabaseConnection,
  catalog: Catalog,
  actor: string,
): Promise<Publication[]> {
  const publications = [
    await importBuiltInStyles(connection, catalog, actor),
    await importBuiltInPatterns(connection, catalog, actor),
  ];
  return publications.filter((publication) => publication !== null);
}
