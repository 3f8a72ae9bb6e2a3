import { AMSTERDAM_JUNCTIONS, AMSTERDAM_STREETS } from './amsterdamStreets.js';
import { MAASTRICHT_JUNCTIONS, MAASTRICHT_STREETS } from './maastrichtStreets.js';

// A junction is `code latitude longitude`. A street is `Name: code code`, with `[steps]` after the
// name for stairs. The positions are approximate.
const JUNCTION_PATTERN = /(\S+) ([\d.]+) ([\d.]+)/g;
const STREET_PATTERN = /^ +(.+?)( \[steps\])?: (.+)$/gm;

function parseStreets(junctionTable, streetTable) {
  const junctions = new Map(
    [...junctionTable.matchAll(JUNCTION_PATTERN)].map(([, code, lat, lon]) => [
      code,
      { lat: Number(lat), lon: Number(lon) },
    ]),
  );
  return [...streetTable.matchAll(STREET_PATTERN)].map(([, name, stepsFlag, codes]) => ({
    name,
    hasStairs: Boolean(stepsFlag),
    points: codes.split(' ').map((code) => junctions.get(code)),
  }));
}

/** Returns the streets around the preview's positions as `{ name, hasStairs, points }`. */
export function listSampleStreets() {
  return [
    ...parseStreets(AMSTERDAM_JUNCTIONS, AMSTERDAM_STREETS),
    ...parseStreets(MAASTRICHT_JUNCTIONS, MAASTRICHT_STREETS),
  ];
}
