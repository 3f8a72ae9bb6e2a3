import { getString } from '../snapshot/stringTable.js';
import { getEdgePoints } from './streetGeometry.js';

export function getStreetName(graph, edge) {
  return getString(graph.names, graph.edges.nameIndices[edge]) || null;
}

function createSection(graph, edge, points) {
  const hasStairs = graph.edges.hasStairs[edge] === 1;
  return { street: getStreetName(graph, edge), hasStairs, points };
}

function getPointsToEnd(graph, snap, end) {
  const points = getEdgePoints(graph, snap.edge);
  const nextIndex = snap.segmentIndex + 1;
  const remainder = end % 2 === 0 ? points.slice(0, nextIndex).reverse() : points.slice(nextIndex);
  return [snap.point, ...remainder];
}

function getPointsBetween(graph, origin, target) {
  if (origin.metersAlong > target.metersAlong) {
    return getPointsBetween(graph, target, origin).reverse();
  }
  const points = getEdgePoints(graph, origin.edge);
  const innerPoints = points.slice(origin.segmentIndex + 1, target.segmentIndex + 1);
  return [origin.point, ...innerPoints, target.point];
}

/** Expands a result of `findShortestPaths` into one `{ street, hasStairs, points }` per edge. */
export function getPathSections(graph, origin, target, path) {
  if (path.previous === null) {
    return [createSection(graph, origin.edge, getPointsBetween(graph, origin, target))];
  }
  const lastPoints = getPointsToEnd(graph, target, path.end).reverse();
  const sections = [createSection(graph, target.edge, lastPoints)];
  let label = path.previous;
  for (; label.previous !== null; label = label.previous) {
    const edge = label.end >> 1;
    const points = getEdgePoints(graph, edge);
    sections.push(createSection(graph, edge, label.end % 2 === 0 ? points.reverse() : points));
  }
  sections.push(createSection(graph, origin.edge, getPointsToEnd(graph, origin, label.end)));
  return sections.reverse();
}
