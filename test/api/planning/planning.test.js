import assert from 'node:assert/strict';
import { after, afterEach, describe, it } from 'node:test';
import { getRides } from '@perron/rules/journeys';
import { postOrder } from '../../support/purchases.js';
import { startTestServer } from '../../support/startTestServer.js';
import { fetchJourney, findEarliestJourney, START_TIME } from './fixture.js';

const AMSTERDAM = {
  label: 'Amsterdam Centraal',
  lat: 52.3789,
  lon: 4.9003,
  stopId: 'stoparea:asd',
};
const VALKENBURG = { label: 'Valkenburg', lat: 50.8696, lon: 5.8325, stopId: 'stoparea:vk' };
const QUERY = { from: AMSTERDAM, to: VALKENBURG, time: START_TIME };

const server = await startTestServer({
  startTime: START_TIME,
  environment: { SEARCH_QUEUE_LENGTH: '2' },
});
const { api } = server;
const journey = await findEarliestJourney(api, QUERY);
after(() => server.close());

function postSearch(overrides) {
  return api.post('/api/journeys/search').send({ ...QUERY, ...overrides });
}

describe('POST /api/journeys/search', () => {
  it('plans across operators', () => {
    assert.deepEqual(
      [...new Set(getRides(journey).map((leg) => leg.operatorName))],
      ['NS', 'Arriva'],
    );
  });

  it('sorts by price for cheapest', async () => {
    const { body } = await postSearch({ preference: 'cheapest' });
    const prices = body.journeys.map(({ priceCents }) => priceCents);
    assert.ok(prices[0] < prices.at(-1));
    assert.deepEqual(
      prices,
      prices.toSorted((first, second) => first - second),
    );
  });

  it('pages to earlier journeys', async () => {
    const { body } = await postSearch({ cursor: (await postSearch()).body.earlier });
    assert.ok(body.journeys.length > 0);
    assert.ok(body.journeys.every(({ arriveAt }) => arriveAt < journey.arriveAt));
  });

  it('explains a date outside the timetable', async () => {
    const { body } = await postSearch({ time: '2040-01-01T09:00:00Z' });
    assert.deepEqual(body.emptyReason, { type: 'outside_timetable', obstacle: null });
  });

  const invalidFields = [
    { time: '2027-03-09T09:00:00' },
    { from: { lat: 91, lon: 5 } },
    { modes: [] },
    { cursor: 'depart.NaN' },
  ];
  for (const fields of invalidFields) {
    it(`refuses ${JSON.stringify(fields)}`, () => postSearch(fields).expect(400));
  }

  it('refuses the search that overflows the queue with a 503', async () => {
    const query = { ...QUERY, timeMode: 'depart', preference: 'fastest', wheelchair: false };
    const runSearch = () => server.context.planning.runOnWorker('runSearch', query);
    const results = await Promise.allSettled(Array.from({ length: 4 }, runSearch));
    assert.deepEqual(
      results.map(({ reason }) => reason?.status ?? 200),
      [200, 200, 200, 503],
    );
  });
});

describe('GET /api/journeys/:id', () => {
  it('returns the journey as it was found, on any server', async () => {
    const instance = await server.startSecondInstance();
    await instance.context.geography.refresh();
    assert.deepEqual(await fetchJourney(instance.api, journey), journey);
  });

  it('refuses an id that was changed', async () => {
    const { body } = await api.get(`/api/journeys/A${journey.id}`).expect(400);
    assert.equal(body.error.code, 'journey_invalid');
  });
});

describe('stops', () => {
  it('lists the nearest stop first, with its next departures', async () => {
    const { body } = await api.get('/api/stops/nearby?lat=52.3731&lon=4.8926').expect(200);
    assert.deepEqual([body.stops[0].label, body.stops[0].departures.length], ['Amsterdam, Dam', 3]);
  });

  it('refuses a blank coordinate', () => api.get('/api/stops/nearby?lat=&lon=4.9').expect(400));

  it('answers 404 for an unknown stop', () => api.get('/api/stops/none/departures').expect(404));
});

describe('POST /dev/vehicle', () => {
  const [plannedRide] = getRides(journey);

  async function sendCommand(action, minutes) {
    await api.post('/dev/vehicle').send({ journeyId: journey.id, action, minutes }).expect(200);
  }

  async function fetchFirstRide() {
    return getRides(await fetchJourney(api, journey))[0];
  }

  afterEach(async () => {
    await sendCommand('reset');
    await server.changeClock({ reset: true });
  });

  it('advances the vehicle and the clock by one stop', async () => {
    await sendCommand('advance');
    await sendCommand('advance');
    assert.equal((await fetchFirstRide()).live.departedStopIndex, 1);
    assert.equal(server.clock.now().toISOString(), plannedRide.stops[0].departAt);
  });

  it('shows a platform change on the departure board', async () => {
    await sendCommand('changePlatform');
    const { platform } = await fetchFirstRide();
    const { body } = await api.get(`/api/stops/${AMSTERDAM.stopId}/departures`);
    const changed = body.departures.filter((row) => row.platform !== row.plannedPlatform);
    assert.deepEqual(
      changed.map((row) => [row.plannedPlatform, row.platform]),
      [[plannedRide.platform, platform]],
    );
  });

  it('does not sell a cancelled journey', async () => {
    await sendCommand('cancel');
    const { body } = await postOrder((await server.signIn()).api, journey);
    assert.equal(body.error.code, 'journey_disrupted');
  });

  it('sells a late train after its planned departure', async () => {
    await sendCommand('delay', 2);
    await server.changeClock({ now: Date.parse(plannedRide.departAt) + 60_000 });
    await postOrder((await server.signIn()).api, journey).expect(201);
  });

  it('reports a skipped alighting stop', async () => {
    await sendCommand('skipStop');
    assert.equal((await fetchJourney(api, journey)).status, 'stop_skipped');
  });

  it('keeps the delay and its age when the feed falls silent', async () => {
    await sendCommand('delay', 6);
    await sendCommand('silence');
    await server.changeClock({ advanceMinutes: 10 });
    const { departAt, live } = await fetchFirstRide();
    assert.equal(Date.parse(departAt) - Date.parse(plannedRide.departAt), 6 * 60_000);
    assert.equal(Date.parse(live.updatedAt), Date.parse(START_TIME));
  });
});
