import { Eta } from 'eta';
import i18next from 'i18next';
import { getTranslator } from '../services/translation.js';

const templates = new Eta({ views: import.meta.dirname, cache: true });

/** Wraps `body`, which is trusted HTML, in the layout of the payment pages. */
export function renderLayout({ language, title, body }) {
  return templates.render('layout', { language, direction: i18next.dir(language), title, body });
}

export function renderPage(templateName, { language, title, ...data }) {
  const body = templates.render(templateName, { ...data, title, t: getTranslator(language) });
  return renderLayout({ language, title, body });
}
