import type { AccountTables } from './accounts';
import type { AdministratorTables } from './administrators';
import type { AuctionTables } from './auctions';
import type { AuditTables } from './audit';
import type { GuideTables } from './guide';
import type { QListTables } from './q-list';

export type Tables = AccountTables &
  AuctionTables &
  AuditTables &
  GuideTables &
  AdministratorTables &
  QListTables;
