import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { getLanguage } from '@perron/locales/languages';
import { isLatinText } from '@perron/locales/latinText';
import { loadAsync, useFonts } from 'expo-font';
import { SCRIPT_FONTS } from './scriptFonts';

const INTER_FONTS = {
  'inter-regular': Inter_400Regular,
  'inter-medium': Inter_500Medium,
  'inter-semibold': Inter_600SemiBold,
  'inter-bold': Inter_700Bold,
};
const SCRIPT_WEIGHTS = { regular: 'regular', medium: 'regular', semibold: 'bold', bold: 'bold' };
// iOS clips the top of a line that is too low for the font's descent plus its stacked marks.
const MIN_LINE_HEIGHT_RATIOS = { arabic: 1.7, devanagari: 1.4, thai: 1.5 };
const NATIVE_NAME_FONTS = Object.fromEntries(
  Object.entries(SCRIPT_FONTS).map(([script, fonts]) => [`${script}-names`, fonts.names]),
);

/** Loads Inter, and the fonts for the script of language `tag` if Inter does not cover it. */
export function loadFonts(tag) {
  const { script } = getLanguage(tag);
  const fonts = SCRIPT_FONTS[script];
  return loadAsync({
    ...INTER_FONTS,
    ...(fonts && { [`${script}-regular`]: fonts.regular, [`${script}-bold`]: fonts.bold }),
  });
}

/** Returns the font family for language `tag`, or Inter if the optional `text` is all Latin. */
export function getFontFamily(tag, weight, text) {
  const { script } = getLanguage(tag);
  const isPrimitive = ['string', 'number'].includes(typeof text);
  const usesInter = !SCRIPT_FONTS[script] || (isPrimitive && isLatinText(String(text)));
  return usesInter ? `inter-${weight}` : `${script}-${SCRIPT_WEIGHTS[weight]}`;
}

/** Returns the lowest line height at which `fontFamily` is not clipped, or 0 if any height fits. */
export function getMinLineHeight(fontFamily, fontSize) {
  const [script] = fontFamily.split('-');
  return Math.round(fontSize * (MIN_LINE_HEIGHT_RATIOS[script] ?? 0));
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
