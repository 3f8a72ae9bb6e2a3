import { randomUUID } from 'node:crypto';
import { findJourney } from './findJourney.js';
import { buyTickets } from './purchases.js';
import { startSwipeTrip } from './swipeTrips.js';

/** Returns a new traveller with a paid `order`, for a journey that leaves in two hours. */
export async function createRefundableOrder(server, login) {
  const traveller = await server.signIn(login);
  return { ...traveller, order: await buyTickets(traveller.api, await findJourney(server, 120)) };
}

/** Returns a new traveller with a `trip` that closed at the maximum fare and is disputed. */
export async function createDisputedTrip(server) {
  const { trip, ...traveller } = await startSwipeTrip(server);
  await server.changeClock({ advanceMinutes: 241 });
  // A second run of the jobs charges the order that the first one created.
  await server.changeClock({ advanceMinutes: 1 });

  const { stops } = (await traveller.api.get('/api/swipe/stops?q=vrijthof').expect(200)).body;
  const { body } = await traveller.api
    .post(`/api/swipe/trips/${trip.id}/dispute`)
    .send({ stopId: stops[0].stopId })
    .expect(200);
  return { ...traveller, trip: body.trip };
}

export function postChatMessage(api, overrides) {
  return api
    .post('/api/support/messages')
    .send({ clientId: randomUUID(), text: 'Hello', ...overrides });
}
