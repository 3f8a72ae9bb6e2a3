import { createPersistedStore } from './createPersistedStore';
import { resetWithUserData } from './userData';

/** The phone's copy of the companions, for offline use. It is null until the first load. */
export const useCompanionStore = createPersistedStore('companions', { companions: null });
resetWithUserData(useCompanionStore);

export function replaceCompanions(companions) {
  useCompanionStore.setState({ companions });
}

export function storeCompanion(companion) {
  const companions = useCompanionStore.getState().companions ?? [];
  const isStored = companions.some(({ id }) => id === companion.id);
  replaceCompanions(
    isStored
      ? companions.map((stored) => (stored.id === companion.id ? companion : stored))
      : [...companions, companion],
  );
}

export function removeStoredCompanion(companionId) {
  replaceCompanions(useCompanionStore.getState().companions.filter(({ id }) => id !== companionId));
}
