// The code points of zero in the Arabic-Indic, Persian, Devanagari, Thai and full-width digits.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x0e50, 0xff10];

function normalizeDigit(character) {
  const codePoint = character.codePointAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
}

/** Replaces the digits that the supported languages' keyboards type with ASCII digits. */
export function normalizeDigits(text) {
  return Array.from(text, normalizeDigit).join('');
}
