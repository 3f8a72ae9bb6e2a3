export const SWIPE_ERROR_STATUSES = {};
