import { ApiError } from '../ApiError.js';
import { findUserByToken } from '../services/accounts/authTokens.js';

export function getBearerToken(req) {
  return /^Bearer (\S+)$/i.exec(req.get('Authorization') ?? '')?.[1] ?? null;
}

export async function requireUser(req, res, next) {
  const token = getBearerToken(req);
  req.user = token && (await findUserByToken(req.context, token));
  if (!req.user) {
    res.set('WWW-Authenticate', 'Bearer');
    throw new ApiError('unauthorized');
  }
  res.set('Cache-Control', 'no-store');
  next();
}
