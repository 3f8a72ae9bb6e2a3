import { getRides } from '@perron/rules/journeys';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLiveJourney } from '../../api/journeys';
import Card from '../../components/Card';
import IconCircle from '../../components/IconCircle';
import LiveTime from '../../components/journey/LiveTime';
import PlatformSign from '../../components/journey/PlatformSign';
import Row from '../../components/Row';
import Typography from '../../components/Typography';
import { useNow } from '../../hooks/useNow';
import { useFormatters } from '../../i18n/useFormatters';

const MAX_COUNTDOWN_MINUTES = 180;

/** Counts down to the first ride of `journey`, if it leaves soon. */
export default function DepartureCard({ journey }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const [ride] = getRides(useLiveJourney(journey));
  const minutes = differenceInMinutes(ride.departAt, useNow());
  if (minutes < 1 || minutes > MAX_COUNTDOWN_MINUTES || ride.cancelled) return null;

  const line = t(`lines.${ride.mode}`, { line: ride.line });
  return (
    <Card>
      <Row gap={12}>
        {ride.platform ? (
          <PlatformSign
            large
            mode={ride.mode}
            platform={ride.platform}
            plannedPlatform={ride.plannedPlatform}
          />
        ) : (
          <IconCircle icon={ride.mode} />
        )}
        <View style={styles.texts}>
          <Typography variant="label">
            {t('payment.leavesIn', { line, duration: formatDuration(minutes) })}
          </Typography>
          <Row wrap gap={6}>
            <LiveTime
              variant="detail"
              plannedAt={ride.plannedDepartAt}
              expectedAt={ride.departAt}
            />
            <Typography variant="detail" color="muted">
              {ride.fromStop.label}
            </Typography>
          </Row>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
