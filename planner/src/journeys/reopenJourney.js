import { CALL_RULE, NONE } from '../gtfs/constants.js';
import { findStopIndex, getDepartureTime } from '../gtfs/feedAccess.js';
import { getDayIndex, getDayOrigin, isTripRunning } from '../gtfs/serviceDays.js';
import { findAddedTrips } from '../realtime/liveLookup.js';
import { getGroupMembers } from '../stops/stopGroups.js';
import { listStopVisits } from '../stops/stopVisits.js';
import { findStopsWithin } from '../timetable/stopSearch.js';
import { buildJourney } from './buildJourney.js';
import { decodeJourneyReference } from './journeyReference.js';
import { getAddedRun, getBoardingCall, getScheduledRun } from './runs.js';

const SAME_STOP_METERS = 50;

function isReferencedLine(feed, routeIndex, { agencyId, line }) {
  const route = feed.routes[routeIndex];
  return route.name === line && feed.agencies[route.agencyIndex].id === agencyId;
}

function findStopsById({ feed }, [stopId]) {
  const stopIndex = findStopIndex(feed, stopId);
  return stopIndex === NONE ? [] : getGroupMembers(feed, stopIndex);
}

function findStopsByPosition(timetable, [, lat, lon]) {
  const platforms = findStopsWithin(timetable, { lat, lon }, SAME_STOP_METERS);
  return [...new Set(platforms.flatMap((platform) => getGroupMembers(timetable.feed, platform)))];
}

function listCandidateRuns(network, reference, fromStops) {
  const { feed } = network.timetable;
  const dayIndex = getDayIndex(feed, reference.serviceDate);
  const runs = findAddedTrips(network.liveState, fromStops)
    .filter((liveTrip) => isReferencedLine(feed, liveTrip.routeIndex, reference))
    .map((liveTrip) => getAddedRun(network, liveTrip));
  for (const visit of listStopVisits(feed, fromStops)) {
    if (!isReferencedLine(feed, visit.routeIndex, reference)) continue;
    for (let trip = visit.firstTrip; trip < visit.endTrip; trip++) {
      const isSameTime = getDepartureTime(feed, trip, visit.position) === reference.departure;
      if (isSameTime && isTripRunning(feed, trip, dayIndex)) {
        runs.push(getScheduledRun(network, trip, dayIndex));
      }
    }
  }
  return runs;
}

/** Parts of one train, or a cancelled trip and its substitute, can match the same reference. */
function countDrawbacks(ride, wheelchair) {
  const { cancelled, accessible, calls } = ride.run;
  const drawbacks = [
    cancelled,
    calls[ride.fromPosition].skipped || calls[ride.toPosition].skipped,
    getBoardingCall(ride).pickupType === CALL_RULE.forbidden,
    wheelchair && !accessible,
  ];
  return drawbacks.filter(Boolean).length;
}

function findRide(network, reference, { wheelchair, findStops }) {
  const { feed } = network.timetable;
  const origin = getDayOrigin(feed, getDayIndex(feed, reference.serviceDate));
  const fromStops = findStops(network.timetable, reference.fromStop);
  const toStops = findStops(network.timetable, reference.toStop);
  const isBoarding = (call) =>
    call.plannedDeparture === origin + reference.departure && fromStops.includes(call.stopIndex);
  const isAlighting = (call) =>
    call.plannedArrival === origin + reference.arrival && toStops.includes(call.stopIndex);

  const rides = listCandidateRuns(network, reference, fromStops)
    .map((run) => ({
      run,
      fromPosition: run.calls.findIndex(isBoarding),
      toPosition: run.calls.findLastIndex(isAlighting),
      staySeated: reference.staySeated,
    }))
    .filter((ride) => ride.fromPosition !== NONE && ride.fromPosition < ride.toPosition)
    .sort(
      (first, second) => countDrawbacks(first, wheelchair) - countDrawbacks(second, wheelchair),
    );
  return rides[0] ?? null;
}

/** Returns the reference in `id` with its rides resolved, or null if one no longer exists. */
export function resolveJourneyPlan(network, id) {
  const reference = decodeJourneyReference(id);
  const { wheelchair } = reference;
  const rides = reference.rides.map(
    (ride) =>
      findRide(network, ride, { wheelchair, findStops: findStopsById }) ??
      findRide(network, ride, { wheelchair, findStops: findStopsByPosition }),
  );
  return rides.includes(null) ? null : { ...reference, rides };
}

/** Returns the Journey `id` as it now stands in `network`, live and freshly priced, or null. */
export function reopenJourney(network, id, now) {
  const plan = resolveJourneyPlan(network, id);
  return plan && { id, ...buildJourney(network, plan, now) };
}
