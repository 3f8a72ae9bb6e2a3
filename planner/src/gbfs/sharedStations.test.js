import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { GbfsError, parseDocument } from './parseDocument.js';
import { buildSharedStations, getStationState } from './sharedStations.js';

const NOW_MS = Date.parse('2027-03-09T08:00:00Z');
const MINUTE_MS = 60_000;
const STATION = { station_id: 'ut', name: 'Utrecht Centraal', lat: 52.089, lon: 5.11 };
const STATUS = {
  station_id: 'ut',
  num_bikes_available: 5,
  num_docks_available: 7,
  is_installed: 1,
  is_renting: 1,
  is_returning: 1,
};
const SCOOTER = {
  lat: 52.0901,
  lon: 5.1201,
  vehicle_type_id: 'moped',
  is_reserved: false,
  is_disabled: false,
};
const VEHICLE_TYPES = {
  vehicle_types: ['bicycle', 'moped', 'other'].map((name) => ({
    vehicle_type_id: name,
    form_factor: name,
  })),
};

function readStations(dataByName, { provider, envelope, nowMs = NOW_MS } = {}) {
  const documents = Object.entries(dataByName).map(([name, data]) => [
    name,
    parseDocument(name, { last_updated: NOW_MS / 1000, ttl: 60, ...envelope, data }, NOW_MS),
  ]);
  return buildSharedStations(
    { id: 'test', name: 'Test', ...provider },
    Object.fromEntries(documents),
  ).map((station) => getStationState(station, nowMs));
}

function createDockedData(status, station) {
  return {
    station_information: { stations: [{ ...STATION, ...station }] },
    station_status: { stations: [{ ...STATUS, ...status }] },
  };
}

function createFloatingData(...vehicles) {
  return {
    vehicle_types: VEHICLE_TYPES,
    vehicle_status: { vehicles: vehicles.map((vehicle) => ({ ...SCOOTER, ...vehicle })) },
  };
}

function formatCounts(stations) {
  return stations.map(
    ({ type, available, freeSlots }) => `${type}: ${available} available, ${freeSlots} free`,
  );
}

describe('stations', () => {
  it('reads a version 1 station as one of bikes', () => {
    assert.deepEqual(formatCounts(readStations(createDockedData())), ['bike: 5 available, 7 free']);
  });

  it('takes the type of a version 1 system from the settings', () => {
    assert.equal(readStations(createDockedData(), { provider: { type: 'car' } })[0].type, 'car');
  });

  for (const status of [
    { is_renting: false },
    { is_renting: 0 },
    { is_renting: 'false' },
    { is_installed: false },
  ]) {
    it(`makes five bikes unavailable with ${JSON.stringify(status)}`, () => {
      const [{ available, isRenting }] = readStations(createDockedData(status));
      assert.deepEqual({ available, isRenting }, { available: 0, isRenting: false });
    });
  }

  it('has no free slots where returns are closed', () => {
    assert.equal(readStations(createDockedData({ is_returning: false }))[0].freeSlots, 0);
  });

  it('splits a station by vehicle type', () => {
    const status = {
      vehicle_types_available: [
        { vehicle_type_id: 'bicycle', count: 3 },
        { vehicle_type_id: 'moped', count: 2 },
      ],
      vehicle_docks_available: [
        { vehicle_type_ids: ['bicycle'], count: 6 },
        { vehicle_type_ids: ['bicycle', 'moped'], count: 1 },
      ],
    };
    const stations = readStations({ ...createDockedData(status), vehicle_types: VEHICLE_TYPES });
    assert.deepEqual(formatCounts(stations), [
      'bike: 3 available, 7 free',
      'scooter: 2 available, 1 free',
    ]);
  });

  it('prefers the Dutch name of a version 3 station', () => {
    const name = [
      { language: 'en', text: 'Market' },
      { language: 'nl', text: 'Markt' },
    ];
    assert.equal(readStations(createDockedData({}, { name }))[0].name, 'Markt');
  });

  it('has an unknown count for a station without a status', () => {
    assert.equal(readStations(createDockedData({ station_id: 'other' }))[0].available, null);
  });

  it('has an unknown count for a station that last reported two days ago', () => {
    assert.equal(
      readStations(createDockedData({ last_reported: NOW_MS / 1000 - 48 * 3600 }))[0].available,
      null,
    );
  });
});

