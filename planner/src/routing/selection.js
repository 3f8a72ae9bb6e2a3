// A candidate is a path in search time with its `itinerary`, so one set of rules serves both
// directions: under arrive-by, "earliest arrival" is the latest departure.
import { getCo2Score, MAX_ITINERARY_COUNT } from './limits.js';

// A further transfer has to save this much time to earn a place that no preference claims.
const TRANSFER_PENALTY_SECONDS = 3 * 60;

const getDeparture = (candidate) => candidate.departure;
const getArrival = (candidate) => candidate.arrival;
const getDuration = (candidate) => candidate.arrival - candidate.departure;
const getRideCount = (candidate) => candidate.rideCount;
const getPrice = ({ itinerary }) => itinerary.priceCents ?? Number.MAX_SAFE_INTEGER;
const getCo2 = ({ itinerary }) => getCo2Score(itinerary.co2Grams, itinerary.transfers);
const getUntimedCount = ({ itinerary }) => itinerary.transfers - itinerary.timedTransfers;

const TIE_BREAKS = [getRideCount, getDuration, getDeparture, getPrice, getCo2, getUntimedCount];

function sortBy(candidates, getKey) {
  const keyGetters = [getKey, ...TIE_BREAKS];
  return candidates.toSorted((first, second) => {
    const getDecidingKey = keyGetters.find((getValue) => getValue(first) !== getValue(second));
    return getDecidingKey ? getDecidingKey(first) - getDecidingKey(second) : 0;
  });
}

function isAsQuick(path, other) {
  return (
    path.departure >= other.departure &&
    path.arrival <= other.arrival &&
    path.rideCount <= other.rideCount
  );
}

/** Tells whether `path` has fewer rides than `other` and loses only a few minutes for it. */
function isSimplerAlternative(path, other) {
  const lostSeconds =
    Math.max(0, other.departure - path.departure) + Math.max(0, path.arrival - other.arrival);
  return lostSeconds < (other.rideCount - path.rideCount) * TRANSFER_PENALTY_SECONDS;
}

/** Returns the candidates that are worth showing for their times alone, by departure. */
function listConnections(candidates, nextPaths) {
  const connections = [];
  // In this order a candidate comes after every candidate that is as quick.
  for (const candidate of sortBy(candidates, getDuration)) {
    const isBeaten = [...connections, ...nextPaths].some((path) => isAsQuick(path, candidate));
    if (!isBeaten) connections.push(candidate);
  }
  const isWorthItsTransfers = (candidate) =>
    !connections.some((other) => isSimplerAlternative(other, candidate));
  return sortBy(connections.filter(isWorthItsTransfers), getDeparture);
}

/**
 * Selects the earliest, fastest, cheapest and greenest of `candidates` and `walk`, and fills up
 * with the first connections. The next page starts at `nextDeparture`, so that it skips none.
 */
export function selectCandidates({ candidates, walk, nextPaths, maxDuration }) {
  const offered = walk ? [walk, ...candidates] : candidates;
  const isInBounds = (candidate) => candidate === walk || getDuration(candidate) <= maxDuration;
  const selected = new Set([
    sortBy(offered, getArrival)[0],
    ...[getDuration, getPrice, getCo2].map((key) => sortBy(offered.filter(isInBounds), key)[0]),
  ]);

  const connections = listConnections(candidates.filter(isInBounds), nextPaths);
  for (const connection of connections) {
    if (selected.size < MAX_ITINERARY_COUNT) selected.add(connection);
  }
  const departures = [...selected].map(getDeparture);
  const firstOmitted = connections.find(
    (connection) => !selected.has(connection) && connection.departure > Math.min(...departures),
  );
  return {
    selected: [...selected],
    nextDeparture: firstOmitted?.departure ?? Math.max(...departures) + 1,
  };
}
