import { focusManager, onlineManager, useMutation } from '@tanstack/react-query';
import { useAuthStore } from '../stores/authStore';
import { usePreferencesStore } from '../stores/preferencesStore';
import { useSwipeStore } from '../stores/swipeStore';
import { clearUserData } from '../stores/userData';
import { api, apiClient } from './client';
import { companionsQuery } from './companions';
import { RequestError } from './errors';
import { getAppLanguage, profileQuery, refreshProfile } from './profile';
import { queryClient } from './queryClient';
import { sendPendingSwipeOut } from './swipe';
import { ticketsQuery } from './tickets';

const TOKEN_KEY = 'authToken';
const DEVICE_QUERY_KEYS = ['location', 'notifications'];

let secureStore = null;

function getAuthorizationHeader() {
  const { token } = useAuthStore.getState();
  return token ? `Bearer ${token}` : null;
}

function canSyncAccount() {
  return useAuthStore.getState().status === 'signedIn' && onlineManager.isOnline();
}

function syncLanguage() {
  if (canSyncAccount()) refreshProfile();
}

/** Refreshes everything of the account that the phone keeps for offline use. */
function syncAccount() {
  if (!canSyncAccount()) return;
  [profileQuery, ticketsQuery, companionsQuery].forEach((query) =>
    queryClient.prefetchQuery(query),
  );
}

function removeUserData() {
  queryClient.removeQueries({
    predicate: ({ queryKey }) => !DEVICE_QUERY_KEYS.includes(queryKey[0]),
  });
  queryClient.getMutationCache().clear();
  clearUserData();
}

async function startSession({ token, user }) {
  const previousUser = useAuthStore.getState().user;
  if (previousUser && previousUser.id !== user.id) removeUserData();
  await secureStore.setItem(TOKEN_KEY, token);
  useAuthStore.setState({ status: 'signedIn', token, user });
  syncAccount();
}

async function expireSession() {
  useAuthStore.setState({ status: 'expired', token: null });
  await secureStore.removeItem(TOKEN_KEY);
}

async function endSession() {
  await secureStore.removeItem(TOKEN_KEY);
  useAuthStore.setState({ status: 'signedOut', token: null, user: null });
  removeUserData();
}

apiClient.interceptors.request.use((config) => {
  config.headers.set('Authorization', getAuthorizationHeader());
  return config;
});

apiClient.interceptors.response.use(undefined, async (error) => {
  // A late 401 for an earlier token must not end the current session.
  const sentHeader = error.config?.headers.get('Authorization');
  const usedCurrentToken = Boolean(sentHeader) && sentHeader === getAuthorizationHeader();
  if (error.response?.status === 401 && usedCurrentToken) await expireSession();
  throw error;
});

/** Saved tickets must open also if the secure store fails, so a failure is retried later. */
async function loadToken(device) {
  try {
    const token = await secureStore.getItem(TOKEN_KEY);
    if (token) useAuthStore.setState({ status: 'signedIn', token });
    syncAccount();
  } catch (error) {
    device.crashReports.captureError(error);
    const unsubscribe = focusManager.subscribe(() => {
      unsubscribe();
      loadToken(device);
    });
  }
}

/** Reads the saved token. The stores must be hydrated first. */
export async function restoreSession(device) {
  secureStore = device.secureStore;
  const { user } = useAuthStore.getState();
  useAuthStore.setState({ status: user ? 'expired' : 'signedOut', token: null });
  onlineManager.subscribe(syncAccount);
  usePreferencesStore.subscribe(syncLanguage);

  // The iOS keychain outlives the app, so a new installation can find an earlier user's token.
  const isNewInstallation = !usePreferencesStore.getState().hasOnboarded;
  await (isNewInstallation ? secureStore.removeItem(TOKEN_KEY) : loadToken(device));
}

/** A swipe-out that is deleted unsent would cost the maximum fare, so it blocks signing out. */
async function finishSwipeOut() {
  await sendPendingSwipeOut();
  if (useSwipeStore.getState().pendingSwipeOut) throw new RequestError('swipe_trip_running');
}

export function useRequestCode() {
  return useMutation({
    mutationFn: (email) => api.post('/auth/codes', { email, language: getAppLanguage() }),
  });
}

export function useSignIn() {
  return useMutation({
    async mutationFn({ email, code }) {
      await startSession(
        await api.post('/auth/tokens', { email, code, language: getAppLanguage() }),
      );
    },
  });
}

export function useSignOut() {
  return useMutation({
    async mutationFn() {
      await finishSwipeOut();
      // Offline, the token cannot be revoked. It is deleted from the phone and later expires.
      if (getAuthorizationHeader()) await Promise.allSettled([api.delete('/auth/tokens/current')]);
      await endSession();
    },
  });
}

export function useDeleteAccount() {
  return useMutation({
    async mutationFn() {
      await api.delete('/me');
      await endSession();
    },
  });
}
