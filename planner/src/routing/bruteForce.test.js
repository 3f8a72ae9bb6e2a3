import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import fc from 'fast-check';
import { searchItineraries } from './search.js';
import { listAllJourneys } from './testing/bruteForce.js';
import { getCo2Grams, getPriceCents } from './testing/bruteForceCosts.js';
import { loadNetwork } from './testing/loadNetwork.js';
import { randomNetwork, randomQuery } from './testing/randomNetworks.js';
import { createPlace, parseInstant } from './testing/scenarios.js';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const NETWORK_COUNT = Number(process.env.PROPERTY_RUNS ?? 60);
const QUERIES_PER_NETWORK = 8;
const MIDNIGHT = parseInstant('00:00');
const HOUR = 3600;

const getDuration = (journey) => journey.arrival - journey.departure;
const getMinimum = (items, getValue) =>
  items.reduce((minimum, item) => Math.min(minimum, getValue(item)), Infinity);

/** Measures times from the query's time in its direction, so that arrive-by reads as depart-at. */
function normalizeTimes(journey, { time, timeMode }) {
  const [departure, arrival] = [journey.departure - time, journey.arrival - time];
  return timeMode === 'depart'
    ? { ...journey, departure, arrival }
    : { ...journey, departure: 0 - arrival, arrival: 0 - departure };
}

function countConnections(journeys) {
  let count = 0;
  let earliestArrival = Infinity;
  const latestFirst = journeys.toSorted(
    (a, b) => b.departure - a.departure || a.arrival - b.arrival,
  );
  for (const { arrival } of latestFirst) {
    if (arrival < earliestArrival) count++;
    earliestArrival = Math.min(earliestArrival, arrival);
  }
  return count;
}

function applyDurationBound(journeys) {
  const maxDuration = 1.5 * getMinimum(journeys, getDuration) + 600;
  return journeys.filter((journey) => getDuration(journey) <= maxDuration);
}

/** Applies the documented departure window and duration bound. */
function applyBounds(journeys) {
  const earliestArrival = getMinimum(journeys, (journey) => journey.arrival);
  const firstJourneys = journeys.filter((journey) => journey.arrival === earliestArrival);
  const firstDeparture = -getMinimum(firstJourneys, (journey) => -journey.departure);
  const withinHour = journeys.filter((journey) => journey.departure <= HOUR);
  const isThin = firstDeparture > HOUR || countConnections(applyDurationBound(withinHour)) < 3;
  const windowEnd = isThin ? firstDeparture + 2 * HOUR : HOUR;
  return applyDurationBound(journeys.filter((journey) => journey.departure <= windowEnd));
}

/** The router walks to another town when its own has no served stop; the brute force does not. */
function hasServedEnds(network, { from, to, modes }) {
  const calls = network.trips
    .filter(({ mode }) => modes.includes(mode))
    .flatMap((trip) => trip.calls);
  const served = network.stops.filter((stop) => calls.some((call) => call.stop === stop.id));
  return [from, to].every(({ x, y }) =>
    served.some((stop) => Math.hypot(stop.x - x, stop.y - y) < 1000),
  );
}

async function runQueries([{ network, liveTrips }, queries], networkIndex) {
  const engine = await loadNetwork(network, liveTrips);
  const trips = network.trips.map((trip) => liveTrips.find(({ id }) => id === trip.id) ?? trip);
  return queries
    .filter((query) => hasServedEnds(network, query))
    .map((query) => {
      const places = { from: createPlace(query.from), to: createPlace(query.to) };
      const routerQuery = { ...query, ...places, time: MIDNIGHT + query.time };
      const { itineraries } = searchItineraries(engine, routerQuery);
      const all = listAllJourneys({ ...network, trips }, query)
        .map((journey) => normalizeTimes(journey, query))
        .filter((journey) => journey.departure >= 0);
      return {
        name: `network ${networkIndex} of seed ${SEED}, query ${JSON.stringify(query)}`,
        network,
        actual: itineraries.map((itinerary) => normalizeTimes(itinerary, routerQuery)),
        all,
        bounded: applyBounds(all),
      };
    });
}

describe('the search, against a brute force on random networks', () => {
  const cases = [];

  /** Asserts the same lowest value, and the same fewest transfers at that value. */
  function assertSameOptimum(getExpectedValue, getActualValue = getExpectedValue) {
    function findOptimum(journeys, getValue) {
      const value = getMinimum(journeys, getValue);
      const best = journeys.filter((journey) => value < Infinity && getValue(journey) === value);
      return { value, transfers: getMinimum(best, (journey) => journey.transfers) };
    }
    for (const testCase of cases) {
      const actual = findOptimum(applyDurationBound(testCase.actual), getActualValue);
      const expected = findOptimum(testCase.bounded, (journey) =>
        getExpectedValue(journey, testCase.network),
      );
      assert.deepEqual({ name: testCase.name, ...actual }, { name: testCase.name, ...expected });
    }
  }

  before(async () => {
    const queryCount = { minLength: QUERIES_PER_NETWORK, maxLength: QUERIES_PER_NETWORK };
    const input = fc.noBias(fc.tuple(randomNetwork, fc.array(randomQuery, queryCount)));
    const samples = fc.sample(input, { seed: SEED, numRuns: NETWORK_COUNT });
    for (const [index, sample] of samples.entries())
      cases.push(...(await runQueries(sample, index)));
  });

  it('is tried mostly on queries that have an answer', () => {
    assert.ok(cases.filter(({ all }) => all.length > 0).length > cases.length / 2);
  });

  it('returns only journeys that exist', () => {
    const getKey = ({ departure, arrival, transfers }) => `${departure} ${arrival} ${transfers}`;
    for (const { name, actual, all } of cases) {
      const keys = new Set(all.map(getKey));
      assert.deepEqual(
        actual.map(getKey).filter((key) => !keys.has(key)),
        [],
        name,
      );
    }
  });

  it('includes the earliest arrival, or for arrive-by the latest departure', () => {
    const getArrival = (journey) => journey.arrival;
    for (const { name, actual, all } of cases) {
      assert.equal(getMinimum(actual, getArrival), getMinimum(all, getArrival), name);
    }
  });

  it('includes the fastest journey', () => {
    assertSameOptimum(getDuration);
  });

  it('includes the cheapest journey', () => {
    assertSameOptimum(
      (journey, network) => getPriceCents(network, journey.rides),
      (itinerary) => itinerary.priceCents ?? Infinity,
    );
  });

  it('includes the greenest journey, counting 2% for each transfer', () => {
    assertSameOptimum(
      (journey, network) => getCo2Grams(network, journey.rides) * 1.02 ** journey.transfers,
      (itinerary) => itinerary.co2Grams * 1.02 ** itinerary.transfers,
    );
  });
});
