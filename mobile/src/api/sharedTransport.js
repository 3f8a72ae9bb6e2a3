import { keepPreviousData, useQueries } from '@tanstack/react-query';
import { usePollInterval } from '../hooks/usePollInterval';
import { useQueryStore } from '../stores/queryStore';
import { api } from './client';
import { usePolledQuery } from './usePolledQuery';

const COUNT_REFRESH_MS = 60_000;

function createStationQuery(point, options) {
  const params = { lat: point.lat, lon: point.lon, ...options };
  return {
    queryKey: ['sharedStations', params],
    queryFn: () => api.get('/shared-stations', params),
    select: ({ stations }) => stations,
  };
}

/** `options` may set `radiusMeters` and `limitPerType`. */
export function useSharedStations(point, options) {
  const wheelchair = useQueryStore((state) => state.wheelchair);
  return usePolledQuery({
    ...createStationQuery(point, { ...options, wheelchair }),
    placeholderData: keepPreviousData,
    refetchInterval: COUNT_REFRESH_MS,
  });
}

/** Returns one list of stations per point, which is empty until it has loaded. */
export function useSharedStationsPerPoint(points) {
  const wheelchair = useQueryStore((state) => state.wheelchair);
  const refetchInterval = usePollInterval(COUNT_REFRESH_MS);
  return useQueries({
    queries: points.map((point) => ({
      ...createStationQuery(point, { wheelchair }),
      refetchInterval,
    })),
    combine: (results) => results.map(({ data = [] }) => data),
  });
}

/** Returns `{ alightingStop, station, leg, savedMinutes }`, or null where no bike saves time. */
export function useBikeOffer(journey) {
  const { data: offer = null } = usePolledQuery({
    queryKey: ['bikeOffer', journey.id, journey.arriveAt, journey.status],
    queryFn: () => api.get(`/journeys/${encodeURIComponent(journey.id)}/bike-offer`),
    select: (body) => body.offer,
    enabled: !journey.wheelchair,
    refetchInterval: COUNT_REFRESH_MS,
  });
  return offer;
}
