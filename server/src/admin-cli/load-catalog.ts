import { Command } from 'commander';
import type { DatabaseConnection } from '../db/connection';
import { importBuiltInCatalog } from '../services/imports';
import { COMMAND_ACTOR, runWithDatabase } from './database';

async function publishCatalog(connection: DatabaseConnection): Promise<void> {
  console.log('Loading the built-in catalog. This takes about a minute.');
  // Imported here, so that the other commands start without the catalog's modules.
  const { loadCatalog } = await import('@laneworth/catalog');
  const publications = await importBuiltInCatalog(connection, loadCatalog(), COMMAND_ACTOR);
  for (const { summary } of publications) console.log(summary);
  console.log(publications.length > 0 ? 'Published.' : 'Nothing changed.');
}

export function createLoadCatalogCommand(): Command {
  return new Command('load-catalog')
    .description('publish the built-in styles and VIN patterns')
    .action(() => runWithDatabase(publishCatalog));
}
