import { normalizeDigits } from '@perron/rules/digits';

// Abbreviations and translations that are no prefix of their Dutch word; prefixes match anyway.
const SYNONYMS = new Map(
  Object.entries({
    centraal: ['cs', 'central', 'centrale', 'hbf', 'hauptbahnhof'],
    station: ['stn', 'bahnhof', 'gare', 'estacion', 'stazione'],
    sint: ['st', 'saint'],
    centrum: ['center', 'centre', 'zentrum'],
    ziekenhuis: ['zkh', 'hospital', 'krankenhaus'],
    universiteit: ['university', 'universitat'],
    airport: ['luchthaven', 'vliegveld', 'flughafen', 'aeroport', 'aeropuerto'],
    noord: ['north'],
    oost: ['east'],
    zuid: ['south'],
    eerste: ['1e'],
    tweede: ['2e'],
    derde: ['3e'],
  }).flatMap(([word, synonyms]) => synonyms.map((synonym) => [synonym, word])),
);

/** Lower-cases `text`, strips accents and punctuation, and joins the halves of a postcode. */
export function normalizeText(text) {
  return normalizeDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’‘`]/gu, '')
    .replaceAll('ß', 'ss')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .replace(/\b(\d{4}) ([a-z]{1,2})\b/, '$1$2')
    .trim();
}

export function splitWords(normalizedText) {
  return normalizedText.split(' ').filter(Boolean);
}

/** Returns the form under which a normalized word is indexed: "cs" becomes "centraal". */
export function expandWord(word) {
  return (
    SYNONYMS.get(word) ??
    word
      .replace(/str$/, 'straat')
      .replace(/pln$/, 'plein')
      .replace(/(?<=.{5})ln$/, 'laan')
  );
}

export function getIndexTerms(text) {
  return splitWords(normalizeText(text)).map(expandWord);
}
