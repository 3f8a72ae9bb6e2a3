import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getDutchClockTime } from '../dutchTime.js';
import { getAlerts } from './alerts.js';
import {
  getApproachLeg,
  getReplanningOrigin,
  prependApproachLeg,
  selectAlternatives,
} from './alternatives.js';
import { getProgress } from './progress.js';
import { createJourney, createRide, createWalk, parseTime } from './testJourneys.js';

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

  test('is the last stop when only a skipped stop is left', () => {
    assert.equal(
      describeOrigin([{ ...ride, notices: [{ type: 'alighting_skipped' }] }], '08:15'),
      'B 08:10',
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
  function getAlightingStops(alternative) {
    const journey = prependApproachLeg(alternative, getApproachLeg(progressOnBoard));
    return getAlerts(journey, parseTime('08:05'))
      .filter((alert) => alert.type === 'getOff')
      .map((alert) => alert.ride.alightingStop.label);
  }

  test('the traveller is told to get off where the new journey starts', () => {
    assert.deepEqual(getAlightingStops(createJourney(createRide('B 08:15, D 08:40'))), ['B', 'D']);
  });

  test('the traveller stays seated if the new journey continues on the vehicle', () => {
    assert.deepEqual(getAlightingStops(sameVehicleJourney), ['C']);
  });
});
