import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { SECONDS_PER_DAY } from './constants.js';
import { formatEpochDay, MILLISECONDS_PER_DAY } from './fields.js';

// Time zone conversion is too slow for a search's inner loops.
const dayOriginsByFeed = new WeakMap();
const MAX_CACHED_DAY_COUNT = 4096;

export function isServiceRunning({ services, dayCount }, serviceIndex, dayIndex) {
  if (dayIndex < 0 || dayIndex >= dayCount) return false;
  const dayByte = services.dayBits[serviceIndex * services.bytesPerService + (dayIndex >> 3)];
  return ((dayByte >> (dayIndex & 7)) & 1) === 1;
}

export function isTripRunning(feed, tripIndex, dayIndex) {
  return isServiceRunning(feed, feed.trips.serviceIndices[tripIndex], dayIndex);
}

export function getServiceDate(feed, dayIndex) {
  return formatEpochDay(Date.parse(feed.firstDate) / MILLISECONDS_PER_DAY + dayIndex);
}

/** Returns the day index of `date` (`yyyy-MM-dd`), which may lie outside the feed. */
export function getDayIndex(feed, date) {
  return (Date.parse(date) - Date.parse(feed.firstDate)) / MILLISECONDS_PER_DAY;
}

/** Returns the epoch second from which a service day's times count: local noon minus 12 hours. */
export function getDayOrigin(feed, dayIndex) {
  if (!dayOriginsByFeed.has(feed)) dayOriginsByFeed.set(feed, new Map());
  const origins = dayOriginsByFeed.get(feed);
  if (!origins.has(dayIndex)) {
    if (origins.size >= MAX_CACHED_DAY_COUNT) origins.clear();
    const noon = fromZonedTime(`${getServiceDate(feed, dayIndex)}T12:00:00`, feed.timeZone);
    origins.set(dayIndex, noon.getTime() / 1000 - SECONDS_PER_DAY / 2);
  }
  return origins.get(dayIndex);
}

/** Returns the last service day whose origin is not after `epochSeconds`. */
export function getDayIndexAt(feed, epochSeconds) {
  const estimate = Math.round((epochSeconds - getDayOrigin(feed, 0)) / SECONDS_PER_DAY);
  // `| 0` turns the -0 that Math.round can return into 0.
  return getDayOrigin(feed, estimate) <= epochSeconds ? estimate | 0 : estimate - 1;
}
