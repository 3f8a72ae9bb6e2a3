import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { getLanguage } from '@perron/locales/languages';
import { loadAsync, useFonts } from 'expo-font';
import { SCRIPT_FONTS } from './scriptFonts';

const INTER_FONTS = {
  'inter-regular': Inter_400Regular,
  'inter-medium': Inter_500Medium,
  'inter-semibold': Inter_600SemiBold,
  'inter-bold': Inter_700Bold,
};
const SCRIPT_WEIGHTS = { regular: 'regular', medium: 'regular', semibold: 'bold', bold: 'bold' };
const NATIVE_NAME_FONTS = Object.fromEntries(
  Object.entries(SCRIPT_FONTS).map(([script, fonts]) => [`${script}-names`, fonts.names]),
);

// Latin letters, punctuation, bidi controls, currency signs, arrows and mathematical operators.
const LATIN_TEXT_PATTERN = /^[\s\u0020-\u024f\u2000-\u22ff]+$/;

/** Loads Inter, and the fonts for the script of language `tag` if Inter does not cover it. */
export function loadFonts(tag) {
  const { script } = getLanguage(tag);
  const fonts = SCRIPT_FONTS[script];
  return loadAsync({
    ...INTER_FONTS,
    ...(fonts && { [`${script}-regular`]: fonts.regular, [`${script}-bold`]: fonts.bold }),
  });
}

/**
 * Returns the font family for language `tag`. If `text` is a string of Latin characters only, such
 * as a stop name, time or price, the family is Inter in every language.
 */
export function getFontFamily(tag, weight, text) {
  const { script } = getLanguage(tag);
  const usesInter =
    !SCRIPT_FONTS[script] || (typeof text === 'string' && LATIN_TEXT_PATTERN.test(text));
  return usesInter ? `inter-${weight}` : `${script}-${SCRIPT_WEIGHTS[weight]}`;
}

/**
 * Loads the subsets that hold only the languages' native names, a few kilobytes each. Returns a
 * function from a language tag to the font family for its native name.
 */
export function useNativeNameFonts() {
  const [isLoaded] = useFonts(NATIVE_NAME_FONTS);
  return (tag) => {
    const { script } = getLanguage(tag);
    return isLoaded && SCRIPT_FONTS[script] ? `${script}-names` : 'inter-medium';
  };
}
