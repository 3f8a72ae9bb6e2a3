import { getDelayMinutes, MINUTE_MS } from '../journeys.js';
import { getVehicleRides, hasFreshPosition } from './vehicleRides.js';

const LEAVE_LEAD_MS = 3 * MINUTE_MS;
const GET_OFF_LEAD_MS = 2 * MINUTE_MS;
const LONG_HOP_MS = 5 * MINUTE_MS;
const POSITION_INTERVAL_MS = 30_000;
const MAX_AT_RISK_SPARE_MINUTES = 1;
const IMMEDIATELY = 0;

function createAlertId(leg, ...parts) {
  return [leg.serviceDate, leg.tripId, ...parts].join(':');
}

function getBoardingAlert(ride, previousRide, journey) {
  const { firstLeg } = ride;
  return {
    id: createAlertId(firstLeg, 'board'),
    type: previousRide ? 'transfer' : 'leave',
    at: previousRide
      ? Date.parse(previousRide.lastLeg.arriveAt)
      : Date.parse(journey.departAt) - LEAVE_LEAD_MS,
    expiresAt: Date.parse(firstLeg.departAt),
  };
}

/** Returns when to alert if no position shows that the vehicle left the penultimate stop. */
function getFallbackTime({ lastLeg, penultimateStop }, now) {
  const timetableTime = Date.parse(lastLeg.arriveAt) - GET_OFF_LEAD_MS;
  if (!hasFreshPosition(lastLeg, now)) return Math.max(timetableTime, Date.parse(lastLeg.departAt));
  // Each new position postpones the fallback, so it fires only if positions stop coming.
  const nextPositionTime = Date.parse(lastLeg.live.updatedAt) + POSITION_INTERVAL_MS;
  return Math.max(timetableTime, Date.parse(penultimateStop.departAt), nextPositionTime);
}

function getGetOffAlerts(ride, now) {
  const { lastLeg, penultimateStop } = ride;
  const arrivalTime = Date.parse(lastLeg.arriveAt);
  const id = createAlertId(lastLeg, 'get-off', lastLeg.toStop.label);
  const alert = { id, type: 'getOff', expiresAt: Infinity };
  if (!penultimateStop.isDepartureReported) return [{ ...alert, at: getFallbackTime(ride, now) }];

  const isLongHop = arrivalTime - Date.parse(penultimateStop.departAt) > LONG_HOP_MS;
  if (!isLongHop) return [{ ...alert, at: IMMEDIATELY }];
  const reminderTime = arrivalTime - GET_OFF_LEAD_MS;
  return [
    { ...alert, id: `${id}:early`, at: IMMEDIATELY, expiresAt: reminderTime },
    { ...alert, at: reminderTime },
  ];
}

function getPlatformAlerts({ firstLeg, lastLeg }, deliveredAlertIds) {
  const ends = [
    ['departurePlatform', firstLeg, firstLeg.platform, firstLeg.plannedPlatform, firstLeg.departAt],
    [
      'arrivalPlatform',
      lastLeg,
      lastLeg.arrivalPlatform,
      lastLeg.plannedArrivalPlatform,
      lastLeg.arriveAt,
    ],
  ];
  return ends.flatMap(([type, leg, platform, plannedPlatform, instant]) => {
    const idPrefix = createAlertId(leg, type, '');
    // After one change, a return to the planned platform is a change too.
    const wasAnnounced = deliveredAlertIds.some((id) => id.startsWith(idPrefix));
    const hasChanged =
      platform && plannedPlatform && (platform !== plannedPlatform || wasAnnounced);
    if (!hasChanged) return [];
    return {
      id: idPrefix + platform,
      type,
      at: IMMEDIATELY,
      expiresAt: Date.parse(instant),
      platform,
      plannedPlatform,
    };
  });
}

/** A tight connection is at risk only if a delay has made it tighter than planned. */
function getRiskAlerts({ firstLeg }, { lastLeg: feederLeg }) {
  const lostMinutes =
    getDelayMinutes(feederLeg.plannedArriveAt, feederLeg.arriveAt) -
    getDelayMinutes(firstLeg.plannedDepartAt, firstLeg.departAt);
  if (lostMinutes <= 0 || firstLeg.spareMinutes > MAX_AT_RISK_SPARE_MINUTES) return [];
  const id = createAlertId(firstLeg, 'at-risk');
  return [
    { id, type: 'connectionAtRisk', at: IMMEDIATELY, expiresAt: Date.parse(firstLeg.departAt) },
  ];
}

function getDisruptionAlert(ride) {
  const id = createAlertId(ride.firstLeg, ride.disruption);
  return { id, type: 'disruption', at: IMMEDIATELY, expiresAt: Infinity, ride };
}

/**
 * Returns the current and future alerts of `journey` as `{ id, type, at, ride }`. An alert is due
 * once `at <= now` (ms), and keeps its `id` when times change. Alerts end at the first disruption.
 */
export function getAlerts(journey, now, deliveredAlertIds = []) {
  const rides = getVehicleRides(journey, now);
  const alerts = [];
  for (const [rideIndex, ride] of rides.entries()) {
    if (ride.disruption) {
      alerts.push(getDisruptionAlert(ride));
      break;
    }
    if (ride.alightingStop.isPassed) continue;
    const previousRide = rides[rideIndex - 1];
    const rideAlerts = [
      getBoardingAlert(ride, previousRide, journey),
      ...(previousRide ? getRiskAlerts(ride, previousRide) : []),
      ...getPlatformAlerts(ride, deliveredAlertIds),
      ...getGetOffAlerts(ride, now),
    ];
    alerts.push(...rideAlerts.map((alert) => ({ ...alert, ride })));
  }
  return alerts.filter((alert) => now < alert.expiresAt);
}
