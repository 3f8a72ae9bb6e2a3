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

function scoreMatch({ kinds, importances }, placeIndex, { quality, coverage }) {
  return (
    MATCH_WEIGHT * quality +
    COVERAGE_WEIGHT * coverage +
    WEIGHTS_BY_KIND_INDEX[kinds[placeIndex]] +
    IMPORTANCE_WEIGHT * importances[placeIndex]
  );
}

function scoreProximity({ lats, lons }, placeIndex, position) {
  if (!position) return 0;
  const lat = lats[placeIndex] / MICRODEGREES;
  const lon = lons[placeIndex] / MICRODEGREES;
  const meters = getHaversineMeters(position.lat, position.lon, lat, lon);
  return PROXIMITY_WEIGHT / (1 + meters / HALF_PROXIMITY_METERS);
}

function selectRarestWord({ starts }, matchesByWord) {
  const nameCounts = matchesByWord.map((matches) =>
    matches.reduce((count, { start, end }) => count + starts[end] - starts[start], 0),
  );
  return matchesByWord[nameCounts.indexOf(Math.min(...nameCounts))];
}

/** Removes the overlap between `ranges`, so that no term's names are scanned twice. */
function getDisjointRanges(ranges) {
  let coveredEnd = 0;
  return ranges
    .toSorted((first, second) => first.start - second.start)
    .map(({ start, end }) => {
      const range = { start: Math.max(start, coveredEnd), end: Math.max(end, coveredEnd) };
      coveredEnd = range.end;
      return range;
    });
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
  for (const { start, end } of getDisjointRanges(
    selectRarestWord(index.namesByTerm, matchesByWord),
  )) {
    for (let posting = starts[start]; posting < starts[end]; posting++) {
      const match = matchName(index, values[posting], matchesByWord);
      if (!match) continue;
      const placeIndex = index.names.placeIndices[values[posting]];
      const minScore = hits.length === limit ? hits[limit - 1].score : 0;
      const matchScore = scoreMatch(index.places, placeIndex, match);
      if (matchScore + PROXIMITY_WEIGHT <= minScore) continue;
      const score = matchScore + scoreProximity(index.places, placeIndex, position);
      if (score <= minScore) continue;
      insertHit(hits, { placeIndex, score, isExact: match.quality === EXACT_QUALITY }, limit);
    }
  }
  return hits.map(({ placeIndex, ...hit }) => ({
    ...hit,
    hasTypo: allowsTypo,
    place: getIndexedPlace(index, placeIndex),
  }));
}
