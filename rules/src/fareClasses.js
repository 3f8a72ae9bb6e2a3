import { getDutchDate } from './dutchTime.js';

/** Travels free, with no ticket. */
export const FREE_FARE_CLASS = 'under4';

/** Returns the age in whole years on `date`. Both parameters are `yyyy-MM-dd`. */
export function getAge(birthDate, date) {
  const yearCount = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hasHadBirthday = date.slice(5) >= birthDate.slice(5);
  return hasHadBirthday ? yearCount : yearCount - 1;
}

/** Returns the fare class on the Dutch date of `instant`. A null `birthDate` is an adult. */
export function getFareClass(birthDate, instant) {
  if (!birthDate) return 'adult';
  const age = getAge(birthDate, getDutchDate(instant));
  if (age < 4) return FREE_FARE_CLASS;
  if (age < 12) return 'child4to11';
  return age < 65 ? 'adult' : 'senior65';
}
