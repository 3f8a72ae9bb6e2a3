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

let requestCount = 0;
let storedRequestNumber = 0;

/** Stores the live state of the guided journey. After a failed request the last state stays. */
export async function refreshGuidedJourney() {
  const journeyId = useGuidanceStore.getState().journey.id;
  requestCount += 1;
  const requestNumber = requestCount;
  try {
    const liveJourney = { ...(await fetchJourney(journeyId)), id: journeyId };
    const { journey } = useGuidanceStore.getState();
    const isSuperseded = requestNumber < storedRequestNumber || journey?.id !== journeyId;
    if (isSuperseded) return;
    storedRequestNumber = requestNumber;
    useGuidanceStore.setState({ journey: liveJourney });
    await replaceOutdatedTickets(liveJourney);
  } catch (error) {
    if (!(error instanceof RequestError)) throw error;
  }
}
