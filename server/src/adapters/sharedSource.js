export function createSharedSource(_parts) {
  return null;
}
