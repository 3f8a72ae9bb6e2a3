// A pattern is a list of runs with the same calls, in which an earlier run is always at least as
// good as a later one. That is what lets the search board only the first run that it can catch.
// A line is all the patterns with the same calls.
import { isTripNamedInRule } from '../../timetable/transferRules.js';
import { collectRuns, listServiceDays } from './collectRuns.js';
import { readOffset } from './runTimes.js';

export function hasSameOffsets(first, second) {
  return (
    first.arrivalStart === second.arrivalStart && first.departureStart === second.departureStart
  );
}

export function overtakesRun(offsets, later, earlier, callCount) {
  const headway = later.startTime - earlier.startTime;
  if (hasSameOffsets(later, earlier)) return headway < 0;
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
  const canFollow = (run, lastRun) =>
    run.isAccessible === lastRun.isAccessible && !overtakesRun(offsets, run, lastRun, callCount);
  const runLists = [];
  for (const run of runs.sort((first, second) => first.startTime - second.startTime)) {
    const runList = runLists.find((list) => canFollow(run, list[list.length - 1]));
    if (runList) runList.push(run);
    else runLists.push([run]);
  }
  return runLists;
}

/** Yields `{ stopList, runLists }` per line, a run list per pattern. */
export function* generateLines(timetable, dayIndex, offsets) {
  const { stopLists, continuations, trips } = timetable.feed;
  const serviceDays = listServiceDays(timetable.feed, dayIndex);
  const hasContinuation = new Uint8Array(trips.count);
  for (const trip of continuations.fromTrips) hasContinuation[trip] = 1;
  for (const trip of continuations.toTrips) hasContinuation[trip] = 1;

  // No other run can stand in for one that has its own transfer rules or continuation.
  const hasOwnChanges = ({ trip }) =>
    hasContinuation[trip] === 1 || isTripNamedInRule(timetable, trip);

  for (let stopList = 0; stopList < stopLists.count; stopList++) {
    const callCount = stopLists.callStarts[stopList + 1] - stopLists.callStarts[stopList];
    const sharedRuns = [];
    const singleRunLists = [];
    for (const run of collectRuns(timetable, serviceDays, stopList)) {
      if (hasOwnChanges(run)) singleRunLists.push([run]);
      else sharedRuns.push(run);
    }
    const runLists = [...splitRuns(offsets, sharedRuns, callCount), ...singleRunLists];
    if (runLists.length > 0) yield { stopList, runLists };
  }
}
