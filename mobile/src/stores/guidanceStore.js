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

/** Starts over with `journey`, or with none if it is null. */
export function setGuidedJourney(journey) {
  useGuidanceStore.setState({
    journey,
    approach: null,
    replacedJourneyIds: [],
    deliveredAlertIds: [],
  });
}

/** Returns the chosen journey including its approach, or null. */
export function getGuidedJourney({ journey, approach } = useGuidanceStore.getState()) {
  return prependApproach(journey, approach);
}
