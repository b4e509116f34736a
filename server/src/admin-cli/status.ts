import { formatInteger } from '@laneworth/core/format';
import type { Publication } from '@laneworth/core/imports';
import { Command } from 'commander';
import type { DatabaseConnection } from '../db/connection';
import { getGuideSummary } from '../services/guide/guide-summary';
import { listPublications } from '../services/imports';
import { runWithDatabase } from './database';

const MAX_PRINTED_PUBLICATIONS = 10;

function formatPublication(publication: Publication): string {
  const { publishedAt, publishedBy, summary, rolledBackAt } = publication;
  return `  ${publishedAt}  ${publishedBy}  ${summary}${rolledBackAt ? ' (rolled back)' : ''}`;
}

async function printStatus({ db }: DatabaseConnection): Promise<void> {
  const summary = await getGuideSummary(db);
  const publications = await listPublications(db, { limit: MAX_PRINTED_PUBLICATIONS });
  console.log(`Value date: ${summary.valueDate ?? 'none'}${summary.isSample ? ' (sample)' : ''}`);
  console.log(`Styles: ${formatInteger(summary.styleCount)}`);
  console.log(`Styles with values: ${formatInteger(summary.valuedStyleCount)}`);
  console.log(`Data version: ${summary.dataVersion}`);
  if (publications.length === 0) return;
  console.log(['Latest publications:', ...publications.map(formatPublication)].join('\n'));
}

export function createStatusCommand(): Command {
  return new Command('status')
    .description('print the published date, the coverage and the latest publications')
    .action(() => runWithDatabase(printStatus));
}
