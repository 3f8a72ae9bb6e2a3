import { isRide, MINUTE_MS } from '../journeys.js';

const MAX_POSITION_AGE_MS = 3 * MINUTE_MS;

export function hasFreshPosition({ live }, now) {
  return live?.departedStopIndex != null && now - Date.parse(live.updatedAt) <= MAX_POSITION_AGE_MS;
}

function hasNotice(leg, type) {
  return leg.notices.some((notice) => notice.type === type);
}

/** Returns the stops of `leg` except the last. A fresh vehicle position overrides the clock. */
function getDepartureStops(leg, now) {
  const { fromStop, departAt, plannedDepartAt } = leg;
  const boardingStop = {
    ...fromStop,
    arriveAt: departAt,
    departAt,
    plannedDepartAt,
    skipped: false,
  };
  return [boardingStop, ...leg.stops].map((stop, stopIndex) => {
    const isDepartureReported = stopIndex <= (leg.live?.departedStopIndex ?? -1);
    const isDepartureAssumed = !hasFreshPosition(leg, now) && Date.parse(stop.departAt) <= now;
    return {
      ...stop,
      leg,
      isDepartureReported,
      isPassed: isDepartureReported || isDepartureAssumed,
    };
  });
}

function getAlightingStop(leg, previousStop, now) {
  const isReported = (leg.live?.departedStopIndex ?? -1) > leg.stops.length;
  return {
    ...leg.toStop,
    arriveAt: leg.arriveAt,
    departAt: leg.arriveAt,
    plannedDepartAt: leg.plannedArriveAt,
    skipped: hasNotice(leg, 'alighting_skipped'),
    leg,
    isPassed: isReported || (previousStop.isPassed && Date.parse(leg.arriveAt) <= now),
  };
}

/** Returns why the traveller cannot board `leg`, as a journey status, or null. */
function getBoardingDisruption(leg) {
  if (leg.cancelled) return 'cancelled';
  if (hasNotice(leg, 'boarding_skipped')) return 'stop_skipped';
  return leg.spareMinutes < 0 ? 'missed_connection' : null;
}

/** Returns why `legs` will not bring the traveller to the alighting stop, or null. */
function getOnBoardDisruption(legs) {
  if (legs.some((leg) => leg.cancelled)) return 'cancelled';
  if (hasNotice(legs[legs.length - 1], 'alighting_skipped')) return 'stop_skipped';
  return legs.some((leg) => hasNotice(leg, 'inaccessible_platform')) ? 'inaccessible' : null;
}

function createVehicleRide({ legs, walkBefore }, now) {
  const firstLeg = legs[0];
  const lastLeg = legs[legs.length - 1];
  const departureStops = legs.flatMap((leg) => getDepartureStops(leg, now));
  const penultimateStop = departureStops.filter((stop) => !stop.skipped).pop();
  const alightingStop = getAlightingStop(lastLeg, penultimateStop, now);
  // Where the vehicle stops next if it skips the alighting stop.
  const onwardStops = lastLeg.onwardStop
    ? [{ ...lastLeg.onwardStop, leg: lastLeg, isPassed: false }]
    : [];
  const boardingDisruption = getBoardingDisruption(firstLeg);
  return {
    legs,
    firstLeg,
    lastLeg,
    walkBefore,
    stops: [...departureStops, alightingStop, ...onwardStops],
    penultimateStop,
    alightingStop,
    canBoard: boardingDisruption === null,
    disruption: boardingDisruption ?? getOnBoardDisruption(legs),
  };
}

/**
 * Returns one ride for each vehicle that `journey` boards, with its state at `now` (ms). Legs on
 * which the traveller stays seated, as in a train that divides, belong to one ride.
 */
export function getVehicleRides(journey, now) {
  const legGroups = [];
  journey.legs.forEach((leg, legIndex) => {
    const previousLeg = journey.legs[legIndex - 1];
    const walkBefore = previousLeg && !isRide(previousLeg) ? previousLeg : null;
    if (leg.staySeated) legGroups[legGroups.length - 1].legs.push(leg);
    else if (isRide(leg)) legGroups.push({ legs: [leg], walkBefore });
  });
  return legGroups.map((legGroup) => createVehicleRide(legGroup, now));
}

/** A cancelled trip reports no position, so its leg keeps the last one from `previousJourney`. */
export function mergeLiveJourney(previousJourney, liveJourney) {
  const legs = liveJourney.legs.map((leg) => {
    const previousLeg = previousJourney.legs.find(({ tripId }) => tripId === leg.tripId);
    return leg.cancelled && previousLeg ? { ...leg, live: previousLeg.live } : leg;
  });
  return { ...liveJourney, id: previousJourney.id, legs };
}
