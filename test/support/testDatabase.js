import { randomBytes } from 'node:crypto';
import { DEFAULT_DATABASE_URL, replaceDatabaseName } from '@perron/dev/database';

/** Returns the URL of a database that does not exist yet, on the server of DATABASE_URL. */
export function createTestDatabaseUrl() {
  const name = `perron_test_${randomBytes(6).toString('hex')}`;
  return replaceDatabaseName(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL, name);
}
