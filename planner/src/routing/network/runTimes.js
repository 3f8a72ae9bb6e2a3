// A run is one trip on one service day. Times are seconds after `network.origin`, negated in a
// mirrored network, where "board" reads the trip's arrival and "alight" its departure.

export const NO_RUN = -1;

/** Reads the feed's time offsets and the live overlay's times as one array. */
export function readOffset({ plannedOffsets, liveOffsets }, index) {
  return index < plannedOffsets.length
    ? plannedOffsets[index]
    : liveOffsets[index - plannedOffsets.length];
}

export function getBoardTime(network, run, position) {
  const { sign } = network;
  const offset = readOffset(network, network.runBoardStarts[run] + sign * position);
  return (sign * (network.runStartTimes[run] + offset)) | 0;
}

export function getAlightTime(network, run, position) {
  const { sign } = network;
  const offset = readOffset(network, network.runAlightStarts[run] + sign * position);
  return (sign * (network.runStartTimes[run] + offset)) | 0;
}

export function getCallPosition(network, call) {
  return call - network.callStarts[network.callPatterns[call]];
}

/** Returns the first run that can be boarded at `call` at or after `time`, or NO_RUN. */
export function findFirstRun(network, call, time) {
  const pattern = network.callPatterns[call];
  const position = call - network.callStarts[pattern];
  const endRun = network.runStarts[pattern + 1];
  let low = network.runStarts[pattern];
  let high = endRun;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (getBoardTime(network, middle, position) < time) low = middle + 1;
    else high = middle;
  }
  return low < endRun ? low : NO_RUN;
}
