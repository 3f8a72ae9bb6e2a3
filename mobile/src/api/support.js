import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsSignedIn } from '../stores/authStore';
import { clearSentDraft } from '../stores/chatDraftStore';
import { useSupportStore } from '../stores/supportStore';
import { api } from './client';
import { queryClient } from './queryClient';
import { usePolledQuery } from './usePolledQuery';

const MESSAGES_KEY = ['support', 'messages'];
const UNREAD_KEY = ['support', 'unread'];
const MESSAGES_POLL_INTERVAL_MS = 3000;
const UNREAD_POLL_INTERVAL_MS = 30_000;

const DETAILS_QUERY = {
  queryKey: ['support', 'details'],
  async queryFn() {
    const { hours, phone } = await api.get('/support/hours');
    useSupportStore.setState({ hours, phone });
    return { hours, phone };
  },
};

/** Runs at start-up, so that Call has its number when Help is first opened offline. */
export function prefetchSupportDetails() {
  return queryClient.prefetchQuery(DETAILS_QUERY);
}

/** Returns the stored `{ hours, phone }`, and refreshes them in the background. */
export function useSupportDetails() {
  useQuery(DETAILS_QUERY);
  return useSupportStore();
}

export function useUnreadMessageCount() {
  const isSignedIn = useIsSignedIn();
  const { data } = useQuery({
    queryKey: UNREAD_KEY,
    queryFn: () => api.get('/support/unread'),
    enabled: isSignedIn,
    refetchInterval: UNREAD_POLL_INTERVAL_MS,
  });
  return isSignedIn ? (data?.unreadCount ?? 0) : 0;
}

export function useChatMessages() {
  return usePolledQuery({
    queryKey: MESSAGES_KEY,
    queryFn: async () => (await api.get('/support/messages')).messages,
    refetchInterval: MESSAGES_POLL_INTERVAL_MS,
  });
}

export function useSendMessage() {
  return useMutation({
    mutationFn: (message) => api.post('/support/messages', message),
    async onSuccess({ messages }, { clientId }) {
      // A poll that started before the message was stored would hide it again.
      await queryClient.cancelQueries({ queryKey: MESSAGES_KEY });
      queryClient.setQueryData(MESSAGES_KEY, messages);
      clearSentDraft(clientId);
    },
  });
}

export function useMarkMessagesRead() {
  return useMutation({
    mutationFn: (lastMessageId) => api.post('/support/read-receipts', { lastMessageId }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: UNREAD_KEY }),
  });
}
