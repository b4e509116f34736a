import { ApiError } from '@laneworth/core/errors';
import { formatCount } from '@laneworth/core/format';
import { type RateLimiterAbstract, RateLimiterRes } from 'rate-limiter-flexible';

class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    const delay = formatCount(Math.ceil(retryAfterSeconds / 60), 'minute');
    super('rate_limited', `Too many tries. Try again in ${delay}.`);
  }
}

/** Counts one request for `key`, and throws a `RateLimitError` past the limit. */
export async function enforceRateLimit(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new RateLimitError(Math.max(1, Math.ceil(error.msBeforeNext / 1000)));
  }
}
