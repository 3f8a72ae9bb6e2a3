import { createDateFormatters } from './dateFormatters.js';
import { createQuantityFormatters } from './quantityFormatters.js';

// Intl locales, in order of preference, where the bare language tag gives the wrong conventions or
// is missing from some ICU builds.
const INTL_LOCALES = { en: ['en-GB'], pt: ['pt-PT'], fy: ['fy', 'nl'] };
const GREGORIAN_WITH_LATIN_DIGITS = '-u-ca-gregory-nu-latn';

/**
 * Returns the formatters of language `tag`; `t` is its translator. Dates are Gregorian, times are
 * Dutch and 24-hour, and digits are Latin, as on station signs.
 */
export function createFormatters(tag, t) {
  const locales = [...(INTL_LOCALES[tag] ?? [tag]), ...INTL_LOCALES.en].map(
    (locale) => locale + GREGORIAN_WITH_LATIN_DIGITS,
  );
  return { ...createDateFormatters(locales, t), ...createQuantityFormatters(locales, t) };
}
