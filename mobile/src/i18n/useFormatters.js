import { translators } from './i18n';
import { useLanguage } from './useLanguage';

/** Returns the formatters of the current language, for code that runs outside React. */
export function getFormatters() {
  return translators.getFormatters(useLanguage.getState().tag);
}

/** Returns the formatters of the current language, and re-renders the component when it changes. */
export function useFormatters() {
  return translators.getFormatters(useLanguage().tag);
}
