import { useMutation, useQuery } from '@tanstack/react-query';
import { getDeviceLanguage } from '../i18n/i18n';
import { useAuthStore, useIsSignedIn } from '../stores/authStore';
import { usePreferencesStore } from '../stores/preferencesStore';
import { api } from './client';
import { queryClient } from './queryClient';

export function getAppLanguage() {
  return usePreferencesStore.getState().language ?? getDeviceLanguage();
}

/** Loads the user, and gives the account the app's language, which mails and payment pages use. */
export const profileQuery = {
  queryKey: ['profile'],
  async queryFn({ signal }) {
    const { user } = await api.get('/me', undefined, { signal });
    useAuthStore.setState({ user });
    const language = getAppLanguage();
    if (user.language !== language) await api.patch('/me', { language });
    return user;
  },
};

/** Cancels a request in flight first, because it may carry the previous language. */
export async function refreshProfile() {
  await queryClient.cancelQueries({ queryKey: profileQuery.queryKey });
  await queryClient.prefetchQuery(profileQuery);
}

export function useProfile() {
  return useQuery({ ...profileQuery, enabled: useIsSignedIn() });
}

export function useUpdateProfile() {
  return useMutation({
    mutationFn: (changes) => api.patch('/me', changes),
    onSuccess({ user }) {
      useAuthStore.setState({ user });
      queryClient.setQueryData(profileQuery.queryKey, user);
    },
  });
}
