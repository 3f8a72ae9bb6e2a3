import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Row from '../../components/Row';
import Typography from '../../components/Typography';
import { useFormatters } from '../../i18n/useFormatters';
import { useFontScale } from '../../theme/useFontScale';

const MIN_PLACE_WIDTH = 140;
const MAX_LARGE_MINUTES = 99;

/** The minutes until the next place, beside its name, time and delay. */
export default function Countdown({ progress: { phase, target } }) {
  const { t } = useTranslation();
  const { formatDuration, formatNumber, formatSpokenDuration, formatTime } = useFormatters();
  const fontScale = useFontScale();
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
      <View style={[styles.place, { flexBasis: MIN_PLACE_WIDTH * fontScale }]}>
        <Typography variant="detail" weight="medium" color="muted" align="end">
          {t(`guidancePhases.${phase}`)}
        </Typography>
        <Typography role="heading" aria-level={2} variant="title" align="end">
          {label}
        </Typography>
        <Typography tabular variant="detail" color="muted" align="end">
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
  place: { flexGrow: 1, maxWidth: '100%' },
});
