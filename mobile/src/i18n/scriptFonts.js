// Noto Sans for the scripts that Inter lacks. mobile/tools/buildFonts.js writes the files.
export const SCRIPT_FONTS = {
  arabic: {
    regular: require('../../assets/fonts/arabic-regular.ttf'),
    bold: require('../../assets/fonts/arabic-bold.ttf'),
    names: require('../../assets/fonts/arabic-names.ttf'),
  },
  devanagari: {
    regular: require('../../assets/fonts/devanagari-regular.ttf'),
    bold: require('../../assets/fonts/devanagari-bold.ttf'),
    names: require('../../assets/fonts/devanagari-names.ttf'),
  },
  hebrew: {
    regular: require('../../assets/fonts/hebrew-regular.ttf'),
    bold: require('../../assets/fonts/hebrew-bold.ttf'),
    names: require('../../assets/fonts/hebrew-names.ttf'),
  },
  japanese: {
    regular: require('../../assets/fonts/japanese-regular.ttf'),
    bold: require('../../assets/fonts/japanese-bold.ttf'),
    names: require('../../assets/fonts/japanese-names.ttf'),
  },
  korean: {
    regular: require('../../assets/fonts/korean-regular.ttf'),
    bold: require('../../assets/fonts/korean-bold.ttf'),
    names: require('../../assets/fonts/korean-names.ttf'),
  },
  simplifiedChinese: {
    regular: require('../../assets/fonts/simplifiedChinese-regular.ttf'),
    bold: require('../../assets/fonts/simplifiedChinese-bold.ttf'),
    names: require('../../assets/fonts/simplifiedChinese-names.ttf'),
  },
  thai: {
    regular: require('../../assets/fonts/thai-regular.ttf'),
    bold: require('../../assets/fonts/thai-bold.ttf'),
    names: require('../../assets/fonts/thai-names.ttf'),
  },
  traditionalChinese: {
    regular: require('../../assets/fonts/traditionalChinese-regular.ttf'),
    bold: require('../../assets/fonts/traditionalChinese-bold.ttf'),
    names: require('../../assets/fonts/traditionalChinese-names.ttf'),
  },
};
