import { getDelayMinutes } from '@perron/rules/journeys';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import Row from '../Row';
import Typography from '../Typography';

const LEFT_TO_RIGHT_MARK = '\u200E';

/** The planned time followed by its delay, as on Dutch departure boards: 09:24 +3. */
export default function LiveTime({
  plannedAt,
  expectedAt = plannedAt,
  cancelled = false,
  variant = 'label',
  ...textProps
}) {
  const { t } = useTranslation();
  const { formatTime, formatSpokenDuration } = useFormatters();
  const delayMinutes = getDelayMinutes(plannedAt, expectedAt);
  return (
    <Row wrap gap={3} style={styles.time}>
      <Typography tabular variant={variant} style={cancelled && styles.cancelled} {...textProps}>
        {formatTime(delayMinutes < 0 ? expectedAt : plannedAt)}
      </Typography>
      {delayMinutes > 0 && !cancelled && (
        <Typography
          role="img"
          aria-label={t('journey.late', { duration: formatSpokenDuration(delayMinutes) })}
          variant="detail"
          weight="bold"
          color="dangerText"
        >
          {`${LEFT_TO_RIGHT_MARK}+${delayMinutes}`}
        </Typography>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  time: { flexShrink: 0, rowGap: 0 },
  cancelled: { textDecorationLine: 'line-through' },
});
