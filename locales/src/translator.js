import { createInstance } from 'i18next';
import { createFormatters } from './formatters.js';
import { DEFAULT_LANGUAGE, getLanguage } from './languages.js';

const NAMESPACE = 'translation';
// The rules of a bare `pt` are Brazilian, in which 0 is singular.
const I18NEXT_CODES = { pt: 'pt-PT' };
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

// Without isolates, the bidi algorithm reorders the punctuation of a value such as
// "'s-Hertogenbosch (3a)" inside a right-to-left sentence.
const bidiFormatter = {
  type: 'formatter',
  format(value, _format, tag) {
    if (value == null || getLanguage(tag).direction === 'ltr') return value;
    return `${FIRST_STRONG_ISOLATE}${value}${POP_DIRECTIONAL_ISOLATE}`;
  },
};

function getI18nextCode(tag) {
  return I18NEXT_CODES[tag] ?? tag;
}

/**
 * Creates the i18next instance of the app or the server. `loadCatalogue(tag)` returns a parsed
 * catalogue, and is called once per language, on first use.
 */
export function createTranslators(loadCatalogue, plugins = []) {
  const i18n = createInstance();
  [bidiFormatter, ...plugins].forEach((plugin) => i18n.use(plugin));
  i18n.init({
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    load: 'currentOnly',
    initAsync: false,
    resources: { [DEFAULT_LANGUAGE]: { [NAMESPACE]: loadCatalogue(DEFAULT_LANGUAGE) } },
    // React and Eta escape on output.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });

  function loadLanguage(tag) {
    const code = getI18nextCode(tag);
    if (i18n.hasResourceBundle(code, NAMESPACE)) return;
    i18n.addResourceBundle(code, NAMESPACE, loadCatalogue(tag));
  }

  function getTranslator(tag) {
    loadLanguage(tag);
    return i18n.getFixedT(getI18nextCode(tag));
  }

  function changeLanguage(tag) {
    loadLanguage(tag);
    return i18n.changeLanguage(getI18nextCode(tag));
  }

  // Constructing Intl formats is slow on Hermes, so they are cached per language.
  const formattersByTag = new Map();

  function getFormatters(tag) {
    if (!formattersByTag.has(tag)) {
      formattersByTag.set(tag, createFormatters(tag, getTranslator(tag)));
    }
    return formattersByTag.get(tag);
  }

  return { i18n, changeLanguage, getTranslator, getFormatters };
}
