import type { Database } from '../db/connection';

interface AuditEntry {
  /** An administrator's email address, or the name of a command. */
  actor: string;
  /** `subject.verb`, such as `values.publish`. */
  action: string;
  /** One sentence for the back office. */
  summary: string;
}

/** Pass the transaction of the change, so that both are committed or neither is. */
export async function recordAuditEvent(db: Database, entry: AuditEntry): Promise<void> {
  await db.insertInto('auditEvent').values(entry).execute();
}
