// A footpath is a directed pair of platforms between which a change may be possible. Every platform
// has one to itself.
import { getWalkMinutes } from '@perron/rules/walking';
import { groupByKey } from '../collections/groupByKey.js';
import { getPlatformIndices, getStationIndex } from '../gtfs/feedAccess.js';
import { getModeMask } from '../gtfs/modeMasks.js';
import { createWalkRouter } from '../streets/walkRouter.js';
import { findPlatforms, getStopPoint } from './stopSearch.js';
import { getSpecificity, isVehicleRule, NO_RULE } from './transferRules.js';

/** The `stepFreeMeters` of a footpath that is known to have steps. */
export const HAS_STEPS = 0xffff;

const MAX_STREET_STOP_WALK_METERS = 400;
const MAX_STATION_WALK_METERS = 650;
const MAX_STEP_FREE_WALK_METERS = 1000;
// Bounds the footpath count for a feed that puts thousands of stops on one point.
const MAX_NEIGHBOUR_COUNT = 200;
const STATION_MODE_MASK = getModeMask(['train', 'metro', 'ferry']);
const walkEstimator = createWalkRouter();

/** Returns the seconds that a journey allows for a walk: whole minutes, rounded up. */
export function getWalkDuration(meters, wheelchair) {
  return meters === 0 ? 0 : getWalkMinutes(meters, wheelchair) * 60;
}

/** Returns a Map of from stop to a Map of to stop to `{ stopRule, hasVehicleRules }`. */
function groupRulesByPlatforms(timetable) {
  const { feed } = timetable;
  const pairsByStop = new Map();
  for (let rule = 0; rule < feed.transfers.count; rule++) {
    for (const from of getPlatformIndices(feed, feed.transfers.fromStops[rule])) {
      if (!pairsByStop.has(from)) pairsByStop.set(from, new Map());
      const pairs = pairsByStop.get(from);
      for (const to of getPlatformIndices(feed, feed.transfers.toStops[rule])) {
        if (!pairs.has(to)) pairs.set(to, { stopRule: NO_RULE, hasVehicleRules: false });
        const pair = pairs.get(to);
        if (isVehicleRule(feed.transfers, rule)) pair.hasVehicleRules = true;
        else if (getSpecificity(timetable, rule) > getSpecificity(timetable, pair.stopRule)) {
          pair.stopRule = rule;
        }
      }
    }
  }
  return pairsByStop;
}

// An unserved platform of a served station counts, since a live update can move a trip to it.
function isInUse(feed, stop) {
  return feed.stops.modeMasks[getStationIndex(feed, stop)] !== 0;
}

function getMaxWalkMeters(feed, from, to) {
  const { modeMasks } = feed.stops;
  const modeMask = modeMasks[getStationIndex(feed, from)] | modeMasks[getStationIndex(feed, to)];
  return modeMask & STATION_MODE_MASK ? MAX_STATION_WALK_METERS : MAX_STREET_STOP_WALK_METERS;
}

function measureWalks(feed, walkRouter, from, targets) {
  const origin = getStopPoint(feed, from);
  const points = targets.map((to) => getStopPoint(feed, to));
  const routed = walkRouter.getWalkDistances(origin, points, {
    maxMeters: MAX_STATION_WALK_METERS,
  });
  const stepFreeOptions = { maxMeters: MAX_STEP_FREE_WALK_METERS, wheelchair: true };
  const stepFree = walkRouter.hasStreets
    ? walkRouter.getWalkDistances(origin, points, stepFreeOptions)
    : routed;

  return targets.map((to, index) => {
    const isSameStation = getStationIndex(feed, from) === getStationIndex(feed, to);
    const isWalkable = isSameStation || routed[index] <= getMaxWalkMeters(feed, from, to);
    if (routed[index] < Infinity) {
      const stepFreeMeters = Math.min(stepFree[index], HAS_STEPS);
      return { to, isWalkable, meters: routed[index], stepFreeMeters };
    }
    const [estimate] = walkEstimator.getWalkDistances(origin, [points[index]]);
    const meters = Math.min(estimate, HAS_STEPS - 1);
    return { to, isWalkable, meters, stepFreeMeters: meters };
  });
}

function listFootpathsFrom(timetable, walkRouter, from, rulesByTarget = new Map()) {
  const { feed } = timetable;
  const neighbours = findPlatforms(timetable, getStopPoint(feed, from), {
    maxCount: MAX_NEIGHBOUR_COUNT,
    maxMeters: MAX_STATION_WALK_METERS,
    isIncluded: (stop) => isInUse(feed, stop),
  });
  const siblings = getPlatformIndices(feed, getStationIndex(feed, from));
  const targets = [...new Set([from, ...siblings, ...neighbours, ...rulesByTarget.keys()])];
  return measureWalks(feed, walkRouter, from, targets)
    .filter((walk) => walk.isWalkable || rulesByTarget.has(walk.to))
    .map((walk) => ({ from, walk, rules: rulesByTarget.get(walk.to) }));
}

/** Lists each stop's `footpaths`, with the stop at their other end in `stops`. */
function createAdjacency(stopCount, ownStops, otherStops) {
  const { starts, values } = groupByKey(stopCount, (visit) => ownStops.forEach(visit));
  return { starts, footpaths: values, stops: Int32Array.from(values, (path) => otherStops[path]) };
}

export function buildFootpaths(timetable, walkRouter) {
  const { feed } = timetable;
  const rulesByStop = groupRulesByPlatforms(timetable);
  const rows = [];
  for (let from = 0; from < feed.stops.count; from++) {
    if (feed.stops.isStation[from]) continue;
    rows.push(...listFootpathsFrom(timetable, walkRouter, from, rulesByStop.get(from)));
  }
  const fromStops = rows.map((row) => row.from);
  const toStops = rows.map((row) => row.walk.to);
  return {
    outgoing: createAdjacency(feed.stops.count, fromStops, toStops),
    incoming: createAdjacency(feed.stops.count, toStops, fromStops),
    meters: Uint16Array.from(rows, ({ walk }) => walk.meters),
    stepFreeMeters: Uint16Array.from(rows, ({ walk }) => walk.stepFreeMeters),
    isWalkable: Uint8Array.from(rows, ({ walk }) => walk.isWalkable),
    stopRules: Int32Array.from(rows, ({ rules }) => rules?.stopRule ?? NO_RULE),
    hasVehicleRules: Uint8Array.from(rows, ({ rules }) => rules?.hasVehicleRules ?? false),
  };
}
