import { getDistanceMeters } from '@perron/rules/geometry';
import { GrowableArray } from '../collections/GrowableArray.js';
import { hasStairs, isWalkable } from './osmTags.js';

// No street runs straight for this long without a node, so a longer segment is a mapping error.
const MAX_SEGMENT_METERS = 5000;

/** Splits a way at missing nodes into `{ nodeIndices, segmentMeters, meters }`. */
function splitIntoLines(nodeIndices, nodes) {
  const lines = [];
  let previous = null;
  for (const node of nodeIndices) {
    const position = nodes.hasPosition(node) ? nodes.getPosition(node) : null;
    const meters = previous && position ? getDistanceMeters(previous, position) : Infinity;
    if (meters <= MAX_SEGMENT_METERS) {
      const line = lines.at(-1);
      line.nodeIndices.push(node);
      line.segmentMeters.push(meters);
      line.meters += meters;
    } else {
      lines.push({ nodeIndices: [node], segmentMeters: [], meters: 0 });
    }
    previous = position;
  }
  return lines.filter((line) => line.nodeIndices.length > 1);
}

/** Collects the walkable ways in typed arrays, since a country has millions. */
export function createWayCollector() {
  const nodeIds = new GrowableArray(Float64Array);
  const wayEnds = new GrowableArray(Uint32Array);
  const nameIndices = new GrowableArray(Uint32Array);
  const stairFlags = new GrowableArray(Uint8Array);
  const indicesByName = new Map();

  function addWay({ tags = {}, refs }) {
    if (!isWalkable(tags)) return;
    const name = tags.name ?? '';
    if (!indicesByName.has(name)) indicesByName.set(name, indicesByName.size);
    for (const id of refs) nodeIds.push(id);
    wayEnds.push(nodeIds.length);
    nameIndices.push(indicesByName.get(name));
    stairFlags.push(hasStairs(tags) ? 1 : 0);
  }

  /** Returns the input of `buildStreetGraph`. `getLines()` can be iterated more than once. */
  function resolveNetwork(nodes) {
    const ids = nodeIds.toArray();
    const nodeIndices = new Uint32Array(ids.length).map((_, index) => nodes.findIndex(ids[index]));
    const ways = {
      ends: wayEnds.toArray(),
      names: nameIndices.toArray(),
      stairs: stairFlags.toArray(),
    };

    function* getLines() {
      for (let way = 0; way < ways.ends.length; way++) {
        const wayNodes = nodeIndices.subarray(way === 0 ? 0 : ways.ends[way - 1], ways.ends[way]);
        for (const line of splitIntoLines(wayNodes, nodes)) {
          yield Object.assign(line, { nameIndex: ways.names[way], hasStairs: ways.stairs[way] });
        }
      }
    }

    return { nodes, names: [...indicesByName.keys()], getLines };
  }

  return { addWay, listNodeIds: () => nodeIds.toArray(), resolveNetwork };
}
