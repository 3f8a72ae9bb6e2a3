import { readFile } from 'node:fs/promises';
import { feature } from 'topojson-client';
import { encodeShape } from '@perron/rules/geometry';
import { listSampleStreets } from '../sample/map/sampleStreets.js';
import { MAIN_STREETS } from './mainStreets.js';
import { GREEN_AREAS, LAKES, RIVERS, WATER_LABELS } from './outlines.js';

const COUNTRY_NAMES = [
  'Netherlands',
  'Belgium',
  'Germany',
  'Luxembourg',
  'France',
  'United Kingdom',
  'Denmark',
];

function parsePath(path) {
  return path.split(/\s+/).map((pair) => {
    const [lat, lon] = pair.split(',').map(Number);
    return { lat, lon };
  });
}

function interpolatePoint(from, to, fraction) {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };
}

/** One pass of Chaikin's algorithm: replaces each segment by the points near its two ends. */
function cutCorners(points) {
  return points
    .slice(1)
    .flatMap((point, index) =>
      [0.2, 0.8].map((fraction) => interpolatePoint(points[index], point, fraction)),
    );
}

function smoothLine(points) {
  return [points[0], ...cutCorners(points), points.at(-1)];
}

function smoothRing(points) {
  return cutCorners([...points, points[0]]);
}

function encodeRing(path) {
  return encodeShape(smoothRing(smoothRing(parsePath(path))));
}

async function loadLandShapes() {
  const atlas = JSON.parse(
    await readFile(new URL(import.meta.resolve('world-atlas/countries-10m.json'))),
  );
  return atlas.objects.countries.geometries
    .filter((country) => COUNTRY_NAMES.includes(country.properties.name))
    .map((country) => feature(atlas, country).geometry)
    .flatMap(({ type, coordinates }) => (type === 'Polygon' ? [coordinates] : coordinates))
    .map(([outerRing]) => encodeShape(outerRing.map(([lon, lat]) => ({ lat, lon }))));
}

/** Returns the land, water and green areas of the preview map, as encoded polylines. */
export async function loadBaseMap() {
  return {
    land: await loadLandShapes(),
    greenAreas: Object.values(GREEN_AREAS).map(encodeRing),
    lakes: Object.values(LAKES).map(encodeRing),
    rivers: Object.values(RIVERS).map(({ widthMeters, path }) => ({
      widthMeters,
      shape: encodeShape(smoothLine(smoothLine(parsePath(path)))),
    })),
    streets: [
      ...listSampleStreets().map((street) => street.points),
      ...Object.values(MAIN_STREETS).map(parsePath),
    ].map(encodeShape),
    waterLabels: WATER_LABELS,
  };
}
