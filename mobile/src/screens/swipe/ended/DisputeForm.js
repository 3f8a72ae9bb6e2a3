import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { disputeTrip } from '../../../api/swipe';
import Button from '../../../components/Button';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import { showErrorToast } from '../../../components/toasts';
import { useFormatters } from '../../../i18n/useFormatters';
import StopSearchSheet from '../StopSearchSheet';

/** Explains an auto-closed trip, and lets the traveller dispute it by naming the real end stop. */
export default function DisputeForm({ trip }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const [isSearching, setIsSearching] = useState(false);
  const [stop, setStop] = useState(null);
  const dispute = useMutation({
    mutationFn: () => disputeTrip(trip.id, stop.stopId),
    onError: showErrorToast,
  });

  function handleStopSelect(selectedStop) {
    setStop(selectedStop);
    setIsSearching(false);
  }

  return (
    <>
      <Notice
        tone="warning"
        message={t('swipe.closedMessage', { price: formatPrice(trip.fareCents) })}
        action={stop ? null : { label: t('swipe.dispute'), onPress: () => setIsSearching(true) }}
      />
      {stop && (
        <>
          <ListGroup>
            <ListRow
              icon={stop.mode}
              title={t('swipe.whereOff')}
              subtitle={stop.label}
              onPress={() => setIsSearching(true)}
            />
          </ListGroup>
          <Button
            label={t('swipe.dispute')}
            loading={dispute.isPending}
            onPress={() => dispute.mutate()}
          />
        </>
      )}
      {isSearching && (
        <StopSearchSheet onSelect={handleStopSelect} onClose={() => setIsSearching(false)} />
      )}
    </>
  );
}
