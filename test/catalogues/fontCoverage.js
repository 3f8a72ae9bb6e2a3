import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as parseFont } from 'fontkit';
import { getDisplayedTexts } from '@perron/locales/displayedText';
import { getLanguage } from '@perron/locales/languages';
import { isLatinText } from '@perron/locales/latinText';

const require = createRequire(import.meta.url);
const INTER_FILE = '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
const INTER_SCRIPTS = ['latin', 'greek', 'cyrillic'];
const INVISIBLE_CHARACTERS = /[\s\p{Default_Ignorable_Code_Point}]/gu;

function findMissingCharacters(fontFile, texts) {
  const font = parseFont(readFileSync(require.resolve(fontFile)));
  const characters = [...new Set(texts.join('').replace(INVISIBLE_CHARACTERS, ''))];
  return characters.filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0)));
}

/** Returns the characters of language `tag` that one of its shipped fonts has no glyph for. */
export function findMissingGlyphs(tag) {
  const { script, nativeName } = getLanguage(tag);
  const texts = getDisplayedTexts(tag);
  if (INTER_SCRIPTS.includes(script)) return findMissingCharacters(INTER_FILE, texts);

  const scriptTexts = texts.filter((text) => !isLatinText(text));
  const filePrefix = `@perron/mobile/assets/fonts/${script}`;
  const characters = new Set([
    ...findMissingCharacters(INTER_FILE, texts.filter(isLatinText)),
    ...findMissingCharacters(`${filePrefix}-regular.ttf`, scriptTexts),
    ...findMissingCharacters(`${filePrefix}-bold.ttf`, scriptTexts),
    ...findMissingCharacters(`${filePrefix}-names.ttf`, [nativeName]),
  ]);
  return [...characters];
}
