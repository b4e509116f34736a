import { createHmac } from 'node:crypto';
import type { ProfileStatus, User } from '@laneworth/core/accounts';
import { constantTimeEqual } from 'better-auth/crypto';
import pg from 'pg';

/** A session's expiry is written at most once in this interval. */
const EXTENSION_INTERVAL_MS = 60 * 60 * 1000;

/** A population of sessions. Each has its own tables and key, so a token works in one realm only. */
export interface AuthRealm {
  sessionTable: string;
  verificationTable: string;
  sessionLifetimeSeconds: number;
  isExtendedByUse: boolean;
}

export interface SessionUser extends User {
  /** Null until the user has registered. */
  profileStatus: ProfileStatus | null;
}

export type FindSessionUser = (signedToken: string) => Promise<SessionUser | null>;

/** Better Auth signs a token as `token.signature`, with HMAC-SHA-256 in base64. */
function verifyToken(signedToken: string, secret: string): string | null {
  const [token = ''] = signedToken.split('.');
  const signature = createHmac('sha256', secret).update(token).digest('base64');
  return constantTimeEqual(signedToken, `${token}.${signature}`) ? token : null;
}

/**
 * Every request makes this lookup. It is one prepared statement, because Better Auth's `getSession`
 * costs several times as much as the rest of a sync request.
 */
export function createSessionLookup(
  pool: pg.Pool,
  realm: AuthRealm,
  secret: string,
): FindSessionUser {
  const table = pg.escapeIdentifier(realm.sessionTable);
  const selectStatement = {
    name: `select-${realm.sessionTable}`,
    text: `select auth_user.id, email, status as "profileStatus", expires_at as "expiresAt"
      from ${table} join auth_user on auth_user.id = user_id
        left join profile on auth_user_id = user_id
      where token = $1 and expires_at > $2`,
  };

  return async (signedToken) => {
    const token = verifyToken(signedToken, secret);
    if (token === null) return null;
    const { rows } = await pool.query<SessionUser & { expiresAt: Date }>({
      ...selectStatement,
      values: [token, new Date()],
    });
    if (!rows[0]) return null;

    const { expiresAt, ...user } = rows[0];
    const extendedExpiry = new Date(Date.now() + realm.sessionLifetimeSeconds * 1000);
    if (
      realm.isExtendedByUse &&
      extendedExpiry.getTime() - expiresAt.getTime() > EXTENSION_INTERVAL_MS
    ) {
      await pool.query(`update ${table} set expires_at = $2, updated_at = now() where token = $1`, [
        token,
        extendedExpiry,
      ]);
    }
    return user;
  };
}
