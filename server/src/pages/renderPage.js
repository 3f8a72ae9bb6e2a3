import { Eta } from 'eta';
import { getDocumentLanguage, getTranslator } from '../services/translation.js';

const templates = new Eta({ views: import.meta.dirname, cache: true });

/** Wraps `body`, which is trusted HTML, in the layout of the payment pages. */
export function renderLayout({ language, title, body }) {
  return templates.render('layout', { ...getDocumentLanguage(language), title, body });
}

export function renderPage(templateName, { language, title, ...data }) {
  const body = templates.render(templateName, { ...data, title, t: getTranslator(language) });
  return renderLayout({ language, title, body });
}
