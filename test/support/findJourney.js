import { addMinutes } from 'date-fns/addMinutes';
import { findJourneyForSale } from './purchases.js';

/** Returns the first journey for sale that leaves at least `minutesAhead` from the server's time. */
export function findJourney(server, minutesAhead) {
  return findJourneyForSale(server.api, addMinutes(server.clock.now(), minutesAhead));
}
