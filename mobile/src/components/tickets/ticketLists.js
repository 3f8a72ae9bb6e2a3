import { getDutchDate } from '@perron/rules/dutchTime';
import { getTicketStatus } from '@perron/rules/tickets';

function compareByValidFrom(first, second) {
  return Date.parse(first.validFrom) - Date.parse(second.validFrom);
}

/** Splits `tickets` by their state at `now`: current ones soonest first, past ones latest first. */
export function groupTicketsByPeriod(tickets, now) {
  const filterByStatus = (...statuses) =>
    tickets.filter((ticket) => statuses.includes(getTicketStatus(ticket, now)));
  return {
    active: filterByStatus('active').sort(compareByValidFrom),
    upcoming: filterByStatus('upcoming').sort(compareByValidFrom),
    past: filterByStatus('expired', 'refunded').sort((first, second) =>
      compareByValidFrom(second, first),
    ),
  };
}

/** Returns SectionList sections, one for each Dutch date of departure. */
export function groupTicketsByDay(tickets) {
  const sections = new Map();
  for (const ticket of tickets) {
    const key = getDutchDate(ticket.journey.departAt);
    if (!sections.has(key)) sections.set(key, { key, departAt: ticket.journey.departAt, data: [] });
    sections.get(key).data.push(ticket);
  }
  return [...sections.values()];
}
