import { sortJourneys } from '@perron/rules/journeys';
import { NONE } from '../gtfs/constants.js';
import { getStopPlace } from '../gtfs/feedAccess.js';
import { getLiveTrip } from '../realtime/liveLookup.js';
import { searchItineraries } from '../routing/search.js';
import { buildJourney } from './buildJourney.js';
import { getEpochSeconds } from './instants.js';
import { createRideReference, encodeJourneyReference } from './journeyReference.js';
import { getAddedRun, getScheduledRun } from './runs.js';

function formatCursor(page) {
  return page && `${page.timeMode}.${page.time}`;
}

function getPage({ time, timeMode, cursor }) {
  if (!cursor) return { time: getEpochSeconds(time), timeMode };
  const [cursorMode, cursorTime] = cursor.split('.');
  return { time: Number(cursorTime), timeMode: cursorMode };
}

function resolveRide(network, leg) {
  const { tripIndex, dayIndex, fromPosition, toPosition, staySeated } = leg;
  const run =
    tripIndex === NONE
      ? getAddedRun(network, getLiveTrip(network.liveState, leg.liveTripIndex))
      : getScheduledRun(network, tripIndex, dayIndex);
  return { run, fromPosition, toPosition, staySeated };
}

function summarizeWalk(leg) {
  if (leg.type !== 'walk') return null;
  return { distanceMeters: leg.distanceMeters, seconds: leg.arrival - leg.departure };
}

function createJourney(network, query, { legs, departure }, now) {
  const rides = legs.filter((leg) => leg.type === 'ride').map((leg) => resolveRide(network, leg));
  const isWalkOnly = rides.length === 0;
  const plan = {
    from: query.from,
    to: query.to,
    wheelchair: query.wheelchair,
    minChangeMinutes: query.minChangeMinutes ?? null,
    firstWalk: summarizeWalk(legs[0]),
    lastWalk: isWalkOnly ? null : summarizeWalk(legs.at(-1)),
    walkDeparture: isWalkOnly ? departure : null,
    rides,
  };
  const rideReferences = rides.map((ride) => createRideReference(network.timetable.feed, ride));
  const id = encodeJourneyReference({ ...plan, rides: rideReferences });
  return { id, ...buildJourney(network, plan, now) };
}

function describeEmptyReason(feed, emptyReason) {
  // The search cannot see a track that the timetable does not list, so its results can all fail.
  if (emptyReason === null) return { type: 'no_accessible_route', obstacle: null };
  const { type, obstacleStopIndex } = emptyReason;
  return {
    type,
    obstacle: obstacleStopIndex === null ? null : getStopPlace(feed, obstacleStopIndex),
  };
}

/**
 * Answers a parsed JourneyQuery with `{ journeys, earlier, later, emptyReason }`.
 * `network` is `{ timetable, fareTable, liveState, walkRouter }`, and `now` is in epoch seconds.
 */
export function planJourneys(network, query, now) {
  const { timetable, fareTable, liveState, walkRouter } = network;
  const result = searchItineraries(
    { timetable, fareTable, walkRouter, liveOverlay: liveState?.overlay ?? null },
    {
      from: query.from,
      to: query.to,
      wheelchair: query.wheelchair,
      minChangeMinutes: query.minChangeMinutes ?? undefined,
      modes: query.modes ?? undefined,
      ...getPage(query),
    },
  );
  const journeys = result.itineraries
    .map((itinerary) => createJourney(network, query, itinerary, now))
    .filter((journey) => journey.status !== 'inaccessible');
  return {
    journeys: sortJourneys(journeys, query.preference),
    earlier: formatCursor(result.earlier),
    later: formatCursor(result.later),
    emptyReason:
      journeys.length > 0 ? null : describeEmptyReason(timetable.feed, result.emptyReason),
  };
}
