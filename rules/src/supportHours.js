import { addCalendarDays, createDutchInstant, getDutchDate } from './dutchTime.js';
import { getPublicHolidays } from './holidays.js';

const WEEKEND_DAYS = [0, 6];

/** `holidays` lists dates in addition to the public holidays, which are computed. */
export const DEFAULT_SUPPORT_HOURS = {
  weekdayOpen: '06:00',
  weekendHolidayOpen: '07:00',
  close: '23:00',
  holidays: [],
};

function getOpeningPeriod(hours, date) {
  const utcDate = new Date(date);
  const isWeekendOrHoliday =
    WEEKEND_DAYS.includes(utcDate.getUTCDay()) ||
    hours.holidays.includes(date) ||
    getPublicHolidays(utcDate.getUTCFullYear()).includes(date);
  const openingTime = isWeekendOrHoliday ? hours.weekendHolidayOpen : hours.weekdayOpen;
  return {
    opensAt: createDutchInstant(date, openingTime),
    closesAt: createDutchInstant(date, hours.close),
  };
}

/**
 * Returns `{ isOpen, opensAt, closesAt }` at the instant `now`. The two Dates bound the current
 * opening period, or the next one if support is closed.
 */
export function getSupportStatus(hours, now) {
  const instant = new Date(now);
  const date = getDutchDate(instant);
  const today = getOpeningPeriod(hours, date);
  const period =
    instant < today.closesAt ? today : getOpeningPeriod(hours, addCalendarDays(date, 1));
  return { isOpen: instant >= period.opensAt, ...period };
}
