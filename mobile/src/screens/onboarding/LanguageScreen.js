import { useTranslation } from 'react-i18next';
import LanguagePicker from '../../components/LanguagePicker';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';

export default function LanguageScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('language.title')} onBack={navigation.goBack} />}>
      <LanguagePicker />
    </Screen>
  );
}
