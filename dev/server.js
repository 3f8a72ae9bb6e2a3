import { closeOnSignal, runMain } from '@perron/server/lifecycle';
import { startDevServer } from './startDevServer.js';

const DEFAULT_PORT = 3000;

await runMain(async () => {
  const server = await startDevServer({
    databaseUrl: process.env.DATABASE_URL,
    host: process.env.DEV_HOST,
    port: Number(process.env.PORT ?? DEFAULT_PORT),
    previewUrl: process.env.PREVIEW_URL,
    previewDirectory: process.env.PREVIEW_DIRECTORY,
    environment: process.env,
  });
  closeOnSignal(server.close);
  console.log(`Perron API: ${server.url}/api`);
});
