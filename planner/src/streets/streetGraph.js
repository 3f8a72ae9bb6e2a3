import { groupByKey } from '../collections/groupByKey.js';
import { GrowableArray } from '../collections/GrowableArray.js';
import { packStrings } from '../snapshot/stringTable.js';
import { buildEdgeGrid } from './edgeGrid.js';

// A smaller island, such as an unconnected platform, would trap the points that snap to it.
const MIN_COMPONENT_METERS = 2000;
// Keeps the shape offsets of an edge within 16 bits.
const MAX_SHAPE_OFFSET_UNITS = 32_767;

/** Returns a test for the lines of the largest connected component and of every large one. */
function createIslandFilter({ nodes, getLines }) {
  const parents = new Uint32Array(nodes.count).map((_, node) => node);
  const componentMeters = new Float64Array(nodes.count);
  let largestMeters = 0;

  function findRoot(node) {
    let root = node;
    while (parents[root] !== root) {
      parents[root] = parents[parents[root]];
      root = parents[root];
    }
    return root;
  }

  for (const { nodeIndices, meters } of getLines()) {
    const root = findRoot(nodeIndices[0]);
    componentMeters[root] += meters;
    for (const node of nodeIndices) {
      const otherRoot = findRoot(node);
      if (otherRoot === root) continue;
      parents[otherRoot] = root;
      componentMeters[root] += componentMeters[otherRoot];
    }
    largestMeters = Math.max(largestMeters, componentMeters[root]);
  }
  const minMeters = Math.min(largestMeters, MIN_COMPONENT_METERS);
  return (line) => componentMeters[findRoot(line.nodeIndices[0])] >= minMeters;
}

function countNodeUses({ nodes, getLines }) {
  const useCounts = new Uint8ClampedArray(nodes.count);
  for (const { nodeIndices } of getLines()) for (const node of nodeIndices) useCounts[node]++;
  return useCounts;
}

function createVertexList(nodes) {
  const verticesByNode = new Int32Array(nodes.count).fill(-1);
  const lats = new GrowableArray(Int32Array);
  const lons = new GrowableArray(Int32Array);
  return {
    getOrAddVertex(node) {
      if (verticesByNode[node] === -1) {
        verticesByNode[node] = lats.length;
        lats.push(nodes.lats[node]);
        lons.push(nodes.lons[node]);
      }
      return verticesByNode[node];
    },
    toColumns: () => ({ count: lats.length, lats: lats.toArray(), lons: lons.toArray() }),
  };
}

/** Adds one edge for each stretch of `line` between junctions. */
function addLineEdges(edges, line, { nodes, useCounts, vertexList }) {
  const { nodeIndices, segmentMeters } = line;
  let firstNode = nodeIndices[0];
  let meters = 0;
  for (let index = 1; index < nodeIndices.length; index++) {
    const node = nodeIndices[index];
    const latOffset = nodes.lats[node] - nodes.lats[firstNode];
    const lonOffset = nodes.lons[node] - nodes.lons[firstNode];
    const fitsOffset = Math.max(Math.abs(latOffset), Math.abs(lonOffset)) <= MAX_SHAPE_OFFSET_UNITS;
    meters += segmentMeters[index - 1];
    if (useCounts[node] === 1 && index < nodeIndices.length - 1 && fitsOffset) {
      edges.shapeOffsets.push(latOffset);
      edges.shapeOffsets.push(lonOffset);
      continue;
    }
    edges.vertices.push(vertexList.getOrAddVertex(firstNode));
    edges.vertices.push(vertexList.getOrAddVertex(node));
    edges.meters.push(meters);
    edges.nameIndices.push(line.nameIndex);
    edges.hasStairs.push(line.hasStairs);
    edges.shapeStarts.push(edges.shapeOffsets.length);
    firstNode = node;
    meters = 0;
  }
}

/**
 * Builds the walking graph as typed arrays. Only junctions become vertices; the points between
 * them are stored as offsets from the first vertex of their edge.
 */
export function buildStreetGraph(network) {
  const { nodes, names, getLines } = network;
  const isConnected = createIslandFilter(network);
  const state = { nodes, useCounts: countNodeUses(network), vertexList: createVertexList(nodes) };
  const columns = {
    vertices: new GrowableArray(Uint32Array),
    meters: new GrowableArray(Float32Array),
    nameIndices: new GrowableArray(Uint32Array),
    hasStairs: new GrowableArray(Uint8Array),
    shapeStarts: new GrowableArray(Uint32Array),
    shapeOffsets: new GrowableArray(Int16Array),
  };
  columns.shapeStarts.push(0);
  for (const line of getLines()) if (isConnected(line)) addLineEdges(columns, line, state);

  const vertices = state.vertexList.toColumns();
  const edges = { count: columns.meters.length };
  for (const [name, column] of Object.entries(columns)) edges[name] = column.toArray();
  const adjacency = groupByKey(vertices.count, (visit) => edges.vertices.forEach(visit));
  const grid = buildEdgeGrid({ vertices, edges });
  return { vertices, edges, adjacency, grid, names: packStrings(names) };
}
