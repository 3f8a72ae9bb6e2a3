import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import LanguagePicker from '../../components/LanguagePicker';
import Typography from '../../components/Typography';
import OnboardingPage from './OnboardingPage';

const APP_NAME = 'Perron';

export default function LanguageStep({ onDone }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Typography variant="detail" color="muted" align="center">
        {t('onboarding.next')}
      </Typography>
      <Button label={t('common.continue')} onPress={onDone} />
    </>
  );
  return (
    <OnboardingPage footer={footer}>
      <View style={styles.brand}>
        <Typography role="heading" variant="hero" align="center">
          {APP_NAME}
        </Typography>
        <Typography color="muted" align="center">
          {t('onboarding.tagline')}
        </Typography>
      </View>
      <Typography role="heading" aria-level={2} variant="header">
        {t('onboarding.chooseLanguage')}
      </Typography>
      <LanguagePicker />
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  brand: { gap: 4, marginBottom: 10 },
});
