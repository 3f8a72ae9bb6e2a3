import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from './client';

/** Stays idle until both ends are known. */
export function useWalk(from, to, wheelchair = false) {
  const params = {
    fromLat: from?.lat,
    fromLon: from?.lon,
    toLat: to?.lat,
    toLon: to?.lon,
    wheelchair,
  };
  const hasEnds = Boolean(from && to);
  return useQuery({
    queryKey: ['walk', params],
    queryFn: () => api.get('/walks', params),
    select: ({ walk }) => walk,
    enabled: hasEnds,
    placeholderData: hasEnds ? keepPreviousData : undefined,
    staleTime: Infinity,
  });
}

export function useNearestPlace({ lat, lon }) {
  return useQuery({
    queryKey: ['nearestPlace', lat, lon],
    queryFn: ({ signal }) => api.get('/places/nearest', { lat, lon }, { signal }),
    select: ({ place }) => place,
    staleTime: Infinity,
  });
}
