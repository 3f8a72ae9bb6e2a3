import dotenv from 'dotenv';
import { createPaymentProvider } from './adapters/paymentProvider.js';
import { createRealtimeSource } from './adapters/realtimeSource.js';
import { createSharedSource } from './adapters/sharedSource.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { systemClock } from './adapters/systemClock.js';
import { createTimetableSource } from './adapters/timetableSource.js';
import { createLogger } from './config/logger.js';
import { parseSettings } from './config/parseSettings.js';
import { adapterSettings, serverSettings } from './config/settings.js';
import { closeDatabase, connectDatabase } from './database/connection.js';
import { hasDevelopmentMarker } from './database/developmentMarker.js';
import { migrateDatabase } from './database/migrate.js';
import { startScheduler } from './jobs/scheduler.js';
import { closeHttpServer, closeOnSignal, runMain, startHttpServer } from './lifecycle.js';
import { OperatorError } from './OperatorError.js';
import { createServer } from './server.js';

function createAdapters(parts) {
  return {
    mailer: createSmtpMailer(parts),
    paymentProvider: createPaymentProvider(parts),
    feedSources: {
      timetable: createTimetableSource(parts),
      shared: createSharedSource(parts),
      realtime: createRealtimeSource(parts),
    },
  };
}

await runMain(async () => {
  dotenv.config({ quiet: true });
  const settings = parseSettings({ ...serverSettings, ...adapterSettings }, process.env);
  const logger = createLogger(settings.logLevel);
  const database = await connectDatabase(settings, logger);
  if (await hasDevelopmentMarker(database)) {
    throw new OperatorError('DATABASE_URL names a development database, which holds test logins.');
  }
  await migrateDatabase(database);

  const parts = { settings, database, clock: systemClock, logger };
  const server = createServer({ ...parts, ...createAdapters(parts) });
  await server.start();
  const scheduler = startScheduler(server.context);
  const httpServer = await startHttpServer(server.app, settings);

  closeOnSignal(async () => {
    await Promise.all([closeHttpServer(httpServer), scheduler.close()]);
    await server.close();
    await closeDatabase(database);
  });
  logger.info({ port: httpServer.address().port }, 'Server listening');
});
