import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { DEFAULT_DATABASE_URL, replaceDatabaseName } from '@perron/dev/database';
import { waitUntil } from './waitUntil.js';

/** Returns the URL of a database that does not exist yet, on the server of DATABASE_URL. */
export function createTestDatabaseUrl() {
  const name = `perron_test_${randomBytes(6).toString('hex')}`;
  return replaceDatabaseName(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL, name);
}

/** Waits until a query on `database` waits for a lock, and returns the pid of its backend. */
export function waitForBlockedQuery(database) {
  return waitUntil(async () => {
    const { rows } = await database.execute(sql`
      select pid from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`);
    return rows[0]?.pid;
  });
}
