import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import { createDatabase, dropDatabase } from '@perron/dev/database';
import { startPayPalFake } from '../paypal/startPayPalFake.js';
import { createApiClient, createUniqueEmail } from '../startTestServer.js';
import { createTestDatabaseUrl } from '../testDatabase.js';
import { waitUntil } from '../waitUntil.js';
import { startFeedServer } from './feedServer.js';
import { findFreePort, ROOT_DIRECTORY, startServerProcess } from './serverProcess.js';
import { startSmtpServer } from './smtpServer.js';

const SERVER_COMMAND = [process.execPath, 'server/src/index.js'];

async function runScript(environment, scriptName, ...args) {
  const options = { cwd: ROOT_DIRECTORY, env: environment };
  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', '--silent', scriptName, '--', ...args],
    options,
  );
  return stdout;
}

async function generateTicketKey() {
  return /^TICKET_SIGNING_KEY=(.+)$/m.exec(await runScript(process.env, 'generate:key'))[1];
}

async function signInByMail(smtp, serverUrl) {
  const email = createUniqueEmail();
  const anonymousApi = createApiClient(serverUrl);
  await anonymousApi.post('/api/auth/codes').send({ email }).expect(204);
  const [code] = /^\d{6}(?=\r\n)/m.exec(await waitUntil(() => smtp.listMessages(email)[0]));
  const { body } = await anonymousApi.post('/api/auth/tokens').send({ email, code });
  return { email, token: body.token, api: createApiClient(serverUrl, body.token) };
}

/**
 * Prepares what production servers need, with the operator's own commands: a new database with the
 * sample imported, and loopback stand-ins for SMTP, PayPal and the feeds.
 */
export async function startDeployment(extraEnvironment = {}) {
  const databaseUrl = createTestDatabaseUrl();
  await createDatabase(databaseUrl);
  const standIns = await Promise.all([startSmtpServer(), startPayPalFake(), startFeedServer()]);
  const [smtp, paypal, feeds] = standIns;
  const publicPort = await findFreePort();
  const servers = [];
  const environment = {
    ...process.env,
    ...smtp.environment,
    ...paypal.environment,
    ...feeds.environment,
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    LOG_LEVEL: 'error',
    PUBLIC_URL: `http://127.0.0.1:${publicPort}`,
    SIGNING_SECRET: randomBytes(32).toString('hex'),
    SUPPORT_PHONE: '+31000000000',
    ...extraEnvironment,
  };

  async function close() {
    await Promise.all(servers.map((server) => server.stop()));
    await dropDatabase(databaseUrl);
    await Promise.all(standIns.map((standIn) => standIn.close()));
  }

  async function startServer({ command = SERVER_COMMAND, port = publicPort } = {}) {
    const server = await startServerProcess({ command, environment, port });
    servers.push(server);
    return server;
  }

  try {
    [environment.TICKET_SIGNING_KEY] = await Promise.all([
      generateTicketKey(),
      runScript(environment, 'import:fares', 'dev/sample/fares.json'),
      runScript(environment, 'import:timetable', environment.TIMETABLE_SOURCE),
    ]);
  } catch (error) {
    await close();
    throw error;
  }

  return {
    databaseUrl,
    smtp,
    paypal,
    startServer,
    signIn: (serverUrl) => signInByMail(smtp, serverUrl),
    close,
  };
}
