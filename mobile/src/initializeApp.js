import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { apiClient } from './api/client';
import { connectQueryClient, queryClient } from './api/queryClient';
import { restoreSession } from './api/session';
import { prefetchSupportDetails } from './api/support';
import { getGuidance } from './guidance/guidance';
import { activateLanguage, getDeviceLanguage } from './i18n/i18n';
import { setDeviceClock } from './stores/clockStore';
import { hydrateStores } from './stores/createPersistedStore';
import { usePreferencesStore } from './stores/preferencesStore';

const initializationsByDevice = new WeakMap();

async function runInitialization(device) {
  apiClient.defaults.baseURL = `${device.apiUrl}/api`;
  await hydrateStores();
  setDeviceClock(device.clock);
  connectQueryClient(device.network);
  device.clock.subscribe(() => queryClient.invalidateQueries());
  device.location.subscribeToPermission(() =>
    queryClient.invalidateQueries({ queryKey: ['location'] }),
  );
  await Promise.all([
    activateLanguage(usePreferencesStore.getState().language ?? getDeviceLanguage()),
    // A missing icon font must not keep the session from being restored.
    Promise.allSettled([Ionicons.loadFont(), MaterialCommunityIcons.loadFont()]),
  ]);
  await restoreSession(device);
  // Not awaited: the first screen must not wait for the network.
  getGuidance(device).resume();
  prefetchSupportDetails();
}

/** Runs once per `device`. It needs no screen, so a background task can await it too. */
export function initializeApp(device) {
  if (!initializationsByDevice.has(device))
    initializationsByDevice.set(device, runInitialization(device));
  return initializationsByDevice.get(device);
}
