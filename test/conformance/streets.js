// Usage: node test/conformance/streets.js DIRECTORY
// Imports each .osm.pbf file in DIRECTORY, and checks seeded walks and searches on its real streets.
import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { readStreets } from '@perron/planner/osm/readStreets';
import { getIndexedPlace } from '@perron/planner/places/placeIndex';
import { createPlaceSearch } from '@perron/planner/places/placeSearch';
import { convertToDegrees } from '@perron/planner/streets/streetGeometry';
import { createWalkRouter } from '@perron/planner/streets/walkRouter';
import { getDistanceMeters } from '@perron/rules/geometry';

const WALK_COUNT = 300;
const MAX_STRAIGHT_METERS = 1500;
const MIN_ROUTED_SHARE = 0.9;
const OFF_STREET_UNITS = 7;

const [directory] = process.argv.slice(2);
const fileNames = directory
  ? (await readdir(directory)).filter((name) => name.endsWith('.osm.pbf'))
  : [];
if (fileNames.length === 0) {
  console.error('Usage: node test/conformance/streets.js DIRECTORY (with .osm.pbf files)');
  process.exit(1);
}

/** Returns pairs of points that lie a few metres off a junction. */
function samplePairs({ vertices }) {
  const point = fc
    .noBias(fc.nat(vertices.count - 1))
    .map((vertex) =>
      convertToDegrees(
        vertices.lats[vertex] + OFF_STREET_UNITS,
        vertices.lons[vertex] + OFF_STREET_UNITS,
      ),
    );
  const pair = fc
    .tuple(point, point)
    .filter(([from, to]) => getDistanceMeters(from, to) < MAX_STRAIGHT_METERS);
  return fc.sample(pair, { seed: 5, numRuns: WALK_COUNT });
}

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

function describeExtract({ graph, placeIndex }) {
  const router = createWalkRouter(graph);
  const walks = samplePairs(graph)
    .map(([from, to]) => ({ from, to, ...router.findWalk(from, to) }))
    .filter((walk) => !walk.estimated);

  it(`routes ${walks.length} of ${WALK_COUNT} walks along streets`, () => {
    assert.ok(walks.length >= WALK_COUNT * MIN_ROUTED_SHARE);
  });

  it('draws a line as long as the distance', () => {
    for (const { points, distanceMeters } of walks) {
      const lineMeters = sumValues(
        points.slice(1).map((point, index) => getDistanceMeters(points[index], point)),
      );
      assert.ok(
        Math.abs(lineMeters - distanceMeters) <= 1,
        `${lineMeters} m drawn, ${distanceMeters} m walked`,
      );
    }
  });

  it('gives steps that add up to the distance', () => {
    for (const { steps, distanceMeters } of walks) {
      const stepMeters = sumValues(steps.map((step) => step.distanceMeters));
      assert.ok(
        Math.abs(stepMeters - distanceMeters) <= steps.length + 2,
        `${stepMeters} m in steps, ${distanceMeters} m walked`,
      );
    }
  });

  it('finds the same distance backwards, without the A* heuristic', () => {
    for (const { from, to, distanceMeters } of walks) {
      const [returnMeters] = router.getWalkDistances(to, [from, from]);
      assert.ok(
        Math.abs(returnMeters - distanceMeters) <= 1,
        `${returnMeters} m back, ${distanceMeters} m there`,
      );
    }
  });

  it(`takes no stairs with a wheelchair (${walks.filter((walk) => walk.hasStairs).length} walks have them on foot)`, () => {
    assert.equal(
      walks.filter(({ from, to }) => router.findWalk(from, to, { wheelchair: true }).hasStairs)
        .length,
      0,
    );
  });

  it(`finds each of its ${placeIndex.places.count} places by name`, () => {
    const { searchPlaces } = createPlaceSearch([], placeIndex);
    const places = Array.from({ length: placeIndex.places.count }, (_, index) =>
      getIndexedPlace(placeIndex, index),
    );
    const isFound = (place) =>
      searchPlaces(place.label, { position: place }).some(({ label }) => label === place.label);
    assert.deepEqual(
      places.filter((place) => !isFound(place)),
      [],
    );
  });
}

const extracts = await Promise.all(
  fileNames.map((name) => readStreets(path.join(directory, name))),
);
extracts.forEach((extract, index) => describe(fileNames[index], () => describeExtract(extract)));
