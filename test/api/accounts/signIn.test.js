import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { authTokens } from '@perron/server/models/authTokens';
import { rateLimits } from '@perron/server/models/rateLimits';
import { signInCodes } from '@perron/server/models/signInCodes';
import {
  createApiClient,
  createUniqueEmail,
  startTestServer,
} from '../../support/startTestServer.js';

const DAY_MINUTES = 24 * 60;

const server = await startTestServer();
const { database, mailer, settings } = server.context;
const secondInstance = await server.startSecondInstance({
  settings: { ...settings, trustedProxyCount: 1 },
});
after(() => server.close());

function requestCode(email, fields) {
  return server.api.post('/api/auth/codes').send({ email, ...fields });
}

function submitCode(email, code, instance = server) {
  return instance.api.post('/api/auth/tokens').send({ email, code });
}

async function receiveCode(email = createUniqueEmail()) {
  await requestCode(email).expect(204);
  const [code] = mailer.messages[0].text.match(/\d{6}/);
  return { email, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

function submitInParallel(email, code, requestCount) {
  return Promise.all(
    Array.from({ length: requestCount }, (_, index) =>
      submitCode(email, code, index % 2 ? server : secondInstance),
    ),
  );
}

function requestCodeFrom(email, clientAddress) {
  return secondInstance.api
    .post('/api/auth/codes')
    .set('X-Forwarded-For', clientAddress)
    .send({ email });
}

async function requestCodesFrom(email, clientAddresses) {
  for (const clientAddress of clientAddresses) {
    await requestCodeFrom(email, clientAddress).expect(204);
    server.clock.advanceMinutes(1);
  }
}

async function exhaustAttemptLimit() {
  const email = createUniqueEmail();
  for (let codeIndex = 0; codeIndex < 3; codeIndex += 1) {
    await submitInParallel(email, (await receiveCode(email)).wrongCode, 5);
    server.clock.advanceMinutes(1);
  }
  return email;
}

test('a mailed code gives a token for that address', async () => {
  const { email, code } = await receiveCode();
  const { body } = await submitCode(email, code).expect(200);
  const profile = await createApiClient(server.url, body.token).get('/api/me');
  assert.equal(profile.body.user.email, email);
});

test('case and surrounding spaces do not make a second account', async () => {
  const first = await receiveCode(' Sam@Example.org ');
  const firstResponse = await submitCode(first.email, first.code);
  const second = await receiveCode('sam@example.org');
  const secondResponse = await submitCode(second.email, second.code);
  assert.equal(secondResponse.body.user.id, firstResponse.body.user.id);
});

test('a code works once, also when two servers receive it in parallel', async () => {
  const { email, code } = await receiveCode();
  const responses = await submitInParallel(email, code, 4);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 400, 400, 400]);
});

test('a code still works just before ten minutes', async () => {
  const { email, code } = await receiveCode();
  server.clock.advanceMinutes(9.9);
  await submitCode(email, code).expect(200);
});

test('a code expires after ten minutes', async () => {
  const { email, code } = await receiveCode();
  server.clock.advanceMinutes(10);
  assert.equal((await submitCode(email, code)).body.error.code, 'code_expired');
});

test('the right code is accepted as the fifth attempt', async () => {
  const { email, code, wrongCode } = await receiveCode();
  await submitInParallel(email, wrongCode, 4);
  await submitCode(email, code).expect(200);
});

test('the right code is refused as the sixth attempt', async () => {
  const { email, code, wrongCode } = await receiveCode();
  await submitInParallel(email, wrongCode, 5);
  assert.equal((await submitCode(email, code)).body.error.code, 'code_expired');
});

test('of 30 parallel guesses on two servers, five are compared', async () => {
  const { email, wrongCode } = await receiveCode();
  const responses = await submitInParallel(email, wrongCode, 30);
  assert.equal(responses.filter(({ body }) => body.error.code === 'code_incorrect').length, 5);
});

test('after 15 wrong guesses at any codes of an address, a right code gives no token', async () => {
  const email = await exhaustAttemptLimit();
  const { body } = await submitCode(email, (await receiveCode(email)).code);
  assert.equal(body.error.code, 'code_expired');
});

