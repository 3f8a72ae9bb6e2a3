import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, it } from 'node:test';
import fc from 'fast-check';
import { createNetwork, searchJourneys } from '../journeys/testing/exampleNetwork.js';
import { FeedError } from './FeedError.js';
import { readGtfsFeed, readGtfsTables } from './readGtfsFeed.js';
import { readRecords } from './readRecords.js';
import { EXAMPLE_TABLES, mapTables, replaceText, writeZip } from './testing/exampleFeed.js';

const directory = await mkdtemp(path.join(tmpdir(), 'perron-gtfs-'));
const zipPath = path.join(directory, 'feed.zip');
const expectedFeed = await readGtfsTables(EXAMPLE_TABLES);
after(() => rm(directory, { recursive: true }));

function mapRows(transformFields) {
  return (text) =>
    text
      .split('\n')
      .map((line) => transformFields(line.split(',')).join())
      .join('\n');
}

describe('equivalent spellings', () => {
  const quoteFields = mapRows((fields) => fields.map((field) => `"${field}"`));
  const spellings = {
    'a BOM': (text) => `\uFEFF${text}`,
    CRLF: (text) => `${text.replaceAll('\n', '\r\n')}\r\n`,
    quotes: quoteFields,
    'a BOM, quotes and CRLF': (text) => `\uFEFF${quoteFields(text).replaceAll('\n', '\r\n')}\r\n`,
    padding: mapRows((fields) => fields.map((field) => ` ${field} `)),
    'reversed columns': mapRows((fields) => fields.reverse()),
    'decomposed accents': (text) => text.normalize('NFD'),
    'control characters in a name': (text) => text.replace('Harbour', '"Harbour\n\0"'),
    'blank lines': (text) => text.replaceAll('\n', '\n\n'),
    'omitted trailing commas': (text) => text.replace(/,+$/gm, ''),
  };
  for (const [name, transformText] of Object.entries(spellings)) {
    it(`reads the same feed with ${name}`, async () => {
      assert.deepEqual(await readGtfsTables(mapTables(transformText)), expectedFeed);
    });
  }

  it('reads the same feed from a wrapping directory', async () => {
    await writeZip(zipPath, EXAMPLE_TABLES, { directory: 'gtfs-nl/' });
    assert.deepEqual(await readGtfsFeed(zipPath), expectedFeed);
  });

  it('reads the same records wherever a chunk ends', async () => {
    const bytes = Buffer.from('id,name\r\n1,"Mariënberg, ""A"""\r\n2,"B"\r\n');
    for (let end = 1; end < bytes.length; end++) {
      const source = { readBytes: () => [bytes.subarray(0, end), bytes.subarray(end)] };
      const names = [];
      await readRecords(source, 'stops.txt', (fields) => names.push(fields[1]));
      assert.deepEqual(names.slice(1), ['Mariënberg, "A"', 'B']);
    }
  });
});

describe('skipped rows', () => {
  const cases = [
    ['ic1,2,m1', 'ic1,2,nowhere', 'stop_times.txt', 3, 'unknown stop_id'],
    ['m1,08:30:00', 'm1,8h30', 'stop_times.txt', 3, 'arrival_time is not HH:MM:SS'],
    ['08:32:00,', '08:32:00,,1', 'stop_times.txt', 3, 'more fields than the header has columns'],
    ['m1,08:30:00', 'm1,07:30:00', 'trips.txt', 2, 'trip has decreasing times in stop_times.txt'],
    ['ic1,2,m1', 'ic1,1,m1', 'trips.txt', 2, 'trip repeats a stop_sequence in stop_times.txt'],
  ];
  for (const [search, replacement, file, firstLine, reason] of cases) {
    it(`counts: ${reason}`, async () => {
      const { report } = await readGtfsTables(replaceText(search, replacement));
      assert.deepEqual(report.skippedRows, [{ file, reason, count: 1, firstLine }]);
    });
  }
});

