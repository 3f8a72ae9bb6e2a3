import { openAuthSessionAsync } from 'expo-web-browser';

import PreviewMap from '../map/PreviewMap';
import { usePreviewStore } from '../previewStore';
import { clock } from './clock';
import DatePicker from './DatePicker';
import { location } from './location';
import { network } from './network';
import { notifications } from './notifications';
import { textScaling } from './textScaling';
import TimePicker from './TimePicker';

const SECURE_KEY_PREFIX = 'preview.secure.';

const secureStore = {
  getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
};

const wakeListeners = new Set();

/** Wakes the app's background work, as a location update does on a phone. */
export function wakeBackgroundWork() {
  return Promise.all([...wakeListeners].map((onWake) => onWake()));
}

const backgroundUpdates = {
  start: async () => usePreviewStore.setState({ isBackgroundActive: true }),
  stop: async () => usePreviewStore.setState({ isBackgroundActive: false }),
  subscribe(onWake) {
    wakeListeners.add(onWake);
    return () => {
      wakeListeners.delete(onWake);
    };
  },
};

const vibration = {
  vibrate: async () =>
    usePreviewStore.setState(({ vibrationCount }) => ({ vibrationCount: vibrationCount + 1 })),
};

const brightness = {
  getLevel: async () => usePreviewStore.getState().brightnessLevel,
  setLevel: async (brightnessLevel) => usePreviewStore.setState({ brightnessLevel }),
};

/** Stands in for a visit to the phone's settings in which the user grants every permission. */
async function grantPermissions() {
  usePreviewStore.setState(({ positionSource }) => ({
    positionSource: positionSource === 'denied' ? 'amsterdam' : positionSource,
    hasRequestedLocation: true,
    notificationPermission: 'granted',
  }));
}

const browser = {
  createReturnUrl: (path) => `${window.location.origin}/?return=${encodeURIComponent(path)}`,
  openAuthSession: (url, returnUrl) => openAuthSessionAsync(url, returnUrl),
  openUrl: async (url) => window.open(url, '_blank', 'noopener'),
  openSettings: grantPermissions,
};

/** The stand-ins that the browser preview hands to the app in place of a phone's services. */
export const previewDevice = {
  apiUrl: window.location.origin,
  clock,
  network,
  secureStore,
  location,
  notifications,
  backgroundUpdates,
  vibration,
  brightness,
  browser,
  crashReports: { captureError: async (error) => console.error(error) },
  splashScreen: { hide: async () => document.body.classList.add('app-ready') },
  textScaling,
  DatePicker,
  TimePicker,
  Map: PreviewMap,
};
