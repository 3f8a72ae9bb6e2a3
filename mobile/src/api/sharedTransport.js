import { keepPreviousData, useQueries, useQuery } from '@tanstack/react-query';
import { useQueryStore } from '../stores/queryStore';
import { api } from './client';

const COUNT_REFRESH_MS = 60_000;

function createStationQuery(point, options) {
  const params = { lat: point.lat, lon: point.lon, ...options };
  return {
    queryKey: ['sharedStations', params],
    queryFn: () => api.get('/shared-stations', params),
    select: ({ stations }) => stations,
    refetchInterval: COUNT_REFRESH_MS,
  };
}

/** `options` may set `radiusMeters` and `limitPerType`. */
export function useSharedStations(point, options) {
  const wheelchair = useQueryStore((state) => state.wheelchair);
  return useQuery({
    ...createStationQuery(point, { ...options, wheelchair }),
    placeholderData: keepPreviousData,
  });
}

/** Returns one list of stations per point, which is empty until it has loaded. */
export function useSharedStationsPerPoint(points) {
  const wheelchair = useQueryStore((state) => state.wheelchair);
  return useQueries({
    queries: points.map((point) => createStationQuery(point, { wheelchair })),
    combine: (results) => results.map(({ data = [] }) => data),
  });
}

/** Returns `{ alightingStop, station, leg, savedMinutes }`, or null where no bike saves time. */
export function useBikeOffer(journey) {
  const { data: offer = null } = useQuery({
    queryKey: ['bikeOffer', journey.id, journey.arriveAt, journey.status],
    queryFn: () => api.get(`/journeys/${encodeURIComponent(journey.id)}/bike-offer`),
    select: (body) => body.offer,
    enabled: !journey.wheelchair,
    refetchInterval: COUNT_REFRESH_MS,
  });
  return offer;
}
