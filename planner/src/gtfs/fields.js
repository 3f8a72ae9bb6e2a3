// Each parser returns NaN for malformed text.
export const BLANK = -1;
export const MILLISECONDS_PER_DAY = 86_400_000;

const MAX_INTEGER = 2 ** 31 - 1;
const MAX_HOURS = 7 * 24;
const ZERO_CODE = '0'.charCodeAt(0);

// Reads character codes, which allocates nothing: a national feed has 34 million times.
function parseDigits(text, start, end) {
  if (start >= end) return NaN;
  let value = 0;
  for (let index = start; index < end; index++) {
    const digit = text.charCodeAt(index) - ZERO_CODE;
    if (digit < 0 || digit > 9) return NaN;
    value = value * 10 + digit;
  }
  return value;
}

/** Parses `H:MM:SS` to seconds, or '' to BLANK. Hours may exceed 24. */
export function parseTime(text) {
  if (text === '') return BLANK;
  const { length } = text;
  if (text[length - 3] !== ':' || text[length - 6] !== ':') return NaN;
  const hours = parseDigits(text, 0, length - 6);
  const minutes = parseDigits(text, length - 5, length - 3);
  const seconds = parseDigits(text, length - 2, length);
  if (hours > MAX_HOURS || minutes > 59 || seconds > 59) return NaN;
  return hours * 3600 + minutes * 60 + seconds;
}

export function formatTime(seconds) {
  const parts = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** Parses an integer from 0 to `maximum`, or '' to `blankValue`. */
export function parseInteger(text, blankValue = NaN, maximum = MAX_INTEGER) {
  if (text === '') return blankValue;
  const value = Number(text);
  return Number.isInteger(value) && value >= 0 && value <= maximum ? value : NaN;
}

export function parseDegrees(text, maximum) {
  const degrees = text === '' ? NaN : Number(text);
  return Math.abs(degrees) <= maximum ? degrees : NaN;
}

/** Parses `YYYYMMDD` to days since 1970-01-01. */
export function parseEpochDay(text) {
  if (!/^\d{8}$/.test(text)) return NaN;
  const month = parseDigits(text, 4, 6) - 1;
  const date = new Date(Date.UTC(parseDigits(text, 0, 4), month, parseDigits(text, 6, 8)));
  return date.getUTCMonth() === month ? date.getTime() / MILLISECONDS_PER_DAY : NaN;
}

export function formatEpochDay(epochDay) {
  return new Date(epochDay * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}
