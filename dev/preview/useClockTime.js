import { useEffect, useState } from 'react';

import { clock } from './device/clock';

const TICK_INTERVAL_MS = 1000;

/** Returns the dev clock's time in milliseconds, updated each second and on each jump. */
export function useClockTime() {
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const updateTime = () => setNow(clock.now());
    const intervalId = setInterval(updateTime, TICK_INTERVAL_MS);
    const unsubscribe = clock.subscribe(updateTime);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, []);
  return now;
}
