import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { SAMPLE_POSITIONS } from '@perron/dev/sample/positions';
import { lockUser } from '@perron/server/services/accounts/users';
import { checkQrPayload } from '@perron/server/services/tickets/inspection';
import { startTestServer } from '../../support/startTestServer.js';
import {
  endSwipeTrip,
  getStopPosition,
  listPaidAmounts,
  postSwipeIn,
  postSwipeOut,
  REMOTE_POSITION,
  signInWithCard,
  startSwipeTrip,
} from '../../support/swipeTrips.js';

// Maastricht, Station to Markt: the base fare of 108 plus 1.1 km at 18.6 cents.
const MARKT_FARE_CENTS = 129;
const DEADLOCK_TIMEOUT_MS = 30_000;

const server = await startTestServer();
after(() => server.close());

describe('swipe area', () => {
  const positions = [
    ['Maastricht', SAMPLE_POSITIONS.maastricht, true],
    ['Venray', getStopPosition('vry'), true],
    ['Amsterdam', SAMPLE_POSITIONS.amsterdam, false],
    ["Maasmechelen in Belgium, within Limburg's bounding box", { lat: 50.965, lon: 5.695 }, false],
    ["Deurne in Brabant, within Limburg's bounding box", getStopPosition('dn'), false],
  ];
  for (const [name, position, expected] of positions) {
    test(`${expected ? 'contains' : 'excludes'} ${name}`, async () => {
      const { body } = await server.api.get('/api/swipe/area').query(position).expect(200);
      assert.equal(body.inside, expected);
    });
  }

  test("searches only the operator's stops inside the area", async () => {
    const { body } = await server.api.get('/api/swipe/stops').query({ q: 'ven' }).expect(200);
    const outside = await server.api.get('/api/swipe/stops').query({ q: 'nijmegen' }).expect(200);
    assert.equal(body.stops[0].label, 'Venlo');
    assert.deepEqual(outside.body.stops, []);
  });
});

describe('swiping in', () => {
  test('starts a trip at the nearest stop, which the status then reports', async () => {
    const { api, trip } = await startSwipeTrip(server);
    assert.equal(trip.startStop.label, 'Maastricht, Station');
    assert.deepEqual((await api.get('/api/swipe/status')).body.runningTrip, trip);
  });

  test('needs a saved payment method', async () => {
    const { body } = await postSwipeIn((await server.signIn()).api).expect(409);
    assert.equal(body.error.code, 'swipe_payment_method_required');
  });

  test("is refused at the operator's stop outside Limburg", async () => {
    const { api } = await signInWithCard(server);
    const { body } = await postSwipeIn(api, getStopPosition('efteling')).expect(422);
    assert.equal(body.error.code, 'swipe_outside_area');
  });

  test('is refused 156 m from a stop and allowed at 145 m', async () => {
    const { api } = await signInWithCard(server);
    const { lat, lon } = getStopPosition('gulpen');
    const { body } = await postSwipeIn(api, { lat: lat + 0.0014, lon }).expect(422);
    assert.equal(body.error.details.nearest.stop.label, 'Gulpen, Busstation');
    await postSwipeIn(api, { lat: lat + 0.0013, lon }).expect(201);
  });

  test('starts one trip for simultaneous requests', async () => {
    const { api } = await signInWithCard(server);
    const responses = await Promise.all(Array.from({ length: 4 }, () => postSwipeIn(api)));
    assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409, 409, 409]);
  });

  test('races the removal of the last payment method, and only one succeeds', async () => {
    const { api, card } = await signInWithCard(server);
    const responses = await Promise.all([
      postSwipeIn(api),
      api.delete(`/api/payment-methods/${card.id}`),
    ]);
    assert.deepEqual(responses.map(({ ok }) => ok).sort(), [false, true]);
  });

  test('gives a QR code that is valid until the swipe-out', async () => {
    const { api, trip } = await startSwipeTrip(server);
    assert.equal((await checkQrPayload(server.context, trip.qrPayload)).verdict, 'valid');
    await endSwipeTrip(api, trip);
    assert.equal((await checkQrPayload(server.context, trip.qrPayload)).verdict, 'expired');
  });
});

