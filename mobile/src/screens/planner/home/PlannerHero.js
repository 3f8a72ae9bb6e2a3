import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Decoration from '../../../components/Decoration';
import Logo from '../../../components/Logo';
import Typography from '../../../components/Typography';
import { useUser } from '../../../stores/authStore';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { GUTTER, RADIUS } from '../../../theme/metrics';

const FORM_OVERLAP = 72;

/** The green band at the top of the planner. The next sibling overlaps its lower part. */
export default function PlannerHero() {
  const { t } = useTranslation();
  const styles = useStyles();
  const firstName = useUser()?.displayName?.split(' ')[0];
  return (
    <View style={styles.hero}>
      <Decoration>
        <Logo outlined size={46} />
      </Decoration>
      <View style={styles.texts}>
        <Typography variant="detail" weight="medium" color="onFill">
          {firstName ? t('planner.greeting', { name: firstName }) : t('planner.welcome')}
        </Typography>
        <Typography role="heading" variant="title" color="onFill">
          {t('planner.title')}
        </Typography>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: -GUTTER,
    marginBottom: -FORM_OVERLAP,
    paddingHorizontal: GUTTER,
    paddingTop: 10,
    paddingBottom: FORM_OVERLAP,
    borderBottomStartRadius: RADIUS.sheet,
    borderBottomEndRadius: RADIUS.sheet,
    backgroundColor: colors.primary,
  },
  texts: { flex: 1 },
}));
