import { groupByKey } from '../collections/groupByKey.js';
import { getModeMask, listModes } from '../gtfs/modeMasks.js';
import { getString, packStrings } from '../snapshot/stringTable.js';
import { createTermList } from './termList.js';
import { getIndexTerms } from './tokenize.js';

export const PLACE_KINDS = ['station', 'stop', 'town', 'landmark', 'street', 'postcode'];
export const MICRODEGREES = 1e6;

/** A name has its own terms, followed by context terms that a query may add, such as the town. */
function listNames(places) {
  const termsByTown = new Map();
  return places.flatMap(({ kind, label, town, otherNames = [] }, placeIndex) => {
    if (town && !termsByTown.has(town)) termsByTown.set(town, getIndexTerms(town));
    // Without this exception, a town's name would match its thousands of postcodes.
    const townTerms = town && kind !== 'postcode' ? termsByTown.get(town) : [];
    const contextTerms = kind === 'station' ? [...townTerms, 'station'] : townTerms;
    const ownName = label.startsWith(`${town}, `) ? label.slice(town.length + 2) : label;
    return [ownName, ...otherNames].map((name) => {
      const ownTerms = getIndexTerms(name);
      const terms = ownTerms.concat(contextTerms.filter((term) => !ownTerms.includes(term)));
      return { placeIndex, terms, ownTermCount: ownTerms.length };
    });
  });
}

function buildColumns(places) {
  const towns = [...new Set(places.map((place) => place.town ?? ''))];
  const townIndices = new Map(towns.map((town, index) => [town, index]));
  return {
    count: places.length,
    kinds: Uint8Array.from(places, (place) => PLACE_KINDS.indexOf(place.kind)),
    labels: packStrings(places.map((place) => place.label)),
    stopIds: packStrings(places.map((place) => place.stopId ?? '')),
    towns: packStrings(towns),
    townIndices: Uint32Array.from(places, (place) => townIndices.get(place.town ?? '')),
    lats: Int32Array.from(places, (place) => Math.round(place.lat * MICRODEGREES)),
    lons: Int32Array.from(places, (place) => Math.round(place.lon * MICRODEGREES)),
    modeMasks: Uint8Array.from(places, (place) => getModeMask(place.modes ?? [])),
    importances: Float32Array.from(places, (place) => place.importance ?? 0),
  };
}

/**
 * Builds an inverted index of `{ kind, label, lat, lon, town?, stopId?, modes?, otherNames?,
 * importance? (0 to 1) }`. It holds only typed arrays, so a stored index loads without a rebuild.
 */
export function buildPlaceIndex(places) {
  const names = listNames(places);
  const terms = [...new Set(names.flatMap((name) => name.terms))].sort();
  const termIndices = new Map(terms.map((term, index) => [term, index]));
  const termsByName = groupByKey(names.length, (visit) => {
    names.forEach((name, nameIndex) => {
      for (const term of name.terms) visit(nameIndex, termIndices.get(term));
    });
  });
  const namesByTerm = groupByKey(terms.length, (visit) => {
    const { starts, values } = termsByName;
    for (let name = 0; name < names.length; name++) {
      for (let index = starts[name]; index < starts[name + 1]; index++) visit(values[index], name);
    }
  });
  return {
    places: buildColumns(places),
    names: {
      placeIndices: Uint32Array.from(names, (name) => name.placeIndex),
      ownTermCounts: Uint8Array.from(names, (name) => name.ownTermCount),
    },
    terms: createTermList(terms),
    termsByName,
    namesByTerm,
  };
}

export function getIndexedPlace({ places }, placeIndex) {
  const kind = PLACE_KINDS[places.kinds[placeIndex]];
  const label = getString(places.labels, placeIndex);
  const stopId = getString(places.stopIds, placeIndex) || null;
  const lat = places.lats[placeIndex] / MICRODEGREES;
  const lon = places.lons[placeIndex] / MICRODEGREES;
  return {
    id: stopId ? `${kind}:${stopId}` : `${kind}:${label}:${lat},${lon}`,
    kind,
    label,
    lat,
    lon,
    stopId,
    town: getString(places.towns, places.townIndices[placeIndex]) || null,
    modes: listModes(places.modeMasks[placeIndex]),
  };
}