describe('swiping out', () => {
  test('charges the fare for the distance, with no fee', async () => {
    const { api, trip } = await startSwipeTrip(server);
    const { status, endStop, payment } = await endSwipeTrip(api, trip);
    assert.deepEqual(
      [status, endStop.label, payment.feeCents],
      ['completed', 'Maastricht, Markt', 0],
    );
    assert.deepEqual(await listPaidAmounts(api), [MARKT_FARE_CENTS]);
  });

  test('costs what the quote at that position said', async () => {
    const { api, trip } = await startSwipeTrip(server);
    const position = getStopPosition('gaiazoo');
    const { body } = await api.get(`/api/swipe/trips/${trip.id}/quote`).query(position).expect(200);
    assert.equal((await endSwipeTrip(api, trip, { position })).fareCents, body.quote.fareCents);
  });

  test("applies the traveller's fare class", async () => {
    const { api, trip } = await startSwipeTrip(server, { birthDate: '1950-01-01' });
    assert.equal((await endSwipeTrip(api, trip)).fareCents, Math.round(MARKT_FARE_CENTS * 0.66));
  });

  test('never costs more than the maximum fare', async () => {
    const { api, trip } = await startSwipeTrip(server, { position: getStopPosition('vaals') });
    const { fareCents } = await endSwipeTrip(api, trip, { position: getStopPosition('vry') });
    assert.equal(fareCents, 2000);
  });

  test('is free at the start stop within two minutes', async () => {
    const { api, trip } = await startSwipeTrip(server);
    server.clock.advanceMinutes(2);
    const { fareCents, orderId } = await endSwipeTrip(api, trip, { position: trip.startStop });
    assert.deepEqual([fareCents, orderId], [0, null]);
  });

  test('costs the base fare at the start stop later, whatever time the phone claims', async () => {
    const { api, trip } = await startSwipeTrip(server);
    server.clock.advanceMinutes(2.1);
    const body = { position: trip.startStop, endedAt: trip.startedAt };
    assert.equal((await endSwipeTrip(api, trip, body)).fareCents, 108);
  });

  test('is free within range of the start stop, although another stop is nearer', async () => {
    const { api, trip } = await startSwipeTrip(server, { position: getStopPosition('mt-markt') });
    const { lat, lon } = getStopPosition('vrijthof');
    // 127 m from Markt and 85 m from Vrijthof.
    const position = {
      lat: 0.4 * trip.startStop.lat + 0.6 * lat,
      lon: 0.4 * trip.startStop.lon + 0.6 * lon,
    };
    assert.equal((await endSwipeTrip(api, trip, { position })).fareCents, 0);
  });

  test('costs the base fare at the station beside the start stop', async () => {
    const { api, trip } = await startSwipeTrip(server);
    server.clock.advanceMinutes(10);
    const body = { position: null, stopId: 'stoparea:mt' };
    assert.equal((await endSwipeTrip(api, trip, body)).fareCents, 108);
  });

  test("does not deadlock with a transaction that holds the traveller's lock", async () => {
    const { api, user, trip } = await startSwipeTrip(server);
    await server.context.database.transaction(async (transaction) => {
      await lockUser(transaction, user.id);
      await postSwipeOut(api, trip).timeout(DEADLOCK_TIMEOUT_MS).expect(200);
    });
  });

  test('charges once for simultaneous requests', async () => {
    const { api, trip } = await startSwipeTrip(server);
    await Promise.all(Array.from({ length: 4 }, () => endSwipeTrip(api, trip)));
    assert.deepEqual(await listPaidAmounts(api), [MARKT_FARE_CENTS]);
  });

  test('far from any stop, ends at the pick among the nearest', async () => {
    const { api, trip } = await startSwipeTrip(server);
    const { body } = await postSwipeOut(api, trip, { position: REMOTE_POSITION }).expect(422);
    const { stop } = body.error.details.choices[1];
    const { endStop } = await endSwipeTrip(api, trip, {
      position: REMOTE_POSITION,
      stopId: stop.stopId,
    });
    assert.deepEqual(endStop, stop);
  });

  test('refuses a pick that is not among the nearest stops', async () => {
    const { api, trip } = await startSwipeTrip(server);
    const { body } = await postSwipeOut(api, trip, {
      position: REMOTE_POSITION,
      stopId: 'vrijthof',
    });
    assert.equal(body.error.code, 'swipe_stop_required');
  });

  test('without a position, ends at the named stop', async () => {
    const { api, trip } = await startSwipeTrip(server);
    const { endStop } = await endSwipeTrip(api, trip, { position: null, stopId: 'vrijthof' });
    assert.equal(endStop.label, 'Maastricht, Vrijthof');
  });

  test('keeps the time of an offline swipe-out that arrives later', async () => {
    const { api, trip } = await startSwipeTrip(server);
    server.clock.advanceMinutes(5);
    const endedAt = server.clock.now().toISOString();
    server.clock.advanceMinutes(60);
    const endedTrip = await endSwipeTrip(api, trip, { endedAt });
    assert.deepEqual([endedTrip.status, endedTrip.endedAt], ['completed', endedAt]);
  });

  test('hands the third late swipe-out in a month to an agent', async () => {
    const { api } = await signInWithCard(server);
    const statuses = [];
    for (let index = 0; index < 3; index += 1) {
      const { trip } = (await postSwipeIn(api)).body;
      server.clock.advanceMinutes(30);
      statuses.push((await endSwipeTrip(api, trip, { endedAt: trip.startedAt })).status);
    }
    assert.deepEqual(statuses, ['completed', 'completed', 'disputed']);
  });
});

describe('history', () => {
  test('pages through every trip once, also when they start at the same instant', async () => {
    const { api } = await signInWithCard(server);
    for (let index = 0; index < 31; index += 1) {
      const { trip } = (await postSwipeIn(api)).body;
      await endSwipeTrip(api, trip, { position: trip.startStop });
    }
    const firstPage = (await api.get('/api/swipe/trips')).body;
    const lastPage = (await api.get('/api/swipe/trips').query({ cursor: firstPage.nextCursor }))
      .body;
    assert.equal(new Set([...firstPage.trips, ...lastPage.trips].map(({ id }) => id)).size, 31);
    assert.equal(lastPage.nextCursor, null);
  });

  test("answers 404 for another traveller's trip", async () => {
    const { trip } = await startSwipeTrip(server);
    const { api } = await server.signIn();
    const tripUrl = `/api/swipe/trips/${trip.id}`;
    await api.get(tripUrl).expect(404);
    await api.get(`${tripUrl}/quote`).query(REMOTE_POSITION).expect(404);
    await api.post(`${tripUrl}/dispute`).send({ stopId: 'vrijthof' }).expect(404);
    await api.post(`${tripUrl}/payment`).expect(404);
    await postSwipeOut(api, trip).expect(404);
  });
});
