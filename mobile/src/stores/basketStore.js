import { useAuthStore } from './authStore';
import { createPersistedStore } from './createPersistedStore';
import { onUserDataCleared } from './userData';

const DEFAULT_SELECTION = { includeSelf: true, companionIds: [], saveMethod: false };

/** `paymentChoiceId` outlives a purchase, so that the next checkout needs no choice. */
export const useBasketStore = createPersistedStore('basket', {
  journey: null,
  paymentChoiceId: null,
  ...DEFAULT_SELECTION,
});

export function updateBasket(changes) {
  useBasketStore.setState(changes);
}

export function startBasket(journey) {
  const isSameJourney = useBasketStore.getState().journey?.id === journey.id;
  updateBasket(isSameJourney ? { journey } : { journey, ...DEFAULT_SELECTION });
}

/** Resets the basket after a payment. A method that was just saved becomes the default choice. */
export function completeBasket(journeyId) {
  const { journey, saveMethod, paymentChoiceId } = useBasketStore.getState();
  if (journey?.id !== journeyId) return;
  updateBasket({ ...DEFAULT_SELECTION, paymentChoiceId: saveMethod ? null : paymentChoiceId });
}

export function setCompanionSelected(companionId, isSelected) {
  const otherIds = useBasketStore.getState().companionIds.filter((id) => id !== companionId);
  updateBasket({ companionIds: isSelected ? [...otherIds, companionId] : otherIds });
}

onUserDataCleared(() => {
  updateBasket({ ...DEFAULT_SELECTION, paymentChoiceId: null });
  // A user who signs in at checkout keeps the journey that they have just chosen.
  if (useAuthStore.getState().status === 'signedOut') updateBasket({ journey: null });
});
