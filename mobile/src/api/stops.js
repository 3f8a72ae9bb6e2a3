import { keepPreviousData } from '@tanstack/react-query';
import { api } from './client';
import { usePolledQuery } from './usePolledQuery';

const DEPARTURE_REFRESH_MS = 30_000;

/** Stays idle while `position` is null. The last list stays on screen while the traveller moves. */
export function useNearbyStops(position, wheelchair = false) {
  return usePolledQuery({
    queryKey: ['nearbyStops', position, wheelchair],
    queryFn: () => api.get('/stops/nearby', { lat: position.lat, lon: position.lon, wheelchair }),
    select: ({ stops }) => stops,
    enabled: Boolean(position),
    placeholderData: position ? keepPreviousData : undefined,
    refetchInterval: DEPARTURE_REFRESH_MS,
  });
}

export function useStopDepartures(stopId) {
  return usePolledQuery({
    queryKey: ['departures', stopId],
    queryFn: () => api.get(`/stops/${encodeURIComponent(stopId)}/departures`),
    refetchInterval: DEPARTURE_REFRESH_MS,
  });
}
