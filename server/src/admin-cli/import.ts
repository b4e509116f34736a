import path from 'node:path';
import { formatDollars, formatSignedPercent } from '@laneworth/core/format';
import type { ImportKind, ImportPreview, Mover } from '@laneworth/core/imports';
import { formatFigureKey } from '@laneworth/core/valuation';
import { Command, Option } from 'commander';
import { runImport, summarizePreview } from '../services/imports';
import { COMMAND_ACTOR, runWithDatabase } from './database';
import { createKindArgument, runWithInputFile } from './files';

const MAX_PRINTED_EXAMPLES = 5;

export interface ImportOptions {
  confirm?: boolean;
}

function formatMover({ name, figure, oldAmount, newAmount, percent }: Mover): string {
  const amounts = `${formatDollars(oldAmount)} to ${formatDollars(newAmount)}`;
  return `${formatSignedPercent(percent)} ${name}, ${formatFigureKey(figure)}: ${amounts}`;
}

function printExamples(heading: string, examples: readonly string[]): void {
  if (examples.length === 0) return;
  console.log([heading, ...examples.slice(0, MAX_PRINTED_EXAMPLES)].join('\n  '));
}

function printPreview(preview: ImportPreview, isConfirmed: boolean): void {
  console.log(summarizePreview(preview));
  printExamples('Ignored columns:', preview.ignoredColumns);
  printExamples('Biggest movers:', preview.values?.movers.map(formatMover) ?? []);
  for (const { message, examples } of preview.confirmations) {
    const names = examples.map((style) => style.name);
    printExamples(isConfirmed ? message : `${message} Accept this with --confirm.`, names);
  }
}

export function importFile(
  kind: ImportKind,
  filePath: string,
  { confirm: isConfirmed = false }: ImportOptions,
): Promise<void> {
  return runWithInputFile(filePath, (source) =>
    runWithDatabase(async (connection) => {
      const publication = await runImport(connection, {
        kind,
        source,
        fileName: path.basename(filePath),
        actor: COMMAND_ACTOR,
        isConfirmed,
        onPreview: (preview) => printPreview(preview, isConfirmed),
      });
      console.log(publication ? 'Published.' : 'Nothing changed.');
    }),
  );
}

export function createConfirmOption(): Option {
  return new Option('--confirm', 'accept large moves, styles left out and missing mileage rules');
}

export function createImportCommand(): Command {
  return new Command('import')
    .description('check a file and publish it')
    .addArgument(createKindArgument())
    .argument('<file>', 'a CSV file')
    .addOption(createConfirmOption())
    .action(importFile);
}
