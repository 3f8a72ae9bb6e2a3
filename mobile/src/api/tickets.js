import { useQuery } from '@tanstack/react-query';
import { useIsSignedIn } from '../stores/authStore';
import { replaceTickets, useTicketStore } from '../stores/ticketStore';
import { api } from './client';
import { queryClient } from './queryClient';

export const ticketsQuery = {
  queryKey: ['tickets'],
  async queryFn({ signal }) {
    const { tickets } = await api.get('/tickets', undefined, { signal });
    replaceTickets(tickets);
    return tickets;
  },
};

/** Returns the `tickets` on the phone, and the `query` that refreshes them while signed in. */
export function useTickets() {
  const query = useQuery({ ...ticketsQuery, enabled: useIsSignedIn() });
  return { tickets: useTicketStore((state) => state.tickets), query };
}

/** Cancels a request in flight first, because its response may predate the latest change. */
export async function refreshTickets() {
  await queryClient.cancelQueries({ queryKey: ticketsQuery.queryKey });
  await queryClient.prefetchQuery(ticketsQuery);
}
