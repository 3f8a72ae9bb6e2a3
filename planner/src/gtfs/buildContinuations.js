import { appendToGroup, createColumn } from './columns.js';
import { NONE, TRANSFER_TYPE } from './constants.js';
import { getArrivalTime, getCallCount, getStationIndex, getStopIndex } from './feedAccess.js';

// After a longer layover, passengers are not assumed to stay on a vehicle of the same block.
const MAX_LAYOVER_SECONDS = 30 * 60;

function getLayoverSeconds(feed, fromTrip, toTrip) {
  const arrivalTime = getArrivalTime(feed, fromTrip, getCallCount(feed, fromTrip) - 1);
  return feed.trips.startTimes[toTrip] - arrivalTime;
}

function startsAtTerminus(feed, fromTrip, toTrip) {
  const lastStop = getStopIndex(feed, fromTrip, getCallCount(feed, fromTrip) - 1);
  return getStationIndex(feed, lastStop) === getStationIndex(feed, getStopIndex(feed, toTrip, 0));
}

function getDayBits({ services, trips }, tripIndex) {
  const start = trips.serviceIndices[tripIndex] * services.bytesPerService;
  return services.dayBits.subarray(start, start + services.bytesPerService);
}

/** A block's trips may run on different days, so a trip can have one successor per set of days. */
function findSuccessors(feed, fromTrip, laterTrips) {
  const successors = [];
  let unmatchedDays = getDayBits(feed, fromTrip);
  for (const toTrip of laterTrips) {
    const layoverSeconds = getLayoverSeconds(feed, fromTrip, toTrip);
    if (layoverSeconds > MAX_LAYOVER_SECONDS) break;
    const days = getDayBits(feed, toTrip);
    if (layoverSeconds < 0 || !unmatchedDays.some((bits, index) => bits & days[index])) continue;
    unmatchedDays = unmatchedDays.map((bits, index) => bits & ~days[index]);
    if (startsAtTerminus(feed, fromTrip, toTrip)) successors.push(toTrip);
  }
  return successors;
}

function listBlockPairs(feed) {
  const { blockIndices, startTimes } = feed.trips;
  const blocks = new Map();
  blockIndices.forEach((blockIndex, tripIndex) => {
    if (blockIndex !== NONE) appendToGroup(blocks, blockIndex, tripIndex);
  });
  return [...blocks.values()].flatMap((block) => {
    block.sort((first, second) => startTimes[first] - startTimes[second]);
    return block.flatMap((fromTrip, index) =>
      findSuccessors(feed, fromTrip, block.slice(index + 1)).map((toTrip) => ({
        fromTrip,
        toTrip,
      })),
    );
  });
}

/** Returns the pairs of trips between which a passenger stays seated. Rules override blocks. */
export function buildContinuations(feed, seatRules, report) {
  const getKey = ({ fromTrip, toTrip }) => `${fromTrip} ${toTrip}`;
  const pairsByKey = new Map(listBlockPairs(feed).map((pair) => [getKey(pair), pair]));
  for (const rule of seatRules) {
    if (rule.type === TRANSFER_TYPE.noInSeat) {
      pairsByKey.delete(getKey(rule));
    } else if (getLayoverSeconds(feed, rule.fromTrip, rule.toTrip) < 0) {
      report.countSkip('transfers.txt', rule.line, 'to_trip_id leaves before from_trip_id arrives');
    } else {
      pairsByKey.set(getKey(rule), rule);
    }
  }
  const pairs = [...pairsByKey.values()].sort((first, second) => first.fromTrip - second.fromTrip);
  return {
    count: pairs.length,
    fromTrips: createColumn(Uint32Array, pairs, 'fromTrip'),
    toTrips: createColumn(Uint32Array, pairs, 'toTrip'),
  };
}
