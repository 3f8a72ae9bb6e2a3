import { getRides } from '@perron/rules/journeys';
import { useNow } from '../../hooks/useNow';

/** Whether the first vehicle of `journey` has left. A walk can start at any time. */
export function useHasDeparted(journey) {
  const now = useNow();
  const [firstRide] = getRides(journey);
  return Boolean(firstRide) && !firstRide.cancelled && now > Date.parse(firstRide.departAt);
}
