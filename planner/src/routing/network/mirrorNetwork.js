import { indexNetwork } from './indexNetwork.js';

/** Returns `total - value` for each of `values`, in reverse order. */
function mirrorValues(values, total) {
  const mirrored = values.slice().reverse();
  for (let index = 0; index < mirrored.length; index++) mirrored[index] = total - mirrored[index];
  return mirrored;
}

function mirrorStarts(starts) {
  return mirrorValues(starts, starts.at(-1));
}

/** Points each run's offset index at its last call, from where a mirrored network counts down. */
function mirrorOffsetStarts({ patternCount, callStarts, runStarts }, offsetStarts) {
  const mirrored = offsetStarts.slice();
  for (let pattern = 0; pattern < patternCount; pattern++) {
    const lastPosition = callStarts[pattern + 1] - callStarts[pattern] - 1;
    for (let run = runStarts[pattern]; run < runStarts[pattern + 1]; run++) {
      mirrored[run] += lastPosition;
    }
  }
  return mirrored.reverse();
}

/**
 * Returns `network` with time running backwards: every vehicle goes from its last stop to its
 * first. An earliest-arrival search on the result is a latest-departure search on the original.
 */
export function mirrorNetwork(timetable, network) {
  const mirrorPattern = (pattern) => network.patternCount - 1 - pattern;
  return indexNetwork(timetable, {
    sign: -1,
    origin: network.origin,
    plannedOffsets: network.plannedOffsets,
    liveOffsets: network.liveOffsets,
    lineStarts: mirrorStarts(network.lineStarts),
    callStarts: mirrorStarts(network.callStarts),
    runStarts: mirrorStarts(network.runStarts),
    patternRoutes: network.patternRoutes.slice().reverse(),
    patternAccessible: network.patternAccessible.slice().reverse(),
    patternStartTimes: mirrorValues(network.patternEndTimes, 0),
    patternEndTimes: mirrorValues(network.patternStartTimes, 0),
    continuations: network.continuations.map((pair) => pair.map(mirrorPattern).reverse()),
    callPatterns: mirrorValues(network.callPatterns, network.patternCount - 1),
    callLines: mirrorValues(network.callLines, network.lineCount - 1),
    callStops: network.callStops.slice().reverse(),
    callMeters: mirrorValues(network.callMeters, 0),
    callMinSeconds: mirrorValues(network.callMinSeconds, 0),
    boardAccess: network.alightAccess.slice().reverse(),
    alightAccess: network.boardAccess.slice().reverse(),
    runTrips: network.runTrips.slice().reverse(),
    runDays: network.runDays.slice().reverse(),
    runLiveTrips: network.runLiveTrips.slice().reverse(),
    runStartTimes: network.runStartTimes.slice().reverse(),
    runBoardStarts: mirrorOffsetStarts(network, network.runAlightStarts),
    runAlightStarts: mirrorOffsetStarts(network, network.runBoardStarts),
  });
}
