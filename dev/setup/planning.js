export function setUpPlanning(_devParts) {
  return {};
}
