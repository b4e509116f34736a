import { getIP } from 'better-auth/api';
import type pg from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Settings } from '../../settings';
import { enforceRateLimit } from '../rate-limit';

const WINDOW_SECONDS = 15 * 60;
const ATTEMPTS_PER_CODE_REQUEST = 2;

type LimitCheck = (email: string, clientIp: string) => Promise<void>;

export interface SignInLimiter {
  countCodeRequest: LimitCheck;
  countCodeAttempt: LimitCheck;
}

/** An IPv6 client can use any address of its /64 subnet, which `getIP` reduces to the prefix. */
function getClientKey(clientIp: string): string {
  return getIP(new Headers({ 'x-forwarded-for': clientIp }), {}) ?? clientIp;
}

/** The counters are stored in PostgreSQL, so that all server processes share them. */
export function createSignInLimiter(pool: pg.Pool, settings: Settings): SignInLimiter {
  function createLimiter(keyPrefix: string, points: number): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limit',
      tableCreated: true,
      duration: WINDOW_SECONDS,
      keyPrefix,
      points,
    });
  }

  function createCheck(name: string, multiplier: number): LimitCheck {
    const clientLimiter = createLimiter(
      `${name}-client`,
      settings.SIGN_IN_LIMIT_PER_CLIENT * multiplier,
    );
    const addressLimiter = createLimiter(
      `${name}-address`,
      settings.SIGN_IN_LIMIT_PER_ADDRESS * multiplier,
    );
    return async (email, clientIp) => {
      await enforceRateLimit(clientLimiter, getClientKey(clientIp));
      await enforceRateLimit(addressLimiter, email);
    };
  }

  return {
    countCodeRequest: createCheck('code-request', 1),
    countCodeAttempt: createCheck('code-attempt', ATTEMPTS_PER_CODE_REQUEST),
  };
}
