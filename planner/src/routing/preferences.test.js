import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertJourneys, createPlanner, planBothWays } from './testing/scenarios.js';

const A_TO_C = { from: 'A', to: 'C' };

describe('the cheapest and the greenest journey', () => {
  it('finds a cheaper ride that is worse in every time', async () => {
    const plan = await createPlanner(`
      train express: A 08:10, C 08:30
      train 1: A 08:00, C 08:40`);
    assertJourneys(plan, A_TO_C, ['A 08:00 (1) C 08:40', 'A 08:10 (express) C 08:30']);
  });

  it('finds a greener ride that is worse in every time and in price', async () => {
    const plan = await createPlanner(`
      bus 1: A 08:10, C 08:30
      train 2: A 08:00, C 08:40`);
    assertJourneys(plan, A_TO_C, ['A 08:00 (2) C 08:40', 'A 08:10 (1) C 08:30']);
  });

  for (const [title, detourMeters, expectedCount] of [
    ['adds no transfer to save 1% of the CO₂', 1400, 1],
    ['adds a transfer to save 3% of the CO₂', 2500, 2],
  ]) {
    it(title, async () => {
      const plan = await createPlanner(`
        stop B2 y=${detourMeters}
        train 1 agency=other: A 08:00, B2 08:10, C 08:20
        train 2 agency=other: A 08:00, B 08:10
        train 3 agency=other: B 08:15, C 08:25`);
      for (const { journeys } of planBothWays(plan, A_TO_C))
        assert.equal(journeys.length, expectedCount);
    });
  }

  it('leaves out a ride longer than 1.5 times the fastest plus 10 minutes', async () => {
    const plan = await createPlanner(`
      train express: A 08:10, C 08:30
      train 1: A 08:00, C 08:41`);
    assertJourneys(plan, A_TO_C, ['A 08:10 (express) C 08:30']);
  });

  it('finds a priced ride beside a faster one with no tariff', async () => {
    const plan = await createPlanner(`
      train 1 agency=other: A 08:10, C 08:30
      train 2: A 08:00, C 08:40`);
    assertJourneys(plan, A_TO_C, ['A 08:00 (2) C 08:40', 'A 08:10 (1) C 08:30']);
  });

  it('takes a later bus when that keeps both changes within 35 minutes', async () => {
    const plan = await createPlanner(`
      bus 1: A 08:00, B 08:10
      bus 2: B 08:12, C 08:22
      bus 2: B 08:35, C 08:45
      bus 2: B 08:58, C 09:08
      bus 3: C 09:10, D 09:20`);
    assertJourneys(plan, { from: 'A', to: 'D', arriveBy: '09:30' }, [
      'A 08:00 (1) B 08:10, B 08:35 (2) C 08:45, C 09:10 (3) D 09:20',
    ]);
  });

  it('keeps the cheapest when six faster journeys leave before it', async () => {
    const createExpress = (_, index) => `train express: A 08:0${index}, C 08:2${index}`;
    const expresses = Array.from({ length: 8 }, createExpress).join('\n');
    const plan = await createPlanner(`${expresses}\ntrain 1: A 08:50, C 09:25`);
    const { journeys } = plan({ ...A_TO_C, departAt: '08:00' });
    assert.equal(journeys[5], 'A 08:50 (1) C 09:25');
  });
});
