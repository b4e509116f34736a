import { Command } from 'commander';
import { config as loadEnvFile } from 'dotenv';
import { createAddAdminCommand, createRemoveAdminCommand } from './administrators';
import { createCheckCommand } from './check';
import { createExportCommand } from './export';
import { describeFailure } from './failures';
import { createImportCommand } from './import';
import { createLoadCatalogCommand } from './load-catalog';
import { createPublishCommand } from './publish';
import { createRollbackCommand } from './rollback';
import { createStatusCommand } from './status';

loadEnvFile({ quiet: true });

const program = new Command('admin')
  .description("Laneworth's administration commands")
  .addCommand(createAddAdminCommand())
  .addCommand(createRemoveAdminCommand())
  .addCommand(createLoadCatalogCommand())
  .addCommand(createCheckCommand())
  .addCommand(createImportCommand())
  .addCommand(createPublishCommand())
  .addCommand(createRollbackCommand())
  .addCommand(createExportCommand())
  .addCommand(createStatusCommand());

try {
  await program.parseAsync();
} catch (error) {
  console.error(describeFailure(error));
  process.exitCode = 1;
}
