import { useQuery } from '@tanstack/react-query';

import { SWIPE_STATUS_KEY, syncSwipeStatus } from '../../api/swipe';
import { useIsSignedIn } from '../../stores/authStore';
import { useSwipeStore } from '../../stores/swipeStore';

const RUNNING_TRIP_POLL_MS = 30_000;

/** Also runs on reconnect and on return to the app, which delivers an offline swipe-out. */
export function useSwipeStatus() {
  const isSignedIn = useIsSignedIn();
  const isTripRunning = useSwipeStore((state) => state.runningTrip !== null);
  return useQuery({
    queryKey: SWIPE_STATUS_KEY,
    queryFn: syncSwipeStatus,
    enabled: isSignedIn,
    refetchInterval: isTripRunning && RUNNING_TRIP_POLL_MS,
  });
}
