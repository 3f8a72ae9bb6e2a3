export const PHONE_STORAGE_KEY = 'preview.phone';

/** `position` is 'amsterdam', 'maastricht', 'denied' or a `{ lat, lon }`. */
export function getPositionState(position) {
  return typeof position === 'string'
    ? { positionSource: position, customPosition: null }
    : { positionSource: 'custom', customPosition: position };
}

function createStorageEntries({
  isOnboarded = true,
  language = 'en',
  position = 'amsterdam',
  notificationPermission = isOnboarded ? 'granted' : 'undetermined',
  fontScale = 1,
  token,
}) {
  const phoneState = {
    ...getPositionState(position),
    hasRequestedLocation: isOnboarded,
    notificationPermission,
    fontScale,
  };
  const preferences = { language, hasOnboarded: true };
  return {
    [PHONE_STORAGE_KEY]: JSON.stringify({ state: phoneState, version: 0 }),
    ...(isOnboarded && {
      'perron.preferences': JSON.stringify({ state: preferences, version: 1 }),
    }),
    ...(token && { 'preview.secure.authToken': token }),
  };
}

/** Opens the app at `url` on a phone that `options` describe. A reload keeps later changes. */
export async function openAppAt(page, url, options = {}) {
  await page.addInitScript(
    ({ origin, entries }) => {
      if (window.location.origin === origin && localStorage.length === 0) {
        Object.entries(entries).forEach(([key, value]) => localStorage.setItem(key, value));
      }
    },
    { origin: new URL(url).origin, entries: createStorageEntries(options) },
  );
  await page.goto(url);
  await page.locator('body.app-ready').waitFor();
}
