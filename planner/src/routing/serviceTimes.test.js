import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertJourneys, createPlanner, planBothWays } from './testing/scenarios.js';

const A_TO_B = { from: 'A', to: 'B' };

describe('service days', () => {
  it("offers Friday's 25:30 on Saturday at 01:30", async () => {
    const plan = await createPlanner('bus 1: A 25:30, B 25:50');
    const times = { departAt: '2027-01-09 01:00', arriveBy: '2027-01-09 02:00' };
    assertJourneys(plan, { ...A_TO_B, ...times }, ['A 01:30 (1) B 01:50']);
  });

  it('changes between trips of overlapping service days', async () => {
    const plan = await createPlanner(`
      bus 1 date=2027-01-09: A 01:00, B 01:10
      bus 2 date=2027-01-08: B 25:20, C 25:30`);
    const times = { departAt: '2027-01-09 01:00', arriveBy: '2027-01-09 02:00' };
    const expected = ['A 01:00 (1) B 01:10, B 01:20 (2) C 01:30'];
    assertJourneys(plan, { from: 'A', to: 'C', ...times }, expected);
  });

  for (const [date, expected] of [
    ['2027-03-28', '2027-03-28T06:00:00.000Z'],
    ['2027-10-31', '2027-10-31T07:00:00.000Z'],
  ]) {
    it(`runs 08:00:00 at 08:00 local time when the clocks change on ${date}`, async () => {
      const plan = await createPlanner(`bus 1 date=${date}: A 08:00, B 08:20`);
      const times = { departAt: `${date} 00:30`, arriveBy: `${date} 09:00` };
      for (const { itineraries } of planBothWays(plan, { ...A_TO_B, ...times })) {
        assert.equal(new Date(itineraries[0].departure * 1000).toISOString(), expected);
      }
    });
  }
});

describe('the time window', () => {
  it('includes an arrival at the requested minute and none after it', async () => {
    const plan = await createPlanner(`
      bus 1: A 08:40, B 09:00
      bus 1: A 08:41, B 09:01`);
    assert.deepEqual(plan({ ...A_TO_B, arriveBy: '09:00' }).journeys, ['A 08:40 (1) B 09:00']);
  });

  it('includes a departure at the requested minute and none before it', async () => {
    const plan = await createPlanner(`
      bus 1: A 07:59, B 08:19
      bus 1: A 08:00, B 08:20`);
    assert.deepEqual(plan({ ...A_TO_B, departAt: '08:00' }).journeys, ['A 08:00 (1) B 08:20']);
  });

  it('includes the latest departure although an earlier ride is faster', async () => {
    const plan = await createPlanner(`
      bus 1: A 07:00, B 07:25
      bus 1: A 08:25, B 08:55`);
    assert.ok(plan({ ...A_TO_B, arriveBy: '09:00' }).journeys.includes('A 08:25 (1) B 08:55'));
  });

  it('ends after an hour where service is frequent', async () => {
    const plan = await createPlanner(`
      bus 1: A 08:00, B 08:20
      bus 1: A 08:30, B 08:50
      bus 1: A 09:00, B 09:20
      bus 1: A 09:10, B 09:25`);
    assert.equal(plan({ ...A_TO_B, departAt: '08:00' }).journeys.at(-1), 'A 09:00 (1) B 09:20');
  });

  it('covers the first journey and two hours beyond it where service is thin', async () => {
    const plan = await createPlanner(`
      bus 1: A 06:00, B 06:20
      bus 1: A 08:00, B 08:20
      bus 1: A 08:01, B 08:21`);
    const { journeys } = plan({ ...A_TO_B, departAt: '2027-01-07 22:00' });
    assert.deepEqual(journeys, ['A 06:00 (1) B 06:20', 'A 08:00 (1) B 08:20']);
  });

  it('looks no further than 24 hours', async () => {
    const plan = await createPlanner('bus 1: A 08:00, B 08:20');
    const times = { departAt: '2027-01-07 07:59', arriveBy: '2027-01-09 08:21' };
    assertJourneys(plan, { ...A_TO_B, ...times }, []);
  });

  it('does not take the last bus to wait all night for the first train', async () => {
    const plan = await createPlanner(`
      bus 1: A 00:10, B 00:20
      bus 1: A 05:40, B 05:50
      train 2: B 06:00, C 06:30`);
    const { journeys } = plan({ from: 'A', to: 'C', departAt: '00:00' });
    assert.deepEqual(journeys, ['A 05:40 (1) B 05:50, B 06:00 (2) C 06:30']);
  });
});

describe('earlier and later', () => {
  const HEADWAY_SECONDS = 300;

  function createFrequentPlanner() {
    const createTrip = (_, index) => `bus 1: A 6:${5 * index}, B 6:${5 * index + 20}`;
    return createPlanner(Array.from({ length: 60 }, createTrip).join('\n'));
  }

  it('continues with the departure after the last one shown', async () => {
    const plan = await createFrequentPlanner();
    for (const { itineraries, later } of planBothWays(plan, A_TO_B)) {
      const [next] = plan({ ...A_TO_B, departAt: '08:00', ...later }).itineraries;
      assert.equal(next.departure, itineraries.at(-1).departure + HEADWAY_SECONDS);
    }
  });

  it('continues with the departure before the first one shown', async () => {
    const plan = await createFrequentPlanner();
    for (const { itineraries, earlier } of planBothWays(plan, A_TO_B)) {
      const previous = plan({ ...A_TO_B, departAt: '08:00', ...earlier }).itineraries.at(-1);
      assert.equal(previous.departure, itineraries[0].departure - HEADWAY_SECONDS);
    }
  });

  it('shows six journeys a page', async () => {
    const plan = await createFrequentPlanner();
    for (const { journeys } of planBothWays(plan, A_TO_B)) assert.equal(new Set(journeys).size, 6);
  });
});
