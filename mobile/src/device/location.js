import * as Location from 'expo-location';
import { subscribeToForeground } from './subscribeToForeground';

// The swipe radius is 150 m, so a cached fix must be both recent and accurate.
const CACHED_FIX_LIMITS = { maxAge: 10_000, requiredAccuracy: 50 };
const FIX_TIMEOUT_MS = 15_000;
// With location off, Android would show its settings dialog at each poll and each return from it.
const FIX_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
const WATCH_OPTIONS = { ...FIX_OPTIONS, distanceInterval: 10, timeInterval: 5000 };

function toPoint({ coords }) {
  return { lat: coords.latitude, lon: coords.longitude };
}

// getCurrentPositionAsync has no timeout option, and can stay pending underground.
function requestFix() {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No location fix within ${FIX_TIMEOUT_MS} ms`)),
      FIX_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync(FIX_OPTIONS)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const location = {
  async getPermission() {
    return (await Location.getForegroundPermissionsAsync()).status;
  },

  async requestPermission() {
    return (await Location.requestForegroundPermissionsAsync()).status;
  },

  async getPosition() {
    const cachedFix = await Location.getLastKnownPositionAsync(CACHED_FIX_LIMITS);
    return toPoint(cachedFix ?? (await requestFix()));
  },

  watchPosition(onPosition) {
    let isSubscribed = true;
    const handleFix = (fix) => isSubscribed && onPosition(toPoint(fix));
    // A watch rejects while location is off or denied; getPosition reports that to the screen.
    const pendingWatch = Location.watchPositionAsync(WATCH_OPTIONS, handleFix).catch(() => null);
    return () => {
      isSubscribed = false;
      pendingWatch.then((watch) => watch?.remove());
    };
  },

  // There is no permission event, but the app leaves the foreground whenever a permission changes.
  subscribeToPermission: subscribeToForeground,
};
