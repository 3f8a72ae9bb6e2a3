import { subHours } from 'date-fns/subHours';
import { and, eq, gt, isNotNull } from 'drizzle-orm';
import { MAX_TRIP_HOURS } from '@perron/rules/swipe';
import { getTicketStatus } from '@perron/rules/tickets';
import { swipeTrips } from '../../models/swipeTrips.js';
import { tickets } from '../../models/tickets.js';
import { verifyQrPayload } from './qrPayloads.js';
import { signText } from './signingKeys.js';

const VERDICTS = {
  upcoming: 'not_yet_valid',
  active: 'valid',
  expired: 'expired',
  refunded: 'refunded',
};
const FORGED = { verdict: 'forged', claims: null, ticket: null };

async function checkTicket({ database, clock }, claims) {
  const [ticket] = await database.select().from(tickets).where(eq(tickets.id, claims.id));
  if (!ticket) return FORGED;
  // The stored validity counts, because a phone that is offline has not received an extension.
  const verdict = VERDICTS[getTicketStatus(ticket, clock.now())];
  return { verdict, claims: { ...claims, validUntil: ticket.validUntil }, ticket };
}

async function checkSwipeTrip({ database, clock }, claims) {
  const [trip] = await database.select().from(swipeTrips).where(eq(swipeTrips.id, claims.id));
  if (!trip) return FORGED;
  const verdict = trip.endedAt ? 'expired' : VERDICTS[getTicketStatus(claims, clock.now())];
  return { verdict, claims, ticket: null };
}

/** Returns `{ verdict, claims, ticket }` for the text of a QR code. */
export async function checkQrPayload(context, payload) {
  const claims = verifyQrPayload(context, payload.trim());
  if (!claims) return FORGED;
  return claims.kind === 'ticket' ? checkTicket(context, claims) : checkSwipeTrip(context, claims);
}

/** Returns the signed ids of refunded tickets and ended swipe trips whose payloads have not expired. */
export async function getRevocationList(context) {
  const { database, clock, settings } = context;
  const now = clock.now();
  const refundedTickets = await database
    .select({ id: tickets.id })
    .from(tickets)
    .where(and(eq(tickets.status, 'refunded'), gt(tickets.validUntil, now)));
  const endedTrips = await database
    .select({ id: swipeTrips.id })
    .from(swipeTrips)
    .where(
      and(isNotNull(swipeTrips.endedAt), gt(swipeTrips.startedAt, subHours(now, MAX_TRIP_HOURS))),
    );

  const list = JSON.stringify({
    issuedAt: now,
    ticketIds: refundedTickets.map(({ id }) => id),
    swipeTripIds: endedTrips.map(({ id }) => id),
  });
  return { keyId: settings.ticketSigningKey.keyId, list, signature: signText(context, list) };
}
