import { convertToLatinDigits } from './latinDigits.js';

const TIME_ZONE = 'Europe/Amsterdam';
const MILLISECONDS_PER_DAY = 86_400_000;
const TIME_FIELDS = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };

const numericDateFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: TIME_ZONE,
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
});

/** Returns the number of days from 1970-01-01 to the Dutch calendar date of `instant`. */
function getEpochDay(instant) {
  const [month, day, year] = numericDateFormat.format(new Date(instant)).split('/').map(Number);
  return Date.UTC(year, month - 1, day) / MILLISECONDS_PER_DAY;
}

/** An `instant` is a Date, an ISO 8601 string or epoch milliseconds. */
export function createDateFormatters(locales, t) {
  function createFormatter(options) {
    const dateTimeFormat = new Intl.DateTimeFormat(locales, { timeZone: TIME_ZONE, ...options });
    return (instant) => convertToLatinDigits(dateTimeFormat.format(new Date(instant)));
  }

  const formatDate = createFormatter({ weekday: 'short', day: 'numeric', month: 'short' });

  function formatDay(instant, now) {
    const dayOffset = getEpochDay(instant) - getEpochDay(now);
    if (dayOffset === -1) return t('days.yesterday');
    if (dayOffset === 0) return t('days.today');
    if (dayOffset === 1) return t('days.tomorrow');
    return formatDate(instant);
  }

  return {
    formatTime: createFormatter(TIME_FIELDS),
    formatTimeWithSeconds: createFormatter({ ...TIME_FIELDS, second: '2-digit' }),
    formatDate,
    formatDay,
    // Takes `yyyy-MM-dd`, which Date parses as midnight UTC.
    formatCalendarDate: createFormatter({
      timeZone: 'UTC',
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    }),
  };
}
