import { clamp } from 'date-fns/clamp';
import { subDays } from 'date-fns/subDays';
import { and, eq, gte } from 'drizzle-orm';
import { findSwipeStop } from '@perron/planner/swipe/swipeStops';
import { isSwipeOutLate, isTripOverdue, SWIPE_RADIUS_METERS } from '@perron/rules/swipe';
import { ApiError } from '../../ApiError.js';
import { swipeTrips } from '../../models/swipeTrips.js';
import { getSwipeArea } from './area.js';
import { closeAtMaximumFare } from './autoClose.js';
import { billTrip, collectFare } from './charges.js';
import { createDisputeChanges } from './disputes.js';
import { listEndStopChoices, priceTrip } from './fares.js';
import { findTripOrder, lockOwnTrip, updateTrip } from './trips.js';

const UNVERIFIED_LIMIT = { count: 2, windowDays: 30 };

/** Returns the stop in range of `position`, or else the traveller's pick among the nearest. */
function resolveEndStop({ network }, trip, { position, stopId }) {
  if (!position) {
    const namedStop = findSwipeStop(network, stopId);
    if (!namedStop) throw new ApiError('swipe_stop_required', { choices: [] });
    return namedStop;
  }
  const choices = listEndStopChoices(network, trip, position);
  if (choices[0].distanceMeters <= SWIPE_RADIUS_METERS) return choices[0].stop;
  const choice = choices.find(({ stop }) => stop.stopId === stopId);
  if (!choice) throw new ApiError('swipe_stop_required', { choices });
  return choice.stop;
}

async function hasReachedUnverifiedLimit(transaction, userId, now) {
  const unverifiedCount = await transaction.$count(
    swipeTrips,
    and(
      eq(swipeTrips.userId, userId),
      eq(swipeTrips.isUnverified, true),
      gte(swipeTrips.startedAt, subDays(now, UNVERIFIED_LIMIT.windowDays)),
    ),
  );
  return unverifiedCount >= UNVERIFIED_LIMIT.count;
}

async function endRunningTrip(context, transaction, { area, trip, request }) {
  const { endedAt, receivedAt, position } = request;
  const endStop = resolveEndStop(area, trip, request);
  const isUnverified = !position || isSwipeOutLate(endedAt, receivedAt);

  if (isUnverified && (await hasReachedUnverifiedLimit(transaction, trip.userId, receivedAt))) {
    return billTrip(context, transaction, trip, {
      ...createDisputeChanges(area, trip, { stop: endStop, endedAt, receivedAt }),
      fareCents: trip.maximumFareCents,
      endedAt,
      isUnverified,
    });
  }
  const { fareCents, distanceMeters } = priceTrip(area, trip, endStop, receivedAt);
  return billTrip(context, transaction, trip, {
    status: 'completed',
    endStop,
    distanceMeters,
    fareCents,
    endedAt,
    isUnverified,
  });
}

/** A swipe-out that was made in time but arrived after the auto-close disputes the trip. */
async function claimEndedTrip(transaction, { area, trip, request }) {
  const { endedAt, receivedAt } = request;
  const order = await findTripOrder(transaction, trip);
  const isClaimable =
    trip.status === 'auto_closed' && trip.startStop && !isTripOverdue(trip, endedAt);
  if (!isClaimable) return { trip, order };

  const stop = resolveEndStop(area, trip, request);
  const changes = createDisputeChanges(area, trip, { stop, endedAt, receivedAt });
  return {
    trip: await updateTrip(transaction, trip.id, { ...changes, isUnverified: true }),
    order,
  };
}

/** Ends and charges a trip, and returns its record. Repeating the call changes nothing. */
export async function swipeOut(context, userId, tripId, { position, stopId, endedAt }) {
  const area = await getSwipeArea(context);
  const receivedAt = context.clock.now();

  const record = await context.database.transaction(async (transaction) => {
    let trip = await lockOwnTrip(transaction, userId, tripId);
    // The deadline decides, whether or not the auto-close job has run yet.
    if (trip.status === 'in_progress' && isTripOverdue(trip, receivedAt)) {
      await closeAtMaximumFare(context, transaction, [trip]);
      trip = await lockOwnTrip(transaction, userId, tripId);
    }
    const claimedAt = clamp(endedAt ?? receivedAt, { start: trip.startedAt, end: receivedAt });
    const request = { position, stopId, endedAt: claimedAt, receivedAt };
    return trip.status === 'in_progress'
      ? endRunningTrip(context, transaction, { area, trip, request })
      : claimEndedTrip(transaction, { area, trip, request });
  });
  return collectFare(context, record);
}
