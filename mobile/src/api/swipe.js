import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { getNow } from '../stores/clockStore';
import { storeTrip, updatePendingSwipeOut, useSwipeStore } from '../stores/swipeStore';
import { api, PAYMENT_TIMEOUT_MS } from './client';
import { queryClient } from './queryClient';
import { usePolledQuery } from './usePolledQuery';

const QUOTE_REFRESH_MS = 30_000;
const PAYMENT_POLL_MS = 5000;
const HISTORY_KEY = ['swipe', 'history'];

export const SWIPE_STATUS_KEY = ['swipe', 'status'];

// Settles once the stored swipe-out has its position, or the phone has failed to find one.
let swipeOutPositionRequest = null;

function getTripKey(tripId) {
  return ['swipe', 'trip', tripId];
}

async function fetchTrip(tripId) {
  const { trip } = await api.get(`/swipe/trips/${tripId}`);
  storeTrip(trip);
  return trip;
}

async function postTripChange(url, body) {
  const { trip } = await api.post(url, body, { timeout: PAYMENT_TIMEOUT_MS });
  queryClient.setQueryData(getTripKey(trip.id), trip);
  storeTrip(trip);
  for (const queryKey of [SWIPE_STATUS_KEY, HISTORY_KEY, ['orders']]) {
    queryClient.invalidateQueries({ queryKey });
  }
  return trip;
}

export function swipeIn(position) {
  return postTripChange('/swipe/trips', position);
}

export function disputeTrip(tripId, stopId) {
  return postTripChange(`/swipe/trips/${tripId}/dispute`, { stopId });
}

export function payTrip(tripId) {
  return postTripChange(`/swipe/trips/${tripId}/payment`);
}

/** Sends the stored swipe-out. If the server needs a stop to be picked, stores its choices. */
export async function sendPendingSwipeOut() {
  await swipeOutPositionRequest;
  const { runningTrip, pendingSwipeOut } = useSwipeStore.getState();
  if (!pendingSwipeOut || pendingSwipeOut.stopChoices) return;
  const { position, endedAt, stopId } = pendingSwipeOut;
  try {
    await postTripChange(`/swipe/trips/${runningTrip.id}/end`, { position, endedAt, stopId });
  } catch (error) {
    if (error.code !== 'swipe_stop_required') throw error;
    updatePendingSwipeOut({ stopChoices: error.details.choices });
  }
}

/** Stores the time at once, because the app can be suspended or ended while it waits for a fix. */
export function swipeOut(location) {
  updatePendingSwipeOut({ endedAt: new Date(getNow()).toISOString(), position: null });
  swipeOutPositionRequest = location
    .getPosition()
    // Without a position, the server asks the traveller to name the stop.
    .catch(() => null)
    .then((position) => updatePendingSwipeOut({ position }));
  return sendPendingSwipeOut();
}

/** Brings the store up to date with the server, where another phone may have changed the trip. */
export async function syncSwipeStatus({ signal }) {
  await sendPendingSwipeOut();
  const status = await api.get('/swipe/status', undefined, { signal });
  const { runningTrip, pendingSwipeOut } = useSwipeStore.getState();
  // A swipe-out that waits for its stop must still reach the server, also after an auto-close.
  if (pendingSwipeOut) return status;
  if (runningTrip && runningTrip.id !== status.runningTrip?.id) await fetchTrip(runningTrip.id);
  if (status.runningTrip) storeTrip(status.runningTrip);
  return status;
}

export function useSwipeArea(position) {
  return useQuery({
    queryKey: ['swipe', 'area', position],
    queryFn: () => api.get('/swipe/area', position),
    enabled: position !== null,
    placeholderData: keepPreviousData,
  });
}

export function useFareQuote(tripId, position) {
  return usePolledQuery({
    queryKey: ['swipe', 'quote', tripId, position],
    queryFn: () => api.get(`/swipe/trips/${tripId}/quote`, position),
    select: (body) => body.quote,
    enabled: position !== null,
    placeholderData: keepPreviousData,
    refetchInterval: QUOTE_REFRESH_MS,
  });
}

/** Returns the latest version of `knownTrip`, and polls while its charge is undecided. */
export function useSwipeTrip(knownTrip) {
  const { data = knownTrip } = useQuery({
    queryKey: getTripKey(knownTrip.id),
    queryFn: () => fetchTrip(knownTrip.id),
    gcTime: 0,
    refetchInterval: ({ state }) => state.data?.payment?.status === 'pending' && PAYMENT_POLL_MS,
  });
  // The cache can still hold the trip as it was at swipe-in.
  return data.status === 'in_progress' ? knownTrip : data;
}

export function useSwipeHistory() {
  return useInfiniteQuery({
    queryKey: HISTORY_KEY,
    queryFn: ({ pageParam }) => api.get('/swipe/trips', { cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.trips),
  });
}

export function useSwipeStopSearch(text) {
  return useQuery({
    queryKey: ['swipe', 'stops', text],
    queryFn: ({ signal }) => api.get('/swipe/stops', { q: text }, { signal }),
    select: (body) => body.stops,
    enabled: text !== '',
    placeholderData: keepPreviousData,
  });
}
