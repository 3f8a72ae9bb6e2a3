import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import Decoration from '../../components/Decoration';
import IconCircle from '../../components/IconCircle';
import Typography from '../../components/Typography';
import { usePermission } from '../../hooks/usePermission';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/metrics';
import OnboardingPage from './OnboardingPage';

export default function PermissionStep({ serviceName, icon, title, reason, allowLabel, onDone }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { requestPermission } = usePermission(serviceName);
  const footer = (
    <>
      <Button label={allowLabel} onPress={() => requestPermission().finally(onDone)} />
      <Button small variant="plain" label={t('onboarding.skip')} onPress={onDone} />
    </>
  );
  return (
    <OnboardingPage footer={footer}>
      <View style={styles.body}>
        <Decoration omitWhenNarrow>
          <View style={[styles.ring, styles.outerRing]}>
            <View style={[styles.ring, styles.middleRing]}>
              <IconCircle icon={icon} size={96} background="primary" foreground="onFill" />
            </View>
          </View>
        </Decoration>
        <Typography role="heading" variant="hero" align="center">
          {title}
        </Typography>
        <Typography color="muted" align="center">
          {reason}
        </Typography>
      </View>
    </OnboardingPage>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: { flexGrow: 1, justifyContent: 'center', gap: 10, paddingHorizontal: 8, paddingBottom: 24 },
  ring: { padding: 26, borderRadius: RADIUS.pill },
  outerRing: { alignSelf: 'center', marginBottom: 18, backgroundColor: colors.selected },
  middleRing: { backgroundColor: colors.primaryTint },
}));
