import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getAvailability, selectNearestPerType } from './sharedTransport.js';

describe('getAvailability', () => {
  const STATIONS_BY_AVAILABILITY = {
    available: { available: 2, isRenting: true },
    empty: { available: 0, isRenting: true },
    closed: { available: 0, isRenting: false },
    unknown: { available: null, isRenting: true },
  };
  for (const [expected, station] of Object.entries(STATIONS_BY_AVAILABILITY)) {
    it(`is ${expected} for ${JSON.stringify(station)}`, () => {
      assert.equal(getAvailability(station), expected);
    });
  }
});

describe('selectNearestPerType', () => {
  it('passes over an empty station for one with a vehicle', () => {
    const stations = [
      { type: 'bike', available: 0 },
      { type: 'bike', available: 3 },
    ];
    assert.deepEqual(selectNearestPerType(stations), [stations[1]]);
  });

  it('keeps the nearest station of a type that has no known vehicle', () => {
    const stations = [
      { type: 'car', available: null },
      { type: 'car', available: 0 },
    ];
    assert.deepEqual(selectNearestPerType(stations), [stations[0]]);
  });
});
