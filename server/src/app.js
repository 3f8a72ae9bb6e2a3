import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { attachContext } from './middlewares/attachContext.js';
import { handleErrors, rejectUnknownRoute } from './middlewares/handleErrors.js';
import { identifyClient } from './middlewares/identifyClient.js';
import { limitRequestRate } from './middlewares/limitRequestRate.js';
import { logRequests } from './middlewares/logRequests.js';
import { parseInput } from './middlewares/parseInput.js';
import { shedLoad } from './middlewares/shedLoad.js';
import { accountRoutes } from './routes/accountRoutes.js';
import { adminRoutes } from './routes/adminRoutes.js';
import { healthRoutes } from './routes/healthRoutes.js';
import { orderRoutes } from './routes/orderRoutes.js';
import { paymentRoutes } from './routes/paymentRoutes.js';
import { placeRoutes } from './routes/placeRoutes.js';
import { planningRoutes } from './routes/planningRoutes.js';
import { sharedRoutes } from './routes/sharedRoutes.js';
import { supportRoutes } from './routes/supportRoutes.js';
import { swipeRoutes } from './routes/swipeRoutes.js';

const ROUTERS = [
  healthRoutes,
  planningRoutes,
  placeRoutes,
  sharedRoutes,
  accountRoutes,
  orderRoutes,
  paymentRoutes,
  swipeRoutes,
  supportRoutes,
  adminRoutes,
];

function setSecurityHeaders({ publicUrl }) {
  // Upgrading requests breaks the assets and forms of a server that has no TLS.
  const upgradeInsecureRequests = publicUrl.startsWith('https:') ? [] : null;
  return helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests } } });
}

export function createApp(context) {
  const app = express();
  app.set('trust proxy', context.settings.trustedProxyCount);
  app.use(attachContext(context));
  app.use(logRequests);
  app.use(shedLoad(context.settings));
  app.use(setSecurityHeaders(context.settings));
  app.use(identifyClient);
  app.use(limitRequestRate(context.settings));
  app.use(compression());
  app.use(parseInput);
  app.use(ROUTERS);
  app.use(rejectUnknownRoute);
  app.use(handleErrors);
  return app;
}
