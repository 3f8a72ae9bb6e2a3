import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { getDutchClockTime } from '@perron/rules/dutchTime';
import { EXAMPLE_TABLES, replaceText } from '../gtfs/testing/exampleFeed.js';
import { reopenJourney } from '../journeys/reopenJourney.js';
import {
  applyEntities,
  createTripUpdate,
  describeRides,
  findFirstJourney,
  listNoticeTypes,
  loadExampleNetwork,
  NOW,
  searchJourneys,
  toEpochSeconds,
} from '../journeys/testing/exampleNetwork.js';
import { getDepartureBoard } from '../stops/departures.js';
import { STOP_RELATIONSHIP, TRIP_RELATIONSHIP } from './feedMessage.js';

const network = await loadExampleNetwork();
const toSouth = findFirstJourney(network, 'north', 'south');
const toEast = findFirstJourney(network, 'north', 'east');

function delayCall(stopSequence, minutes) {
  return { stopSequence, departure: { delay: minutes * 60 } };
}

function skipCall(stopSequence) {
  return { stopSequence, scheduleRelationship: STOP_RELATIONSHIP.skipped };
}

function reopenWith(journey, ...entities) {
  return reopenJourney(applyEntities(network, ...entities), journey.id, NOW);
}

describe('delays', () => {
  it('carries a delay down the line', () => {
    const journey = reopenWith(toSouth, createTripUpdate('ic1', delayCall(1, 6)));
    assert.equal(describeRides(journey), 'IC 08:16-09:06');
  });

  it('prefers an absolute time to a stated delay', () => {
    const arrival = { time: toEpochSeconds('09:04'), delay: 60 };
    const journey = reopenWith(toSouth, createTripUpdate('ic1', { stopId: 's1', arrival }));
    assert.equal(describeRides(journey), 'IC 08:10-09:04');
  });

  it('carries a delay, but not the skip, past a skipped stop', () => {
    const journey = reopenWith(toSouth, createTripUpdate('ic1', delayCall(1, 6), skipCall(2)));
    assert.deepEqual([describeRides(journey), journey.status], ['IC 08:16-09:06', 'ok']);
  });

  it('returns to the timetable at NO_DATA', () => {
    const noData = { stopSequence: 3, scheduleRelationship: STOP_RELATIONSHIP.noData };
    const journey = reopenWith(toSouth, createTripUpdate('ic1', delayCall(1, 6), noData));
    assert.equal(describeRides(journey), 'IC 08:16-09:00');
  });

  it('applies to the visit of a loop that stop_sequence names', () => {
    const update = createTripUpdate('loop1', { ...delayCall(40, 3), stopId: 'market' });
    const [leg] = reopenWith(findFirstJourney(network, 'school', 'harbour'), update).legs;
    assert.deepEqual(
      leg.stops.map((stop) => getDutchClockTime(stop.departAt)),
      ['10:10', '10:12', '10:17'],
    );
  });

  it("leaves today's trip alone when start_date names another day", () => {
    const tripUpdate = { trip: { tripId: 'ic1', startDate: '20270109' }, delay: 600 };
    assert.deepEqual(reopenWith(toSouth, { tripUpdate }), toSouth);
  });

  it('applies to the run of a frequency that start_time names', async () => {
    const frequencies = 'trip_id,start_time,end_time,headway_secs\nloop1,08:00:00,09:00:00,1200';
    const frequent = await loadExampleNetwork({
      ...EXAMPLE_TABLES,
      'frequencies.txt': frequencies,
    });
    const tripUpdate = { trip: { tripId: 'loop1', startTime: '08:20:00' }, delay: 120 };
    const { departures } = getDepartureBoard(
      applyEntities(frequent, { tripUpdate }),
      'school',
      NOW,
    );
    const times = departures.slice(0, 3).map((departure) => getDutchClockTime(departure.departAt));
    assert.deepEqual(times, ['08:00', '08:22', '08:40']);
  });

  it('carries a delay into the trip that the vehicle continues as', async () => {
    const through = await loadExampleNetwork({
      ...replaceText('\nic1,3,s1,09:00:00,09:00:00,', ''),
      'transfers.txt': 'from_trip_id,to_trip_id,transfer_type\nic1,spr2,4',
    });
    const live = applyEntities(through, createTripUpdate('ic1', delayCall(1, 10)));
    assert.equal(
      describeRides(findFirstJourney(live, 'north', 'east')),
      'IC 08:20-08:40, Sprinter 08:40-08:55',
    );
  });

  it('marks a missed connection', () => {
    const journey = reopenWith(toEast, createTripUpdate('ic1', delayCall(1, 7)));
    assert.deepEqual([journey.status, journey.legs.at(-1).spareMinutes], ['missed_connection', -1]);
  });

  it('finds a connection that a delay opens up', () => {
    const live = applyEntities(network, createTripUpdate('spr1', delayCall(1, 5)));
    assert.equal(
      describeRides(findFirstJourney(live, 'north', 'east')),
      'IC 08:10-08:30, Sprinter 08:33-08:48',
    );
  });
});

