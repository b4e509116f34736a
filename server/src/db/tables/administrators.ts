import type { Generated } from 'kysely';
import type { AccountTables } from './accounts';

export interface AdministratorTables {
  administrator: { email: string; createdAt: Generated<Date> };
  adminSession: AccountTables['authSession'];
}
