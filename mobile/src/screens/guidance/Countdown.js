import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Row from '../../components/Row';
import Typography from '../../components/Typography';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsLargeText } from '../../theme/useFontScale';

const MAX_LARGE_MINUTES = 99;

/** The minutes until the next place, beside its name, time and delay. */
export default function Countdown({ progress: { phase, target } }) {
  const { t } = useTranslation();
  const { formatDuration, formatNumber, formatSpokenDuration, formatTime } = useFormatters();
  const isLargeText = useIsLargeText();
  // With large text the place is below the minutes, not beside them.
  const align = isLargeText ? 'start' : 'end';
  const { label, instant, delayMinutes, remainingMinutes } = target;
  return (
    <Row wrap spread gap={12}>
      <Row
        accessible
        role="timer"
        aria-label={formatSpokenDuration(remainingMinutes)}
        gap={4}
        style={styles.minutes}
      >
        {remainingMinutes > MAX_LARGE_MINUTES ? (
          <Typography variant="hero">{formatDuration(remainingMinutes)}</Typography>
        ) : (
          <>
            <Typography variant="countdown">{formatNumber(remainingMinutes)}</Typography>
            <Typography variant="title" weight="semibold" color="muted">
              {t('guidance.minuteUnit')}
            </Typography>
          </>
        )}
      </Row>
      <View style={[styles.place, isLargeText && styles.placeBelow]}>
        <Typography variant="detail" weight="medium" color="muted" align={align}>
          {t(`guidancePhases.${phase}`)}
        </Typography>
        <Typography role="heading" aria-level={2} variant="title" align={align}>
          {label}
        </Typography>
        <Typography tabular variant="detail" color="muted" align={align}>
          {formatTime(instant)}
          {delayMinutes > 0 && ' · '}
          {delayMinutes > 0 && (
            <Typography variant="detail" weight="semibold" color="dangerText">
              {t('journey.late', { duration: formatDuration(delayMinutes) })}
            </Typography>
          )}
        </Typography>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  minutes: { alignItems: 'baseline' },
  place: { flexGrow: 1, flexBasis: 160 },
  placeBelow: { flexBasis: '100%' },
});
