import { appendToGroup } from './columns.js';
import { parseInteger, parseTime } from './fields.js';
import { readTable } from './readTable.js';

const TABLE = {
  file: 'frequencies.txt',
  columns: ['trip_id', 'start_time', 'end_time', 'headway_secs'],
  isOptional: true,
};
const MIN_HEADWAY_SECONDS = 10;

/** Returns the first-stop departure times of each frequency-based trip, by template index. */
export async function readFrequencies(input, templateIndices) {
  const startTimesByTemplate = new Map();
  const rowCount = await readTable(input, TABLE, (row) => {
    const templateIndex = templateIndices.get(row.get('trip_id'));
    const startTime = parseTime(row.get('start_time'));
    const endTime = parseTime(row.get('end_time'));
    const headway = parseInteger(row.get('headway_secs'));
    if (templateIndex === undefined) return row.skip('unknown trip_id');
    if (!(startTime >= 0 && startTime < endTime)) {
      return row.skip('start_time to end_time is not an HH:MM:SS range');
    }
    if (!(headway >= MIN_HEADWAY_SECONDS)) return row.skip('invalid headway_secs');
    for (let time = startTime; time < endTime; time += headway) {
      appendToGroup(startTimesByTemplate, templateIndex, time);
    }
  });
  input.report.assertFewSkips(TABLE.file, rowCount);
  return startTimesByTemplate;
}
