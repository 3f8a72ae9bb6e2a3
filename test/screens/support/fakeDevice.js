import { TextInput, View } from 'react-native';
import { textScaling } from '@perron/mobile/src/device/textScaling';

const AMSTERDAM_CENTRAAL = { lat: 52.3789, lon: 4.9003 };

function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (value) => Promise.all(Array.from(listeners, (listener) => listener(value))),
  };
}

function createAsyncMock(result) {
  return jest.fn().mockResolvedValue(result);
}

function createPermissionMocks(permission) {
  return {
    getPermission: createAsyncMock(permission),
    requestPermission: createAsyncMock(permission),
  };
}

export function createSecureStore(initialItems) {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async (key) => items.delete(key),
  };
}

function FakePicker({ label, value, onChange }) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

function FakeMap({ label }) {
  return <View aria-label={label} />;
}

/**
 * Returns `device`, whose commands are Jest mocks and whose clock stands still at `now`, and
 * `controls`, which emit the events of a phone. Call a control inside `await act(...)`.
 */
export function createFakeDevice({
  apiUrl,
  now = '2027-01-07T08:00:00Z',
  isOnline = Boolean(apiUrl),
  position = AMSTERDAM_CENTRAAL,
  locationPermission = 'granted',
  notificationPermission = 'granted',
  secureStore = createSecureStore({}),
  launchNotificationData = null,
}) {
  const state = { time: new Date(now).getTime(), isOnline, brightness: 0.2 };
  const clockJumps = createEmitter();
  const networkChanges = createEmitter();

  const device = {
    apiUrl,
    clock: { now: () => state.time, subscribe: clockJumps.subscribe },
    network: {
      subscribe(onChange) {
        onChange(state.isOnline);
        return networkChanges.subscribe(onChange);
      },
    },
    secureStore,
    location: {
      ...createPermissionMocks(locationPermission),
      getPosition: createAsyncMock(position),
      watchPosition(onPosition) {
        onPosition(position);
        return () => {};
      },
      subscribeToPermission: createEmitter().subscribe,
    },
    notifications: {
      ...createPermissionMocks(notificationPermission),
      show: createAsyncMock(),
      schedule: createAsyncMock(),
      cancel: createAsyncMock(),
      subscribeToOpen(onOpen) {
        if (launchNotificationData) onOpen(launchNotificationData);
        return () => {};
      },
    },
    backgroundUpdates: {
      start: createAsyncMock(),
      stop: createAsyncMock(),
      subscribe: createEmitter().subscribe,
    },
    vibration: { vibrate: createAsyncMock() },
    brightness: {
      getLevel: async () => state.brightness,
      setLevel: jest.fn(async (level) => {
        state.brightness = level;
      }),
    },
    browser: {
      createReturnUrl: (path) => `perron://${path}`,
      openAuthSession: createAsyncMock({ type: 'dismiss' }),
      openUrl: createAsyncMock(),
      openSettings: createAsyncMock(),
    },
    crashReports: { captureError: createAsyncMock() },
    splashScreen: { hide: createAsyncMock() },
    textScaling,
    DatePicker: FakePicker,
    TimePicker: FakePicker,
    Map: FakeMap,
  };

  const controls = {
    setTime(instant) {
      state.time = new Date(instant).getTime();
      return clockJumps.emit();
    },
    setOnline(value) {
      state.isOnline = value;
      return networkChanges.emit(value);
    },
  };

  return { device, controls };
}
