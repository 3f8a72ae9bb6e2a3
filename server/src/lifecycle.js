import { once } from 'node:events';
import http from 'node:http';
import { OperatorError } from './OperatorError.js';

const REQUEST_TIMEOUT_MS = 30_000;
// Longer than the 60 s after which common load balancers close an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 50;
const DRAIN_TIMEOUT_MS = 10_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;

export async function startHttpServer(requestListener, { host, port }) {
  const httpServer = http.createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    requestListener,
  );
  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    throw new OperatorError(`Cannot listen on ${host}:${port} (${error.code}). Set another PORT.`);
  }
  return httpServer;
}

/** Stops accepting connections, and waits up to DRAIN_TIMEOUT_MS for requests in flight. */
export async function closeHttpServer(httpServer) {
  const idleCheck = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const drainTimeout = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(drainTimeout);
}

/** Calls `close` once on SIGINT or SIGTERM. npm forwards Ctrl-C, so a signal can arrive twice. */
export function closeOnSignal(close) {
  let isClosing = false;
  async function shutDown() {
    if (isClosing) return;
    isClosing = true;
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    await close();
    process.exit(0);
  }
  process.on('SIGINT', shutDown);
  process.on('SIGTERM', shutDown);
}

/** Runs the `main` function of an entry point, and exits with status 1 if it throws. */
export async function runMain(main) {
  try {
    await main();
  } catch (error) {
    const isUsageError = error instanceof OperatorError || /^ERR_PARSE_ARGS/.test(error.code);
    console.error(isUsageError ? error.message : error);
    process.exit(1);
  }
}
