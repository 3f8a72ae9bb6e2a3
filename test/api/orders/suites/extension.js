import assert from 'node:assert/strict';
import { afterEach, describe, test } from 'node:test';
import { addMinutes } from 'date-fns/addMinutes';
import { verifyQrPayload } from '@perron/server/services/tickets/qrPayloads';
import { postOrder } from '../../../support/purchases.js';
import {
  createPaidOrder,
  fetchOrder,
  journey,
  runJobsAfter,
  secondServer,
  server,
  signIn,
} from '../fixture.js';

async function commandVehicle(command) {
  await server.api
    .post('/dev/vehicle')
    .send({ journeyId: journey.id, ...command })
    .expect(200);
  await secondServer.context.planning.refreshLiveState();
}

describe('live journeys', () => {
  afterEach(() => commandVehicle({ action: 'reset' }));

  test('a later arrival extends the tickets and signs them again', async () => {
    const { api } = await signIn();
    const order = await createPaidOrder(api);
    await commandVehicle({ action: 'delay', minutes: 25 });

    const [ticket] = (await api.get('/api/tickets')).body.tickets;

    const expectedValidUntil = addMinutes(order.validUntil, 25);
    assert.deepEqual(new Date(ticket.validUntil), expectedValidUntil);
    assert.deepEqual(
      verifyQrPayload(server.context, ticket.qrPayload).validUntil,
      expectedValidUntil,
    );
  });

  test('the job extends the tickets of a phone that is offline', async () => {
    const { api } = await signIn();
    const order = await createPaidOrder(api);
    await commandVehicle({ action: 'delay', minutes: 25 });
    server.clock.set(order.validFrom);

    await runJobsAfter(0);

    const [ticket] = (await fetchOrder(api, order)).tickets;
    assert.deepEqual(new Date(ticket.validUntil), addMinutes(order.validUntil, 25));
  });

  test('a delay that is made up does not shorten the tickets', async () => {
    const { api } = await signIn();
    await createPaidOrder(api);
    await commandVehicle({ action: 'delay', minutes: 25 });
    const { body: extendedBody } = await api.get('/api/tickets');

    await commandVehicle({ action: 'reset' });

    assert.deepEqual((await api.get('/api/tickets')).body, extendedBody);
  });

  test('a cancelled trip is not sold', async () => {
    await commandVehicle({ action: 'cancel' });
    const { body } = await postOrder((await signIn()).api, journey);
    assert.equal(body.error.code, 'journey_disrupted');
  });
});
