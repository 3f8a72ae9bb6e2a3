import express from 'express';
import { databaseSettings } from '@perron/server/config/coreSettings';
import { createLogger } from '@perron/server/config/logger';
import { parseSettings } from '@perron/server/config/parseSettings';
import { serverSettings } from '@perron/server/config/settings';
import { closeDatabase } from '@perron/server/database/connection';
import { startScheduler } from '@perron/server/jobs/scheduler';
import { closeHttpServer, startHttpServer } from '@perron/server/lifecycle';
import { createServer } from '@perron/server/server';
import { DEFAULT_DATABASE_URL, openDevDatabase } from './database.js';
import { createDevRoutes } from './routes/devRoutes.js';
import { createPreviewProxy, createStaticPreviewRoutes } from './routes/previewRoutes.js';
import { runJobs } from './runJobs.js';
import { mergeAreaProperty, setUpAreas } from './setup/areas.js';
import { createDevClock } from './stand-ins/clock.js';
import { createMailbox } from './stand-ins/mailbox.js';

const DEV_ENVIRONMENT = {
  LOG_LEVEL: 'warn',
  SIGNING_SECRET: 'development-only-signing-secret-0',
  // Every client of a dev server shares the loopback address.
  REQUESTS_PER_MINUTE: '1000000',
  SIGN_IN_REQUESTS_PER_HOUR: '1000000',
  // Metro and browsers share the machine, and their load must not cause refusals.
  MAX_BUSY_MS: '60000',
};

function rejectDuringStartup(_req, res) {
  res.writeHead(503, { 'Content-Type': 'application/json', Refresh: '1' });
  res.end(JSON.stringify({ error: { code: 'service_unavailable', details: null } }));
}

function createParts({ publicUrl, database, clock, logger, options }, areas, environment) {
  const areaEnvironment = { PUBLIC_URL: publicUrl, ...mergeAreaProperty(areas, 'environment') };
  return {
    settings: parseSettings(serverSettings, { ...areaEnvironment, ...environment }),
    database,
    clock,
    logger,
    mailer: createMailbox(clock),
    feedSources: { ...mergeAreaProperty(areas, 'feedSources'), ...options.feedSources },
    ...mergeAreaProperty(areas, 'parts'),
    ...options.parts,
  };
}

async function applyClockChange(context, areas, { now, advanceMinutes, reset }) {
  if (reset) context.clock.reset();
  if (now) context.clock.set(now);
  if (advanceMinutes) context.clock.advanceMinutes(advanceMinutes);
  for (const area of areas) await area.onClockChange?.(context);
  await runJobs(context);
}

/**
 * Starts the real server with stand-in parts and the sample data. All `options` are optional:
 * - `databaseUrl`, `host`, `port` (0 picks a free one)
 * - `environment`: settings by variable name; `parts`, `feedSources`: replace stand-ins
 * - `startTime`, `isClockFrozen`, `isSchedulerEnabled`
 * - `previewUrl` (Metro) or `previewDirectory` (an export): the preview to serve at `/`
 */
export async function startDevServer(options = {}) {
  const {
    databaseUrl = DEFAULT_DATABASE_URL,
    host = '127.0.0.1',
    port = 0,
    isSchedulerEnabled = true,
  } = options;
  const environment = { ...DEV_ENVIRONMENT, ...options.environment, DATABASE_URL: databaseUrl };
  const connectionSettings = parseSettings(databaseSettings, environment);
  const logger = createLogger(connectionSettings.logLevel);
  const database = await openDevDatabase(connectionSettings, logger);
  const clock = createDevClock({ startTime: options.startTime, isFrozen: options.isClockFrozen });

  // Listening comes first, because the stand-ins need the port for their links.
  // The listener is unreferenced until the start succeeds, so that a failed start can exit.
  const httpServer = (await startHttpServer(rejectDuringStartup, { host, port })).unref();
  const url = `http://localhost:${httpServer.address().port}`;
  const devParts = {
    url,
    publicUrl: environment.PUBLIC_URL ?? url,
    database,
    clock,
    logger,
    options,
  };
  const areas = await setUpAreas(devParts);
  const parts = createParts(devParts, areas, environment);
  const server = createServer(parts);
  const { context } = server;

  for (const area of areas) await area.seed?.(context);
  await server.start();
  for (const area of areas) await area.afterStart?.(context);
  const scheduler = isSchedulerEnabled ? startScheduler(context) : null;
  const changeClock = (change) => applyClockChange(context, areas, change);

  const app = express().disable('x-powered-by');
  const previewProxy = options.previewUrl && createPreviewProxy(options.previewUrl, httpServer);
  app.use(createDevRoutes({ context, areas, changeClock }));
  if (previewProxy) app.use(previewProxy.router);
  if (options.previewDirectory) app.use(createStaticPreviewRoutes(options.previewDirectory));
  app.use(server.app);
  httpServer.off('request', rejectDuringStartup).on('request', app).ref();

  async function close() {
    if (previewProxy) previewProxy.close();
    await Promise.all([closeHttpServer(httpServer), scheduler?.close()]);
    await server.close();
    await closeDatabase(database);
  }

  return { url, context, parts, clock, runJobs: () => runJobs(context), changeClock, close };
}
