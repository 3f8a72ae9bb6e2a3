import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { eq, sql } from 'drizzle-orm';
import { TEST_CARDS } from '@perron/dev/testCards';
import { MAX_COMPANIONS } from '@perron/rules/accounts';
import { orders } from '@perron/server/models/orders';
import { paymentMethods } from '@perron/server/models/paymentMethods';
import { swipeTrips } from '@perron/server/models/swipeTrips';
import { MAASTRICHT, VALKENBURG } from '../../memoryServer/fixedData.js';
import { findJourney } from '../../support/findJourney.js';
import { buyTickets, postOrder, saveCard } from '../../support/purchases.js';
import { startTestServer } from '../../support/startTestServer.js';

const NOOR = { name: 'Noor', birthDate: '2019-05-01' };

const server = await startTestServer();
const { database } = server.context;
after(() => server.close());

async function swipeIn(api) {
  return (await api.post('/api/swipe/trips').send(MAASTRICHT).expect(201)).body.trip;
}

async function completeSwipeTrip(api) {
  const trip = await swipeIn(api);
  server.clock.advanceMinutes(15);
  await api.post(`/api/swipe/trips/${trip.id}/end`).send({ position: VALKENBURG }).expect(200);
  return trip;
}

async function createFullAccount(displayName, companionName) {
  const { api, user } = await server.signIn({ displayName });
  const { companion } = (await api.post('/api/companions').send({ ...NOOR, name: companionName }))
    .body;
  const card = await saveCard(api);
  const order = await buyTickets(api, await findJourney(server, 60));
  return { api, user, companion, card, order, trip: await completeSwipeTrip(api) };
}

async function findTablesContaining(text) {
  const { rows: tables } = await database.execute(sql`
    select tablename from pg_tables where schemaname = 'public' and tablename not like '%snapshot%'`);
  const tableNames = [];
  for (const { tablename } of tables) {
    const { rowCount } = await database.execute(
      sql`select from ${sql.identifier(tablename)} as entry where strpos(entry::text, ${text}) > 0`,
    );
    if (rowCount > 0) tableNames.push(tablename);
  }
  return tableNames;
}

describe('profile and companions', () => {
  test('a profile change keeps the fields that it does not name', async () => {
    const { api } = await server.signIn({ displayName: 'Sam' });
    const { user } = (await api.patch('/api/me').send({ language: 'nl' })).body;
    assert.deepEqual([user.displayName, user.language], ['Sam', 'nl']);
  });

  test('a profile change cannot set the email address', async () => {
    const { api, user } = await server.signIn();
    const { body } = await api.patch('/api/me').send({ language: 'nl', email: 'x@example.org' });
    assert.equal(body.user.email, user.email);
  });

  test('a name with markup and quotes is stored as typed', async () => {
    const { api } = await server.signIn();
    const name = `<b>D'Arcy</b>"; --`;
    await api.post('/api/companions').send({ ...NOOR, name });
    assert.equal((await api.get('/api/companions')).body.companions[0].name, name);
  });

  test('parallel requests cannot exceed the companion limit', async () => {
    const { api } = await server.signIn();
    await Promise.all(
      Array.from({ length: MAX_COMPANIONS + 5 }, () => api.post('/api/companions').send(NOOR)),
    );
    assert.equal((await api.get('/api/companions')).body.companions.length, MAX_COMPANIONS);
  });

  test('a malformed companion id is not found', async () => {
    const { api } = await server.signIn();
    await api.delete('/api/companions/1').expect(404);
  });
});

test("another user's order, companion, card and trip are not found", async () => {
  const { companion, card, order, trip } = await createFullAccount('Sam', 'Noor');
  const { api } = await server.signIn();
  await api.get(`/api/orders/${order.id}`).expect(404);
  await api.post(`/api/orders/${order.id}/refund`).expect(404);
  await api.put(`/api/companions/${companion.id}`).send(NOOR).expect(404);
  await api.delete(`/api/companions/${companion.id}`).expect(404);
  await api.delete(`/api/payment-methods/${card.id}`).expect(404);
  await api.get(`/api/swipe/trips/${trip.id}`).expect(404);
  await api.get('/api/tickets').expect({ tickets: [] });
});

describe('account deletion', () => {
  const UNSETTLED_CASES = {
    'a pending order': async (api) => postOrder(api, await findJourney(server, 60)).expect(201),
    'an unused ticket': async (api) => buyTickets(api, await findJourney(server, 60)),
    'a running swipe trip': async (api) => {
      await saveCard(api);
      await swipeIn(api);
    },
    'an unpaid swipe trip': async (api) => {
      await saveCard(api, { cardNumber: TEST_CARDS.insufficientFunds.number });
      await completeSwipeTrip(api);
    },
  };
  for (const [description, setUpCase] of Object.entries(UNSETTLED_CASES)) {
    test(`is refused with ${description}`, async () => {
      const { api } = await server.signIn();
      await setUpCase(api);
      assert.equal(
        (await api.delete('/api/me').expect(409)).body.error.code,
        'account_not_settled',
      );
    });
  }

  test('of a settled account', async (t) => {
    const { api, user, card, order, trip } = await createFullAccount('Quirijn', 'Xanthe');
    await server.changeClock({ advanceMinutes: 5 * 60 });
    await api.delete('/api/me').expect(204);
    await server.runJobs();

    await t.test('revokes its tokens', async () => {
      await api.get('/api/me').expect(401);
    });

    await t.test('leaves its id, address and names in no table', async () => {
      for (const text of [user.id, user.email, 'Quirijn', 'Xanthe']) {
        assert.deepEqual(await findTablesContaining(text), []);
      }
    });

    await t.test('erases where it travelled', async () => {
      const tripRows = await database.select().from(swipeTrips).where(eq(swipeTrips.id, trip.id));
      const orderRows = await database.select().from(orders).where(eq(orders.id, order.id));
      assert.doesNotMatch(JSON.stringify([tripRows, orderRows]), /"lat"|"line"/);
    });

    await t.test('deletes its saved card', async () => {
      assert.equal(await database.$count(paymentMethods, eq(paymentMethods.id, card.id)), 0);
    });

    await t.test('keeps the amounts for the bookkeeping', async () => {
      const [row] = await database.select().from(orders).where(eq(orders.id, order.id));
      assert.deepEqual([row.status, row.totalCents], ['paid', order.totalCents]);
    });
  });
});
