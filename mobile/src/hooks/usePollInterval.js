import { useIsFocused } from '@react-navigation/native';

/** Returns a `refetchInterval` that is false while the screen is hidden but still mounted. */
export function usePollInterval(intervalMs) {
  return useIsFocused() && intervalMs;
}
