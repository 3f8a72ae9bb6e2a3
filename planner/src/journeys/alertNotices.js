import { getStationIndex } from '../gtfs/feedAccess.js';
import { getServiceDate } from '../gtfs/serviceDays.js';
import { getAlightingCall, getBoardingCall } from './runs.js';

/** Returns the ride's values for each property of an alert's selector. */
function getSelectorValues(feed, { run }, doorCalls) {
  const route = feed.routes[run.routeIndex];
  const stops = doorCalls.flatMap((call) => [
    call.stopIndex,
    call.plannedStopIndex,
    getStationIndex(feed, call.stopIndex),
  ]);
  return {
    agencyId: [feed.agencies[route.agencyIndex].id],
    routeId: [route.id],
    mode: [route.mode],
    tripId: [run.tripId],
    startDate: [getServiceDate(feed, run.dayIndex).replaceAll('-', '')],
    stopId: stops.map((stop) => feed.stops.ids[stop]),
  };
}

/** Returns one notice per distinct alert on the ride's vehicle, or on a stop in `doorCalls`. */
export function listAlertNotices({ timetable, liveState }, ride, doorCalls) {
  if (!liveState) return [];
  const values = Object.entries(getSelectorValues(timetable.feed, ride, doorCalls));
  const selectsRide = (selector) =>
    values.every(
      ([name, accepted]) => selector[name] === null || accepted.includes(selector[name]),
    );
  const overlapsRide = ({ start, end }) =>
    start <= getAlightingCall(ride).arrival && end > getBoardingCall(ride).departure;

  const notices = liveState.alerts
    .filter(({ periods }) => periods.length === 0 || periods.some(overlapsRide))
    .filter(({ selectors }) => selectors.some(selectsRide))
    .map(({ header, description }) => ({ type: 'alert', header, description }));
  return [...new Map(notices.map((notice) => [JSON.stringify(notice), notice])).values()];
}
