import { prependApproachLeg } from '@perron/rules/guidance/alternatives';
import { createPersistedStore } from './createPersistedStore';

/**
 * `journey` is the last known state of the chosen journey, or null. After a switch on board,
 * `approachLeg` is the rest of the ride to the stop where that journey begins.
 */
export const useGuidanceStore = createPersistedStore('guidance', {
  journey: null,
  approachLeg: null,
  replacedJourneyIds: [],
  deliveredAlertIds: [],
  scheduledNotifications: [],
});

/** Returns the chosen journey including its approach leg, or null. */
export function getGuidedJourney({ journey, approachLeg } = useGuidanceStore.getState()) {
  return prependApproachLeg(journey, approachLeg);
}
