// A call is one stop of one pattern.
import { getDistanceMeters } from '@perron/rules/geometry';
import { CALL_RULE, WHEELCHAIR } from '../../gtfs/constants.js';
import { getStopPoint } from '../../timetable/stopSearch.js';
import { hasSameOffsets } from './generateLines.js';
import { readOffset } from './runTimes.js';

// Values of `boardAccess` and `alightAccess`. A higher level admits everyone that a lower one does.
const CLOSED = 0;
export const OPEN = 1;
export const STEP_FREE = 2;

function listPlannedCalls({ calls, stopLists }, stopList) {
  const lineCalls = [];
  for (let row = stopLists.callStarts[stopList]; row < stopLists.callStarts[stopList + 1]; row++) {
    lineCalls.push({
      stop: calls.stopIndices[row],
      meters: calls.meters[row],
      canBoard: calls.pickupTypes[row] !== CALL_RULE.forbidden,
      canAlight: calls.dropOffTypes[row] !== CALL_RULE.forbidden,
    });
  }
  return lineCalls;
}

/** An added trip has no shape, so its distances are straight lines. */
function listAddedCalls(feed, { stopIndices, callStarts }, liveTrip) {
  const stops = [...stopIndices.subarray(callStarts[liveTrip], callStarts[liveTrip + 1])];
  const points = stops.map((stop) => getStopPoint(feed, stop));
  let meters = 0;
  return stops.map((stop, position) => {
    if (position > 0) meters += getDistanceMeters(points[position - 1], points[position]);
    return { stop, meters: Math.round(meters), canBoard: true, canAlight: true };
  });
}

function applyLiveStops(calls, { stopIndices, skipped, callStarts }, liveTrip) {
  calls.forEach((call, position) => {
    const row = callStarts[liveTrip] + position;
    call.stop = stopIndices[row];
    call.canBoard &&= !skipped[row];
    call.canAlight &&= !skipped[row];
  });
}

/** Returns `{ stop, meters, canBoard, canAlight }` for each call of the line. */
export function listLineCalls(feed, liveOverlay, { stopList, runLists }) {
  const { liveTrip } = runLists[0][0];
  const calls =
    stopList >= 0 ? listPlannedCalls(feed, stopList) : listAddedCalls(feed, liveOverlay, liveTrip);
  if (liveTrip >= 0) applyLiveStops(calls, liveOverlay, liveTrip);
  calls[0].canAlight = false;
  calls.at(-1).canBoard = false;
  return calls;
}

export function getAccessLevel(accessibility, stop, isAllowed) {
  if (!isAllowed) return CLOSED;
  return accessibility.stops[stop] === WHEELCHAIR.yes ? STEP_FREE : OPEN;
}

/** Returns by position the running sum of each hop's shortest time among the line's runs. */
export function getMinSeconds({ runLists }, callCount, offsets) {
  const minSeconds = new Array(callCount).fill(0);
  let previousRun = null;
  for (const runs of runLists) {
    for (const run of runs) {
      if (previousRun && hasSameOffsets(run, previousRun)) continue;
      for (let position = 1; position < callCount; position++) {
        const departure = readOffset(offsets, run.departureStart + position - 1);
        const seconds = readOffset(offsets, run.arrivalStart + position) - departure;
        if (!previousRun || seconds < minSeconds[position]) minSeconds[position] = seconds;
      }
      previousRun = run;
    }
  }
  for (let position = 1; position < callCount; position++) {
    minSeconds[position] += minSeconds[position - 1];
  }
  return minSeconds;
}
