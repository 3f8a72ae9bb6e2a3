import assert from 'node:assert/strict';
import { createDutchInstant, getDutchClockTime } from '@perron/rules/dutchTime';
import { searchItineraries } from '../search.js';
import { getCoordinates, loadNetwork, SERVICE_DATE } from './loadNetwork.js';
import { parseTimetableText } from './timetableText.js';

/** `text` is a Dutch `HH:mm` on SERVICE_DATE, or `yyyy-MM-dd HH:mm`. */
export function parseInstant(text) {
  const [clockTime, date = SERVICE_DATE] = text.split(' ').reverse();
  return createDutchInstant(date, clockTime).getTime() / 1000;
}

/** `place` is a stop id, or `{ x, y }` in metres. */
export function createPlace(place) {
  return typeof place === 'string' ? { stopId: place } : getCoordinates(place);
}

/** Formats as "A 08:00 (1) B 08:10, walk 2 min, C 08:15 (2) D 08:30". `=` marks staying seated. */
function formatItinerary(feed, itinerary) {
  const formatCall = (stop, time) => `${feed.stops.ids[stop]} ${getDutchClockTime(time * 1000)}`;
  const formatLeg = (leg) => {
    if (leg.type === 'walk') return `walk ${(leg.arrival - leg.departure) / 60} min`;
    const line = `${leg.staySeated ? '=' : ''}${feed.routes[leg.routeIndex].id}`;
    const from = formatCall(leg.fromStopIndex, leg.departure);
    return `${from} (${line}) ${formatCall(leg.toStopIndex, leg.arrival)}`;
  };
  return itinerary.legs.map(formatLeg).join(', ');
}

/** Returns `plan({ from, to, departAt | arriveBy, … })`, whose result has readable `journeys`. */
export async function createPlanner(text, liveText = '') {
  const engine = await loadNetwork(parseTimetableText(text), parseTimetableText(liveText).trips);
  return ({ from, to, departAt, arriveBy, ...options }) => {
    const result = searchItineraries(engine, {
      from: createPlace(from),
      to: createPlace(to),
      time: parseInstant(departAt ?? arriveBy),
      timeMode: departAt ? 'depart' : 'arrive',
      ...options,
    });
    const { feed } = engine.timetable;
    return {
      ...result,
      journeys: result.itineraries.map((itinerary) => formatItinerary(feed, itinerary)),
      obstacleStopId: feed.stops.ids[result.emptyReason?.obstacleStopIndex],
    };
  };
}

/** Returns the results of departing at 08:00 and of arriving by 09:00, or at the query's times. */
export function planBothWays(plan, { departAt = '08:00', arriveBy = '09:00', ...query }) {
  return [plan({ ...query, departAt }), plan({ ...query, arriveBy })];
}

/** Asserts that the forward and the backward search both return exactly `expected`. */
export function assertJourneys(plan, query, expected) {
  const [forward, backward] = planBothWays(plan, query).map((result) => result.journeys);
  assert.deepEqual({ forward, backward }, { forward: expected, backward: expected });
}
