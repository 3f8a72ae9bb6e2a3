import { getDistanceMeters } from '@perron/rules/geometry';
import { getIndexTerms } from '../places/tokenize.js';

const MAX_PLATFORMS_PER_STOP = 20;

export function findSwipeStop(network, stopId) {
  return network.nodesByStopId.get(stopId)?.stop ?? null;
}

/** Returns up to `count` of `{ stop, distanceMeters }`, measured to each stop's nearest platform. */
export function findNearestSwipeStops(network, point, count) {
  const platforms = network.platformIndex.findNearest(
    point,
    Infinity,
    count * MAX_PLATFORMS_PER_STOP,
  );
  const metersByStop = new Map();
  for (const platform of platforms) {
    const { stop } = platform.node;
    if (!metersByStop.has(stop)) metersByStop.set(stop, getDistanceMeters(point, platform));
  }
  return [...metersByStop]
    .slice(0, count)
    .map(([stop, meters]) => ({ stop, distanceMeters: Math.round(meters) }));
}

/** Returns up to `count` stops in which each word of `text` starts a word, shortest name first. */
export function searchSwipeStops(network, text, count) {
  const prefixes = getIndexTerms(text);
  if (prefixes.length === 0) return [];
  const isMatch = ({ searchTerms }) =>
    prefixes.every((prefix) => searchTerms.some((term) => term.startsWith(prefix)));
  return [...network.nodesByStopId.values()]
    .filter(isMatch)
    .map((node) => node.stop)
    .sort((first, second) => first.label.length - second.label.length)
    .slice(0, count);
}
