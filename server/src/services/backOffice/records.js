import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { getRefundError } from '@perron/rules/orders';
import { getTicketStatus } from '@perron/rules/tickets';
import { swipeTrips } from '../../models/swipeTrips.js';
import {
  findOrders,
  getOrderRecord,
  listLatestOrders,
  normalizeSearchText,
} from '../orders/orderLookup.js';
import { getSwipeTripRecord } from '../swipe/trips.js';
import { checkQrPayload } from '../tickets/inspection.js';
import { listSubjectEntries, recordAction, recordView } from './auditLog.js';

async function findSwipeTripId({ database }, text) {
  const id = z.guid().safeParse(normalizeSearchText(text)).data;
  const exists = id && (await database.$count(swipeTrips, eq(swipeTrips.id, id))) > 0;
  return exists ? id : null;
}

/** Returns the matching orders or, for a running or free swipe trip, which has no order, its id. */
export async function searchRecords(context, text) {
  if (text === '') return { matches: await listLatestOrders(context), swipeTripId: null };
  const matches = await findOrders(context, text);
  return {
    matches,
    swipeTripId: matches.length === 0 ? await findSwipeTripId(context, text) : null,
  };
}

export async function openOrder(context, agent, orderId) {
  const record = await getOrderRecord(context, orderId);
  const { swipeTripId } = record.order;
  const now = context.clock.now();
  await recordView(context, agent, { orderId, swipeTripId });
  return {
    ...record,
    tickets: record.tickets.map((ticket) => ({ ...ticket, status: getTicketStatus(ticket, now) })),
    trip: swipeTripId && (await getSwipeTripRecord(context, swipeTripId)).trip,
    refundError: getRefundError(record.order, now),
    auditLog: await listSubjectEntries(context, { orderId, swipeTripId }),
  };
}

export async function openSwipeTrip(context, agent, swipeTripId) {
  const record = await getSwipeTripRecord(context, swipeTripId);
  const subject = { orderId: record.trip.orderId, swipeTripId };
  await recordView(context, agent, subject);
  return { ...record, auditLog: await listSubjectEntries(context, subject) };
}

export async function checkTicket(context, agent, payload) {
  const result = await checkQrPayload(context, payload);
  await recordAction(context, context.database, agent, {
    action: 'ticket_checked',
    orderId: result.ticket?.orderId,
    swipeTripId: result.claims?.kind === 'swipe' ? result.claims.id : null,
    note: result.verdict,
  });
  return result;
}
