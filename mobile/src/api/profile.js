import { useMutation, useQuery } from '@tanstack/react-query';
import { getDeviceLanguage } from '../i18n/i18n';
import { isCurrentUser, useAuthStore, useIsSignedIn } from '../stores/authStore';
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

export function useProfile() {
  return useQuery({ ...profileQuery, enabled: useIsSignedIn() });
}

export function useUpdateProfile() {
  return useMutation({
    mutationFn: (changes) => api.patch('/me', changes),
    onSuccess({ user }) {
      if (!isCurrentUser(user.id)) return;
      useAuthStore.setState({ user });
      queryClient.setQueryData(profileQuery.queryKey, user);
    },
  });
}
