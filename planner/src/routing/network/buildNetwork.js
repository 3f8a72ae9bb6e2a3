import { getDayOrigin } from '../../gtfs/serviceDays.js';
import { buildCallColumns } from './callColumns.js';
import { groupPatterns } from './groupPatterns.js';
import { indexNetwork } from './indexNetwork.js';
import { readOffset } from './runTimes.js';

function createStarts(patterns, getCount) {
  const starts = new Int32Array(patterns.length + 1);
  patterns.forEach((pattern, index) => (starts[index + 1] = starts[index] + getCount(pattern)));
  return starts;
}

function buildRunColumns(patterns, runCount) {
  const columns = {
    runTrips: new Int32Array(runCount),
    runDays: new Int32Array(runCount),
    runLiveTrips: new Int32Array(runCount),
    runStartTimes: new Int32Array(runCount),
    runBoardStarts: new Int32Array(runCount),
    runAlightStarts: new Int32Array(runCount),
  };
  let index = 0;
  for (const { runs } of patterns) {
    for (const run of runs) {
      columns.runTrips[index] = run.trip;
      columns.runDays[index] = run.day;
      columns.runLiveTrips[index] = run.liveTrip;
      columns.runStartTimes[index] = run.startTime;
      columns.runBoardStarts[index] = run.departureStart;
      columns.runAlightStarts[index] = run.arrivalStart;
      index++;
    }
  }
  return columns;
}

/** Returns `[fromPattern, toPattern]` for each vehicle that continues as another trip. */
function listContinuations({ continuations }, patterns, callStarts, offsets) {
  const patternsByTrip = new Map();
  patterns.forEach(({ runs: [{ trip }] }, pattern) => {
    patternsByTrip.set(trip, [...(patternsByTrip.get(trip) ?? []), pattern]);
  });

  function getSpan(pattern) {
    const [{ day, startTime, departureStart, arrivalStart }] = patterns[pattern].runs;
    const lastPosition = callStarts[pattern + 1] - callStarts[pattern] - 1;
    const start = startTime + readOffset(offsets, departureStart);
    return { day, start, end: startTime + readOffset(offsets, arrivalStart + lastPosition) };
  }

  // The last condition rules out a cycle of trips that take no time.
  const connects = (from, to) => from.day === to.day && from.end <= to.start && from.start < to.end;
  const pairs = [];
  for (let row = 0; row < continuations.count; row++) {
    for (const from of patternsByTrip.get(continuations.fromTrips[row]) ?? []) {
      for (const to of patternsByTrip.get(continuations.toTrips[row]) ?? []) {
        if (connects(getSpan(from), getSpan(to))) pairs.push([from, to]);
      }
    }
  }
  return pairs;
}

/**
 * Builds what a search on service day `dayIndex` scans: the runs of the surrounding days on one
 * time axis, with `liveOverlay` applied. It refers to the stop times and does not copy them.
 */
export function buildNetwork(timetable, liveOverlay, dayIndex) {
  const { feed } = timetable;
  const liveOffsets = liveOverlay?.times ?? new Int32Array(0);
  const offsets = { plannedOffsets: feed.timeOffsets, liveOffsets };
  const patterns = groupPatterns(timetable, liveOverlay, dayIndex, offsets);

  function getCallCount({ stopList, runs: [{ liveTrip }] }) {
    return stopList >= 0
      ? feed.stopLists.callStarts[stopList + 1] - feed.stopLists.callStarts[stopList]
      : liveOverlay.callStarts[liveTrip + 1] - liveOverlay.callStarts[liveTrip];
  }

  function getRoute({ stopList, runs: [{ liveTrip }] }) {
    return stopList >= 0
      ? feed.stopLists.routeIndices[stopList]
      : liveOverlay.addedRouteIndices[liveTrip];
  }

  const callStarts = createStarts(patterns, getCallCount);
  const runStarts = createStarts(patterns, ({ runs }) => runs.length);
  return indexNetwork(timetable, {
    sign: 1,
    origin: getDayOrigin(feed, dayIndex),
    ...offsets,
    callStarts,
    runStarts,
    patternRoutes: Int32Array.from(patterns, getRoute),
    patternAccessible: Uint8Array.from(patterns, ({ runs }) => runs[0].isAccessible),
    continuations: listContinuations(feed, patterns, callStarts, offsets),
    ...buildCallColumns({ timetable, liveOverlay, offsets }, patterns, callStarts),
    ...buildRunColumns(patterns, runStarts[patterns.length]),
  });
}
