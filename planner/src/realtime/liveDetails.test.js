import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import bindings from 'gtfs-realtime-bindings';
import { formatInstant } from '../journeys/instants.js';
import { reopenJourney } from '../journeys/reopenJourney.js';
import {
  applyEntities,
  applyMessage,
  createTripUpdate,
  describeRides,
  findFirstJourney,
  listNoticeTypes,
  loadExampleNetwork,
  NOW,
} from '../journeys/testing/exampleNetwork.js';
import { getDepartureBoard } from '../stops/departures.js';
import { decodeFeedMessage, decodeTripUpdate } from './feedMessage.js';

const network = await loadExampleNetwork();
const toMid = findFirstJourney(network, 'north', 'mid');
const toMidByWheelchair = findFirstJourney(network, 'north', 'mid', { wheelchair: true });

/** Encodes with the official bindings, which checks Perron's schema against the standard. */
function applyOfficialEntity(entity) {
  const { FeedMessage } = bindings.transit_realtime;
  const header = { gtfsRealtimeVersion: '2.0', timestamp: NOW - 30 };
  const message = FeedMessage.fromObject({ header, entity: [{ id: '1', ...entity }] });
  return applyMessage(network, FeedMessage.encode(message).finish());
}

function changeTrack(actualTrack) {
  const dutch = { scheduledTrack: '5', actualTrack };
  return applyEntities(network, createTripUpdate('ic1', { stopSequence: 1, dutch }));
}

describe('decodeFeedMessage', () => {
  it('reads the tracks from field 1003', () => {
    const [header, extension] = ['0a050a03322e30', 'da3e061201351a0137'];
    const message = decodeFeedMessage(Buffer.from(`${header}120d1a0b1209${extension}`, 'hex'));
    const tripUpdate = decodeTripUpdate(message.entity[0].tripUpdate);
    const { scheduledTrack, actualTrack } = tripUpdate.stopTimeUpdate[0].dutch;
    assert.deepEqual([scheduledTrack, actualTrack], ['5', '7']);
  });

  it('reads a truncated trip update as null', () => {
    assert.equal(decodeTripUpdate(Buffer.from('1209da', 'hex')), null);
  });

  it('refuses an empty response, which is not an empty feed', () => {
    assert.throws(() => decodeFeedMessage(new Uint8Array()), /header/);
  });
});

describe('platform changes', () => {
  it('shows both platforms in the journey', () => {
    const [leg] = reopenJourney(changeTrack('7'), toMid.id, NOW).legs;
    assert.deepEqual([leg.plannedPlatform, leg.platform], ['5', '7']);
  });

  it('shows both platforms on the board', () => {
    const [departure] = getDepartureBoard(changeTrack('7'), 'north', NOW).departures;
    assert.deepEqual([departure.plannedPlatform, departure.platform], ['5', '7']);
  });

  it('follows the standard assigned_stop_id', () => {
    const update = { stopSequence: 1, stopTimeProperties: { assignedStopId: 'n7' } };
    const live = applyOfficialEntity(createTripUpdate('ic1', update));
    assert.equal(reopenJourney(live, toMid.id, NOW).legs[0].platform, '7');
  });

  it('keeps a wheelchair journey from an accessible platform', () => {
    assert.equal(reopenJourney(changeTrack('7'), toMidByWheelchair.id, NOW).status, 'ok');
  });

  for (const [track, name] of [
    ['9', 'an inaccessible'],
    ['15', 'an unlisted'],
  ]) {
    it(`warns a wheelchair user of ${name} platform`, () => {
      const journey = reopenJourney(changeTrack(track), toMidByWheelchair.id, NOW);
      assert.deepEqual(
        [journey.status, listNoticeTypes(journey)],
        ['inaccessible', ['inaccessible_platform']],
      );
    });

    it(`plans a wheelchair around ${name} platform`, () => {
      const journey = findFirstJourney(changeTrack(track), 'north', 'mid', { wheelchair: true });
      assert.equal(describeRides(journey), 'IC 08:40-09:00');
    });
  }
});

describe('vehicle positions', () => {
  const trip = { tripId: 'ic1' };

  it('gives the position and the last stop left', () => {
    const position = { latitude: 52.3, longitude: 5 };
    const live = applyOfficialEntity({ vehicle: { trip, position, currentStopSequence: 2 } });
    assert.deepEqual(reopenJourney(live, toMid.id, NOW).legs[0].live, {
      updatedAt: formatInstant(NOW - 30),
      position: { lat: 52.3, lon: 5 },
      departedStopIndex: 0,
    });
  });

  it('drops a position that is much older than the trip update', () => {
    const vehicle = { trip, currentStopSequence: 2, timestamp: NOW - 600 };
    const live = applyEntities(network, createTripUpdate('ic1'), { vehicle });
    assert.equal(reopenJourney(live, toMid.id, NOW).legs[0].live.departedStopIndex, null);
  });

  it('takes the Dutch delay when there is no trip update', () => {
    const live = applyEntities(network, { vehicle: { trip, dutch: { delay: 180 } } });
    assert.equal(describeRides(reopenJourney(live, toMid.id, NOW)), 'IC 08:13-08:33');
  });

  it('plans a wheelchair around a vehicle that turns out inaccessible', () => {
    const vehicle = { dutch: { wheelchairAccessible: false } };
    const live = applyEntities(network, { vehicle: { trip, vehicle } });
    const journey = findFirstJourney(live, 'north', 'mid', { wheelchair: true });
    assert.equal(describeRides(journey), 'IC 08:40-09:00');
  });
});

describe('alerts', () => {
  function listAlertNotices(selector, activePeriod = []) {
    const translation = [{ text: 'Storing' }, { text: 'Disruption', language: 'en' }];
    const alert = { informedEntity: [selector], activePeriod, headerText: { translation } };
    return reopenJourney(applyOfficialEntity({ alert }), toMid.id, NOW).legs[0].notices;
  }

  const selectors = [
    { agencyId: 'rail' },
    { routeId: 'ic' },
    { routeType: 2 },
    { stopId: 'mid' },
    { trip: { tripId: 'ic1' } },
  ];
  for (const selector of selectors) {
    it(`shows an alert for ${JSON.stringify(selector)}`, () => {
      assert.deepEqual(listAlertNotices(selector), [
        { type: 'alert', header: { nl: 'Storing', en: 'Disruption' }, description: {} },
      ]);
    });
  }

  it('needs every property of a selector to match', () => {
    assert.deepEqual(listAlertNotices({ routeId: 'ic', stopId: 'south' }), []);
  });

  it('ignores an alert that ends before the ride', () => {
    assert.deepEqual(listAlertNotices({ routeId: 'ic' }, [{ end: NOW + 60 }]), []);
  });
});
