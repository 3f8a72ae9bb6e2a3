import { sql } from 'drizzle-orm';
import { createLogger } from '@perron/server/config/logger';
import { closeDatabase, connectDatabase } from '@perron/server/database/connection';
import {
  DEVELOPMENT_MARKER_TABLE,
  hasDevelopmentMarker,
} from '@perron/server/database/developmentMarker';
import { migrateDatabase } from '@perron/server/database/migrate';
import { OperatorError } from '@perron/server/OperatorError';

export const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/perron_dev';
const UNDEFINED_DATABASE = '3D000';

export function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function getDatabaseIdentifier(databaseUrl) {
  return sql.identifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function executeOnMaintenanceDatabase(databaseUrl, statement) {
  const settings = {
    databaseUrl: replaceDatabaseName(databaseUrl, 'postgres'),
    databasePoolSize: 1,
  };
  const database = await connectDatabase(settings, createLogger('silent'));
  try {
    await database.execute(statement);
  } finally {
    await closeDatabase(database);
  }
}

export async function createDatabase(databaseUrl) {
  const name = getDatabaseIdentifier(databaseUrl);
  await executeOnMaintenanceDatabase(databaseUrl, sql`create database ${name}`);
}

export async function dropDatabase(databaseUrl) {
  const name = getDatabaseIdentifier(databaseUrl);
  await executeOnMaintenanceDatabase(databaseUrl, sql`drop database if exists ${name} (force)`);
}

async function connectOrCreateDatabase(settings, logger) {
  try {
    return await connectDatabase(settings, logger);
  } catch (error) {
    if (error.cause?.code !== UNDEFINED_DATABASE) throw error;
    await createDatabase(settings.databaseUrl);
    return connectDatabase(settings, logger);
  }
}

async function containsRows(database) {
  const { rows: tables } = await database.execute(sql`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema', 'drizzle')`);
  for (const { schemaname, tablename } of tables) {
    const { rowCount } = await database.execute(
      sql`select from ${sql.identifier(schemaname)}.${sql.identifier(tablename)} limit 1`,
    );
    if (rowCount > 0) return true;
  }
  return false;
}

/** Creates, marks and migrates the database. Refuses an unmarked one that holds data. */
export async function openDevDatabase(settings, logger) {
  const database = await connectOrCreateDatabase(settings, logger);
  if (!(await hasDevelopmentMarker(database))) {
    if (await containsRows(database)) {
      await closeDatabase(database);
      throw new OperatorError(
        'DATABASE_URL names a database that holds data and is not marked for development.',
      );
    }
    await database.execute(sql`create table ${sql.identifier(DEVELOPMENT_MARKER_TABLE)} ()`);
  }
  await migrateDatabase(database);
  return database;
}
