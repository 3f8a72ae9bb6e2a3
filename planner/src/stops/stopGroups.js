import { getHaversineMeters } from '@perron/rules/geometry';
import { appendToGroup, createGroupIndex } from '../gtfs/columns.js';
import { NONE, WHEELCHAIR } from '../gtfs/constants.js';
import { getStationIndex, getStopCallIndices, getStopPlace } from '../gtfs/feedAccess.js';
import { listModes } from '../gtfs/modeMasks.js';

// A stop group is what a traveller calls one stop: a station's platforms, or stops without a
// station that share a name and lie close together, such as the two sides of a street.
const MAX_GROUP_RADIUS_METERS = 250;

/** Returns each stop's group leader (its station, or the first stop of its name) and the members. */
export function groupStops(stops) {
  const { names, lats, lons } = stops;
  const leaderIndices = new Int32Array(stops.count);
  const leadersByName = new Map();
  for (let stop = 0; stop < stops.count; stop++) {
    if (stops.isStation[stop] || stops.parentIndices[stop] !== NONE) {
      leaderIndices[stop] = getStationIndex({ stops }, stop);
      continue;
    }
    const isNear = (other) =>
      getHaversineMeters(lats[stop], lons[stop], lats[other], lons[other]) <=
      MAX_GROUP_RADIUS_METERS;
    leaderIndices[stop] = leadersByName.get(names[stop])?.find(isNear) ?? stop;
    if (leaderIndices[stop] === stop) appendToGroup(leadersByName, names[stop], stop);
  }
  const { starts, items } = createGroupIndex(leaderIndices, stops.count);
  return { leaderIndices, memberStarts: starts, memberIndices: items };
}

/** Returns all stops in the group of `stopIndex`. */
export function getGroupMembers({ stopGroups }, stopIndex) {
  const { leaderIndices, memberStarts, memberIndices } = stopGroups;
  const leader = leaderIndices[stopIndex];
  return [...memberIndices.subarray(memberStarts[leader], memberStarts[leader + 1])];
}

/** Returns the served stops in the group of `stopIndex`. */
export function getGroupStops(feed, stopIndex) {
  return getGroupMembers(feed, stopIndex).filter(
    (member) => getStopCallIndices(feed, member).length > 0,
  );
}

/** Returns the Place of the group of `stopIndex`, with the modes that serve it. */
export function getGroupPlace(feed, stopIndex) {
  const masks = getGroupStops(feed, stopIndex).map((member) => feed.stops.modeMasks[member]);
  return {
    ...getStopPlace(feed, feed.stopGroups.leaderIndices[stopIndex]),
    modes: listModes(masks.reduce((union, mask) => union | mask, 0)),
  };
}

/** Returns true if any served stop of the group is accessible, false if none is, else null. */
export function getGroupAccess({ feed, accessibility }, stopIndex) {
  const values = getGroupStops(feed, stopIndex).map((member) => accessibility.stops[member]);
  if (values.includes(WHEELCHAIR.yes)) return true;
  return values.length > 0 && !values.includes(WHEELCHAIR.unknown) ? false : null;
}

function countTrips(feed, stopIndices) {
  const { tripStarts } = feed.stopLists;
  let tripCount = 0;
  for (const stopIndex of stopIndices) {
    for (const callIndex of getStopCallIndices(feed, stopIndex)) {
      const stopListIndex = feed.calls.stopListIndices[callIndex];
      tripCount += tripStarts[stopListIndex + 1] - tripStarts[stopListIndex];
    }
  }
  return tripCount;
}

/** Returns one Place per served group. `departureCount` covers the whole feed. */
export function listStopPlaces({ feed }) {
  const places = [];
  feed.stopGroups.leaderIndices.forEach((leader, stopIndex) => {
    if (leader !== stopIndex) return;
    const departureCount = countTrips(feed, getGroupStops(feed, leader));
    if (departureCount > 0) places.push({ ...getGroupPlace(feed, leader), departureCount });
  });
  return places;
}
