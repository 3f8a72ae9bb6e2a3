import { createApp } from './app.js';
import { createGeographyRuntime } from './services/places/geographyRuntime.js';
import { createPlanningRuntime } from './services/planning/planningRuntime.js';
import { createSharedTransportRuntime } from './services/shared/sharedTransportRuntime.js';

/**
 * Builds the server from `parts`: `{ settings, database, clock, logger, mailer, paymentProvider,
 * feedSources }`. Services receive `context`, which is the parts plus this process's runtimes.
 */
export function createServer(parts) {
  const context = { ...parts };
  context.planning = createPlanningRuntime(context);
  context.geography = createGeographyRuntime(context);
  context.sharedTransport = createSharedTransportRuntime(context);
  const runtimes = [context.planning, context.geography, context.sharedTransport];

  return {
    app: createApp(context),
    context,
    async start() {
      for (const runtime of runtimes) await runtime.start();
    },
    async close() {
      for (const runtime of runtimes.toReversed()) await runtime.close();
    },
  };
}
