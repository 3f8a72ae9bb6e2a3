// Latin letters, punctuation, bidi controls, currency signs, arrows and mathematical operators.
const LATIN_TEXT_PATTERN = /^[\s\u0020-\u024f\u2000-\u22ff]+$/;

/** Tells whether `text`, such as a stop name, time or price, is set in Inter in every language. */
export function isLatinText(text) {
  return LATIN_TEXT_PATTERN.test(text);
}
