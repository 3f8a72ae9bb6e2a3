import { ApiError } from '../ApiError.js';
import { isPriorityRequest } from './isPriorityRequest.js';

// Even a saturated server serves one request per interval, in case a job is what keeps it busy.
const ADMISSION_INTERVAL_MS = 20;
// Soon after a refusal the overload is probably not over, so a much shorter backlog is allowed.
const OVERLOAD_COOLDOWN_MS = 1000;
const COOLDOWN_BUSY_FRACTION = 0.1;

/**
 * Answers 503 once the event loop has not been idle for `maxBusyMs`, until it has caught up.
 * Event loop delay would miss the backlog of connections that Node has not yet accepted.
 */
export function shedLoad({ maxBusyMs }) {
  let lastIdleTotalMs = null;
  let busySince = 0;
  let lastAdmittedAt = 0;
  let lastRefusedAt = -Infinity;

  return (req, _res, next) => {
    const now = performance.now();
    const { idle: idleTotalMs } = performance.eventLoopUtilization();
    if (idleTotalMs !== lastIdleTotalMs) busySince = now;
    lastIdleTotalMs = idleTotalMs;

    const isCoolingDown = now - lastRefusedAt < OVERLOAD_COOLDOWN_MS;
    const busyLimitMs = isCoolingDown ? maxBusyMs * COOLDOWN_BUSY_FRACTION : maxBusyMs;
    const isSaturated = now - busySince > busyLimitMs;
    if (isSaturated && now - lastAdmittedAt < ADMISSION_INTERVAL_MS && !isPriorityRequest(req)) {
      lastRefusedAt = now;
      throw new ApiError('service_unavailable', { retryAfterSeconds: 1 });
    }
    lastAdmittedAt = now;
    next();
  };
}
