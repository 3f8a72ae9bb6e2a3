import { useTranslation } from 'react-i18next';

import { useSwipeHistory } from '../../../api/swipe';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import QueryContent from '../../../components/QueryContent';
import { showErrorToast } from '../../../components/toasts';
import TripCard from './TripCard';

export default function TripList({ onOpenTrip }) {
  const { t } = useTranslation();
  const historyQuery = useSwipeHistory();

  function renderTrips(trips) {
    if (trips.length === 0) {
      return (
        <EmptyState
          icon="swap-horizontal"
          title={t('swipe.historyEmpty')}
          message={t('swipe.introMessage')}
        />
      );
    }
    return trips.map((trip) => (
      <TripCard key={trip.id} trip={trip} onPress={() => onOpenTrip(trip)} />
    ));
  }

  return (
    <>
      <QueryContent query={historyQuery}>{renderTrips}</QueryContent>
      {historyQuery.hasNextPage && (
        <Button
          small
          variant="outline"
          icon="chevron-down"
          label={t('results.earlier')}
          loading={historyQuery.isFetchingNextPage}
          onPress={() => historyQuery.fetchNextPage({ throwOnError: true }).catch(showErrorToast)}
        />
      )}
    </>
  );
}
