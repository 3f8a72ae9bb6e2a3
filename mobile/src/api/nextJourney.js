import { getSaleError } from '@perron/rules/orders';
import { useQuery } from '@tanstack/react-query';
import { getNow } from '../stores/clockStore';
import { useQueryStore } from '../stores/queryStore';
import { searchJourneys } from './journeys';

async function findNextJourney(journey) {
  const { modes, minChangeMinutes } = useQueryStore.getState();
  const now = getNow();
  const { journeys } = await searchJourneys({
    from: journey.from,
    to: journey.to,
    time: new Date(Math.max(now, Date.parse(journey.departAt))).toISOString(),
    timeMode: 'depart',
    preference: 'fastest',
    wheelchair: journey.wheelchair,
    modes,
    minChangeMinutes: minChangeMinutes ?? undefined,
  });
  const [nextJourney = null] = journeys
    .filter((candidate) => candidate.id !== journey.id && !getSaleError(candidate, now))
    .sort((first, second) => Date.parse(first.arriveAt) - Date.parse(second.arriveAt));
  return nextJourney;
}

/** Finds the journey on sale that arrives first, in place of a `journey` that has gone off sale. */
export function useNextJourney(journey) {
  return useQuery({
    queryKey: ['nextJourney', journey.id],
    queryFn: () => findNextJourney(journey),
    gcTime: 0,
  });
}
