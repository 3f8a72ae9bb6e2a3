import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsSignedIn } from '../stores/authStore';
import { usePaymentPollInterval } from '../stores/paymentPollStore';
import { api } from './client';
import { queryClient } from './queryClient';

export function usePaymentOptions() {
  return useQuery({
    queryKey: ['paymentOptions'],
    queryFn: async () => (await api.get('/payment-options')).options,
  });
}

export function useSavedMethods() {
  return useQuery({
    queryKey: ['savedMethods'],
    queryFn: async () => (await api.get('/payment-methods')).paymentMethods,
    enabled: useIsSignedIn(),
  });
}

function refreshSavedMethods() {
  return queryClient.invalidateQueries({ queryKey: ['savedMethods'] });
}

export function useRemoveSavedMethod() {
  return useMutation({
    mutationFn: (methodId) => api.delete(`/payment-methods/${methodId}`),
    onSuccess: refreshSavedMethods,
  });
}

export function useStartMethodSetup() {
  return useMutation({ mutationFn: (request) => api.post('/payment-methods/setups', request) });
}

/** Follows the saving of a payment method while the payment poll runs. */
export function useMethodSetup(setupId) {
  const pollInterval = usePaymentPollInterval();
  return useQuery({
    queryKey: ['methodSetup', setupId],
    async queryFn() {
      const { setup } = await api.get(`/payment-methods/setups/${setupId}`);
      if (setup.status === 'saved') await refreshSavedMethods();
      return setup;
    },
    enabled: useIsSignedIn() && Boolean(setupId),
    refetchInterval: ({ state }) => state.data?.status === 'pending' && pollInterval,
  });
}
