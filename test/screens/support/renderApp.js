import { setTimeout as delay } from 'node:timers/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '@perron/mobile/App';
import { queryClient } from '@perron/mobile/src/api/queryClient';
import { initializeApp } from '@perron/mobile/src/initializeApp';
import { clearUserData } from '@perron/mobile/src/stores/userData';
import { createFakeDevice } from './fakeDevice';

// React Navigation updates its state from a 32 ms timer after the tabs mount.
const NAVIGATION_SETTLE_MS = 50;

// With a finite gcTime, every cache entry starts a timer that outlives the test.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

afterEach(() => {
  clearUserData();
  queryClient.clear();
});

/**
 * Renders the whole app on a fake device, and resolves once it has started. Takes the
 * options of `createFakeDevice` too. Without an `apiUrl`, the device is offline.
 */
export async function renderApp({ language = 'en', hasOnboarded = true, ...deviceOptions } = {}) {
  const preferences = { state: { language, hasOnboarded }, version: 1 };
  await AsyncStorage.setItem('perron.preferences', JSON.stringify(preferences));
  const { device, controls } = createFakeDevice(deviceOptions);

  render(
    <SafeAreaProvider>
      <App device={device} />
    </SafeAreaProvider>,
  );
  await act(() => initializeApp(device));
  await act(() => delay(NAVIGATION_SETTLE_MS));
  return { device, controls };
}
