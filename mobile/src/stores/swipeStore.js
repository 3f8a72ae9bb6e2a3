import { createPersistedStore } from './createPersistedStore';
import { resetWithUserData } from './userData';

/** Persisted, so that the Swipe tab, the QR code and a swipe-out survive a restart offline. */
export const useSwipeStore = createPersistedStore('swipe', {
  // The server's latest answer for the phone's position.
  wasInsideArea: false,
  runningTrip: null,
  // `{ position, endedAt, stopId, stopChoices }` until the server has accepted the swipe-out.
  pendingSwipeOut: null,
  // Shown as a summary until the traveller dismisses it.
  endedTrip: null,
});

resetWithUserData(useSwipeStore);

/** Leaving the area dismisses a completed trip's summary, which would keep the tab visible. */
export function setWasInsideArea(wasInsideArea) {
  useSwipeStore.setState({ wasInsideArea });
  if (!wasInsideArea && useSwipeStore.getState().endedTrip?.status === 'completed')
    dismissEndedTrip();
}

/** Stores the server's version of `trip`, if it is running, has just ended or is summarized. */
export function storeTrip(trip) {
  const { runningTrip, pendingSwipeOut, endedTrip } = useSwipeStore.getState();
  if (trip.status === 'in_progress') {
    // A response that was overtaken by the swipe-out still reports the trip as running.
    const isStale = trip.id === endedTrip?.id;
    if (!isStale && !pendingSwipeOut)
      useSwipeStore.setState({ runningTrip: trip, endedTrip: null });
  } else if (trip.id === runningTrip?.id) {
    useSwipeStore.setState({ runningTrip: null, pendingSwipeOut: null, endedTrip: trip });
  } else if (trip.id === endedTrip?.id) {
    useSwipeStore.setState({ endedTrip: trip });
  }
}

export function updatePendingSwipeOut(changes) {
  const { runningTrip, pendingSwipeOut } = useSwipeStore.getState();
  if (runningTrip) useSwipeStore.setState({ pendingSwipeOut: { ...pendingSwipeOut, ...changes } });
}

export function dismissEndedTrip() {
  useSwipeStore.setState({ endedTrip: null });
}
