import { groupByKey } from '../../collections/groupByKey.js';
import { listVehicleRules, mayHaveVehicleRules } from '../../timetable/transferRules.js';

/** Describes `call` as the end of a change. A trip that a rule names is alone in its pattern. */
export function getCallEnd(network, call) {
  const pattern = network.callPatterns[call];
  return {
    stop: network.callStops[call],
    route: network.patternRoutes[pattern],
    trip: network.runTrips[network.runStarts[pattern]],
  };
}

/**
 * Lists each stop's `calls` that are open under `access`, and their `lines`. A line's first pattern
 * stands for it.
 */
function groupCallsByStop(stopCount, { lineStarts, callStarts, callStops, callLines }, access) {
  // A counting sort as in `groupByKey`, written out because every live update repeats it.
  const calls = new Int32Array(callStops.length);
  const starts = new Int32Array(stopCount + 1);
  let callCount = 0;
  for (const pattern of lineStarts.subarray(0, -1)) {
    for (let call = callStarts[pattern]; call < callStarts[pattern + 1]; call++) {
      if (!access[call]) continue;
      calls[callCount++] = call;
      starts[callStops[call]]++;
    }
  }
  for (let stop = 1; stop <= stopCount; stop++) starts[stop] += starts[stop - 1];
  const groups = { starts, calls: new Int32Array(callCount), lines: new Int32Array(callCount) };
  for (let index = callCount - 1; index >= 0; index--) {
    const call = calls[index];
    const entry = --starts[callStops[call]];
    groups.calls[entry] = call;
    groups.lines[entry] = callLines[call];
  }
  return groups;
}

function groupPairs(keyCount, pairs) {
  return groupByKey(keyCount, (visit) => pairs.forEach(([key, value]) => visit(key, value)));
}

function listLineContinuations({ continuations, callLines, callStarts }) {
  const pairs = continuations.map((pair) => pair.map((pattern) => callLines[callStarts[pattern]]));
  return [...new Map(pairs.map((pair) => [pair.join(), pair])).values()];
}

function markCallsWithRules(feed, network) {
  const { alightRuleSide, callStarts, callStops, callHasRules, runTrips, runStarts } = network;
  for (let pattern = 0; pattern < network.patternCount; pattern++) {
    const trip = runTrips[runStarts[pattern]];
    const route = network.patternRoutes[pattern];
    if (!mayHaveVehicleRules(feed, alightRuleSide, trip)) continue;
    for (let call = callStarts[pattern]; call < callStarts[pattern + 1]; call++) {
      const rules = listVehicleRules(feed, alightRuleSide, { stop: callStops[call], route, trip });
      if (rules.length > 0) callHasRules[call] = 1;
    }
  }
}

/** Completes `columns` with their indexes. One literal gives all networks one hidden class. */
export function indexNetwork(timetable, columns) {
  const { feed, footpaths, transferRules } = timetable;
  const isForward = columns.sign > 0;
  const stopCount = feed.stops.count;
  const patternCount = columns.patternRoutes.length;
  const lineCount = columns.lineStarts.length - 1;
  const lineContinuations = listLineContinuations(columns);
  const network = {
    sign: columns.sign,
    origin: columns.origin,
    plannedOffsets: columns.plannedOffsets,
    liveOffsets: columns.liveOffsets,

    lineCount,
    lineStarts: columns.lineStarts,
    nextLines: groupPairs(lineCount, lineContinuations),
    previousLines: groupPairs(
      lineCount,
      lineContinuations.map((pair) => pair.toReversed()),
    ),

    patternCount,
    patternRoutes: columns.patternRoutes,
    patternAccessible: columns.patternAccessible,
    callStarts: columns.callStarts,
    runStarts: columns.runStarts,
    continuations: columns.continuations,
    nextPatterns: groupPairs(patternCount, columns.continuations),
    patternStartTimes: columns.patternStartTimes,
    patternEndTimes: columns.patternEndTimes,

    callPatterns: columns.callPatterns,
    callLines: columns.callLines,
    callStops: columns.callStops,
    callMeters: columns.callMeters,
    callMinSeconds: columns.callMinSeconds,
    boardAccess: columns.boardAccess,
    alightAccess: columns.alightAccess,
    callHasRules: new Uint8Array(columns.callStops.length),

    runTrips: columns.runTrips,
    runDays: columns.runDays,
    runLiveTrips: columns.runLiveTrips,
    runStartTimes: columns.runStartTimes,
    runBoardStarts: columns.runBoardStarts,
    runAlightStarts: columns.runAlightStarts,

    stopCount,
    boardCallsByStop: groupCallsByStop(stopCount, columns, columns.boardAccess),
    alightCallsByStop: groupCallsByStop(stopCount, columns, columns.alightAccess),
    edgesOut: isForward ? footpaths.outgoing : footpaths.incoming,
    edgesIn: isForward ? footpaths.incoming : footpaths.outgoing,
    alightRuleSide: isForward ? transferRules.from : transferRules.to,
    boardRuleSide: isForward ? transferRules.to : transferRules.from,
  };
  markCallsWithRules(feed, network);
  return network;
}
