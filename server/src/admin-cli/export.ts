import type { ImportKind } from '@laneworth/core/imports';
import { Command } from 'commander';
import { exportLabelledFile } from '../services/admin/downloads';
import { runWithDatabase } from './database';
import { createKindArgument, printStream } from './files';

export function createExportCommand(): Command {
  return new Command('export')
    .description('print one kind of data as a CSV file that loads again')
    .addArgument(createKindArgument())
    .action((kind: ImportKind) =>
      runWithDatabase(({ db }) => printStream(exportLabelledFile(db, kind))),
    );
}
