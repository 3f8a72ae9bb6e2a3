import { loadSampleNetwork } from '@perron/dev/sample/network';
import { saveCard } from './purchases.js';

const { stops } = loadSampleNetwork();

/** A field in Limburg, more than a kilometre from any stop. */
export const REMOTE_POSITION = { lat: 50.8, lon: 5.78 };

/** Returns the `{ lat, lon }` of the sample stop with `code`. */
export function getStopPosition(code) {
  const { lat, lon } = stops.find((stop) => stop.code === code);
  return { lat, lon };
}

/** Signs in a new traveller and saves a card. `login` can set, for example, a `birthDate`. */
export async function signInWithCard(server, { cardNumber, ...login } = {}) {
  const traveller = await server.signIn(login);
  const card = await saveCard(traveller.api, cardNumber && { cardNumber });
  return { ...traveller, card };
}

export function postSwipeIn(api, position = getStopPosition('mt-station')) {
  return api.post('/api/swipe/trips').send(position);
}

export function postSwipeOut(api, trip, body) {
  return api
    .post(`/api/swipe/trips/${trip.id}/end`)
    .send({ position: getStopPosition('mt-markt'), ...body });
}

/** Returns a new traveller with a running `trip`, by default from Maastricht's bus station. */
export async function startSwipeTrip(server, { position, ...travellerOptions } = {}) {
  const traveller = await signInWithCard(server, travellerOptions);
  const { body } = await postSwipeIn(traveller.api, position).expect(201);
  return { ...traveller, trip: body.trip };
}

/** Swipes out, by default at Maastricht, Markt, and returns the ended trip. */
export async function endSwipeTrip(api, trip, body) {
  return (await postSwipeOut(api, trip, body).expect(200)).body.trip;
}

export async function fetchSwipeTrip(api, trip) {
  return (await api.get(`/api/swipe/trips/${trip.id}`).expect(200)).body.trip;
}

/** Returns the amounts of the traveller's paid orders. */
export async function listPaidAmounts(api) {
  const { body } = await api.get('/api/orders').expect(200);
  return body.orders.filter((order) => order.status === 'paid').map((order) => order.totalCents);
}
