import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { signInAsAgent } from '../../support/backOffice.js';
import { startTestServer } from '../../support/startTestServer.js';
import { createRefundableOrder, postChatMessage } from '../../support/supportCases.js';

const TUESDAY_MORNING = '2027-03-09T09:00:00+01:00';
const CLOSING_TIME = '2027-03-09T23:00:00+01:00';

const server = await startTestServer({ startTime: TUESDAY_MORNING });
const admin = await signInAsAgent(server);
beforeEach(() => server.clock.set(TUESDAY_MORNING));
after(() => server.close());

async function startConversation() {
  const traveller = await server.signIn();
  await postChatMessage(traveller.api).expect(201);
  return { ...traveller, threadPath: `/admin/chats/${traveller.user.id}` };
}

function sendReply(threadPath, text, clientId = randomUUID()) {
  return admin.submitForm(threadPath, { clientId, text });
}

async function fetchMessages(api) {
  return (await api.get('/api/support/messages').expect(200)).body.messages;
}

async function fetchTexts(api) {
  return (await fetchMessages(api)).map((message) => message.text);
}

async function isSupportOpenAt(now) {
  server.clock.set(now);
  return (await server.api.get('/api/support/hours').expect(200)).body.open;
}

test('a date that an agent adds has the weekend hours until it is removed', async () => {
  await admin.submitForm('/admin/hours', { date: '2027-03-09' });
  assert.equal(await isSupportOpenAt('2027-03-09T06:30+01:00'), false);

  await admin.submitForm('/admin/hours/removal', { date: '2027-03-09' });
  assert.equal(await isSupportOpenAt('2027-03-09T06:30+01:00'), true);
});

test('a message is refused outside the hours', async () => {
  const { api } = await server.signIn();
  server.clock.set(CLOSING_TIME);

  const { body } = await postChatMessage(api).expect(409);

  assert.deepEqual(body.error, {
    code: 'support_closed',
    details: { opensAt: '2027-03-10T05:00:00.000Z' },
  });
});

test('a message that is sent twice at once is stored once', async () => {
  const { api } = await server.signIn();
  const clientId = randomUUID();

  await Promise.all([1, 2].map(() => postChatMessage(api, { clientId }).expect(201)));

  assert.deepEqual(await fetchTexts(api), ['Hello']);
});

test('a blank or overlong message is refused', async () => {
  const { api } = await server.signIn();

  await postChatMessage(api, { text: ' \n ' }).expect(400);
  await postChatMessage(api, { text: 'a'.repeat(2001) }).expect(400);
});

test("another traveller's order cannot be attached", async () => {
  const { order } = await createRefundableOrder(server);
  const { api } = await server.signIn();

  await postChatMessage(api, { orderId: order.id }).expect(404);
});

test('a traveller sees only their own conversation', async () => {
  await startConversation();
  const { api } = await server.signIn();

  assert.deepEqual(await fetchTexts(api), []);
});

test('a reply form that is submitted twice sends one message', async () => {
  const { api, threadPath } = await startConversation();
  const clientId = randomUUID();

  await sendReply(threadPath, 'Good morning', clientId);
  await sendReply(threadPath, 'Good morning', clientId);

  assert.deepEqual(await fetchTexts(api), ['Hello', 'Good morning']);
});

test('a read receipt leaves later replies unread', async () => {
  const { api, threadPath } = await startConversation();
  await sendReply(threadPath, 'First');
  const lastMessageId = (await fetchMessages(api)).at(-1).id;
  await sendReply(threadPath, 'Second');

  await api.post('/api/support/read-receipts').send({ lastMessageId }).expect(204);

  await api.get('/api/support/unread').expect(200, { unreadCount: 1 });
});

test('an answered conversation waits again after a new message', async () => {
  const { api, threadPath } = await startConversation();
  await admin.submitForm(`${threadPath}/resolution`);
  assert.doesNotMatch(await admin.getPage(threadPath), /Mark as answered/);

  await postChatMessage(api).expect(201);

  assert.match(await admin.getPage(threadPath), /Mark as answered/);
});

test('deleting the account deletes the conversation', async () => {
  const { api, threadPath } = await startConversation();

  await api.delete('/api/me').expect(204);

  await admin.http.get(threadPath).expect(404);
});
