import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildTestGraph, createPoint } from './testGraph.js';
import { createWalkRouter } from './walkRouter.js';

// A canal, 40 m wide, with one bridge at its east end.
const CANAL_WAYS = [
  { name: 'Zuidkade', path: '0,0 100,0 500,0' },
  { name: 'Noordkade', path: '0,40 100,40 500,40' },
  { name: 'Oostbrug', path: '500,0 500,40' },
];
const FOOTBRIDGE_PATH = '100,0 100,40';
const SOUTH_BANK = createPoint(0, 0);
const NORTH_BANK = createPoint(0, 40);

function createCanalRouter(...extraWays) {
  return createWalkRouter(buildTestGraph([...CANAL_WAYS, ...extraWays]));
}

/** Stored coordinates have a precision of about one metre. */
function roundToTens(meters) {
  return Math.round(meters / 10) * 10;
}

function formatSteps({ steps }) {
  return steps.map((step) => `${step.maneuver} ${step.street} ${roundToTens(step.distanceMeters)}`);
}

describe('findWalk', () => {
  it('crosses a canal by its bridge, turn by turn', () => {
    const walk = createCanalRouter().findWalk(SOUTH_BANK, NORTH_BANK);
    assert.deepEqual(formatSteps(walk), [
      'depart Zuidkade 500',
      'left Oostbrug 40',
      'left Noordkade 500',
    ]);
  });

  it('mirrors the turns on the way back', () => {
    const walk = createCanalRouter().findWalk(NORTH_BANK, SOUTH_BANK);
    assert.deepEqual(formatSteps(walk), [
      'depart Noordkade 500',
      'right Oostbrug 40',
      'right Zuidkade 500',
    ]);
  });

  it('starts and ends between junctions', () => {
    const walk = createCanalRouter().findWalk(createPoint(400, 0), createPoint(200, 0));
    assert.deepEqual(formatSteps(walk), ['depart Zuidkade 200']);
    assert.equal(walk.steps[0].compass, 'west');
  });

  it('takes stairs and reports them', () => {
    const walk = createCanalRouter({ path: FOOTBRIDGE_PATH, highway: 'steps' }).findWalk(
      SOUTH_BANK,
      NORTH_BANK,
    );
    assert.deepEqual(
      walk.steps.map((step) => step.hasStairs),
      [false, true, false],
    );
  });

  it('avoids stairs with a wheelchair', () => {
    const router = createCanalRouter({ path: FOOTBRIDGE_PATH, highway: 'steps' });
    const walk = router.findWalk(SOUTH_BANK, NORTH_BANK, { wheelchair: true });
    assert.equal(roundToTens(walk.distanceMeters), 1040);
  });

  it('takes stairs that have a wheelchair ramp', () => {
    const router = createCanalRouter({
      path: FOOTBRIDGE_PATH,
      highway: 'steps',
      'ramp:wheelchair': 'yes',
    });
    const walk = router.findWalk(SOUTH_BANK, NORTH_BANK, { wheelchair: true });
    assert.equal(roundToTens(walk.distanceMeters), 240);
  });

  for (const tags of [
    { highway: 'motorway' },
    { foot: 'no' },
    { access: 'private' },
    { highway: 'construction' },
  ]) {
    it(`does not use a way tagged ${JSON.stringify(tags)}`, () => {
      const walk = createCanalRouter({ path: FOOTBRIDGE_PATH, ...tags }).findWalk(
        SOUTH_BANK,
        NORTH_BANK,
      );
      assert.equal(roundToTens(walk.distanceMeters), 1040);
    });
  }

  it('gives a short crossing no step of its own', () => {
    const ways = [
      { name: 'Laan', path: '0,0 100,0' },
      { path: '100,0 110,0' },
      { name: 'Laan', path: '110,0 200,0' },
    ];
    const walk = createWalkRouter(buildTestGraph(ways)).findWalk(
      createPoint(0, 0),
      createPoint(200, 0),
    );
    assert.deepEqual(formatSteps(walk), ['depart Laan 200']);
  });

  it('is not trapped by a small unconnected path', () => {
    const walk = createCanalRouter({ path: '0,-20 30,-20' }).findWalk(
      createPoint(0, -20),
      NORTH_BANK,
    );
    assert.equal(roundToTens(walk.distanceMeters), 1060);
  });

  it('estimates distance and compass direction outside the street data', () => {
    const { distanceMeters, estimated, steps } = createCanalRouter().findWalk(
      SOUTH_BANK,
      createPoint(-600, -800),
    );
    assert.deepEqual(
      [roundToTens(distanceMeters), estimated, steps[0].compass],
      [1300, true, 'southwest'],
    );
  });
});

describe('getWalkDistances', () => {
  it('does not reach across a canal whose bridge is beyond maxMeters', () => {
    assert.deepEqual(
      createCanalRouter().getWalkDistances(SOUTH_BANK, [NORTH_BANK], { maxMeters: 400 }),
      [Infinity],
    );
  });

  it('keeps the order of routed and estimated targets', () => {
    const targets = [NORTH_BANK, createPoint(0, -1000), createPoint(300, 0)];
    assert.deepEqual(
      createCanalRouter().getWalkDistances(SOUTH_BANK, targets).map(roundToTens),
      [1040, 1300, 300],
    );
  });

  it('estimates every distance without a graph', () => {
    assert.deepEqual(createWalkRouter().getWalkDistances(SOUTH_BANK, [NORTH_BANK]), [52]);
  });
});
