import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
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

async function findClosedPort() {
  const httpServer = await startHttpServer(() => {}, { host: '127.0.0.1', port: 0 });
  const { port } = httpServer.address();
  await closeHttpServer(httpServer);
  return port;
}

test('the production server refuses to start and names each missing setting', () => {
  const { status, stderr } = spawnSync(process.execPath, [PRODUCTION_ENTRY], {
    cwd: import.meta.dirname,
    env: {},
    encoding: 'utf8',
  });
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
  const host = `127.0.0.1:${await findClosedPort()}`;
  await assert.rejects(
    openDevDatabase({ databaseUrl: `postgres://sam:secret@${host}/perron` }, logger),
    {
      message: `No PostgreSQL server answers at ${host}. Start one, or set DATABASE_URL.`,
    },
  );
});
