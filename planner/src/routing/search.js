import { getDistanceMeters } from '@perron/rules/geometry';
import { getStationIndex } from '../gtfs/feedAccess.js';
import { getDayIndexAt } from '../gtfs/serviceDays.js';
import { createWalkRouter } from '../streets/walkRouter.js';
import { findCandidates } from './candidates.js';
import { findEmptyReason } from './emptyReason.js';
import { getNetwork } from './network/networkCache.js';
import { createRequest } from './request.js';
import { createSearchSpace } from './searchSpace.js';
import { selectCandidates } from './selection.js';

const SAME_PLACE_METERS = 20;

function isSamePlace(feed, { origin, destination }) {
  if (origin.stop >= 0 && destination.stop >= 0) {
    return getStationIndex(feed, origin.stop) === getStationIndex(feed, destination.stop);
  }
  return getDistanceMeters(origin.point, destination.point) <= SAME_PLACE_METERS;
}

function createEmptyResult({ type, obstacleStopIndex = null }) {
  return { itineraries: [], earlier: null, later: null, emptyReason: { type, obstacleStopIndex } };
}

/** The next page continues in the direction of the search; the previous page searches back. */
function createCursors({ sign, origin }, { selected, nextDeparture }) {
  const arrivals = selected.filter(({ rideCount }) => rideCount > 0).map(({ arrival }) => arrival);
  if (arrivals.length === 0) return { earlier: null, later: null };
  const nextTime = origin + sign * nextDeparture;
  const previousTime = origin + sign * (Math.min(...arrivals) - 1);
  return {
    earlier: { time: sign > 0 ? previousTime : nextTime, timeMode: 'arrive' },
    later: { time: sign > 0 ? nextTime : previousTime, timeMode: 'depart' },
  };
}

/**
 * Plans `query`: `{ from, to, time, timeMode, wheelchair, minChangeMinutes, modes }`, with `time`
 * in epoch seconds. Returns `{ itineraries, earlier, later, emptyReason }`.
 */
export function searchItineraries({ timetable, fareTable, liveOverlay, walkRouter }, query) {
  const engine = {
    timetable,
    fareTable: fareTable ?? null,
    liveOverlay: liveOverlay ?? null,
    walkRouter: walkRouter ?? createWalkRouter(),
  };
  const request = createRequest(engine, query);
  if (isSamePlace(timetable.feed, request)) return createEmptyResult({ type: 'same_place' });
  const obstacleStopIndex = request.origin.obstacleStop ?? request.destination.obstacleStop;
  if (obstacleStopIndex !== null) {
    return createEmptyResult({ type: 'no_accessible_route', obstacleStopIndex });
  }

  const space = createSearchSpace(engine, request);
  const found = findCandidates(engine, request, space);
  if (found.candidates.length === 0 && !found.walk) {
    return createEmptyResult(findEmptyReason(engine, query));
  }
  const selection = selectCandidates(found);
  const itineraries = selection.selected
    .map((candidate) => candidate.itinerary)
    .sort((first, second) => first.departure - second.departure || first.arrival - second.arrival);
  return { itineraries, ...createCursors(space.network, selection), emptyReason: null };
}

/** Builds the networks for searches at `time`, so that the first search does not wait for them. */
export function prepareSearch({ timetable, liveOverlay }, time) {
  // The mirrored network is derived from the forward one, so this builds both.
  getNetwork(timetable, liveOverlay, getDayIndexAt(timetable.feed, time), 'arrive');
}
