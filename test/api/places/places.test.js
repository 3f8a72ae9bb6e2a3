import assert from 'node:assert/strict';
import { after, afterEach, before, describe, it } from 'node:test';
import { decodeShape } from '@perron/rules/geometry';
import { createSharedSource } from '@perron/server/adapters/sharedSource';
import { startTestServer } from '../../support/startTestServer.js';

const DAMRAK = { lat: 52.3771, lon: 4.898 };
const AMSTERDAM_CENTRAAL = {
  label: 'Amsterdam Centraal',
  lat: 52.3789,
  lon: 4.9003,
  stopId: 'stoparea:asd',
};
const HAARLEM_STATION = { label: 'Haarlem', lat: 52.3878, lon: 4.6383, stopId: 'stoparea:hlm' };
const TEYLERS_MUSEUM = { label: 'Teylers Museum', lat: 52.3804, lon: 4.6403, stopId: null };

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

async function getBody(path, query, expectedStatus = 200) {
  return (await server.api.get(path).query(query).expect(expectedStatus)).body;
}

describe('GET /api/places', () => {
  it('lists a station with many platforms once', async () => {
    const { places } = await getBody('/api/places', { q: 'Utrecht CS' });
    assert.deepEqual(
      places.filter(({ label }) => label === 'Utrecht Centraal'),
      [places[0]],
    );
    assert.equal(places[0].stopId, 'stoparea:ut');
  });

  it('finds a landmark by its English name', async () => {
    const { places } = await getBody('/api/places', { q: 'anne frank house' });
    assert.deepEqual(
      [places[0].kind, places[0].label, places[0].town],
      ['landmark', 'Anne Frank Huis', 'Amsterdam'],
    );
  });

  it('ranks the hospital near the traveller first', async () => {
    const { places } = await getBody('/api/places', { q: 'hospital', lat: 53.21, lon: 6.56 });
    assert.equal(places[0].label, 'UMCG');
  });

  for (const query of ['', 'q=a&q=b', 'q=dam&lat=52', 'q=dam&lat=&lon=', 'q=dam&lat=91&lon=4']) {
    it(`rejects the query string "${query}"`, async () => {
      assert.equal((await getBody('/api/places', query, 400)).error.code, 'invalid_request');
    });
  }
});

describe('GET /api/places/nearest', () => {
  it('names a point after its street', async () => {
    assert.deepEqual((await getBody('/api/places/nearest', DAMRAK)).place, {
      ...DAMRAK,
      label: 'Damrak',
      stopId: null,
      isApproximate: false,
    });
  });

  it('has no name for a point at sea', async () => {
    assert.equal((await getBody('/api/places/nearest', { lat: 54, lon: 3 })).place, null);
  });
});

describe('GET /api/walks', () => {
  const ACROSS_MAASTRICHT_TRACKS = {
    fromLat: 50.8498,
    fromLon: 5.705,
    toLat: 50.8503,
    toLon: 5.7075,
  };
  const listStreets = ({ walk }) => walk.steps.map((step) => step.street);

  it('takes the footbridge across the tracks', async () => {
    assert.deepEqual(listStreets(await getBody('/api/walks', ACROSS_MAASTRICHT_TRACKS)), [
      'Stationshal',
      'Passerelle',
    ]);
  });

  it('goes around the footbridge with a wheelchair', async () => {
    const body = await getBody('/api/walks', { ...ACROSS_MAASTRICHT_TRACKS, wheelchair: true });
    assert.deepEqual(listStreets(body), ['Spoorweglaan', 'Scharnerweg', 'Meerssenerweg']);
  });

  it('refuses a walk of over 5 km', async () => {
    assert.equal(
      (await getBody('/api/walks', { ...ACROSS_MAASTRICHT_TRACKS, toLat: 51 }, 422)).error.code,
      'walk_too_far',
    );
  });
});

describe('GET /api/shared-stations', () => {
  const getNearestCounts = async (api = server.api) => {
    const { body } = await api
      .get('/api/shared-stations')
      .query({ ...DAMRAK, limitPerType: 1 })
      .expect(200);
    return Object.fromEntries(body.stations.map(({ type, available }) => [type, available]));
  };

  afterEach(async () => {
    await server.api.post('/dev/gbfs/outage').send({ providerIds: [] });
    await server.changeClock({ reset: true });
  });

  it('lists the shortest walk first', async () => {
    const distances = (await getBody('/api/shared-stations', DAMRAK)).stations.map(
      (station) => station.distanceMeters,
    );
    assert.ok(distances.length > 3);
    assert.deepEqual(
      distances,
      distances.toSorted((first, second) => first - second),
    );
  });

  it('loses only the count of a provider that is silent for 30 minutes', async () => {
    await server.api.post('/dev/gbfs/outage').send({ providerIds: ['check'] });
    await server.changeClock({ advanceMinutes: 30 });
    assert.deepEqual(await getNearestCounts(), { bike: 12, scooter: null, car: 2 });
  });

  it('reads every GBFS version over HTTP with the production adapter', async () => {
    const feedSources = { ...server.parts.feedSources, shared: createSharedSource(server.parts) };
    const instance = await server.startSecondInstance({ feedSources });
    await instance.context.sharedTransport.refresh();
    assert.deepEqual(await getNearestCounts(instance.api), { bike: 12, scooter: 2, car: 2 });
  });
});

describe('journeys', () => {
  async function findJourney(overrides) {
    const query = {
      from: AMSTERDAM_CENTRAAL,
      time: server.clock.now(),
      timeMode: 'depart',
      preference: 'fastest',
      wheelchair: false,
    };
    const { body } = await server.api
      .post('/api/journeys/search')
      .send({ ...query, ...overrides })
      .expect(200);
    return body.journeys[0];
  }

  async function findBikeOffer(overrides) {
    return (await getBody(`/api/journeys/${(await findJourney(overrides)).id}/bike-offer`)).offer;
  }

  it('walks to the first stop along streets', async () => {
    const { legs } = await findJourney({
      from: { ...DAMRAK, label: 'Damrak', stopId: null },
      to: HAARLEM_STATION,
    });
    assert.equal(legs[0].estimated, false);
    assert.ok(decodeShape(legs[0].shape).length > 2);
  });

  it('offers a shared bike for a long last walk, outside the ticket and with no CO2', async () => {
    const { mode, co2Grams, includedInTicket, operatorName } = (
      await findBikeOffer({ to: TEYLERS_MUSEUM })
    ).leg;
    assert.deepEqual(
      { mode, co2Grams, includedInTicket, operatorName },
      { mode: 'shared', co2Grams: 0, includedInTicket: false, operatorName: 'OV-fiets' },
    );
  });

  it('offers no bike with a wheelchair', async () => {
    assert.equal(await findBikeOffer({ to: TEYLERS_MUSEUM, wheelchair: true }), null);
  });

  it('offers no bike when the journey ends at the station', async () => {
    assert.equal(await findBikeOffer({ to: HAARLEM_STATION }), null);
  });
});
