import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { decodeShape } from '@perron/rules/geometry';
import { EXAMPLE_TABLES, mapTables, replaceText } from '../gtfs/testing/exampleFeed.js';
import { reopenJourney } from './reopenJourney.js';
import {
  describeRides,
  findFirstJourney,
  listNoticeTypes,
  loadExampleNetwork,
  NOW,
  searchJourneys,
  toEpochSeconds,
} from './testing/exampleNetwork.js';

const network = await loadExampleNetwork();
const HOME = { label: 'Home', lat: 52.403, lon: 5 };

describe('planJourneys', () => {
  it('has a walk to the first stop and between platforms', () => {
    const { legs } = findFirstJourney(network, HOME, 'east');
    assert.deepEqual(
      legs.map((leg) => `${leg.mode} ${leg.fromStop.label} ${leg.platform}`),
      ['walk Home null', 'train North 5', 'walk Mariënberg null', 'train Mariënberg 2'],
    );
  });

  it('lists the stops on the way', () => {
    const [leg] = findFirstJourney(network, 'north', 'south').legs;
    assert.deepEqual([leg.stopCount, leg.stops.map((stop) => stop.label)], [2, ['Mariënberg']]);
  });

  it('draws a ride without a shape through its stops', () => {
    const [leg] = findFirstJourney(network, 'north', 'south').legs;
    assert.deepEqual(
      decodeShape(leg.shape).map((point) => point.lat),
      [52.4, 52.2, 52],
    );
  });

  it('takes the terminus as the direction of a trip with no headsign', () => {
    assert.equal(findFirstJourney(network, 'north', 'mid').legs[0].direction, 'South');
  });

  it('has no price without a fare table', () => {
    assert.equal(findFirstJourney(network, 'north', 'south').priceCents, null);
  });

  it('names the stop that a wheelchair cannot use', () => {
    const { emptyReason } = searchJourneys(network, 'school', 'park', { wheelchair: true });
    assert.deepEqual(
      [emptyReason.type, emptyReason.obstacle.label],
      ['no_accessible_route', 'Park'],
    );
  });
});

describe('notices', () => {
  const rampTable = {
    assistancePhone: '030 235 78 22',
    stops: [],
    vehicles: [{ agencyIds: ['rail'], mode: 'train', accessible: true, needsAssistance: true }],
  };

  for (const [clockTime, type] of [
    ['07:10', 'assistance_required'],
    ['07:11', 'assistance_booked_only'],
  ]) {
    it(`gives ${type} at ${clockTime} for a train at 08:10 that needs a ramp`, async () => {
      const rampNetwork = await loadExampleNetwork(EXAMPLE_TABLES, rampTable);
      const { id } = findFirstJourney(rampNetwork, 'north', 'mid', { wheelchair: true });
      const [leg] = reopenJourney(rampNetwork, id, toEpochSeconds(clockTime)).legs;
      assert.deepEqual(leg.notices, [{ type, phone: '030 235 78 22' }]);
    });
  }

  it('labels a bus that must be booked', () => {
    const journey = findFirstJourney(network, 'market', 'school');
    assert.deepEqual(listNoticeTypes(journey), ['booking_required']);
  });

  it('labels a rail replacement bus', async () => {
    const busNetwork = await loadExampleNetwork(replaceText('IC,2', 'IC,714'));
    assert.deepEqual(listNoticeTypes(findFirstJourney(busNetwork, 'north', 'mid')), [
      'replacement_bus',
    ]);
  });

  it('warns of a change with under two minutes to spare', () => {
    const journey = findFirstJourney(network, 'north', 'east', { minChangeMinutes: 7 });
    assert.deepEqual(listNoticeTypes(journey), ['tight_change']);
  });
});

describe('reopenJourney', () => {
  const journeys = {
    'a journey with walks and a change': findFirstJourney(network, HOME, 'east', {
      minChangeMinutes: 4,
    }),
    'a walk': findFirstJourney(network, HOME, { lat: 52.406, lon: 5 }),
    'a ride from the second visit of a loop': findFirstJourney(network, 'market', 'harbour'),
    'a ride after midnight': findFirstJourney(network, 'market', 'school'),
  };
  for (const [name, journey] of Object.entries(journeys)) {
    it(`restores ${name}`, () => {
      assert.deepEqual(reopenJourney(network, journey.id, NOW), journey);
    });
  }

  const { id } = findFirstJourney(network, 'north', 'east');

  it('finds the rides in a feed with other trip, route and platform ids', async () => {
    const tables = mapTables((text) => text.replace(/\b(ic\d?|spr\d?|[nm]\d)\b/g, 'new-$1'));
    const journey = reopenJourney(await loadExampleNetwork(tables), id, NOW);
    assert.equal(describeRides(journey), 'IC 08:10-08:30, Sprinter 08:38-08:53');
  });

  it('finds a renumbered station by its position', async () => {
    const journey = reopenJourney(await loadExampleNetwork(replaceText('mid', 'area:2')), id, NOW);
    assert.equal(journey.legs[0].toStop.stopId, 'area:2');
  });

  it('returns null when a ride has been retimed', async () => {
    assert.equal(
      reopenJourney(await loadExampleNetwork(replaceText('08:38', '08:39')), id, NOW),
      null,
    );
  });

  it('reports a change that has become forbidden', async () => {
    const transfers = 'from_stop_id,to_stop_id,transfer_type\nm1,m2,3';
    const newNetwork = await loadExampleNetwork({ ...EXAMPLE_TABLES, 'transfers.txt': transfers });
    assert.equal(reopenJourney(newNetwork, id, NOW).status, 'missed_connection');
  });
});
