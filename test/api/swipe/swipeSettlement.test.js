import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { TEST_CARDS } from '@perron/dev/testCards';
import { closeOverdueTrips } from '@perron/server/services/swipe/autoClose';
import { sendAutoCloseMails } from '@perron/server/services/swipe/autoCloseMail';
import { settleDispute } from '@perron/server/services/swipe/disputes';
import { eraseExpiredSwipeStops } from '@perron/server/services/swipe/erasure';
import { getSwipeTripRecord } from '@perron/server/services/swipe/trips';
import { saveCard } from '../../support/purchases.js';
import { startTestServer } from '../../support/startTestServer.js';
import {
  endSwipeTrip,
  fetchSwipeTrip,
  listPaidAmounts,
  postSwipeIn,
  startSwipeTrip,
} from '../../support/swipeTrips.js';

const MAXIMUM_FARE_CENTS = 2000;
const MAX_TRIP_MINUTES = 240;
const DECLINING_CARD = { cardNumber: TEST_CARDS.insufficientFunds.number };

const server = await startTestServer();
const { context, clock } = server;
after(() => server.close());

async function createAutoClosedTrip(options) {
  const traveller = await startSwipeTrip(server, options);
  clock.advanceMinutes(MAX_TRIP_MINUTES);
  await server.runJobs();
  return traveller;
}

function postDispute(api, trip) {
  return api.post(`/api/swipe/trips/${trip.id}/dispute`).send({ stopId: 'mt-markt' });
}

async function createDisputedTrip(options) {
  const { api, trip } = await createAutoClosedTrip(options);
  return { api, trip: (await postDispute(api, trip).expect(200)).body.trip };
}

function settleTrip(trip, fareCents) {
  return context.database.transaction((transaction) =>
    settleDispute(context, transaction, { tripId: trip.id, fareCents, reason: 'Claim checked' }),
  );
}

function countAutoCloseMails({ email }) {
  return context.mailer.messages.filter(
    ({ to, subject }) => to === email && subject.includes('closed'),
  ).length;
}

describe('auto-close', () => {
  test('leaves a trip running until four hours have passed', async () => {
    const { api, trip } = await startSwipeTrip(server);
    clock.advanceMinutes(MAX_TRIP_MINUTES - 0.01);
    await server.runJobs();
    assert.equal((await fetchSwipeTrip(api, trip)).status, 'in_progress');
  });

  test('charges the maximum fare after four hours', async () => {
    const { api, trip } = await createAutoClosedTrip();
    const { status, payment } = await fetchSwipeTrip(api, trip);
    assert.deepEqual(
      [status, payment.status, payment.totalCents],
      ['auto_closed', 'paid', MAXIMUM_FARE_CENTS],
    );
  });

  test('after downtime, ends the trip at its deadline', async () => {
    const { api, trip } = await startSwipeTrip(server);
    clock.advanceMinutes(3 * 24 * 60);
    await server.runJobs();
    const { endedAt } = await fetchSwipeTrip(api, trip);
    assert.equal(Date.parse(endedAt) - Date.parse(trip.startedAt), MAX_TRIP_MINUTES * 60_000);
  });

  test('charges and mails once when two servers run the jobs', async () => {
    const contexts = [context, (await server.startSecondInstance()).context];
    const { api, user } = await startSwipeTrip(server);
    clock.advanceMinutes(MAX_TRIP_MINUTES);
    await Promise.all(contexts.map(closeOverdueTrips));
    await Promise.all(contexts.map(sendAutoCloseMails));
    await server.runJobs();
    assert.deepEqual(await listPaidAmounts(api), [MAXIMUM_FARE_CENTS]);
    assert.equal(countAutoCloseMails(user), 1);
  });

  test('beats a swipe-out after the deadline, although the job has not run', async () => {
    const { api, trip } = await startSwipeTrip(server);
    clock.advanceMinutes(MAX_TRIP_MINUTES);
    assert.equal((await endSwipeTrip(api, trip)).status, 'auto_closed');
  });

  test('charges once when it races a swipe-out', async () => {
    const { api, trip } = await startSwipeTrip(server);
    clock.advanceMinutes(MAX_TRIP_MINUTES);
    await Promise.all([
      endSwipeTrip(api, trip),
      closeOverdueTrips(context),
      api.get('/api/swipe/status'),
    ]);
    await server.runJobs();
    assert.deepEqual(await listPaidAmounts(api), [MAXIMUM_FARE_CENTS]);
  });

  test('lets the traveller swipe in again, although the job has not run', async () => {
    const { api } = await startSwipeTrip(server);
    clock.advanceMinutes(MAX_TRIP_MINUTES);
    await postSwipeIn(api).expect(201);
  });
});

