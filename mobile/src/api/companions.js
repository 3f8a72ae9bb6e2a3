import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsSignedIn } from '../stores/authStore';
import {
  removeStoredCompanion,
  replaceCompanions,
  storeCompanion,
  useCompanionStore,
} from '../stores/companionStore';
import { api } from './client';
import { queryClient } from './queryClient';

export const companionsQuery = {
  queryKey: ['companions'],
  async queryFn({ signal }) {
    const { companions } = await api.get('/companions', undefined, { signal });
    replaceCompanions(companions);
    return companions;
  },
};

/** A query result whose `data` is the phone's copy, so that it is also there offline. */
export function useCompanions() {
  const { error, isError, isFetching, refetch } = useQuery({
    ...companionsQuery,
    enabled: useIsSignedIn(),
  });
  const companions = useCompanionStore((state) => state.companions);
  return { data: companions ?? undefined, error, isError, isFetching, refetch };
}

function refreshCompanions() {
  queryClient.invalidateQueries({ queryKey: companionsQuery.queryKey });
}

/** Updates the companion with `companionId`, or adds one if it is undefined. */
export function useSaveCompanion(companionId) {
  return useMutation({
    mutationFn: (fields) =>
      companionId ? api.put(`/companions/${companionId}`, fields) : api.post('/companions', fields),
    onSuccess: ({ companion }) => storeCompanion(companion),
    onSettled: refreshCompanions,
  });
}

export function useDeleteCompanion() {
  return useMutation({
    mutationFn: (companionId) => api.delete(`/companions/${companionId}`),
    onSuccess: (_response, companionId) => removeStoredCompanion(companionId),
    onSettled: refreshCompanions,
  });
}
