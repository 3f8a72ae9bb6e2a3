export function setUpPayments(_devParts) {
  return {};
}
