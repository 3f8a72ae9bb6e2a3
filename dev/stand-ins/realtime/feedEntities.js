import { getCallIndex } from '@perron/planner/gtfs/feedAccess';
import { formatTime } from '@perron/planner/gtfs/fields';
import { getServiceDate } from '@perron/planner/gtfs/serviceDays';
import { getPathPoints } from '@perron/planner/journeys/rideLeg';
import { getScheduledRun } from '@perron/planner/journeys/runs';
import { STOP_RELATIONSHIP, TRIP_RELATIONSHIP } from '@perron/planner/realtime/feedMessage';
import { getDistanceMeters } from '@perron/rules/geometry';
import { LEAD_SECONDS } from './vehicleScripts.js';

function listScriptedCalls(feed, run, { tripIndex, delays }) {
  return run.calls.map((call, position) => {
    const delay = delays
      .filter(({ fromPosition }) => fromPosition <= position)
      .reduce((sum, { seconds }) => sum + seconds, 0);
    const sequence = feed.calls.sequences[getCallIndex(feed, tripIndex, position)];
    const times = { arrival: call.arrival + delay, departure: call.departure + delay };
    return { ...call, ...times, delay, sequence };
  });
}

/** Like real feeds, states a delay only where it changes, and leaves propagation to the reader. */
function createStopTimeUpdates(calls, script) {
  let statedDelay = null;
  return calls.flatMap(({ sequence: stopSequence, delay, plannedPlatform }, position) => {
    if (script.skippedPositions.has(position)) {
      return { stopSequence, scheduleRelationship: STOP_RELATIONSHIP.skipped };
    }
    const actualTrack = script.tracks.get(position);
    if (delay === statedDelay && !actualTrack) return [];
    statedDelay = delay;
    const dutch = actualTrack && { scheduledTrack: plannedPlatform, actualTrack };
    return { stopSequence, arrival: { delay }, departure: { delay }, dutch };
  });
}

function interpolatePath(points, fraction) {
  const lengths = points.slice(1).map((point, index) => getDistanceMeters(points[index], point));
  let remainingMeters = fraction * lengths.reduce((sum, length) => sum + length, 0);
  let index = 0;
  while (index < lengths.length - 1 && remainingMeters > lengths[index]) {
    remainingMeters -= lengths[index++];
  }
  const [from, to] = [points[index], points[index + 1]];
  const share = remainingMeters / (lengths[index] || 1);
  return {
    latitude: from.lat + (to.lat - from.lat) * share,
    longitude: from.lon + (to.lon - from.lon) * share,
  };
}

function locateVehicle(feed, calls, now) {
  const next = calls.find((call) => call.departure > now) ?? calls.at(-1);
  const previous = calls[calls.indexOf(next) - 1] ?? next;
  const fraction = (now - previous.departure) / Math.max(1, next.arrival - previous.departure);
  const path = getPathPoints(feed, [previous, next]);
  return {
    currentStopSequence: next.sequence,
    position: interpolatePath(path, Math.min(1, Math.max(0, fraction))),
  };
}

function createAlert(trip, texts) {
  const translation = Object.entries(texts).map(([language, text]) => ({ language, text }));
  return { informedEntity: [{ trip }], headerText: { translation } };
}

/** Returns the GTFS-Realtime entities that describe one scripted vehicle at `now`. */
export function createFeedEntities(timetable, script, now) {
  const { feed } = timetable;
  const { tripIndex, dayIndex, isCancelled } = script;
  const run = getScheduledRun({ timetable, liveState: null }, tripIndex, dayIndex);
  const calls = listScriptedCalls(feed, run, script);
  const trip = {
    tripId: run.tripId,
    startDate: getServiceDate(feed, dayIndex).replaceAll('-', ''),
    startTime: formatTime(feed.trips.startTimes[tripIndex]),
    scheduleRelationship: isCancelled ? TRIP_RELATIONSHIP.cancelled : TRIP_RELATIONSHIP.scheduled,
  };
  const stopTimeUpdate = isCancelled ? [] : createStopTimeUpdates(calls, script);
  const hasVehicle = !isCancelled && now >= calls[0].plannedDeparture - LEAD_SECONDS;
  return [
    { tripUpdate: { trip, stopTimeUpdate } },
    hasVehicle && { vehicle: { trip, ...locateVehicle(feed, calls, now) } },
    script.alert && { alert: createAlert(trip, script.alert) },
  ]
    .filter(Boolean)
    .map((entity, index) => ({ id: `${dayIndex}-${tripIndex}-${index}`, ...entity }));
}
