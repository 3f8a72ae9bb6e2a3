import { readCatalogue } from '@perron/locales/catalogueFiles';
import { getLanguage, matchLanguage } from '@perron/locales/languages';
import { createTranslators } from '@perron/locales/translator';

const translators = createTranslators(readCatalogue);

/** Returns i18next's `t` for `language`, or for English if it is unsupported. `t` escapes nothing. */
export function getTranslator(language) {
  return translators.getTranslator(matchLanguage(language));
}

/** Returns the date, duration, distance and price formatters for `language`. */
export function getFormatters(language) {
  return translators.getFormatters(matchLanguage(language));
}

/** Returns the values of the HTML `lang` and `dir` attributes for text translated to `language`. */
export function getDocumentLanguage(language) {
  const { tag, direction } = getLanguage(matchLanguage(language));
  return { language: tag, direction };
}
