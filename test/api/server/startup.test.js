import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { createDatabase, dropDatabase, openDevDatabase } from '@perron/dev/database';
import { createLogger } from '@perron/server/config/logger';
import { closeDatabase, connectDatabase } from '@perron/server/database/connection';
import { hasDevelopmentMarker } from '@perron/server/database/developmentMarker';
import { migrateDatabase } from '@perron/server/database/migrate';
import { closeHttpServer, startHttpServer } from '@perron/server/lifecycle';
import { users } from '@perron/server/models/users';
import { generateSigningKey } from '@perron/server/services/tickets/signingKeys';
import { findFreePort } from '../../support/production/serverProcess.js';
import { createTestDatabaseUrl } from '../../support/testDatabase.js';

const PRODUCTION_ENTRY = fileURLToPath(import.meta.resolve('@perron/server/index'));
const logger = createLogger('silent');

async function createEmptyDatabase(t) {
  const settings = { databaseUrl: createTestDatabaseUrl(), databasePoolSize: 3 };
  await createDatabase(settings.databaseUrl);
  const database = await connectDatabase(settings, logger);
  t.after(async () => {
    await closeDatabase(database);
    await dropDatabase(settings.databaseUrl);
  });
  return { settings, database };
}

function runProductionEntry(environment) {
  return spawnSync(process.execPath, [PRODUCTION_ENTRY], {
    cwd: import.meta.dirname,
    env: environment,
    encoding: 'utf8',
    timeout: 60_000,
  });
}

test('the production server refuses to start and names each missing setting', () => {
  const { status, stderr } = runProductionEntry({});
  assert.equal(status, 1);
  for (const name of ['DATABASE_URL', 'PUBLIC_URL', 'SIGNING_SECRET', 'SMTP_URL', 'MAIL_FROM']) {
    assert.match(stderr, new RegExp(`${name} is missing`));
  }
});

test('three servers can migrate one database concurrently', async (t) => {
  const { database } = await createEmptyDatabase(t);
  await Promise.all(Array.from({ length: 3 }, () => migrateDatabase(database)));
  assert.equal(await database.$count(users), 0);
});

test('development marks an empty database', async (t) => {
  const { settings, database } = await createEmptyDatabase(t);
  await closeDatabase(await openDevDatabase(settings, logger));
  assert.equal(await hasDevelopmentMarker(database), true);
});

test('development refuses an unmarked database that holds data', async (t) => {
  const { settings, database } = await createEmptyDatabase(t);
  await database.execute(sql`create table invoices as select 1 as id`);
  await assert.rejects(openDevDatabase(settings, logger), /not marked for development/);
});

test('a missing database server is reported in one line, without the password', async () => {
  const host = `127.0.0.1:${await findFreePort()}`;
  await assert.rejects(
    openDevDatabase({ databaseUrl: `postgres://sam:secret@${host}/perron` }, logger),
    {
      message: `No PostgreSQL server answers at ${host}. Start one, or set DATABASE_URL.`,
    },
  );
});

test('the production server refuses a development database', async (t) => {
  const { settings } = await createEmptyDatabase(t);
  await closeDatabase(await openDevDatabase(settings, logger));
  const unusedHost = `127.0.0.1:${await findFreePort()}`;
  const { status, stderr } = runProductionEntry({
    ...process.env,
    DATABASE_URL: settings.databaseUrl,
    PUBLIC_URL: `http://${unusedHost}`,
    SIGNING_SECRET: 's'.repeat(32),
    SMTP_URL: `smtp://${unusedHost}`,
    MAIL_FROM: 'tickets@example.org',
    TICKET_SIGNING_KEY: generateSigningKey(),
    PAYPAL_API_URL: `http://${unusedHost}`,
    PAYPAL_CLIENT_ID: 'client-id',
    PAYPAL_CLIENT_SECRET: 'client-secret',
    PAYPAL_WEBHOOK_ID: 'webhook-id',
    SUPPORT_PHONE: '+31200000000',
  });
  assert.equal(status, 1);
  assert.match(stderr, /development database/);
});

test('closing the HTTP server lets a request in flight finish', async () => {
  const httpServer = await startHttpServer(() => {}, { host: '127.0.0.1', port: 0 });
  const response = fetch(`http://127.0.0.1:${httpServer.address().port}`);
  const [, res] = await once(httpServer, 'request');
  const closed = closeHttpServer(httpServer);
  res.end('finished');
  assert.equal(await (await response).text(), 'finished');
  await closed;
});
