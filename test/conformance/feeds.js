// Usage: node test/conformance/feeds.js DIRECTORY
// Imports every GTFS zip in DIRECTORY, and checks seeded searches on its busiest day.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';
import fc from 'fast-check';
import { getStopPlace } from '@perron/planner/gtfs/feedAccess';
import { CALL_RULE } from '@perron/planner/gtfs/constants';
import { readGtfsFeed } from '@perron/planner/gtfs/readGtfsFeed';
import { isTripRunning } from '@perron/planner/gtfs/serviceDays';
import { reopenJourney } from '@perron/planner/journeys/reopenJourney';
import { getScheduledRun } from '@perron/planner/journeys/runs';
import {
  createNetwork,
  NOW,
  searchJourneys,
} from '@perron/planner/journeys/testing/exampleNetwork';
import { getDepartureBoard } from '@perron/planner/stops/departures';
import { getDistanceMeters } from '@perron/rules/geometry';

const SAMPLE_COUNT = 100;
const MAX_INSPECTED_DAY_COUNT = 14;

const [directory] = process.argv.slice(2);
if (!directory) {
  console.error('Usage: node test/conformance/feeds.js DIRECTORY');
  process.exit(1);
}

function findBusiestDay(feed) {
  const days = Array.from({ length: MAX_INSPECTED_DAY_COUNT }, (_, dayIndex) => ({
    dayIndex,
    trips: [...feed.trips.startTimes.keys()].filter((trip) => isTripRunning(feed, trip, dayIndex)),
  }));
  return days.sort((first, second) => second.trips.length - first.trips.length)[0];
}

/** Returns random trips of the feed, each as a ride from its first stop to its last. */
function sampleRides(network) {
  const { feed } = network.timetable;
  const { dayIndex, trips } = findBusiestDay(feed);
  return fc
    .sample(fc.noBias(fc.nat(trips.length - 1)), { seed: 1, numRuns: SAMPLE_COUNT })
    .map((index) => {
      const { tripId, calls } = getScheduledRun(network, trips[index], dayIndex);
      const first = calls.find((call) => call.pickupType !== CALL_RULE.forbidden);
      const last = calls.findLast((call) => call.dropOffType !== CALL_RULE.forbidden);
      const [from, to] = [first, last].map((call) => getStopPlace(feed, call.stopIndex));
      return { tripId, from, to, departure: first.departure, arrival: last.arrival };
    })
    .filter(({ from, to }) => getDistanceMeters(from, to) > 1000);
}

for (const name of readdirSync(directory).filter((file) => file.endsWith('.zip'))) {
  describe(name, () => {
    let network, rides, journeys;

    before(async () => {
      network = createNetwork(await readGtfsFeed(path.join(directory, name)));
      rides = sampleRides(network);
      journeys = rides.flatMap(({ from, departure }, index) => {
        const options = { time: departure, timeMode: index % 2 ? 'arrive' : 'depart' };
        return searchJourneys(network, from, { ...rides.at(index - 1).to, stopId: null }, options)
          .journeys;
      });
      assert.ok(journeys.length > SAMPLE_COUNT);
    });

    it('arrives no later than a direct trip', () => {
      for (const { tripId, from, to, departure, arrival } of rides) {
        const found = searchJourneys(network, from, to, { time: departure }).journeys;
        assert.ok(
          found.some(({ arriveAt }) => Date.parse(arriveAt) <= arrival * 1000),
          tripId,
        );
      }
    });

    it('lists each trip on the board of its first stop', () => {
      for (const { tripId, from, departure } of rides) {
        const { departures } = getDepartureBoard(network, from.stopId, departure);
        assert.ok(
          departures.some(({ id }) => id.startsWith(`${tripId}/`)),
          tripId,
        );
      }
    });

    it('offers only journeys whose legs connect', () => {
      for (const { legs, status } of journeys) {
        const times = legs.flatMap((leg) => [leg.departAt, leg.arriveAt]);
        assert.deepEqual(times, times.toSorted());
        assert.deepEqual(
          legs.slice(1).map((leg) => leg.fromStop.stopId),
          legs.slice(0, -1).map((leg) => leg.toStop.stopId),
        );
        assert.equal(status, 'ok');
      }
    });

    it('reopens every journey with the same times', () => {
      const listTimes = ({ legs }) => legs.map((leg) => [leg.line, leg.departAt, leg.arriveAt]);
      for (const journey of journeys) {
        assert.deepEqual(listTimes(reopenJourney(network, journey.id, NOW)), listTimes(journey));
      }
    });
  });
}
