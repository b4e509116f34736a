import { accountsSql } from './001-accounts';
import { guideSql } from './002-guide';
import { auctionsSql } from './003-auctions';

/** Append-only: a released migration is never edited or renamed. */
export const MIGRATION_SCRIPTS: Record<string, string> = {
  '001-accounts': accountsSql,
  '002-guide': guideSql,
  '003-auctions': auctionsSql,
};
