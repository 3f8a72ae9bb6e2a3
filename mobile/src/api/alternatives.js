import { getReplanningOrigin, selectAlternatives } from '@perron/rules/guidance/alternatives';
import { useQueryStore } from '../stores/queryStore';
import { searchJourneys } from './journeys';
import { usePolledQuery } from './usePolledQuery';

const REFRESH_INTERVAL_MS = 30_000;

/** Searches for new journeys from the next stop of the guided trip to its destination. */
export function useAlternatives({ journey, progress, now }) {
  const minChangeMinutes = useQueryStore((state) => state.minChangeMinutes);
  const origin = getReplanningOrigin(progress, now);
  const journeyQuery = {
    ...origin,
    to: journey.to,
    wheelchair: journey.wheelchair,
    minChangeMinutes,
  };
  const query = usePolledQuery({
    queryKey: ['alternatives', journeyQuery],
    queryFn: () => searchJourneys(journeyQuery),
    select: ({ journeys }) => selectAlternatives(journeys, progress),
    refetchInterval: REFRESH_INTERVAL_MS,
    gcTime: 0,
  });
  return { from: origin.from, query };
}
