import { useTranslation } from 'react-i18next';

import ScreenHeader from '../../components/ScreenHeader';
import { useSwipeStore } from '../../stores/swipeStore';
import EndedTripView from './ended/EndedTripView';
import PendingSwipeOutView from './running/PendingSwipeOutView';
import RunningTripView from './running/RunningTripView';
import { useSwipeOut } from './running/useSwipeOut';
import SwipeInView from './start/SwipeInView';

export default function SwipeScreen({ navigation }) {
  const { t } = useTranslation();
  const { runningTrip, pendingSwipeOut, endedTrip } = useSwipeStore();
  const swipeOut = useSwipeOut();
  const historyAction = {
    icon: 'receipt-outline',
    label: t('swipe.history'),
    onPress: () => navigation.navigate('SwipeHistory'),
  };
  const viewProps = {
    header: <ScreenHeader title={t('tabs.Swipe')} action={endedTrip ? null : historyAction} />,
    onOpen: navigation.navigate,
  };

  if (pendingSwipeOut && !swipeOut.isPending) {
    return <PendingSwipeOutView trip={runningTrip} swipeOut={pendingSwipeOut} {...viewProps} />;
  }
  if (runningTrip) return <RunningTripView trip={runningTrip} swipeOut={swipeOut} {...viewProps} />;
  if (endedTrip) return <EndedTripView trip={endedTrip} {...viewProps} />;
  return <SwipeInView {...viewProps} />;
}
