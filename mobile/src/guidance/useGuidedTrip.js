import { getAlerts } from '@perron/rules/guidance/alerts';
import { getProgress } from '@perron/rules/guidance/progress';
import { useNow } from '../hooks/useNow';
import { getGuidedJourney, useGuidanceStore } from '../stores/guidanceStore';

const UPDATE_INTERVAL_MS = 5000;

/** Returns the guided `journey` with its `progress` and `dueAlerts` at `now`, or null. */
export function useGuidedTrip() {
  const now = useNow(UPDATE_INTERVAL_MS);
  const state = useGuidanceStore();
  const journey = getGuidedJourney(state);
  if (!journey) return null;

  const dueAlerts = getAlerts(journey, now, state.deliveredAlertIds).filter(
    (alert) => alert.at <= now,
  );
  return { journey, now, dueAlerts, progress: getProgress(journey, now) };
}
