import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { FARE_TABLE } from '../routing/testing/loadNetwork.js';
import { fareTableSchema } from './fareTableSchema.js';
import { getRouteOperator, priceDistance, priceRides } from './pricing.js';

const AGENCY_IDS = ['one', 'oneNorth', 'two', 'other'];
const FEED = {
  agencies: AGENCY_IDS.map((id) => ({ id, name: `Agency ${id}` })),
  routes: [
    ['bus', 'bus', 'one'],
    ['otherTram', 'tram', 'two'],
    ['train', 'train', 'one'],
    ['northTrain', 'train', 'oneNorth'],
    ['otherTrain', 'train', 'two'],
    ['express', 'train', 'one'],
    ['replacement', 'bus', 'one'],
    ['free', 'ferry', 'one'],
    ['unpriced', 'train', 'other'],
  ].map(([id, mode, agencyId]) => ({
    id,
    name: id,
    mode,
    agencyIndex: AGENCY_IDS.indexOf(agencyId),
    isReplacementBus: id === 'replacement',
  })),
};

const findRoute = (routeId) => FEED.routes.findIndex(({ id }) => id === routeId);

/** Prices rides such as "bus 6 km, bus 4 km wait=20, bus 1 km seated". `wait` is in minutes. */
function priceJourney(text) {
  let arrival = 0;
  const rides = text.split(', ').map((rideText) => {
    const [routeId, km] = rideText.split(' ');
    const departure = arrival + (rideText.split('wait=')[1] ?? 5) * 60;
    arrival = departure + 600;
    return {
      routeIndex: findRoute(routeId),
      distanceMeters: km * 1000,
      departure,
      arrival,
      staySeated: rideText.endsWith('seated'),
    };
  });
  return priceRides(FEED, FARE_TABLE, rides);
}

describe('priceRides', () => {
  for (const [title, rides, expectedFares] of [
    ['charges the base fare once after 20 minutes', 'bus 6 km, bus 4 km wait=20', [160, 40]],
    ['charges the base fare once after 35 minutes', 'bus 6 km, bus 4 km wait=35', [160, 40]],
    ['charges the base fare again after 36 minutes', 'bus 6 km, bus 4 km wait=36', [160, 140]],
    ['carries the base fare over to another operator', 'bus 6 km, otherTram 4 km', [160, 60]],
    ['carries the base fare over a free ferry', 'bus 6 km, free 1 km, bus 4 km', [160, 0, 40]],
    ['charges the base fare after a free ferry alone', 'free 1 km, bus 4 km', [0, 140]],
    ['charges the base fare again after a train', 'bus 6 km, train 1 km, bus 4 km', [160, 80, 140]],
    ['follows a scale that falls with distance', 'train 100 km', [750]],
    ["prices one operator's trains as one distance", 'train 10 km, northTrain 10 km', [350, 200]],
    ["prices another operator's train apart", 'train 10 km, otherTrain 10 km', [350, 230]],
    ['prices a replacement bus as the train', 'train 10 km, replacement 10 km', [350, 200]],
    ['adds a supplement', 'express 10 km', [650]],
    [
      'adds a supplement once when staying seated',
      'express 10 km, express 10 km seated',
      [650, 200],
    ],
  ]) {
    it(title, () => {
      const fares = priceJourney(rides).rides.map((ride) => ride.fareCents);
      assert.deepEqual(fares, expectedFares);
    });
  }

  it('rounds so that the ride fares add up to the price', () => {
    const { priceCents, rides } = priceJourney('bus 1.04 km, bus 1.04 km, bus 1.04 km');
    assert.deepEqual([priceCents, ...rides.map((ride) => ride.fareCents)], [131, 110, 11, 10]);
  });

  it('gives no price to a journey with a ride that has no tariff', () => {
    const { priceCents, rides } = priceJourney('bus 6 km, unpriced 10 km');
    assert.deepEqual([priceCents, ...rides.map((ride) => ride.fareCents)], [null, 160, null]);
  });

  it('counts CO₂ by the mode of each vehicle', () => {
    assert.equal(priceJourney('train 10 km, replacement 10 km').co2Grams, 1300);
  });
});

describe('priceDistance', () => {
  it('includes the base fare', () => {
    const ride = { operatorId: 'one', mode: 'train', distanceMeters: 20_000 };
    assert.equal(priceDistance(FARE_TABLE, ride), 550);
  });

  it('returns null for a mode with no tariff', () => {
    const ride = { operatorId: 'two', mode: 'metro', distanceMeters: 20_000 };
    assert.equal(priceDistance(FARE_TABLE, ride), null);
  });
});

describe('getRouteOperator', () => {
  it("maps an agency to the fare table's operator", () => {
    const operator = getRouteOperator(FEED, FARE_TABLE, findRoute('northTrain'));
    assert.deepEqual(operator, { id: 'one', name: 'One' });
  });

  it('falls back to the agency', () => {
    const operator = getRouteOperator(FEED, FARE_TABLE, findRoute('unpriced'));
    assert.deepEqual(operator, { id: 'other', name: 'Agency other' });
  });
});

describe('fareTableSchema', () => {
  it('refuses a scale that rises with distance', () => {
    const table = structuredClone(FARE_TABLE);
    table.operators[0].tariffs[1].scale[1].centsPerKm = 31;
    assert.throws(() => fareTableSchema.parse(table), /centsPerKm must fall/);
  });

  it('refuses an agency under two operators', () => {
    const table = structuredClone(FARE_TABLE);
    table.operators[1].agencyIds.push('one');
    assert.throws(() => fareTableSchema.parse(table), /only one operator/);
  });
});
