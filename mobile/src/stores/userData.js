const listeners = new Set();
let userDataVersion = 0;

/** Returns a number that changes whenever the user's data is cleared. */
export function getUserDataVersion() {
  return userDataVersion;
}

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
  userDataVersion += 1;
  listeners.forEach((listener) => listener());
}
