export function setUpSwipe(_devParts) {
  return {};
}
