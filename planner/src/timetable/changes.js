// A traveller is `{ wheelchair, minChangeMinutes }`; both fields are optional.
import { TRANSFER_TYPE } from '../gtfs/constants.js';
import { getWalkDuration, HAS_STEPS } from './footpaths.js';
import { listVehicleRules, NO_RULE, selectRule } from './transferRules.js';

const DEFAULT_CHANGE_MINUTES = 2;
const WHEELCHAIR_CHANGE_MINUTES = 5;

/** Returns the change time that the traveller chose or needs, else `fallbackMinutes`. */
function getMinChangeSeconds({ wheelchair, minChangeMinutes }, fallbackMinutes) {
  return (minChangeMinutes ?? (wheelchair ? WHEELCHAIR_CHANGE_MINUTES : fallbackMinutes)) * 60;
}

function getRuleSeconds({ types, minSeconds }, rule) {
  if (rule === NO_RULE) return null;
  if (minSeconds[rule] >= 0) return minSeconds[rule];
  return types[rule] === TRANSFER_TYPE.timed ? 0 : null;
}

/**
 * Returns `{ seconds, walkSeconds, distanceMeters, isTimed }` for a change along `footpath`, or
 * null when it is impossible. `vehicleRule` overrides the footpath's own stop rule.
 */
export function resolveChange({ feed, footpaths }, footpath, traveller, vehicleRule = NO_RULE) {
  const { transfers } = feed;
  const stopRule = footpaths.stopRules[footpath];
  const rule = vehicleRule === NO_RULE ? stopRule : vehicleRule;
  const type = rule === NO_RULE ? null : transfers.types[rule];
  const isAllowed =
    rule === NO_RULE ? footpaths.isWalkable[footpath] : type !== TRANSFER_TYPE.forbidden;
  const distances = traveller.wheelchair ? footpaths.stepFreeMeters : footpaths.meters;
  const distanceMeters = distances[footpath];
  if (!isAllowed || distanceMeters === HAS_STEPS) return null;

  const ruleSeconds = getRuleSeconds(transfers, rule) ?? getRuleSeconds(transfers, stopRule);
  const walkSeconds = ruleSeconds ?? getWalkDuration(distanceMeters, traveller.wheelchair);
  const fallbackMinutes = ruleSeconds === null ? DEFAULT_CHANGE_MINUTES : 0;
  const seconds = Math.max(walkSeconds, getMinChangeSeconds(traveller, fallbackMinutes));
  return { seconds, walkSeconds, distanceMeters, isTimed: type === TRANSFER_TYPE.timed };
}

function findFootpath({ outgoing }, fromStop, toStop) {
  for (let edge = outgoing.starts[fromStop]; edge < outgoing.starts[fromStop + 1]; edge++) {
    if (outgoing.stops[edge] === toStop) return outgoing.footpaths[edge];
  }
  return -1;
}

/** Resolves the change between two ride legs of an itinerary, as `resolveChange` does. */
export function getChange(timetable, fromRide, toRide, traveller) {
  const { feed, footpaths, transferRules } = timetable;
  const from = { stop: fromRide.toStopIndex, route: fromRide.routeIndex, trip: fromRide.tripIndex };
  const to = { stop: toRide.fromStopIndex, route: toRide.routeIndex, trip: toRide.tripIndex };
  const footpath = findFootpath(footpaths, from.stop, to.stop);
  if (footpath < 0) return null;
  const rules = listVehicleRules(feed, transferRules.from, from);
  const vehicleRule = selectRule(timetable, rules, transferRules.to, to);
  return resolveChange(timetable, footpath, traveller, vehicleRule);
}
