import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { getRefundError } from '@perron/rules/orders';
import { getTicketStatus } from '@perron/rules/tickets';
import { swipeTrips } from '../../models/swipeTrips.js';
import { users } from '../../models/users.js';
import {
  findOrders,
  getOrderRecord,
  listLatestOrders,
  normalizeSearchText,
} from '../orders/orderLookup.js';
import { getDisputeHistory } from '../swipe/disputes.js';
import { findRunningTrip, getSwipeTripRecord } from '../swipe/trips.js';
import { checkQrPayload } from '../tickets/inspection.js';
import { listSubjectEntries, recordAction, recordView } from './auditLog.js';

async function findSwipeTripId({ database }, text) {
  const id = z.guid().safeParse(normalizeSearchText(text)).data;
  const exists = id && (await database.$count(swipeTrips, eq(swipeTrips.id, id))) > 0;
  return exists ? id : null;
}

async function findRunningTripByEmail({ database }, text) {
  const [user] = await database
    .select()
    .from(users)
    .where(eq(users.email, normalizeSearchText(text)));
  return user ? findRunningTrip(database, user.id) : null;
}

/**
 * Returns the orders that match `text`. A running or free swipe trip has no order: its id gives
 * `swipeTripId`, and its traveller's address gives `runningTrip`.
 */
export async function searchRecords(context, text) {
  if (text === '') return { matches: await listLatestOrders(context) };
  const matches = await findOrders(context, text);
  return {
    matches,
    swipeTripId: matches.length === 0 ? await findSwipeTripId(context, text) : null,
    runningTrip: await findRunningTripByEmail(context, text),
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
  return {
    ...record,
    disputeHistory: await getDisputeHistory(context, record.trip),
    auditLog: await listSubjectEntries(context, subject),
  };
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
