export const SUPPORT_ERROR_STATUSES = {};
