import type { Generated } from 'kysely';

export interface AuditTables {
  auditEvent: {
    id: Generated<number>;
    actor: string;
    action: string;
    summary: string;
    createdAt: Generated<Date>;
  };
}
