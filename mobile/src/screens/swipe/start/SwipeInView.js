import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSavedMethods } from '../../../api/paymentMethods';
import { swipeIn, useSwipeArea } from '../../../api/swipe';
import ModePin from '../../../components/map/ModePin';
import Screen from '../../../components/Screen';
import { showErrorToast } from '../../../components/toasts';
import { useDevice } from '../../../device/DeviceContext';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getCurrentPosition } from '../../../hooks/usePosition';
import { useIsSignedIn } from '../../../stores/authStore';
import DebtCard from '../DebtCard';
import SwipeMapLayout from '../SwipeMapLayout';
import SwipeSlider from '../SwipeSlider';
import { useSwipeStatus } from '../useSwipeStatus';
import { useWatchedPosition } from '../useWatchedPosition';
import SwipeChecklist from './SwipeChecklist';
import SwipeInCard from './SwipeInCard';

function createStopMarker(stop) {
  return {
    ...stop,
    id: 'stop',
    anchor: 'center',
    emphasized: true,
    element: <ModePin mode={stop.mode} />,
  };
}

export default function SwipeInView({ header, onOpen }) {
  const { t } = useTranslation();
  const { location } = useDevice();
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  const position = useWatchedPosition();
  const areaQuery = useSwipeArea(position);
  const statusQuery = useSwipeStatus();
  const savedMethodCount = useSavedMethods().data?.length;
  const start = useMutation({
    // The watched position is stale just after the phone is unlocked.
    mutationFn: async () => swipeIn(await getCurrentPosition(location)),
    onError(error) {
      showErrorToast(error);
      // After a timeout or a swipe-in on another phone, the server has a trip that this phone lacks.
      statusQuery.refetch();
    },
  });

  const nearest = position && areaQuery.data?.nearest;
  const unpaidTrip = statusQuery.data?.unpaidTrip;
  const needsSetup = !isSignedIn || savedMethodCount === 0 || !position;
  const slider = (
    <SwipeSlider
      variant="in"
      label={t('swipe.slideIn')}
      actionLabel={t('swipe.swipeIn')}
      confirmMessage={t('swipe.introMessage')}
      disabled={needsSetup || !isOnline || !nearest?.isInRange || Boolean(unpaidTrip)}
      loading={start.isPending}
      onComplete={() => start.mutate()}
    />
  );

  return (
    <Screen scroll={false} header={header} footer={slider}>
      <SwipeMapLayout
        position={position}
        markers={nearest ? [createStopMarker(nearest.stop)] : []}
        lines={[]}
      >
        {unpaidTrip && <DebtCard trip={unpaidTrip} onOpen={onOpen} />}
        {needsSetup && (
          <SwipeChecklist
            isSignedIn={isSignedIn}
            hasSavedMethod={savedMethodCount > 0}
            hasPosition={position !== null}
            onOpen={onOpen}
          />
        )}
        {position && <SwipeInCard areaQuery={areaQuery} position={position} onOpen={onOpen} />}
      </SwipeMapLayout>
    </Screen>
  );
}
