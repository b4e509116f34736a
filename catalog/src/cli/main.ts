import type { VehicleStyle } from '@laneworth/core/vehicles';
import { Command } from 'commander';
import { stringify } from 'csv-stringify/sync';
import { LineupError } from '../lineups/lineup-error';
import { loadStyles } from '../lineups/load-styles';

const EXPORT_COLUMNS = [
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

function loadSelectedStyles(filePaths: string[]): VehicleStyle[] {
  return filePaths.length > 0 ? loadStyles(filePaths) : loadStyles();
}

const program = new Command('catalog');

program
  .command('check [files...]')
  .description('validate the line-up files')
  .action((filePaths: string[]) => {
    console.log(`${loadSelectedStyles(filePaths).length} styles`);
  });

program
  .command('export [files...]')
  .description('print the styles as CSV')
  .action((filePaths: string[]) => {
    process.stdout.write(
      stringify(loadSelectedStyles(filePaths), { header: true, columns: EXPORT_COLUMNS }),
    );
  });

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof LineupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
