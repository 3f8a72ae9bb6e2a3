import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { findStringIndex, getString } from '../snapshot/stringTable.js';
import { findStopIndex, getCallCount, getCallIndex, getDepartureTime } from './feedAccess.js';
import { formatTime } from './fields.js';
import { readGtfsTables } from './readGtfsFeed.js';
import { classifyRoute } from './routeTypes.js';
import { getDayIndex, getDayOrigin, isTripRunning } from './serviceDays.js';
import { EXAMPLE_TABLES, replaceText } from './testing/exampleFeed.js';

function mapCalls(feed, tripId, getValue) {
  const tripIndex = findStringIndex(feed.trips.ids, tripId);
  const length = getCallCount(feed, tripIndex);
  return Array.from({ length }, (_, position) => getValue(feed, tripIndex, position));
}

function listDepartureTimes(feed, tripId) {
  return mapCalls(feed, tripId, getDepartureTime).map(formatTime);
}

function listKilometres(feed, tripId) {
  return mapCalls(feed, tripId, getCallIndex).map((call) =>
    (feed.calls.meters[call] / 1000).toFixed(1),
  );
}

function listContinuations({ continuations: { fromTrips, toTrips }, trips }) {
  return [...fromTrips].map(
    (from, index) => `${getString(trips.ids, from)} > ${getString(trips.ids, toTrips[index])}`,
  );
}

describe('service days', () => {
  const runsOn = (feed, date) =>
    isTripRunning(feed, findStringIndex(feed.trips.ids, 'night1'), getDayIndex(feed, date));
  const dates = ['2027-01-07', '2027-01-08', '2027-01-15'];
  const exceptions =
    'service_id,date,exception_type\nfriday,20270107,1\nfriday,20270108,2\ndaily,20270107,1';

  it('follows the weekdays of calendar.txt', async () => {
    const feed = await readGtfsTables(EXAMPLE_TABLES);
    assert.deepEqual(
      dates.map((date) => runsOn(feed, date)),
      [false, true, true],
    );
  });

  it('applies added and removed dates', async () => {
    const feed = await readGtfsTables({ ...EXAMPLE_TABLES, 'calendar_dates.txt': exceptions });
    assert.deepEqual(
      dates.map((date) => runsOn(feed, date)),
      [true, false, true],
    );
  });

  it('needs no calendar.txt', async () => {
    const calendars = { 'calendar.txt': undefined, 'calendar_dates.txt': exceptions };
    const feed = await readGtfsTables({ ...EXAMPLE_TABLES, ...calendars });
    assert.deepEqual(
      dates.map((date) => runsOn(feed, date)),
      [true, false, false],
    );
  });

  for (const expected of ['2027-03-28T06:00:00.000Z', '2027-10-31T07:00:00.000Z']) {
    it(`puts 08:00:00 at ${expected} on a day that the clocks change`, async () => {
      const feed = await readGtfsTables(EXAMPLE_TABLES);
      const origin = getDayOrigin(feed, getDayIndex(feed, expected.slice(0, 10)));
      assert.equal(new Date((origin + 8 * 3600) * 1000).toISOString(), expected);
    });
  }
});

describe('stop times', () => {
  it('orders rows by stop_sequence, wherever they are in the file', async () => {
    const [header, ...rows] = EXAMPLE_TABLES['stop_times.txt'].split('\n');
    rows.sort((first, second) => first.split(',')[2].localeCompare(second.split(',')[2]));
    const feed = await readGtfsTables({
      ...EXAMPLE_TABLES,
      'stop_times.txt': [header, ...rows].join('\n'),
    });
    assert.deepEqual(listDepartureTimes(feed, 'ic1'), ['08:10:00', '08:32:00', '09:00:00']);
  });

  it('interpolates blank times by distance', async () => {
    const feed = await readGtfsTables(replaceText('market,10:10:00,10:10:00', 'market,,'));
    assert.equal(listDepartureTimes(feed, 'loop1')[1], '10:10:04');
  });

  it('continues past 24:00 when times restart at midnight', async () => {
    const tables = replaceText('25:30:00', '23:55:00', replaceText('25:40:00', '00:05:00'));
    assert.deepEqual(listDepartureTimes(await readGtfsTables(tables), 'night1'), [
      '23:55:00',
      '24:05:00',
    ]);
  });

  it('expands a frequency up to, but not including, its end', async () => {
    const frequencies = 'trip_id,start_time,end_time,headway_secs\nloop1,6:00:00,7:00:00,1200';
    const { trips } = await readGtfsTables({ ...EXAMPLE_TABLES, 'frequencies.txt': frequencies });
    const startTimes = [...trips.startTimes].filter(
      (_, trip) => getString(trips.ids, trip) === 'loop1',
    );
    assert.deepEqual(startTimes.map(formatTime), ['06:00:00', '06:20:00', '06:40:00']);
  });
});

