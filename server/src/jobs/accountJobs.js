import { deleteExpiredAuthTokens } from '../services/accounts/authTokens.js';
import { deleteExpiredSignInCodes } from '../services/accounts/signInCodes.js';
import { deleteExpiredRateLimits } from '../services/rateLimits.js';
import { HOURLY } from './schedules.js';

export const accountJobs = [
  { name: 'delete-expired-sign-in-codes', schedule: HOURLY, run: deleteExpiredSignInCodes },
  { name: 'delete-expired-auth-tokens', schedule: HOURLY, run: deleteExpiredAuthTokens },
  { name: 'delete-expired-rate-limits', schedule: HOURLY, run: deleteExpiredRateLimits },
];
