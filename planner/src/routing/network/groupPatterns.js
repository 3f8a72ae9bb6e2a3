// A pattern is a list of runs with the same calls, in which an earlier run is always at least as
// good as a later one. That is what lets the search board only the first run that it can catch.
import { isTripNamedInRule } from '../../timetable/transferRules.js';
import { createRunCollector } from './collectRuns.js';
import { readOffset } from './runTimes.js';

export function hasSameOffsets(first, second) {
  return (
    first.arrivalStart === second.arrivalStart && first.departureStart === second.departureStart
  );
}

function overtakesRun(offsets, later, earlier, callCount) {
  if (hasSameOffsets(later, earlier)) return false;
  const headway = later.startTime - earlier.startTime;
  for (let position = 0; position < callCount; position++) {
    const arrival = headway + readOffset(offsets, later.arrivalStart + position);
    if (arrival < readOffset(offsets, earlier.arrivalStart + position)) return true;
    const departure = headway + readOffset(offsets, later.departureStart + position);
    if (departure < readOffset(offsets, earlier.departureStart + position)) return true;
  }
  return false;
}

/** Splits `runs` into lists of equal accessibility in which no run overtakes another. */
function splitRuns(offsets, runs, callCount) {
  const getDeparture = (run) => run.startTime + readOffset(offsets, run.departureStart);
  const canFollow = (run, lastRun) =>
    run.isAccessible === lastRun.isAccessible && !overtakesRun(offsets, run, lastRun, callCount);
  const runLists = [];
  for (const run of runs.sort((first, second) => getDeparture(first) - getDeparture(second))) {
    const runList = runLists.find((list) => canFollow(run, list[list.length - 1]));
    if (runList) runList.push(run);
    else runLists.push([run]);
  }
  return runLists;
}

/** Returns `{ stopList, runs }` per pattern. `stopList` is -1 for an added trip. */
export function groupPatterns(timetable, liveOverlay, dayIndex, offsets) {
  const { stopLists, continuations, trips } = timetable.feed;
  const collector = createRunCollector(timetable, liveOverlay, dayIndex);
  const hasContinuation = new Uint8Array(trips.count);
  for (const trip of continuations.fromTrips) hasContinuation[trip] = 1;
  for (const trip of continuations.toTrips) hasContinuation[trip] = 1;

  // No other run can stand in for one that has its own stops, transfer rules or continuation.
  function needsOwnPattern({ trip, liveTrip }) {
    if (liveTrip >= 0 && liveOverlay.hasOwnStops[liveTrip]) return true;
    return hasContinuation[trip] === 1 || isTripNamedInRule(timetable, trip);
  }

  const patterns = collector.addedRuns.map((run) => ({ stopList: -1, runs: [run] }));
  for (let stopList = 0; stopList < stopLists.count; stopList++) {
    const callCount = stopLists.callStarts[stopList + 1] - stopLists.callStarts[stopList];
    const sharedRuns = [];
    for (const run of collector.listRuns(stopList)) {
      if (needsOwnPattern(run)) patterns.push({ stopList, runs: [run] });
      else sharedRuns.push(run);
    }
    for (const runs of splitRuns(offsets, sharedRuns, callCount)) patterns.push({ stopList, runs });
  }
  return patterns;
}
