import FlatQueue from 'flatqueue';
import { getDistanceMeters } from '@perron/rules/geometry';

// Walked metres are free, so without a penalty a path would walk from stop to stop along a line.
const WALK_COST_FACTOR = 3;

function getEdgeCost({ mode, meters }) {
  return mode === 'walk' ? meters * WALK_COST_FACTOR : meters;
}

/** Dijkstra's algorithm. Returns the `{ node, edge }` steps after `origin`, or null without a path. */
function findShortestSteps(origin, destination) {
  const settledNodes = new Set();
  const queue = new FlatQueue();
  queue.push({ node: origin, cost: 0, previous: null }, 0);
  while (queue.length > 0) {
    const step = queue.pop();
    if (step.node === destination) return traceSteps(step);
    if (settledNodes.has(step.node)) continue;
    settledNodes.add(step.node);
    for (const [node, edge] of step.node.edges) {
      const cost = step.cost + getEdgeCost(edge);
      if (!settledNodes.has(node)) queue.push({ node, edge, cost, previous: step }, cost);
    }
  }
  return null;
}

function traceSteps(lastStep) {
  const steps = [];
  for (let step = lastStep; step.previous; step = step.previous) steps.unshift(step);
  return steps;
}

function sumMeters(edges) {
  return edges.reduce((sum, edge) => sum + edge.meters, 0);
}

function getLongestMode(rideEdges) {
  const getModeMeters = (mode) => sumMeters(rideEdges.filter((edge) => edge.mode === mode));
  const modes = [...new Set(rideEdges.map((edge) => edge.mode))];
  return modes.sort((first, second) => getModeMeters(second) - getModeMeters(first))[0];
}

/** A timetable import can change or remove a stop's id during a trip: then its position decides. */
function findNode(network, stop) {
  return (
    network.nodesByStopId.get(stop.stopId) ??
    network.platformIndex.findNearest(stop, Infinity)[0].node
  );
}

/**
 * Returns `{ stops, distanceMeters, mode }` for the shortest ride over the network. `mode` covers
 * most of the distance. Between stops that no line connects, the distance is the straight line.
 */
export function findSwipePath(network, startStop, endStop) {
  const steps = findShortestSteps(findNode(network, startStop), findNode(network, endStop)) ?? [];
  const rideEdges = steps.map((step) => step.edge).filter((edge) => edge.mode !== 'walk');
  if (rideEdges.length === 0) {
    const distanceMeters = Math.round(getDistanceMeters(startStop, endStop));
    return { stops: [startStop, endStop], distanceMeters, mode: startStop.mode };
  }
  return {
    stops: [startStop, ...steps.map((step) => step.node.stop)],
    distanceMeters: sumMeters(rideEdges),
    mode: getLongestMode(rideEdges),
  };
}
