import { ApiError } from '@laneworth/core/errors';
import type { ImportKind } from '@laneworth/core/imports';
import { Command } from 'commander';
import type { Database } from '../db/connection';
import { listPublications, rollBackPublication } from '../services/imports';
import { COMMAND_ACTOR, runWithDatabase } from './database';
import { createKindArgument } from './files';

async function rollBackNewest(db: Database, kind: ImportKind): Promise<void> {
  const [newest] = await listPublications(db, { kind, canRollBack: true });
  if (!newest) throw new ApiError('not_found', `There is no publication of ${kind} to roll back.`);
  await rollBackPublication(db, newest.id, COMMAND_ACTOR);
  console.log(`Rolled back ${newest.fileName} (${newest.summary}).`);
}

export function createRollbackCommand(): Command {
  return new Command('rollback')
    .description('undo the newest publication of one kind')
    .addArgument(createKindArgument('[kind]').default('values'))
    .action((kind: ImportKind) => runWithDatabase(({ db }) => rollBackNewest(db, kind)));
}
