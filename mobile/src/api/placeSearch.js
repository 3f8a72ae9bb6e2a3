import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from './client';

/** `position` is optional, and ranks nearby places first. */
export function usePlaceSearch(searchText, position) {
  return useQuery({
    queryKey: ['places', searchText],
    queryFn: ({ signal }) => api.get('/places', { q: searchText, ...position }, { signal }),
    select: ({ places }) => places,
    placeholderData: keepPreviousData,
  });
}
