import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { findStopIndex } from '../gtfs/feedAccess.js';
import { loadNetwork } from '../routing/testing/loadNetwork.js';
import { parseTimetableText } from '../routing/testing/timetableText.js';
import { buildTimetable } from './buildTimetable.js';
import { getChange } from './changes.js';

/** Returns the change from a bus to a stop `offsetMeters` away, which `mode` serves. */
async function findChange({ mode = 'bus', offsetMeters = 100, walkRouter, wheelchair }) {
  const network = parseTimetableText(`
    stop B2 x=${10_000 + offsetMeters}
    bus 1: A 08:00, B1 08:10
    ${mode} 2: B2 08:30, C 08:40`);
  const { feed } = (await loadNetwork(network)).timetable;
  const fromRide = { tripIndex: 0, routeIndex: 0, toStopIndex: findStopIndex(feed, 'B1') };
  const toRide = { tripIndex: 1, routeIndex: 1, fromStopIndex: findStopIndex(feed, 'B2') };
  return getChange(buildTimetable(feed, { walkRouter }), fromRide, toRide, { wheelchair });
}

function createStreetRouter(meters, stepFreeMeters) {
  return {
    hasStreets: true,
    getWalkDistances: (_from, points, { wheelchair }) =>
      points.map(() => (wheelchair ? stepFreeMeters : meters)),
  };
}

describe('footpaths', () => {
  it('do not link bus stops more than 400 m of walking apart', async () => {
    assert.equal(await findChange({ offsetMeters: 400 }), null);
  });

  it('link a bus stop to a station up to 650 m of walking away', async () => {
    const change = await findChange({ mode: 'train', offsetMeters: 400 });
    assert.equal(change.distanceMeters, 520);
  });

  it('take the step-free detour with a wheelchair', async () => {
    const change = await findChange({ walkRouter: createStreetRouter(120, 480), wheelchair: true });
    assert.equal(change.seconds, 480);
  });

  it('are closed to a wheelchair when every way has steps', async () => {
    const walkRouter = createStreetRouter(120, Infinity);
    assert.equal(await findChange({ walkRouter, wheelchair: true }), null);
  });
});
