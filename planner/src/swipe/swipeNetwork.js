import { getDistanceMeters } from '@perron/rules/geometry';
import { createPointIndex } from '../collections/pointIndex.js';
import { getStopPlace } from '../gtfs/feedAccess.js';
import { getIndexTerms } from '../places/tokenize.js';

const MAX_WALK_METERS = 300;

function createNode(feed, groupIndex, mode) {
  const stop = { ...getStopPlace(feed, groupIndex), mode };
  return { stop, searchTerms: getIndexTerms(stop.label), edges: new Map() };
}

/** Adds an edge in both directions, so that a trip and its return cost the same. */
function connectNodes(first, second, edge) {
  first.edges.set(second, edge);
  second.edges.set(first, edge);
}

/** Returns, for each stop list of `agencyIds`, its fare mode and its calls. */
function listAgencyStopLists({ agencies, routes, stopLists, calls }, agencyIds) {
  return [...stopLists.routeIndices].flatMap((routeIndex, stopListIndex) => {
    const route = routes[routeIndex];
    if (!agencyIds.includes(agencies[route.agencyIndex].id)) return [];
    const range = [stopLists.callStarts[stopListIndex], stopLists.callStarts[stopListIndex + 1]];
    return {
      mode: route.isReplacementBus ? 'train' : route.mode,
      stopIndices: calls.stopIndices.subarray(...range),
      cumulativeMeters: calls.meters.subarray(...range),
    };
  });
}

function addRideEdges({ mode, stopIndices, cumulativeMeters }, nodesByPlatform) {
  for (let position = 1; position < stopIndices.length; position += 1) {
    const from = nodesByPlatform.get(stopIndices[position - 1]);
    const to = nodesByPlatform.get(stopIndices[position]);
    if (!from || !to || from === to) continue;
    const meters = cumulativeMeters[position] - cumulativeMeters[position - 1];
    if (meters < (from.edges.get(to)?.meters ?? Infinity)) connectNodes(from, to, { mode, meters });
  }
}

function addWalkEdges(node, platformIndex) {
  for (const { node: neighbor } of platformIndex.findNearest(
    node.stop,
    MAX_WALK_METERS,
    Infinity,
  )) {
    if (neighbor === node || node.edges.has(neighbor)) continue;
    const meters = getDistanceMeters(node.stop, neighbor.stop);
    connectNodes(node, neighbor, { mode: 'walk', meters });
  }
}

/** Maps each platform of `stopLists` to the node of its stop group, or to null outside the area. */
function createNodesByPlatform(feed, stopLists, isInsideArea) {
  const nodesByGroup = new Map();
  const nodesByPlatform = new Map();
  for (const { mode, stopIndices } of stopLists) {
    for (const stopIndex of stopIndices) {
      const groupIndex = feed.stopGroups.leaderIndices[stopIndex];
      if (!nodesByGroup.has(groupIndex)) {
        const isInside = isInsideArea(getStopPlace(feed, groupIndex));
        nodesByGroup.set(groupIndex, isInside ? createNode(feed, groupIndex, mode) : null);
      }
      nodesByPlatform.set(stopIndex, nodesByGroup.get(groupIndex));
    }
  }
  return nodesByPlatform;
}

/**
 * Builds the graph of the stops at which a traveller can swipe: those that `agencyIds` serve with
 * one of `modes`, and for which `isInsideArea({ lat, lon })` is true.
 */
export function buildSwipeNetwork(feed, { agencyIds, modes, isInsideArea }) {
  const stopLists = listAgencyStopLists(feed, agencyIds).filter(({ mode }) => modes.includes(mode));
  const nodesByPlatform = createNodesByPlatform(feed, stopLists, isInsideArea);
  const platforms = [...nodesByPlatform]
    .filter(([, node]) => node)
    .map(([index, node]) => ({ lat: feed.stops.lats[index], lon: feed.stops.lons[index], node }));
  const platformIndex = createPointIndex(platforms);
  const nodesByStopId = new Map(platforms.map(({ node }) => [node.stop.stopId, node]));

  for (const stopList of stopLists) addRideEdges(stopList, nodesByPlatform);
  for (const node of nodesByStopId.values()) addWalkEdges(node, platformIndex);
  return { nodesByStopId, platformIndex };
}