describe('refusals', () => {
  const { 'stops.txt': stops, 'stop_times.txt': stopTimes } = EXAMPLE_TABLES;
  const createStops = (prefix, length, position) =>
    Array.from({ length }, (_, index) => `\n${prefix}${index},Stop,${position}`).join('');
  const cases = {
    'trips.txt: required file is missing': { ...EXAMPLE_TABLES, 'trips.txt': undefined },
    'stops.txt, line 1: the comma-separated header lacks stop_lat': replaceText('stop_lat', 'lat'),
    'stops.txt, line 15: a quoted field is not closed properly': replaceText(',Park', ',"Park'),
    'agency.txt, line 2: unknown agency_timezone "Europe/Utrecht"': replaceText(
      'Amsterdam',
      'Utrecht',
    ),
    'stop_times.txt, line 2: arrival_time is not HH:MM:SS (19 of 19 rows are unusable)':
      replaceText(':00,', ','),
    'trips.txt, line 4: trip has fewer than two rows in stop_times.txt (5 of 7 rows are unusable)':
      {
        ...EXAMPLE_TABLES,
        'stop_times.txt': stopTimes.slice(0, stopTimes.indexOf('ic3')),
      },
    'stops.txt, line 17: 2000 of 50012 boarding stops lie near 0,0 or have no valid stop_lat and stop_lon':
      {
        ...EXAMPLE_TABLES,
        'stops.txt':
          stops + createStops('a', 2000, '0.001,0.002') + createStops('b', 48_000, '52,5'),
      },
  };
  for (const [message, tables] of Object.entries(cases)) {
    it(message, () => assert.rejects(readGtfsTables(tables), { name: 'FeedError', message }));
  }

  it('refuses text that is not UTF-8', async () => {
    const tables = { ...EXAMPLE_TABLES, 'stops.txt': Buffer.from(stops, 'latin1') };
    await assert.rejects(readGtfsTables(tables), {
      name: 'FeedError',
      message: /^stops\.txt.*utf-8/,
    });
  });

  it('refuses a truncated zip', async () => {
    await truncate(await writeZip(zipPath, EXAMPLE_TABLES), 500);
    await assert.rejects(readGtfsFeed(zipPath), { message: /^feed\.zip: not a readable zip file/ });
  });

  it('refuses a zip with a changed byte', async () => {
    const bytes = await readFile(await writeZip(zipPath, EXAMPLE_TABLES, { compress: false }));
    bytes.write('8:11', bytes.indexOf('8:10:00,\n'));
    await writeFile(zipPath, bytes);
    await assert.rejects(readGtfsFeed(zipPath), { message: /^stop_times\.txt: CRC-32 mismatch/ });
  });
});

describe('random damage', () => {
  const tokens = ['', ',', '"', '\n', '\r', '-1', '1e99', '99:99:99', '__proto__', 'north', 'ic1'];
  const edit = fc.record({
    file: fc.constantFrom(...Object.keys(EXAMPLE_TABLES)),
    offset: fc.nat(),
    length: fc.nat(12),
    text: fc.oneof(fc.constantFrom(...tokens), fc.string()),
  });

  function applyEdit(tables, { file, offset, length, text }) {
    const start = offset % (tables[file].length + 1);
    return {
      ...tables,
      [file]: tables[file].slice(0, start) + text + tables[file].slice(start + length),
    };
  }

  it('either refuses damaged tables, or plans on them without going back in time', async () => {
    const property = fc.asyncProperty(fc.array(edit, { maxLength: 4 }), async (edits) => {
      const feed = await readGtfsTables(edits.reduce(applyEdit, EXAMPLE_TABLES)).catch(
        (error) => error,
      );
      if (feed instanceof Error) return assert.ok(feed instanceof FeedError, feed);
      const { journeys } = searchJourneys(
        createNetwork(feed),
        { lat: 52.4, lon: 5 },
        { lat: 52.2, lon: 5.3 },
      );
      assert.ok(journeys.every((journey) => journey.departAt <= journey.arriveAt));
    });
    await fc.assert(property, { seed: 3, numRuns: 200 });
  });

  it('either refuses a damaged zip, or reads the original feed', async () => {
    const original = await readFile(await writeZip(zipPath, EXAMPLE_TABLES));
    const property = fc.asyncProperty(
      fc.nat(original.length - 1),
      fc.nat(255),
      async (offset, value) => {
        await writeFile(zipPath, Buffer.from(original).fill(value, offset, offset + 1));
        const feed = await readGtfsFeed(zipPath).catch((error) => error);
        if (!(feed instanceof FeedError)) assert.deepEqual(feed, expectedFeed);
      },
    );
    await fc.assert(property, { seed: 4, numRuns: 100 });
  });
});
