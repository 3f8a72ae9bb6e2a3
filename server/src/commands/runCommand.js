import dotenv from 'dotenv';
import { systemClock } from '../adapters/systemClock.js';
import { databaseSettings } from '../config/coreSettings.js';
import { createLogger } from '../config/logger.js';
import { parseSettings } from '../config/parseSettings.js';
import { closeDatabase, connectDatabase } from '../database/connection.js';
import { migrateDatabase } from '../database/migrate.js';
import { runMain } from '../lifecycle.js';

/**
 * Calls `command({ settings, database, clock, logger })` on the migrated database.
 * `extraSettings` holds the schemas of the variables that it needs besides DATABASE_URL.
 */
export async function runCommand(command, extraSettings = {}) {
  await runMain(async () => {
    dotenv.config({ quiet: true });
    const settings = parseSettings({ ...databaseSettings, ...extraSettings }, process.env);
    const logger = createLogger(settings.logLevel, process.stderr);
    const database = await connectDatabase(settings, logger);
    try {
      await migrateDatabase(database);
      await command({ settings, database, clock: systemClock, logger });
    } finally {
      await closeDatabase(database);
    }
  });
}
