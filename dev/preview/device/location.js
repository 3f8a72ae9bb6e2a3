import { SAMPLE_POSITIONS } from '@perron/dev/sample/positions';

import { subscribeToKeys, usePreviewStore } from '../previewStore';

const BROWSER_POSITION_TIMEOUT_MS = 10_000;

function convertBrowserPosition({ coords }) {
  return { lat: coords.latitude, lon: coords.longitude };
}

function getBrowserPosition() {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      (position) => resolve(convertBrowserPosition(position)),
      (error) => reject(new Error(`Browser geolocation failed: ${error.message}`)),
      { timeout: BROWSER_POSITION_TIMEOUT_MS },
    );
  });
}

function getSimulatedPosition() {
  const { positionSource, customPosition } = usePreviewStore.getState();
  const { lat, lon } =
    positionSource === 'custom' ? customPosition : SAMPLE_POSITIONS[positionSource];
  return { lat, lon };
}

async function getPermission() {
  const { positionSource, hasRequestedLocation } = usePreviewStore.getState();
  if (positionSource === 'denied') return 'denied';
  if (!hasRequestedLocation) return 'undetermined';
  if (positionSource !== 'browser') return 'granted';
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'denied' ? 'denied' : 'granted';
}

function requestPermission() {
  usePreviewStore.setState({ hasRequestedLocation: true });
  return getPermission();
}

async function getPosition() {
  const { positionSource } = usePreviewStore.getState();
  if (positionSource === 'denied') throw new Error('The location permission is denied');
  return positionSource === 'browser' ? getBrowserPosition() : getSimulatedPosition();
}

/** Reports positions from the current source, and returns the browser's watch id if it has one. */
function watchCurrentSource(onPosition) {
  const { positionSource } = usePreviewStore.getState();
  if (positionSource === 'browser') {
    return navigator.geolocation.watchPosition((position) =>
      onPosition(convertBrowserPosition(position)),
    );
  }
  if (positionSource !== 'denied') onPosition(getSimulatedPosition());
  return null;
}

function watchPosition(onPosition) {
  let watchId = watchCurrentSource(onPosition);
  const clearBrowserWatch = () => {
    if (watchId !== null) navigator.geolocation.clearWatch(watchId);
  };
  const unsubscribe = subscribeToKeys(['positionSource', 'customPosition'], () => {
    clearBrowserWatch();
    watchId = watchCurrentSource(onPosition);
  });
  return () => {
    unsubscribe();
    clearBrowserWatch();
  };
}

export const location = {
  getPermission,
  requestPermission,
  getPosition,
  watchPosition,
  subscribeToPermission: (onMaybeChanged) =>
    subscribeToKeys(['positionSource', 'customPosition', 'hasRequestedLocation'], onMaybeChanged),
};
