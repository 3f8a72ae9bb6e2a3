export const PLANNING_ERROR_STATUSES = {};
