import { getDistanceMeters } from '@perron/rules/geometry';
import { snapToEdge } from './edgeGrid.js';
import { getPathSections, getStreetName } from './pathSections.js';
import { findShortestPaths } from './shortestPaths.js';
import { createDirectStep, createWalkSteps } from './walkSteps.js';

// The typical ratio of a walk along streets to the straight line.
const DETOUR_FACTOR = 1.3;
// `findWalk` gives up on a route longer than this multiple of the straight line plus the margin.
const MAX_DETOUR_FACTOR = 2;
const MAX_DETOUR_MARGIN_METERS = 3000;

function estimateMeters(from, to) {
  return getDistanceMeters(from, to) * DETOUR_FACTOR;
}

function createEstimatedWalk(from, to) {
  const meters = estimateMeters(from, to);
  return {
    distanceMeters: Math.round(meters),
    estimated: true,
    hasStairs: false,
    points: [from, to].map(({ lat, lon }) => ({ lat, lon })),
    steps: [createDirectStep(from, to, meters)],
  };
}

/** Routes walks over `graph`, and estimates those that start or end outside it. */
export function createWalkRouter(graph = null) {
  function snapPoint(point, wheelchair) {
    return graph && snapToEdge(graph, point, wheelchair);
  }

  /** Returns null where streets do not apply to the walk from `from`, snapped as `origin`. */
  function snapTarget(from, origin, to, wheelchair) {
    const target = origin && snapPoint(to, wheelchair);
    if (!target) return null;
    // Points nearer to each other than to a street, such as two platforms, need no street.
    const isAdjacent = getDistanceMeters(from, to) <= origin.offsetMeters + target.offsetMeters;
    return isAdjacent ? null : target;
  }

  /** Returns whole metres per point, or Infinity where the walk would exceed `maxMeters`. */
  function getWalkDistances(from, points, { maxMeters = Infinity, wheelchair = false } = {}) {
    const origin = snapPoint(from, wheelchair);
    const snaps = points.map((to) => snapTarget(from, origin, to, wheelchair));
    const targets = snaps.filter(Boolean);
    const options = { maxMeters, wheelchair };
    const paths = targets.length > 0 ? findShortestPaths(graph, origin, targets, options) : [];
    let pathIndex = 0;
    return snaps.map((target, index) => {
      const meters = target
        ? origin.offsetMeters + paths[pathIndex++].meters + target.offsetMeters
        : estimateMeters(from, points[index]);
      return meters <= maxMeters ? Math.round(meters) : Infinity;
    });
  }

  /** Returns `{ distanceMeters, estimated, hasStairs, points, steps }`. */
  function findWalk(from, to, { wheelchair = false } = {}) {
    const origin = snapPoint(from, wheelchair);
    const target = snapTarget(from, origin, to, wheelchair);
    if (!target) return createEstimatedWalk(from, to);

    const maxMeters = getDistanceMeters(from, to) * MAX_DETOUR_FACTOR + MAX_DETOUR_MARGIN_METERS;
    const [path] = findShortestPaths(graph, origin, [target], { maxMeters, wheelchair });
    if (path.meters === Infinity) return createEstimatedWalk(from, to);

    const sections = getPathSections(graph, origin, target, path);
    const steps = createWalkSteps(from, to, sections);
    const points = [from, ...sections.flatMap((section) => section.points), to];
    return {
      distanceMeters: Math.round(origin.offsetMeters + path.meters + target.offsetMeters),
      estimated: false,
      hasStairs: steps.some((step) => step.hasStairs),
      points: points.map(({ lat, lon }) => ({ lat, lon })),
      steps,
    };
  }

  /** Returns the name of the street at `point`, or null. */
  function findStreetName(point) {
    const snap = snapPoint(point, false);
    return snap && getStreetName(graph, snap.edge);
  }

  return { hasStreets: graph !== null, getWalkDistances, findWalk, findStreetName };
}
