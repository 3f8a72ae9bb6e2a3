export function createPaymentProvider(_parts) {
  return null;
}
