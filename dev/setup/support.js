export function setUpSupport(_devParts) {
  return {};
}
