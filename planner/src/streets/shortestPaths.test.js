import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { buildTestGraph, createPoint } from './testGraph.js';
import { createWalkRouter } from './walkRouter.js';

const GRID_SIZE = 5;
const BLOCK_METERS = 150;
const TOLERANCE_METERS = 10;
const JUNCTIONS = Array.from({ length: GRID_SIZE ** 2 }, (_, index) => [
  (index % GRID_SIZE) * BLOCK_METERS,
  Math.floor(index / GRID_SIZE) * BLOCK_METERS,
]);

// Every row and the first column are always present, which keeps the grid connected.
const LINKS = JUNCTIONS.flatMap((_, index) => [
  ...(index % GRID_SIZE > 0 ? [{ ends: [index - 1, index], isOptional: false }] : []),
  ...(index >= GRID_SIZE
    ? [{ ends: [index, index - GRID_SIZE], isOptional: index % GRID_SIZE > 0 }]
    : []),
]);

const junctionArbitrary = fc.nat(JUNCTIONS.length - 1);
const scenarioArbitrary = fc.record({
  highways: fc.tuple(
    ...LINKS.map(({ isOptional }) =>
      isOptional ? fc.constantFrom('motorway', 'steps', 'footway') : fc.constant('footway'),
    ),
  ),
  fromIndex: junctionArbitrary,
  toIndex: junctionArbitrary,
  wheelchair: fc.boolean(),
});

/** Bellman-Ford over the links, as a reference that shares no code with the router. */
function computeReferenceMeters({ highways, fromIndex, wheelchair }) {
  const passable = LINKS.filter(
    (_, index) => highways[index] === 'footway' || (highways[index] === 'steps' && !wheelchair),
  );
  const meters = JUNCTIONS.map((_, index) => (index === fromIndex ? 0 : Infinity));
  for (let round = 0; round < JUNCTIONS.length; round++) {
    for (const {
      ends: [first, second],
    } of passable) {
      meters[first] = Math.min(meters[first], meters[second] + BLOCK_METERS);
      meters[second] = Math.min(meters[second], meters[first] + BLOCK_METERS);
    }
  }
  return meters;
}

function assertOnRandomGrids(assertScenario) {
  const points = JUNCTIONS.map((junction) => createPoint(...junction));
  const property = fc.property(scenarioArbitrary, (scenario) => {
    const ways = LINKS.map(({ ends }, index) => ({
      path: ends.map((end) => JUNCTIONS[end].join(',')).join(' '),
      highway: scenario.highways[index],
    }));
    assertScenario({
      ...scenario,
      points,
      router: createWalkRouter(buildTestGraph(ways)),
      expectedMeters: computeReferenceMeters(scenario),
    });
  });
  fc.assert(property, { seed: 5, numRuns: 200 });
}

function assertCloseTo(actual, expected) {
  assert.ok(
    Math.abs(actual - expected) <= TOLERANCE_METERS,
    `${actual} m differs from the expected ${expected} m`,
  );
}

describe('walks on random street grids', () => {
  it('finds the shortest distance to every junction', () => {
    assertOnRandomGrids(({ router, points, fromIndex, wheelchair, expectedMeters }) => {
      const distances = router.getWalkDistances(points[fromIndex], points, { wheelchair });
      distances.forEach((meters, index) => assertCloseTo(meters, expectedMeters[index]));
    });
  });

  it('gives steps that add up to the shortest distance', () => {
    assertOnRandomGrids(({ router, points, fromIndex, toIndex, wheelchair, expectedMeters }) => {
      const { steps } = router.findWalk(points[fromIndex], points[toIndex], { wheelchair });
      assertCloseTo(
        steps.reduce((sum, step) => sum + step.distanceMeters, 0),
        expectedMeters[toIndex],
      );
    });
  });
});
