// Usage: node test/conformance/gbfs.js DIRECTORY
// DIRECTORY is a checkout of MobilityData/gbfs-json-schema. Reads its fixtures with Perron's reader,
// and validates the dev stand-in's documents against its schemas.
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import Ajv from 'ajv';
import { createDocument } from '@perron/dev/stand-ins/gbfs/documents';
import { listSampleProviders } from '@perron/dev/stand-ins/gbfs/providers';
import { FEED_NAMES, parseDocument } from '@perron/planner/gbfs/parseDocument';
import { buildSharedStations } from '@perron/planner/gbfs/sharedStations';

const DOCUMENT_NAMES = ['gbfs', ...FEED_NAMES];
const [directory] = process.argv.slice(2);
if (!directory) {
  console.error('Usage: node test/conformance/gbfs.js DIRECTORY');
  process.exit(1);
}

function readJson(...segments) {
  return JSON.parse(readFileSync(path.join(directory, ...segments), 'utf8'));
}

function readFixtures(version) {
  const entries = DOCUMENT_NAMES.filter((name) =>
    existsSync(path.join(directory, 'testFixtures', version, `${name}.json`)),
  ).map((name) => [
    name,
    parseDocument(name, readJson('testFixtures', version, `${name}.json`), Date.now()),
  ]);
  const documents = Object.fromEntries(entries);
  return {
    documents,
    stations: buildSharedStations({ id: 'fixture', name: 'Fixture' }, documents),
  };
}

describe('official fixtures', () => {
  for (const version of ['v2.3', 'v3.0']) {
    it(`${version}: reads all six documents and skips no record`, () => {
      assert.deepEqual(
        Object.values(readFixtures(version).documents).map((document) => document.skippedCount),
        [0, 0, 0, 0, 0, 0],
      );
    });
  }

  it('v2.3: counts vehicles and docks per type, and not the disabled scooter', () => {
    assert.deepEqual(
      readFixtures('v2.3').stations.map(({ name, type, available, freeSlots }) => [
        name,
        type,
        available,
        freeSlots,
      ]),
      [
        ['Cool bikes', 'scooter', 1, 2],
        ['Cool bikes', 'bike', 0, 1],
        ['Cooler bikes', 'scooter', 2, 6],
        ['Cooler bikes', 'bike', 4, 2],
      ],
    );
  });

  it('v3.0: counts every rentable free-floating vehicle', () => {
    const { vehicles } = readJson('testFixtures', 'v3.0', 'vehicle_status.json').data;
    const expectedCount = vehicles.filter(
      (vehicle) => !vehicle.is_reserved && !vehicle.is_disabled,
    ).length;
    const groups = readFixtures('v3.0').stations.filter((station) => station.isFreeFloating);
    assert.equal(
      groups.reduce((sum, group) => sum + group.available, 0),
      expectedCount,
    );
  });

  it('v3.0: has a count only for the station that has a status', () => {
    const counted = readFixtures('v3.0').stations.filter(
      (station) => !station.isFreeFloating && station.available !== null,
    );
    assert.deepEqual(
      counted.map(({ name, available }) => [name, available]),
      [['2 ROUES', 0]],
    );
  });
});

describe('dev stand-in', () => {
  const options = {
    baseUrl: 'https://example.org/gbfs',
    rentalUrl: 'https://example.org/rent',
    now: new Date(),
  };
  for (const provider of listSampleProviders()) {
    for (const name of DOCUMENT_NAMES) {
      const document = createDocument(provider, name, options);
      if (!document) continue;
      it(`${provider.id}/${name}.json is valid GBFS ${provider.version}`, () => {
        const ajv = new Ajv({ strict: false, validateFormats: false });
        assert.ok(
          ajv.validate(readJson(`v${provider.version}`, `${name}.json`), document),
          ajv.errorsText(),
        );
      });
    }
  }
});
