import { gregorianEaster } from 'date-easter';
import { addCalendarDays } from './dutchTime.js';

// Good Friday, Easter Sunday and Monday, Ascension Day, Whit Sunday and Whit Monday.
const DAYS_AFTER_EASTER = [-2, 0, 1, 39, 49, 50];

function getKingsDay(year) {
  const isSunday = new Date(`${year}-04-27`).getUTCDay() === 0;
  return isSunday ? `${year}-04-26` : `${year}-04-27`;
}

/** Returns the official Dutch public holidays of `year` as sorted `yyyy-MM-dd` dates. */
export function getPublicHolidays(year) {
  const easterSunday = gregorianEaster(year).toString();
  return [
    ...['01-01', '05-05', '12-25', '12-26'].map((monthAndDay) => `${year}-${monthAndDay}`),
    ...DAYS_AFTER_EASTER.map((dayCount) => addCalendarDays(easterSunday, dayCount)),
    getKingsDay(year),
  ].sort();
}
