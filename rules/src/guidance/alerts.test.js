import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getDutchClockTime } from '../dutchTime.js';
import { getAlerts } from './alerts.js';
import {
  createJourney,
  createLiveState,
  createRide,
  createWalk,
  parseTime,
} from './testJourneys.js';

const CALLS = 'A 08:00, B 08:10, C 08:14';

function findAlerts(type, legs, clockTime, deliveredAlertIds) {
  const alerts = getAlerts(createJourney(...legs), parseTime(clockTime), deliveredAlertIds);
  return alerts.filter((alert) => alert.type === type);
}

/** Returns `due` or the clock time for each alert of `type`. */
function getAlertTimes(type, legs, clockTime) {
  return findAlerts(type, legs, clockTime).map(({ at }) =>
    at <= parseTime(clockTime) ? 'due' : getDutchClockTime(at),
  );
}

describe('the getting-off alert', () => {
  test('is due when the vehicle leaves the stop before the alighting stop', () => {
    const ride = createRide(CALLS, { live: createLiveState('08:10', 1) });
    assert.deepEqual(getAlertTimes('getOff', [ride], '08:10'), ['due']);
  });

  test('waits while a fresh position shows that the vehicle has not left that stop', () => {
    const ride = createRide(CALLS, { live: createLiveState('08:13', 0) });
    assert.deepEqual(getAlertTimes('getOff', [ride], '08:13'), ['08:13']);
  });

  test('is two minutes before the expected arrival without a position', () => {
    assert.deepEqual(getAlertTimes('getOff', [createRide(CALLS, { delayMinutes: 6 })], '08:17'), [
      '08:18',
    ]);
  });

  test('is not before boarding on a one-minute ride', () => {
    assert.deepEqual(getAlertTimes('getOff', [createRide('A 08:00, B 08:01')], '07:50'), ['08:00']);
  });

  test('repeats two minutes before arrival when the last hop is over five minutes', () => {
    const ride = createRide('A 08:00, B 08:10, C 08:16', { live: createLiveState('08:10', 1) });
    assert.deepEqual(getAlertTimes('getOff', [ride], '08:10'), ['due', '08:14']);
  });

  test('does not repeat when the last hop is five minutes', () => {
    const ride = createRide('A 08:00, B 08:10, C 08:15', { live: createLiveState('08:10', 1) });
    assert.deepEqual(getAlertTimes('getOff', [ride], '08:10'), ['due']);
  });

  test('is one alert when the position arrives in the last two minutes of a long hop', () => {
    const ride = createRide('A 08:00, B 08:10, C 08:30', { live: createLiveState('08:29', 1) });
    assert.deepEqual(getAlertTimes('getOff', [ride], '08:29'), ['due']);
  });

  test('keeps its id when a delay and a position arrive', () => {
    const liveRide = createRide(CALLS, { delayMinutes: 3, live: createLiveState('08:13', 1) });
    const [plannedAlert] = findAlerts('getOff', [createRide(CALLS)], '08:00');
    assert.equal(findAlerts('getOff', [liveRide], '08:13')[0].id, plannedAlert.id);
  });

  test('on the loop A-B-C-B-D is due only after the second B', () => {
    const calls = 'A 08:00, B 08:03, C 08:06, B 08:09, D 08:12';
    const getTimesAfterStop = (clockTime, stopIndex) =>
      getAlertTimes(
        'getOff',
        [createRide(calls, { live: createLiveState(clockTime, stopIndex) })],
        clockTime,
      );
    assert.deepEqual(getTimesAfterStop('08:03', 1), ['08:10']);
    assert.deepEqual(getTimesAfterStop('08:09', 3), ['due']);
  });

  test('ignores a skipped stop before the alighting stop', () => {
    const ride = createRide('A 08:00, B 08:02 skipped, C 08:04', {
      live: createLiveState('08:00', 0),
    });
    assert.deepEqual(getAlertTimes('getOff', [ride], '08:00'), ['due']);
  });

  test('is dropped after arrival', () => {
    assert.deepEqual(getAlertTimes('getOff', [createRide(CALLS)], '08:14'), []);
  });
});

test('a train that divides has no alert where the traveller stays seated', () => {
  const journey = createJourney(
    createRide(CALLS),
    createRide('C 08:18, D 08:30', { staySeated: true }),
  );
  const alerts = getAlerts(journey, parseTime('08:01'));
  assert.deepEqual(
    alerts.map(({ type, at }) => `${type} ${getDutchClockTime(at)}`),
    ['getOff 08:28'],
  );
});

test('time to leave is three minutes before the first walk', () => {
  assert.deepEqual(
    getAlertTimes('leave', [createWalk('H 07:50, A 08:00'), createRide(CALLS)], '07:30'),
    ['07:47'],
  );
});

test('the walking prompt is at the arrival of the previous ride', () => {
  const legs = [createRide(CALLS), createWalk('C 08:14, D 08:17'), createRide('D 08:25, E 08:40')];
  assert.deepEqual(getAlertTimes('transfer', legs, '08:05'), ['08:14']);
});

describe('a platform change', () => {
  const createLegs = (platform) => [createRide(CALLS, { plannedPlatform: '5', platform })];

  test('from 5 to 7 is one alert', () => {
    assert.deepEqual(getAlertTimes('departurePlatform', createLegs('7'), '07:50'), ['due']);
  });

  test('is dropped after departure', () => {
    assert.deepEqual(getAlertTimes('departurePlatform', createLegs('7'), '08:01'), []);
  });

  test('back to the planned platform is announced only after an earlier change', () => {
    const [firstChange] = findAlerts('departurePlatform', createLegs('7'), '07:50');
    assert.equal(findAlerts('departurePlatform', createLegs('5'), '07:52').length, 0);
    assert.equal(
      findAlerts('departurePlatform', createLegs('5'), '07:52', [firstChange.id]).length,
      1,
    );
  });
});

describe('a connection', () => {
  const createLegs = (delayMinutes, spareMinutes) => [
    createRide(CALLS, { delayMinutes }),
    createRide('C 08:20, D 08:30', { spareMinutes }),
  ];

  test('is at risk when a delay leaves one spare minute', () => {
    assert.deepEqual(getAlertTimes('connectionAtRisk', createLegs(3, 1), '08:05'), ['due']);
  });

  test('is not at risk when it is as tight as planned', () => {
    assert.deepEqual(getAlertTimes('connectionAtRisk', createLegs(0, 0), '08:05'), []);
  });

  test('that is missed replaces the alerts of the next ride', () => {
    const alerts = getAlerts(createJourney(...createLegs(5, -1)), parseTime('08:06'));
    assert.deepEqual(
      alerts.map((alert) => alert.type),
      ['getOff', 'disruption'],
    );
  });
});

test('a skipped alighting stop gives a warning at once, and no getting-off alert', () => {
  const legs = [createRide(CALLS, { notices: [{ type: 'alighting_skipped' }] })];
  assert.deepEqual(getAlertTimes('disruption', legs, '08:02'), ['due']);
  assert.deepEqual(getAlertTimes('getOff', legs, '08:02'), []);
});
