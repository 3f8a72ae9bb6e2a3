import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getProgress } from './progress.js';
import {
  createJourney,
  createLiveState,
  createRide,
  createWalk,
  parseTime,
} from './testJourneys.js';
import { getTravelledPath, getVehiclePosition } from './vehiclePosition.js';

const CALLS = 'A 08:00, B 08:10, C 08:20';

function describeProgress(journey, clockTime) {
  const { phase, target } = getProgress(journey, parseTime(clockTime));
  return `${phase}: ${target.label} in ${target.remainingMinutes} min`;
}

describe('getProgress', () => {
  const journeyWithTransfer = createJourney(
    createWalk('H 07:55, A 08:00'),
    createRide(CALLS),
    createWalk('C 08:20, D 08:23'),
    createRide('D 08:30, E 08:40'),
    createWalk('E 08:40, F 08:45'),
  );
  const expectedByTime = {
    '07:50': 'boarding: A in 10 min',
    '08:00': 'riding: B in 10 min',
    '08:16:40': 'riding: C in 4 min',
    '08:20': 'boarding: D in 10 min',
    '08:41': 'walking: F in 4 min',
    '08:45': 'arrived: F in 0 min',
  };
  for (const [clockTime, expected] of Object.entries(expectedByTime)) {
    test(`by the timetable, ${clockTime} is "${expected}"`, () => {
      assert.equal(describeProgress(journeyWithTransfer, clockTime), expected);
    });
  }

  test('a fresh position overrides the timetable', () => {
    const journey = createJourney(createRide(CALLS, { live: createLiveState('08:21', 0) }));
    assert.equal(describeProgress(journey, '08:22'), 'riding: B in 0 min');
  });

  test('a position older than three minutes gives way to the expected times', () => {
    const journey = createJourney(createRide(CALLS, { live: createLiveState('08:08', 0) }));
    assert.equal(describeProgress(journey, '08:11:01'), 'riding: C in 9 min');
  });

  test('a delay is kept when the feed is silent for 10 minutes', () => {
    const ride = createRide(CALLS, { delayMinutes: 6, live: createLiveState('08:10', 0) });
    assert.equal(getProgress(createJourney(ride), parseTime('08:20')).target.delayMinutes, 6);
  });

  test('a late vehicle can be boarded after its planned departure', () => {
    const journey = createJourney(createRide('A 08:10, B 08:30', { delayMinutes: 8 }));
    assert.equal(describeProgress(journey, '08:12'), 'boarding: A in 6 min');
  });

  test('a skipped stop is not the next stop', () => {
    const journey = createJourney(createRide('A 08:00, B 08:10 skipped, C 08:20'));
    assert.equal(describeProgress(journey, '08:05'), 'riding: C in 15 min');
  });

  test('a cancelled ride is never boarded', () => {
    const { phase, disruption } = getProgress(
      createJourney(createRide(CALLS, { cancelled: true })),
      parseTime('08:30'),
    );
    assert.deepEqual({ phase, disruption }, { phase: 'boarding', disruption: 'cancelled' });
  });

  test('a missed connection is known during the ride before it', () => {
    const journey = createJourney(
      createRide(CALLS, { delayMinutes: 15 }),
      createRide('C 08:30, D 08:40', { spareMinutes: -7 }),
    );
    assert.equal(getProgress(journey, parseTime('08:16')).disruption, 'missed_connection');
  });

  test('a journey on foot is one walking phase', () => {
    assert.equal(
      describeProgress(createJourney(createWalk('A 08:00, B 08:12')), '08:02'),
      'walking: B in 10 min',
    );
  });
});

describe('getVehiclePosition', () => {
  const reportedPosition = { lat: 52.001, lon: 5.002 };
  const journey = createJourney(
    createRide(CALLS, { live: createLiveState('08:02', 0, reportedPosition) }),
  );

  function getPositionAt(clockTime) {
    const now = parseTime(clockTime);
    return getVehiclePosition(getProgress(journey, now), now);
  }

  test('is the reported position while that is fresh', () => {
    assert.deepEqual(getPositionAt('08:03'), reportedPosition);
  });

  test('is otherwise estimated between the last stop and the next', () => {
    assert.equal(getPositionAt('08:15').lon.toFixed(4), '5.0150');
  });
});

test('the travelled path ends at the vehicle, even just before the next stop', () => {
  const ride = createRide(CALLS);
  const path = getTravelledPath(createJourney(ride), ride, { lat: 52, lon: 5.019 });
  assert.deepEqual(
    path.map((point) => point.lon),
    [5, 5.01, 5.019],
  );
});
