import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { SESSION_COOKIE } from '@perron/server/middlewares/adminSecurity';
import { addAgent } from '@perron/server/services/backOffice/agents';
import { startAgentSession } from '@perron/server/services/backOffice/agentSessions';

/** Returns a client that keeps cookies and submits forms with a CSRF token, as a browser does. */
export function createAdminClient(url) {
  const http = supertest.agent(url);

  async function fetchCsrfToken() {
    const { text } = await http.get('/admin/sign-in').expect(200);
    return /name="csrfToken" value="(.+?)"/.exec(text)[1];
  }

  async function submitForm(path, fields) {
    const csrfToken = await fetchCsrfToken();
    return http
      .post(path)
      .type('form')
      .send({ csrfToken, ...fields });
  }

  async function getPage(path) {
    return (await http.get(path).expect(200)).text;
  }

  return { http, fetchCsrfToken, submitForm, getPage };
}

export function createAgent(server) {
  return addAgent(server.context, {
    email: `agent-${randomUUID().slice(0, 8)}@example.org`,
    name: 'Femke',
  });
}

/** Signs in a new agent without a mailed code. Returns their client, row and session cookie. */
export async function signInAsAgent(server) {
  const agent = await createAgent(server);
  const token = await startAgentSession(server.context, agent);
  const client = createAdminClient(server.url);
  client.http.jar.setCookie(
    `${SESSION_COOKIE}=${token}; Path=/admin`,
    new URL(server.url).hostname,
  );
  return { ...client, agent, cookie: { name: SESSION_COOKIE, value: token, url: server.url } };
}
