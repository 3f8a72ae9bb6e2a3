import { appendToGroup } from '../../gtfs/columns.js';
import { getDayOrigin } from '../../gtfs/serviceDays.js';
import { buildColumns, concatColumns, removeRuns } from './columns.js';
import { generateLines } from './generateLines.js';
import { indexNetwork } from './indexNetwork.js';
import { listAddedRuns, patchLiveRuns } from './liveRuns.js';

/** Returns `[fromPattern, toPattern]` for each vehicle that continues as another trip. */
function listContinuations({ continuations }, columns) {
  const { runStarts, runTrips, runDays, patternStartTimes, patternEndTimes } = columns;
  const linkedTrips = new Set([...continuations.fromTrips, ...continuations.toTrips]);
  const patternsByTrip = new Map();
  for (let pattern = 0; pattern < patternStartTimes.length; pattern++) {
    const trip = runTrips[runStarts[pattern]];
    const hasRun = runStarts[pattern] < runStarts[pattern + 1];
    if (hasRun && linkedTrips.has(trip)) appendToGroup(patternsByTrip, trip, pattern);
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

function completeNetwork(timetable, origin, offsets, columns) {
  const continuations = listContinuations(timetable.feed, columns);
  return indexNetwork(timetable, { sign: 1, origin, continuations, ...offsets, ...columns });
}

/**
 * Builds what a search on service day `dayIndex` scans: the runs of the surrounding days on one
 * time axis. It refers to the feed's stop times and does not copy them.
 */
export function buildPlannedNetwork(timetable, dayIndex) {
  const { feed } = timetable;
  const offsets = { plannedOffsets: feed.timeOffsets, liveOffsets: new Int32Array(0) };
  const lines = generateLines(timetable, dayIndex, offsets);
  const columns = buildColumns({ timetable, liveOverlay: null, offsets }, lines);
  return completeNetwork(timetable, getDayOrigin(feed, dayIndex), offsets, columns);
}

/** Returns a copy of the `planned` network with `liveOverlay` applied. */
export function buildLiveNetwork(timetable, planned, liveOverlay) {
  const { feed } = timetable;
  const offsets = { plannedOffsets: feed.timeOffsets, liveOffsets: liveOverlay.timeOffsets };
  const { patched, removedRuns, movedRuns } = patchLiveRuns(feed, planned, liveOverlay, offsets);
  const ownLines = [...movedRuns, ...listAddedRuns(feed, planned, liveOverlay)].map((run) => ({
    stopList: run.trip >= 0 ? feed.trips.stopListIndices[run.trip] : -1,
    runLists: [[run]],
  }));
  removeRuns(patched, removedRuns);
  const columns = concatColumns(
    patched,
    buildColumns({ timetable, liveOverlay, offsets }, ownLines),
  );
  return completeNetwork(timetable, planned.origin, offsets, columns);
}
