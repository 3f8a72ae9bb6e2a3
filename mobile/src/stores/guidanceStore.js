import { prependApproach } from '@perron/rules/guidance/approach';
import { createPersistedStore } from './createPersistedStore';

/**
 * `journey` is the last known state of the chosen journey, or null. After a switch on board,
 * `approach` is the rest of the ride to the stop where that journey begins.
 */
export const useGuidanceStore = createPersistedStore('guidance', {
  journey: null,
  approach: null,
  replacedJourneyIds: [],
  deliveredAlertIds: [],
  scheduledNotifications: [],
});

/** Returns the chosen journey including its approach, or null. */
export function getGuidedJourney({ journey, approach } = useGuidanceStore.getState()) {
  return prependApproach(journey, approach);
}
