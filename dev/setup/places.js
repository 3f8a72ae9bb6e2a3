export function setUpPlaces(_devParts) {
  return {};
}
