import { accountsSql } from './001-accounts';

/** Append-only: a released migration is never edited or renamed. */
export const MIGRATION_SCRIPTS: Record<string, string> = {
  '001-accounts': accountsSql,
};
