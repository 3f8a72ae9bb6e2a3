import { indexNetwork } from './indexNetwork.js';

function mirrorStarts(starts) {
  const total = starts[starts.length - 1];
  return starts.map((start) => total - start).reverse();
}

function mirrorRunningSums(sums) {
  return sums.map((sum) => -sum).reverse();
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
    callStarts: mirrorStarts(network.callStarts),
    runStarts: mirrorStarts(network.runStarts),
    patternRoutes: network.patternRoutes.toReversed(),
    patternAccessible: network.patternAccessible.toReversed(),
    continuations: network.continuations.map((pair) => pair.map(mirrorPattern).reverse()),
    callPatterns: network.callPatterns.map(mirrorPattern).reverse(),
    callStops: network.callStops.toReversed(),
    callMeters: mirrorRunningSums(network.callMeters),
    callMinSeconds: mirrorRunningSums(network.callMinSeconds),
    boardAccess: network.alightAccess.toReversed(),
    alightAccess: network.boardAccess.toReversed(),
    runTrips: network.runTrips.toReversed(),
    runDays: network.runDays.toReversed(),
    runLiveTrips: network.runLiveTrips.toReversed(),
    runStartTimes: network.runStartTimes.toReversed(),
    runBoardStarts: mirrorOffsetStarts(network, network.runAlightStarts),
    runAlightStarts: mirrorOffsetStarts(network, network.runBoardStarts),
  });
}
