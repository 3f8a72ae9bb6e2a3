import { getLanguage } from '@perron/locales/languages';
import { useTranslation } from 'react-i18next';
import { i18n } from './i18n';

/** Returns the current language, and re-renders the component when it changes. */
export function useLanguage() {
  const language = getLanguage(useTranslation(undefined, { i18n }).i18n.language);
  return { ...language, isRightToLeft: language.direction === 'rtl' };
}
