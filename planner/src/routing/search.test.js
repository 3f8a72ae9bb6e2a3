import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertJourneys, createPlanner, planBothWays } from './testing/scenarios.js';

describe('rides', () => {
  it('combines rides of several modes', async () => {
    const plan = await createPlanner(`
      tram 1: A 08:00, B 08:10
      train 2: B 08:15, C 08:25-08:27, D 08:40`);
    assertJourneys(plan, { from: 'A', to: 'C' }, ['A 08:00 (1) B 08:10, B 08:15 (2) C 08:25']);
  });

  it('offers a direct ride alone when a change gives the same times and price', async () => {
    const plan = await createPlanner(`
      bus 1: A 08:00, C 08:30
      bus 2: A 08:00, B 08:10
      bus 3: B 08:15, C 08:30`);
    assertJourneys(plan, { from: 'A', to: 'C' }, ['A 08:00 (1) C 08:30']);
  });

  it('boards upstream of a stop that takes nobody on', async () => {
    const plan = await createPlanner(`
      bus 1: A 08:00, B 08:20 noPickup, C 08:30
      bus 2: A 08:05, B 08:10`);
    assertJourneys(plan, { from: 'A', to: 'C' }, ['A 08:00 (1) C 08:30']);
  });

  it('does not alight at a stop that sets nobody down', async () => {
    const plan = await createPlanner('bus 1: A 08:00, B 08:20 noDropOff, C 08:30');
    assertJourneys(plan, { from: 'A', to: 'B' }, []);
  });

  it('finds a trip that overtakes an earlier one of its line', async () => {
    const plan = await createPlanner(`
      bus 1: A 08:00, B 08:30, C 08:50
      bus 1: A 08:10, B 08:20, C 08:30`);
    assertJourneys(plan, { from: 'A', to: 'C' }, ['A 08:10 (1) C 08:30']);
  });

  it('boards a loop at its second visit to the stop', async () => {
    const plan = await createPlanner('bus 1: A 08:00, B 08:10, C 08:20, B 08:30, D 08:40');
    assertJourneys(plan, { from: 'B', to: 'D' }, ['B 08:30 (1) D 08:40']);
  });

  it('uses only the chosen modes', async () => {
    const plan = await createPlanner(`
      train 1: A 08:00, B 08:10
      bus 2: A 08:00, B 08:50`);
    assertJourneys(plan, { from: 'A', to: 'B', modes: ['bus'] }, ['A 08:00 (2) B 08:50']);
  });

  it('allows six transfers and not seven', async () => {
    const stops = [...'ABCDEFGHI'];
    const createLine = (stop, index) =>
      `bus ${index}: ${stop} 08:${10 + 5 * index}, ${stops[index + 1]} 08:${13 + 5 * index}`;
    const plan = await createPlanner(stops.slice(0, -1).map(createLine).join('\n'));
    for (const { itineraries } of planBothWays(plan, { from: 'A', to: 'H' })) {
      assert.equal(itineraries[0].transfers, 6);
    }
    assertJourneys(plan, { from: 'A', to: 'I' }, []);
  });
});

describe('origins and destinations', () => {
  const LINE = 'bus 1: A 08:30, B 08:40';

  it('starts at any platform of a station', async () => {
    const plan = await createPlanner(`
      stop A isStation
      stop A2 x=200 parent=A
      train 1: A2 08:00, B 08:10`);
    assertJourneys(plan, { from: 'A', to: 'B' }, ['A2 08:00 (1) B 08:10']);
  });

  it('walks from a chosen stop to a stop beside it', async () => {
    const plan = await createPlanner(`
      stop A2 x=100
      train 1: A 08:00, C 08:10
      tram 2: A2 08:10, B 08:20`);
    assertJourneys(plan, { from: 'A', to: 'B' }, ['walk 2 min, A2 08:10 (2) B 08:20']);
  });

  it('walks between coordinates and stops', async () => {
    const query = { from: { x: 300 }, to: { x: 10_600 } };
    assertJourneys(await createPlanner(LINE), query, [
      'walk 5 min, A 08:30 (1) B 08:40, walk 10 min',
    ]);
  });

  it('walks more than 1.5 km where there is no nearer stop', async () => {
    const query = { from: { x: -1800 }, to: 'B' };
    assertJourneys(await createPlanner(LINE), query, ['walk 30 min, A 08:30 (1) B 08:40']);
  });

  it('walks no more than 1.5 km where there is a nearer stop', async () => {
    const plan = await createPlanner(`${LINE}
      stop N x=-1900
      bus 2: N 08:00, E 08:50`);
    assertJourneys(plan, { from: { x: -1800 }, to: 'B' }, []);
  });

  it('offers only a free walk between points 300 m apart', async () => {
    const plan = await createPlanner(LINE);
    for (const result of planBothWays(plan, { from: { x: 0 }, to: { x: 300 } })) {
      assert.deepEqual(result.journeys, ['walk 5 min']);
      assert.equal(result.itineraries[0].priceCents, 0);
    }
  });

  it('offers a quicker ride beside the walk', async () => {
    const plan = await createPlanner(`stop B x=1400\n${LINE}`);
    const { journeys } = plan({ from: 'A', to: 'B', departAt: '08:00' });
    assert.deepEqual(journeys, ['walk 23 min', 'A 08:30 (1) B 08:40']);
  });

  it('offers no walk for a 10 km trip', async () => {
    assertJourneys(await createPlanner(LINE), { from: 'A', to: 'B' }, ['A 08:30 (1) B 08:40']);
  });

  for (const [type, query] of [
    ['same_place', { from: { x: 50 }, to: { x: 50 }, departAt: '08:00' }],
    ['no_route', { from: 'B', to: 'A', departAt: '08:00' }],
    ['outside_timetable', { from: 'A', to: 'B', departAt: '2027-06-01 08:00' }],
  ]) {
    it(`gives the reason ${type}`, async () => {
      const plan = await createPlanner(LINE);
      assert.equal(plan(query).emptyReason.type, type);
    });
  }
});
