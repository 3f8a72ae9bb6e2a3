import { getPositionState, PHONE_STORAGE_KEY } from './appStorage.js';

/** Controls the preview's simulated phone as the dev panel does, at any window size. */
export function createPhone(page) {
  function getState() {
    return page.evaluate((key) => JSON.parse(localStorage.getItem(key)).state, PHONE_STORAGE_KEY);
  }

  function updateState(changes) {
    return page.evaluate(
      ([key, stateChanges]) => {
        const stored = JSON.parse(localStorage.getItem(key));
        Object.assign(stored.state, stateChanges);
        localStorage.setItem(key, JSON.stringify(stored));
        window.dispatchEvent(new StorageEvent('storage', { key }));
      },
      [PHONE_STORAGE_KEY, changes],
    );
  }

  /** Moves the clock of server and phone. `change` is `{ now }` or `{ advanceMinutes }`. */
  async function changeClock(change) {
    const response = await page.request.post(new URL('/dev/clock', page.url()).href, {
      data: change,
      failOnStatusCode: true,
    });
    const clockOffsetMs = Date.parse((await response.json()).now) - Date.now();
    await updateState({ clockOffsetMs });
  }

  return {
    getState,
    updateState,
    changeClock,
    setOffline: (isOffline) => updateState({ isOffline }),
    setPosition: (position) => updateState(getPositionState(position)),
    /** Returns the titles of the delivered notifications, oldest first. */
    async getNotificationTitles() {
      const { deliveredNotifications = [] } = await getState();
      return deliveredNotifications.map((notification) => notification.title).reverse();
    },
  };
}
