import { ERROR_STATUSES } from '@perron/rules/errorCodes/statuses';

/** An expected refusal, sent as `{ error: { code, details } }` with the status of its `code`. */
export class ApiError extends Error {
  constructor(code, details = null) {
    super(code);
    if (!Object.hasOwn(ERROR_STATUSES, code)) {
      throw new RangeError(`Unknown API error code: ${code}`);
    }
    this.name = 'ApiError';
    this.code = code;
    this.status = ERROR_STATUSES[code];
    this.details = details;
  }
}
