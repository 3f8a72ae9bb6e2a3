import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { dropDatabase } from '@perron/dev/database';
import { createTraveller } from '@perron/dev/setup/accounts';
import { startDevServer } from '@perron/dev/startDevServer';
import { closeDatabase, connectDatabase } from '@perron/server/database/connection';
import { closeHttpServer, startHttpServer } from '@perron/server/lifecycle';
import { createServer } from '@perron/server/server';
import { issueAuthToken } from '@perron/server/services/accounts/authTokens';
import { createTestDatabaseUrl } from './testDatabase.js';

// A Tuesday morning, so that no test depends on the day or the hour at which it runs.
export const DEFAULT_START_TIME = '2027-03-09T09:00:00+01:00';

/** Returns a supertest agent for `url` that sends `token`, if given, as its bearer token. */
export function createApiClient(url, token) {
  const agent = supertest.agent(url);
  return token ? agent.set('Authorization', `Bearer ${token}`) : agent;
}

export function createUniqueEmail() {
  return `traveller-${randomUUID().slice(0, 13)}@example.org`;
}

/** Starts a server with its own pool and runtimes, on the database and stand-ins of `parts`. */
async function startInstance(parts) {
  const database = await connectDatabase(parts.settings, parts.logger);
  const server = createServer({ ...parts, database });
  await server.start();
  const httpServer = await startHttpServer(server.app, { host: '127.0.0.1', port: 0 });
  const url = `http://localhost:${httpServer.address().port}`;

  async function close() {
    await closeHttpServer(httpServer);
    await server.close();
    await closeDatabase(database);
  }

  return { url, api: createApiClient(url), context: server.context, close };
}

/**
 * Starts the dev server on a new database, with a frozen clock and no scheduler.
 * Takes the options of `startDevServer`. `close` stops every instance and drops the database.
 */
export async function startTestServer(options = {}) {
  const databaseUrl = createTestDatabaseUrl();
  const server = await startDevServer({
    startTime: DEFAULT_START_TIME,
    isClockFrozen: true,
    isSchedulerEnabled: false,
    ...options,
    databaseUrl,
    environment: { LOG_LEVEL: 'error', DATABASE_POOL_SIZE: '5', ...options.environment },
  }).catch(async (error) => {
    await dropDatabase(databaseUrl);
    throw error;
  });
  const extraInstances = [];

  return {
    ...server,
    databaseUrl,
    api: createApiClient(server.url),

    /** Signs in as `login` (see dev/logins.js), by default a new user, without a mailed code. */
    async signIn(login = {}) {
      const defaults = { email: createUniqueEmail(), displayName: 'Alex Jansen' };
      const user = await createTraveller(server.context, { ...defaults, ...login });
      const token = await issueAuthToken(server.context, user.id);
      return { user, token, api: createApiClient(server.url, token) };
    },

    getMailedCode(email) {
      const message = server.context.mailer.messages.find(({ to }) => to === email);
      return message.text.match(/\d{6}/)[0];
    },

    async startSecondInstance(partOverrides = {}) {
      const { close, ...instance } = await startInstance({ ...server.parts, ...partOverrides });
      extraInstances.push({ close });
      return instance;
    },

    async close() {
      await Promise.all(extraInstances.map((instance) => instance.close()));
      await server.close();
      await dropDatabase(databaseUrl);
    },
  };
}
