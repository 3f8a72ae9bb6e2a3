import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSwipeTrip } from '../../../api/swipe';
import Button from '../../../components/Button';
import IconCircle from '../../../components/IconCircle';
import Notice from '../../../components/Notice';
import Typography from '../../../components/Typography';
import DebtCard from '../DebtCard';
import { TRIP_STATUS_STYLES } from '../tripStatusStyles';
import DisputeForm from './DisputeForm';
import TripReceipt from './TripReceipt';

export default function TripSummary({ trip: knownTrip, onOpen }) {
  const { t } = useTranslation();
  const trip = useSwipeTrip(knownTrip);
  return (
    <>
      <View style={styles.heading}>
        <IconCircle size={72} {...TRIP_STATUS_STYLES[trip.status]} />
        <Typography role="heading" aria-level={2} variant="hero" align="center">
          {t(`swipeStatuses.${trip.status}`)}
        </Typography>
      </View>
      {trip.payment?.status === 'unpaid' && <DebtCard trip={trip} onOpen={onOpen} />}
      {trip.status === 'auto_closed' && trip.startStop && <DisputeForm trip={trip} />}
      {trip.status === 'disputed' && (
        <Notice tone="info" message={t('swipe.disputeConfirm', { stop: trip.claim.stop.label })} />
      )}
      <TripReceipt trip={trip} />
      <Button
        small
        variant="plain"
        icon="help-circle-outline"
        label={t('help.getHelp')}
        onPress={() => onOpen('Help', { swipeTripId: trip.id })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 12, paddingVertical: 8 },
});
