export function setUpRealtime(_devParts) {
  return {};
}
