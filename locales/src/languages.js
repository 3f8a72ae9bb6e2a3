export const DEFAULT_LANGUAGE = 'en';

const RIGHT_TO_LEFT_SCRIPTS = ['arabic', 'hebrew'];
const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

// Deprecated ISO 639 codes that Android still reports, and the other codes for Norwegian.
const LANGUAGE_ALIASES = new Map([
  ['iw', 'he'],
  ['in', 'id'],
  ['no', 'nb'],
  ['nn', 'nb'],
]);

function defineLanguage(tag, nativeName, englishName, script = 'latin') {
  const direction = RIGHT_TO_LEFT_SCRIPTS.includes(script) ? 'rtl' : 'ltr';
  return { tag, nativeName, englishName, script, direction };
}

export const LANGUAGES = [
  defineLanguage('nl', 'Nederlands', 'Dutch'),
  defineLanguage('en', 'English', 'English'),
  defineLanguage('de', 'Deutsch', 'German'),
  defineLanguage('fr', 'Français', 'French'),
  defineLanguage('es', 'Español', 'Spanish'),
  defineLanguage('it', 'Italiano', 'Italian'),
  defineLanguage('pt', 'Português', 'Portuguese'),
  defineLanguage('ar', 'العربية', 'Arabic', 'arabic'),
  defineLanguage('zh-Hans', '简体中文', 'Chinese (Simplified)', 'simplifiedChinese'),
  defineLanguage('zh-Hant', '繁體中文', 'Chinese (Traditional)', 'traditionalChinese'),
  defineLanguage('ja', '日本語', 'Japanese', 'japanese'),
  defineLanguage('ko', '한국어', 'Korean', 'korean'),
  defineLanguage('tr', 'Türkçe', 'Turkish'),
  defineLanguage('pl', 'Polski', 'Polish'),
  defineLanguage('uk', 'Українська', 'Ukrainian', 'cyrillic'),
  defineLanguage('ru', 'Русский', 'Russian', 'cyrillic'),
  defineLanguage('ro', 'Română', 'Romanian'),
  defineLanguage('bg', 'Български', 'Bulgarian', 'cyrillic'),
  defineLanguage('el', 'Ελληνικά', 'Greek', 'greek'),
  defineLanguage('hu', 'Magyar', 'Hungarian'),
  defineLanguage('cs', 'Čeština', 'Czech'),
  defineLanguage('sk', 'Slovenčina', 'Slovak'),
  defineLanguage('sl', 'Slovenščina', 'Slovenian'),
  defineLanguage('hr', 'Hrvatski', 'Croatian'),
  defineLanguage('sr', 'Српски', 'Serbian', 'cyrillic'),
  defineLanguage('sq', 'Shqip', 'Albanian'),
  defineLanguage('lt', 'Lietuvių', 'Lithuanian'),
  defineLanguage('lv', 'Latviešu', 'Latvian'),
  defineLanguage('et', 'Eesti', 'Estonian'),
  defineLanguage('fi', 'Suomi', 'Finnish'),
  defineLanguage('sv', 'Svenska', 'Swedish'),
  defineLanguage('da', 'Dansk', 'Danish'),
  defineLanguage('nb', 'Norsk bokmål', 'Norwegian'),
  defineLanguage('fy', 'Frysk', 'Frisian'),
  defineLanguage('ca', 'Català', 'Catalan'),
  defineLanguage('id', 'Bahasa Indonesia', 'Indonesian'),
  defineLanguage('ms', 'Bahasa Melayu', 'Malay'),
  defineLanguage('vi', 'Tiếng Việt', 'Vietnamese'),
  defineLanguage('th', 'ไทย', 'Thai', 'thai'),
  defineLanguage('hi', 'हिन्दी', 'Hindi', 'devanagari'),
  defineLanguage('fa', 'فارسی', 'Persian', 'arabic'),
  defineLanguage('ur', 'اردو', 'Urdu', 'arabic'),
  defineLanguage('he', 'עברית', 'Hebrew', 'hebrew'),
  defineLanguage('sw', 'Kiswahili', 'Swahili'),
];

export const LANGUAGE_TAGS = LANGUAGES.map((language) => language.tag);

const LANGUAGES_BY_TAG = new Map(LANGUAGES.map((language) => [language.tag, language]));

/** Returns the entry of LANGUAGES for `tag`, or English if `tag` is unsupported. */
export function getLanguage(tag) {
  return LANGUAGES_BY_TAG.get(tag) ?? LANGUAGES_BY_TAG.get(DEFAULT_LANGUAGE);
}

function getCatalogueTag(locale) {
  const [languageCode, ...subtags] = locale.toLowerCase().split(/[-_]/);
  if (languageCode !== 'zh') return LANGUAGE_ALIASES.get(languageCode) ?? languageCode;

  // An explicit script subtag takes precedence over the region: zh-Hans-HK is Simplified.
  const isTraditional =
    !subtags.includes('hans') &&
    subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag));
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/**
 * Returns the tag of the first supported language in `preferredLocales` (one BCP 47 tag, or an
 * array in order of preference), or English if none is supported.
 */
export function matchLanguage(preferredLocales) {
  const tags = [preferredLocales].flat().filter(Boolean).map(getCatalogueTag);
  return tags.find((tag) => LANGUAGES_BY_TAG.has(tag)) ?? DEFAULT_LANGUAGE;
}

function normalizeName(name) {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** Returns the languages whose native or English name contains `query`, ignoring case and accents. */
export function searchLanguages(query) {
  const normalizedQuery = normalizeName(query);
  return LANGUAGES.filter(({ nativeName, englishName }) =>
    [nativeName, englishName].some((name) => normalizeName(name).includes(normalizedQuery)),
  );
}
