import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

const TASK_NAME = 'trip-guidance';
const WAKE_INTERVAL_MS = 10_000;

const listeners = new Set();
let lastWakeTime = 0;

// A location task keeps JavaScript running on a locked phone, with foreground permission only. The
// task must be defined at module scope, because the system can run it with no screen mounted.
TaskManager.defineTask(TASK_NAME, async () => {
  // iOS ignores timeInterval and delivers about one fix a second.
  if (Math.abs(Date.now() - lastWakeTime) < WAKE_INTERVAL_MS) return;
  lastWakeTime = Date.now();
  await Promise.all(Array.from(listeners, (onWake) => onWake()));
});

export const backgroundUpdates = {
  /** Does nothing while location is denied or off; scheduled notifications are the fallback. */
  async start({ title, body }) {
    const { granted } = await Location.getForegroundPermissionsAsync();
    if (!granted || !(await Location.hasServicesEnabledAsync())) return;
    // Android refuses to start a foreground service from the background.
    if (AppState.currentState === 'background') return;

    lastWakeTime = 0;
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.High,
      activityType: Location.ActivityType.OtherNavigation,
      timeInterval: WAKE_INTERVAL_MS / 2,
      // Updates must continue while the vehicle stands still.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: true,
      },
    });
  },

  async stop() {
    // stopLocationUpdatesAsync rejects if the task is not registered.
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },

  subscribe(onWake) {
    listeners.add(onWake);
    return () => listeners.delete(onWake);
  },
};
