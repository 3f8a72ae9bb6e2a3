import { createPersistedStore } from './createPersistedStore';
import { resetWithUserData } from './userData';

/** The phone's copy of the tickets. Screens read only this, so they work offline and after a 401. */
export const useTicketStore = createPersistedStore('tickets', { tickets: [] });
resetWithUserData(useTicketStore);

export function replaceTickets(tickets) {
  useTicketStore.setState({ tickets });
}

export function saveOrderTickets(order) {
  useTicketStore.setState(({ tickets }) => ({
    tickets: [...tickets.filter((ticket) => ticket.orderId !== order.id), ...order.tickets],
  }));
}
