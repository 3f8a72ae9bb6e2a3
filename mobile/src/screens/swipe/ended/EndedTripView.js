import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Screen from '../../../components/Screen';
import { dismissEndedTrip } from '../../../stores/swipeStore';
import TripSummary from './TripSummary';

export default function EndedTripView({ trip, header, onOpen }) {
  const { t } = useTranslation();

  function openHistory() {
    onOpen('SwipeHistory');
    dismissEndedTrip();
  }

  const buttons = (
    <ButtonRow>
      <Button variant="secondary" label={t('swipe.history')} onPress={openHistory} />
      <Button label={t('common.done')} onPress={dismissEndedTrip} />
    </ButtonRow>
  );
  return (
    <Screen header={header} footer={buttons}>
      <TripSummary trip={trip} onOpen={onOpen} />
    </Screen>
  );
}
