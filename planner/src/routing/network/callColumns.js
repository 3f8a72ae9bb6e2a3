// A call is one stop of one pattern.
import { getDistanceMeters } from '@perron/rules/geometry';
import { CALL_RULE, WHEELCHAIR } from '../../gtfs/constants.js';
import { getStopPoint } from '../../timetable/stopSearch.js';
import { hasSameOffsets } from './groupPatterns.js';
import { readOffset } from './runTimes.js';

// Values of `boardAccess` and `alightAccess`. A higher level admits everyone that a lower one does.
const CLOSED = 0;
export const OPEN = 1;
export const STEP_FREE = 2;

function writePlannedCalls(columns, firstCall, { calls, stopLists }, stopList) {
  const firstRow = stopLists.callStarts[stopList];
  for (let row = firstRow; row < stopLists.callStarts[stopList + 1]; row++) {
    const call = firstCall + row - firstRow;
    columns.callStops[call] = calls.stopIndices[row];
    columns.callMeters[call] = calls.meters[row];
    if (calls.pickupTypes[row] === CALL_RULE.forbidden) columns.boardAccess[call] = CLOSED;
    if (calls.dropOffTypes[row] === CALL_RULE.forbidden) columns.alightAccess[call] = CLOSED;
  }
}

function writeLiveCalls(columns, firstCall, liveOverlay, liveTrip) {
  const firstRow = liveOverlay.callStarts[liveTrip];
  for (let row = firstRow; row < liveOverlay.callStarts[liveTrip + 1]; row++) {
    const call = firstCall + row - firstRow;
    columns.callStops[call] = liveOverlay.stopIndices[row];
    if (liveOverlay.skipped[row]) {
      columns.boardAccess[call] = CLOSED;
      columns.alightAccess[call] = CLOSED;
    }
  }
}

function writeStraightLineMeters({ callStops, callMeters }, firstCall, endCall, feed) {
  let meters = 0;
  for (let call = firstCall + 1; call < endCall; call++) {
    const previousPoint = getStopPoint(feed, callStops[call - 1]);
    meters += getDistanceMeters(previousPoint, getStopPoint(feed, callStops[call]));
    callMeters[call] = Math.round(meters);
  }
}

/** Writes the running sum of each hop's shortest time among `runs` into `minSeconds`. */
function writeMinSeconds(minSeconds, runs, offsets) {
  runs.forEach((run, index) => {
    if (index > 0 && hasSameOffsets(run, runs[index - 1])) return;
    for (let position = 1; position < minSeconds.length; position++) {
      const departure = readOffset(offsets, run.departureStart + position - 1);
      const seconds = readOffset(offsets, run.arrivalStart + position) - departure;
      if (index === 0 || seconds < minSeconds[position]) minSeconds[position] = seconds;
    }
  });
  for (let position = 1; position < minSeconds.length; position++) {
    minSeconds[position] += minSeconds[position - 1];
  }
}

function markStepFreeCalls({ callStops, boardAccess, alightAccess }, accessibility) {
  for (let call = 0; call < callStops.length; call++) {
    if (accessibility.stops[callStops[call]] !== WHEELCHAIR.yes) continue;
    if (boardAccess[call] === OPEN) boardAccess[call] = STEP_FREE;
    if (alightAccess[call] === OPEN) alightAccess[call] = STEP_FREE;
  }
}

export function buildCallColumns({ timetable, liveOverlay, offsets }, patterns, callStarts) {
  const callCount = callStarts[patterns.length];
  const columns = {
    callPatterns: new Int32Array(callCount),
    callStops: new Int32Array(callCount),
    callMeters: new Int32Array(callCount),
    callMinSeconds: new Int32Array(callCount),
    boardAccess: new Uint8Array(callCount).fill(OPEN),
    alightAccess: new Uint8Array(callCount).fill(OPEN),
  };
  patterns.forEach(({ stopList, runs }, pattern) => {
    const firstCall = callStarts[pattern];
    const endCall = callStarts[pattern + 1];
    const [{ liveTrip }] = runs;
    if (stopList >= 0) writePlannedCalls(columns, firstCall, timetable.feed, stopList);
    if (liveTrip >= 0) writeLiveCalls(columns, firstCall, liveOverlay, liveTrip);
    if (stopList < 0) writeStraightLineMeters(columns, firstCall, endCall, timetable.feed);
    writeMinSeconds(columns.callMinSeconds.subarray(firstCall, endCall), runs, offsets);
    columns.callPatterns.fill(pattern, firstCall, endCall);
    columns.alightAccess[firstCall] = CLOSED;
    columns.boardAccess[endCall - 1] = CLOSED;
  });
  markStepFreeCalls(columns, timetable.accessibility);
  return columns;
}
