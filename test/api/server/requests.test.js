import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'drizzle-orm';
import { signWebhook } from '@perron/dev/stand-ins/payments/provider';
import { createLogger } from '@perron/server/config/logger';
import { sendMail } from '@perron/server/services/mail/sendMail';
import { createUniqueEmail, startTestServer } from '../../support/startTestServer.js';
import { waitForBlockedQuery } from '../../support/testDatabase.js';

const server = await startTestServer();
const { database, settings } = server.context;
after(() => server.close());

function postRawJson(text) {
  return server.api.post('/api/auth/codes').type('json').send(text);
}

function createMemoryLogger() {
  const lines = [];
  return { lines, logger: createLogger('info', { write: (line) => lines.push(line) }) };
}

function startInstanceWithSettings(overrides) {
  return server.startSecondInstance({ settings: { ...settings, ...overrides } });
}

async function terminateBlockedConnection() {
  const pid = await waitForBlockedQuery(database);
  await database.execute(sql`select pg_terminate_backend(${pid})`);
}

test('the health check passes once the timetable is loaded', async () => {
  await server.api.get('/api/health').expect(200, { status: 'ok' });
});

test('an unknown path gets the standard error shape', async () => {
  await server.api.get('/api/unknown').expect(404, { error: { code: 'not_found', details: null } });
});

const INVALID_BODIES = {
  'truncated JSON': '{"email":',
  'no content': '',
  'a NUL character': '{"email":"a@example.org","note":"\\u0000"}',
  'an unpaired surrogate': '{"email":"a@example.org","note":"\\ud800"}',
  '20,000 levels of nesting': `{"email":"a@example.org","note":${'['.repeat(20_000)}${']'.repeat(20_000)}}`,
};
for (const [description, text] of Object.entries(INVALID_BODIES)) {
  test(`a body with ${description} is an invalid request`, async () => {
    const { body } = await postRawJson(text).expect(400);
    assert.equal(body.error.code, 'invalid_request');
  });
}

test('a body over 64 KB is refused', async () => {
  await postRawJson(JSON.stringify({ note: 'x'.repeat(70_000) })).expect(413);
});

test('a validation error names its field', async () => {
  const { body } = await postRawJson('{"email":"nobody"}');
  assert.equal(body.error.details.issues[0].path, 'email');
});

test('a NUL character in the query string is an invalid request', async () => {
  await server.api.get('/api/health?q=%00').expect(400);
});

test('a malformed percent escape in a path is an invalid request', async () => {
  await server.api.delete('/api/companions/%E0%A4%A').expect(400);
});

test('the log has the route pattern and no part of the URL', async () => {
  const { lines, logger } = createMemoryLogger();
  const { api } = await server.startSecondInstance({ logger });
  await api.delete('/api/companions/secret-id?lat=52.379');
  assert.equal(JSON.parse(lines.at(-1)).route, '/api/companions/:id');
  assert.doesNotMatch(lines.join(''), /secret-id|52\.379/);
});

test('a failed query is logged without its parameters', async () => {
  const { lines, logger } = createMemoryLogger();
  await database
    .execute(sql`select ${'sam@example.org'} from missing_table`)
    .catch((error) => logger.error({ err: error }, 'Query failed'));
  assert.match(lines[0], /missing_table/);
  assert.doesNotMatch(lines[0], /sam@example\.org/);
});

test('behind a proxy, the rate limit follows the address that the proxy appended', async () => {
  const { api } = await startInstanceWithSettings({ trustedProxyCount: 1, requestsPerMinute: 1 });
  await api.get('/api/health').set('X-Forwarded-For', '192.0.2.1').expect(200);
  await api.get('/api/health').set('X-Forwarded-For', '192.0.2.2').expect(200);
  await api.get('/api/health').set('X-Forwarded-For', '192.0.2.3, 192.0.2.1').expect(429);
});

test('without a proxy, X-Forwarded-For is ignored', async () => {
  const { api } = await startInstanceWithSettings({ requestsPerMinute: 1 });
  await api.get('/api/health').set('X-Forwarded-For', '192.0.2.1').expect(200);
  await api.get('/api/health').set('X-Forwarded-For', '192.0.2.2').expect(429);
});

test('searches from a shared address do not use up the limit for its orders', async () => {
  const { api } = await startInstanceWithSettings({ requestsPerMinute: 1 });
  await api.get('/api/places?q=utrecht').expect(200);
  await api.get('/api/orders').expect(401);
});

test('authentic webhooks do not count towards the rate limit', async () => {
  const { api } = await startInstanceWithSettings({ requestsPerMinute: 1 });
  const postWebhook = () => api.post('/api/payments/webhook').set(signWebhook('{}')).send({});
  await postWebhook().expect(204);
  await postWebhook().expect(204);
});

test('completed sign-ins do not count towards the limit of their client', async () => {
  const { api } = await startInstanceWithSettings({ signInRequestsPerHour: 2 });
  for (const email of [createUniqueEmail(), createUniqueEmail()]) {
    await api.post('/api/auth/codes').send({ email }).expect(204);
    await api
      .post('/api/auth/tokens')
      .send({ email, code: server.getMailedCode(email) })
      .expect(200);
  }
});

test('one client cannot request codes for many addresses', async () => {
  const { api } = await startInstanceWithSettings({ signInRequestsPerHour: 1 });
  await api.post('/api/auth/codes').send({ email: createUniqueEmail() }).expect(204);
  await api.post('/api/auth/codes').send({ email: createUniqueEmail() }).expect(429);
});

test('a request whose database connection is cut gets 503, and the next one succeeds', async (t) => {
  t.mock.method(server.context.logger, 'error', () => {});
  const { api } = await server.signIn();
  const postCompanion = () =>
    api.post('/api/companions').send({ name: 'Noor', birthDate: '2019-05-01' });

  await database.transaction(async (transaction) => {
    await transaction.execute(sql`lock table companions`);
    await Promise.all([postCompanion().expect(503), terminateBlockedConnection()]);
  });
  await postCompanion().expect(201);
});

test('markup in a mail stays text', async () => {
  const rows = [{ label: '<img src=x>', value: '1' }];
  await sendMail(server.context, {
    to: createUniqueEmail(),
    language: 'en',
    subject: 'Receipt',
    rows,
  });
  assert.match(server.context.mailer.messages[0].html, /&lt;img src=x&gt;/);
});

test('the dev routes refuse a host name that is not loopback', async () => {
  await server.api.get('/dev/mail').set('Host', 'example.org').expect(404);
});

test('the Date header follows the clock part', async () => {
  server.clock.advanceMinutes(90);
  await server.api.get('/api/health').expect('Date', server.clock.now().toUTCString());
});
