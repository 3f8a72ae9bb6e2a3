import { once } from 'node:events';
import { createInterface } from 'node:readline';
import getPort, { portNumbers } from 'get-port';
import { OperatorError } from '@perron/server/OperatorError';
import { spawnExpo } from './expoCli.js';

const READY_LINE_PATTERN = /Waiting on /;

/** Returns Metro's usual port, or the next one that is free. */
export function findMetroPort() {
  return getPort({ port: portNumbers(8081, 8181) });
}

/** Starts Metro and resolves once it listens. Its log is printed from then on. */
export async function startMetro({ directory, port, flags, environment }) {
  const metro = spawnExpo(['start', '--port', String(port), ...flags], {
    directory,
    environment,
    stdout: 'pipe',
  });
  const exit = once(metro, 'exit');
  process.on('exit', () => metro.kill());

  const lines = createInterface({ input: metro.stdout });
  await new Promise((resolve, reject) => {
    lines.on('line', (line) => READY_LINE_PATTERN.test(line) && resolve());
    exit.then(([code]) => reject(new OperatorError(`Metro exited with status ${code}.`)));
  });
  lines.on('line', (line) => console.log(line));

  async function close() {
    metro.kill();
    await exit;
  }

  return { close };
}
