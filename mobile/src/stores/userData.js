const listeners = new Set();

/** Registers `listener` to run on sign-out, and when another user signs in on this phone. */
export function onUserDataCleared(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Resets the zustand `store` to its initial state whenever the user's data is cleared. */
export function resetWithUserData(store) {
  onUserDataCleared(() => store.setState(store.getInitialState(), true));
}

export function clearUserData() {
  listeners.forEach((listener) => listener());
}