describe('free-floating vehicles', () => {
  it('counts one of three scooters when one is reserved and one disabled', () => {
    const stations = readStations(
      createFloatingData({}, { is_reserved: true }, { is_disabled: true }),
    );
    assert.deepEqual(formatCounts(stations), ['scooter: 1 available, null free']);
  });

  it('groups the vehicles that stand together', () => {
    const stations = readStations(createFloatingData({}, { lat: 52.0902 }, { lat: 52.1 }));
    assert.deepEqual(
      stations.map((station) => station.available),
      [2, 1],
    );
  });

  it('does not count a vehicle at a station twice', () => {
    assert.equal(
      readStations({ ...createDockedData(), ...createFloatingData({ station_id: 'ut' }) }).length,
      1,
    );
  });

  it('leaves out a form factor that is no bike, scooter or car', () => {
    assert.deepEqual(readStations(createFloatingData({ vehicle_type_id: 'other' })), []);
  });

  it('does not show scooters as bikes while vehicle_types.json is missing', () => {
    const gbfs = { feeds: [{ name: 'vehicle_types', url: 'https://example.org/types' }] };
    assert.deepEqual(readStations({ gbfs, vehicle_status: { vehicles: [SCOOTER] } }), []);
  });
});

describe('age of a count', () => {
  it('keeps a count for 19 minutes', () => {
    assert.equal(
      readStations(createDockedData(), { nowMs: NOW_MS + 19 * MINUTE_MS })[0].available,
      5,
    );
  });

  it('is unknown when the provider serves a document of 30 minutes old', () => {
    const envelope = { last_updated: '2027-03-09T08:30:00+01:00' };
    assert.equal(readStations(createDockedData(), { envelope })[0].available, null);
  });

  it('reads an update time in milliseconds', () => {
    const envelope = { last_updated: NOW_MS - 5 * MINUTE_MS };
    assert.equal(
      readStations(createDockedData(), { envelope })[0].updatedAt,
      '2027-03-09T07:55:00.000Z',
    );
  });

  it('ignores an update time in the future', () => {
    const envelope = { last_updated: '2030-01-01T00:00:00Z' };
    assert.equal(
      readStations(createDockedData(), { envelope })[0].updatedAt,
      '2027-03-09T08:00:00.000Z',
    );
  });
});

describe('rental links', () => {
  const provider = { rentalUrl: 'https://example.org/rent' };

  it('falls back from a deep link to the configured website', () => {
    const [station] = readStations(
      createFloatingData({ rental_uris: { ios: 'scooters://vehicle/1' } }),
      { provider },
    );
    assert.deepEqual(station.rentalUris, {
      ios: 'scooters://vehicle/1',
      android: provider.rentalUrl,
      web: provider.rentalUrl,
    });
  });

  it('drops a link that runs code or reads a file', () => {
    const [station] = readStations(
      createFloatingData({ rental_uris: { web: 'javascript:alert(1)', android: 'file:///data' } }),
    );
    assert.deepEqual(station.rentalUris, { ios: null, android: null, web: null });
  });
});

describe('malformed documents', () => {
  it('skips and counts a malformed record', () => {
    const { records, skippedCount } = parseDocument(
      'station_information',
      { data: { stations: [STATION, { ...STATION, lat: 'north' }] } },
      NOW_MS,
    );
    assert.deepEqual([records.length, skippedCount], [1, 1]);
  });

  it('rejects a document that has no list of records', () => {
    assert.throws(
      () => parseDocument('station_status', { error: 'Unauthorized' }, NOW_MS),
      GbfsError,
    );
  });

  it('yields only valid stations whatever one field holds', () => {
    const fields = [
      ...Object.keys({ ...STATION, ...STATUS, ...SCOOTER }),
      'rental_uris',
      'last_reported',
      'vehicle_types_available',
      'last_updated',
      'ttl',
    ];
    const property = fc.property(fc.constantFrom(...fields), fc.jsonValue(), (field, value) => {
      const change = { [field]: value };
      const data = { ...createDockedData(change, change), ...createFloatingData(change) };
      for (const { available, lat, lon } of readStations(data, { envelope: change })) {
        assert.ok(available === null || (Number.isInteger(available) && available >= 0));
        assert.ok(Math.abs(lat) <= 90 && Math.abs(lon) <= 180);
      }
    });
    fc.assert(property, { seed: 5, numRuns: 1000 });
  });
});
