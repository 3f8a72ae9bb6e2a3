const LATIN_BY_NATIVE_CHARACTER = new Map([
  ...Array.from('٠١٢٣٤٥٦٧٨٩', (arabicDigit, value) => [arabicDigit, String(value)]),
  ...Array.from('۰۱۲۳۴۵۶۷۸۹', (persianDigit, value) => [persianDigit, String(value)]),
  ['\u066b', '.'],
  ['\u066c', ','],
]);
const NATIVE_CHARACTER_PATTERN = /[\u0660-\u0669\u066b\u066c\u06f0-\u06f9]/g;

/** Hermes on iOS ignores the `nu` locale extension, and formats Arabic and Persian natively. */
export function convertToLatinDigits(formattedText) {
  return formattedText.replace(NATIVE_CHARACTER_PATTERN, (character) =>
    LATIN_BY_NATIVE_CHARACTER.get(character),
  );
}
