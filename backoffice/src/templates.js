import { createRequire } from 'node:module';
import path from 'node:path';
import { Eta } from 'eta';
import * as labels from './labels.js';
import * as messages from './messages.js';
import { NAVIGATION } from './navigation.js';

const { icons } = createRequire(import.meta.url)('@iconify-json/ion/icons.json');
const eta = new Eta({ views: path.join(import.meta.dirname, '../templates'), cache: true });

/** Returns the markup of the decorative Ionicons icon `name`. */
function renderIcon(name) {
  return `<svg class="icon" viewBox="0 0 512 512" aria-hidden="true">${icons[name].body}</svg>`;
}

/** Renders a template. `<%=` escapes its value; `<%~` does not, and is for icons and includes only. */
export function renderTemplate(name, data) {
  return eta.render(name, { ...labels, ...messages, NAVIGATION, renderIcon, ...data });
}
