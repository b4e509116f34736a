import { stringify } from 'csv-stringify/sync';
import { loadStyles } from '../lineups/load-styles';
import { createCatalogReader } from '../load-catalog';

const COLUMNS = [
  'id',
  'year',
  'make',
  'model',
  'series',
  'bodyStyle',
  'drive',
  'engine',
  'class',
  'seriesRank',
];

export function runExport(lineupPaths: readonly string[]): void {
  const styles =
    lineupPaths.length > 0 ? loadStyles(lineupPaths) : createCatalogReader().readStyles();
  process.stdout.write(stringify(styles, { header: true, columns: COLUMNS }));
}
