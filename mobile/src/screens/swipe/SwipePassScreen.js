import { getAutoCloseTime, isTripOverdue } from '@perron/rules/swipe';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Tag from '../../components/Tag';
import Perforation from '../../components/tickets/Perforation';
import QrCode from '../../components/tickets/QrCode';
import ValidityBand from '../../components/tickets/ValidityBand';
import Typography from '../../components/Typography';
import { useFullBrightness } from '../../hooks/useFullBrightness';
import { useNow } from '../../hooks/useNow';
import { useFormatters } from '../../i18n/useFormatters';
import { useSwipeStore } from '../../stores/swipeStore';
import { GUTTER } from '../../theme/metrics';
import TripStops from './running/TripStops';

/** The running trip's QR code for an inspector. It closes when the trip ends. */
export default function SwipePassScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const trip = useSwipeStore((state) => state.runningTrip);
  const now = useNow();
  useFullBrightness();

  useEffect(() => {
    if (!trip) navigation.goBack();
  }, [trip, navigation]);

  if (!trip) return null;
  return (
    <Screen header={<ScreenHeader title={t('tabs.Swipe')} onClose={navigation.goBack} />}>
      <Card flush>
        {isTripOverdue(trip, now) ? (
          <ValidityBand icon="close-circle" color="danger" label={t('swipeStatuses.auto_closed')} />
        ) : (
          <ValidityBand label={t('swipeStatuses.in_progress')} />
        )}
        <View style={styles.code}>
          <QrCode payload={trip.qrPayload} />
        </View>
        <Perforation />
        <View style={styles.details}>
          <Row wrap spread>
            <Typography variant="title">{`${trip.operatorName} · ${trip.areaName}`}</Typography>
            <Tag label={t(`fareClasses.${trip.fareClass}`)} />
          </Row>
          <TripStops trip={trip} />
          <Typography variant="detail" color="muted">
            {t('swipe.reminder', { time: formatTime(getAutoCloseTime(trip)) })}
          </Typography>
        </View>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { paddingBottom: 6 },
  details: { padding: GUTTER, paddingTop: 8, gap: 10 },
});
