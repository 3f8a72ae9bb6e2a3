import { differenceInHours } from 'date-fns/differenceInHours';
import { eq } from 'drizzle-orm';
import { getTicketValidity } from '@perron/rules/tickets';
import { ApiError } from '../../ApiError.js';
import { processDueRows } from '../../database/processDueRows.js';
import { orders } from '../../models/orders.js';
import { tickets } from '../../models/tickets.js';
import { lockOrder, recordEvent, updateOrder } from '../orders/orderRows.js';
import { getJourney } from '../planning/journeys.js';
import { signTicket } from './ticketIssuing.js';

// The lease is also the interval between checks. It is well within the 60 minutes after arrival.
const ARRIVAL_QUEUE = { table: orders, dueColumn: 'arrivalCheckDueAt', leaseSeconds: 5 * 60 };
// A journey further ahead has no delay worth reopening it for.
const LOOKAHEAD_HOURS = 2;

/** Returns null if the journey cannot be reopened, as after a timetable change. */
async function getLiveValidUntil(context, journeyId) {
  try {
    return getTicketValidity(await getJourney(context, journeyId)).validUntil;
  } catch (error) {
    if (error instanceof ApiError) return null;
    throw error;
  }
}

function extendTickets(context, orderId, validUntil) {
  return context.database.transaction(async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    if (order.status !== 'paid' || validUntil <= order.validUntil) return;

    const orderTickets = await transaction
      .select()
      .from(tickets)
      .where(eq(tickets.orderId, orderId));
    for (const ticket of orderTickets) {
      const qrPayload = signTicket(context, { ...ticket, validUntil }, order.journey);
      await transaction
        .update(tickets)
        .set({ validUntil, qrPayload })
        .where(eq(tickets.id, ticket.id));
    }
    await updateOrder(transaction, orderId, { validUntil });
    await recordEvent(context, transaction, orderId, { type: 'tickets_extended' });
  });
}

/** Extends and re-signs the tickets of `order` if its journey now arrives later. Never shortens. */
export async function extendIfDelayed(context, order) {
  const hoursUntilValid = differenceInHours(order.validFrom, context.clock.now());
  if (order.status !== 'paid' || hoursUntilValid >= LOOKAHEAD_HOURS) return;
  const validUntil = await getLiveValidUntil(context, order.journeyId);
  if (validUntil && validUntil > order.validUntil)
    await extendTickets(context, order.id, validUntil);
}

async function checkArrival(context, order) {
  await extendIfDelayed(context, order);
  if (order.validUntil <= context.clock.now()) {
    await updateOrder(context.database, order.id, { arrivalCheckDueAt: null });
  }
}

export function extendDelayedTickets(context) {
  return processDueRows(context, ARRIVAL_QUEUE, checkArrival);
}
