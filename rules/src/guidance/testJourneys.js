import { encodeShape } from '../geometry.js';

/** Returns `clockTime` (`HH:mm` or `HH:mm:ss`, Dutch time) on the tests' day, in ms. */
export function parseTime(clockTime) {
  return Date.parse(`2027-01-07T${clockTime}+01:00`);
}

export function formatInstant(clockTime, delayMinutes = 0) {
  return new Date(parseTime(clockTime) + delayMinutes * 60_000).toISOString();
}

/** Stops are letters, which lie 0.01° of longitude apart in alphabetical order. */
function createPlace(label) {
  const index = label.charCodeAt(0) - 'A'.charCodeAt(0);
  return { label, stopId: label, lat: 52, lon: 5 + index / 100 };
}

function parseCall(call, delayMinutes) {
  const [label, clockTime, flag] = call.split(' ');
  const instant = formatInstant(clockTime, delayMinutes);
  return {
    ...createPlace(label),
    arriveAt: instant,
    departAt: instant,
    plannedDepartAt: formatInstant(clockTime),
    skipped: flag === 'skipped',
  };
}

/** `calls` lists stops with their planned times, as in `A 08:00, B 08:04 skipped, C 08:09`. */
export function createRide(calls, { delayMinutes = 0, ...overrides } = {}) {
  const stops = calls.split(', ').map((call) => parseCall(call, delayMinutes));
  const [firstStop, lastStop] = [stops[0], stops[stops.length - 1]];
  return {
    mode: 'train',
    operatorId: 'ns',
    line: 'IC',
    direction: lastStop.label,
    tripId: calls,
    serviceDate: '2027-01-07',
    fromStop: createPlace(firstStop.label),
    toStop: createPlace(lastStop.label),
    departAt: firstStop.departAt,
    arriveAt: lastStop.arriveAt,
    plannedDepartAt: firstStop.plannedDepartAt,
    plannedArriveAt: lastStop.plannedDepartAt,
    stops: stops.slice(1, -1),
    shape: encodeShape(stops),
    platform: null,
    arrivalPlatform: null,
    cancelled: false,
    staySeated: false,
    spareMinutes: null,
    notices: [],
    live: null,
    ...overrides,
  };
}

export function createWalk(calls) {
  return createRide(calls, { mode: 'walk', operatorId: null, line: null, tripId: null });
}

export function createLiveState(clockTime, departedStopIndex = null, position = null) {
  return { updatedAt: formatInstant(clockTime), departedStopIndex, position };
}

export function createJourney(...legs) {
  const [firstLeg, lastLeg] = [legs[0], legs[legs.length - 1]];
  return {
    id: legs.map((leg) => leg.tripId).join(' / '),
    from: firstLeg.fromStop,
    to: lastLeg.toStop,
    departAt: firstLeg.departAt,
    arriveAt: lastLeg.arriveAt,
    status: 'ok',
    priceCents: 500,
    wheelchair: false,
    legs,
  };
}
