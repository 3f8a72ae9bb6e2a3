import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, it } from 'node:test';
import { promisify } from 'node:util';
import { EXAMPLE_TABLES, replaceText, writeZip } from '@perron/planner/gtfs/testing/exampleFeed';
import { getEpochSeconds } from '@perron/planner/journeys/instants';
import { describeRides, encodeEntities } from '@perron/planner/journeys/testing/exampleNetwork';
import { createRealtimeSource } from '@perron/server/adapters/realtimeSource';
import { createZipSource } from '@perron/server/adapters/timetableSource';
import { snapshots } from '@perron/server/models/snapshots';
import { getFareTable } from '@perron/server/services/planning/fareTables';
import { runNightlyRefresh } from '@perron/server/services/planning/nightlyRefresh';
import { importTimetable } from '@perron/server/services/planning/timetableImport';
import { loadSnapshot, saveSnapshot } from '@perron/server/services/snapshots';
import { startTestServer } from '../../support/startTestServer.js';
import { fetchJourney, findEarliestJourney, START_TIME, startPublisher } from './fixture.js';

const COMMAND_DIRECTORY = path.join(import.meta.dirname, '../../../server/src/commands');
const QUERY = {
  from: { lat: 52.4, lon: 5, stopId: 'north' },
  to: { lat: 52, lon: 5, stopId: 'south' },
  time: START_TIME,
};

const directory = await mkdtemp(path.join(tmpdir(), 'perron-imports-'));
const [timetablePublisher, livePublisher] = await Promise.all([startPublisher(), startPublisher()]);
const feedSources = {
  timetable: createZipSource(timetablePublisher.url),
  realtime: createRealtimeSource({ settings: { realtimeUrls: [livePublisher.url] } }),
};
const server = await startTestServer({ startTime: START_TIME, feedSources });
const { api, context } = server;

after(async () => {
  await server.close();
  await Promise.all([timetablePublisher.close(), livePublisher.close()]);
  await rm(directory, { recursive: true });
});

function writeFeed(tables) {
  return writeZip(path.join(directory, 'feed.zip'), tables);
}

async function writeJson(content) {
  const filePath = path.join(directory, 'table.json');
  await writeFile(filePath, JSON.stringify(content));
  return filePath;
}

async function publishFeed(tables) {
  timetablePublisher.publish(await readFile(await writeFeed(tables)));
}

async function runCommand(name, args, input = '') {
  const running = promisify(execFile)(
    process.execPath,
    [path.join(COMMAND_DIRECTORY, name), ...args],
    {
      env: { ...process.env, DATABASE_URL: server.databaseUrl },
    },
  );
  running.child.stdin.end(input);
  const { stdout } = await running;
  await context.planning.refreshImports();
  return stdout;
}

const importOutput = await runCommand('importTimetable.js', [
  await writeFeed(EXAMPLE_TABLES),
  '--force',
]);
const journey = await findEarliestJourney(api, QUERY);

describe('timetable imports', () => {
  it('prints what it imported', () => {
    assert.match(importOutput, /15 stops, 4 routes, 7 trips, 19 stop times/);
  });

  it('swaps the timetable of a running server', () => {
    assert.equal(describeRides(journey), 'IC 08:10-09:00');
  });

  it('keeps a journey id valid across a swap', async () => {
    await publishFeed(replaceText('rail,Rail', 'rail,Railways', replaceText('n5', 'north5')));
    await importTimetable(context, feedSources.timetable);
    await context.planning.refreshImports();
    assert.equal((await fetchJourney(api, journey)).legs[0].operatorName, 'Railways');
  });

  it('imports an unchanged source again only when forced', async () => {
    await publishFeed(replaceText('rail,Rail', 'rail,Trains'));
    await importTimetable(context, feedSources.timetable);
    assert.equal(await importTimetable(context, feedSources.timetable), null);
    assert.notEqual(await importTimetable(context, feedSources.timetable, { force: true }), null);
  });

  const refusals = [
    ['a broken', replaceText(',Park', ',"Park'), /stops\.txt, line 15: a quoted field/],
    ['an expired', replaceText('20271231', '20270131'), /runs from 2027-01-01 to 2027-01-31/],
  ];
  for (const [name, tables, expected] of refusals) {
    it(`refuses ${name} feed and keeps the last good one`, async () => {
      await publishFeed(tables);
      await assert.rejects(importTimetable(context, feedSources.timetable), expected);
      await context.planning.refreshImports();
      assert.equal(describeRides(await findEarliestJourney(api, QUERY)), 'IC 08:10-09:00');
    });
  }
});

