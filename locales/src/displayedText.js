import { flattenCatalogue, readCatalogue } from './catalogueFiles.js';
import { createFormatters } from './formatters.js';
import { getLanguage } from './languages.js';

// The first days of the months of one year cover every month name and every weekday name.
const SAMPLE_DATES = Array.from({ length: 12 }, (_, month) => Date.UTC(2027, month, 1, 12));

/** Returns texts that hold every character that the app itself displays in language `tag`. */
export function getDisplayedTexts(tag) {
  const formatters = createFormatters(tag);
  return [
    getLanguage(tag).nativeName,
    ...flattenCatalogue(readCatalogue(tag)).values(),
    ...SAMPLE_DATES.map(formatters.formatDate),
    ...SAMPLE_DATES.map(formatters.formatCalendarDate),
    formatters.formatTimeWithSeconds(SAMPLE_DATES[0]),
    formatters.formatPrice(-1234567890),
  ].map((text) => text.replace(/{{.*?}}/g, ''));
}
