import FlatQueue from 'flatqueue';
import { getHaversineMeters } from '@perron/rules/geometry';
import { UNITS_PER_DEGREE } from './streetGeometry.js';

// Edge e has two ends: 2e at its first vertex and 2e + 1 at its last. `end ^ 1` is the other end.

function getMetersToEnd({ edges }, snap, end) {
  return end % 2 === 0 ? snap.metersAlong : edges.meters[snap.edge] - snap.metersAlong;
}

function groupTargetsByVertex(graph, targets) {
  const targetsByVertex = new Map();
  targets.forEach((target, targetIndex) => {
    for (const end of [2 * target.edge, 2 * target.edge + 1]) {
      const vertex = graph.edges.vertices[end];
      if (!targetsByVertex.has(vertex)) targetsByVertex.set(vertex, []);
      targetsByVertex.get(vertex).push({ targetIndex, end });
    }
  });
  return targetsByVertex;
}

/** The straight line to a single target makes the search A*; with several it is Dijkstra's. */
function createHeuristic({ vertices }, targets) {
  if (targets.length !== 1) return () => 0;
  const { lat, lon } = targets[0].point;
  return (vertex) =>
    getHaversineMeters(
      vertices.lats[vertex] / UNITS_PER_DEGREE,
      vertices.lons[vertex] / UNITS_PER_DEGREE,
      lat,
      lon,
    );
}

/**
 * Searches from the snap `origin` to each snap in `targets`. Returns `{ meters, end, previous }`
 * per target: a chain of labels back to the origin, where `end` is the edge end at the label's
 * vertex. `meters` is Infinity for a target that is not reached within `maxMeters`.
 */
export function findShortestPaths(graph, origin, targets, { maxMeters, wheelchair }) {
  const { edges, adjacency } = graph;
  const targetsByVertex = groupTargetsByVertex(graph, targets);
  const estimateRemainingMeters = createHeuristic(graph, targets);
  const labelsByVertex = new Map();
  const queue = new FlatQueue();
  const paths = targets.map(({ edge, metersAlong }) => ({
    meters: edge === origin.edge ? Math.abs(metersAlong - origin.metersAlong) : Infinity,
    end: null,
    previous: null,
  }));
  const getBound = () => Math.min(maxMeters, Math.max(0, ...paths.map((path) => path.meters)));
  let boundMeters = getBound();

  function relaxVertex(end, meters, previous) {
    const vertex = edges.vertices[end];
    if (meters >= (labelsByVertex.get(vertex)?.meters ?? Infinity)) return;
    const label = { meters, end, previous };
    labelsByVertex.set(vertex, label);
    queue.push(label, meters + estimateRemainingMeters(vertex));
  }

  function relaxTargets(vertex, label) {
    for (const { targetIndex, end } of targetsByVertex.get(vertex)) {
      const meters = label.meters + getMetersToEnd(graph, targets[targetIndex], end);
      if (meters < paths[targetIndex].meters) paths[targetIndex] = { meters, end, previous: label };
    }
    boundMeters = getBound();
  }

  for (const end of [2 * origin.edge, 2 * origin.edge + 1]) {
    relaxVertex(end, getMetersToEnd(graph, origin, end), null);
  }
  while (queue.length > 0 && queue.peekValue() <= boundMeters) {
    const label = queue.pop();
    const vertex = edges.vertices[label.end];
    if (labelsByVertex.get(vertex) !== label) continue;
    if (targetsByVertex.has(vertex)) relaxTargets(vertex, label);
    for (let index = adjacency.starts[vertex]; index < adjacency.starts[vertex + 1]; index++) {
      const end = adjacency.values[index];
      if (wheelchair && edges.hasStairs[end >> 1]) continue;
      relaxVertex(end ^ 1, label.meters + edges.meters[end >> 1], label);
    }
  }
  return paths.map((path) => (path.meters <= maxMeters ? path : { ...path, meters: Infinity }));
}
