import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDistanceMeters } from '@perron/rules/geometry';
import { loadSampleNetwork } from './network.js';
import { RAIL_STATIONS_BY_PROVINCE } from './network/railStations.js';
import { parseStops } from './notation.js';
import { createTrips } from './trips.js';

const INTERCITY_STATION_CODES = `ah alm amf aml amr apd apn asa asd asdz asn ass bd cas ddr dr dt dv
  ed ehv es etn gd gn gv gvc had hdr hgl hlm hm hn hr hrl ht hvs ledn lls lw mt nm o ost rm rsd rta
  rtd shl std swk tb ut vl vs wh wt zd zl zp`.split(/\s+/);
const MAX_SPEED_KMH = { train: 160, metro: 75, tram: 50, bus: 60, ferry: 35 };

const { stops, lines } = loadSampleNetwork();

function listCalledStops(line) {
  return [line.path, ...line.portionPaths].flatMap(({ calls }) => calls.map(({ stop }) => stop));
}

function listModesInTown(town) {
  const townLines = lines.filter((line) =>
    listCalledStops(line).some((stop) => stop.name.startsWith(`${town}, `)),
  );
  return [...new Set(townLines.map((line) => line.mode))].sort();
}

test('has at least 400 stops', () => {
  assert.ok(stops.length >= 400, `stop count is ${stops.length}`);
});

test('gives each stop a unique code and name', () => {
  assert.equal(new Set(stops.map((stop) => stop.code)).size, stops.length);
  assert.equal(new Set(stops.map((stop) => stop.name)).size, stops.length);
});

test('has at least 150 rail stations across 12 provinces', () => {
  const provinceTables = Object.values(RAIL_STATIONS_BY_PROVINCE);
  assert.equal(provinceTables.length, 12);
  assert.ok(provinceTables.flatMap(parseStops).length >= 150);
});

test('includes every intercity station', () => {
  const codes = new Set(stops.map((stop) => stop.code));
  const missingCodes = INTERCITY_STATION_CODES.filter((code) => !codes.has(code));
  assert.deepEqual(missingCodes, []);
});

test('serves every stop', () => {
  const servedStops = new Set(lines.flatMap(listCalledStops));
  const unservedStops = stops.filter((stop) => !servedStops.has(stop));
  assert.deepEqual(unservedStops, []);
});

test('runs the local modes of the four largest cities', () => {
  assert.deepEqual(listModesInTown('Amsterdam'), ['bus', 'ferry', 'metro', 'tram']);
  assert.deepEqual(listModesInTown('Rotterdam'), ['bus', 'ferry', 'metro', 'tram']);
  assert.deepEqual(listModesInTown('Den Haag'), ['bus', 'metro', 'tram']);
  assert.deepEqual(listModesInTown('Utrecht'), ['bus', 'tram']);
});

test('starts a train in every hour of the day', () => {
  const trainTrips = lines.filter((line) => line.mode === 'train').flatMap(createTrips);
  const hours = trainTrips.map((trip) => Math.floor(trip.stopTimes[0].departureMinute / 60) % 24);
  assert.equal(new Set(hours).size, 24);
});

test('keeps every vehicle below a plausible speed', () => {
  const tooFastHops = lines.flatMap(({ mode, name, path: { calls } }) =>
    calls.slice(1).flatMap((call, index) => {
      const kilometers = getDistanceMeters(calls[index].stop, call.stop) / 1000;
      const hours = (call.elapsedMinutes - calls[index].elapsedMinutes) / 60;
      return kilometers / hours > MAX_SPEED_KMH[mode] ? [`${name} to ${call.stop.code}`] : [];
    }),
  );
  assert.deepEqual(tooFastHops, []);
});
