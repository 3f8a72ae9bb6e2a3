import { parseDegrees, parseInteger } from './fields.js';
import { readTable } from './readTable.js';
import { RowGroups } from './RowGroups.js';
import { MICRODEGREES } from './constants.js';

const TABLE = {
  file: 'shapes.txt',
  columns: ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'],
  isOptional: true,
};
const FIELD_COUNT = 3;

function decodePoint(values, offset) {
  return { sequence: values[offset], lat: values[offset + 1], lon: values[offset + 2] };
}

function concatenateShapes(groups, shapeCount, pointCount) {
  const lats = new Int32Array(pointCount);
  const lons = new Int32Array(pointCount);
  const starts = new Uint32Array(shapeCount + 1);
  let pointIndex = 0;
  for (let shapeIndex = 0; shapeIndex < shapeCount; shapeIndex++) {
    const points = groups.mapRows(shapeIndex, decodePoint);
    for (const point of points.sort((first, second) => first.sequence - second.sequence)) {
      lats[pointIndex] = point.lat;
      lons[pointIndex] = point.lon;
      pointIndex += 1;
    }
    starts[shapeIndex + 1] = pointIndex;
  }
  return { lats, lons, starts };
}

/** Reads the shapes named in `shapeIds`, in microdegrees. Other shapes are ignored. */
export async function readShapes(input, shapeIds) {
  const shapeIndices = new Map(shapeIds.map((id, index) => [id, index]));
  const groups = new RowGroups(shapeIds.length, FIELD_COUNT);
  let pointCount = 0;
  await readTable(input, TABLE, (row) => {
    const shapeIndex = shapeIndices.get(row.get('shape_id'));
    if (shapeIndex === undefined) return;
    const values = [
      parseInteger(row.get('shape_pt_sequence')),
      Math.round(parseDegrees(row.get('shape_pt_lat'), 90) * MICRODEGREES),
      Math.round(parseDegrees(row.get('shape_pt_lon'), 180) * MICRODEGREES),
    ];
    if (values.some(Number.isNaN)) return row.skip('invalid position or shape_pt_sequence');
    groups.addRow(shapeIndex, values);
    pointCount += 1;
  });
  return concatenateShapes(groups, shapeIds.length, pointCount);
}
