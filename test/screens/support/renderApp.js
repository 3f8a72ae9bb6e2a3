import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '@perron/mobile/App';
import { queryClient } from '@perron/mobile/src/api/queryClient';
import { initializeApp } from '@perron/mobile/src/initializeApp';
import { useAuthStore } from '@perron/mobile/src/stores/authStore';
import { useClockStore } from '@perron/mobile/src/stores/clockStore';
import { clearUserData } from '@perron/mobile/src/stores/userData';
import { createFakeDevice } from './fakeDevice';

// With a finite gcTime, every cache entry starts a timer that outlives the test.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

afterEach(() => {
  useAuthStore.setState(useAuthStore.getInitialState());
  useClockStore.setState({ serverOffsetMs: 0 });
  clearUserData();
  queryClient.clear();
});

/**
 * Renders the whole app on a fake device, and resolves once it has started. `storedState` maps
 * store names to their saved state in format version 1. Takes the options of `createFakeDevice`
 * too. Without an `apiUrl`, the device is offline.
 */
export async function renderApp({ storedState, ...deviceOptions } = {}) {
  const statesByName = { preferences: { language: 'en', hasOnboarded: true }, ...storedState };
  for (const [name, state] of Object.entries(statesByName)) {
    await AsyncStorage.setItem(`perron.${name}`, JSON.stringify({ state, version: 1 }));
  }
  const { device, controls } = createFakeDevice(deviceOptions);

  render(
    <SafeAreaProvider>
      <App device={device} />
    </SafeAreaProvider>,
  );
  await act(() => initializeApp(device));
  return { device, controls };
}
