import { Command } from 'commander';
import { createConfirmOption, importFile, type ImportOptions } from './import';

export function createPublishCommand(): Command {
  return new Command('publish')
    .description('check a value file and publish it')
    .argument('<file>', 'a CSV file')
    .addOption(createConfirmOption())
    .action((filePath: string, options: ImportOptions) => importFile('values', filePath, options));
}
