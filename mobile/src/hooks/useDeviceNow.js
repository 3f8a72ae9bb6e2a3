import { useEffect, useState } from 'react';
import { useDevice } from '../device/DeviceContext';

/** Returns the phone's own time in ms, refreshed every `intervalMs` and when the clock jumps. */
export function useDeviceNow(intervalMs = 10_000) {
  const { clock } = useDevice();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const refreshNow = () => setNow(clock.now());
    const intervalId = setInterval(refreshNow, intervalMs);
    const unsubscribe = clock.subscribe(refreshNow);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [clock, intervalMs]);

  return now;
}
