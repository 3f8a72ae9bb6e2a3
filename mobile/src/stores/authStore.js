import { createPersistedStore } from './createPersistedStore';

/**
 * `status` is `signedOut`, `signedIn` or `expired`. An expired session keeps its user and tickets.
 * The token is saved in the secure store only.
 */
export const useAuthStore = createPersistedStore(
  'auth',
  { status: 'signedOut', token: null, user: null },
  { partialize: ({ user }) => ({ user }) },
);

export function useIsSignedIn() {
  return useAuthStore((state) => state.status === 'signedIn');
}

export function useUser() {
  return useAuthStore((state) => state.user);
}
