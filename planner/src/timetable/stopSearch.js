import { around } from 'geokdbush';
import KDBush from 'kdbush';

const indexesByData = new WeakMap();

/** Returns the bytes of a spatial index whose ids are the feed's stop indices. */
export function buildStopIndexData({ stops }) {
  const index = new KDBush(stops.count, 16);
  for (let stop = 0; stop < stops.count; stop++) index.add(stops.lons[stop], stops.lats[stop]);
  return new Uint8Array(index.finish().data);
}

function getSpatialIndex(stopIndexData) {
  if (!indexesByData.has(stopIndexData)) {
    // KDBush reads from offset 0 of a buffer, while a snapshot's arrays share one buffer.
    indexesByData.set(stopIndexData, KDBush.from(stopIndexData.slice().buffer));
  }
  return indexesByData.get(stopIndexData);
}

export function getStopPoint({ stops }, stop) {
  return { lat: stops.lats[stop], lon: stops.lons[stop] };
}

/** Returns the indices of platforms, served or not, nearest first. Stations are left out. */
export function findPlatforms({ feed, stopIndexData }, point, options) {
  const { maxCount = Infinity, maxMeters = Infinity, isIncluded } = options;
  const isMatch = (stop) => !feed.stops.isStation[stop] && isIncluded(stop);
  const index = getSpatialIndex(stopIndexData);
  return around(index, point.lon, point.lat, maxCount, maxMeters / 1000, isMatch);
}

/** Returns the served platforms within `maxMeters` in a straight line, nearest first. */
export function findStopsWithin(timetable, point, maxMeters) {
  const isIncluded = (stop) => timetable.feed.stops.modeMasks[stop] !== 0;
  return findPlatforms(timetable, point, { maxMeters, isIncluded });
}
