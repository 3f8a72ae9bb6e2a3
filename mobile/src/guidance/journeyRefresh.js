import { mergeLiveJourney } from '@perron/rules/guidance/vehicleRides';
import { getTicketValidity } from '@perron/rules/tickets';
import { RequestError } from '../api/errors';
import { fetchJourney } from '../api/journeys';
import { refreshTickets } from '../api/tickets';
import { useAuthStore } from '../stores/authStore';
import { useGuidanceStore } from '../stores/guidanceStore';
import { useTicketStore } from '../stores/ticketStore';

function needsExtension(ticket, journey) {
  return (
    ticket.journeyId === journey.id &&
    ticket.status !== 'refunded' &&
    Date.parse(ticket.validUntil) < getTicketValidity(journey).validUntil.getTime()
  );
}

/** The server extends and signs the tickets of a delayed journey when they are requested. */
async function replaceOutdatedTickets(journey) {
  const isSignedIn = useAuthStore.getState().status === 'signedIn';
  const { tickets } = useTicketStore.getState();
  if (isSignedIn && tickets.some((ticket) => needsExtension(ticket, journey)))
    await refreshTickets();
}

async function fetchLiveJourney(journey) {
  return mergeLiveJourney(journey, await fetchJourney(journey.id));
}

async function fetchLiveState({ journey, approach }) {
  const [liveJourney, approachJourney] = await Promise.all([
    fetchLiveJourney(journey),
    approach && fetchLiveJourney(approach.journey),
  ]);
  return { journey: liveJourney, approach: approach && { ...approach, journey: approachJourney } };
}

let requestCount = 0;
let storedRequestNumber = 0;

/** Stores the live state of the guided journey. After a failed request the last state stays. */
export async function refreshGuidedJourney() {
  requestCount += 1;
  const requestNumber = requestCount;
  try {
    const liveState = await fetchLiveState(useGuidanceStore.getState());
    const isStillGuided = useGuidanceStore.getState().journey?.id === liveState.journey.id;
    if (!isStillGuided || requestNumber < storedRequestNumber) return;
    storedRequestNumber = requestNumber;
    useGuidanceStore.setState(liveState);
    await replaceOutdatedTickets(liveState.journey);
  } catch (error) {
    if (!(error instanceof RequestError)) throw error;
  }
}
