/** A running clock that can jump. With `isFrozen`, it moves only when it is set. */
export function createDevClock({ startTime, isFrozen = false } = {}) {
  const createdAt = Date.now();
  const readSystemTime = () => (isFrozen ? createdAt : Date.now());
  let offsetMs = 0;

  const clock = {
    now: () => new Date(readSystemTime() + offsetMs),
    set(instant) {
      offsetMs = new Date(instant).getTime() - readSystemTime();
    },
    advanceMinutes(minutes) {
      offsetMs += Math.round(minutes * 60_000);
    },
    reset() {
      clock.set(startTime ?? readSystemTime());
    },
  };
  clock.reset();
  return clock;
}
