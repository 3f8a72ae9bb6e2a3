import { NONE } from './constants.js';
import { parseInteger } from './fields.js';
import { readTable } from './readTable.js';
import { classifyRoute } from './routeTypes.js';

const TABLE = { file: 'routes.txt', columns: ['route_id', 'route_type'] };

function findAgencyIndex(agencies, agencyId) {
  if (agencyId === '' && agencies.length === 1) return 0;
  return agencies.findIndex((agency) => agency.id === agencyId);
}

export async function readRoutes(input, agencies) {
  const routes = [];
  const routeIndices = new Map();
  const rowCount = await readTable(input, TABLE, (row) => {
    const id = row.get('route_id');
    const names = [row.getText('route_short_name'), row.getText('route_long_name')].filter(Boolean);
    const agencyIndex = findAgencyIndex(agencies, row.get('agency_id'));
    const category = classifyRoute(parseInteger(row.get('route_type')), names);
    if (id === '' || routeIndices.has(id)) return row.skip('blank or duplicate route_id');
    if (agencyIndex === NONE) return row.skip('unknown agency_id');
    if (category === null) return row.skip('unsupported route_type');
    if (names.length === 0) row.countRepair('no route name, route_id used');
    routeIndices.set(id, routes.length);
    routes.push({ id, agencyIndex, name: names[0] ?? id, ...category });
  });
  input.report.assertFewSkips(TABLE.file, rowCount);
  return { routes, routeIndices };
}
