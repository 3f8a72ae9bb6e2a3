import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { lightFormat } from 'date-fns/lightFormat';

export const DUTCH_TIME_ZONE = 'Europe/Amsterdam';

/** Returns the Dutch calendar date of `instant` as `yyyy-MM-dd`. */
export function getDutchDate(instant) {
  return lightFormat(toZonedTime(instant, DUTCH_TIME_ZONE), 'yyyy-MM-dd');
}

/** Returns the Dutch wall-clock time of `instant` as `HH:mm`. */
export function getDutchClockTime(instant) {
  return lightFormat(toZonedTime(instant, DUTCH_TIME_ZONE), 'HH:mm');
}

/** Returns the Date at which Dutch clocks show `clockTime` (`HH:mm`) on `date` (`yyyy-MM-dd`). */
export function createDutchInstant(date, clockTime) {
  return fromZonedTime(`${date}T${clockTime}:00`, DUTCH_TIME_ZONE);
}

/** Adds `dayCount` calendar days to `date` (`yyyy-MM-dd`), independent of the host's time zone. */
export function addCalendarDays(date, dayCount) {
  const utcDate = new Date(`${date}T00:00:00Z`);
  utcDate.setUTCDate(utcDate.getUTCDate() + dayCount);
  return utcDate.toISOString().slice(0, 10);
}
