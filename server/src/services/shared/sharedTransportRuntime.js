export function createSharedTransportRuntime(_context) {
  return { async start() {}, async close() {} };
}
