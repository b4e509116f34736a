import { ApiError } from '@laneworth/core/errors';
import type { Database } from '../../db/connection';
import { recordAuditEvent } from '../audit-log';

export async function listAdministrators(db: Database): Promise<string[]> {
  const rows = await db.selectFrom('administrator').select('email').orderBy('email').execute();
  return rows.map((row) => row.email);
}

export async function isAdministrator(db: Database, email: string): Promise<boolean> {
  return (await listAdministrators(db)).includes(email);
}

/** Resolves to false if `email` was an administrator already. */
export function addAdministrator(db: Database, email: string, actor: string): Promise<boolean> {
  return db.transaction().execute(async (transaction) => {
    const addedRow = await transaction
      .insertInto('administrator')
      .values({ email })
      .onConflict((conflict) => conflict.doNothing())
      .returning('email')
      .executeTakeFirst();
    if (!addedRow) return false;
    const summary = `Added ${email} as an administrator.`;
    await recordAuditEvent(transaction, { actor, action: 'administrator.add', summary });
    return true;
  });
}

/** Also deletes the sessions of `email`, so that adding it again revives none. */
export function removeAdministrator(db: Database, email: string, actor: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const removedRow = await transaction
      .deleteFrom('administrator')
      .where('email', '=', email)
      .returning('email')
      .executeTakeFirst();
    if (!removedRow) throw new ApiError('not_found', `${email} is not an administrator.`);
    const userIds = transaction.selectFrom('authUser').select('id').where('email', '=', email);
    await transaction.deleteFrom('adminSession').where('userId', 'in', userIds).execute();
    const summary = `Removed ${email} as an administrator.`;
    await recordAuditEvent(transaction, { actor, action: 'administrator.remove', summary });
  });
}
