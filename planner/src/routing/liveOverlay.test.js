import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertJourneys, createPlanner } from './testing/scenarios.js';

const A_TO_C = { from: 'A', to: 'C' };
const TWO_TRIPS = `
  bus 1 id=first: A 08:10, B 08:20, C 08:30
  bus 1 id=second: A 08:25, B 08:35, C 08:45`;
const CONNECTION = `
  bus 1 id=feeder: A 08:00, B 08:10
  bus 2 id=early: B 08:08, C 08:18
  bus 2 id=planned: B 08:15, C 08:25
  bus 2 id=late: B 08:30, C 08:40`;

describe('a search with live updates', () => {
  it('offers the next trip instead of a cancelled one', async () => {
    const plan = await createPlanner(
      TWO_TRIPS,
      'bus 1 id=first cancelled: A 08:10, B 08:20, C 08:30',
    );
    assertJourneys(plan, A_TO_C, ['A 08:25 (1) C 08:45']);
  });

  it('still offers a late trip after its planned departure', async () => {
    const plan = await createPlanner(TWO_TRIPS, 'bus 1 id=first: A 08:18, B 08:28, C 08:38');
    assert.equal(plan({ ...A_TO_C, departAt: '08:12' }).journeys[0], 'A 08:18 (1) C 08:38');
  });

  it('prefers the trip that overtakes a delayed one', async () => {
    const plan = await createPlanner(TWO_TRIPS, 'bus 1 id=first: A 08:10, B 08:20, C 08:50');
    assertJourneys(plan, A_TO_C, ['A 08:25 (1) C 08:45']);
  });

  it('does not alight at a skipped stop', async () => {
    const plan = await createPlanner(
      TWO_TRIPS,
      'bus 1 id=first: A 08:10, B 08:20 skipped, C 08:30',
    );
    assertJourneys(plan, { from: 'A', to: 'B' }, ['A 08:25 (1) B 08:35']);
  });

  it('offers an added trip', async () => {
    const plan = await createPlanner(TWO_TRIPS, 'bus 1 id=extra: C 08:00, A 08:20');
    assertJourneys(plan, { from: 'C', to: 'A' }, ['C 08:00 (1) A 08:20']);
  });

  it('does not offer a connection that a delay breaks', async () => {
    const plan = await createPlanner(CONNECTION, 'bus 1 id=feeder: A 08:00, B 08:14');
    assertJourneys(plan, A_TO_C, ['A 08:00 (1) B 08:14, B 08:30 (2) C 08:40']);
  });

  it('finds a connection that a delay opens up', async () => {
    const plan = await createPlanner(CONNECTION, 'bus 2 id=early: B 08:12, C 08:22');
    assertJourneys(plan, A_TO_C, ['A 08:00 (1) B 08:10, B 08:12 (2) C 08:22']);
  });

  describe('after a change to an inaccessible platform', () => {
    const STATION = `
      stop C isStation
      stop C5 parent=C
      stop C7 parent=C x=20020 wheelchair=2
      train 1 id=moved: A 08:00, C5 08:20`;
    const UPDATE = 'train 1 id=moved: A 08:00, C7 08:20';

    it('arrives at the new platform', async () => {
      assertJourneys(await createPlanner(STATION, UPDATE), A_TO_C, ['A 08:00 (1) C7 08:20']);
    });

    it('no longer offers the trip for a wheelchair', async () => {
      assertJourneys(await createPlanner(STATION, UPDATE), { ...A_TO_C, wheelchair: true }, []);
    });
  });
});
