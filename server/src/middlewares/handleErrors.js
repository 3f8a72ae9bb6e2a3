import { ZodError } from 'zod';
import { ApiError } from '../ApiError.js';
import { isConnectionError } from '../database/errors.js';

function describeIssue({ path, code, message }) {
  return { path: path.join('.'), code, message };
}

export function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) {
    return new ApiError('invalid_request', { issues: error.issues.map(describeIssue) });
  }
  if (error.type === 'entity.too.large') return new ApiError('payload_too_large');
  // Body parsers mark client errors with `expose`; the router throws URIError for a bad escape.
  if (error.expose || error instanceof URIError) return new ApiError('invalid_request');
  if (isConnectionError(error)) return new ApiError('service_unavailable');
  return new ApiError('internal_error');
}

export function rejectUnknownRoute() {
  throw new ApiError('not_found');
}

export function handleErrors(error, req, res, _next) {
  const { status, code, details } = toApiError(error);
  if (status >= 500 && !(error instanceof ApiError)) {
    req.context.logger.error({ err: error, route: req.route?.path }, 'Request failed');
  }
  if (res.headersSent) {
    res.destroy();
    return;
  }
  if (details?.retryAfterSeconds) res.set('Retry-After', String(details.retryAfterSeconds));
  res.status(status).json({ error: { code, details } });
}
