import { findLowerBound } from '../collections/binarySearch.js';
import { getTerm } from './termList.js';
import { expandWord } from './tokenize.js';

export const EXACT_QUALITY = 1;
const PREFIX_FACTOR = 0.75;
const TYPO_QUALITY = 0.55;
const MIN_TYPO_LENGTH = 4;

// `terms` is a sorted term list, so the terms that share a prefix are one range `{ start, end }`.

function findPrefixRange(terms, prefix, range) {
  const start = findLowerBound(range.start, range.end, (term) => getTerm(terms, term) < prefix);
  const hasPrefix = (term) => getTerm(terms, term).startsWith(prefix);
  const isEmpty = start === range.end || !hasPrefix(start);
  return { start, end: isEmpty ? start : findLowerBound(start, range.end, hasPrefix) };
}

function findPrefixMatches(terms, prefix, range, quality) {
  const { start, end } = findPrefixRange(terms, prefix, range);
  if (start === end) return [];
  const matches = [{ start, end, quality: quality * PREFIX_FACTOR }];
  if (getTerm(terms, start) === prefix) matches.push({ start, end: start + 1, quality });
  return matches;
}

/** Splits the range of the terms that start with `prefix` by their next character. */
function* getBranches(terms, prefix, range) {
  let start = getTerm(terms, range.start) === prefix ? range.start + 1 : range.start;
  while (start < range.end) {
    const branchPrefix = getTerm(terms, start).slice(0, prefix.length + 1);
    const branch = findPrefixRange(terms, branchPrefix, { start, end: range.end });
    yield { prefix: branchPrefix, ...branch };
    start = branch.end;
  }
}

/** Matches `word` with one deletion, transposition, substitution or insertion. */
function findTypoMatches(terms, word, allTerms) {
  const matches = [];
  const addMatches = (text, range) =>
    matches.push(...findPrefixMatches(terms, text, range, TYPO_QUALITY));
  let range = allTerms;
  for (let index = 0; index < word.length && range.start < range.end; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index + 1);
    addMatches(head + tail, range);
    if (tail) addMatches(head + tail[0] + word[index] + tail.slice(1), range);
    for (const branch of getBranches(terms, head, range)) {
      if (tail) addMatches(branch.prefix + tail, branch);
      addMatches(branch.prefix + word[index] + tail, branch);
    }
    range = findPrefixRange(terms, head + word[index], range);
  }
  return matches;
}

/** Returns the ranges of terms that `word` matches, as `{ start, end, quality }`, best first. */
export function findTermMatches(terms, word, allowsTypo) {
  const allTerms = { start: 0, end: terms.offsets.length - 1 };
  const matches = [...new Set([word, expandWord(word)])].flatMap((form) =>
    findPrefixMatches(terms, form, allTerms, EXACT_QUALITY),
  );
  // A number with one digit changed is another postcode, not a typo.
  if (allowsTypo && word.length >= MIN_TYPO_LENGTH && !/^\d/.test(word)) {
    matches.push(...findTypoMatches(terms, word, allTerms));
  }
  return matches.sort((first, second) => second.quality - first.quality);
}
