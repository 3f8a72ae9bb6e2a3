export const PLACE_ERROR_STATUSES = {};
