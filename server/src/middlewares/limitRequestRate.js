import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ApiError } from '../ApiError.js';

/**
 * Limits requests per client address. It counts in memory so that a flood never reaches the
 * database; the limits that protect accounts and money are in services/rateLimits.js.
 */
export function limitRequestRate({ requestsPerMinute }) {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  return async (req, _res, next) => {
    try {
      await limiter.consume(req.ip);
    } catch ({ msBeforeNext }) {
      throw new ApiError('rate_limited', { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) });
    }
    next();
  };
}
