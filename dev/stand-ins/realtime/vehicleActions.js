import { getAlightingCall, getBoardingCall } from '@perron/planner/journeys/runs';
import { getGroupStops } from '@perron/planner/stops/stopGroups';

const ALERT_TEXTS = {
  cancel: {
    nl: 'Deze rit vervalt door een storing.',
    en: 'This trip is cancelled due to a fault.',
  },
  skipStop: {
    nl: 'Door werkzaamheden vervalt een halte.',
    en: 'A stop is closed due to engineering works.',
  },
};

function findOtherTrack(feed, call) {
  const { platformCodes, zoneIds } = feed.stops;
  const listedTrack = getGroupStops(feed, call.stopIndex)
    .filter((stop) => zoneIds[stop] === zoneIds[call.stopIndex])
    .map((stop) => platformCodes[stop])
    .find((track) => track && track !== call.platform && track !== call.plannedPlatform);
  return listedTrack ?? String((Number.parseInt(call.platform, 10) || 0) + 2);
}

/** Returns when the vehicle next leaves a stop of `ride` or ends it, or `now` if it has. */
export function getNextEventTime(ride, now) {
  const calls = ride.run.calls.slice(ride.fromPosition, ride.toPosition);
  const times = [...calls.map((call) => call.departure), getAlightingCall(ride).arrival];
  return times.find((time) => time > now) ?? now;
}

/** Each edit changes the `script` of the vehicle that serves `ride`. */
export const SCRIPT_EDITS = {
  delay(script, { ride, now, minutes }) {
    const { calls } = ride.run;
    const departedCount = calls.filter((call) => call.departure <= now).length;
    const fromPosition = Math.min(departedCount, ride.toPosition);
    script.delays.push({ fromPosition, seconds: minutes * 60 });
  },
  changePlatform(script, { feed, ride, now }) {
    const position = getBoardingCall(ride).departure > now ? ride.fromPosition : ride.toPosition;
    script.tracks.set(position, findOtherTrack(feed, ride.run.calls[position]));
  },
  cancel(script) {
    script.isCancelled = true;
    script.alert = ALERT_TEXTS.cancel;
  },
  skipStop(script, { ride }) {
    script.skippedPositions.add(ride.toPosition);
    script.alert = ALERT_TEXTS.skipStop;
  },
};
