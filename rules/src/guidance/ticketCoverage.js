import { getRides } from '../journeys.js';

/** A ticket covers a journey whose rides are all with its operators and within its validity. */
export function coversJourney(ticket, journey) {
  return (
    ticket.status !== 'refunded' &&
    getRides(journey).every(
      (ride) =>
        ticket.operatorIds.includes(ride.operatorId) &&
        Date.parse(ride.departAt) >= Date.parse(ticket.validFrom) &&
        Date.parse(ride.arriveAt) <= Date.parse(ticket.validUntil),
    )
  );
}

function hasSameEnds(ticket, journey) {
  const rides = getRides(journey);
  return (
    ticket.journey.from.label === rides[0]?.fromStop.label &&
    ticket.journey.to.label === rides[rides.length - 1].toStop.label
  );
}

/** Returns a ticket that was bought for `journey`, or for one of the journeys that it replaced. */
export function findJourneyTicket(tickets, journey, replacedJourneyIds) {
  const usableTickets = tickets.filter((ticket) => ticket.status !== 'refunded');
  return (
    usableTickets.find((ticket) => ticket.journeyId === journey.id) ??
    usableTickets.find((ticket) => replacedJourneyIds.includes(ticket.journeyId)) ??
    // The same rides get another journey id when they are planned again from another place.
    usableTickets.find((ticket) => hasSameEnds(ticket, journey) && coversJourney(ticket, journey))
  );
}
