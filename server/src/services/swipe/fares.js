import { priceDistance } from '@perron/planner/fares/pricing';
import { findSwipePath } from '@perron/planner/swipe/swipePath';
import { findNearestSwipeStops } from '@perron/planner/swipe/swipeStops';
import { getDistanceMeters } from '@perron/rules/geometry';
import { isCancellationFree, SWIPE_RADIUS_METERS } from '@perron/rules/swipe';
import { getClassFareCents } from '@perron/rules/totals';
import { ApiError } from '../../ApiError.js';
import { getSwipeArea } from './area.js';
import { getOwnTripRecord } from './trips.js';

const STOP_CHOICE_COUNT = 4;

/**
 * Returns `{ stop, distanceMeters }` for the stops nearest to `position`. While the start stop is in
 * range it is the only choice, because GPS drift between two stops is not a ride.
 */
export function listEndStopChoices(network, trip, position) {
  const choices = findNearestSwipeStops(network, position, STOP_CHOICE_COUNT);
  const startChoice = choices.find(
    ({ stop, distanceMeters }) =>
      stop.stopId === trip.startStop.stopId && distanceMeters <= SWIPE_RADIUS_METERS,
  );
  return startChoice ? [startChoice] : choices;
}

/**
 * Returns `{ stops, distanceMeters, mode, fareCents }` for ending `trip` at `endStop`, when the
 * server learns of it at `receivedAt`.
 */
export function priceTrip({ network, fareTable, operator }, trip, endStop, receivedAt) {
  const path = findSwipePath(network, trip.startStop, endStop);
  // A station and the bus stop in front of it are one place to a traveller who has not moved.
  const isAtStartStop = getDistanceMeters(trip.startStop, endStop) <= SWIPE_RADIUS_METERS;
  if (isAtStartStop && isCancellationFree(trip, receivedAt)) return { ...path, fareCents: 0 };

  const { mode } = path;
  const distanceMeters = isAtStartStop ? 0 : path.distanceMeters;
  const adultCents = priceDistance(fareTable, { operatorId: operator.id, mode, distanceMeters });
  const classCents = getClassFareCents(adultCents, trip.fareClass, fareTable.classMultipliers);
  return { ...path, fareCents: Math.min(classCents, trip.maximumFareCents) };
}

/** Returns what a running trip would cost if it ended now at the stop nearest to `position`. */
export async function quoteFare(context, userId, tripId, position) {
  const { trip } = await getOwnTripRecord(context, userId, tripId);
  if (trip.status !== 'in_progress') throw new ApiError('not_found');
  const area = await getSwipeArea(context);
  const [{ stop }] = listEndStopChoices(area.network, trip, position);
  return { nearestStop: stop, ...priceTrip(area, trip, stop, context.clock.now()) };
}
