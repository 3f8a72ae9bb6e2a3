export function createRealtimeSource(_parts) {
  return null;
}
