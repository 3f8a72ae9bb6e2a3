// An itinerary is a journey in feed indices and epoch seconds, in the order of travel.
import { priceRides } from '../fares/pricing.js';
import { getChange } from '../timetable/changes.js';
import { getWalkDuration } from '../timetable/footpaths.js';
import { MAX_DIRECT_WALK_METERS } from './limits.js';
import { getAlightTime, getBoardTime, getCallPosition } from './network/runTimes.js';

/** The stop index of a walk leg's end that is the query's own origin or destination. */
const QUERY_PLACE = -1;

function createWalkLeg(fromStopIndex, toStopIndex, departure, { seconds, meters }) {
  const arrival = departure + seconds;
  return { type: 'walk', fromStopIndex, toStopIndex, departure, arrival, distanceMeters: meters };
}

function describeCall(network, run, call, getTime) {
  const position = getCallPosition(network, call);
  const lastCall = network.callStarts[network.callPatterns[call] + 1] - 1;
  return {
    stop: network.callStops[call],
    position: network.sign > 0 ? position : lastCall - call,
    time: network.origin + network.sign * getTime(network, run, position),
  };
}

function createRideLeg(network, { run, boardCall, alightCall }, staySeated) {
  const board = describeCall(network, run, boardCall, getBoardTime);
  const alight = describeCall(network, run, alightCall, getAlightTime);
  const [from, to] = network.sign > 0 ? [board, alight] : [alight, board];
  return {
    type: 'ride',
    tripIndex: network.runTrips[run],
    dayIndex: network.runDays[run],
    liveTripIndex: network.runLiveTrips[run],
    routeIndex: network.patternRoutes[network.callPatterns[boardCall]],
    fromPosition: from.position,
    toPosition: to.position,
    fromStopIndex: from.stop,
    toStopIndex: to.stop,
    departure: from.time,
    arrival: to.time,
    distanceMeters: network.callMeters[alightCall] - network.callMeters[boardCall],
    staySeated,
  };
}

function createRideLegs(network, rides) {
  if (network.sign > 0) return rides.map((ride) => createRideLeg(network, ride, ride.staySeated));
  return rides
    .map((ride, index) => createRideLeg(network, ride, rides[index + 1]?.staySeated ?? false))
    .reverse();
}

function createChangeLeg(from, to, change, { wheelchair }) {
  const meters = change.distanceMeters;
  const seconds = change.isTimed
    ? Math.min(getWalkDuration(meters, wheelchair), to.departure - from.arrival)
    : change.walkSeconds;
  return createWalkLeg(from.toStopIndex, to.fromStopIndex, from.arrival, { seconds, meters });
}

function addEndWalks(legs, { origin, destination }) {
  const [first, last] = [legs[0], legs.at(-1)];
  const access = origin.walks.get(first.fromStopIndex);
  const egress = destination.walks.get(last.toStopIndex);
  if (access.meters > 0 || access.seconds > 0) {
    const departure = first.departure - access.seconds;
    legs.unshift(createWalkLeg(QUERY_PLACE, first.fromStopIndex, departure, access));
  }
  if (egress.meters > 0 || egress.seconds > 0) {
    legs.push(createWalkLeg(last.toStopIndex, QUERY_PLACE, last.arrival, egress));
  }
}

/** Builds the priced itinerary of `rides`, which are in the search order of `network`. */
export function createItinerary({ timetable, fareTable }, request, network, rides) {
  const rideLegs = createRideLegs(network, rides);
  const legs = [];
  let timedTransfers = 0;
  for (const ride of rideLegs) {
    const previous = legs.at(-1);
    if (previous && !ride.staySeated) {
      const change = getChange(timetable, previous, ride, request.traveller);
      if (change.isTimed) timedTransfers++;
      if (previous.toStopIndex !== ride.fromStopIndex) {
        legs.push(createChangeLeg(previous, ride, change, request.traveller));
      }
    }
    legs.push(ride);
  }
  addEndWalks(legs, request);

  const { priceCents, co2Grams } = priceRides(timetable.feed, fareTable, rideLegs);
  return {
    departure: legs[0].departure,
    arrival: legs.at(-1).arrival,
    transfers: rideLegs.filter((ride) => !ride.staySeated).length - 1,
    timedTransfers,
    priceCents,
    co2Grams,
    legs,
  };
}

/** Returns the itinerary that walks all the way, or null when that is too far. */
export function createWalkItinerary({ walkRouter }, request) {
  const { origin, destination, time, timeMode } = request;
  const { wheelchair } = request.traveller;
  const options = { maxMeters: MAX_DIRECT_WALK_METERS, wheelchair };
  const [meters] = walkRouter.getWalkDistances(origin.point, [destination.point], options);
  if (meters === Infinity) return null;

  const seconds = getWalkDuration(meters, wheelchair);
  const departure = timeMode === 'arrive' ? time - seconds : time;
  return {
    departure,
    arrival: departure + seconds,
    transfers: 0,
    timedTransfers: 0,
    priceCents: 0,
    co2Grams: 0,
    legs: [createWalkLeg(QUERY_PLACE, QUERY_PLACE, departure, { seconds, meters })],
  };
}
