import { api } from './client';
import { usePolledQuery } from './usePolledQuery';

const LIVE_REFRESH_MS = 30_000;

export function searchJourneys(journeyQuery) {
  return api.post('/journeys/search', journeyQuery);
}

export async function fetchJourney(journeyId) {
  const { journey } = await api.get(`/journeys/${encodeURIComponent(journeyId)}`);
  return journey;
}

/** Returns `journey` at once, then its latest live state. A failed refresh keeps the last state. */
export function useLiveJourney(journey) {
  const { data: liveJourney = journey } = usePolledQuery({
    queryKey: ['journey', journey.id],
    queryFn: () => fetchJourney(journey.id),
    refetchInterval: LIVE_REFRESH_MS,
    gcTime: 0,
  });
  return liveJourney;
}
