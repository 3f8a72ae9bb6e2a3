import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertJourneys, createPlanner, planBothWays } from './testing/scenarios.js';

const QUERY = { from: 'A', to: 'C', wheelchair: true };

describe('a search with a wheelchair', () => {
  it('finds a slower journey in an accessible vehicle', async () => {
    const plan = await createPlanner(`
      tram 1 wheelchair=2: A 08:00, C 08:10
      tram 1 wheelchair=0: A 08:01, C 08:11
      tram 1 wheelchair=1: A 08:02, C 08:55`);
    assertJourneys(plan, QUERY, ['A 08:02 (1) C 08:55']);
  });

  it('does not change at an inaccessible stop', async () => {
    const plan = await createPlanner(`
      stop B wheelchair=2
      tram 1: A 08:00, B 08:05, D 08:20
      tram 2: B 08:15, C 08:20
      tram 3: D 08:30, C 08:50`);
    assertJourneys(plan, QUERY, ['A 08:00 (1) D 08:20, D 08:30 (3) C 08:50']);
  });

  for (const [stationValue, label, expected] of [
    [2, 'inaccessible', []],
    [1, 'accessible', ['A 08:00 (1) C1 08:10']],
    [0, 'unknown', []],
  ]) {
    it(`treats an unknown platform as its station when that is ${label}`, async () => {
      const plan = await createPlanner(`
        stop C isStation wheelchair=${stationValue}
        stop C1 parent=C wheelchair=0
        train 1: A 08:00, C1 08:10`);
      assertJourneys(plan, QUERY, expected);
    });
  }

  for (const [label, stopId] of [
    ['first', 'A'],
    ['last', 'C'],
  ]) {
    it(`names an inaccessible ${label} stop`, async () => {
      const plan = await createPlanner(`stop ${stopId} wheelchair=2\ntram 1: A 08:00, C 08:10`);
      for (const { emptyReason, obstacleStopId } of planBothWays(plan, QUERY)) {
        assert.deepEqual([emptyReason.type, obstacleStopId], ['no_accessible_route', stopId]);
      }
    });
  }

  it('names the last stop when an accessible stop nearby leads nowhere', async () => {
    const plan = await createPlanner(`
      stop C wheelchair=2
      stop C2 x=20500
      tram 1: A 08:00, C 08:10
      tram 2: C2 08:00, E 08:10`);
    for (const { obstacleStopId } of planBothWays(plan, { ...QUERY, to: { x: 20_400 } })) {
      assert.equal(obstacleStopId, 'C');
    }
  });

  it('names no stop when the vehicle is the obstacle', async () => {
    const plan = await createPlanner('tram 1 wheelchair=2: A 08:00, C 08:10');
    for (const { emptyReason } of planBothWays(plan, QUERY)) {
      assert.deepEqual(emptyReason, { type: 'no_accessible_route', obstacleStopIndex: null });
    }
  });

  it('walks past an inaccessible stop to an accessible one, at wheelchair speed', async () => {
    const plan = await createPlanner(`
      stop A wheelchair=2
      stop A2 x=460
      tram 1: A 08:20, A2 08:21, C 08:30`);
    assertJourneys(plan, { ...QUERY, from: { x: 0 } }, ['walk 10 min, A2 08:21 (1) C 08:30']);
  });
});
