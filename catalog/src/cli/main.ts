import { Command } from 'commander';
import { DataFileError } from '../lineups/data-file-error';
import { runCheck } from './check-command';
import { runExport } from './export-command';
import { runScan } from './scan-command';
import { runVin } from './vin-command';

const program = new Command('catalog');

program
  .command('check [lineups...]')
  .description('validate the line-ups and the VIN rules')
  .action(runCheck);
program.command('export [lineups...]').description('print the styles as CSV').action(runExport);
program
  .command('vin')
  .description('print the styles of each VIN on standard input as a line of JSON')
  .action(runVin);
program
  .command('scan')
  .description('print the VINs that the scanner finds in the text on standard input')
  .action(runScan);
program
  .command('extract <database>')
  .description('remake the vPIC extract from a SQLite copy of vPIC')
  .action(async (databasePath: string) => {
    // Imported on demand, because its SQLite library is a development dependency.
    const { runExtract } = await import('./extract-command');
    runExtract(databasePath);
  });

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof DataFileError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
