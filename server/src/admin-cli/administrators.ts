import { emailSchema } from '@laneworth/core/accounts';
import { Argument, Command, InvalidArgumentError } from 'commander';
import type { Database } from '../db/connection';
import {
  addAdministrator,
  listAdministrators,
  removeAdministrator,
} from '../services/admin/administrators';
import { COMMAND_ACTOR, runWithDatabase } from './database';

function createEmailArgument(): Argument {
  return new Argument('<email>', "the administrator's email address").argParser((text) => {
    const result = emailSchema.safeParse(text);
    if (!result.success) throw new InvalidArgumentError('It is not an email address.');
    return result.data;
  });
}

async function printAdministrators(db: Database): Promise<void> {
  const emails = await listAdministrators(db);
  console.log(`Administrators: ${emails.join(', ') || 'none'}`);
}

export function createAddAdminCommand(): Command {
  return new Command('add-admin')
    .description('let an email address sign in to the back office')
    .addArgument(createEmailArgument())
    .action((email: string) =>
      runWithDatabase(async ({ db }) => {
        const isAdded = await addAdministrator(db, email, COMMAND_ACTOR);
        console.log(
          isAdded ? `Added ${email}, who can now sign in at /admin.` : 'Nothing changed.',
        );
        await printAdministrators(db);
      }),
    );
}

export function createRemoveAdminCommand(): Command {
  return new Command('remove-admin')
    .description("end an administrator's access at once")
    .addArgument(createEmailArgument())
    .action((email: string) =>
      runWithDatabase(async ({ db }) => {
        await removeAdministrator(db, email, COMMAND_ACTOR);
        console.log(`Removed ${email}.`);
        await printAdministrators(db);
      }),
    );
}
