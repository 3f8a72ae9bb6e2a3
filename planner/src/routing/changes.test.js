import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertJourneys, createPlanner, planBothWays } from './testing/scenarios.js';

const A_TO_C = { from: 'A', to: 'C' };
const FEEDER_AND_CONNECTIONS = `
  bus 1 id=feeder: A 08:00, B 08:10
  bus 2 id=first: B 08:11, C 08:21
  bus 2 id=second: B 08:12, C 08:22
  bus 2 id=third: B 08:15, C 08:25
  bus 2 id=fourth: B 08:20, C 08:30`;

describe('the change time', () => {
  for (const [title, rules, options, expectedMinute] of [
    ['is two minutes by default', '', {}, 12],
    ['is five minutes with a wheelchair', '', { wheelchair: true }, 15],
    ['is as short as the traveller chose', '', { minChangeMinutes: 0 }, 11],
    ['is as long as the traveller chose', '', { minChangeMinutes: 6 }, 20],
    ['is shortened by transfers.txt', 'transfer B B type=2 seconds=60', {}, 11],
    ['is lengthened by transfers.txt', 'transfer B B type=2 seconds=180', {}, 15],
    ['is waived by a timed transfer', 'transfer B B type=1', {}, 11],
    ['never undercuts the chosen time', 'transfer B B type=1', { minChangeMinutes: 2 }, 12],
    ['never undercuts the wheelchair time', 'transfer B B type=1', { wheelchair: true }, 15],
    [
      'follows a rule for two routes',
      'transfer B B type=2 seconds=600 fromRoute=1 toRoute=2',
      {},
      20,
    ],
    ['ignores a rule for other routes', 'transfer B B type=3 fromRoute=2 toRoute=1', {}, 12],
    [
      'follows a timed rule for two trips',
      'transfer B B type=1 fromTrip=feeder toTrip=first',
      {},
      11,
    ],
    [
      'skips a forbidden pair of trips',
      'transfer B B type=3 fromTrip=feeder toTrip=second',
      {},
      15,
    ],
    [
      'follows a trip rule rather than a stop rule',
      'transfer B B type=3\ntransfer B B type=1 fromTrip=feeder toTrip=fourth',
      {},
      20,
    ],
  ]) {
    it(title, async () => {
      const plan = await createPlanner(`${FEEDER_AND_CONNECTIONS}\n${rules}`);
      assertJourneys(plan, { ...A_TO_C, ...options }, [
        `A 08:00 (1) B 08:10, B 08:${expectedMinute} (2) C 08:${expectedMinute + 10}`,
      ]);
    });
  }
});

describe('a change on foot', () => {
  const TWO_STOPS = `
    bus 1: A 08:00, B1 08:10
    bus 2: B2 08:13, C 08:23
    bus 2: B2 08:15, C 08:25`;

  it('takes as long as the walk', async () => {
    const plan = await createPlanner(`stop B2 x=10300${TWO_STOPS}`);
    assertJourneys(plan, A_TO_C, ['A 08:00 (1) B1 08:10, walk 5 min, B2 08:15 (2) C 08:25']);
  });

  it("takes the station's time in transfers.txt instead of the walk", async () => {
    const plan = await createPlanner(`${TWO_STOPS}
      stop B isStation
      stop B1 parent=B
      stop B2 parent=B x=10300
      transfer B B type=2 seconds=180`);
    assertJourneys(plan, A_TO_C, ['A 08:00 (1) B1 08:10, walk 3 min, B2 08:13 (2) C 08:23']);
  });

  it('is possible only in the direction of its rule between distant stops', async () => {
    const plan = await createPlanner(`${TWO_STOPS}
      stop B2 x=12000
      transfer B2 B1 type=2 seconds=60`);
    assertJourneys(plan, A_TO_C, []);
  });
});

describe('two lines that share several stops', () => {
  const SHARED_SECTION = `
    bus 1: A 08:00, B 08:10, C 08:20
    bus 2: B 08:15, C 08:25, D 08:35`;
  const CHANGE_AT_B = 'A 08:00 (1) B 08:10, B 08:15 (2) D 08:35';
  const CHANGE_AT_C = 'A 08:00 (1) C 08:20, C 08:25 (2) D 08:35';

  for (const [title, rule, expected] of [
    ['change at the first stop when it has a timed transfer', 'B B type=1', CHANGE_AT_B],
    ['change at the second stop when it has a timed transfer', 'C C type=1', CHANGE_AT_C],
    ['do not change at the first stop when that is forbidden', 'B B type=3', CHANGE_AT_C],
    ['do not change at the second stop when that is forbidden', 'C C type=3', CHANGE_AT_B],
  ]) {
    it(title, async () => {
      const plan = await createPlanner(`${SHARED_SECTION}\ntransfer ${rule}`);
      assertJourneys(plan, { from: 'A', to: 'D' }, [expected]);
    });
  }
});

describe('staying seated', () => {
  it('counts no transfer when a train divides', async () => {
    const plan = await createPlanner(`
      train 1 id=whole: A 08:00, B 08:10
      train 2 id=front: B 08:11, D 08:30
      train 3 id=rear: B 08:11, C 08:30
      transfer B B type=4 fromTrip=whole toTrip=front
      transfer B B type=4 fromTrip=whole toTrip=rear`);
    for (const { journeys, itineraries } of planBothWays(plan, A_TO_C)) {
      assert.deepEqual(journeys, ['A 08:00 (1) B 08:10, B 08:11 (=3) C 08:30']);
      assert.equal(itineraries[0].transfers, 0);
    }
  });

  it('follows a block through a stop that a wheelchair cannot use', async () => {
    const plan = await createPlanner(`
      stop B wheelchair=2
      bus 1 block=7: A 08:00, B 08:10
      bus 2 block=7: B 08:10, C 08:30`);
    const expected = ['A 08:00 (1) B 08:10, B 08:10 (=2) C 08:30'];
    assertJourneys(plan, { ...A_TO_C, wheelchair: true }, expected);
  });
});
