const PRIORITY_PATH_PATTERN = /^\/(pay|api\/(health|orders|payments|swipe\/trips))(\/|$)/;

/** Whether `req` moves money or is the health check. Other traffic must not get these refused. */
export function isPriorityRequest(req) {
  return PRIORITY_PATH_PATTERN.test(req.path);
}
