import { createColumn } from './columns.js';
import { NONE, SECONDS_PER_DAY, TRANSFER_TYPE } from './constants.js';
import { parseInteger } from './fields.js';
import { readTable } from './readTable.js';

const TABLE = { file: 'transfers.txt', columns: ['transfer_type'], isOptional: true };

/** Returns NONE for a blank `id`, and null for one that `findIndex` does not know. */
function resolveId(id, findIndex) {
  if (id === '') return NONE;
  const index = findIndex(id);
  return index >= 0 ? index : null;
}

function parseRule(row, { findStop, findRoute, findTrip }) {
  return {
    line: row.line,
    fromStop: resolveId(row.get('from_stop_id'), findStop),
    toStop: resolveId(row.get('to_stop_id'), findStop),
    fromRoute: resolveId(row.get('from_route_id'), findRoute),
    toRoute: resolveId(row.get('to_route_id'), findRoute),
    fromTrip: resolveId(row.get('from_trip_id'), findTrip),
    toTrip: resolveId(row.get('to_trip_id'), findTrip),
    type: parseInteger(row.get('transfer_type'), TRANSFER_TYPE.recommended, TRANSFER_TYPE.noInSeat),
    minSeconds: parseInteger(row.get('min_transfer_time'), NONE, SECONDS_PER_DAY),
  };
}

function createTransferColumns(rules) {
  return {
    count: rules.length,
    fromStops: createColumn(Int32Array, rules, 'fromStop'),
    toStops: createColumn(Int32Array, rules, 'toStop'),
    fromRoutes: createColumn(Int32Array, rules, 'fromRoute'),
    toRoutes: createColumn(Int32Array, rules, 'toRoute'),
    fromTrips: createColumn(Int32Array, rules, 'fromTrip'),
    toTrips: createColumn(Int32Array, rules, 'toTrip'),
    types: createColumn(Uint8Array, rules, 'type'),
    minSeconds: createColumn(Int32Array, rules, 'minSeconds'),
  };
}

/** Returns the rules for changing vehicles as columns, and those for staying seated as records. */
export async function readTransfers(input, indices) {
  const changeRules = [];
  const seatRules = [];
  await readTable(input, TABLE, (row) => {
    const rule = parseRule(row, indices);
    if (Object.values(rule).includes(null)) return row.skip('unknown stop, route or trip');
    if (Number.isNaN(rule.type)) return row.skip('invalid transfer_type');
    if (Number.isNaN(rule.minSeconds)) return row.skip('invalid min_transfer_time');
    if (rule.type >= TRANSFER_TYPE.inSeat) {
      if (rule.fromTrip === NONE || rule.toTrip === NONE) return row.skip('blank trip id');
      seatRules.push(rule);
    } else {
      if (rule.fromStop === NONE || rule.toStop === NONE) return row.skip('blank stop id');
      changeRules.push(rule);
    }
  });
  return { transfers: createTransferColumns(changeRules), seatRules };
}
