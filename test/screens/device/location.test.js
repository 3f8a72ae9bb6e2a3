import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { backgroundUpdates } from '@perron/mobile/src/device/backgroundUpdates';
import { location } from '@perron/mobile/src/device/location';

jest.mock('expo-location');
jest.mock('expo-task-manager');
jest.useFakeTimers();

const FIX = { coords: { latitude: 50.85, longitude: 5.7 } };
const SERVICE_NOTICE = { title: 'Live trip', body: 'To Maastricht' };
const [TASK_NAME, runTask] = TaskManager.defineTask.mock.lastCall;

beforeEach(() => jest.clearAllMocks());

describe('location', () => {
  test('getPosition requests a fix when none is cached', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
    Location.getCurrentPositionAsync.mockResolvedValue(FIX);

    expect(await location.getPosition()).toEqual({ lat: 50.85, lon: 5.7 });
  });

  test('getPosition never opens the location settings dialog', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
    Location.getCurrentPositionAsync.mockResolvedValue(FIX);

    await location.getPosition();

    expect(Location.getCurrentPositionAsync.mock.lastCall).toMatchObject([
      { mayShowUserSettingsDialog: false },
    ]);
  });

  test('getPosition rejects when no fix arrives', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const assertion = expect(location.getPosition()).rejects.toThrow('No location fix');
    await jest.runAllTimersAsync();
    await assertion;
  });

  test('watchPosition reports each fix as a point', () => {
    Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
    const onPosition = jest.fn();

    location.watchPosition(onPosition);
    const [, emitFix] = Location.watchPositionAsync.mock.lastCall;
    emitFix(FIX);

    expect(onPosition).toHaveBeenCalledWith({ lat: 50.85, lon: 5.7 });
  });

  test('unsubscribing before the watch has started still removes it', async () => {
    const watch = { remove: jest.fn() };
    Location.watchPositionAsync.mockResolvedValue(watch);

    const unsubscribe = location.watchPosition(jest.fn());
    unsubscribe();
    await jest.runAllTimersAsync();

    expect(watch.remove).toHaveBeenCalledTimes(1);
  });
});

describe('backgroundUpdates', () => {
  beforeEach(() => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
  });

  test('start runs the task in a foreground service that continues at a standstill', async () => {
    await backgroundUpdates.start(SERVICE_NOTICE);

    expect(Location.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
      TASK_NAME,
      {
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: { notificationTitle: 'Live trip', notificationBody: 'To Maastricht' },
      },
    ]);
  });

  test('start does nothing without the location permission', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

    await backgroundUpdates.start(SERVICE_NOTICE);

    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('a fix every second wakes the listener every ten seconds', async () => {
    const onWake = jest.fn();
    const unsubscribe = backgroundUpdates.subscribe(onWake);
    await backgroundUpdates.start(SERVICE_NOTICE);

    for (let second = 0; second < 30; second += 1) {
      await runTask();
      jest.advanceTimersByTime(1000);
    }
    unsubscribe();

    expect(onWake).toHaveBeenCalledTimes(3);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])(
    'with the task started: %s, stop unregisters it %i times',
    async (hasStarted, expectedCount) => {
      Location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);

      await backgroundUpdates.stop();

      expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCount);
    },
  );
});
