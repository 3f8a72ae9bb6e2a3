import { createPointIndex } from '../collections/pointIndex.js';
import { TOWN_RADIUS_METERS } from '../places/transitPlaces.js';
import { describePlace, getAddressTown, getPostcode } from './osmTags.js';

const MAX_OUTLINE_NODE_COUNT = 8;
const POSTCODE_RADIUS_METERS = 1000;

function sampleOutline(nodeIds) {
  const stride = Math.ceil(nodeIds.length / MAX_OUTLINE_NODE_COUNT);
  return [...new Set(nodeIds)].filter((_id, index) => index % stride === 0);
}

function locateArea({ place, nodeIds }, nodes) {
  const points = nodeIds.map(nodes.findIndex).filter(nodes.hasPosition).map(nodes.getPosition);
  const getMean = (axis) => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return points.length > 0 ? [{ ...place, lat: getMean('lat'), lon: getMean('lon') }] : [];
}

/** Addresses name their town. Away from them, the nearest town centre stands in. */
function createTownLookup(postcodes, places) {
  const postcodeIndex = createPointIndex(postcodes.filter((postcode) => postcode.town));
  const townIndex = createPointIndex(places.filter((place) => place.kind === 'town'));
  return (point) =>
    postcodeIndex.findNearest(point, POSTCODE_RADIUS_METERS)[0]?.town ??
    townIndex.findNearest(point, TOWN_RADIUS_METERS)[0]?.label;
}

/** Collects towns, landmarks and postcodes. Relations must be added before ways. */
export function createPlaceCollector() {
  const pointPlaces = [];
  const areas = [];
  const areasByWayId = new Map();
  const postcodes = new Map();

  function addAddress(label, importance, { lat, lon, tags }) {
    if (!postcodes.has(label)) {
      postcodes.set(label, {
        kind: 'postcode',
        label,
        town: null,
        importance,
        lat,
        lon,
        addressCount: 0,
      });
    }
    const postcode = postcodes.get(label);
    postcode.town ??= getAddressTown(tags);
    postcode.addressCount++;
    postcode.lat += (lat - postcode.lat) / postcode.addressCount;
    postcode.lon += (lon - postcode.lon) / postcode.addressCount;
  }

  function addNode(node) {
    if (!node.tags) return;
    const place = describePlace(node.tags);
    if (place) pointPlaces.push({ ...place, lat: node.lat, lon: node.lon });
    const postcode = getPostcode(node.tags);
    if (!postcode) return;
    const [district, letters] = postcode.split(' ');
    addAddress(district, 0.5, node);
    if (letters) addAddress(postcode, 0, node);
  }

  function addArea(tags) {
    const place = describePlace(tags);
    if (place?.kind !== 'landmark') return null;
    areas.push({ place, nodeIds: [] });
    return areas.at(-1);
  }

  function addRelation({ tags = {}, members }) {
    const area = addArea(tags);
    if (!area) return;
    for (const { type, ref } of members) if (type === 'way') areasByWayId.set(ref, area);
  }

  function addWay({ id, tags = {}, refs }) {
    areasByWayId.get(id)?.nodeIds.push(...sampleOutline(refs));
    addArea(tags)?.nodeIds.push(...sampleOutline(refs));
  }

  /** Returns one place per kind, name and town. Of a street's ways, the longest represents it. */
  function listPlaces(nodes, streets) {
    const places = [...pointPlaces, ...areas.flatMap((area) => locateArea(area, nodes))];
    const findTown = createTownLookup([...postcodes.values()], places);
    const placesByKey = new Map();
    for (const candidates of [places.filter((place) => place.kind !== 'town'), streets]) {
      for (const place of candidates) {
        place.town ??= findTown(place);
        const key = `${place.kind}|${place.label}|${place.town}`;
        const existing = placesByKey.get(key);
        if (!existing || place.meters > existing.meters) placesByKey.set(key, place);
      }
    }
    const towns = places.filter((place) => place.kind === 'town');
    return [...towns, ...placesByKey.values(), ...postcodes.values()];
  }

  const listNodeIds = () => areas.flatMap((area) => area.nodeIds);
  return { addNode, addRelation, addWay, listNodeIds, listPlaces };
}
