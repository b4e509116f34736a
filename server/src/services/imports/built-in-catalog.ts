import type { Catalog } from '@laneworth/catalog';
import type { ImportKind, Publication } from '@laneworth/core/imports';
import type { VehicleStyle } from '@laneworth/core/vehicles';
import type { DatabaseConnection } from '../../db/connection';
import { listDataColumnNames } from './formats';
import { runImport } from './publishing';
import { createSourceTable, type SourceTable } from './reading/source-table';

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

function listTables({ styles, vinPatterns }: Catalog): [ImportKind, SourceTable][] {
  const properties = Object.values(STYLE_COLUMNS);
  const styleRows = styles.map((style) => properties.map((property) => style[property]));
  const patternRows = vinPatterns.map(({ key, styleIds }) => [key, styleIds.join(' ')]);
  return [
    ['styles', createSourceTable(Object.keys(STYLE_COLUMNS), styleRows)],
    ['vin-patterns', createSourceTable(listDataColumnNames('vin-patterns'), patternRows)],
  ];
}

/**
 * Publishes the styles, then the VIN patterns. Built-in styles that `catalog` lacks are retired.
 * @param catalog The result of `loadCatalog()`.
 * @returns A publication for each of the two that changed.
 */
export async function importBuiltInCatalog(
  connection: DatabaseConnection,
  catalog: Catalog,
  actor: string,
): Promise<Publication[]> {
  const request = { fileName: 'the built-in catalog', isBuiltIn: true, actor, isConfirmed: false };
  const publications: Publication[] = [];
  for (const [kind, source] of listTables(catalog)) {
    const publication = await runImport(connection, { ...request, kind, source });
    if (publication) publications.push(publication);
  }
  return publications;
}