describe('commands', () => {
  it('import:fares prices a journey that was planned before', async () => {
    const tariffs = [{ modes: ['train'], baseCents: 100, centsPerKm: 10 }];
    const operators = [{ id: 'rail', name: 'Rail', agencyIds: ['rail'], tariffs }];
    await runCommand('importFares.js', [
      await writeJson({ ...(await getFareTable(context)), operators }),
    ]);
    assert.equal((await fetchJourney(api, journey)).priceCents, 545);
  });

  it('import:fares names an invalid value', async () => {
    const filePath = await writeJson({ ...(await getFareTable(context)), swipeMaximumCents: '20' });
    await assert.rejects(runCommand('importFares.js', [filePath]), {
      code: 1,
      stderr: /at swipeMaximumCents/,
    });
  });

  it("import:accessibility applies the register's entries to the current timetable", async () => {
    const query = { ...QUERY, wheelchair: true };
    assert.equal(await findEarliestJourney(api, query), undefined);
    const entry = { stopplacecode: 'NL:S:s', accessibility: { wheelchairaccess: 'true' } };
    await runCommand('importAccessibility.js', [await writeJson([entry])]);
    assert.equal((await findEarliestJourney(api, query)).accessible, true);
  });

  it('plan answers each line, also after an invalid one', async () => {
    const input = `not JSON\n${JSON.stringify(QUERY)}\n`;
    const output = await runCommand('plan.js', [await writeFeed(EXAMPLE_TABLES)], input);
    const [failure, answer] = output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    assert.equal(failure.error.code, 'invalid_request');
    assert.equal(describeRides(answer.journeys[0]), 'IC 08:10-09:00');
  });
});

describe('live feed polling', () => {
  async function pollMessage(body, status) {
    livePublisher.publish(body, status);
    await context.planning.refreshLiveState();
  }

  const failures = { 'an error status': ['', 500], 'a web page': ['<html>Maintenance</html>'] };
  for (const [name, [body, status]] of Object.entries(failures)) {
    it(`keeps the last good message after ${name}`, async () => {
      const tripUpdate = { trip: { tripId: 'ic1', startDate: '20270309' }, delay: 360 };
      await pollMessage(encodeEntities([{ tripUpdate }], getEpochSeconds(START_TIME)));
      await pollMessage(body, status);
      assert.equal(describeRides(await findEarliestJourney(api, QUERY)), 'IC 08:16-09:06');
    });
  }
});

describe('nightly refresh', () => {
  function refreshAt(time) {
    server.clock.set(time);
    return runNightlyRefresh(context);
  }

  it('downloads once when several servers start together', async () => {
    await publishFeed(EXAMPLE_TABLES);
    await Promise.all([1, 2, 3].map(() => refreshAt('2027-03-10T04:00:00+01:00')));
    assert.deepEqual(timetablePublisher.statuses, [200]);
  });

  it('imports again at once when the stored timetable has another format', async () => {
    await publishFeed(EXAMPLE_TABLES);
    await refreshAt('2027-03-10T04:00:00+01:00');
    await context.database.update(snapshots).set({ summary: { formatVersion: 0 } });
    await publishFeed(EXAMPLE_TABLES);
    await refreshAt('2027-03-10T04:01:00+01:00');
    assert.deepEqual(timetablePublisher.statuses, [200]);
  });

  it('asks the next night only whether the feed changed', async () => {
    await publishFeed(EXAMPLE_TABLES);
    await refreshAt('2027-03-11T04:00:00+01:00');
    await refreshAt('2027-03-12T03:59:00+01:00');
    await refreshAt('2027-03-12T04:00:00+01:00');
    assert.deepEqual(timetablePublisher.statuses, [200, 304]);
  });

  it('retries an hour after a failure', async () => {
    timetablePublisher.publish('', 503);
    await assert.rejects(refreshAt('2027-03-13T04:00:00+01:00'), /HTTP status 503/);
    await publishFeed(EXAMPLE_TABLES);
    await refreshAt('2027-03-13T04:59:00+01:00');
    assert.deepEqual(timetablePublisher.statuses, []);
    await refreshAt('2027-03-13T05:00:00+01:00');
    assert.deepEqual(timetablePublisher.statuses, [200]);
  });
});

describe('the snapshot store', () => {
  it('returns the same bytes for a snapshot that takes several queries', async () => {
    const bytes = randomBytes(5_000_001);
    await saveSnapshot(context, 'streets', bytes);
    assert.ok(bytes.equals((await loadSnapshot(context, 'streets')).bytes));
  });
});
