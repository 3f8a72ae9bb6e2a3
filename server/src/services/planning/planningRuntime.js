export function createPlanningRuntime(_context) {
  return { async start() {}, async close() {}, isReady: () => true };
}
