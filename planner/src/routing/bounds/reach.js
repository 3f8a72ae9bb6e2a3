import { IndexSet } from '../IndexSet.js';
import { MAX_RIDE_COUNT, UNREACHED } from '../limits.js';
import { getScratchArray } from '../scratchArrays.js';

// Further rounds would visit most of a national network, and prune only a few lines near the target.
const ROUND_COUNT = 3;

function rideLine(search, boardCall, rideCount) {
  const { firstBoardCalls, ridesBeforeLines, alightStops } = search;
  const { callLines, callStops, callStarts, lineStarts, nextLines } = search.network;
  const line = callLines[boardCall];
  if (boardCall >= firstBoardCalls[line] || !search.usableLines[line]) return;

  const lastCall = Math.min(firstBoardCalls[line], callStarts[lineStarts[line] + 1] - 1);
  firstBoardCalls[line] = boardCall;
  ridesBeforeLines[line] = Math.min(ridesBeforeLines[line], rideCount);
  for (let call = boardCall + 1; call <= lastCall; call++) alightStops.add(callStops[call]);
  for (let index = nextLines.starts[line]; index < nextLines.starts[line + 1]; index++) {
    rideLine(search, callStarts[lineStarts[nextLines.values[index]]], rideCount);
  }
}

function boardLines(search, rideCount) {
  const { boardStops, firstBoardCalls, network } = search;
  const { starts, calls, lines } = network.boardCallsByStop;
  for (const stop of boardStops.takeAll()) {
    for (let index = starts[stop]; index < starts[stop + 1]; index++) {
      if (calls[index] < firstBoardCalls[lines[index]]) rideLine(search, calls[index], rideCount);
    }
  }
}

function reachStop({ ridesBeforeStops, boardStops }, stop, rideCount) {
  if (rideCount >= ridesBeforeStops[stop]) return;
  ridesBeforeStops[stop] = rideCount;
  boardStops.add(stop);
}

function followFootpaths(search, rideCount) {
  const { starts, stops } = search.network.edgesOut;
  for (const stop of search.alightStops.takeAll()) {
    for (let edge = starts[stop]; edge < starts[stop + 1]; edge++) {
      reachStop(search, stops[edge], rideCount);
    }
  }
}

/**
 * Returns a lower bound on the rides that precede boarding each line and at each stop. It is a
 * breadth-first search that ignores the clock.
 */
export function computeReach({ network, usableLines, sourceWalks }) {
  const search = {
    network,
    usableLines,
    ridesBeforeStops: new Uint8Array(network.stopCount).fill(ROUND_COUNT + 1),
    ridesBeforeLines: usableLines.map((isUsable) => (isUsable ? ROUND_COUNT : MAX_RIDE_COUNT)),
    firstBoardCalls: getScratchArray('firstBoardCalls', Int32Array, network.lineCount, UNREACHED),
    boardStops: new IndexSet('boardStops', network.stopCount),
    alightStops: new IndexSet('alightStops', network.stopCount),
  };
  for (const stop of sourceWalks.keys()) reachStop(search, stop, 0);
  for (let rideCount = 0; rideCount < ROUND_COUNT; rideCount++) {
    boardLines(search, rideCount);
    followFootpaths(search, rideCount + 1);
  }
  return { ridesBeforeLines: search.ridesBeforeLines, ridesBeforeStops: search.ridesBeforeStops };
}
