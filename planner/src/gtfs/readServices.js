import { FeedError } from './FeedError.js';
import { formatEpochDay, parseEpochDay, parseInteger } from './fields.js';
import { Interner } from './Interner.js';
import { readTable } from './readTable.js';

// Indexed by epoch day modulo 7: 1970-01-01 was a Thursday.
const WEEKDAYS = ['thursday', 'friday', 'saturday', 'sunday', 'monday', 'tuesday', 'wednesday'];
const CALENDAR = {
  file: 'calendar.txt',
  columns: ['service_id', 'start_date', 'end_date', ...WEEKDAYS],
  isOptional: true,
};
const CALENDAR_DATES = {
  file: 'calendar_dates.txt',
  columns: ['service_id', 'date', 'exception_type'],
  isOptional: true,
};
const EXCEPTION_TYPE = { added: 1, removed: 2 };
// Feeds write "for ever" as dates such as 99991231; the bit sets cover 1970 to 2099.
const LAST_SUPPORTED_DAY = parseEpochDay('20991231');

async function readPeriods(input, serviceIds) {
  const periods = [];
  const rowCount = await readTable(input, CALENDAR, (row) => {
    const firstDay = Math.max(0, parseEpochDay(row.get('start_date')));
    const lastDay = Math.min(LAST_SUPPORTED_DAY, parseEpochDay(row.get('end_date')));
    const weekdayFlags = WEEKDAYS.map((weekday) => parseInteger(row.get(weekday), NaN, 1));
    if (row.get('service_id') === '') return row.skip('blank service_id');
    if (!(firstDay <= lastDay)) return row.skip('start_date to end_date is not a YYYYMMDD range');
    if (weekdayFlags.some(Number.isNaN)) return row.skip('a weekday is neither 0 nor 1');
    const serviceIndex = serviceIds.getIndex(row.get('service_id'));
    periods.push({ serviceIndex, firstDay, lastDay, weekdayFlags });
  });
  input.report.assertFewSkips(CALENDAR.file, rowCount);
  return periods;
}

async function readExceptions(input, serviceIds) {
  const exceptions = [];
  const rowCount = await readTable(input, CALENDAR_DATES, (row) => {
    const day = parseEpochDay(row.get('date'));
    const type = parseInteger(row.get('exception_type'));
    if (row.get('service_id') === '') return row.skip('blank service_id');
    if (!(day >= 0 && day <= LAST_SUPPORTED_DAY)) return row.skip('date is not a valid YYYYMMDD');
    if (!Object.values(EXCEPTION_TYPE).includes(type)) return row.skip('invalid exception_type');
    const serviceIndex = serviceIds.getIndex(row.get('service_id'));
    exceptions.push({ serviceIndex, day, isAdded: type === EXCEPTION_TYPE.added });
  });
  input.report.assertFewSkips(CALENDAR_DATES.file, rowCount);
  return exceptions;
}

function getDayRange(periods, exceptions) {
  const days = [
    ...periods.flatMap((period) => [period.firstDay, period.lastDay]),
    ...exceptions.filter((exception) => exception.isAdded).map((exception) => exception.day),
  ];
  if (days.length === 0) {
    throw new FeedError(CALENDAR.file, null, `no service date here or in ${CALENDAR_DATES.file}`);
  }
  const firstDay = days.reduce((first, second) => Math.min(first, second));
  const lastDay = days.reduce((first, second) => Math.max(first, second));
  return { firstDay, dayCount: lastDay - firstDay + 1 };
}

function setServiceDay({ dayBits, bytesPerService }, serviceIndex, dayIndex, isRunning) {
  const byteIndex = serviceIndex * bytesPerService + (dayIndex >> 3);
  const bit = 1 << (dayIndex & 7);
  dayBits[byteIndex] = isRunning ? dayBits[byteIndex] | bit : dayBits[byteIndex] & ~bit;
}

/** Merges both calendar tables into one bit per service and day. */
export async function readServices(input) {
  const serviceIds = new Interner();
  const periods = await readPeriods(input, serviceIds);
  const exceptions = await readExceptions(input, serviceIds);
  const { firstDay, dayCount } = getDayRange(periods, exceptions);

  const count = serviceIds.values.length;
  const bytesPerService = Math.ceil(dayCount / 8);
  const services = { count, bytesPerService, dayBits: new Uint8Array(count * bytesPerService) };
  for (const { serviceIndex, weekdayFlags, ...period } of periods) {
    for (let day = period.firstDay; day <= period.lastDay; day++) {
      if (weekdayFlags[day % 7]) setServiceDay(services, serviceIndex, day - firstDay, true);
    }
  }
  for (const { serviceIndex, day, isAdded } of exceptions) {
    const isInRange = day >= firstDay && day < firstDay + dayCount;
    if (isInRange) setServiceDay(services, serviceIndex, day - firstDay, isAdded);
  }

  const serviceIndices = new Map(serviceIds.values.map((id, index) => [id, index]));
  return { services, serviceIndices, firstDate: formatEpochDay(firstDay), dayCount };
}
