import assert from 'node:assert/strict';
import { createPublicKey, verify } from 'node:crypto';
import { describe, test } from 'node:test';
import { checkQrPayload } from '@perron/server/services/tickets/inspection';
import { createPaidOrder, secondServer, server, signIn } from '../fixture.js';

/** Verifies as an inspector's device does, with nothing but the served keys. */
async function verifyWithServedKey(keyId, text, signature) {
  const { keys } = (await secondServer.api.get('/api/inspection/keys')).body;
  const publicKey = createPublicKey({ key: keys.find((key) => key.kid === keyId), format: 'jwk' });
  return verify(null, Buffer.from(text), publicKey, Buffer.from(signature, 'base64url'));
}

async function getVerdict(qrPayload) {
  return (await checkQrPayload(server.context, qrPayload)).verdict;
}

describe('tickets', () => {
  test('a QR payload verifies against the served public key', async () => {
    const { tickets } = await createPaidOrder((await signIn()).api);
    const fields = tickets[0].qrPayload.split('|');
    const signature = fields.pop();

    assert.equal(await verifyWithServedKey(fields[1], fields.join('|'), signature), true);
  });

  test('the served keys have no private part', async () => {
    const { keys } = (await server.api.get('/api/inspection/keys')).body;
    assert.deepEqual(Object.keys(keys[0]).sort(), ['crv', 'kid', 'kty', 'x']);
  });

  test('the signed revocation list holds a refunded ticket and no valid one', async () => {
    const { api } = await signIn();
    const keptOrder = await createPaidOrder(api);
    const refundedOrder = await createPaidOrder(api);
    await api.post(`/api/orders/${refundedOrder.id}/refund`).expect(200);

    const { keyId, list, signature } = (await server.api.get('/api/inspection/revocations')).body;

    const { ticketIds } = JSON.parse(list);
    assert.equal(await verifyWithServedKey(keyId, list, signature), true);
    assert.ok(ticketIds.includes(refundedOrder.tickets[0].id));
    assert.ok(!ticketIds.includes(keptOrder.tickets[0].id));
  });

  for (const [instantName, expectedStatus, expectedVerdict] of [
    ['paidAt', 'upcoming', 'not_yet_valid'],
    ['validFrom', 'active', 'valid'],
    ['validUntil', 'expired', 'expired'],
  ]) {
    test(`a ticket is ${expectedStatus} at ${instantName}`, async () => {
      const { api } = await signIn();
      const order = await createPaidOrder(api);
      server.clock.set(order[instantName]);

      const [ticket] = (await api.get('/api/tickets')).body.tickets;

      assert.equal(ticket.status, expectedStatus);
      assert.equal(await getVerdict(ticket.qrPayload), expectedVerdict);
    });
  }

  test('a payload copied before the refund checks as refunded', async () => {
    const { api } = await signIn();
    const order = await createPaidOrder(api);
    await api.post(`/api/orders/${order.id}/refund`).expect(200);

    assert.equal(await getVerdict(order.tickets[0].qrPayload), 'refunded');
  });

  test('a payload with another fare class checks as forged', async () => {
    const { tickets } = await createPaidOrder((await signIn()).api);
    assert.equal(await getVerdict(tickets[0].qrPayload.replace('adult', 'senior65')), 'forged');
  });

  test('another user gets 404 for an order and sees none of its tickets', async () => {
    const order = await createPaidOrder((await signIn()).api);
    const { api } = await signIn();

    await api.get(`/api/orders/${order.id}`).expect(404);
    await api.post(`/api/orders/${order.id}/cancel`).expect(404);
    await api.post(`/api/orders/${order.id}/refund`).expect(404);
    assert.deepEqual((await api.get('/api/tickets')).body.tickets, []);
  });
});
