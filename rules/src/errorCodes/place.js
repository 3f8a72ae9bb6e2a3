export const PLACE_ERROR_STATUSES = { walk_too_far: 422 };