describe('the 08:10 runs 8 minutes late, and it is 08:12', () => {
  const live = applyEntities(network, createTripUpdate('ic1', delayCall(1, 8)));
  const time = toEpochSeconds('08:12');

  it('is still on the board', () => {
    const [{ plannedDepartAt, departAt }] = getDepartureBoard(live, 'north', time).departures;
    assert.deepEqual([plannedDepartAt, departAt].map(getDutchClockTime), ['08:10', '08:18']);
  });

  it('is still planned', () => {
    assert.equal(
      describeRides(findFirstJourney(live, 'north', 'south', { time })),
      'IC 08:18-09:08',
    );
  });
});

describe('the 08:10 is cancelled', () => {
  const trip = { tripId: 'ic1', scheduleRelationship: TRIP_RELATIONSHIP.cancelled };
  const live = applyEntities(network, { tripUpdate: { trip } });

  it('is marked on the board', () => {
    assert.equal(getDepartureBoard(live, 'north', NOW).departures[0].cancelled, true);
  });

  it('is marked in its journey', () => {
    assert.equal(reopenJourney(live, toSouth.id, NOW).status, 'cancelled');
  });

  it('gives way to the next train', () => {
    assert.equal(describeRides(findFirstJourney(live, 'north', 'south')), 'IC 08:40-09:30');
  });
});

describe('the vehicle will skip the alighting stop', () => {
  const live = applyEntities(network, createTripUpdate('ic1', skipCall(2)));

  it('warns in the journey', () => {
    const journey = reopenJourney(live, toEast.id, NOW);
    assert.deepEqual(
      [journey.status, listNoticeTypes(journey)],
      ['stop_skipped', ['alighting_skipped']],
    );
  });

  it('names the next stop to get off at', () => {
    assert.equal(reopenJourney(live, toEast.id, NOW).legs[0].onwardStop.label, 'South');
  });

  it('plans another train', () => {
    assert.equal(describeRides(findFirstJourney(live, 'north', 'mid')), 'IC 08:40-09:00');
  });
});

describe('an added trip', () => {
  const live = applyEntities(network, {
    tripUpdate: {
      trip: { tripId: 'extra', routeId: 'spr', scheduleRelationship: TRIP_RELATIONSHIP.added },
      stopTimeUpdate: [
        { stopId: 'n7', departure: { time: toEpochSeconds('08:05') } },
        { stopId: 'east', arrival: { time: toEpochSeconds('08:35') } },
      ],
    },
  });
  const journey = findFirstJourney(live, 'north', 'east');

  it('is planned', () => assert.equal(describeRides(journey), 'Sprinter 08:05-08:35'));

  it('can be reopened', () => assert.deepEqual(reopenJourney(live, journey.id, NOW), journey));

  it('is on the board', () => {
    assert.equal(getDepartureBoard(live, 'north', NOW).departures[0].direction, 'East');
  });
});

describe('random updates', () => {
  const createOptionalRecord = (fields) => fc.record(fields, { requiredKeys: [] });
  const nearTime = fc.integer({ min: NOW, max: NOW + 7200 });
  const event = createOptionalRecord({
    delay: fc.oneof(fc.integer({ min: -900, max: 3600 }), fc.integer()),
    time: fc.oneof(nearTime, nearTime, fc.maxSafeInteger()),
  });
  const stopTimeUpdate = createOptionalRecord({
    stopSequence: fc.nat(4),
    stopId: fc.constantFrom('north', 'n5', 'n9', 'm1', 'm2', 'east', 'nowhere'),
    arrival: event,
    departure: event,
    scheduleRelationship: fc.nat(3),
    dutch: createOptionalRecord({ actualTrack: fc.constantFrom('2', '9', '15') }),
  });
  const trip = createOptionalRecord({
    tripId: fc.constantFrom('ic1', 'spr1', 'spr2', 'extra'),
    routeId: fc.constantFrom('ic', 'spr'),
    startDate: fc.constantFrom('20270108', '20270108', '99999999', ''),
    scheduleRelationship: fc.oneof(fc.nat(1), fc.nat(9)),
  });
  const entity = fc.record({
    tripUpdate: fc.record({ trip, stopTimeUpdate: fc.array(stopTimeUpdate) }),
  });

  it('offers only journeys that can be made, and that reopen unchanged', () => {
    const property = fc.property(fc.array(entity), fc.boolean(), (entities, wheelchair) => {
      const live = applyEntities(network, ...entities);
      for (const journey of searchJourneys(live, 'north', 'east', { wheelchair }).journeys) {
        const times = journey.legs.flatMap((leg) => [leg.departAt, leg.arriveAt]);
        assert.deepEqual(times, times.toSorted());
        assert.equal(journey.status, 'ok');
        assert.equal(describeRides(reopenJourney(live, journey.id, NOW)), describeRides(journey));
      }
    });
    fc.assert(property, { seed: 5, numRuns: 200 });
  });
});
