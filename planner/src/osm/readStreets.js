import { buildPlaceIndex, PLACE_KINDS } from '../places/placeIndex.js';
import { buildStreetGraph } from '../streets/streetGraph.js';
import { createNodeStore } from './nodeStore.js';
import { openOsmFile, OsmFileError } from './osmFile.js';
import { createPlaceCollector } from './placeCollector.js';
import { createWayCollector } from './wayCollector.js';

// The share of the whole import that has passed at the start and at the end of each stage.
const STAGE_RANGES = {
  places: [0, 0.35],
  ways: [0.35, 0.55],
  positions: [0.55, 0.75],
  graph: [0.75, 0.85],
  index: [0.85, 1],
};

function* getStreetPlaces({ nodes, names, getLines }) {
  for (const { nodeIndices, nameIndex, meters } of getLines()) {
    if (!names[nameIndex]) continue;
    const { lat, lon } = nodes.getPosition(nodeIndices[Math.floor(nodeIndices.length / 2)]);
    yield { kind: 'street', label: names[nameIndex], town: null, lat, lon, meters };
  }
}

function summarizeStreets(graph, { places }) {
  const countPlaces = (kind) => places.kinds.filter((index) => PLACE_KINDS[index] === kind).length;
  return {
    vertexCount: graph.vertices.count,
    edgeCount: graph.edges.count,
    townCount: countPlaces('town'),
    landmarkCount: countPlaces('landmark'),
    streetCount: countPlaces('street'),
    postcodeCount: countPlaces('postcode'),
  };
}

/**
 * Reads an OpenStreetMap extract into `{ graph, placeIndex, summary }`. It takes three passes,
 * from relations to ways to nodes, so that it keeps only the positions that it needs.
 */
export async function readStreets(path, { onProgress = () => {} } = {}) {
  const file = await openOsmFile(path);
  const places = createPlaceCollector();
  const ways = createWayCollector();

  function reportProgress(stage, stageFraction) {
    const [start, end] = STAGE_RANGES[stage];
    onProgress({ stage, fraction: start + (end - start) * stageFraction });
  }

  function runPass(stage, visitors, withTags) {
    return file.visitElements(visitors, {
      withTags,
      onProgress: (fraction) => reportProgress(stage, fraction),
    });
  }

  function addWay(way) {
    places.addWay(way);
    ways.addWay(way);
  }

  await runPass('places', { node: places.addNode, relation: places.addRelation }, { way: false });
  await runPass('ways', { way: addWay }, { node: false });
  const nodes = createNodeStore([ways.listNodeIds(), places.listNodeIds()]);
  await runPass('positions', { node: nodes.storePosition }, false);

  reportProgress('graph', 0);
  const network = ways.resolveNetwork(nodes);
  const graph = buildStreetGraph(network);
  if (graph.edges.count === 0) throw new OsmFileError(`${path} has no walkable streets`);
  reportProgress('index', 0);
  const placeIndex = buildPlaceIndex(places.listPlaces(nodes, getStreetPlaces(network)));
  reportProgress('index', 1);
  return { graph, placeIndex, summary: summarizeStreets(graph, placeIndex) };
}
