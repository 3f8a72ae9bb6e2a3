export const PLANNING_ERROR_STATUSES = {
  journey_invalid: 400,
  journey_not_found: 404,
  stop_not_found: 404,
  planner_busy: 503,
};
