import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseAreaGeometry } from './areaImport.js';

function createTriangle(x, y) {
  return {
    type: 'Polygon',
    coordinates: [
      [
        [x, y],
        [x + 1, y],
        [x, y + 1],
        [x, y],
      ],
    ],
  };
}

function createCollection(geometriesByName) {
  const features = Object.entries(geometriesByName).map(([statnaam, geometry]) => ({
    type: 'Feature',
    properties: { statnaam },
    geometry,
  }));
  return { type: 'FeatureCollection', features };
}

const LIMBURG = createTriangle(5, 51);
const PROVINCES = createCollection({ Utrecht: createTriangle(5, 52), Limburg: LIMBURG });

test('selects the named feature of a collection, ignoring case', () => {
  assert.deepEqual(parseAreaGeometry(PROVINCES, 'limburg'), LIMBURG);
});

test('accepts a bare geometry', () => {
  assert.deepEqual(parseAreaGeometry(LIMBURG, 'Limburg'), LIMBURG);
});

test('rejects a collection without the name', () => {
  assert.throws(() => parseAreaGeometry(PROVINCES, 'Zeeland'), /0 of 2 features .* "Zeeland"/);
});

test('rejects Dutch grid coordinates', () => {
  assert.throws(() => parseAreaGeometry(createTriangle(176_000, 318_000), 'Limburg'), /EPSG:4326/);
});

test('rejects swapped latitude and longitude', () => {
  assert.throws(() => parseAreaGeometry(createTriangle(51, 5), 'Limburg'), /longitude, latitude/);
});

test('rejects a geometry that is no area', () => {
  assert.throws(
    () => parseAreaGeometry({ type: 'Point', coordinates: [5, 51] }, 'Limburg'),
    /geometry\.type/,
  );
});
