import { useTranslation } from 'react-i18next';

import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import TripSummary from './ended/TripSummary';

export default function SwipeTripScreen({ navigation, route }) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('tabs.Swipe')} onBack={navigation.goBack} />}>
      <TripSummary trip={route.params.trip} onOpen={navigation.navigate} />
    </Screen>
  );
}
