import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { getDistanceMeters } from '@perron/rules/geometry';
import { SWIPE_RADIUS_METERS, swipeInSchema, swipeOutSchema } from '@perron/rules/swipe';
import { ApiError } from '@perron/server/ApiError';
import { MAASTRICHT, VALKENBURG } from './fixedData.js';
import { findById, requireUser } from './lookups.js';

const FIXED_FARE_CENTS = 320;

function findStopAt(position, errorCode) {
  const stop = [MAASTRICHT, VALKENBURG].find(
    (candidate) => position && getDistanceMeters(candidate, position) <= SWIPE_RADIUS_METERS,
  );
  if (!stop) throw new ApiError(errorCode);
  return stop;
}

export const swipeRoutes = Router();

swipeRoutes.post('/api/swipe/trips', requireUser, ({ context, user, body }, res) => {
  const startStop = findStopAt(swipeInSchema.parse(body), 'swipe_outside_area');
  if (user.savedMethods.length === 0) throw new ApiError('swipe_payment_method_required');
  if (user.swipeTrips.some(({ status }) => status === 'in_progress')) {
    throw new ApiError('swipe_trip_running');
  }
  const trip = {
    id: randomUUID(),
    userId: user.profile.id,
    status: 'in_progress',
    startStop,
    endStop: null,
    startedAt: context.clock.now(),
    endedAt: null,
    fareCents: null,
    orderId: null,
  };
  user.swipeTrips.unshift(trip);
  res.status(201).json({ trip });
});

swipeRoutes.post(
  '/api/swipe/trips/:id/end',
  requireUser,
  ({ context, user, params, body }, res) => {
    const trip = findById(user.swipeTrips, params.id);
    Object.assign(trip, {
      status: 'completed',
      endStop: findStopAt(swipeOutSchema.parse(body).position, 'swipe_stop_required'),
      endedAt: context.clock.now(),
      fareCents: FIXED_FARE_CENTS,
      orderId: randomUUID(),
    });
    res.json({ trip });
  },
);
