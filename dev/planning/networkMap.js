import { getPathPoints } from '@perron/planner/journeys/rideLeg';
import { listStopPlaces } from '@perron/planner/stops/stopGroups';
import { encodeShape } from '@perron/rules/geometry';
import { TRANSIT_MODES } from '@perron/rules/journeys';

// Limits that keep the preview responsive on a national feed. Rail comes first, buses last.
const MAX_LINE_COUNT = 1500;
const MAX_STOP_COUNT = 5000;
const MAJOR_STATION_COUNT = 45;

/** Returns the stop lists that add a hop to the map, so that no track is drawn many times. */
function listLines(feed) {
  const { stopLists, calls, stopGroups, routes } = feed;
  const drawnHops = new Set();
  const lines = [];
  for (let stopList = 0; stopList < stopLists.count; stopList++) {
    const { mode } = routes[stopLists.routeIndices[stopList]];
    const start = stopLists.callStarts[stopList];
    const stops = [...calls.stopIndices.subarray(start, stopLists.callStarts[stopList + 1])];
    const leaders = stops.map((stopIndex) => stopGroups.leaderIndices[stopIndex]);
    const hops = leaders
      .slice(1)
      .map((leader, index) => [mode, leader, leaders[index]].sort().join());
    if (hops.every((hop) => drawnHops.has(hop))) continue;
    for (const hop of hops) drawnHops.add(hop);
    const toCall = (stopIndex, position) => ({
      stopIndex,
      shapePointIndex: calls.shapePointIndices[start + position],
    });
    lines.push({ mode, calls: stops.map(toCall) });
  }
  return lines;
}

function compareModes(first, second) {
  return TRANSIT_MODES.indexOf(first.mode) - TRANSIT_MODES.indexOf(second.mode);
}

/** Returns the lines and stops that the preview's map draws. */
export function createNetworkMap(timetable) {
  const lines = listLines(timetable.feed)
    .sort(compareModes)
    .slice(0, MAX_LINE_COUNT)
    .map(({ mode, calls }) => ({ mode, shape: encodeShape(getPathPoints(timetable.feed, calls)) }));
  const stops = listStopPlaces(timetable)
    .map((place) => ({ ...place, mode: place.modes[0] }))
    .sort(
      (first, second) =>
        compareModes(first, second) || second.departureCount - first.departureCount,
    )
    .slice(0, MAX_STOP_COUNT)
    .map(({ label, lat, lon, mode }, rank) => {
      const major = mode === 'train' && rank < MAJOR_STATION_COUNT;
      return { label, lat, lon, mode, major };
    });
  return { lines, stops };
}
