import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { getDisplayedTexts } from '@perron/locales/displayedText';
import { LANGUAGES } from '@perron/locales/languages';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const OUTPUT_DIRECTORY = new URL('../assets/fonts/', import.meta.url);

// The Chinese, Japanese and Korean fonts are 5 to 11 MB a weight, so they are subset.
const SOURCES = {
  arabic: { packageName: 'noto-sans-arabic', family: 'NotoSansArabic' },
  devanagari: { packageName: 'noto-sans-devanagari', family: 'NotoSansDevanagari' },
  hebrew: { packageName: 'noto-sans-hebrew', family: 'NotoSansHebrew' },
  thai: { packageName: 'noto-sans-thai', family: 'NotoSansThai' },
  japanese: { packageName: 'noto-sans-jp', family: 'NotoSansJP', isSubset: true },
  korean: { packageName: 'noto-sans-kr', family: 'NotoSansKR', isSubset: true },
  simplifiedChinese: { packageName: 'noto-sans-sc', family: 'NotoSansSC', isSubset: true },
  traditionalChinese: { packageName: 'noto-sans-tc', family: 'NotoSansTC', isSubset: true },
};

// U+0020 to U+00FF, for the Dutch names that are interpolated into sentences.
const LATIN_1_TEXT = Array.from({ length: 224 }, (_, index) =>
  String.fromCharCode(32 + index),
).join('');

function readSourceFont({ packageName, family }, weight) {
  return readFile(
    require.resolve(`@expo-google-fonts/${packageName}/${weight}/${family}_${weight}.ttf`),
  );
}

/** Writes `font` as `fileName`: the glyphs for `text`, or every glyph if `text` is null. */
async function writeFont(fileName, font, text) {
  const output = text === null ? font : await subsetFont(font, text, { targetFormat: 'truetype' });
  await writeFile(new URL(fileName, OUTPUT_DIRECTORY), output);
  console.log(`${fileName}: ${Math.ceil(output.length / 1024)} KB`);
}

for (const [script, source] of Object.entries(SOURCES)) {
  const languages = LANGUAGES.filter((language) => language.script === script);
  const names = languages.map((language) => language.nativeName).join('');
  const text = source.isSubset
    ? LATIN_1_TEXT + languages.flatMap((language) => getDisplayedTexts(language.tag)).join('')
    : null;

  await writeFont(`${script}-regular.ttf`, await readSourceFont(source, '400Regular'), text);
  await writeFont(`${script}-bold.ttf`, await readSourceFont(source, '600SemiBold'), text);
  // A third weight, because iOS registers only one font per PostScript name.
  await writeFont(`${script}-names.ttf`, await readSourceFont(source, '500Medium'), names);
  await copyFile(
    require.resolve(`@expo-google-fonts/${source.packageName}/LICENSE_FONT`),
    new URL(`${script}-license.txt`, OUTPUT_DIRECTORY),
  );
}
