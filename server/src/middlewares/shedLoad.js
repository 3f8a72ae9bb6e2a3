import { ApiError } from '../ApiError.js';

const TICK_INTERVAL_MS = 10;
// One long pause, such as a timetable swap, is no overload.
const OVERLOAD_TICK_COUNT = 5;
const MAX_LATE_TICK_COUNT = 2 * OVERLOAD_TICK_COUNT;

/**
 * While the event loop runs late tick after tick, each tick serves requests for
 * `maxEventLoopDelayMs` and refuses the rest with a 503, so that no queue builds up.
 */
export function shedLoad({ maxEventLoopDelayMs }) {
  let lastTickAt = performance.now();
  let lateTickCount = 0;
  const isTickLate = () => performance.now() - lastTickAt > maxEventLoopDelayMs;

  setInterval(() => {
    lateTickCount = isTickLate()
      ? Math.min(lateTickCount + 1, MAX_LATE_TICK_COUNT)
      : Math.max(lateTickCount - 1, 0);
    lastTickAt = performance.now();
  }, TICK_INTERVAL_MS).unref();

  return (_req, _res, next) => {
    if (lateTickCount >= OVERLOAD_TICK_COUNT && isTickLate()) {
      throw new ApiError('service_unavailable', { retryAfterSeconds: 1 });
    }
    next();
  };
}
