import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { WHEELCHAIR } from '../gtfs/constants.js';
import { findStopIndex } from '../gtfs/feedAccess.js';
import { readGtfsTables } from '../gtfs/readGtfsFeed.js';
import { EXAMPLE_TABLES } from '../gtfs/testing/exampleFeed.js';
import { findStringIndex } from '../snapshot/stringTable.js';
import { accessibilityTableSchema } from './accessibilityTable.js';
import { resolveAccessibility } from './resolveAccessibility.js';
import { mergeStationRegister, stationRegisterSchema } from './stationRegister.js';

const feed = await readGtfsTables(EXAMPLE_TABLES);

function createTable(entries) {
  return accessibilityTableSchema.parse({ stops: [], vehicles: [], ...entries });
}

function resolveStop(stopId, ...stops) {
  return resolveAccessibility(feed, createTable({ stops })).stops[findStopIndex(feed, stopId)];
}

function resolveTrip(tripId, ...vehicles) {
  const { trips } = resolveAccessibility(feed, createTable({ vehicles }));
  return trips[findStringIndex(feed.trips.ids, tripId)];
}

describe('resolveAccessibility', () => {
  const trains = { agencyIds: ['rail'], mode: 'train' };

  it("prefers a platform's own value to its station's", () => {
    assert.equal(resolveStop('n9'), WHEELCHAIR.no);
  });

  it("prefers the station's value to the table's", () => {
    assert.equal(resolveStop('n5', { stopId: 'n5', accessible: false }), WHEELCHAIR.yes);
  });

  it('matches a station code to the zone_id, in any case', () => {
    assert.equal(resolveStop('s1', { stationCode: 'S', accessible: true }), WHEELCHAIR.yes);
  });

  it('leaves a stop with no source unknown', () => {
    assert.equal(resolveStop('s1'), WHEELCHAIR.unknown);
  });

  it("prefers a trip's own value to the table's", () => {
    assert.equal(resolveTrip('ic1', { ...trains, accessible: false }), WHEELCHAIR.yes);
  });

  it('gives an unknown trip the first vehicle rule that matches', () => {
    const sprinters = { ...trains, lines: ['Sprinter'], accessible: false };
    assert.equal(resolveTrip('ic3', sprinters, { ...trains, accessible: true }), WHEELCHAIR.yes);
  });
});

describe('mergeStationRegister', () => {
  function mergeEntry(wheelchairaccess, levelaccessintovehicle, table = createTable()) {
    const accessibility = { wheelchairaccess, levelaccessintovehicle };
    const register = stationRegisterSchema.parse([{ stopplacecode: 'NL:S:mt', accessibility }]);
    return mergeStationRegister(table, register).stops;
  }

  it('requires assistance where boarding is not level', () => {
    assert.deepEqual(mergeEntry('true', 'false'), [
      { stationCode: 'mt', accessible: true, needsAssistance: true },
    ]);
  });

  it('does not pass a partly accessible station', () => {
    assert.equal(mergeEntry('partial', 'true')[0].accessible, false);
  });

  it('leaves out a station with no value', () => {
    assert.deepEqual(mergeEntry(null, null), []);
  });

  it('reads a station across the border', () => {
    const entry = { stopplacecode: 'DE:S:8000001', accessibility: { wheelchairaccess: 'true' } };
    const { stops } = mergeStationRegister(createTable(), stationRegisterSchema.parse([entry]));
    assert.equal(stops[0].stationCode, '8000001');
  });

  it('keeps entries by stop id', () => {
    const table = createTable({ stops: [{ stopId: 'park', accessible: true }] });
    assert.deepEqual(mergeEntry(null, null, table), table.stops);
  });
});
