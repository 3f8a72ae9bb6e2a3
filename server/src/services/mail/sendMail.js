import { Eta } from 'eta';
import { getDocumentLanguage } from '../translation.js';

const templates = new Eta({ views: import.meta.dirname, cache: true });

function renderPlainText({ highlight, paragraphs, rows }) {
  const table = rows.map(({ label, value }) => `${label}: ${value}`).join('\n');
  return [highlight, ...paragraphs, table].filter(Boolean).join('\n\n');
}

/**
 * Sends translated text in the shared layout, as plain text and as escaped HTML.
 * `highlight` is a code or reference in large type; `rows` are `{ label, value, isTotal }`.
 */
export async function sendMail(
  { mailer },
  { to, language, subject, highlight, paragraphs = [], rows = [] },
) {
  const content = {
    ...getDocumentLanguage(language),
    subject,
    highlight,
    paragraphs,
    rows,
  };
  await mailer.send({
    to,
    subject,
    text: renderPlainText(content),
    html: templates.render('layout', content),
  });
}
