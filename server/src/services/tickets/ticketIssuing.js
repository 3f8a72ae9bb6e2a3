import { randomUUID } from 'node:crypto';
import { getOperators } from '@perron/rules/orderJourneys';
import { needsTicket } from '@perron/rules/totals';
import { tickets } from '../../models/tickets.js';
import { signQrPayload } from './qrPayloads.js';

export function signTicket(context, ticket, { from, to }) {
  return signQrPayload(context, { ...ticket, kind: 'ticket', from: from.label, to: to.label });
}

/** Issues the tickets of `order`, in the transaction that sets it to paid. */
export async function issueTickets(context, transaction, order) {
  const { operatorIds } = getOperators(order.journey);
  const rows = order.travellers.filter(needsTicket).map((traveller, index) => {
    const ticket = {
      id: randomUUID(),
      orderId: order.id,
      position: index + 1,
      travellerName: traveller.name,
      fareClass: traveller.fareClass,
      priceCents: traveller.priceCents,
      operatorIds,
      validFrom: order.validFrom,
      validUntil: order.validUntil,
    };
    return { ...ticket, qrPayload: signTicket(context, ticket, order.journey) };
  });
  await transaction.insert(tickets).values(rows);
}
