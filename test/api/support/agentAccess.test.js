import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createAdminClient, createAgent, signInAsAgent } from '../../support/backOffice.js';
import { startTestServer } from '../../support/startTestServer.js';

const AGENTS_COMMAND = fileURLToPath(import.meta.resolve('@perron/server/commands/manageAgents'));

const server = await startTestServer();
after(() => server.close());

function runAgentsCommand(...commandArguments) {
  const env = { ...process.env, DATABASE_URL: server.databaseUrl };
  return promisify(execFile)(process.execPath, [AGENTS_COMMAND, ...commandArguments], { env });
}

function expectSignInRedirect(request) {
  return request.expect(303).expect('Location', '/admin/sign-in');
}

test('an agent who was added with the command signs in with a mailed code', async () => {
  await runAgentsCommand('add', 'Joris@Example.org', 'Joris', 'Bakker');
  const email = 'joris@example.org';
  const client = createAdminClient(server.url);

  await client.submitForm('/admin/sign-in', { email });
  await client.submitForm('/admin/sessions', { email, code: await server.getMailedCode(email) });

  assert.match(await client.getPage('/admin'), /Joris Bakker/);
});

test("a removed agent's next request is refused", async () => {
  const { agent, http } = await signInAsAgent(server);
  await http.get('/admin').expect(200);

  await runAgentsCommand('remove', agent.email);

  await expectSignInRedirect(http.get('/admin'));
});

test("an address that is no agent's gets the code form and no mail", async () => {
  const email = 'visitor@example.org';

  const { text } = await createAdminClient(server.url).submitForm('/admin/sign-in', { email });

  assert.match(text, /Check your mail/);
  assert.deepEqual(
    server.context.mailer.messages.filter(({ to }) => to === email),
    [],
  );
});

test("the app's sign-in code for an agent's address does not open the back office", async () => {
  const { email } = await createAgent(server);
  await server.api.post('/api/auth/codes').send({ email }).expect(204);
  const code = await server.getMailedCode(email);

  const response = await createAdminClient(server.url).submitForm('/admin/sessions', {
    email,
    code,
  });

  assert.equal(response.status, 400);
});

test("a traveller's token opens nothing, as a header or as a cookie", async () => {
  const { api, token } = await server.signIn();

  await expectSignInRedirect(api.get('/admin').set('Cookie', `perron_agent=${token}`));
});

test('signing out ends the session on the server', async () => {
  const { cookie, submitForm } = await signInAsAgent(server);

  await submitForm('/admin/sign-out');

  await expectSignInRedirect(
    server.api.get('/admin').set('Cookie', `${cookie.name}=${cookie.value}`),
  );
});

test('a session ends after ten hours', async () => {
  const { http } = await signInAsAgent(server);

  server.clock.advanceMinutes(600);

  await expectSignInRedirect(http.get('/admin'));
});

test("a form without this session's CSRF token is refused", async () => {
  const { submitForm } = await signInAsAgent(server);
  const otherSession = await signInAsAgent(server);

  for (const csrfToken of ['', await otherSession.fetchCsrfToken()]) {
    assert.equal((await submitForm('/admin/sign-out', { csrfToken })).status, 403);
  }
});

test('cookies are Secure, HttpOnly and SameSite=Strict behind TLS', async () => {
  const settings = { ...server.context.settings, publicUrl: 'https://perron.example.org' };
  const { api } = await server.startSecondInstance({ settings });

  await api
    .get('/admin/sign-in')
    .expect('Set-Cookie', /Path=\/admin; HttpOnly; Secure; SameSite=Strict/);
});

test('pages allow no inline code, framing or caching', async () => {
  const { headers } = await server.api.get('/admin/sign-in').expect('Cache-Control', 'no-store');

  assert.match(headers['content-security-policy'], /default-src 'self'.*frame-ancestors 'none'/);
  assert.doesNotMatch(headers['content-security-policy'], /unsafe/);
});

test('a cookie that holds JSON is ignored', async () => {
  await server.api
    .get('/admin/sign-in')
    .set('Cookie', 'perron_csrf=j:{}; perron_agent=j:[]')
    .expect(200);
});