test("after a stranger's 15 wrong guesses, the owner's second code signs in", async () => {
  const email = await exhaustAttemptLimit();
  await submitCode(email, (await receiveCode(email)).code);
  await submitCode(email, (await receiveCode(email)).code).expect(200);
});

test('parallel requests for a code send one mail', async () => {
  const email = createUniqueEmail();
  await Promise.all(Array.from({ length: 10 }, () => requestCode(email)));
  assert.equal(mailer.messages.filter(({ to }) => to === email).length, 1);
});

test('a request within the cooldown says when to retry', async () => {
  const { email } = await receiveCode();
  await requestCode(email).expect(429).expect('Retry-After', '30');
});

test('a client gets at most six codes an hour for one address', async () => {
  const email = createUniqueEmail();
  await requestCodesFrom(email, Array(6).fill('192.0.2.1'));
  await requestCodeFrom(email, '192.0.2.1').expect(429);
});

test("a stranger's requests do not keep the owner from getting a code", async () => {
  const email = createUniqueEmail();
  await requestCodesFrom(email, Array(6).fill('192.0.2.2'));
  await requestCodeFrom(email, '192.0.2.2');
  await requestCodeFrom(email, '192.0.2.3').expect(204);
});

test('the addresses of one IPv6 network count as one client', async () => {
  const email = createUniqueEmail();
  await requestCodesFrom(email, Array(6).fill('2001:db8::1'));
  await requestCodeFrom(email, '2001:db8::ffff:2').expect(429);
});

test('an address gets at most 20 codes an hour from all clients', async () => {
  const email = createUniqueEmail();
  await requestCodesFrom(
    email,
    Array.from({ length: 20 }, (_, index) => `198.51.100.${index}`),
  );
  await requestCodeFrom(email, '192.0.2.4').expect(429);
});

test('an address with an account and one without get the same responses', async () => {
  async function collectResponses(email) {
    const beforeRequest = await submitCode(email, '123456');
    const { wrongCode } = await receiveCode(email);
    const responses = [beforeRequest, await requestCode(email), await submitCode(email, wrongCode)];
    return responses.map(({ status, body }) => ({ status, body }));
  }
  const { user } = await server.signIn();
  assert.deepEqual(await collectResponses(user.email), await collectResponses(createUniqueEmail()));
});

test('a mail that could not be sent can be requested again at once', async (t) => {
  const email = createUniqueEmail();
  t.mock.method(server.context.logger, 'error', () => {});
  t.mock.method(mailer, 'send', () => Promise.reject(new Error('SMTP timeout')), { times: 1 });
  await requestCode(email).expect(503);
  await requestCode(email).expect(204);
});

test('a mail in Arabic is laid out right to left', async () => {
  await requestCode(createUniqueEmail(), { language: 'ar' });
  assert.match(mailer.messages[0].html, /<html lang="ar" dir="rtl">/);
});

test('the database does not hold the code', async () => {
  const { code } = await receiveCode();
  assert.ok(!JSON.stringify(await database.select().from(signInCodes)).includes(code));
});

test('the database does not hold the token', async () => {
  const { token } = await server.signIn();
  assert.ok(!JSON.stringify(await database.select().from(authTokens)).includes(token));
});

test('signing out revokes the token on every server', async () => {
  const { api, token } = await server.signIn();
  await api.delete('/api/auth/tokens/current').expect(204);
  await createApiClient(secondInstance.url, token).get('/api/me').expect(401);
});

test('a token expires after 90 days', async () => {
  const { api } = await server.signIn();
  server.clock.advanceMinutes(90 * DAY_MINUTES);
  await api.get('/api/me').expect(401);
});

test('the jobs keep a token that is still valid', async () => {
  const { api } = await server.signIn();
  await server.runJobs();
  await api.get('/api/me').expect(200);
});

test('the jobs delete expired codes, tokens and counters', async () => {
  await server.signIn();
  await receiveCode();
  await server.changeClock({ advanceMinutes: 90 * DAY_MINUTES });
  const tables = [signInCodes, authTokens, rateLimits];
  assert.deepEqual(await Promise.all(tables.map((table) => database.$count(table))), [0, 0, 0]);
});
