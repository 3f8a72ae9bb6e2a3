import { flattenCatalogue, readCatalogue } from '@perron/locales/catalogueFiles';

/** Finds and operates the controls on `page` by their translation keys, in any `language`. */
export function createLocalizedApp(page, language) {
  const catalogue = flattenCatalogue(readCatalogue(language));

  /** Matches the translation of `key` with any placeholder values, followed by `ending`. */
  function createPattern(key, ending = '([\\s,]|$)') {
    const literals = catalogue
      .get(key)
      .split(/{{.*?}}/)
      .map((literal) => literal.replace(/[.*+?^$()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s'));
    return new RegExp(`^${literals.join('.+')}${ending}`);
  }

  function getControls(role, key) {
    return page.getByRole(role, { name: createPattern(key) });
  }

  // An open dialog comes last in the document.
  function getControl(role, key) {
    return getControls(role, key).last();
  }

  return {
    getControls,
    getControl,
    getText: (key) => page.getByText(createPattern(key)).filter({ visible: true }).last(),
    getHeading: (key) => getControl('heading', key),
    getButton: (key) => getControl('button', key),
    getExactButton: (key) => page.getByRole('button', { name: createPattern(key, '$') }),
    pressButton: (key) => getControl('button', key).click(),
    selectTab: (key) => getControl('tab', key).click(),
    fillField: (key, text) => getControl('textbox', key).fill(text),
  };
}
