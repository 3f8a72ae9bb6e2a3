import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { TEST_CARDS } from '@perron/dev/testCards';
import { DEFAULT_SUPPORT_HOURS } from '@perron/rules/supportHours';
import { AMSTERDAM, MAASTRICHT, UTRECHT, VALKENBURG } from '../../memoryServer/fixedData.js';
import { START_TIME, startMemoryServer } from '../../memoryServer/startMemoryServer.js';
import { buyTickets, completePayment, postOrder, saveCard } from '../../support/purchases.js';
import {
  createApiClient,
  createUniqueEmail,
  startTestServer,
} from '../../support/startTestServer.js';
import { assertFields } from './fields.js';

const CHILD = { name: 'Noor', birthDate: '2019-05-01' };
const QUERY = {
  from: AMSTERDAM,
  to: UTRECHT,
  time: '2027-01-07T09:00:00Z',
  timeMode: 'depart',
  preference: 'fastest',
  wheelchair: false,
};

const servers = {
  'the in-memory server': await startMemoryServer(),
  'the real server': await startTestServer({ startTime: START_TIME }),
};

for (const [name, server] of Object.entries(servers)) {
  const publicApi = createApiClient(server.url);
  const [journey] = (await publicApi.post('/api/journeys/search').send(QUERY)).body.journeys;

  async function signIn() {
    const email = createUniqueEmail();
    await publicApi.post('/api/auth/codes').send({ email }).expect(204);
    const code = server.getMailedCode(email);
    const { body } = await publicApi.post('/api/auth/tokens').send({ email, code }).expect(200);
    const api = createApiClient(server.url, body.token);
    await api.patch('/api/me').send({ displayName: 'Sam' }).expect(200);
    return api;
  }

  async function swipeIn() {
    const api = await signIn();
    await saveCard(api);
    const { body } = await api.post('/api/swipe/trips').send(MAASTRICHT).expect(201);
    return { api, trip: body.trip };
  }

  describe(name, () => {
    after(() => server.close());

    test('signs a user in', async () => {
      const api = await signIn();
      assertFields((await api.get('/api/me')).body.user, 'User');
    });

    test('refuses a revoked token', async () => {
      const api = await signIn();
      await api.delete('/api/auth/tokens/current').expect(204);
      await api.get('/api/tickets').expect(401, { error: { code: 'unauthorized', details: null } });
    });

    test('finds a station by name', async () => {
      const { body } = await publicApi.get('/api/places').query({ q: UTRECHT.label });
      assert.equal(body.places[0].stopId, UTRECHT.stopId);
    });

    test('reopens a journey by its id', async () => {
      const { body } = await publicApi.get(`/api/journeys/${journey.id}`);
      assertFields(body.journey, 'Journey');
      assertFields(body.journey.legs[0], 'Leg');
    });

    test('lists shared stations', async () => {
      const { body } = await publicApi
        .get('/api/shared-stations')
        .query({ lat: AMSTERDAM.lat, lon: AMSTERDAM.lon });
      assertFields(body.stations[0], 'SharedStation');
    });

    test('lists an edited companion with the class of the new birth date', async () => {
      const api = await signIn();
      const { companion } = (await api.post('/api/companions').send(CHILD).expect(201)).body;
      const changes = { name: 'Ria', birthDate: '1955-01-01' };
      await api.put(`/api/companions/${companion.id}`).send(changes).expect(200);
      await api
        .get('/api/companions')
        .expect({ companions: [{ ...companion, ...changes, fareClass: 'senior65' }] });
    });

    test('deletes a companion', async () => {
      const api = await signIn();
      const { companion } = (await api.post('/api/companions').send(CHILD)).body;
      await api.delete(`/api/companions/${companion.id}`).expect(204);
      await api.get('/api/companions').expect({ companions: [] });
    });

    test('offers payment methods', async () => {
      assertFields((await publicApi.get('/api/payment-options')).body.options[0], 'PaymentOption');
    });

    test('keeps an order pending until it is paid', async () => {
      const { body } = await postOrder(await signIn(), journey).expect(201);
      assertFields(body.order, 'Order');
      assert.equal(body.order.status, 'pending');
    });

    test('issues a ticket for each traveller', async () => {
      const api = await signIn();
      const { companion } = (await api.post('/api/companions').send(CHILD)).body;
      const { classMultipliers } = (await publicApi.get('/api/fares')).body;
      const expectedTotalCents = Math.round(journey.priceCents * (1 + classMultipliers.child4to11));
      await buyTickets(api, journey, { companionIds: [companion.id], expectedTotalCents });

      const { tickets } = (await api.get('/api/tickets')).body;
      assertFields(tickets[0], 'Ticket');
      assert.deepEqual(
        tickets.map((ticket) => ticket.travellerName),
        ['Sam', 'Noor'],
      );
    });

    test('answers a saved card with a result and no redirect', async () => {
      const api = await signIn();
      const { body } = await postOrder(api, journey, { savedMethodId: (await saveCard(api)).id });
      assert.deepEqual([body.order.status, body.redirectUrl], ['paid', null]);
    });

    test('fails a declined order without tickets', async () => {
      const api = await signIn();
      const { body } = await postOrder(api, journey);
      await completePayment(body.redirectUrl, { cardNumber: TEST_CARDS.declined.number });
      const { order } = (await api.get(`/api/orders/${body.order.id}`)).body;
      assert.deepEqual(
        [order.status, order.failureReason, order.tickets],
        ['failed', 'payment_declined', []],
      );
    });

    test('cancels a pending order', async () => {
      const api = await signIn();
      const { order } = (await postOrder(api, journey)).body;
      await api.post(`/api/orders/${order.id}/cancel`).expect(200);
      assert.equal((await api.get('/api/orders')).body.orders[0].status, 'cancelled');
    });

    test('names the first order when its key is reused for another body', async () => {
      const api = await signIn();
      const { order } = (await postOrder(api, journey, { idempotencyKey: 'key' })).body;
      await postOrder(api, journey, { idempotencyKey: 'key', paymentMethod: 'ideal' }).expect(409, {
        error: { code: 'idempotency_conflict', details: { orderId: order.id } },
      });
    });

    test('refuses an unexpected total', async () => {
      const { body } = await postOrder(await signIn(), journey, { expectedTotalCents: 1 });
      assert.equal(body.error.code, 'price_changed');
    });

    test('completes a swipe trip', async () => {
      const { api, trip } = await swipeIn();
      server.clock.advanceMinutes(15);
      const { body } = await api
        .post(`/api/swipe/trips/${trip.id}/end`)
        .send({ position: VALKENBURG });
      assertFields(body.trip, 'SwipeTrip');
      assert.equal(body.trip.status, 'completed');
    });

    test('refuses a second swipe-in', async () => {
      const { api } = await swipeIn();
      await api.post('/api/swipe/trips').send(MAASTRICHT).expect(409);
    });

    test('gives the support hours', async () => {
      const { body } = await publicApi.get('/api/support/hours');
      assert.deepEqual(
        [body.hours.weekdayOpen, body.open],
        [DEFAULT_SUPPORT_HOURS.weekdayOpen, true],
      );
    });
  });
}
