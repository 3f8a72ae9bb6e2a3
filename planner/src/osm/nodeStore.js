import { findLowerBound } from '../collections/binarySearch.js';
import { convertToDegrees, UNITS_PER_DEGREE } from '../streets/streetGeometry.js';

// Marks a node that a way refers to but that lies outside the extract.
const MISSING = -(2 ** 31);

function sortUnique(idArrays) {
  const ids = new Float64Array(idArrays.reduce((count, array) => count + array.length, 0));
  let offset = 0;
  for (const array of idArrays) {
    ids.set(array, offset);
    offset += array.length;
  }
  ids.sort();
  let uniqueCount = 0;
  for (const id of ids)
    if (uniqueCount === 0 || id !== ids[uniqueCount - 1]) ids[uniqueCount++] = id;
  return ids.subarray(0, uniqueCount);
}

/** Holds the positions of the nodes in `idArrays`, which are about a tenth of a country's nodes. */
export function createNodeStore(idArrays) {
  const ids = sortUnique(idArrays);
  const lats = new Int32Array(ids.length).fill(MISSING);
  const lons = new Int32Array(ids.length);
  const findIndex = (id) => findLowerBound(0, ids.length, (index) => ids[index] < id);

  return {
    count: ids.length,
    lats,
    lons,
    findIndex,
    hasPosition: (index) => lats[index] !== MISSING,
    getPosition: (index) => convertToDegrees(lats[index], lons[index]),
    storePosition({ id, lat, lon }) {
      const index = findIndex(id);
      if (ids[index] !== id || !(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) return;
      lats[index] = Math.round(lat * UNITS_PER_DEGREE);
      lons[index] = Math.round(lon * UNITS_PER_DEGREE);
    },
  };
}
