import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { sendPendingSwipeOut } from '../../../api/swipe';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import JourneyEnds from '../../../components/journey/JourneyEnds';
import Screen from '../../../components/Screen';
import { showErrorToast } from '../../../components/toasts';
import { useIsSignedIn } from '../../../stores/authStore';
import { updatePendingSwipeOut } from '../../../stores/swipeStore';
import EndStopPicker from './EndStopPicker';

/** A swipe-out that the server has not accepted: it needs a connection, a sign-in or a stop. */
export default function PendingSwipeOutView({ trip, swipeOut, header, onOpen }) {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const delivery = useMutation({ mutationFn: sendPendingSwipeOut, onError: showErrorToast });
  const buttonProps = isSignedIn
    ? { label: t('common.retry'), icon: 'refresh', onPress: () => delivery.mutate() }
    : { label: t('signIn.title'), onPress: () => onOpen('SignIn') };

  function handleStopSelect({ stopId }) {
    updatePendingSwipeOut({ stopId, stopChoices: null });
    delivery.mutate();
  }

  return (
    <Screen
      header={header}
      footer={!swipeOut.stopChoices && <Button loading={delivery.isPending} {...buttonProps} />}
    >
      <Card>
        <JourneyEnds
          fromLabel={trip.startStop.label}
          toLabel={t('swipe.swipedOut')}
          departAt={trip.startedAt}
          arriveAt={swipeOut.endedAt}
        />
      </Card>
      {swipeOut.stopChoices && (
        <EndStopPicker choices={swipeOut.stopChoices} onSelect={handleStopSelect} />
      )}
      {!swipeOut.stopChoices && !delivery.isPending && (
        <EmptyState
          icon="cloud-upload-outline"
          tone="warning"
          title={t('swipe.swipedOut')}
          message={isSignedIn ? t('swipe.swipeOutSaved') : t('errors.unauthorized')}
        />
      )}
    </Screen>
  );
}
