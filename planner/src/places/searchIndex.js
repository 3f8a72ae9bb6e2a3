import { getHaversineMeters } from '@perron/rules/geometry';
import { getIndexedPlace, MICRODEGREES, PLACE_KINDS } from './placeIndex.js';
import { EXACT_QUALITY, findTermMatches } from './termMatches.js';

const MATCH_WEIGHT = 100;
const COVERAGE_WEIGHT = 25;
const PROXIMITY_WEIGHT = 20;
const IMPORTANCE_WEIGHT = 20;
const HALF_PROXIMITY_METERS = 10_000;
const KIND_WEIGHTS = { station: 40, town: 26, landmark: 18, stop: 12, street: 8, postcode: 8 };
const WEIGHTS_BY_KIND_INDEX = PLACE_KINDS.map((kind) => KIND_WEIGHTS[kind]);

function getTermQuality(matches, term) {
  for (const { start, end, quality } of matches) if (term >= start && term < end) return quality;
  return 0;
}

/** Returns null unless every word matches. `coverage` is the share of the name that was typed. */
function matchName({ names, termsByName }, name, matchesByWord) {
  const { starts, values } = termsByName;
  const ownTermCount = names.ownTermCounts[name];
  let qualitySum = 0;
  let ownMatchCount = 0;
  for (const matches of matchesByWord) {
    let bestQuality = 0;
    let bestIndex = 0;
    for (let index = starts[name]; index < starts[name + 1]; index++) {
      const quality = getTermQuality(matches, values[index]);
      if (quality > bestQuality) {
        bestQuality = quality;
        bestIndex = index;
      }
    }
    if (bestQuality === 0) return null;
    qualitySum += bestQuality;
    if (bestIndex < starts[name] + ownTermCount) ownMatchCount++;
  }
  return {
    quality: qualitySum / matchesByWord.length,
    coverage: Math.min(1, ownMatchCount / (ownTermCount || 1)),
  };
}

function scorePlace({ kinds, importances, lats, lons }, placeIndex, position) {
  const score =
    WEIGHTS_BY_KIND_INDEX[kinds[placeIndex]] + IMPORTANCE_WEIGHT * importances[placeIndex];
  if (!position) return score;
  const lat = lats[placeIndex] / MICRODEGREES;
  const lon = lons[placeIndex] / MICRODEGREES;
  const meters = getHaversineMeters(position.lat, position.lon, lat, lon);
  return score + PROXIMITY_WEIGHT / (1 + meters / HALF_PROXIMITY_METERS);
}

function selectRarestWord({ starts }, matchesByWord) {
  const nameCounts = matchesByWord.map((matches) =>
    matches.reduce((count, { start, end }) => count + starts[end] - starts[start], 0),
  );
  return matchesByWord[nameCounts.indexOf(Math.min(...nameCounts))];
}

/** Keeps `hits` sorted by score, with at most `limit` entries and one entry per place. */
function insertHit(hits, hit, limit) {
  const existing = hits.find(({ placeIndex }) => placeIndex === hit.placeIndex);
  if (!existing) hits.push(hit);
  else if (hit.score > existing.score) Object.assign(existing, hit);
  hits.sort((first, second) => second.score - first.score).splice(limit);
}

/** Returns the best `{ place, score, isExact, hasTypo }` of the places that match all `words`. */
export function searchIndex(index, words, { position, limit, allowsTypo }) {
  const { starts, values } = index.namesByTerm;
  const matchesByWord = words.map((word) => findTermMatches(index.terms, word, allowsTypo));
  const hits = [];
  for (const { start, end } of selectRarestWord(index.namesByTerm, matchesByWord)) {
    for (let posting = starts[start]; posting < starts[end]; posting++) {
      const match = matchName(index, values[posting], matchesByWord);
      if (!match) continue;
      const placeIndex = index.names.placeIndices[values[posting]];
      const score =
        MATCH_WEIGHT * match.quality +
        COVERAGE_WEIGHT * match.coverage +
        scorePlace(index.places, placeIndex, position);
      if (hits.length === limit && score <= hits.at(-1).score) continue;
      insertHit(hits, { placeIndex, score, isExact: match.quality === EXACT_QUALITY }, limit);
    }
  }
  return hits.map(({ placeIndex, ...hit }) => ({
    ...hit,
    hasTypo: allowsTypo,
    place: getIndexedPlace(index, placeIndex),
  }));
}
