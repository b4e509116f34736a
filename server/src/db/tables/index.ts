import type { AccountTables } from './accounts';
import type { AuctionTables } from './auctions';
import type { AuditTables } from './audit';
import type { GuideTables } from './guide';

export type Tables = AccountTables & AuctionTables & AuditTables & GuideTables;
