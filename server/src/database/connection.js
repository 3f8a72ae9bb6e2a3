import { userInfo } from 'node:os';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { OperatorError } from '../OperatorError.js';
import { isConnectionError } from './errors.js';

const CONNECTION_TIMEOUT_MS = 5000;
// Releases the row locks of a server that has vanished without closing its connections.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

// pg falls back on $USER only, which containers often lack; psql uses the account name.
pg.defaults.user ??= userInfo().username;

const drizzleByClient = new WeakMap();

/** An instance caches its column names, so each connection keeps one. */
function getDrizzle(client) {
  if (!drizzleByClient.has(client)) {
    drizzleByClient.set(client, drizzle({ client, casing: 'snake_case' }));
  }
  return drizzleByClient.get(client);
}

/** Calls `callback` with a Drizzle instance that is bound to one connection of the pool. */
export async function withConnection(database, callback) {
  const client = await database.$client.connect();
  try {
    return await callback(getDrizzle(client));
  } finally {
    client.release();
  }
}

async function verifyConnection(pool, databaseUrl) {
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const { host } = new URL(databaseUrl);
    const message = isConnectionError(error)
      ? `No PostgreSQL server answers at ${host}. Start one, or set DATABASE_URL.`
      : `PostgreSQL at ${host} refused the connection: ${error.message}. Check DATABASE_URL.`;
    throw new OperatorError(message, { cause: error });
  }
}

export async function connectDatabase({ databaseUrl, databasePoolSize }, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An 'error' event with no listener ends the process. The pool listens to idle clients only.
  pool.on('error', (error) => logger.debug({ err: error }, 'Idle database connection removed'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  await verifyConnection(pool, databaseUrl);

  const database = getDrizzle(pool);
  // Drizzle 0.45 never releases a pooled client whose BEGIN fails, which would drain the pool.
  database.transaction = (callback, config) =>
    withConnection(database, (connection) => connection.transaction(callback, config));
  return database;
}

export async function closeDatabase(database) {
  await database.$client.end();
}
