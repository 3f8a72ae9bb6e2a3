import { CALL_RULE, NONE, WHEELCHAIR } from '../gtfs/constants.js';
import {
  getArrivalTime,
  getCallCount,
  getCallIndex,
  getDepartureTime,
  getStopPlace,
} from '../gtfs/feedAccess.js';
import { measureStops } from '../gtfs/matchShape.js';
import { getDayOrigin } from '../gtfs/serviceDays.js';
import { findLiveTrip } from '../realtime/liveLookup.js';
import { getString } from '../snapshot/stringTable.js';

// A run is one trip on one day, with its live state applied and its times in epoch seconds.
// A ride is part of a run: `{ run, fromPosition, toPosition, staySeated }`.

function listScheduledCalls(feed, tripIndex) {
  const { calls, headsigns, trips } = feed;
  return Array.from({ length: getCallCount(feed, tripIndex) }, (_, position) => {
    const call = getCallIndex(feed, tripIndex, position);
    return {
      stopIndex: calls.stopIndices[call],
      arrival: getArrivalTime(feed, tripIndex, position),
      departure: getDepartureTime(feed, tripIndex, position),
      pickupType: calls.pickupTypes[call],
      dropOffType: calls.dropOffTypes[call],
      meters: calls.meters[call],
      shapePointIndex: calls.shapePointIndices[call],
      headsign:
        headsigns[calls.headsignIndices[call]] ?? headsigns[trips.headsignIndices[tripIndex]],
    };
  });
}

function listAddedCalls(feed, liveTrip) {
  const places = liveTrip.stopIndices.map((stopIndex) => getStopPlace(feed, stopIndex));
  return measureStops(places, null).map((meters, position) => ({
    stopIndex: liveTrip.stopIndices[position],
    arrival: liveTrip.plannedArrivals[position],
    departure: liveTrip.plannedDepartures[position],
    pickupType: CALL_RULE.regular,
    dropOffType: CALL_RULE.regular,
    meters,
    shapePointIndex: 0,
  }));
}

function applyLiveTrip(feed, plannedCalls, dayIndex, liveTrip) {
  const { platformCodes } = feed.stops;
  const origin = getDayOrigin(feed, dayIndex);
  const terminus = getStopPlace(feed, plannedCalls.at(-1).stopIndex).label;
  return plannedCalls.map((planned, position) => {
    const stopIndex = liveTrip?.stopIndices[position] ?? planned.stopIndex;
    const texts = liveTrip?.callTexts[position];
    const plannedPlatform = texts?.scheduledTrack || platformCodes[planned.stopIndex] || null;
    const stopPlatform =
      stopIndex === planned.stopIndex ? plannedPlatform : platformCodes[stopIndex];
    return {
      stopIndex,
      plannedStopIndex: planned.stopIndex,
      arrival: origin + (liveTrip?.arrivals[position] ?? planned.arrival),
      departure: origin + (liveTrip?.departures[position] ?? planned.departure),
      plannedArrival: origin + planned.arrival,
      plannedDeparture: origin + planned.departure,
      platform: texts?.actualTrack || stopPlatform || null,
      plannedPlatform,
      skipped: liveTrip?.skipped[position] === 1,
      direction: texts?.stopHeadsign || planned.headsign || terminus,
      pickupType: planned.pickupType,
      dropOffType: planned.dropOffType,
      meters: planned.meters,
      shapePointIndex: planned.shapePointIndex,
    };
  });
}

export function getScheduledRun({ timetable, liveState }, tripIndex, dayIndex) {
  const { feed, accessibility } = timetable;
  const liveTrip = findLiveTrip(liveState, tripIndex, dayIndex);
  return {
    tripIndex,
    dayIndex,
    tripId: getString(feed.trips.ids, tripIndex),
    routeIndex: feed.stopLists.routeIndices[feed.trips.stopListIndices[tripIndex]],
    accessible: liveTrip?.accessible ?? accessibility.trips[tripIndex] === WHEELCHAIR.yes,
    cancelled: liveTrip?.cancelled ?? false,
    calls: applyLiveTrip(feed, listScheduledCalls(feed, tripIndex), dayIndex, liveTrip),
    liveTrip,
  };
}

export function getAddedRun({ timetable: { feed } }, liveTrip) {
  const { dayIndex, tripId, routeIndex } = liveTrip;
  return {
    tripIndex: NONE,
    dayIndex,
    tripId,
    routeIndex,
    accessible: liveTrip.accessible === true,
    cancelled: false,
    calls: applyLiveTrip(feed, listAddedCalls(feed, liveTrip), dayIndex, liveTrip),
    liveTrip,
  };
}

export function getBoardingCall({ run, fromPosition }) {
  return run.calls[fromPosition];
}

export function getAlightingCall({ run, toPosition }) {
  return run.calls[toPosition];
}

/** Returns a ride in the form that fares and change rules take. */
export function summarizeRide(ride) {
  const boarding = getBoardingCall(ride);
  const alighting = getAlightingCall(ride);
  return {
    tripIndex: ride.run.tripIndex,
    routeIndex: ride.run.routeIndex,
    fromStopIndex: boarding.stopIndex,
    toStopIndex: alighting.stopIndex,
    departure: boarding.departure,
    arrival: alighting.arrival,
    distanceMeters: alighting.meters - boarding.meters,
    staySeated: ride.staySeated,
  };
}
