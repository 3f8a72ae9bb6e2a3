// Each check compares a flattened `translation` with the flattened `english` catalogue, and returns
// one line for every problem.
import { getLanguage } from '@perron/locales/languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{.*?}}/g;
const SAMPLE_COUNTS = [...Array(200).keys()];
const PROPER_NAMES =
  /Perron|PayPal|Sentry|OpenStreetMap|Limburg|Intercity direct|Bancontact|Sofort|iDEAL/g;
// Languages in Latin script share single words with English, such as "ticket" and "tram".
const MIN_COPIED_WORD_COUNT = { latin: 3, other: 1 };

export function removePluralSuffix(key) {
  return key.replace(PLURAL_SUFFIX, '');
}

function getExpectedKeys(tag, english) {
  const { pluralCategories } = new Intl.PluralRules(tag).resolvedOptions();
  const keys = [...english.keys()].flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((form) => `${removePluralSuffix(key)}_${form}`)
      : [key],
  );
  return new Set(keys);
}

/** Pairs each translated text with its English source; a plural form pairs with `_other`. */
function pairTexts(english, translation) {
  return [...translation]
    .map(([key, text]) => ({
      key,
      text,
      source: english.get(key.replace(PLURAL_SUFFIX, '_other')),
    }))
    .filter(({ source }) => source !== undefined);
}

/** Finds missing keys, which include the missing plural forms of language `tag`. */
export function findMissingKeys(tag, english, translation) {
  return [...getExpectedKeys(tag, english)].filter((key) => !translation.get(key)?.trim());
}

export function findUnknownKeys(tag, english, translation) {
  const expectedKeys = getExpectedKeys(tag, english);
  return [...translation.keys()].filter((key) => !expectedKeys.has(key));
}

/** A form that stands for one number only, such as the Arabic dual, can spell it out. */
function isCountOptional(tag, key) {
  const form = PLURAL_SUFFIX.exec(key)?.[1];
  if (!form) return false;
  const pluralRules = new Intl.PluralRules(tag);
  return SAMPLE_COUNTS.filter((count) => pluralRules.select(count) === form).length === 1;
}

function listPlaceholders(text, ignoresCount) {
  const placeholders = new Set(text.match(PLACEHOLDER));
  if (ignoresCount) placeholders.delete('{{count}}');
  return [...placeholders].sort().join(' ');
}

export function findChangedPlaceholders(tag, english, translation) {
  return pairTexts(english, translation).flatMap(({ key, text, source }) => {
    const ignoresCount = isCountOptional(tag, key);
    const expected = listPlaceholders(source, ignoresCount);
    return listPlaceholders(text, ignoresCount) === expected
      ? []
      : [`${key}: expected ${expected || 'none'}`];
  });
}

function listWords(text) {
  return (
    text
      .replace(PLACEHOLDER, ' ')
      .replace(PROPER_NAMES, ' ')
      .toLowerCase()
      .match(/\p{sc=Latin}{2,}/gu) ?? []
  );
}

function listPhrases(text, wordCount) {
  const words = listWords(text);
  return (
    words
      .slice(wordCount - 1)
      .map((_word, index) => words.slice(index, index + wordCount).join(' '))
      // Symbols such as km, min and QR are international.
      .filter((phrase) => phrase.length > 3)
  );
}

export function findEnglishText(tag, english, translation) {
  const wordCount = MIN_COPIED_WORD_COUNT[getLanguage(tag).script] ?? MIN_COPIED_WORD_COUNT.other;
  return pairTexts(english, translation).flatMap(({ key, text, source }) => {
    const sourcePhrases = listPhrases(source, wordCount);
    const copiedPhrase = listPhrases(text, wordCount).find((phrase) =>
      sourcePhrases.includes(phrase),
    );
    return copiedPhrase ? [`${key}: ${copiedPhrase}`] : [];
  });
}
