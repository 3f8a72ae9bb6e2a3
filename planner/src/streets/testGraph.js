import { createNodeStore } from '../osm/nodeStore.js';
import { createWayCollector } from '../osm/wayCollector.js';
import { getLongitudeScale } from './streetGeometry.js';
import { buildStreetGraph } from './streetGraph.js';

const ORIGIN = { lat: 52, lon: 5 };
const METERS_PER_DEGREE = 111_195;

/** Returns the point that lies `eastMeters` and `northMeters` from the tests' origin. */
export function createPoint(eastMeters, northMeters) {
  return {
    lat: ORIGIN.lat + northMeters / METERS_PER_DEGREE,
    lon: ORIGIN.lon + eastMeters / (METERS_PER_DEGREE * getLongitudeScale(ORIGIN.lat)),
  };
}

/** Builds a graph from ways such as `{ path: '0,0 100,0', name: 'Kade' }`: metres, then OSM tags. */
export function buildTestGraph(ways) {
  const positions = [...new Set(ways.flatMap(({ path }) => path.split(' ')))];
  const collector = createWayCollector();
  for (const { path, ...tags } of ways) {
    const refs = path.split(' ').map((position) => positions.indexOf(position));
    collector.addWay({ refs, tags: { highway: 'residential', ...tags } });
  }
  const nodes = createNodeStore([collector.listNodeIds()]);
  positions.forEach((position, id) => {
    nodes.storePosition({ id, ...createPoint(...position.split(',').map(Number)) });
  });
  return buildStreetGraph(collector.resolveNetwork(nodes));
}
