import { useTranslation } from 'react-i18next';

import SignInGate from '../../components/account/SignInGate';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { openTab } from '../../navigation/openTab';
import { storeTrip } from '../../stores/swipeStore';
import TripList from './ended/TripList';

export default function SwipeHistoryScreen({ navigation }) {
  const { t } = useTranslation();

  function openTrip(trip) {
    storeTrip(trip);
    if (trip.status === 'in_progress') openTab(navigation, 'Swipe');
    else navigation.navigate('SwipeTrip', { trip });
  }

  return (
    <SignInGate onBack={navigation.goBack}>
      <Screen header={<ScreenHeader title={t('swipe.history')} onBack={navigation.goBack} />}>
        <TripList onOpenTrip={openTrip} />
      </Screen>
    </SignInGate>
  );
}
