import { GrowableArray } from '../../collections/GrowableArray.js';
import { UNREACHED } from '../limits.js';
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

const RUN_COLUMN_NAMES = [
  'runTrips',
  'runDays',
  'runLiveTrips',
  'runStartTimes',
  'runBoardStarts',
  'runAlightStarts',
];
const RUN_SUMMARY_NAMES = ['runStarts', 'patternStartTimes', 'patternEndTimes', 'callMinSeconds'];

function mapValues(object, getValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, getValue(value, key)]),
  );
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

function appendLine(columns, { timetable, liveOverlay, offsets }, line) {
  const { feed, accessibility } = timetable;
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

/** `source` is `{ timetable, liveOverlay, offsets }`. */
export function buildColumns(source, lines) {
  const columns = mapValues(COLUMN_TYPES, (ArrayType) => new GrowableArray(ArrayType));
  for (const line of lines) appendLine(columns, source, line);
  columns.lineStarts.push(columns.callStarts.length);
  columns.callStarts.push(columns.callStops.length);
  columns.runStarts.push(columns.runTrips.length);
  return mapValues(columns, (column) => column.toArray().slice());
}

/** Returns the columns of `network`, with a copy of each one that a live update can change. */
export function copyColumns(network) {
  const isMutable = (name) => RUN_COLUMN_NAMES.includes(name) || RUN_SUMMARY_NAMES.includes(name);
  return mapValues(COLUMN_TYPES, (_, name) =>
    isMutable(name) ? network[name].slice() : network[name],
  );
}

/** Removes the runs at the ascending indices `runs` in place. A pattern may be left with none. */
export function removeRuns(columns, runs) {
  for (const name of RUN_COLUMN_NAMES) {
    const column = columns[name];
    runs.forEach((run, index) => column.copyWithin(run - index, run + 1, runs[index + 1]));
    columns[name] = column.subarray(0, column.length - runs.length);
  }
  const { runStarts, patternEndTimes } = columns;
  let removedCount = 0;
  for (let pattern = 0; pattern < patternEndTimes.length; pattern++) {
    while (removedCount < runs.length && runs[removedCount] < runStarts[pattern + 1])
      removedCount++;
    runStarts[pattern + 1] -= removedCount;
    if (runStarts[pattern] === runStarts[pattern + 1]) patternEndTimes[pattern] = -UNREACHED;
  }
}

/** Returns the lines of `first` followed by those of `second`. */
export function concatColumns(first, second) {
  const patternCount = first.patternRoutes.length;
  const startShifts = {
    lineStarts: patternCount,
    callStarts: first.callStops.length,
    runStarts: first.runTrips.length,
  };
  const shifts = {
    ...startShifts,
    callPatterns: patternCount,
    callLines: first.lineStarts.length - 1,
  };
  return mapValues(COLUMN_TYPES, (ArrayType, name) => {
    const head = name in startShifts ? first[name].subarray(0, -1) : first[name];
    const shift = shifts[name];
    const tail = shift ? second[name].map((index) => index + shift) : second[name];
    const column = new ArrayType(head.length + tail.length);
    column.set(head);
    column.set(tail, head.length);
    return column;
  });
}
