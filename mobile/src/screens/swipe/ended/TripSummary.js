import { useTranslation } from 'react-i18next';

import { useSwipeTrip } from '../../../api/swipe';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import OutcomeHeadline from '../../../components/OutcomeHeadline';
import DebtCard from '../DebtCard';
import { TRIP_STATUS_STYLES } from '../tripStatusStyles';
import DisputeForm from './DisputeForm';
import TripReceipt from './TripReceipt';

export default function TripSummary({ trip: knownTrip, onOpen }) {
  const { t } = useTranslation();
  const trip = useSwipeTrip(knownTrip);
  return (
    <>
      <OutcomeHeadline
        {...TRIP_STATUS_STYLES[trip.status]}
        title={t(`swipeStatuses.${trip.status}`)}
      />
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