describe('shapes', () => {
  function addShape(points) {
    const rows = points.map((point, index) => `round,${index},${point}`);
    return {
      ...replaceText('loop1,loop,daily,1,,', 'loop1,loop,daily,1,,round'),
      'shapes.txt': ['shape_id,shape_pt_sequence,shape_pt_lat,shape_pt_lon', ...rows].join('\n'),
    };
  }

  it('measures both visits of a loop along its shape', async () => {
    const points = ['51.5,5', '51.5,5.05', '51.506,5.05', '51.506,5.06', '51.5,5.05', '51.5,5.1'];
    const feed = await readGtfsTables(addShape(points));
    assert.deepEqual(listKilometres(feed, 'loop1'), ['0.0', '3.5', '4.1', '5.8', '9.2']);
  });

  it('measures a street alike, wherever else its shape goes', async () => {
    const street = ['51.5,5', '51.5,5.05', '51.506,5.05', '51.506,5.06', '51.5,5.05', '51.5,5.1'];
    const approach = Array.from({ length: 8 }, (_, index) => `${53 - index / 10},5`);
    const short = await readGtfsTables(addShape(street));
    const long = await readGtfsTables(addShape([...approach, ...street]));
    assert.deepEqual(long.calls.meters, short.calls.meters);
  });

  it('measures trains from every platform of a station alike', async () => {
    const feed = await readGtfsTables(replaceText('52.4002', '52.403'));
    assert.deepEqual(listKilometres(feed, 'ic2'), ['0.0', '22.2', '44.5']);
  });

  it('measures straight lines when the shape lies elsewhere', async () => {
    const feed = await readGtfsTables(addShape(['53,6', '53,7']));
    assert.deepEqual(listKilometres(feed, 'loop1'), ['0.0', '3.5', '4.1', '4.8', '8.3']);
  });
});

describe('staying seated', () => {
  const endingAtMid = replaceText('\nic1,3,s1,09:00:00,09:00:00,', '');
  const addToBlock = (tables, tripRow) => replaceText(`${tripRow},1,`, `${tripRow},1,b`, tables);
  const block = ['ic1,ic,daily', 'spr2,spr,daily'].reduce(addToBlock, endingAtMid);
  const createRule = (type) => ({
    'transfers.txt': `from_trip_id,to_trip_id,transfer_type\nic1,spr2,${type}`,
  });

  it('links consecutive trips of a block', async () => {
    assert.deepEqual(listContinuations(await readGtfsTables(block)), ['ic1 > spr2']);
  });

  it('does not link a trip that starts at another station', async () => {
    const feed = await readGtfsTables(replaceText('spr2,1,m2', 'spr2,1,s1', block));
    assert.deepEqual(listContinuations(feed), []);
  });

  it('links trips with transfer_type 4', async () => {
    const feed = await readGtfsTables({ ...endingAtMid, ...createRule(4) });
    assert.deepEqual(listContinuations(feed), ['ic1 > spr2']);
  });

  it('unlinks a block with transfer_type 5', async () => {
    assert.deepEqual(listContinuations(await readGtfsTables({ ...block, ...createRule(5) })), []);
  });
});

describe('repairs', () => {
  it('moves a station near 0,0 to the centre of its platforms', async () => {
    const feed = await readGtfsTables(
      replaceText('north,North,52.4,5', 'north,North,0.0001,0.0002'),
    );
    assert.equal(feed.stops.lats[findStopIndex(feed, 'north')].toFixed(4), '52.4002');
  });

  it('names a stop by its id, and counts it', async () => {
    const feed = await readGtfsTables(replaceText('park,Park', 'park,'));
    assert.equal(feed.stops.names[findStopIndex(feed, 'park')], 'park');
    assert.deepEqual(feed.report.repairs, [
      { file: 'stops.txt', reason: 'no stop_name, stop_id used', count: 1, firstLine: 15 },
    ]);
  });

  it('names a route by its id, and counts it', async () => {
    const feed = await readGtfsTables(replaceText('rail,IC,', 'rail,,'));
    assert.equal(feed.routes[0].name, 'ic');
    assert.equal(feed.report.repairs[0].count, 1);
  });
});

describe('route types', () => {
  const modes = { 102: 'train', 200: 'bus', 401: 'metro', 715: 'bus', 900: 'tram', 1200: 'ferry' };
  for (const [routeType, mode] of Object.entries(modes)) {
    it(`reads ${routeType} as ${mode}`, () => {
      assert.deepEqual(classifyRoute(Number(routeType), []), { mode, isReplacementBus: false });
    });
  }

  it('recognises a rail replacement bus by its Dutch name', () => {
    assert.equal(classifyRoute(3, ['Stopbus ipv trein']).isReplacementBus, true);
  });
});
