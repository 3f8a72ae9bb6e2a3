import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, it } from 'node:test';
import fc from 'fast-check';
import { createOsmElements } from '@perron/dev/sample/map/osmElements';
import { writeOsmFile } from '@perron/dev/sample/map/writeOsmFile';
import { OsmFileError } from '@perron/planner/osm/osmFile';
import { readStreets } from '@perron/planner/osm/readStreets';
import { createPlaceSearch } from '@perron/planner/places/placeSearch';

const directory = await mkdtemp(join(tmpdir(), 'perron-streets-'));
const path = join(directory, 'test.osm.pbf');
after(() => rm(directory, { recursive: true }));

function createWay(tags, ...coordinates) {
  return { tags, points: coordinates.map(([lat, lon]) => ({ lat, lon })) };
}

const STREET_TAGS = { highway: 'residential', name: 'Kerkstraat' };
const ELEMENTS = [
  ...createOsmElements({
    nodes: [
      { lat: 52, lon: 5, tags: { place: 'town', name: 'Oudorp', 'name:en': 'Oldtown' } },
      { lat: 52.5, lon: 5, tags: { 'addr:postcode': '1234AB', 'addr:city': "'s-Gravenhage" } },
      { lat: 52.5, lon: 5.002, tags: { 'addr:postcode': '1234 ab' } },
    ],
    ways: [
      createWay({}, [52.001, 5], [52.001, 5.002], [52.003, 5.002], [52.003, 5], [52.001, 5]),
      createWay(STREET_TAGS, [52, 5], [52, 5.001]),
      createWay(STREET_TAGS, [52, 5.001], [52, 5.002]),
      createWay(STREET_TAGS, [52.5, 5], [52.5, 5.001]),
    ],
  }),
  {
    type: 'relation',
    id: 1,
    tags: { amenity: 'hospital', name: 'Streekziekenhuis' },
    members: [{ type: 'way', ref: 1, role: 'outer' }],
  },
];

async function readElements(elements, options) {
  await writeOsmFile(path, elements);
  return readStreets(path, options);
}

async function searchImportedPlaces(query) {
  return createPlaceSearch([], (await readElements(ELEMENTS)).placeIndex).searchPlaces(query);
}

describe('readStreets', () => {
  it('lists a street once per town', async () => {
    assert.deepEqual(
      (await searchImportedPlaces('kerkstraat')).map((place) => place.town),
      ['Oudorp', 'Den Haag'],
    );
  });

  it('puts a postcode at the centre of its addresses', async () => {
    const [{ label, lat, lon }] = await searchImportedPlaces('1234ab');
    assert.deepEqual({ label, lat, lon }, { label: '1234 AB', lat: 52.5, lon: 5.001 });
  });

  it('puts a multipolygon landmark at the centre of its outline', async () => {
    const [{ lat, lon }] = await searchImportedPlaces('streekziekenhuis');
    assert.deepEqual({ lat, lon }, { lat: 52.002, lon: 5.001 });
  });

  it('indexes the names of a town in other languages', async () => {
    assert.equal((await searchImportedPlaces('oldtown'))[0].label, 'Oudorp');
  });

  it('cuts a way where it leaves the extract', async () => {
    const nodes = [1, 2, 4].map((id) => ({ type: 'node', id, lat: 52, lon: 5 + id / 1000 }));
    const { graph } = await readElements([
      ...nodes,
      { type: 'way', id: 1, refs: [1, 2, 3, 4], tags: STREET_TAGS },
    ]);
    assert.deepEqual([...graph.edges.meters].map(Math.round), [68]);
  });

  it('reports progress that only rises, up to 1', async () => {
    const fractions = [];
    await readElements(ELEMENTS, { onProgress: ({ fraction }) => fractions.push(fraction) });
    assert.deepEqual(
      fractions,
      fractions.toSorted((first, second) => first - second),
    );
    assert.equal(fractions.at(-1), 1);
  });

  it('rejects an extract without streets', async () => {
    await assert.rejects(readElements(ELEMENTS.slice(0, 3)), /has no walkable streets/);
  });

  it('rejects OpenStreetMap XML', async () => {
    await writeFile(path, '<?xml version="1.0"?><osm version="0.6"></osm>');
    await assert.rejects(readStreets(path), /is not an OpenStreetMap PBF file/);
  });

  it('rejects an incomplete download', async () => {
    await writeOsmFile(path, ELEMENTS);
    await writeFile(path, (await readFile(path)).subarray(0, -10));
    await assert.rejects(readStreets(path), /is damaged or incomplete/);
  });

  it('rejects or correctly reads a file with any one byte changed', async () => {
    const { summary: expectedSummary } = await readElements(ELEMENTS);
    const bytes = await readFile(path);
    const property = fc.asyncProperty(
      fc.nat(bytes.length - 1),
      fc.nat(255),
      async (index, byte) => {
        await writeFile(path, bytes.with(index, byte));
        const outcome = await readStreets(path).catch((error) => error);
        if (!(outcome instanceof OsmFileError)) assert.deepEqual(outcome.summary, expectedSummary);
      },
    );
    await fc.assert(property, { seed: 5, numRuns: 200 });
  });
});
