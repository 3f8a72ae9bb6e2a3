import { asc, gte } from 'drizzle-orm';
import { getDutchDate } from '@perron/rules/dutchTime';
import { getPublicHolidays } from '@perron/rules/holidays';
import { DEFAULT_SUPPORT_HOURS, getSupportStatus } from '@perron/rules/supportHours';
import { supportHolidays } from '../../models/supportHolidays.js';

/**
 * Returns the `hours` and their current `status`. `hours.holidays` lists the upcoming public
 * holidays of this year and the next, together with the `addedHolidays`.
 */
export async function getSupportSchedule({ database, clock }) {
  const now = clock.now();
  const today = getDutchDate(now);
  const year = now.getUTCFullYear();
  const rows = await database
    .select()
    .from(supportHolidays)
    .where(gte(supportHolidays.date, today))
    .orderBy(asc(supportHolidays.date));

  const addedHolidays = rows.map((row) => row.date);
  const dates = new Set([
    ...getPublicHolidays(year),
    ...getPublicHolidays(year + 1),
    ...addedHolidays,
  ]);
  const hours = {
    ...DEFAULT_SUPPORT_HOURS,
    holidays: [...dates].filter((date) => date >= today).sort(),
  };
  return { hours, addedHolidays, status: getSupportStatus(hours, now) };
}
