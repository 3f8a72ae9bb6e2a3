import { i18n } from '../i18n/i18n';

/** A failed API call. `code` is the server's error code, or `offline` or `timeout`. */
export class RequestError extends Error {
  constructor(code, { status = null, details = null } = {}) {
    super(`API request failed with code ${code} and status ${status}`);
    this.name = 'RequestError';
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

/** Drops the request and response, so that no token or payload can reach a crash report. */
export function createRequestError(axiosError) {
  const { response } = axiosError;
  if (!response) return new RequestError(axiosError.code === 'ETIMEDOUT' ? 'timeout' : 'offline');
  const { code = 'service_unavailable', details } = response.data?.error ?? {};
  return new RequestError(code, { status: response.status, details });
}

export function getErrorMessage(error) {
  return i18n.t([`errors.${error.code}`, 'errors.unknown']);
}
