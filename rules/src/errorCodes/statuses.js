import { ACCOUNT_ERROR_STATUSES } from './account.js';
import { ORDER_ERROR_STATUSES } from './order.js';
import { PLACE_ERROR_STATUSES } from './place.js';
import { PLANNING_ERROR_STATUSES } from './planning.js';
import { SUPPORT_ERROR_STATUSES } from './support.js';
import { SWIPE_ERROR_STATUSES } from './swipe.js';

/** Maps every API error code to its HTTP status. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  ...ACCOUNT_ERROR_STATUSES,
  ...ORDER_ERROR_STATUSES,
  ...PLACE_ERROR_STATUSES,
  ...PLANNING_ERROR_STATUSES,
  ...SUPPORT_ERROR_STATUSES,
  ...SWIPE_ERROR_STATUSES,
};
