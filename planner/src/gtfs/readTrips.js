import { Interner } from './Interner.js';
import { readTable } from './readTable.js';
import { readWheelchair } from './readWheelchair.js';

const TABLE = { file: 'trips.txt', columns: ['trip_id', 'route_id', 'service_id'] };

/** Reads trips.txt as templates: each yields one trip, or several through frequencies.txt. */
export async function readTrips(input, { routeIndices, serviceIndices, headsigns }) {
  const templates = [];
  const templateIndices = new Map();
  const shapeIds = new Interner();
  const blockIds = new Interner();
  const tripRowCount = await readTable(input, TABLE, (row) => {
    const id = row.get('trip_id');
    const routeIndex = routeIndices.get(row.get('route_id'));
    const serviceIndex = serviceIndices.get(row.get('service_id'));
    if (id === '' || templateIndices.has(id)) return row.skip('blank or duplicate trip_id');
    if (routeIndex === undefined) return row.skip('unknown route_id');
    if (serviceIndex === undefined) return row.skip('unknown service_id');
    templateIndices.set(id, templates.length);
    templates.push({
      id,
      line: row.line,
      routeIndex,
      serviceIndex,
      headsignIndex: headsigns.getIndex(row.getText('trip_headsign')),
      shapeIndex: shapeIds.getIndex(row.get('shape_id')),
      blockIndex: blockIds.getIndex(row.get('block_id')),
      wheelchair: readWheelchair(row, 'wheelchair_accessible'),
    });
  });
  input.report.assertFewSkips(TABLE.file, tripRowCount);
  return { templates, templateIndices, shapeIds: shapeIds.values, tripRowCount };
}
