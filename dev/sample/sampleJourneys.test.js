import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { accessibilityTableSchema } from '@perron/planner/accessibility/accessibilityTable';
import { fareTableSchema } from '@perron/planner/fares/fareTableSchema';
import { readGtfsFeed } from '@perron/planner/gtfs/readGtfsFeed';
import { planJourneys } from '@perron/planner/journeys/planJourneys';
import { listStopPlaces } from '@perron/planner/stops/stopGroups';
import { createWalkRouter } from '@perron/planner/streets/walkRouter';
import { buildTimetable } from '@perron/planner/timetable/buildTimetable';
import { journeyQuerySchema } from '@perron/rules/journeyQuery';
import { getRides } from '@perron/rules/journeys';
import { readJsonFile } from '@perron/server/commands/readJsonFile';
import { writeSampleFeed } from './sampleFeed.js';

const TODAY = '2027-03-09';

async function readTable(fileName, schema) {
  return schema.parse(await readJsonFile(new URL(fileName, import.meta.url)));
}

async function importSample() {
  const directory = await mkdtemp(path.join(tmpdir(), 'perron-sample-'));
  const zipPath = path.join(directory, 'sample.zip');
  await writeSampleFeed(zipPath, TODAY);
  const feed = await readGtfsFeed(zipPath);
  await rm(directory, { recursive: true });
  const accessibilityTable = await readTable('accessibility.json', accessibilityTableSchema);
  return {
    timetable: buildTimetable(feed, { accessibilityTable }),
    fareTable: await readTable('fares.json', fareTableSchema),
    walkRouter: createWalkRouter(),
    liveState: null,
  };
}

const network = await importSample();
const placesByLabel = new Map(
  listStopPlaces(network.timetable).map((place) => [place.label, place]),
);

function search(fromLabel, toLabel, options) {
  const query = journeyQuerySchema.parse({
    from: placesByLabel.get(fromLabel),
    to: placesByLabel.get(toLabel),
    time: `${TODAY}T09:00:00+01:00`,
    timeMode: 'depart',
    preference: 'fastest',
    wheelchair: false,
    ...options,
  });
  return planJourneys(network, query, Date.parse(TODAY) / 1000);
}

function findBestRides(fromLabel, toLabel, options) {
  return getRides(search(fromLabel, toLabel, options).journeys[0]);
}

const EXPECTED_LINES = [
  ['Amsterdam Centraal', 'Valkenburg', {}, 'NS IC, Arriva RS18'],
  ['Amsterdam Centraal', 'Utrecht, Neude', {}, 'NS IC, U-OV 28'],
  ['Amsterdam Centraal', 'Rotterdam Centraal', {}, 'NS IC direct'],
  ['Amsterdam Centraal', 'Rotterdam Centraal', { preference: 'cheapest' }, 'NS IC'],
  ['Amsterdam Centraal', 'Rotterdam Centraal', { time: `${TODAY}T01:00:00+01:00` }, 'NS Nachtnet'],
  ['Amsterdam Centraal', 'Maastricht', { preference: 'cheapest' }, 'NS IC'],
  ['Amsterdam Centraal', 'Nijmegen', { preference: 'cheapest' }, 'NS IC'],
  ['Eindhoven Centraal', 'Schiphol Airport', { preference: 'cheapest' }, 'NS IC'],
  ['Schiphol Airport', 'Amsterdam, Rijksmuseum', {}, 'NS Sprinter, GVB 5'],
  ['Schiphol Airport', 'Amsterdam, Rijksmuseum', { preference: 'cheapest' }, 'Connexxion 397'],
  ['Rotterdam Centraal', 'Utrecht, UMC Utrecht', { wheelchair: true }, 'NS IC, U-OV 22'],
  ['Rotterdam Centraal', 'Den Haag Centraal', {}, 'NS IC'],
  ['Rotterdam Centraal', 'Den Haag Centraal', { preference: 'greenest' }, 'RET E'],
];

for (const [from, to, options, expected] of EXPECTED_LINES) {
  test(`plans ${from} to ${to} with ${JSON.stringify(options)} on ${expected}`, () => {
    const boardings = findBestRides(from, to, options).filter((ride) => !ride.staySeated);
    assert.equal(boardings.map((ride) => `${ride.operatorName} ${ride.line}`).join(', '), expected);
  });
}

const EXPECTED_NOTICES = [
  ['Schiphol Airport', 'Rotterdam Centraal', 'supplement'],
  ['Gulpen, Busstation', 'Slenaken, Dorpsstraat', 'booking_required'],
  ['Sneek', 'Stavoren', 'replacement_bus'],
];

for (const [from, to, expected] of EXPECTED_NOTICES) {
  test(`gives ${from} to ${to} the notice ${expected}`, () => {
    const [ride] = findBestRides(from, to);
    assert.deepEqual(
      ride.notices.map((notice) => notice.type),
      [expected],
    );
  });
}

test('imports with no skipped or repaired row', () => {
  const { skippedRows, repairs } = network.timetable.feed.report;
  assert.deepEqual([...skippedRows, ...repairs], []);
});

test('stays seated in the train that divides at Sittard', () => {
  const [, portion] = findBestRides('Utrecht Centraal', 'Heerlen');
  assert.deepEqual([portion.fromStop.label, portion.staySeated], ['Sittard', true]);
});

test('crosses the IJ for free', () => {
  const { journeys } = search('Amsterdam, Veer Centraal Station', 'Amsterdam, NDSM-werf');
  assert.equal(journeys[0].priceCents, 0);
});

test('names an inaccessible last stop as the obstacle', () => {
  const { emptyReason } = search('Maastricht', 'Houthem-St. Gerlach', { wheelchair: true });
  assert.equal(emptyReason.obstacle.label, 'Houthem-St. Gerlach');
});
