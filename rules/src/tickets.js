import { addMinutes } from 'date-fns/addMinutes';
import { isBefore } from 'date-fns/isBefore';
import { subMinutes } from 'date-fns/subMinutes';
import { getRides } from './journeys.js';

const VALID_MINUTES_BEFORE_BOARDING = 30;
const VALID_MINUTES_AFTER_ARRIVAL = 60;

/** Returns `{ validFrom, validUntil }` as Dates. `validFrom` is also the refund deadline. */
export function getTicketValidity(journey) {
  const [firstRide] = getRides(journey);
  return {
    // The planned time, because a delayed vehicle can still make up its delay.
    validFrom: subMinutes(firstRide.plannedDepartAt, VALID_MINUTES_BEFORE_BOARDING),
    validUntil: addMinutes(journey.arriveAt, VALID_MINUTES_AFTER_ARRIVAL),
  };
}

/** Returns upcoming, active, expired or refunded. Of `ticket.status`, only refunded is final. */
export function getTicketStatus(ticket, now) {
  if (ticket.status === 'refunded') return 'refunded';
  if (isBefore(now, ticket.validFrom)) return 'upcoming';
  return isBefore(now, ticket.validUntil) ? 'active' : 'expired';
}
