// A rule is a row of transfers.txt. A stop rule is folded into its footpaths. A vehicle rule names
// a route or a trip, and is looked up during the search. An end is `{ stop, route, trip }`.
import { groupByKey } from '../collections/groupByKey.js';

export const NO_RULE = -1;

const TRIP_SPECIFICITY = 9;
const ROUTE_SPECIFICITY = 3;

export function isVehicleRule({ fromRoutes, toRoutes, fromTrips, toTrips }, rule) {
  return Math.max(fromRoutes[rule], toRoutes[rule], fromTrips[rule], toTrips[rule]) >= 0;
}

function indexSide(feed, stops, routes, trips) {
  // Keys below stops.count are stops. A rule that names a trip is filed under that trip instead.
  const index = groupByKey(feed.stops.count + feed.trips.count, (visit) => {
    for (let rule = 0; rule < feed.transfers.count; rule++) {
      if (!isVehicleRule(feed.transfers, rule)) continue;
      visit(trips[rule] >= 0 ? feed.stops.count + trips[rule] : stops[rule], rule);
    }
  });
  return { stops, routes, trips, index };
}

/** Indexes the vehicle rules by their `from` side and by their `to` side. */
export function buildTransferRules(feed) {
  const { fromStops, fromRoutes, fromTrips, toStops, toRoutes, toTrips } = feed.transfers;
  return {
    from: indexSide(feed, fromStops, fromRoutes, fromTrips),
    to: indexSide(feed, toStops, toRoutes, toTrips),
  };
}

function hasRulesAt({ index }, key) {
  return key >= 0 && index.starts[key + 1] > index.starts[key];
}

export function isTripNamedInRule({ feed, transferRules }, trip) {
  const key = feed.stops.count + trip;
  return hasRulesAt(transferRules.from, key) || hasRulesAt(transferRules.to, key);
}

/** A quick test that rules out most trips: false means that `side` of no rule matches `trip`. */
export function mayHaveVehicleRules(feed, side, trip) {
  const hasRulesForAnyTrip = side.index.starts[feed.stops.count] > 0;
  return hasRulesForAnyTrip || (trip >= 0 && hasRulesAt(side, feed.stops.count + trip));
}

export function matchesStop(feed, side, rule, stop) {
  return side.stops[rule] === stop || side.stops[rule] === feed.stops.parentIndices[stop];
}

function matchesEnd(feed, side, rule, { stop, route, trip }) {
  if (!matchesStop(feed, side, rule, stop)) return false;
  if (side.trips[rule] >= 0) return side.trips[rule] === trip;
  return side.routes[rule] < 0 || side.routes[rule] === route;
}

function appendMatchingRules(rules, feed, side, key, end) {
  if (key < 0) return;
  const { starts, values } = side.index;
  for (let index = starts[key]; index < starts[key + 1]; index++) {
    if (matchesEnd(feed, side, values[index], end)) rules.push(values[index]);
  }
}

/** Returns the vehicle rules whose `side` matches `end`. */
export function listVehicleRules(feed, side, end) {
  const rules = [];
  if (end.trip >= 0) appendMatchingRules(rules, feed, side, feed.stops.count + end.trip, end);
  appendMatchingRules(rules, feed, side, end.stop, end);
  appendMatchingRules(rules, feed, side, feed.stops.parentIndices[end.stop], end);
  return rules;
}

/** Ranks a rule as GTFS does: trips before routes before platforms before stations. */
export function getSpecificity({ feed, transferRules }, rule) {
  if (rule === NO_RULE) return -1;
  let specificity = 0;
  for (const side of [transferRules.from, transferRules.to]) {
    if (side.trips[rule] >= 0) specificity += TRIP_SPECIFICITY;
    else if (side.routes[rule] >= 0) specificity += ROUTE_SPECIFICITY;
    if (!feed.stops.isStation[side.stops[rule]]) specificity += 1;
  }
  return specificity;
}

/** Returns the most specific of `rules` whose `side` matches `end`; on a tie, the first row. */
export function selectRule(timetable, rules, side, end) {
  let selected = NO_RULE;
  for (const rule of rules) {
    if (!matchesEnd(timetable.feed, side, rule, end)) continue;
    const lead = getSpecificity(timetable, rule) - getSpecificity(timetable, selected);
    if (lead > 0 || (lead === 0 && rule < selected)) selected = rule;
  }
  return selected;
}
