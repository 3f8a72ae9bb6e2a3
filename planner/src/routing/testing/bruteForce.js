// Lists every journey of a plain network. It shares no code with the router or the pricing.
import { getDistanceMeters } from '@perron/rules/geometry';
import { getWalkMinutes } from '@perron/rules/walking';
import { getCoordinates } from './loadNetwork.js';

const MAX_RIDE_COUNT = 7;
const MAX_CHANGE_METERS = 400;
const MAX_ACCESS_METERS = 1500;
const DETOUR_FACTOR = 1.3;
const [TIMED, FORBIDDEN, IN_SEAT] = [1, 3, 4];

function getWalkSeconds(from, to, maxMeters, { wheelchair }) {
  const straightMeters = getDistanceMeters(getCoordinates(from), getCoordinates(to));
  const meters = Math.round(straightMeters * DETOUR_FACTOR);
  if (meters === 0) return 0;
  return meters <= maxMeters ? getWalkMinutes(meters, wheelchair) * 60 : Infinity;
}

function findRule(network, fromTrip, fromStop, toTrip, toStop) {
  const countFields = (...fields) => fields.filter(Boolean).length;
  const getRank = (rule) =>
    3 * countFields(rule.fromTrip, rule.toTrip) + countFields(rule.fromRoute, rule.toRoute);
  const matches = (ruleValue, value) => !ruleValue || ruleValue === value;
  return network.transfers
    .filter((rule) => rule.type !== IN_SEAT && rule.from === fromStop && rule.to === toStop)
    .filter((rule) => matches(rule.fromTrip, fromTrip.id) && matches(rule.toTrip, toTrip.id))
    .filter(
      (rule) => matches(rule.fromRoute, fromTrip.route) && matches(rule.toRoute, toTrip.route),
    )
    .sort((first, second) => getRank(second) - getRank(first))[0];
}

/** Returns `{ departure, arrival, transfers, rides }` for each journey between two points. */
export function listAllJourneys(network, query) {
  const stops = new Map(network.stops.map((stop) => [stop.id, stop]));
  const isAccessible = (item) => !query.wheelchair || item.wheelchair === 1;
  const isOpen = (call) => !call.skipped && isAccessible(stops.get(call.stop));
  const trips = network.trips.filter(
    (trip) => !trip.cancelled && isAccessible(trip) && query.modes.includes(trip.mode),
  );
  const boardings = trips
    .flatMap((trip) => trip.calls.map((call, position) => ({ trip, call, position })))
    .filter(({ call }) => isOpen(call) && !call.noPickup);
  const journeys = [];

  function getChangeSeconds(fromTrip, fromStop, toTrip, toStop) {
    const rule = findRule(network, fromTrip, fromStop, toTrip, toStop);
    if (rule?.type === FORBIDDEN) return Infinity;
    const minutes = query.minChangeMinutes ?? (query.wheelchair ? 5 : null);
    if (rule) return Math.max(rule.type === TIMED ? 0 : rule.seconds, (minutes ?? 0) * 60);
    const walk = getWalkSeconds(stops.get(fromStop), stops.get(toStop), MAX_CHANGE_METERS, query);
    return Math.max(walk, (minutes ?? 2) * 60);
  }

  function alightAt(journey, trip, call) {
    const walk = getWalkSeconds(stops.get(call.stop), query.to, MAX_ACCESS_METERS, query);
    if (walk < Infinity) journeys.push({ ...journey, arrival: call.arrival + walk });
    if (journey.transfers + 1 === MAX_RIDE_COUNT) return;
    for (const next of boardings) {
      const gap = next.call.departure - call.arrival;
      if (gap >= 0 && gap >= getChangeSeconds(trip, call.stop, next.trip, next.call.stop)) {
        rideTrip({ ...journey, transfers: journey.transfers + 1 }, next.trip, next.position, false);
      }
    }
  }

  function rideTrip(journey, trip, from, staySeated) {
    const rideUntil = (to) => ({
      ...journey,
      rides: [...journey.rides, { trip, from, to, staySeated }],
    });
    trip.calls.forEach((call, to) => {
      if (to > from && isOpen(call) && !call.noDropOff) alightAt(rideUntil(to), trip, call);
    });
    if (from === trip.calls.length - 1) return;
    for (const rule of network.transfers) {
      const nextTrip = trips.find(({ id }) => id === rule.toTrip);
      if (rule.type === IN_SEAT && rule.fromTrip === trip.id && nextTrip) {
        const isInTime = trip.calls.at(-1).arrival <= nextTrip.calls[0].departure;
        if (isInTime) rideTrip(rideUntil(trip.calls.length - 1), nextTrip, 0, true);
      }
    }
  }

  for (const { trip, call, position } of boardings) {
    const walk = getWalkSeconds(query.from, stops.get(call.stop), MAX_ACCESS_METERS, query);
    if (walk === Infinity) continue;
    rideTrip({ departure: call.departure - walk, transfers: 0, rides: [] }, trip, position, false);
  }
  return journeys;
}
