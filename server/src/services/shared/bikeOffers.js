import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { encodeShape, getDistanceMeters } from '@perron/rules/geometry';
import { isRide } from '@perron/rules/journeys';
import { listSharedStations } from './sharedStations.js';

const STATION_SEARCH = { types: ['bike'], radiusMeters: 400, limitPerType: 10 };
const CYCLING_METERS_PER_MINUTE = 250;
const UNLOCK_MINUTES = 2;
const MIN_SAVED_MINUTES = 2;
const MAX_RIDE_METERS = 6000;

/** A bike can replace the last walk, the last ride, or all that follows the last train. */
function listExitLegIndices({ legs }) {
  const alightingIndices = [...legs.keys()].filter(
    (index) => isRide(legs[index]) && !legs[index + 1]?.staySeated,
  );
  const trainIndices = alightingIndices.filter((index) => legs[index].mode === 'train');
  return [...new Set([...trainIndices.slice(-1), ...alightingIndices.slice(-2)])];
}

function createSharedLeg({ geography }, station, destination, departAt) {
  // The wheelchair option avoids stairs, as a cyclist does.
  const route = geography.getWalkRouter().findWalk(station, destination, { wheelchair: true });
  const durationMin = Math.max(1, Math.ceil(route.distanceMeters / CYCLING_METERS_PER_MINUTE));
  return {
    mode: 'shared',
    operatorId: null,
    operatorName: station.provider,
    line: null,
    fromStop: { label: station.name, lat: station.lat, lon: station.lon, stopId: null },
    toStop: destination,
    platform: null,
    departAt: departAt.toISOString(),
    arriveAt: addMinutes(departAt, durationMin).toISOString(),
    durationMin,
    stopCount: 0,
    distanceMeters: route.distanceMeters,
    shape: encodeShape(route.points),
    estimated: route.estimated,
    accessible: false,
    fareCents: null,
    co2Grams: 0,
    includedInTicket: false,
  };
}

function createOffer(context, journey, afterLegIndex) {
  const { toStop, arriveAt } = journey.legs[afterLegIndex];
  if (getDistanceMeters(toStop, journey.to) > MAX_RIDE_METERS) return null;
  const station = listSharedStations(context, toStop, STATION_SEARCH).find(
    ({ available }) => available > 0,
  );
  if (!station) return null;
  const departAt = addMinutes(arriveAt, station.walkMinutes + UNLOCK_MINUTES);
  const leg = createSharedLeg(context, station, journey.to, departAt);
  return {
    afterLegIndex,
    alightingStop: toStop,
    station,
    leg,
    savedMinutes: differenceInMinutes(journey.arriveAt, leg.arriveAt),
  };
}

/** Returns the shared bike that reaches the end of `journey` soonest, or null if none saves time. */
export function findBikeOffer(context, journey) {
  if (journey.wheelchair || journey.status !== 'ok') return null;
  const offers = listExitLegIndices(journey)
    .map((legIndex) => createOffer(context, journey, legIndex))
    .filter((offer) => offer?.savedMinutes >= MIN_SAVED_MINUTES);
  return offers.sort((first, second) => second.savedMinutes - first.savedMinutes)[0] ?? null;
}
