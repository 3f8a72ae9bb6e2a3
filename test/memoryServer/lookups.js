import { ApiError } from '@perron/server/ApiError';

export function getBearerToken(req) {
  return req.get('Authorization')?.replace('Bearer ', '');
}

export function requireUser(req, _res, next) {
  req.user = req.context.usersByToken.get(getBearerToken(req));
  if (!req.user) throw new ApiError('unauthorized');
  next();
}

export function findById(records, id, errorCode = 'not_found') {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new ApiError(errorCode);
  return record;
}
