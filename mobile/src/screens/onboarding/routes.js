import LanguageScreen from './LanguageScreen';

export default { Language: LanguageScreen };
