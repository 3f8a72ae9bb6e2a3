import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import Icon from '../Icon';
import Row from '../Row';
import Typography from '../Typography';
import { describePlatform, hasPlatformChanged } from './platformTexts';

/** The station's platform sign. A differing `plannedPlatform` is struck through before it. */
export default function PlatformSign({ mode, platform, plannedPlatform, large = false }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!platform) return null;

  const label = describePlatform({ mode, platform, plannedPlatform }, t);
  return (
    <Row accessible role="img" aria-label={label} gap={3}>
      {hasPlatformChanged({ platform, plannedPlatform }) && (
        <>
          <Typography variant="label" color="accentText" style={styles.replaced}>
            {plannedPlatform}
          </Typography>
          <Icon name="arrow-forward" size={13} color="accentText" />
        </>
      )}
      <View dir="ltr" style={[styles.sign, large && styles.large, { direction: 'ltr' }]}>
        <View style={styles.notch} />
        <Typography variant={large ? 'title' : 'label'} weight="bold" color="onFill">
          {platform}
        </Typography>
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sign: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    paddingTop: 2,
    borderRadius: 6,
    backgroundColor: colors.sign,
  },
  large: { minWidth: 38, minHeight: 38, borderRadius: 8 },
  notch: {
    position: 'absolute',
    top: 3,
    start: 3,
    width: 4,
    height: 4,
    borderRadius: 1,
    backgroundColor: colors.onFill,
  },
  replaced: { textDecorationLine: 'line-through' },
}));
