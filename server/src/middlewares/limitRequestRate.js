import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ApiError } from '../ApiError.js';
import { isPriorityRequest } from './isPriorityRequest.js';

/**
 * Limits requests per client address. It counts in memory so that a flood never reaches the
 * database; the limits that protect accounts and money are in services/rateLimits.js.
 */
export function limitRequestRate({ requestsPerMinute }) {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  return async (req, _res, next) => {
    const key = `${req.clientAddress} ${isPriorityRequest(req) ? 'priority' : 'other'}`;
    try {
      await limiter.consume(key);
    } catch ({ msBeforeNext }) {
      throw new ApiError('rate_limited', { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) });
    }
    req.releaseRateLimit = () => limiter.reward(key);
    next();
  };
}
