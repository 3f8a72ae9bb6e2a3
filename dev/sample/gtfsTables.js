import { addCalendarDays, DUTCH_TIME_ZONE } from '@perron/rules/dutchTime';
import { createStopRows, encodeWheelchairAccess, getGtfsStopId } from './gtfsStops.js';
import { loadSampleNetwork } from './network.js';
import { createTrips } from './trips.js';

const VALIDITY_DAYS = 365;
const ROUTE_TYPES = { tram: 0, metro: 1, train: 2, bus: 3, ferry: 4 };
const BOARDING_TYPE = { regular: 0, phoneAgency: 2 };
const IN_SEAT_TRANSFER_TYPE = 4;
const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday'];
const ALL_DAYS = [...WEEKDAYS, 'saturday', 'sunday'];
const SERVICE_DAYS = {
  daily: ALL_DAYS,
  weekdays: WEEKDAYS,
  'friday-saturday': ['friday', 'saturday'],
};

function formatGtfsTime(minute) {
  const hours = String(Math.floor(minute / 60)).padStart(2, '0');
  const minutes = String(minute % 60).padStart(2, '0');
  return `${hours}:${minutes}:00`;
}

function formatGtfsDate(today, dayOffset) {
  return addCalendarDays(today, dayOffset).replaceAll('-', '');
}

function createAgencyRow({ id, name, url }) {
  return { agency_id: id, agency_name: name, agency_url: url, agency_timezone: DUTCH_TIME_ZONE };
}

function createCalendarRows(today) {
  return Object.entries(SERVICE_DAYS).map(([serviceId, days]) => ({
    service_id: serviceId,
    ...Object.fromEntries(ALL_DAYS.map((day) => [day, Number(days.includes(day))])),
    start_date: formatGtfsDate(today, -VALIDITY_DAYS),
    end_date: formatGtfsDate(today, VALIDITY_DAYS),
  }));
}

function createRouteRow(line) {
  const { calls } = line.path;
  return {
    route_id: line.id,
    agency_id: line.agencyId,
    route_short_name: line.name,
    route_long_name: `${calls[0].stop.name} - ${calls.at(-1).stop.name}`,
    route_type: ROUTE_TYPES[line.mode],
  };
}

function createTripRow(trip) {
  return {
    route_id: trip.line.id,
    service_id: trip.line.serviceId,
    trip_id: trip.id,
    trip_headsign: trip.headsign,
    direction_id: trip.directionId,
    shape_id: trip.shapeId,
    wheelchair_accessible: encodeWheelchairAccess(trip.line.isAccessible),
  };
}

function createStopTimeRows(trip) {
  const { regular, phoneAgency } = BOARDING_TYPE;
  return trip.stopTimes.map((stopTime, index) => ({
    trip_id: trip.id,
    stop_sequence: index + 1,
    stop_id: getGtfsStopId(stopTime),
    arrival_time: formatGtfsTime(stopTime.arrivalMinute),
    departure_time: formatGtfsTime(stopTime.departureMinute),
    pickup_type: trip.line.requiresBooking ? phoneAgency : regular,
  }));
}

function createShapeRows(trips) {
  const shapesById = new Map(trips.map((trip) => [trip.shapeId, trip.shape]));
  return [...shapesById].flatMap(([shapeId, shape]) =>
    shape.map(({ lat, lon }, index) => ({
      shape_id: shapeId,
      shape_pt_sequence: index + 1,
      shape_pt_lat: lat,
      shape_pt_lon: lon,
    })),
  );
}

function createTransferRows(trip) {
  return trip.continuations.map((continuation) => ({
    from_stop_id: getGtfsStopId(trip.stopTimes.at(-1)),
    to_stop_id: getGtfsStopId(continuation.stopTimes[0]),
    from_trip_id: trip.id,
    to_trip_id: continuation.id,
    transfer_type: IN_SEAT_TRANSFER_TYPE,
  }));
}

/** Returns the sample's rows by GTFS file name, valid for a year on either side of `today`. */
export function createGtfsTables(today) {
  const { agencies, lines } = loadSampleNetwork();
  const trips = lines.flatMap(createTrips);
  return {
    'agency.txt': agencies.map(createAgencyRow),
    'calendar.txt': createCalendarRows(today),
    'stops.txt': createStopRows(trips),
    'routes.txt': lines.map(createRouteRow),
    'trips.txt': trips.map(createTripRow),
    'stop_times.txt': trips.flatMap(createStopTimeRows),
    'shapes.txt': createShapeRows(trips),
    'transfers.txt': trips.flatMap(createTransferRows),
  };
}
