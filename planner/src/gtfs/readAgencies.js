import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { FeedError } from './FeedError.js';
import { readTable } from './readTable.js';

const TABLE = { file: 'agency.txt', columns: ['agency_name', 'agency_timezone'] };

function assertTimeZone(row, timeZone) {
  if (timeZone === '' || Number.isNaN(getTimezoneOffset(timeZone))) {
    throw new FeedError(row.file, row.line, `unknown agency_timezone "${timeZone}"`);
  }
}

/** GTFS requires one time zone per feed, so the first agency's applies to all. */
export async function readAgencies(input) {
  const agencies = [];
  let timeZone = null;
  const rowCount = await readTable(input, TABLE, (row) => {
    const id = row.get('agency_id') || row.getText('agency_name');
    if (agencies.some((agency) => agency.id === id)) return row.skip('duplicate agency_id');
    timeZone ??= row.get('agency_timezone');
    assertTimeZone(row, timeZone);
    agencies.push({ id, name: row.getText('agency_name') || id });
  });
  input.report.assertFewSkips(TABLE.file, rowCount);
  return { agencies, timeZone };
}
