import { CALL_RULE } from './constants.js';
import { BLANK, parseInteger, parseTime } from './fields.js';
import { readTable } from './readTable.js';
import { RowGroups } from './RowGroups.js';

const TABLE = {
  file: 'stop_times.txt',
  columns: ['trip_id', 'stop_id', 'stop_sequence', 'arrival_time', 'departure_time'],
};
const FIELD_COUNT = 6;
const RULE_COUNT = Object.keys(CALL_RULE).length;

function parseRule(text) {
  return parseInteger(text, CALL_RULE.regular, CALL_RULE.askDriver);
}

function decodeStopTime(values, offset) {
  return {
    sequence: values[offset],
    stopIndex: values[offset + 1],
    arrival: values[offset + 2],
    departure: values[offset + 3],
    pickupType: Math.floor(values[offset + 4] / RULE_COUNT),
    dropOffType: values[offset + 4] % RULE_COUNT,
    headsignIndex: values[offset + 5],
  };
}

/** Reads rows in any order. `getStopTimes(templateIndex)` returns a trip's rows by sequence. */
export async function readStopTimes(input, { templateIndices, stopIndices, headsigns }) {
  const groups = new RowGroups(templateIndices.size, FIELD_COUNT);
  let tripId = null;
  let templateIndex;

  const stopTimeCount = await readTable(input, TABLE, (row) => {
    // Rows of one trip are usually adjacent, which saves most lookups.
    if (row.get('trip_id') !== tripId) {
      tripId = row.get('trip_id');
      templateIndex = templateIndices.get(tripId);
    }
    const stopIndex = stopIndices.get(row.get('stop_id'));
    const sequence = parseInteger(row.get('stop_sequence'));
    const arrival = parseTime(row.get('arrival_time'));
    const departure = parseTime(row.get('departure_time'));
    const pickupType = parseRule(row.get('pickup_type'));
    const dropOffType = parseRule(row.get('drop_off_type'));
    if (templateIndex === undefined) return row.skip('unknown trip_id');
    if (stopIndex === undefined) return row.skip('unknown stop_id');
    if (Number.isNaN(sequence)) return row.skip('invalid stop_sequence');
    if (Number.isNaN(arrival)) return row.skip('arrival_time is not HH:MM:SS');
    if (Number.isNaN(departure)) return row.skip('departure_time is not HH:MM:SS');
    if (Number.isNaN(pickupType)) return row.skip('invalid pickup_type');
    if (Number.isNaN(dropOffType)) return row.skip('invalid drop_off_type');
    groups.addRow(templateIndex, [
      sequence,
      stopIndex,
      arrival === BLANK ? departure : arrival,
      departure === BLANK ? arrival : departure,
      pickupType * RULE_COUNT + dropOffType,
      headsigns.getIndex(row.getText('stop_headsign')),
    ]);
  });
  input.report.assertFewSkips(TABLE.file, stopTimeCount);

  const getStopTimes = (index) =>
    groups.mapRows(index, decodeStopTime).sort((first, second) => first.sequence - second.sequence);
  return { getStopTimes, stopTimeCount };
}
