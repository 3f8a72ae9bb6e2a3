// A run is one trip on one service day. Times are seconds after `network.origin`, negated in a
// mirrored network, where "board" reads the trip's arrival and "alight" its departure.
// Math.imul keeps them integers for V8: `-1 * 0` is the floating-point value -0.

export const NO_RUN = -1;

/** Reads the feed's time offsets and the live overlay's times as one array. */
export function readOffset({ plannedOffsets, liveOffsets }, index) {
  return index < plannedOffsets.length
    ? plannedOffsets[index]
    : liveOffsets[index - plannedOffsets.length];
}

export function getBoardTime(network, run, position) {
  const { sign } = network;
  const offset = readOffset(network, network.runBoardStarts[run] + Math.imul(sign, position));
  return Math.imul(sign, network.runStartTimes[run] + offset);
}

export function getAlightTime(network, run, position) {
  const { sign } = network;
  const offset = readOffset(network, network.runAlightStarts[run] + Math.imul(sign, position));
  return Math.imul(sign, network.runStartTimes[run] + offset);
}

export function getCallPosition(network, call) {
  return call - network.callStarts[network.callPatterns[call]];
}

function bisectRuns(network, firstRun, endRun, position, time) {
  let low = firstRun;
  let high = endRun;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (getBoardTime(network, middle, position) < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the first run that can be boarded at `call` at or after `time`, or NO_RUN. */
export function findFirstRun(network, call, time) {
  const pattern = network.callPatterns[call];
  const position = call - network.callStarts[pattern];
  const endRun = network.runStarts[pattern + 1];
  const run = bisectRuns(network, network.runStarts[pattern], endRun, position, time);
  return run < endRun ? run : NO_RUN;
}

/**
 * Returns the first run before `endRun` that leaves `position` at or after `time`, else `endRun`.
 * It steps from `hintRun`, unless that is NO_RUN.
 */
export function seekFirstRun(network, pattern, position, time, hintRun, endRun) {
  const firstRun = network.runStarts[pattern];
  if (hintRun === NO_RUN) return bisectRuns(network, firstRun, endRun, position, time);
  let run = Math.min(hintRun, endRun);
  while (run > firstRun && getBoardTime(network, run - 1, position) >= time) run--;
  while (run < endRun && getBoardTime(network, run, position) < time) run++;
  return run;
}
