import { createIntegerKey } from './columns.js';
import { SECONDS_PER_DAY } from './constants.js';
import { BLANK } from './fields.js';

const MAX_MIDNIGHT_HOP_SECONDS = 3 * 3600;

export function hasBlankTime(stopTime) {
  return stopTime.arrival === BLANK;
}

/** Rewrites 00:05 after 23:58 as 24:05, in place. Returns whether any time changed. */
export function unwrapMidnight(stopTimes) {
  let previousTime = 0;
  let hasChanged = false;
  function unwrapTime(time) {
    const hasWrapped = previousTime - time > SECONDS_PER_DAY - MAX_MIDNIGHT_HOP_SECONDS;
    hasChanged ||= hasWrapped;
    previousTime = hasWrapped ? time + SECONDS_PER_DAY : time;
    return previousTime;
  }
  for (const stopTime of stopTimes) {
    if (hasBlankTime(stopTime)) continue;
    stopTime.arrival = unwrapTime(stopTime.arrival);
    stopTime.departure = unwrapTime(stopTime.departure);
  }
  return hasChanged;
}

/** Returns the reason why a trip with these sorted `stopTimes` is unusable, or null. */
export function findTripProblem(stopTimes) {
  if (stopTimes.length < 2) return 'trip has fewer than two rows in stop_times.txt';
  if (hasBlankTime(stopTimes[0]) || hasBlankTime(stopTimes.at(-1))) {
    return 'trip has no time at its first or last stop in stop_times.txt';
  }
  let previousSequence = -1;
  let previousTime = 0;
  for (const { sequence, arrival, departure } of stopTimes) {
    if (sequence === previousSequence) return 'trip repeats a stop_sequence in stop_times.txt';
    previousSequence = sequence;
    if (arrival === BLANK) continue;
    if (arrival < previousTime || departure < arrival) {
      return 'trip has decreasing times in stop_times.txt';
    }
    previousTime = departure;
  }
  return null;
}

/** Fills blank times in place, in proportion to the cumulative `meters`. */
export function interpolateBlankTimes(stopTimes, meters) {
  let previous = 0;
  for (let next = 1; next < stopTimes.length; next++) {
    if (hasBlankTime(stopTimes[next])) continue;
    const startTime = stopTimes[previous].departure;
    const duration = stopTimes[next].arrival - startTime;
    const distance = meters[next] - meters[previous] || 1;
    for (let position = previous + 1; position < next; position++) {
      const fraction = (meters[position] - meters[previous]) / distance;
      stopTimes[position].arrival = startTime + Math.round(duration * fraction);
      stopTimes[position].departure = stopTimes[position].arrival;
    }
    previous = next;
  }
}

/** Stores each distinct run of time offsets once. */
export class TimeOffsetPool {
  offsets = [];
  #startsByKey = new Map();

  getStart(offsets) {
    const key = createIntegerKey(offsets);
    if (!this.#startsByKey.has(key)) {
      this.#startsByKey.set(key, this.offsets.length);
      for (const offset of offsets) this.offsets.push(offset);
    }
    return this.#startsByKey.get(key);
  }
}
