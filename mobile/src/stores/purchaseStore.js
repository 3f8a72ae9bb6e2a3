import { randomUUID } from 'expo-crypto';
import { createPersistedStore } from './createPersistedStore';
import { resetWithUserData } from './userData';

/**
 * The purchase in progress. It survives a restart, and keeps one idempotency key until its order
 * is final, so that no retry can create a second charge.
 */
export const usePurchaseStore = createPersistedStore('purchase', {
  idempotencyKey: null,
  pendingOrderId: null,
});
resetWithUserData(usePurchaseStore);

/** Resolves once the key is on disk, so that it outlives a crash during the request. */
export async function getOrCreateIdempotencyKey() {
  const idempotencyKey = usePurchaseStore.getState().idempotencyKey ?? randomUUID();
  await usePurchaseStore.setState({ idempotencyKey });
  return idempotencyKey;
}

export function getPendingOrderId() {
  return usePurchaseStore.getState().pendingOrderId;
}

export function setPendingOrderId(pendingOrderId) {
  usePurchaseStore.setState({ pendingOrderId });
}

export function endPurchase() {
  usePurchaseStore.setState({ idempotencyKey: null, pendingOrderId: null });
}
