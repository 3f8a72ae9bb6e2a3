import { resolveChange } from '../timetable/changes.js';
import { listVehicleRules, matchesStop, selectRule } from '../timetable/transferRules.js';
import { UNREACHED } from './limits.js';
import { getCallEnd } from './network/indexNetwork.js';
import { findFirstRun, getBoardTime, getCallPosition, NO_RUN } from './network/runTimes.js';

const NO_RULES = [];

/** Returns the calls at `stop` where the traveller might board from `start` to `end`. */
export function listBoardCalls({ network, minAccess, patternsByLine }, stop, start, end) {
  const { boardCallsByStop, callStarts, lineStarts, patternStartTimes, patternEndTimes } = network;
  const { starts, calls: lineCalls, lines } = boardCallsByStop;
  const calls = [];
  for (let entry = starts[stop]; entry < starts[stop + 1]; entry++) {
    if (network.boardAccess[lineCalls[entry]] < minAccess) continue;
    const line = lines[entry];
    const position = lineCalls[entry] - callStarts[lineStarts[line]];
    for (
      let index = patternsByLine.starts[line];
      index < patternsByLine.starts[line + 1];
      index++
    ) {
      const pattern = patternsByLine.patterns[index];
      if (patternEndTimes[pattern] >= start && patternStartTimes[pattern] <= end) {
        calls.push(callStarts[pattern] + position);
      }
    }
  }
  return calls;
}

/** Returns up to `maxCount` of the runs that leave `call` from `start` to `end` inclusive. */
export function listRunsBetween(network, call, start, end, maxCount) {
  const firstRun = findFirstRun(network, call, start);
  if (firstRun === NO_RUN) return [];
  const position = getCallPosition(network, call);
  const endRun = Math.min(network.runStarts[network.callPatterns[call] + 1], firstRun + maxCount);
  const runs = [];
  for (let run = firstRun; run < endRun && getBoardTime(network, run, position) <= end; run++) {
    runs.push(run);
  }
  return runs;
}

/** Returns `{ call, run, departure }` for first rides whose walk starts inside `window`. */
export function listFirstBoardings(space, window, maxRunsPerCall = Infinity) {
  const { network } = space;
  const boardings = [];
  for (const [stop, { seconds }] of space.sourceWalks) {
    const [start, end] = [window.start + seconds, window.end + seconds];
    for (const call of listBoardCalls(space, stop, start, end)) {
      const position = getCallPosition(network, call);
      for (const run of listRunsBetween(network, call, start, end, maxRunsPerCall)) {
        boardings.push({ call, run, departure: getBoardTime(network, run, position) - seconds });
      }
    }
  }
  return boardings;
}

/** Returns the patterns that the vehicle of `pattern` continues as. Each has exactly one run. */
export function listNextPatterns({ network, usablePatterns }, pattern) {
  const { starts, values } = network.nextPatterns;
  const patterns = [];
  for (let index = starts[pattern]; index < starts[pattern + 1]; index++) {
    if (usablePatterns[values[index]]) patterns.push(values[index]);
  }
  return patterns;
}

/** Returns the route and trip rules for a change from `alightCall` along `edge` of `edgesOut`. */
export function listEdgeRules({ timetable, network }, alightCall, edge) {
  const { feed, footpaths } = timetable;
  const { edgesOut, alightRuleSide, boardRuleSide } = network;
  if (!network.callHasRules[alightCall]) return NO_RULES;
  if (!footpaths.hasVehicleRules[edgesOut.footpaths[edge]]) return NO_RULES;
  return listVehicleRules(feed, alightRuleSide, getCallEnd(network, alightCall)).filter((rule) =>
    matchesStop(feed, boardRuleSide, rule, edgesOut.stops[edge]),
  );
}

/** Resolves the change along `edge` to `boardCall` under `rules`. Null when it is impossible. */
export function resolveEdgeChange({ timetable, network, traveller }, rules, edge, boardCall) {
  const rule = selectRule(timetable, rules, network.boardRuleSide, getCallEnd(network, boardCall));
  return resolveChange(timetable, network.edgesOut.footpaths[edge], traveller, rule);
}

export function getEdgeChangeSeconds(space, rules, edge, boardCall) {
  return resolveEdgeChange(space, rules, edge, boardCall)?.seconds ?? UNREACHED;
}
