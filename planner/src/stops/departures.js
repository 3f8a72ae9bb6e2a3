import { getRouteOperator } from '../fares/pricing.js';
import { NONE, SECONDS_PER_DAY } from '../gtfs/constants.js';
import { findStopIndex, getDepartureTime } from '../gtfs/feedAccess.js';
import { getDayIndexAt, getDayOrigin, isTripRunning } from '../gtfs/serviceDays.js';
import { formatInstant } from '../journeys/instants.js';
import { isCallAccessible } from '../journeys/rideAccess.js';
import { getAddedRun, getScheduledRun } from '../journeys/runs.js';
import { findAddedTrips, findLiveTrip } from '../realtime/liveLookup.js';
import { getGroupAccess, getGroupMembers, getGroupPlace } from './stopGroups.js';
import { listStopVisits } from './stopVisits.js';

const BOARD_DEPARTURE_COUNT = 30;
const LOOK_AHEAD_SECONDS = SECONDS_PER_DAY;
// A delayed vehicle can still be due this long after its planned departure.
const LOOK_BACK_SECONDS = 3 * 3600;

/** Lists the timetable's departures from `stopIndices` around `now`, in order of planned time. */
function listPlannedDepartures(feed, stopIndices, now) {
  const visits = listStopVisits(feed, stopIndices).filter((visit) => visit.canBoard);
  const today = getDayIndexAt(feed, now);
  const departures = [];
  // Times past 24:00 put trips of earlier service days on today's board.
  for (let dayIndex = today - 2; dayIndex <= today + 1; dayIndex++) {
    const origin = getDayOrigin(feed, dayIndex);
    for (const { position, firstTrip, endTrip } of visits) {
      for (let tripIndex = firstTrip; tripIndex < endTrip; tripIndex++) {
        const time = origin + getDepartureTime(feed, tripIndex, position);
        const isInWindow = time >= now - LOOK_BACK_SECONDS && time <= now + LOOK_AHEAD_SECONDS;
        if (isInWindow && isTripRunning(feed, tripIndex, dayIndex)) {
          departures.push({ tripIndex, dayIndex, position, time, origin });
        }
      }
    }
  }
  return departures.sort((first, second) => first.time - second.time);
}

function getExpectedTime(liveState, { tripIndex, dayIndex, position, time, origin }) {
  const liveTrip = findLiveTrip(liveState, tripIndex, dayIndex);
  return liveTrip ? origin + liveTrip.departures[position] : time;
}

function describeDeparture({ timetable, fareTable }, run, position) {
  const { feed } = timetable;
  const call = run.calls[position];
  return {
    id: `${run.tripId}/${position}/${call.plannedDeparture}`,
    mode: feed.routes[run.routeIndex].mode,
    line: feed.routes[run.routeIndex].name,
    direction: call.direction,
    operatorName: getRouteOperator(feed, fareTable, run.routeIndex).name,
    platform: call.platform,
    plannedPlatform: call.plannedPlatform,
    departAt: formatInstant(call.departure),
    plannedDepartAt: formatInstant(call.plannedDeparture),
    cancelled: run.cancelled || call.skipped,
    accessible: run.accessible && isCallAccessible(timetable, call),
    liveUpdatedAt: run.liveTrip && formatInstant(run.liveTrip.updatedAt),
  };
}

function listAddedDepartures(network, stopIndices, now) {
  return findAddedTrips(network.liveState, stopIndices).flatMap((liveTrip) => {
    const run = getAddedRun(network, liveTrip);
    return run.calls.slice(0, -1).flatMap((call, position) => {
      const isDue = stopIndices.includes(call.stopIndex) && call.departure >= now;
      return isDue ? describeDeparture(network, run, position) : [];
    });
  });
}

/** Returns the next `count` departures from the group of `stopIndex`, by expected time. */
export function listDepartures(network, stopIndex, { now, count, wheelchair = false }) {
  const { feed } = network.timetable;
  const stopIndices = getGroupMembers(feed, stopIndex);
  const isUsable = (departure) => !wheelchair || departure.accessible;
  const compareTimes = (first, second) => Date.parse(first.departAt) - Date.parse(second.departAt);

  const departures = listAddedDepartures(network, stopIndices, now).filter(isUsable);
  departures.sort(compareTimes);
  for (const planned of listPlannedDepartures(feed, stopIndices, now)) {
    const lastListed = departures[count - 1];
    if (lastListed && planned.time * 1000 >= Date.parse(lastListed.departAt)) break;
    if (getExpectedTime(network.liveState, planned) < now) continue;
    const run = getScheduledRun(network, planned.tripIndex, planned.dayIndex);
    const departure = describeDeparture(network, run, planned.position);
    if (!isUsable(departure)) continue;
    departures.push(departure);
    departures.sort(compareTimes);
  }
  return departures.slice(0, count);
}

/** Returns `{ stop, departures }`, or null for an unknown `stopId`. */
export function getDepartureBoard(network, stopId, now) {
  const { timetable } = network;
  const stopIndex = findStopIndex(timetable.feed, stopId);
  if (stopIndex === NONE) return null;
  const accessible = getGroupAccess(timetable, stopIndex);
  return {
    stop: { ...getGroupPlace(timetable.feed, stopIndex), accessible },
    departures: listDepartures(network, stopIndex, { now, count: BOARD_DEPARTURE_COUNT }),
  };
}