describe('declined charge', () => {
  test('blocks the next swipe-in', async () => {
    const { api, trip } = await startSwipeTrip(server, DECLINING_CARD);
    await endSwipeTrip(api, trip);
    assert.equal((await postSwipeIn(api).expect(409)).body.error.code, 'swipe_debt_unpaid');
  });

  test('no longer blocks once another card has paid it', async () => {
    const { api, trip } = await createAutoClosedTrip(DECLINING_CARD);
    await saveCard(api);
    await api.post(`/api/swipe/trips/${trip.id}/payment`).expect(200);
    await postSwipeIn(api).expect(201);
  });

  test('is retried more slowly after five declines', async () => {
    const { api, trip } = await startSwipeTrip(server, DECLINING_CARD);
    await endSwipeTrip(api, trip);
    const postPayment = () => api.post(`/api/swipe/trips/${trip.id}/payment`);
    for (let retryIndex = 0; retryIndex < 4; retryIndex += 1) await postPayment().expect(200);
    assert.equal((await postPayment()).body.error.code, 'too_many_declines');
  });

  test('is paid once when two payments race the reconciling job', async () => {
    const { api, trip } = await createAutoClosedTrip(DECLINING_CARD);
    await saveCard(api);
    const postPayment = () => api.post(`/api/swipe/trips/${trip.id}/payment`).expect(200);
    await Promise.all([postPayment(), postPayment(), server.runJobs()]);
    assert.deepEqual(await listPaidAmounts(api), [MAXIMUM_FARE_CENTS]);
  });
});

describe('dispute', () => {
  test('opens when an offline swipe-out arrives after the auto-close', async () => {
    const { api, trip } = await createAutoClosedTrip();
    const { status, claim } = await endSwipeTrip(api, trip, { endedAt: trip.startedAt });
    assert.deepEqual(
      [status, claim.stop.label, claim.endedAt],
      ['disputed', 'Maastricht, Markt', trip.startedAt],
    );
  });

  test('is refused for a completed trip', async () => {
    const { api, trip } = await startSwipeTrip(server);
    await endSwipeTrip(api, trip);
    assert.equal(
      (await postDispute(api, trip).expect(409)).body.error.code,
      'swipe_not_disputable',
    );
  });

  test('refunds the difference when an agent accepts it', async () => {
    const { api, trip } = await createDisputedTrip();
    await settleTrip(trip, trip.claim.fareCents);
    await server.runJobs();
    const { status, fareCents, payment } = await fetchSwipeTrip(api, trip);
    assert.deepEqual([status, fareCents, payment.refundedCents], ['completed', 129, 1871]);
  });

  test('is refunded once when two agents settle at once', async () => {
    const { api, trip } = await createDisputedTrip();
    const results = await Promise.allSettled([settleTrip(trip, 1500), settleTrip(trip, 1500)]);
    await server.runJobs();
    assert.deepEqual(results.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
    assert.equal((await fetchSwipeTrip(api, trip)).payment.refundedCents, 500);
  });

  test('cannot be settled above the charged fare', async () => {
    const { trip } = await createDisputedTrip();
    await assert.rejects(settleTrip(trip, MAXIMUM_FARE_CENTS + 1), { code: 'invalid_request' });
  });

  test('lowers the debt of an unpaid trip', async () => {
    const { api, trip } = await createDisputedTrip(DECLINING_CARD);
    await settleTrip(trip, 300);
    await saveCard(api);
    await api.post(`/api/swipe/trips/${trip.id}/payment`).expect(200);
    assert.deepEqual(await listPaidAmounts(api), [300]);
  });
});

describe('retention', () => {
  async function findRecordAfterOneYear(trip) {
    clock.advanceMinutes(366 * 24 * 60);
    await eraseExpiredSwipeStops(context);
    return getSwipeTripRecord(context, trip.id);
  }

  test('erases the stops of a paid trip and of its order', async () => {
    const { api, trip: runningTrip } = await startSwipeTrip(server);
    const { trip, order } = await findRecordAfterOneYear(await endSwipeTrip(api, runningTrip));
    assert.deepEqual(
      [trip.startStop, trip.endStop, order.journey.from, order.journey.to],
      [null, null, null, null],
    );
  });

  test('keeps the stops of a trip that is still disputed', async () => {
    const { trip } = await findRecordAfterOneYear((await createDisputedTrip()).trip);
    assert.equal(trip.startStop.label, 'Maastricht, Station');
  });
});
