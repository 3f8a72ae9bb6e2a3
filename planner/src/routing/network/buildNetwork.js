import { GrowableArray } from '../../collections/GrowableArray.js';
import { appendToGroup } from '../../gtfs/columns.js';
import { getDayOrigin } from '../../gtfs/serviceDays.js';
import { generateLines } from './generateLines.js';
import { indexNetwork } from './indexNetwork.js';
import { getAccessLevel, getMinSeconds, listLineCalls } from './lineCalls.js';
import { readOffset } from './runTimes.js';

const COLUMN_TYPES = {
  // A line's first pattern, and a pattern's first call and first run. Each ends with the total.
  lineStarts: Int32Array,
  callStarts: Int32Array,
  runStarts: Int32Array,

  patternRoutes: Int32Array,
  patternAccessible: Uint8Array,
  patternStartTimes: Int32Array,
  patternEndTimes: Int32Array,

  callPatterns: Int32Array,
  callLines: Int32Array,
  callStops: Int32Array,
  callMeters: Int32Array,
  callMinSeconds: Int32Array,
  boardAccess: Uint8Array,
  alightAccess: Uint8Array,

  runTrips: Int32Array,
  runDays: Int32Array,
  runLiveTrips: Int32Array,
  runStartTimes: Int32Array,
  // The index for `readOffset` of the run's first call.
  runBoardStarts: Int32Array,
  runAlightStarts: Int32Array,
};

function mapValues(object, getValue) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, getValue(value)]));
}

function appendCalls(columns, accessibility, calls, minSeconds) {
  calls.forEach(({ stop, meters, canBoard, canAlight }, position) => {
    columns.callPatterns.push(columns.callStarts.length - 1);
    columns.callLines.push(columns.lineStarts.length - 1);
    columns.callStops.push(stop);
    columns.callMeters.push(meters);
    columns.callMinSeconds.push(minSeconds[position]);
    columns.boardAccess.push(getAccessLevel(accessibility, stop, canBoard));
    columns.alightAccess.push(getAccessLevel(accessibility, stop, canAlight));
  });
}

function appendRuns(columns, runs) {
  for (const run of runs) {
    columns.runTrips.push(run.trip);
    columns.runDays.push(run.day);
    columns.runLiveTrips.push(run.liveTrip);
    columns.runStartTimes.push(run.startTime);
    columns.runBoardStarts.push(run.departureStart);
    columns.runAlightStarts.push(run.arrivalStart);
  }
}

function appendLine(columns, { feed, accessibility }, liveOverlay, offsets, line) {
  const calls = listLineCalls(feed, liveOverlay, line);
  const minSeconds = getMinSeconds(line, calls.length, offsets);
  const route =
    line.stopList >= 0
      ? feed.stopLists.routeIndices[line.stopList]
      : liveOverlay.addedRouteIndices[line.runLists[0][0].liveTrip];

  columns.lineStarts.push(columns.callStarts.length);
  for (const runs of line.runLists) {
    const lastRun = runs.at(-1);
    const lastOffset = readOffset(offsets, lastRun.arrivalStart + calls.length - 1);
    columns.callStarts.push(columns.callStops.length);
    columns.runStarts.push(columns.runTrips.length);
    columns.patternRoutes.push(route);
    columns.patternAccessible.push(lastRun.isAccessible ? 1 : 0);
    columns.patternStartTimes.push(runs[0].startTime);
    columns.patternEndTimes.push(lastRun.startTime + lastOffset);
    appendCalls(columns, accessibility, calls, minSeconds);
    appendRuns(columns, runs);
  }
}

function buildColumns(timetable, liveOverlay, dayIndex, offsets) {
  const columns = mapValues(COLUMN_TYPES, (ArrayType) => new GrowableArray(ArrayType));
  for (const line of generateLines(timetable, liveOverlay, dayIndex, offsets)) {
    appendLine(columns, timetable, liveOverlay, offsets, line);
  }
  columns.lineStarts.push(columns.callStarts.length);
  columns.callStarts.push(columns.callStops.length);
  columns.runStarts.push(columns.runTrips.length);
  return mapValues(columns, (column) => column.toArray());
}

/** Returns `[fromPattern, toPattern]` for each vehicle that continues as another trip. */
function listContinuations({ continuations }, columns) {
  const { runStarts, runTrips, runDays, patternStartTimes, patternEndTimes } = columns;
  const linkedTrips = new Set([...continuations.fromTrips, ...continuations.toTrips]);
  const patternsByTrip = new Map();
  for (let pattern = 0; pattern < patternStartTimes.length; pattern++) {
    const trip = runTrips[runStarts[pattern]];
    if (linkedTrips.has(trip)) appendToGroup(patternsByTrip, trip, pattern);
  }

  // The last condition rules out a cycle of trips that take no time.
  const canStaySeated = (from, to) =>
    runDays[runStarts[from]] === runDays[runStarts[to]] &&
    patternEndTimes[from] <= patternStartTimes[to] &&
    patternStartTimes[from] < patternEndTimes[to];
  const pairs = [];
  for (let row = 0; row < continuations.count; row++) {
    for (const from of patternsByTrip.get(continuations.fromTrips[row]) ?? []) {
      for (const to of patternsByTrip.get(continuations.toTrips[row]) ?? []) {
        if (canStaySeated(from, to)) pairs.push([from, to]);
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
  const liveOffsets = liveOverlay?.timeOffsets ?? new Int32Array(0);
  const offsets = { plannedOffsets: feed.timeOffsets, liveOffsets };
  const columns = buildColumns(timetable, liveOverlay, dayIndex, offsets);
  return indexNetwork(timetable, {
    sign: 1,
    origin: getDayOrigin(feed, dayIndex),
    continuations: listContinuations(feed, columns),
    ...offsets,
    ...columns,
  });
}
