import { createStringTable } from '../snapshot/stringTable.js';
import { createColumn, createGroupIndex } from './columns.js';
import { NONE } from './constants.js';
import { parseDegrees, parseInteger } from './fields.js';
import { readTable } from './readTable.js';
import { readWheelchair } from './readWheelchair.js';
import { repairStopPositions } from './stopPositions.js';

const TABLE = { file: 'stops.txt', columns: ['stop_id', 'stop_lat', 'stop_lon'] };
const LOCATION_TYPE = { platform: 0, station: 1, boardingArea: 4 };

async function readStopRecords(input) {
  const recordsById = new Map();
  const rowCount = await readTable(input, TABLE, (row) => {
    const { platform, station, boardingArea } = LOCATION_TYPE;
    const id = row.get('stop_id');
    const locationType = parseInteger(row.get('location_type'), platform, boardingArea);
    if (id === '' || recordsById.has(id)) return row.skip('blank or duplicate stop_id');
    if (Number.isNaN(locationType)) return row.skip('invalid location_type');
    if (locationType !== platform && locationType !== station) return;
    recordsById.set(id, {
      id,
      line: row.line,
      name: row.getText('stop_name'),
      lat: parseDegrees(row.get('stop_lat'), 90),
      lon: parseDegrees(row.get('stop_lon'), 180),
      isStation: locationType === station,
      parentId: locationType === station ? '' : row.get('parent_station'),
      platformCode: row.get('platform_code'),
      zoneId: row.get('zone_id'),
      wheelchair: readWheelchair(row, 'wheelchair_boarding'),
    });
  });
  input.report.assertFewSkips(TABLE.file, rowCount);
  return repairStopPositions([...recordsById.values()], input.report);
}

function resolveParentsAndNames(records, stopIndices, report) {
  for (const record of records) {
    const parentIndex = stopIndices.get(record.parentId);
    record.parentIndex = records[parentIndex]?.isStation ? parentIndex : NONE;
    if (record.parentId !== '' && record.parentIndex === NONE) {
      report.countRepair(TABLE.file, record.line, 'parent_station is not a station, ignored');
    }
    if (record.name === '') {
      record.name = record.id;
      report.countRepair(TABLE.file, record.line, 'no stop_name, stop_id used');
    }
  }
}

export async function readStops(input) {
  const records = await readStopRecords(input);
  const ids = records.map((record) => record.id);
  const stopIndices = new Map(ids.map((id, index) => [id, index]));
  resolveParentsAndNames(records, stopIndices, input.report);

  const parentIndices = createColumn(Int32Array, records, 'parentIndex');
  const children = createGroupIndex(parentIndices, records.length);
  const stops = {
    count: records.length,
    ids,
    idTable: createStringTable(ids),
    names: records.map((record) => record.name),
    platformCodes: records.map((record) => record.platformCode),
    zoneIds: records.map((record) => record.zoneId),
    lats: createColumn(Float64Array, records, 'lat'),
    lons: createColumn(Float64Array, records, 'lon'),
    isStation: createColumn(Uint8Array, records, 'isStation'),
    wheelchair: createColumn(Uint8Array, records, 'wheelchair'),
    parentIndices,
    childStarts: children.starts,
    childIndices: children.items,
  };
  return { stops, stopIndices };
}
