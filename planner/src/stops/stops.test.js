import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getDutchClockTime } from '@perron/rules/dutchTime';
import { replaceText } from '../gtfs/testing/exampleFeed.js';
import { loadExampleNetwork, NOW, toEpochSeconds } from '../journeys/testing/exampleNetwork.js';
import { getDepartureBoard } from './departures.js';
import { listNearbyStops } from './nearbyStops.js';
import { listStopPlaces } from './stopGroups.js';

const network = await loadExampleNetwork();

function describeBoard({ departures }) {
  return departures.map(({ line, departAt }) => `${line} ${getDutchClockTime(departAt)}`);
}

describe('getDepartureBoard', () => {
  it("merges a station's platforms in order of time", () => {
    const board = getDepartureBoard(network, 'mid', NOW);
    assert.deepEqual(describeBoard(board), [
      'Sprinter 08:28',
      'IC 08:32',
      'Sprinter 08:38',
      'IC 09:02',
    ]);
  });

  it("lists Friday's 25:30 on Saturday at 01:00", () => {
    const board = getDepartureBoard(network, 'market', toEpochSeconds('01:00', '2027-01-09'));
    assert.equal(describeBoard(board)[0], 'N1 01:30');
  });

  it('leaves out trips that end at the stop', () => {
    assert.deepEqual(getDepartureBoard(network, 'south', NOW).departures, []);
  });

  it('leaves out a trip that takes nobody on', async () => {
    const noPickupNetwork = await loadExampleNetwork(replaceText('08:32:00,', '08:32:00,1'));
    const board = getDepartureBoard(noPickupNetwork, 'mid', NOW);
    assert.deepEqual(describeBoard(board), ['Sprinter 08:28', 'Sprinter 08:38', 'IC 09:02']);
  });
});

describe('listNearbyStops', () => {
  const listLabels = (wheelchair) =>
    listNearbyStops(network, { lat: 51.504, lon: 5.05, wheelchair }, NOW).map((stop) => stop.label);

  it('lists each stop within a kilometre once, nearest first', () => {
    assert.deepEqual(listLabels(false), ['Park', 'Market']);
  });

  it('leaves out inaccessible stops for a wheelchair', () => {
    assert.deepEqual(listLabels(true), ['Market']);
  });
});

describe('listStopPlaces', () => {
  it('keeps distant stops of one name apart', async () => {
    const { timetable } = await loadExampleNetwork(replaceText('Harbour', 'Market'));
    const places = listStopPlaces(timetable).filter((place) => place.label === 'Market');
    assert.deepEqual(
      places.map((place) => place.stopId),
      ['market', 'harbour'],
    );
  });
});
