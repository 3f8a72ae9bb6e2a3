import { addHours } from 'date-fns/addHours';
import { z } from 'zod';
import { MAX_PLACE_QUERY_LENGTH, pointQuerySchema, pointSchema, stopIdSchema } from './places.js';

export const SWIPE_RADIUS_METERS = 150;
export const MAX_TRIP_HOURS = 4;
const FREE_CANCELLATION_MS = 2 * 60_000;

const LATE_SWIPE_OUT_MS = 2 * 60_000;

export const swipeInSchema = pointSchema;
export const swipePositionQuerySchema = pointQuerySchema;

/** `position` is null without location. `stopId` is the traveller's pick when no stop is near. */
export const swipeOutSchema = z.object({
  position: pointSchema.nullish(),
  stopId: stopIdSchema.nullish(),
  endedAt: z.iso.datetime({ offset: true }).pipe(z.coerce.date()).optional(),
});

export const swipeDisputeSchema = z.object({ stopId: stopIdSchema });
export const swipeStopSearchSchema = z.object({
  q: z.string().trim().min(1).max(MAX_PLACE_QUERY_LENGTH),
});
export const swipeHistoryQuerySchema = z.object({ cursor: z.guid().optional() });

/** Returns the instant from which `trip` can only end at the maximum fare. */
export function getAutoCloseTime(trip) {
  return addHours(trip.startedAt, MAX_TRIP_HOURS);
}

export function isTripOverdue(trip, now) {
  return now >= getAutoCloseTime(trip);
}

/** Whether a swipe-out at the start stop that the server receives at `now` costs nothing. */
export function isCancellationFree(trip, now) {
  return now - new Date(trip.startedAt) <= FREE_CANCELLATION_MS;
}

export function isSwipeOutLate(endedAt, receivedAt) {
  return receivedAt - endedAt > LATE_SWIPE_OUT_MS;
}
