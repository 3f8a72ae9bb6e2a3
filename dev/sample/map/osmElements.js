/**
 * Numbers `nodes` (`{ lat, lon, tags }`) and `ways` (`{ points, tags }`) from 1 as OpenStreetMap
 * elements. Ways share a node where they have a point with the same coordinates.
 */
export function createOsmElements({ nodes = [], ways = [] }) {
  const nodeElements = nodes.map((node, index) => ({ type: 'node', id: index + 1, ...node }));
  const idsByPosition = new Map();

  function getOrAddNodeId({ lat, lon }) {
    const key = `${lat},${lon}`;
    if (!idsByPosition.has(key)) {
      idsByPosition.set(key, nodeElements.length + 1);
      nodeElements.push({ type: 'node', id: idsByPosition.get(key), lat, lon });
    }
    return idsByPosition.get(key);
  }

  const wayElements = ways.map(({ points, tags }, index) => ({
    type: 'way',
    id: index + 1,
    refs: points.map(getOrAddNodeId),
    tags,
  }));
  return [...nodeElements, ...wayElements];
}
