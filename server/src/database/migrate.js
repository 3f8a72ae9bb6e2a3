import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { withConnection } from './connection.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATION_LOCK_ID = 7_310_001;

/** Applies pending migrations under an advisory lock, so that servers can start concurrently. */
export async function migrateDatabase(database) {
  await withConnection(database, async (connection) => {
    await connection.execute(sql`select pg_advisory_lock(${MIGRATION_LOCK_ID})`);
    try {
      await migrate(connection, { migrationsFolder: MIGRATIONS_DIRECTORY });
    } finally {
      await connection.execute(sql`select pg_advisory_unlock(${MIGRATION_LOCK_ID})`);
    }
  });
}
