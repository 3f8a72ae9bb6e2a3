import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getDutchClockTime } from '../dutchTime.js';
import { getAlerts } from './alerts.js';
import { getReplanningOrigin, selectAlternatives } from './alternatives.js';
import { createApproach, prependApproach } from './approach.js';
import { getProgress } from './progress.js';
import {
  createJourney,
  createLiveState,
  createRide,
  createWalk,
  parseTime,
} from './testJourneys.js';
import { mergeLiveJourney } from './vehicleRides.js';

const ride = createRide('A 08:00, B 08:10, C 08:20');
const progressOnBoard = getProgress(createJourney(ride), parseTime('08:05'));
const sameVehicleJourney = createJourney(createRide('B 08:10, C 08:20', { tripId: ride.tripId }));

describe('getReplanningOrigin', () => {
  function describeOrigin(legs, clockTime) {
    const now = parseTime(clockTime);
    const { from, time } = getReplanningOrigin(getProgress(createJourney(...legs), now), now);
    return `${from.label} ${getDutchClockTime(time)}`;
  }

  test('on board is the next stop at its arrival time', () => {
    assert.equal(describeOrigin([ride], '08:05'), 'B 08:10');
  });

  test('at the stop of a cancelled ride is that stop, now', () => {
    assert.equal(describeOrigin([{ ...ride, cancelled: true }], '08:05'), 'A 08:05');
  });

  test('before the walk to a cancelled ride is the start of the walk', () => {
    assert.equal(
      describeOrigin([createWalk('H 07:50, A 08:00'), { ...ride, cancelled: true }], '07:40'),
      'H 07:40',
    );
  });

  test('of a ride that is cancelled on the way is the stop after its last position', () => {
    const previousJourney = createJourney({ ...ride, live: createLiveState('08:04', 0) });
    const { legs } = mergeLiveJourney(previousJourney, createJourney({ ...ride, cancelled: true }));
    assert.equal(describeOrigin(legs, '08:05'), 'B 08:10');
  });

  test('is the last served stop when the terminus is skipped', () => {
    assert.equal(
      describeOrigin([{ ...ride, notices: [{ type: 'alighting_skipped' }] }], '08:15'),
      'B 08:15',
    );
  });
});

describe('selectAlternatives', () => {
  test('drops a journey that leaves before the traveller can change', () => {
    const [tooEarly, reachable] = ['B 08:11, D 08:30', 'B 08:12, D 08:40'].map((calls) =>
      createJourney(createRide(calls)),
    );
    assert.deepEqual(selectAlternatives([tooEarly, reachable], progressOnBoard), [reachable]);
  });

  test('allows five minutes to change with a wheelchair', () => {
    const journey = { ...createJourney(createRide('B 08:14, D 08:40')), wheelchair: true };
    assert.deepEqual(selectAlternatives([journey], progressOnBoard), []);
  });

  test('needs no change time to stay on the vehicle', () => {
    assert.deepEqual(selectAlternatives([sameVehicleJourney], progressOnBoard), [
      sameVehicleJourney,
    ]);
  });
});

describe('after a switch on board', () => {
  const approach = createApproach([createJourney(ride)], progressOnBoard);

  function getAlightingStops(alternative) {
    const journey = prependApproach(alternative, approach);
    return getAlerts(journey, parseTime('08:05'))
      .filter((alert) => alert.type === 'getOff')
      .map((alert) => alert.ride.alightingStop.label);
  }

  test('the traveller is told to get off where the new journey starts', () => {
    assert.deepEqual(getAlightingStops(createJourney(createRide('B 08:15, D 08:40'))), ['B', 'D']);
  });

  test('a further delay of the current vehicle can lose the new connection too', () => {
    const delayedJourney = createJourney(
      createRide('A 08:00, B 08:10, C 08:20', { delayMinutes: 4 }),
    );
    const alternative = createJourney(createRide('B 08:15, D 08:40'));
    const journey = prependApproach(alternative, { ...approach, journey: delayedJourney });
    assert.equal(getProgress(journey, parseTime('08:06')).disruption, 'missed_connection');
  });

  test('the traveller stays seated if the new journey continues on the vehicle', () => {
    assert.deepEqual(getAlightingStops(sameVehicleJourney), ['C']);
  });
});

describe('when the vehicle skips the alighting stop on its last hop', () => {
  const [onwardStop] = createRide('C 08:20, D 08:30, E 08:40').stops;
  const journey = createJourney({ ...ride, onwardStop, notices: [{ type: 'alighting_skipped' }] });
  const now = parseTime('08:15');
  const progress = getProgress(journey, now);

  test('new journeys start where it stops next', () => {
    assert.equal(getReplanningOrigin(progress, now).from.label, 'D');
  });

  test('the traveller is told to get off there after a switch', () => {
    const alternative = createJourney(createRide('D 08:40, C 08:50'));
    const [{ type, at }] = getAlerts(
      prependApproach(alternative, createApproach([journey], progress)),
      now,
    );
    assert.equal(`${type} ${getDutchClockTime(at)}`, 'getOff 08:28');
  });
});
