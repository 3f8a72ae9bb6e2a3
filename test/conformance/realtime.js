// Usage: node test/conformance/realtime.js DIRECTORY
// Reads every recorded GTFS-Realtime message (*.pb) in DIRECTORY, and compares Perron's live trips
// with the official bindings' reading. The recordings come without their timetables, so each trip
// gets a made-up one with a call at every stop_sequence.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import bindings from 'gtfs-realtime-bindings';
import { formatTime } from '@perron/planner/gtfs/fields';
import { readGtfsTables } from '@perron/planner/gtfs/readGtfsFeed';
import { replaceText } from '@perron/planner/gtfs/testing/exampleFeed';
import { decodeFeedMessage } from '@perron/planner/realtime/feedMessage';
import { readLiveTrips } from '@perron/planner/realtime/liveTrips';
import { getString } from '@perron/planner/snapshot/stringTable';
import { getDistanceMeters } from '@perron/rules/geometry';

const HOP_SECONDS = 120;

const [directory] = process.argv.slice(2);
if (!directory) {
  console.error('Usage: node test/conformance/realtime.js DIRECTORY');
  process.exit(1);
}

function createStopTimeRows({ trip, stopTimeUpdate = [], currentStopSequence = 0 }) {
  const sequences = [currentStopSequence, ...stopTimeUpdate.map((update) => update.stopSequence)];
  return Array.from({ length: Math.max(...sequences) + 2 }, (_, sequence) => {
    const time = formatTime(sequence * HOP_SECONDS);
    return `${trip.tripId},${sequence},market,${time},${time}`;
  });
}

function createFeed(reports) {
  const tripRows = reports.map(({ trip }) => `${trip.tripId},loop,daily`);
  return readGtfsTables({
    ...replaceText('20270101', '20100101'),
    'trips.txt': ['trip_id,route_id,service_id', ...tripRows].join('\n'),
    'stop_times.txt': [
      'trip_id,stop_sequence,stop_id,arrival_time,departure_time',
      ...reports.flatMap(createStopTimeRows),
    ].join('\n'),
  });
}

/** Returns the latest `field` of each trip, as the official bindings read it. */
function listReports(bytes, field) {
  const reports = bindings.transit_realtime.FeedMessage.decode(bytes)
    .entity.map((entity) => entity[field])
    .filter((report) => report?.trip?.tripId)
    .sort((first, second) => first.timestamp - second.timestamp);
  return [...new Map(reports.map((report) => [report.trip.tripId, report])).values()];
}

async function readTripsById(bytes, reports) {
  const feed = await createFeed(reports);
  const { liveTrips } = readLiveTrips(feed, [
    { message: decodeFeedMessage(bytes), receivedAt: Infinity },
  ]);
  return new Map(liveTrips.map((trip) => [getString(feed.trips.ids, trip.tripIndex), trip]));
}

for (const name of readdirSync(directory).filter((file) => file.endsWith('.pb'))) {
  const bytes = readFileSync(path.join(directory, name));
  const updates = listReports(bytes, 'tripUpdate');
  const vehicles = listReports(bytes, 'vehicle');

  describe(name, () => {
    it(`carries ${updates.length} delays to the terminus`, { skip: !updates.length }, async () => {
      const tripsById = await readTripsById(bytes, updates);
      for (const { trip, stopTimeUpdate } of updates) {
        const { arrivals } = tripsById.get(trip.tripId);
        const { arrival, departure } = stopTimeUpdate.at(-1);
        const delay = arrivals.at(-1) - (arrivals.length - 1) * HOP_SECONDS;
        assert.equal(delay, (departure ?? arrival).delay, trip.tripId);
      }
    });

    it(`places ${vehicles.length} vehicles`, { skip: !vehicles.length }, async () => {
      const tripsById = await readTripsById(bytes, vehicles);
      for (const { trip, position, currentStopSequence } of vehicles) {
        const { coordinates, departedPosition } = tripsById.get(trip.tripId).vehicle;
        const expected = { lat: position.latitude, lon: position.longitude };
        assert.ok(getDistanceMeters(coordinates, expected) < 2, trip.tripId);
        assert.equal(departedPosition, currentStopSequence - 1, trip.tripId);
      }
    });
  });
}
