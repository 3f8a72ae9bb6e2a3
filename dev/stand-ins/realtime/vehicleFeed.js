import { getEpochSeconds } from '@perron/planner/journeys/instants';
import { FeedMessage } from '@perron/planner/realtime/feedMessage';
import { getLiveTripKey } from '@perron/planner/realtime/liveLookup';
import { createFeedEntities } from './feedEntities.js';
import { addSampleDelay, createScript, listActiveTrips } from './vehicleScripts.js';

/**
 * A GTFS-Realtime feed for the loaded timetable. It reports the scripted trips, and with
 * `hasSampleVehicles` every other active trip too, a few of them late if `hasSampleDelays`.
 */
export function createVehicleFeed({ clock, hasSampleVehicles, hasSampleDelays }) {
  const scripts = new Map();
  let timetable = null;
  let isSilent = !hasSampleVehicles;

  function createDefaultScript({ tripIndex, dayIndex }) {
    const script = createScript(tripIndex, dayIndex);
    if (hasSampleDelays) addSampleDelay(script);
    return script;
  }

  function listScripts(now) {
    const activeTrips = hasSampleVehicles ? listActiveTrips(timetable.feed, now) : [];
    const unscriptedTrips = activeTrips.filter((trip) => !scripts.has(getLiveTripKey(trip)));
    return [...scripts.values(), ...unscriptedTrips.map(createDefaultScript)];
  }

  return {
    name: 'sample vehicles',

    async fetchMessage() {
      if (isSilent) return null;
      const now = getEpochSeconds(clock.now());
      return FeedMessage.encode({
        header: { gtfsRealtimeVersion: '2.0', timestamp: now },
        entity: listScripts(now).flatMap((script) => createFeedEntities(timetable, script, now)),
      }).finish();
    },

    /** Returns the editable script of `run`. */
    getScript(run) {
      const key = getLiveTripKey(run);
      if (!scripts.has(key)) scripts.set(key, createDefaultScript(run));
      return scripts.get(key);
    },

    clearScripts: () => scripts.clear(),

    setSilent(value) {
      isSilent = value;
    },

    /** Scripts hold trip indices, which are valid for one timetable only. */
    setTimetable(nextTimetable) {
      timetable = nextTimetable;
      scripts.clear();
    },
  };
}
