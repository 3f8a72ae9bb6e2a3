import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeAlert } from '../../guidance/describeAlert';
import { useGuidedTrip } from '../../guidance/useGuidedTrip';
import { useFormatters } from '../../i18n/useFormatters';
import { CONTROL_HEIGHT, GUTTER } from '../../theme/metrics';
import { useIsLargeText } from '../../theme/useFontScale';
import { useTheme } from '../../theme/useTheme';
import Decoration from '../Decoration';
import Icon from '../Icon';
import Touchable from '../Touchable';
import Typography from '../Typography';
import { findMostUrgentAlert } from './findMostUrgentAlert';

const VERTICAL_PADDING = 8;

/** Summarises the guided trip on other screens. It renders nothing while there is none. */
export default function GuidanceStrip({ topInset = 0, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDuration, formatSpokenDuration } = useFormatters();
  const isLargeText = useIsLargeText();
  const trip = useGuidedTrip();
  if (!trip) return null;

  const { phase, leg, target, disruption } = trip.progress;
  const alert = findMostUrgentAlert(trip.dueAlerts);
  const caption = alert ? describeAlert(alert).title : t(`guidancePhases.${phase}`);
  const hasCountdown = phase !== 'arrived' && !disruption;
  const countdown = hasCountdown && formatDuration(target.remainingMinutes);
  const spokenCountdown = hasCountdown && formatSpokenDuration(target.remainingMinutes);

  return (
    <Touchable
      aria-label={[t('guidance.title'), caption, target.label, spokenCountdown]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={[
        styles.strip,
        {
          paddingTop: topInset + VERTICAL_PADDING,
          backgroundColor: alert ? colors.accent : colors.sign,
        },
      ]}
    >
      <Decoration>
        <Icon name={alert ? 'notifications' : leg.mode} size={24} color="onFill" />
      </Decoration>
      <View style={styles.texts}>
        <Typography variant="tag" weight="medium" color="onFill">
          {caption}
        </Typography>
        <Typography variant="label" color="onFill">
          {isLargeText && countdown ? `${target.label} · ${countdown}` : target.label}
        </Typography>
      </View>
      {countdown && !isLargeText && (
        <Typography tabular variant="header" weight="bold" color="onFill">
          {countdown}
        </Typography>
      )}
      <Icon name="chevron-forward" size={18} color="onFill" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingBottom: VERTICAL_PADDING,
  },
  texts: { flex: 1 },
});
