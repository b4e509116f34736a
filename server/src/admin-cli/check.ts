import { createReadStream } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { ImportKind } from '@laneworth/core/imports';
import { Command } from 'commander';
import { checkFile } from '../services/imports';
import { createKindArgument, printStream, runWithInputFile } from './files';

/** The output is buffered in a file, so that a refused input prints no rows. */
async function printCheckedFile(kind: ImportKind, filePath: string): Promise<void> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'laneworth-check-'));
  const outputPath = path.join(outputDirectory, 'rows.csv');
  try {
    await runWithInputFile(filePath, (source) => writeFile(outputPath, checkFile(kind, source)));
    await printStream(createReadStream(outputPath));
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

export function createCheckCommand(): Command {
  return new Command('check')
    .description('print the rows of a file as understood, without a database')
    .addArgument(createKindArgument())
    .argument('<file>', 'a CSV file')
    .action(printCheckedFile);
}
