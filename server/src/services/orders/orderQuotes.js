import { and, eq, inArray } from 'drizzle-orm';
import { summarizeJourney } from '@perron/rules/orderJourneys';
import { getSaleError } from '@perron/rules/orders';
import { getTicketValidity } from '@perron/rules/tickets';
import { priceOrder } from '@perron/rules/totals';
import { ApiError } from '../../ApiError.js';
import { companions } from '../../models/companions.js';
import { getTravellerName } from '../accounts/users.js';
import { getFareTable } from '../planning/fareTables.js';
import { getJourney } from '../planning/journeys.js';

async function getCompanions(database, userId, companionIds) {
  if (companionIds.length === 0) return [];
  const rows = await database
    .select()
    .from(companions)
    .where(and(eq(companions.userId, userId), inArray(companions.id, companionIds)));
  if (rows.length !== companionIds.length) throw new ApiError('not_found');
  return companionIds.map((id) => rows.find((row) => row.id === id));
}

async function getTravellers(database, user, { includeSelf, companionIds }) {
  const buyer = { name: getTravellerName(user), birthDate: user.birthDate };
  const selectedCompanions = await getCompanions(database, user.id, companionIds);
  return includeSelf ? [buyer, ...selectedCompanions] : selectedCompanions;
}

/** Prices `request` on the live journey. Returns the order's columns, or throws the refusal. */
export async function quoteOrder(context, user, request) {
  const journey = await getJourney(context, request.journeyId);
  const saleError = getSaleError(journey, context.clock.now());
  if (saleError) throw new ApiError(saleError);

  const { classMultipliers } = await getFareTable(context);
  const people = await getTravellers(context.database, user, request);
  const { travellers, ticketCount, totalCents } = priceOrder(journey, people, classMultipliers);
  if (ticketCount === 0) throw new ApiError('no_paying_traveller');
  if (totalCents !== request.expectedTotalCents)
    throw new ApiError('price_changed', { totalCents });

  return {
    journeyId: request.journeyId,
    journey: summarizeJourney(journey),
    travellers: travellers.map(({ name, fareClass, priceCents }) => ({
      name,
      fareClass,
      priceCents,
    })),
    totalCents,
    ...getTicketValidity(journey),
  };
}
