// Hermes has no Intl.PluralRules, and without it i18next silently uses the English plural rule.
import 'intl-pluralrules';
import { matchLanguage } from '@perron/locales/languages';
import { createTranslators } from '@perron/locales/translator';
import { getLocales } from 'expo-localization';
import { initReactI18next } from 'react-i18next';
import { loadCatalogue } from './catalogues';
import { loadFonts } from './fonts';

export const translators = createTranslators(loadCatalogue, [initReactI18next]);
export const { i18n } = translators;

let lastRequestedTag = null;

/** Loads the catalogue and fonts of `language`, then makes it the current language. */
export async function activateLanguage(language) {
  const tag = matchLanguage(language);
  lastRequestedTag = tag;
  // If a font fails to load, the text still renders in the system font.
  const fontRequest = Promise.allSettled([loadFonts(tag)]);
  // Parses the catalogue and builds the formatters while the fonts load.
  translators.getFormatters(tag);
  await fontRequest;
  if (tag === lastRequestedTag) await translators.changeLanguage(tag);
}

export function getDeviceLanguage() {
  return matchLanguage(getLocales().map((locale) => locale.languageTag));
}
