import { useClockStore } from '../stores/clockStore';
import { useDeviceNow } from './useDeviceNow';

/** Returns the server-corrected time in ms, refreshed every `intervalMs`. */
export function useNow(intervalMs) {
  return useDeviceNow(intervalMs) + useClockStore((state) => state.serverOffsetMs);
}
