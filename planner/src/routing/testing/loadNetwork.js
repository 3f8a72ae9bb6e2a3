import { fareTableSchema } from '../../fares/fareTableSchema.js';
import { findStopIndex } from '../../gtfs/feedAccess.js';
import { readGtfsTables } from '../../gtfs/readGtfsFeed.js';
import { getDayIndex } from '../../gtfs/serviceDays.js';
import { decodeSnapshot, encodeSnapshot } from '../../snapshot/codec.js';
import { findStringIndex } from '../../snapshot/stringTable.js';
import { buildTimetable } from '../../timetable/buildTimetable.js';
import { buildLiveOverlay } from '../liveOverlay.js';

/** A Friday. A trip runs on this date only, unless it has its own `date`. */
export const SERVICE_DATE = '2027-01-08';

// Test networks lie on the equator, where a degree has the same length in both directions.
const METERS_PER_DEGREE = 111_194.93;
const ROUTE_TYPES = { tram: 0, metro: 1, train: 2, bus: 3, ferry: 4, replacement: 714 };

export const FARE_TABLE = fareTableSchema.parse({
  version: 'test',
  classMultipliers: { adult: 1, child4to11: 0.5, senior65: 0.66 },
  swipeMaximumCents: 2000,
  co2GramsPerKm: { train: 30, metro: 40, tram: 50, bus: 100, ferry: 120, car: 190 },
  operators: [
    {
      id: 'one',
      name: 'One',
      agencyIds: ['one', 'oneNorth'],
      tariffs: [
        { modes: ['bus', 'tram', 'metro'], baseCents: 100, centsPerKm: 10 },
        {
          modes: ['train'],
          baseCents: 50,
          scale: [
            { fromKm: 0, centsPerKm: 30 },
            { fromKm: 15, centsPerKm: 10 },
            { fromKm: 40, centsPerKm: 0 },
          ],
        },
      ],
      supplements: [{ line: 'express', cents: 300 }],
      freeLines: ['free'],
    },
    {
      id: 'two',
      name: 'Two',
      agencyIds: ['two'],
      tariffs: [{ modes: ['bus', 'tram', 'train', 'ferry'], baseCents: 80, centsPerKm: 15 }],
    },
  ],
});

export function getCoordinates({ x, y = 0 }) {
  return { lat: y / METERS_PER_DEGREE, lon: 30 + x / METERS_PER_DEGREE };
}

function formatTable(header, rows) {
  return [header, ...new Set(rows.map((row) => row.join(',')))].join('\n');
}

function formatTime(seconds) {
  const parts = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

function createTables({ stops, trips, transfers }) {
  const getService = (trip) => (trip.date ?? SERVICE_DATE).replaceAll('-', '');
  const createStopRow = (stop) => {
    const { lat, lon } = getCoordinates(stop);
    return [stop.id, stop.id, lat, lon, stop.isStation ? 1 : 0, stop.parent, stop.wheelchair];
  };
  const createStopTimeRows = (trip) =>
    trip.calls.map((call, index) => [
      ...[trip.id, index, call.stop, formatTime(call.arrival), formatTime(call.departure)],
      ...[call.noPickup ? 1 : 0, call.noDropOff ? 1 : 0],
    ]);
  const createTransferRow = (rule) => [
    ...[rule.from, rule.to, rule.type, rule.seconds],
    ...[rule.fromRoute, rule.toRoute, rule.fromTrip, rule.toTrip],
  ];
  return {
    'agency.txt': formatTable(
      'agency_id,agency_name,agency_timezone',
      trips.map((trip) => [trip.agency, trip.agency, 'Europe/Amsterdam']),
    ),
    'stops.txt': formatTable(
      'stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station,wheelchair_boarding',
      stops.map(createStopRow),
    ),
    'routes.txt': formatTable(
      'route_id,agency_id,route_short_name,route_type',
      trips.map((trip) => [trip.route, trip.agency, trip.route, ROUTE_TYPES[trip.mode]]),
    ),
    'calendar_dates.txt': formatTable(
      'service_id,date,exception_type',
      trips.map((trip) => [getService(trip), getService(trip), 1]),
    ),
    'trips.txt': formatTable(
      'trip_id,route_id,service_id,wheelchair_accessible,block_id',
      trips.map((trip) => [trip.id, trip.route, getService(trip), trip.wheelchair, trip.block]),
    ),
    'stop_times.txt': formatTable(
      'trip_id,stop_sequence,stop_id,arrival_time,departure_time,pickup_type,drop_off_type',
      trips.flatMap(createStopTimeRows),
    ),
    'transfers.txt': formatTable(
      'from_stop_id,to_stop_id,transfer_type,min_transfer_time,' +
        'from_route_id,to_route_id,from_trip_id,to_trip_id',
      transfers.map(createTransferRow),
    ),
  };
}

/** A live trip replaces the planned trip with its id, and is an added trip when there is none. */
function createLiveTrip(feed, { id, route, cancelled = false, calls }) {
  return {
    tripIndex: findStringIndex(feed.trips.ids, id),
    dayIndex: getDayIndex(feed, SERVICE_DATE),
    routeIndex: feed.routes.findIndex((candidate) => candidate.id === route),
    cancelled,
    arrivals: calls.map((call) => call.arrival),
    departures: calls.map((call) => call.departure),
    skipped: calls.map((call) => (call.skipped ? 1 : 0)),
    stopIndices: calls.map((call) => findStopIndex(feed, call.stop)),
  };
}

/** Takes a plain network through the GTFS reader and a snapshot, and returns a search engine. */
export async function loadNetwork(network, liveTrips = []) {
  const feed = await readGtfsTables(createTables(network));
  const timetable = decodeSnapshot(encodeSnapshot(buildTimetable(feed)));
  const liveOverlay = buildLiveOverlay(
    timetable,
    liveTrips.map((trip) => createLiveTrip(feed, trip)),
  );
  return { timetable, fareTable: FARE_TABLE, liveOverlay };
}
