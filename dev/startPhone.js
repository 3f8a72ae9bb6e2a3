import { networkInterfaces } from 'node:os';
import { closeOnSignal, runMain } from '@perron/server/lifecycle';
import { OperatorError } from '@perron/server/OperatorError';
import { MOBILE_PROJECT_DIRECTORY } from './expoCli.js';
import { findMetroPort, startMetro } from './metro.js';
import { startDevServer } from './startDevServer.js';

const DEFAULT_PORT = 3000;

function findLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) {
    throw new OperatorError(
      'No network interface has an IPv4 address. Connect to a network, or set LAN_ADDRESS.',
    );
  }
  return lanInterface.address;
}

await runMain(async () => {
  const lanAddress = process.env.LAN_ADDRESS ?? findLanAddress();
  const port = Number(process.env.PORT ?? DEFAULT_PORT);
  const apiUrl = `http://${lanAddress}:${port}`;
  const metroPort = await findMetroPort();
  const server = await startDevServer({
    databaseUrl: process.env.DATABASE_URL,
    host: '0.0.0.0',
    port,
    environment: { PUBLIC_URL: apiUrl, ...process.env },
  });
  const metro = await startMetro({
    directory: MOBILE_PROJECT_DIRECTORY,
    port: metroPort,
    flags: ['--dev-client', '--lan'],
    environment: { API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
  });
  closeOnSignal(() => Promise.all([metro.close(), server.close()]));

  console.log(`
Open Perron's development build on a phone in this network, and enter the Metro address.
Metro runs without Expo's servers, so it warns about manifest assets. That only affects the icon
in the development launcher. Press Ctrl-C to stop.

  Metro         http://${lanAddress}:${metroPort}
  API           ${apiUrl}/api
  Mailbox       ${server.url}/dev/mail (on this computer only)
  Back office   ${server.url}/admin
`);
});
