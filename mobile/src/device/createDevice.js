import * as SplashScreen from 'expo-splash-screen';
import { Vibration } from 'react-native';
import { backgroundUpdates } from './backgroundUpdates';
import { brightness } from './brightness';
import { browser } from './browser';
import { startCrashReports } from './crashReports';
import { location } from './location';
import PhoneMap from './map/PhoneMap';
import { createNetwork } from './network';
import { notifications } from './notifications';
import DatePicker from './pickers/DatePicker';
import TimePicker from './pickers/TimePicker';
import { secureStore } from './secureStore';
import { subscribeToForeground } from './subscribeToForeground';
import { textScaling } from './textScaling';

const VIBRATION_PATTERN_MS = [0, 400, 200, 400];

/** Creates the device services of a phone, from the `extra` settings of app.config.js. */
export function createDevice({ apiUrl, sentryDsn }) {
  return {
    apiUrl,
    crashReports: startCrashReports(sentryDsn),
    // Timers pause in the background, so the time has jumped on every return to the foreground.
    clock: { now: () => Date.now(), subscribe: subscribeToForeground },
    network: createNetwork(apiUrl),
    secureStore,
    location,
    notifications,
    backgroundUpdates,
    vibration: { vibrate: async () => Vibration.vibrate(VIBRATION_PATTERN_MS) },
    brightness,
    browser,
    splashScreen: { hide: () => SplashScreen.hideAsync() },
    textScaling,
    DatePicker,
    TimePicker,
    Map: PhoneMap,
  };
}
