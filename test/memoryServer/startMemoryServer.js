import { once } from 'node:events';
import express from 'express';
import { createDevClock } from '@perron/dev/stand-ins/clock';
import { DEFAULT_SUPPORT_HOURS, getSupportStatus } from '@perron/rules/supportHours';
import { attachContext } from '@perron/server/middlewares/attachContext';
import { handleErrors, rejectUnknownRoute } from '@perron/server/middlewares/handleErrors';
import { accountRoutes, createSession } from './accountRoutes.js';
import { journeyRoutes } from './journeyRoutes.js';
import { orderRoutes } from './orderRoutes.js';
import { paymentRoutes } from './paymentRoutes.js';
import { swipeRoutes } from './swipeRoutes.js';

/** An hour before the first fixed journey. */
export const START_TIME = '2027-01-07T08:00:00Z';

function getSupportHours({ context }, res) {
  const { isOpen } = getSupportStatus(DEFAULT_SUPPORT_HOURS, context.clock.now());
  res.json({ hours: DEFAULT_SUPPORT_HOURS, open: isOpen, phone: '+31200000000' });
}

/**
 * Starts a stand-in for the API that needs no database, for the screen tests.
 * test/api/contract runs one suite against it and against the real server.
 */
export async function startMemoryServer() {
  const context = {
    clock: createDevClock({ startTime: START_TIME, isFrozen: true }),
    logger: console,
    codesByEmail: new Map(),
    usersByEmail: new Map(),
    usersByToken: new Map(),
    paymentHandlersById: new Map(),
  };
  const app = express()
    .use(attachContext(context), express.json(), express.urlencoded())
    .use(accountRoutes, journeyRoutes, orderRoutes, paymentRoutes, swipeRoutes)
    .get('/api/support/hours', getSupportHours)
    .use(rejectUnknownRoute, handleErrors);
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  context.url = `http://127.0.0.1:${httpServer.address().port}`;

  return {
    url: context.url,
    clock: context.clock,
    getMailedCode: (email) => context.codesByEmail.get(email),
    createSession: (profile) => createSession(context, profile),
    expireTokens: () => context.usersByToken.clear(),
    async close() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
