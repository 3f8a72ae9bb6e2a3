import { ALIASES_BY_NAME } from './aliases.js';
import { normalizeText, splitWords } from './tokenize.js';

const MAX_WORD_COUNT = 8;
const MIN_PARTIAL_ALIAS_LENGTH = 5;
const MIN_SPLIT_LENGTH = 3;
const MAX_SPLIT_WORD_LENGTH = 24;
const FILLER_WORD = /^(de|het|the|van|in|of|te|aan|ad|ns|halte|stop|station|\d{1,4}[a-z]?)$/;

const ALIASES = Object.entries(ALIASES_BY_NAME)
  .flatMap(([name, aliases]) =>
    aliases.split('|').map((alias) => ({ name: normalizeText(name), alias: normalizeText(alias) })),
  )
  .sort((first, second) => second.alias.length - first.alias.length);
const NAMES_BY_ALIAS = new Map(ALIASES.map(({ alias, name }) => [alias, name]));

// Only a Latin alias needs word boundaries: Chinese, Japanese and Thai have no spaces.
const ALIAS_PATTERN = new RegExp(
  ALIASES.map(({ alias }) => (/^[a-z]/.test(alias) ? `\\b${alias}\\b` : alias)).join('|'),
  'g',
);

/** Returns the word lists to look up for `query`: as typed, and with its aliases replaced. */
export function getQueryVariants(query) {
  const text = normalizeText(query);
  const translated = text.replace(ALIAS_PATTERN, (alias) => ` ${NAMES_BY_ALIAS.get(alias)} `);
  const canBePartialAlias = text.length >= MIN_PARTIAL_ALIAS_LENGTH || /^[^a-z]{2}/.test(text);
  const completions = canBePartialAlias
    ? ALIASES.filter(({ alias }) => alias.startsWith(text))
    : [];
  const texts = new Set([text, translated, ...completions.map(({ name }) => name)]);
  return [...texts]
    .map((variant) => splitWords(variant).slice(0, MAX_WORD_COUNT))
    .filter((words) => words.length > 0);
}

function getJoinedVariants(words) {
  return words.slice(1).map((word, index) => words.toSpliced(index, 2, words[index] + word));
}

function getSplitVariants([word, ...otherWords]) {
  if (word.length > MAX_SPLIT_WORD_LENGTH) return [];
  const variants = [];
  for (let index = MIN_SPLIT_LENGTH; index <= word.length - MIN_SPLIT_LENGTH; index++) {
    variants.push([word.slice(0, index), word.slice(index), ...otherWords]);
  }
  return variants;
}

/** Returns `words` with one space more or fewer: "rijks museum", "denhaag". */
export function getRespacedVariants(words) {
  return [...getJoinedVariants(words), ...getSplitVariants(words)];
}

/** Returns `words` without house numbers and filler words, if that leaves something else. */
export function getShortenedVariants(words) {
  const keywords = words.filter((word) => !FILLER_WORD.test(word));
  const postcodes = keywords.filter((word) => /^\d{4}[a-z]{2}$/.test(word));
  return [keywords, postcodes].filter(({ length }) => length > 0 && length < words.length);
}
