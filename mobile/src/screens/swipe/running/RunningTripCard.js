import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import Row from '../../../components/Row';
import Typography from '../../../components/Typography';
import { useNow } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/useFormatters';
import PayingMethodRow from '../PayingMethodRow';
import TripStatusTag from '../TripStatusTag';
import TripStops from './TripStops';

/** `quote` is absent offline and without location; the maximum fare then takes its slot. */
export default function RunningTripCard({ trip, quote }) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatPrice, formatSpokenDuration } = useFormatters();
  const elapsedMinutes = Math.max(0, differenceInMinutes(useNow(), trip.startedAt));
  return (
    <Card>
      <Row wrap spread>
        <TripStatusTag trip={trip} />
        <Typography variant="detail" color="muted">
          {`${trip.operatorName} · ${trip.areaName}`}
        </Typography>
      </Row>
      <Row wrap spread style={styles.figures}>
        <View accessible style={styles.figure}>
          <Typography variant="detail" color="muted">
            {t('swipe.travelled')}
          </Typography>
          <Typography
            tabular
            variant="hero"
            aria-label={formatSpokenDuration(elapsedMinutes)}
            style={styles.duration}
          >
            {formatDuration(elapsedMinutes)}
          </Typography>
        </View>
        <View accessible style={[styles.figure, styles.fare]}>
          <Typography variant="detail" color="muted">
            {quote ? t('swipe.fareSoFar') : t('swipe.maximumFare')}
          </Typography>
          <Typography tabular variant="title">
            {formatPrice(quote?.fareCents ?? trip.maximumFareCents)}
          </Typography>
          {quote && (
            <Typography variant="detail" color="muted">
              {formatDistance(quote.distanceMeters)}
            </Typography>
          )}
        </View>
      </Row>
      <Divider />
      <TripStops trip={trip} quote={quote} />
      <PayingMethodRow />
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start' },
  figure: { flexShrink: 1 },
  duration: { fontSize: 38, lineHeight: 44 },
  fare: { alignItems: 'flex-end' },
});
