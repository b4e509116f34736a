import type { AccountTables } from './accounts';
import type { AuditTables } from './audit';

export type Tables = AccountTables & AuditTables;
