export function createGeographyRuntime(_context) {
  return { async start() {}, async close() {} };
}
