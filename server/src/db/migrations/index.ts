import { accountsSql } from './001-accounts';
import { guideSql } from './002-guide';
import { auctionsSql } from './003-auctions';
import { administratorsSql } from './004-administrators';
import { qListSql } from './005-q-list';
import { marketReportSql } from './006-market-report';
import { qListRevisionsSql } from './007-q-list-revisions';

/** Append-only: a released migration is never edited or renamed. */
export const MIGRATION_SCRIPTS: Record<string, string> = {
  '001-accounts': accountsSql,
  '002-guide': guideSql,
  '003-auctions': auctionsSql,
  '004-administrators': administratorsSql,
  '005-q-list': qListSql,
  '006-market-report': marketReportSql,
  '007-q-list-revisions': qListRevisionsSql,
};
