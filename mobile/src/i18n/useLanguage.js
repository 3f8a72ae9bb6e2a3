import { getLanguage, matchLanguage } from '@perron/locales/languages';
import { create } from 'zustand';
import { i18n } from './i18n';

function getCurrentLanguage() {
  const language = getLanguage(matchLanguage(i18n.language));
  return { ...language, isRightToLeft: language.direction === 'rtl' };
}

/** The current language. Every text and icon reads it, and a store costs less than useTranslation. */
export const useLanguage = create(getCurrentLanguage);

i18n.on('languageChanged', () => useLanguage.setState(getCurrentLanguage()));
