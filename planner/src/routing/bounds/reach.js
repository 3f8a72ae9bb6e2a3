import { IndexSet } from '../IndexSet.js';
import { MAX_RIDE_COUNT, UNREACHED } from '../limits.js';
import { getScratchArray } from '../scratchArrays.js';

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

/** Boards at the stops that were added to `boardStops` from `firstMember` on. */
function boardLines(search, firstMember, rideCount) {
  const { boardStops, firstBoardCalls, network } = search;
  const { starts, values: calls } = network.boardCallsByStop;
  for (let member = firstMember; member < boardStops.size; member++) {
    const stop = boardStops.members[member];
    search.ridesBeforeStops[stop] = rideCount;
    for (let index = starts[stop]; index < starts[stop + 1]; index++) {
      const call = calls[index];
      if (call < firstBoardCalls[network.callLines[call]]) rideLine(search, call, rideCount);
    }
  }
}

/** Changes at the stops that were added to `alightStops` from `firstMember` on. */
function followFootpaths({ network, alightStops, boardStops }, firstMember) {
  const { starts, stops } = network.edgesOut;
  for (let member = firstMember; member < alightStops.size; member++) {
    const stop = alightStops.members[member];
    for (let edge = starts[stop]; edge < starts[stop + 1]; edge++) boardStops.add(stops[edge]);
  }
}

/**
 * Returns the fewest rides that precede boarding each line and at each stop, ignoring the clock.
 * What the traveller cannot reach gets MAX_RIDE_COUNT. It is a breadth-first search.
 */
export function computeReach({ network, usableLines, sourceWalks }) {
  const search = {
    network,
    usableLines,
    ridesBeforeStops: new Uint8Array(network.stopCount).fill(MAX_RIDE_COUNT),
    ridesBeforeLines: new Uint8Array(network.lineCount).fill(MAX_RIDE_COUNT),
    firstBoardCalls: getScratchArray('firstBoardCalls', Int32Array, network.lineCount, UNREACHED),
    boardStops: new IndexSet('boardStops', network.stopCount),
    alightStops: new IndexSet('alightStops', network.stopCount),
  };
  for (const stop of sourceWalks.keys()) search.boardStops.add(stop);

  let boardedCount = 0;
  for (let rideCount = 0; rideCount < MAX_RIDE_COUNT; rideCount++) {
    const alightedCount = search.alightStops.size;
    boardLines(search, boardedCount, rideCount);
    boardedCount = search.boardStops.size;
    followFootpaths(search, alightedCount);
  }
  return { ridesBeforeLines: search.ridesBeforeLines, ridesBeforeStops: search.ridesBeforeStops };
}
