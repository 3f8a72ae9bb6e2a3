import { getServiceDate } from './serviceDays.js';

const MIN_SIZE_RATIO = 0.5;

export function summarizeFeed(feed) {
  return {
    firstDate: feed.firstDate,
    lastDate: getServiceDate(feed, feed.dayCount - 1),
    stopCount: feed.stops.count,
    routeCount: feed.routes.length,
    tripCount: feed.trips.count,
    ...feed.report,
  };
}

/** Returns why the feed summarized by `next` should not replace `current` on `today`, or null. */
export function findReplacementProblem(current, next, today) {
  if (today < next.firstDate || today > next.lastDate) {
    return `its service runs from ${next.firstDate} to ${next.lastDate}, and today is ${today}`;
  }
  if (next.stopCount < current.stopCount * MIN_SIZE_RATIO) {
    return `stops.txt has ${next.stopCount} stops, under half of the current ${current.stopCount}`;
  }
  if (next.tripCount < current.tripCount * MIN_SIZE_RATIO) {
    return `trips.txt has ${next.tripCount} trips, under half of the current ${current.tripCount}`;
  }
  return null;
}
