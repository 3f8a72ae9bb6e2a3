import { getAutoCloseTime } from '@perron/rules/swipe';
import { useTranslation } from 'react-i18next';

import { useFareQuote } from '../../../api/swipe';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import { showToast } from '../../../components/toasts';
import { useFormatters } from '../../../i18n/useFormatters';
import { useTheme } from '../../../theme/useTheme';
import SwipeMapLayout from '../SwipeMapLayout';
import SwipeSlider from '../SwipeSlider';
import { useWatchedPosition } from '../useWatchedPosition';
import { getTripMapFeatures } from './getTripMapFeatures';
import RunningTripCard from './RunningTripCard';

export default function RunningTripView({ trip, swipeOut, header, onOpen }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const position = useWatchedPosition();
  const quoteQuery = useFareQuote(trip.id, position);
  const quote = position && quoteQuery.data;
  const slider = (
    <SwipeSlider
      variant="out"
      label={t('swipe.slideOut')}
      actionLabel={t('swipe.swipeOut')}
      confirmMessage={t('swipe.confirmOut')}
      loading={swipeOut.isPending}
      onComplete={() => swipeOut.mutate()}
    />
  );

  return (
    <Screen scroll={false} header={header} footer={slider}>
      <SwipeMapLayout
        position={position}
        mapAction={{
          icon: 'qr-code',
          label: t('tickets.qrCode'),
          onPress: () => onOpen('SwipePass'),
        }}
        {...getTripMapFeatures(trip, quote, colors)}
      >
        <RunningTripCard trip={trip} quote={quote} />
        <ButtonRow>
          <Button
            small
            variant="secondary"
            icon="qr-code"
            label={t('swipe.showCode')}
            onPress={() => onOpen('SwipePass')}
          />
          <Button
            small
            variant="outline"
            label={t('swipe.startAnother')}
            onPress={() => showToast(t('errors.swipe_trip_running'), 'error')}
          />
        </ButtonRow>
        <Notice message={t('swipe.reminder', { time: formatTime(getAutoCloseTime(trip)) })} />
      </SwipeMapLayout>
    </Screen>
  );
}
