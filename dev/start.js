import { closeOnSignal, runMain } from '@perron/server/lifecycle';
import { PREVIEW_PROJECT_DIRECTORY } from './expoCli.js';
import { findMetroPort, startMetro } from './metro.js';
import { startDevServer } from './startDevServer.js';

const DEFAULT_PORT = 3000;

await runMain(async () => {
  const metroPort = await findMetroPort();
  const server = await startDevServer({
    databaseUrl: process.env.DATABASE_URL,
    port: Number(process.env.PORT ?? DEFAULT_PORT),
    previewUrl: `http://localhost:${metroPort}`,
    environment: process.env,
  });
  const metro = await startMetro({
    directory: PREVIEW_PROJECT_DIRECTORY,
    port: metroPort,
    flags: ['--web', '--localhost'],
  });
  closeOnSignal(() => Promise.all([metro.close(), server.close()]));

  console.log(`
Perron is running. The first page load builds the app. Press Ctrl-C to stop.

  App preview   ${server.url}
  Back office   ${server.url}/admin
  API           ${server.url}/api
`);
});
