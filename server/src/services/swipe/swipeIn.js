import { FREE_FARE_CLASS, getFareClass } from '@perron/rules/fareClasses';
import { ApiError } from '../../ApiError.js';
import { swipeTrips } from '../../models/swipeTrips.js';
import { lockUser } from '../accounts/users.js';
import { locateInSwipeArea } from './area.js';
import { refreshRunningTrip } from './autoClose.js';
import { assertHasSavedMethod } from './charges.js';
import { findUnpaidRecord } from './trips.js';

async function insertTrip(transaction, { user, area, startStop, startedAt }) {
  const fareClass = getFareClass(user.birthDate, startedAt);
  if (fareClass === FREE_FARE_CLASS) throw new ApiError('no_paying_traveller');
  const [trip] = await transaction
    .insert(swipeTrips)
    .values({
      userId: user.id,
      areaName: area.name,
      operatorId: area.operator.id,
      operatorName: area.operator.name,
      maximumFareCents: area.fareTable.swipeMaximumCents,
      fareClass,
      startStop,
      startedAt,
    })
    // The unique index on running trips decides between simultaneous swipe-ins.
    .onConflictDoNothing()
    .returning();
  if (!trip) throw new ApiError('swipe_trip_running');
  return trip;
}

/** Starts a trip at the stop nearest to `position`. */
export async function swipeIn(context, userId, position) {
  if (await refreshRunningTrip(context, userId)) throw new ApiError('swipe_trip_running');

  const location = await locateInSwipeArea(context, position);
  if (!location) throw new ApiError('swipe_outside_area');
  const { area, nearest } = location;
  if (!nearest.isInRange) throw new ApiError('swipe_too_far', { nearest });

  return context.database.transaction(async (transaction) => {
    // The lock also serializes this with the removal of the last payment method.
    const user = await lockUser(transaction, userId);
    if (await findUnpaidRecord(transaction, userId)) throw new ApiError('swipe_debt_unpaid');
    await assertHasSavedMethod(transaction, userId);
    const startedAt = context.clock.now();
    return insertTrip(transaction, { user, area, startStop: nearest.stop, startedAt });
  });
}

/** Returns what stands between the traveller and a swipe-in: `{ runningTrip, unpaidRecord }`. */
export async function getSwipeStatus(context, userId) {
  const runningTrip = await refreshRunningTrip(context, userId);
  return { runningTrip, unpaidRecord: await findUnpaidRecord(context.database, userId) };
}
