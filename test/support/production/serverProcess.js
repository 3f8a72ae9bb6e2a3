import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { closeHttpServer, startHttpServer } from '@perron/server/lifecycle';
import { waitUntil } from '../waitUntil.js';

export const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../..');

export async function findFreePort() {
  const httpServer = await startHttpServer(() => {}, { host: '127.0.0.1', port: 0 });
  const { port } = httpServer.address();
  await closeHttpServer(httpServer);
  return port;
}

async function isHealthy(url) {
  const response = await fetch(`${url}/api/health`, { method: 'HEAD' }).catch(() => null);
  return response?.ok;
}

/** Runs `command`, an array, and waits until the server that it starts on `port` is healthy. */
export async function startServerProcess({ command: [file, ...args], environment, port }) {
  // A process group of its own, so that a signal reaches the server behind npm too.
  const child = spawn(file, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...environment, PORT: String(port) },
    stdio: ['ignore', 'pipe', 'inherit'],
    detached: true,
  });
  child.stdout.on('data', (chunk) => process.stderr.write(chunk));
  const isRunning = () => child.exitCode === null && child.signalCode === null;
  const sendSignal = (signal) => isRunning() && process.kill(-child.pid, signal);
  const killOnExit = () => sendSignal('SIGKILL');
  process.on('exit', killOnExit);
  const closed = once(child, 'close').then(() => process.off('exit', killOnExit));

  const url = `http://127.0.0.1:${port}`;
  await waitUntil(async () => !isRunning() || (await isHealthy(url)), {
    timeoutMs: 60_000,
    intervalMs: 100,
  });
  if (!isRunning()) throw new Error(`The server exited during startup with code ${child.exitCode}`);

  return {
    url,
    pid: child.pid,
    isRunning,
    async stop(signal = 'SIGTERM') {
      sendSignal(signal);
      await closed;
    },
  };
}
